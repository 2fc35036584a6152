import { clsx } from 'clsx';
import { View, type ViewProps } from 'react-native';

interface CardProps extends ViewProps {
  isHighlighted?: boolean;
}

export function Card({ isHighlighted = false, className, ...viewProps }: CardProps) {
  return (
    <View
      className={clsx(
        'rounded-2xl border bg-surface-card',
        isHighlighted ? 'border-accent-border' : 'border-border',
        className,
      )}
      {...viewProps}
    />
  );
}
