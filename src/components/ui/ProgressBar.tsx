import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { ACCENT_GRADIENT } from '../../theme/tokens';

const MIN_VISIBLE_PERCENT = 4;

interface ProgressBarProps {
  /** Between 0 and 1. */
  progress: number;
  label: string;
  height?: number;
}

export function ProgressBar({ progress, label, height = 6 }: ProgressBarProps) {
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="w-full overflow-hidden rounded-full bg-border"
    >
      <LinearGradient
        colors={ACCENT_GRADIENT}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={{ height, borderRadius: height, width: `${Math.max(percent, MIN_VISIBLE_PERCENT)}%` }}
      />
    </View>
  );
}
