/* A phone draws no focus ring around an input and no permanent scroll bar. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}

/* A covered screen keeps its size, as on a phone. With rows of height 0, FlashList mounts them all. */
main div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
