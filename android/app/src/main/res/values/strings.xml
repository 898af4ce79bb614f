<resources>
  <string name="app_name">File Vault</string>
</resources>