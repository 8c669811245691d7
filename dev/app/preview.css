/* A phone draws no focus ring around an input and no permanent scroll bar. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* A phone's switch is larger than react-native-web's, with a white thumb inside its track. */
div:has(> input[role='switch']) {
  zoom: 1.3;
}

div:has(+ div + input[role='switch']) {
  height: 100% !important;
}

div:has(+ input[role='switch']) {
  background-color: white !important;
  box-shadow: none !important;
  scale: 0.82;
}

/* A covered screen keeps its size, as on a phone. With rows of height 0, FlashList mounts them all. */
main div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* On a phone, text that may shrink becomes narrower than its longest word. */
:where(main [dir='auto']) {
  min-width: 0;
}
