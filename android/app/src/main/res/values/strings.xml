<resources>
    <string name="app_name">Tributary</string>
</resources>
