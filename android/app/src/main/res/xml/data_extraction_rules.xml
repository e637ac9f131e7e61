<?xml version="1.0" encoding="utf-8"?>
<!-- From Android 12, allowBackup does not cover transfers to a new phone. The session's Keystore
     key stays on the old phone, so the new one could not decrypt the copied token. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
