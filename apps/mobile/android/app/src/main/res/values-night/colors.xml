<resources>
    <color name="canvas">#0b0f0d</color>
</resources>
