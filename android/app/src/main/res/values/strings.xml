<resources>
    <string name="app_name">Crewpin</string>
</resources>
