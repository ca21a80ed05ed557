<resources>
    <color name="paper">#0D0C0B</color>
    <color name="accent">#8FBCE8</color>
</resources>
