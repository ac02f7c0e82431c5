<resources>
    <string name="app_name">Lowtag Staging</string>
</resources>
