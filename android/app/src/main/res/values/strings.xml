<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">LineSelect</string>
    <string name="recording_channel_name">Screen recording</string>
    <string name="recording_notification_title">Recording the screen</string>
    <string name="product_unavailable">This upgrade isn’t available on Google Play.</string>
    <string name="purchase_unverified">The purchase couldn’t be verified.</string>
    <string name="store_error">Google Play reported error %1$d.</string>
</resources>
