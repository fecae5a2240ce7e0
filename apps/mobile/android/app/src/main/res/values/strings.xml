<resources>
  <string name="app_name">Snipstow</string>
</resources>
