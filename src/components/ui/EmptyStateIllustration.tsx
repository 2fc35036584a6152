import { useWindowDimensions, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { Card } from './Card';
import { GradientRing } from './GradientRing';
import { Icon, type IconName } from './Icon';
import { SkeletonLine } from './SkeletonLine';

/** In a shorter window the cards would push the buttons off the screen. */
const MIN_WINDOW_HEIGHT = 700;

export function EmptyStateIllustration({ icon }: { icon: IconName }) {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const badge = (
    <GradientRing size={64} fill={colors.surfaceSheet}>
      <Icon name={icon} size={28} color="accent" />
    </GradientRing>
  );

  if (height < MIN_WINDOW_HEIGHT) return badge;
  return (
    <View className="mb-4 mt-6 h-[114px] w-[188px]" aria-hidden>
      <Card className="absolute h-full w-full opacity-50" style={{ transform: [{ rotate: '-7deg' }] }} />
      <Card className="absolute h-full w-full opacity-60" style={{ transform: [{ rotate: '5deg' }] }} />
      <View className="flex-1 gap-2.5 rounded-2xl border border-border bg-surface-elevated px-4 py-5">
        <SkeletonLine width="40%" />
        <View />
        <SkeletonLine width="100%" />
        <SkeletonLine width="70%" />
      </View>
      <View className="absolute -right-4 -top-6">{badge}</View>
    </View>
  );
}
