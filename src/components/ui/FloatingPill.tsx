import { clsx } from 'clsx';
import { View, type ViewProps } from 'react-native';
import { useTheme } from '../../hooks/useTheme';

/** The elevated surface of headers, the tab bar and toasts. */
export function FloatingPill({ className, ...viewProps }: Omit<ViewProps, 'style'>) {
  const { colors } = useTheme();
  return (
    <View
      className={clsx(
        'min-h-[52px] flex-row items-center rounded-[28px] border border-border bg-surface-elevated p-[3px]',
        className,
      )}
      style={{ boxShadow: `0 4px 14px ${colors.shadow}` }}
      {...viewProps}
    />
  );
}
