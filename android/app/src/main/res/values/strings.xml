<resources>
    <string name="app_name">Rollwave</string>
</resources>
