<resources>
    <color name="page">#F7F6FB</color>
    <color name="action">#0F62B0</color>
    <color name="gradient_start">#7A3FD8</color>
    <color name="gradient_end">#1769C0</color>
</resources>
