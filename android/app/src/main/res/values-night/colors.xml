<resources>
    <color name="accent">#FF8A9B</color>
    <color name="page">#1A1A1A</color>
</resources>
