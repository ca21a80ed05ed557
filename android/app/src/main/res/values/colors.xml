<resources>
    <color name="paper">#F4EFE6</color>
    <color name="accent">#17568F</color>
</resources>
