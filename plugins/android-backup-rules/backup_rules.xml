<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. Whatever is not included, such as tokens and media, is excluded. -->
<full-backup-content>
  <include domain="file" path="mmkv/records" />
  <include domain="file" path="mmkv/records.crc" />
</full-backup-content>
