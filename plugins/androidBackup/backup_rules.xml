<?xml version="1.0" encoding="utf-8"?>
<!-- The cloud rules of data_extraction_rules.xml, for Android 11 and earlier. -->
<full-backup-content>
  <include domain="database" path="." requireFlags="clientSideEncryption" />
  <include domain="file" path="SQLite" requireFlags="clientSideEncryption" />
  <exclude domain="file" path="SQLite/cache.db" />
  <exclude domain="file" path="SQLite/cache.db-shm" />
  <exclude domain="file" path="SQLite/cache.db-wal" />
</full-backup-content>
