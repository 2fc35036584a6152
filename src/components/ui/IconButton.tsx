import { clsx } from 'clsx';
import type { ColorToken } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color = 'textSecondary', disabled }: IconButtonProps) {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled}
      className={clsx('h-11 w-11 items-center justify-center rounded-full', disabled && 'opacity-30')}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}
