<resources>
    <string name="app_name">Dosebeat</string>
</resources>
