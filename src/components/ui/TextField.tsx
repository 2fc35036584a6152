import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { ErrorText } from './ErrorText';
import { Icon, type IconName } from './Icon';

interface TextFieldProps extends Omit<AppTextInputProps, 'onFocus' | 'onBlur'> {
  icon?: IconName;
  trailing?: ReactNode;
  errorMessage?: string | null;
}

export function TextField({ icon, trailing, errorMessage = null, className, ...inputProps }: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-accent' : 'border-border';

  return (
    <View className="gap-2">
      <View
        className={clsx(
          'flex-row items-center gap-2.5 rounded-2xl border bg-surface-card pl-4',
          trailing ? 'pr-2' : 'pr-4',
          errorMessage === null ? validBorderClass : 'border-danger',
        )}
      >
        {icon && <Icon name={icon} size={20} />}
        <AppTextInput
          className={clsx('py-4', className)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
        {trailing}
      </View>
      <ErrorText message={errorMessage} />
    </View>
  );
}
