<resources>
    <color name="bootsplash_background">#FFFFFF</color>
    <color name="accent">#B45309</color>
    <color name="icon_background">#1A1A1A</color>
</resources>
