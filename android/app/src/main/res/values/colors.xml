<resources>
    <color name="accent">#CC2B44</color>
    <color name="page">#FFFFFF</color>
    <color name="launch">#E94057</color>
</resources>
