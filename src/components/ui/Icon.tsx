import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../hooks/useTheme';
import type { ColorToken } from '../../theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size: number;
  color?: ColorToken;
  /** A hex colour that overrides `color`. */
  tint?: string;
}

/** Decorative: the surrounding control has the accessibility label. */
export function Icon({ name, size, color = 'textMuted', tint }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={tint ?? colors[color]} aria-hidden />;
}
