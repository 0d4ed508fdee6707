<resources>
    <string name="app_name">Camera Toolkit</string>
</resources>
