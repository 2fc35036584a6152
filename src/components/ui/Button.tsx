import { clsx } from 'clsx';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { MAX_PILL_FONT_SCALE } from '../../theme/layout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'bg-accent-fill', color: 'textOnFill' },
  danger: { background: 'bg-danger-fill', color: 'textOnFill' },
  secondary: { background: 'bg-accent-tint', color: 'accent' },
  plain: { background: 'bg-transparent', color: 'textSecondary' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isBusy?: boolean;
  className?: string;
}

export function Button({ label, onPress, variant = 'primary', icon, isBusy = false, className }: ButtonProps) {
  const { colors } = useTheme();
  const { background, color } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isBusy}
      aria-busy={isBusy}
      className={clsx(
        'min-h-[52px] flex-row items-center justify-center gap-2 rounded-full px-6 py-1',
        background,
        className,
      )}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={color} />}
      <AppText
        variant="button"
        color={color}
        className="shrink text-center"
        maxFontSizeMultiplier={MAX_PILL_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
