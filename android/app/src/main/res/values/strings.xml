<resources>
    <string name="app_name">Stoopside</string>
</resources>
