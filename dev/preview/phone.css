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
/* In React Native nothing shrinks by default. */
svg {
  flex-shrink: 0;
}

/* The app's fields draw their own focus state. */
input,
textarea {
  outline: none;
}
.fill {
  width: 100%;
  height: 100%;
}
.fill.leaflet-container {
  background: transparent;
}
.pdf-pages {
  position: absolute;
  inset: 0;
  display: grid;
  gap: 10px;
  align-content: safe center;
  overflow-y: auto;

  > img {
    width: 100%;
  }
}
.date-picker {
  padding: 12px;
  font: 16px Outfit-Regular;
}

/* react-native-web draws a small switch with its own thumb colour. These are the iOS proportions. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > div:first-child {
    height: 100%;
    border-radius: 16px !important;
  }

  > div:nth-child(2) {
    width: 27px !important;
    height: 27px !important;
    margin: 2px !important;
    background-color: white !important;
  }

  &:has(:checked) > div:nth-child(2) {
    left: 20px;
  }
}

/* The web stack shows every screen as a full page. A phone presents this one as a sheet. */
div:has(> div > div > [data-testid='choice-sheet']) {
  background-color: rgb(0 0 0 / 40%) !important;

  > div {
    justify-content: flex-end;
  }

  > div > div {
    flex: none;
    overflow: hidden;
    border-radius: 20px 20px 0 0;
  }
}

div:has(+ div > div > div > [data-testid='choice-sheet']) {
  display: flex !important;
}
