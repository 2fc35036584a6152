/* Makes a browser draw the screens as a phone does. */

body {
  font-synthesis: none;
}

/* A phone gives the CJK fallback font the weight of the Inter file. A browser needs the weight and the font stated. */
.font-inter-semibold {
  font-family: Inter_600SemiBold, 'Noto Sans CJK JP', sans-serif !important;
  font-weight: 700 !important;
}

.font-inter-bold {
  font-family: Inter_700Bold, 'Noto Sans CJK JP', sans-serif !important;
  font-weight: 700 !important;
}

:lang(ko) {
  word-break: keep-all;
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
