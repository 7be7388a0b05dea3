<resources>
    <string name="app_name">LineSelect</string>
</resources>
