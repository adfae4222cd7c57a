/* A phone has no scroll bar gutter, focus ring on inputs, tap highlight or page zoom. */
* {
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}

input,
textarea {
  outline: none;
}

html {
  touch-action: pan-x pan-y;
  overscroll-behavior: none;
}

#root {
  overflow: clip;
}

/* Expo's reload indicator would cover the first tab. */
.__expo_fast_refresh {
  display: none !important;
}

/* Gesture Handler gives a gesture's view `touch-action: none`, which would keep a list of such rows from scrolling. */
[data-testid='swipeable-row'] {
  touch-action: pan-y !important;
}

/* The browser must leave a sideways drag on a sheet to the swipe between songs. A scroll view starts its own chain. */
[data-testid='sheet'],
[data-testid='sheet'] > * > * {
  touch-action: pan-y !important;
}
