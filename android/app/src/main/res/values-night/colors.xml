<resources>
  <color name="accent">#A5A1FF</color>
  <color name="background">#000000</color>
</resources>
