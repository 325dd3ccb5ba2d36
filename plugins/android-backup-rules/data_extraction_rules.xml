<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. Whatever is not included, such as tokens and media, is excluded. -->
<data-extraction-rules>
  <cloud-backup>
    <include domain="file" path="mmkv/records" />
    <include domain="file" path="mmkv/records.crc" />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="mmkv/records" />
    <include domain="file" path="mmkv/records.crc" />
  </device-transfer>
</data-extraction-rules>
