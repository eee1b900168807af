<?xml version="1.0" encoding="utf-8"?>
<!-- Up to Android 11. The exclusions equal those of data_extraction_rules.xml. -->
<full-backup-content>
    <exclude domain="file" path="health" />
    <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb" />
</full-backup-content>
