import { clsx } from 'clsx';
import { View } from 'react-native';
import type { ColorToken } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ChipButtonProps {
  text: string;
  onPress: () => void;
  /** Overrides `text` as the accessibility label. */
  label?: string;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  color?: ColorToken;
  prefix?: string;
  icon?: IconName;
  iconTint?: string;
  trailingIcon?: IconName;
}

/** A 36 pt chip inside a 44 pt touch target. */
export function ChipButton({
  text,
  onPress,
  label = text,
  role,
  isSelected,
  color = 'textSecondary',
  prefix,
  icon,
  iconTint,
  trailingIcon,
}: ChipButtonProps) {
  const contentColor = isSelected ? 'textOnFill' : color;
  return (
    <Touchable role={role} label={label} aria-checked={isSelected} onPress={onPress} className="max-w-full py-1">
      <View
        className={clsx(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3',
          isSelected ? 'border-accent-fill bg-accent-fill' : 'border-border bg-surface-card',
        )}
      >
        {prefix !== undefined && (
          <AppText variant="chip" color={isSelected ? 'textOnFill' : 'textMuted'}>
            {prefix}
          </AppText>
        )}
        {icon && <Icon name={icon} size={16} color={contentColor} tint={isSelected ? undefined : iconTint} />}
        <AppText variant="chip" color={contentColor} className="shrink" numberOfLines={1}>
          {text}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={contentColor} />}
      </View>
    </Touchable>
  );
}
