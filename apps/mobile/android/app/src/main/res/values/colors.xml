<resources>
    <color name="accent">#17a34a</color>
    <color name="canvas">#f3f3ef</color>
    <color name="solid">#0d7a42</color>
</resources>
