import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { useTheme } from '../../hooks/useTheme';

export function SkeletonLine({ width, height = 10 }: { width: DimensionValue; height?: number }) {
  const { colors } = useTheme();
  const transparentAccent = `${colors.accentFill}00`;
  return (
    <View className="overflow-hidden rounded-full bg-surface-muted" style={{ width, height }}>
      <LinearGradient
        colors={[transparentAccent, colors.accentTint, transparentAccent]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
