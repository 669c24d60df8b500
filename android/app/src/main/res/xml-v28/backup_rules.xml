<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11. The data can hold health values, so a backup must be encrypted end to end. -->
<full-backup-content>
    <include domain="file" path="mmkv" requireFlags="clientSideEncryption" />
</full-backup-content>
