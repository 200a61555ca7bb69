<resources>
    <color name="accent">#2B4FE0</color>
    <color name="ink">#14161C</color>
</resources>
