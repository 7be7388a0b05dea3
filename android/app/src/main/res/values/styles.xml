<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <!-- Also the background of the launch screen. -->
        <item name="android:windowBackground">@color/app_background</item>
        <item name="android:statusBarColor">@color/app_background</item>
        <item name="android:navigationBarColor">@color/app_background</item>
        <item name="android:windowLightStatusBar">false</item>
        <!-- Text fields draw their own border, so the platform's underline is removed. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="colorAccent">@color/app_accent</item>
    </style>
</resources>
