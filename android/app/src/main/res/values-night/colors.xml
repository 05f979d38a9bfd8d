<resources>
    <color name="page">#12111F</color>
    <color name="action">#9CCAFF</color>
</resources>
