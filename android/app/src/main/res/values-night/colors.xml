<resources>
  <color name="colorPrimary">#74AEFF</color>
  <color name="activityBackground">#0E0F12</color>
</resources>
