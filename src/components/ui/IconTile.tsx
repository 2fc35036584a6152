import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import type { ColorToken } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';

const BACKGROUND_ALPHA_HEX = '29';
const RADIUS_RATIO = 0.26;
const ICON_RATIO = 0.56;

interface IconTileProps {
  icon: IconName;
  size?: number;
  color?: ColorToken;
  /** A six-digit hex colour that overrides `color`. */
  tint?: string;
}

export function IconTile({ icon, size = 32, color = 'accent', tint }: IconTileProps) {
  const { colors } = useTheme();
  const iconColor = tint ?? colors[color];
  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * RADIUS_RATIO,
        backgroundColor: iconColor + BACKGROUND_ALPHA_HEX,
      }}
    >
      <Icon name={icon} size={Math.round(size * ICON_RATIO)} tint={iconColor} />
    </View>
  );
}
