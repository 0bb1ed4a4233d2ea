<resources>
    <string name="app_name">Genchi</string>
</resources>
