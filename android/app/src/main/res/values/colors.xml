<resources>
  <color name="accent">#4B45D1</color>
  <color name="background">#F2F2F6</color>
</resources>
