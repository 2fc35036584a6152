import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { useTheme } from '../../hooks/useTheme';

/** The background of the views that appear outside the navigator. */
export function StartupShell({ children }: PropsWithChildren) {
  const { backgroundGradient } = useTheme();
  const { sideOffset, headerOffset } = useScreenLayout();
  return (
    <View className="flex-1">
      <LinearGradient colors={backgroundGradient} style={StyleSheet.absoluteFill} />
      <ScrollView contentContainerStyle={{ flexGrow: 1, paddingHorizontal: sideOffset, paddingVertical: headerOffset }}>
        {children}
      </ScrollView>
    </View>
  );
}
