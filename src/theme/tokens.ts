export type ThemeName = 'light' | 'dark';

const sharedColors = {
  accentFill: '#7c3aed',
  successFill: '#15803d',
  dangerFill: '#dc2626',
  textOnFill: '#ffffff',
  /** The "+" button, the switch thumb and the scanner look the same in both themes. */
  fixedLight: '#ffffff',
  fixedDark: '#0f172a',
};

const darkColors = {
  ...sharedColors,
  surfaceElevated: '#1e293b',
  surfaceCard: '#1e293bb8',
  surfaceSheet: '#0f172a',
  surfaceMuted: '#334155',
  border: '#ffffff1a',
  track: '#475569',
  scrim: '#020617a6',
  shadow: '#0000004d',
  textPrimary: '#f8fafc',
  textSecondary: '#cbd5e1',
  textMuted: '#9eacc0',
  accent: '#c4b5fd',
  accentTint: '#9f6efa33',
  accentBorder: '#c4b5fd47',
  success: '#86efac',
  warning: '#fcd34d',
  danger: '#fca5a5',
};

export type ColorToken = keyof typeof darkColors;

const lightColors: Record<ColorToken, string> = {
  ...sharedColors,
  surfaceElevated: '#ffffff',
  surfaceCard: '#ffffff',
  surfaceSheet: '#f8fafc',
  surfaceMuted: '#f1f5f9',
  border: '#0f172a14',
  track: '#cbd5e1',
  scrim: '#0f172a73',
  shadow: '#312e811f',
  textPrimary: '#0f172a',
  textSecondary: '#334155',
  textMuted: '#556277',
  accent: '#6d28d9',
  accentTint: '#7c3aed1a',
  accentBorder: '#6d28d947',
  success: '#166534',
  warning: '#92400e',
  danger: '#b91c1c',
};

export interface Theme {
  name: ThemeName;
  colors: Record<ColorToken, string>;
  /** Top to bottom. */
  backgroundGradient: readonly [string, string, string];
}

export const THEMES: Record<ThemeName, Theme> = {
  dark: { name: 'dark', colors: darkColors, backgroundGradient: ['#0f172a', '#1e1b4b', '#312e81'] },
  light: { name: 'light', colors: lightColors, backgroundGradient: ['#f8fafc', '#eef2ff', '#e0e7ff'] },
};

export const ACCENT_GRADIENT = ['#06b6d4', '#ec4899', '#f59e0b'] as const;
