<?xml version="1.0" encoding="utf-8"?>
<!-- SQLite/ holds the logs. The database domain holds AsyncStorage, which names each account's log. -->
<data-extraction-rules>
  <!-- Android skips an app whose data exceeds 25 MB, so photos and downloads are left out. -->
  <cloud-backup disableIfNoEncryptionCapabilities="true">
    <include domain="database" path="." />
    <include domain="file" path="SQLite" />
    <exclude domain="file" path="SQLite/cache.db" />
    <exclude domain="file" path="SQLite/cache.db-shm" />
    <exclude domain="file" path="SQLite/cache.db-wal" />
  </cloud-backup>
  <device-transfer>
    <include domain="database" path="." />
    <include domain="file" path="SQLite" />
    <include domain="file" path="photos" />
  </device-transfer>
</data-extraction-rules>
