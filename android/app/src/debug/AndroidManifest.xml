<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">

  <!-- Metro serves the bundle over HTTP. -->
  <uses-permission android:name="android.permission.INTERNET" />

  <application
    android:label="Bunting Dev"
    android:usesCleartextTraffic="true"
    tools:replace="android:label,android:usesCleartextTraffic" />
</manifest>
