<resources>
    <color name="background">#F4F6F5</color>
    <color name="icon_background">#0A3B38</color>
    <color name="primary">#0B5C55</color>
</resources>
