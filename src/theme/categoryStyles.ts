export const CATEGORY_COLOR_NAMES = [
  'rose',
  'orange',
  'amber',
  'lime',
  'emerald',
  'teal',
  'cyan',
  'blue',
  'indigo',
  'violet',
  'fuchsia',
  'slate',
] as const;

/** Tailwind shades: 500 is stored, 400 is drawn in the dark theme and 700 in the light theme. */
export const CATEGORY_COLORS = {
  rose: { stored: '#f43f5e', dark: '#fb7185', light: '#be123c' },
  orange: { stored: '#f97316', dark: '#fb923c', light: '#c2410c' },
  amber: { stored: '#f59e0b', dark: '#fbbf24', light: '#b45309' },
  lime: { stored: '#84cc16', dark: '#a3e635', light: '#4d7c0f' },
  emerald: { stored: '#10b981', dark: '#34d399', light: '#047857' },
  teal: { stored: '#14b8a6', dark: '#2dd4bf', light: '#0f766e' },
  cyan: { stored: '#06b6d4', dark: '#22d3ee', light: '#0e7490' },
  blue: { stored: '#3b82f6', dark: '#60a5fa', light: '#1d4ed8' },
  indigo: { stored: '#6366f1', dark: '#818cf8', light: '#4338ca' },
  violet: { stored: '#8b5cf6', dark: '#a78bfa', light: '#6d28d9' },
  fuchsia: { stored: '#d946ef', dark: '#e879f9', light: '#a21caf' },
  slate: { stored: '#64748b', dark: '#94a3b8', light: '#334155' },
} as const satisfies Record<(typeof CATEGORY_COLOR_NAMES)[number], object>;

/** Ionicons names. */
export const CATEGORY_ICONS = [
  'bookmark',
  'briefcase',
  'flask',
  'hardware-chip',
  'restaurant',
  'airplane',
  'newspaper',
  'heart',
  'wallet',
  'color-palette',
  'book',
  'school',
  'code-slash',
  'bulb',
  'leaf',
  'earth',
  'planet',
  'musical-notes',
  'film',
  'game-controller',
  'camera',
  'football',
  'barbell',
  'home',
  'people',
  'paw',
  'car',
  'cart',
  'star',
  'file-tray',
] as const;

export type CategoryIcon = (typeof CATEGORY_ICONS)[number];

export const DEFAULT_CATEGORY_ICON: CategoryIcon = 'bookmark';
export const DEFAULT_CATEGORY_COLOR = CATEGORY_COLORS.violet.stored;
