<resources>
    <string name="app_name">Naranhi</string>
</resources>
