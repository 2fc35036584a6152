import { clsx } from 'clsx';
import { Text, type TextProps } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import type { ColorToken } from '../../theme/tokens';

const VARIANT_CLASSES = {
  display: 'font-inter-bold text-[26px] leading-[32px] tracking-[-0.4px]',
  headline: 'font-inter-bold text-[22px] leading-[28px] tracking-[-0.3px]',
  sheetTitle: 'font-inter-bold text-[20px] leading-[26px] tracking-[-0.2px]',
  header: 'font-inter-bold text-[18px] leading-[22px] tracking-[-0.2px]',
  cardTitle: 'font-inter-semibold text-[17px] leading-[23px] tracking-[-0.2px]',
  prose: 'font-inter-regular text-[17px] leading-[26px]',
  button: 'font-inter-semibold text-[16px] leading-[22px]',
  row: 'font-inter-medium text-[16px] leading-[22px]',
  body: 'font-inter-regular text-[15px] leading-[22px]',
  chip: 'font-inter-semibold text-[14px] leading-[20px]',
  badge: 'font-inter-semibold text-[13px] leading-[18px]',
  metadata: 'font-inter-medium text-[13px] leading-[18px]',
  caption: 'font-inter-regular text-[13px] leading-[19px]',
  tag: 'font-inter-medium text-[12px] leading-[16px]',
};

interface AppTextProps extends TextProps {
  variant: keyof typeof VARIANT_CLASSES;
  color?: ColorToken;
}

export function AppText({ variant, color = 'textPrimary', className, style, ...textProps }: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      className={clsx(VARIANT_CLASSES[variant], className)}
      style={[{ color: colors[color] }, style]}
      lineBreakStrategyIOS="hangul-word"
      {...textProps}
    />
  );
}
