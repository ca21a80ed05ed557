<resources>
    <string name="app_name">Fridge Display</string>
</resources>
