/* Makes a browser draw the screens as a phone does. */

body {
  font-synthesis: none;
}

/* A phone gives the CJK fallback font the weight of the Inter file. A browser needs the weight stated. */
.font-inter-medium {
  font-weight: 500 !important;
}

.font-inter-semibold,
.font-inter-bold {
  font-weight: 700 !important;
}

/* Text fields draw their own focus border. */
input,
textarea {
  outline: none;
}

/* A swipe must not select text. */
[role='link'] {
  user-select: none;
}

/* Expo's refresh indicator covers the tab bar. */
.__expo_fast_refresh {
  display: none !important;
}
