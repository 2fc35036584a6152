import { clsx } from 'clsx';
import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../../hooks/useTheme';

export interface AppTextInputProps extends TextInputProps {
  /** The accessibility label. */
  label: string;
  ref?: Ref<TextInput>;
}

export function AppTextInput({ label, className, ...inputProps }: AppTextInputProps) {
  const { colors } = useTheme();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      className={clsx('min-w-0 flex-1 font-inter-regular text-[16px] text-text-primary', className)}
      {...inputProps}
    />
  );
}
