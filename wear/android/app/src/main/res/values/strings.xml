<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Rallycall</string>
    <string name="match_in_progress">Match in progress</string>
</resources>
