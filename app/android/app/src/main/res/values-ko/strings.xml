<resources>
    <string name="app_name">나란히</string>
</resources>
