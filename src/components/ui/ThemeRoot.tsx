import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { useMemo, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';

/** Provides the current theme's tokens to NativeWind's colour classes. */
export function ThemeRoot({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const colorVariables = useMemo(
    () => vars(Object.fromEntries(Object.entries(colors).map(([token, color]) => [`--${token}`, color]))),
    [colors],
  );

  return (
    <View className="flex-1" style={colorVariables}>
      <StatusBar style="auto" />
      {children}
    </View>
  );
}
