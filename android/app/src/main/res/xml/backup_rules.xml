<?xml version="1.0" encoding="utf-8"?>
<!-- Android 8 cannot encrypt a backup end to end, so nothing is backed up. -->
<full-backup-content>
    <exclude domain="database" path="." />
    <exclude domain="file" path="." />
    <exclude domain="root" path="." />
    <exclude domain="sharedpref" path="." />
</full-backup-content>
