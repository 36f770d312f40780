<resources>
    <string name="app_name">Downstage</string>
</resources>
