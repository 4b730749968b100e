<resources>
    <color name="background">#1A1A1A</color>
    <color name="accent">#81B0FF</color>
    <color name="on_accent">#0E1A2E</color>
</resources>
