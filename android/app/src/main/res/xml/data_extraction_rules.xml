<?xml version="1.0" encoding="utf-8"?>
<!-- Health values stay on the device. Only this device's Keystore can decrypt the keychain file. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="file" path="health" />
        <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb" />
    </cloud-backup>
    <device-transfer>
        <exclude domain="file" path="health" />
        <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb" />
    </device-transfer>
</data-extraction-rules>
