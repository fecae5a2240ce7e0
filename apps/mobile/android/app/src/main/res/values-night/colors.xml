<resources>
  <color name="window_background">#030711</color>
  <color name="accent">#22D3EE</color>
</resources>
