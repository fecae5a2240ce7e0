<manifest xmlns:android="http://schemas.android.com/apk/res/android">
  <!-- Metro serves the debug bundle over HTTP. -->
  <application android:usesCleartextTraffic="true" />
</manifest>
