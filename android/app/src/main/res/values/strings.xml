<resources>
    <string name="app_name">Rallycall</string>
</resources>
