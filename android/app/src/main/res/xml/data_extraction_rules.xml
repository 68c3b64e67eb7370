<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <!-- Cloud backup holds 25 MB, which a few dozen photos exceed. -->
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="external" path="." />
  </cloud-backup>
  <!-- A transfer to a new phone carries the records and their photos together. -->
  <device-transfer>
    <include domain="database" path="." />
    <include domain="file" path="." />
  </device-transfer>
</data-extraction-rules>
