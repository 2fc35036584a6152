const { THEMES } = require('./src/theme/tokens.ts');

function toKebabCase(name) {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

// ThemeRoot sets each variable to its value in the current theme.
const colors = Object.fromEntries(
  Object.keys(THEMES.dark.colors).map((token) => [toKebabCase(token), `var(--${token})`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    fontFamily: {
      'inter-regular': 'Inter_400Regular',
      'inter-medium': 'Inter_500Medium',
      'inter-semibold': 'Inter_600SemiBold',
      'inter-bold': 'Inter_700Bold',
    },
  },
};
