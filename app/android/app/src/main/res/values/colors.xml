<!-- As in src/theme/colors.ts. -->
<resources>
    <color name="accent">#D1A14E</color>
    <color name="control">#006A69</color>
    <color name="heading">#00152E</color>
    <color name="page">#FAF9FC</color>
    <color name="primary">#122A47</color>
</resources>
