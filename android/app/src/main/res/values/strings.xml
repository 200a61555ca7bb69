<resources>
    <string name="app_name">Stridehold</string>
</resources>
