<resources>
    <color name="accent">#2F49B8</color>
    <color name="brand">#4B67DB</color>
    <color name="canvas">#F9F7FF</color>
</resources>
