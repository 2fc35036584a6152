import { useColorScheme } from 'react-native';
import { THEMES, type Theme } from '../src/theme/tokens';

export function useThemeColors(): Theme['colors'] {
  return THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'].colors;
}
