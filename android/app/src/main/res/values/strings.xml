<resources>
    <string name="app_name">Discant</string>
</resources>
