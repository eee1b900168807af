<resources>
  <string-array name="android_wear_capabilities">
    <item>rallycall_link</item>
  </string-array>
</resources>
