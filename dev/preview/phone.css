@import 'leaflet/dist/leaflet.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
}
* {
  scrollbar-width: none;
}
/* The app's fields draw their own focus state. */
input,
textarea {
  outline: none;
}
.fill {
  width: 100%;
  height: 100%;
  border: 0;
}
.fill.leaflet-container {
  background: transparent;
}
.date-picker {
  padding: 12px;
  font: 16px Outfit-Regular;
}
