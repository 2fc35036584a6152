import { useColorScheme } from 'react-native';
import { THEMES, type Theme } from '../theme/tokens';

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
}
