<resources>
    <string name="app_name">Lowtag Dev</string>
</resources>
