<resources>
    <color name="background">#0D1514</color>
    <color name="primary">#6FD3C3</color>
</resources>
