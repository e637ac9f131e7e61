<resources>
    <!-- The same values as in src/constants/theme.ts. -->
    <color name="brand_blue">#1600FF</color>
    <color name="brand_lime">#ADFF2F</color>
    <color name="primary">@color/brand_blue</color>
</resources>
