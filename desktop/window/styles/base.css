@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 500;
  src: url('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

/* The colour variables come from src/theme/tokens.ts through theme.css. */
body {
  min-height: 100vh;
  background: linear-gradient(var(--backgroundGradient));
  color: var(--textSecondary);
  font:
    400 15px/22px Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-font-smoothing: antialiased;
}

:lang(ko) {
  word-break: keep-all;
}

:lang(ja) {
  line-break: strict;
  word-break: auto-phrase;
}

h1,
h2,
h3 {
  color: var(--textPrimary);
  letter-spacing: -0.01em;
}

h1 {
  font-size: 18px;
}

h2 {
  font-size: 22px;
  line-height: 28px;
}

h3 {
  font-size: 17px;
  font-weight: 600;
  line-height: 23px;
}

ul,
ol {
  list-style: none;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.metadata {
  color: var(--tone, var(--textMuted));
  font-size: 13px;
  font-weight: 500;
  line-height: 18px;
}

.success {
  --tone: var(--success);
}

.warning {
  --tone: var(--warning);
}

.danger {
  --tone: var(--danger);
}

.active {
  --tone: var(--accent);
}

@media (prefers-reduced-motion: no-preference) {
  .active .icon {
    animation: pulse 0.9s ease-in-out infinite alternate;
  }
}

@keyframes pulse {
  to {
    opacity: 0.4;
  }
}
