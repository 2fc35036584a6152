import { useEffect, type PropsWithChildren } from 'react';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { CARD_GAP } from '../../theme/layout';

const MIN_OPACITY = 0.5;
const FADE_DURATION_MS = 900;

/** Stacks SkeletonLine children and animates their opacity. */
export function Skeleton({ children }: PropsWithChildren) {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  useEffect(() => {
    if (!isMotionReduced) opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: FADE_DURATION_MS }), -1, true));
  }, [opacity, isMotionReduced]);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return <Animated.View style={[{ gap: CARD_GAP }, opacityStyle]}>{children}</Animated.View>;
}
