<resources>
    <color name="brand_indigo">#1E1B4B</color>
</resources>
