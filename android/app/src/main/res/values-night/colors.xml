<resources>
    <color name="bootsplash_background">#1A1A1A</color>
    <color name="accent">#FFB04D</color>
</resources>
