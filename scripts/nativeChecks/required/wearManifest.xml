<manifest xmlns:android="http://schemas.android.com/apk/res/android">
  <uses-feature android:name="android.hardware.type.watch" />
  <uses-permission android:name="android.permission.ACTIVITY_RECOGNITION" />
  <uses-permission android:name="android.permission.health.READ_HEART_RATE" />
  <uses-permission android:name="android.permission.FOREGROUND_SERVICE" />
  <uses-permission android:name="android.permission.FOREGROUND_SERVICE_HEALTH" />
  <uses-permission android:name="android.permission.POST_NOTIFICATIONS" />
  <uses-permission android:name="android.permission.VIBRATE" />
  <uses-permission android:name="android.permission.WAKE_LOCK" />
  <uses-permission android:name="android.permission.BODY_SENSORS" android:maxSdkVersion="35" />
  <application android:allowBackup="false">
    <meta-data android:name="com.google.android.wearable.standalone" />
    <activity android:name=".MainActivity">
      <intent-filter>
        <category android:name="android.intent.category.BROWSABLE" />
        <data android:scheme="rallycall" android:host="watch" />
      </intent-filter>
    </activity>
    <service android:foregroundServiceType="health" />
  </application>
</manifest>
