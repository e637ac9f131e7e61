<resources>
    <color name="primary">#A5A6FF</color>
</resources>
