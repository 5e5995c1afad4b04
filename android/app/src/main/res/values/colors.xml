<resources>
    <color name="accent">#62C268</color>
    <color name="bootsplash_background">#000000</color>
    <!-- A darker green, for 4.5:1 text contrast in light system dialogs. -->
    <color name="control_accent">#1F7A2B</color>
    <color name="launcher_background">#1C1C1C</color>
</resources>
