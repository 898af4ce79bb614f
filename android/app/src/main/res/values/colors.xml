<resources>
  <color name="iconBackground">#0B5CD5</color>
  <color name="colorPrimary">#0B5CD5</color>
  <color name="activityBackground">#FFFFFF</color>
</resources>
