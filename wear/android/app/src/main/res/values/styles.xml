<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="android:windowBackground">@android:color/black</item>
        <!-- A hurried tap that slides must not close the score. -->
        <item name="android:windowSwipeToDismiss">false</item>
    </style>
</resources>
