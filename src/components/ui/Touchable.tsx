import { clsx } from 'clsx';
import { Pressable, type PressableProps } from 'react-native';

interface TouchableProps extends PressableProps {
  /** The accessibility label. Required, so that no control is without one. */
  label: string;
}

export function Touchable({ label, role = 'button', className, ...pressableProps }: TouchableProps) {
  return (
    <Pressable role={role} aria-label={label} className={clsx('active:opacity-70', className)} {...pressableProps} />
  );
}
