<resources>
  <color name="window_background">#F8FAFC</color>
  <color name="accent">#0E7490</color>
</resources>
