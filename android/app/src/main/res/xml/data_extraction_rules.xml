<?xml version="1.0" encoding="utf-8"?>
<!-- From Android 12. The data can hold health values, so a cloud backup must be encrypted end to end. -->
<data-extraction-rules>
    <cloud-backup disableIfNoEncryptionCapabilities="true">
        <include domain="file" path="mmkv" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="mmkv" />
    </device-transfer>
</data-extraction-rules>
