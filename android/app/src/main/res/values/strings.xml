<resources>
    <string name="app_name">Countersign</string>
</resources>
