<resources>
    <string name="app_name">Rangeline</string>
</resources>
