<resources>
    <string name="app_name">Lowtag</string>
</resources>
