<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="app_background">#0E1114</color>
    <color name="app_accent">#52CCF5</color>
</resources>
