<resources>
    <string name="app_name" translatable="false">PluckScore</string>
</resources>
