<resources>
    <color name="accent">#93A7F7</color>
    <color name="canvas">#1A1A2E</color>
</resources>
