<resources>
  <bool name="is_light_theme">true</bool>
  <bool name="is_portrait_only">true</bool>
</resources>
