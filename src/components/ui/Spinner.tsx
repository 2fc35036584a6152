import { useEffect } from 'react';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { GradientRing } from './GradientRing';

const ROTATION_DURATION_MS = 1000;

export function Spinner({ size }: { size: number }) {
  const angle = useSharedValue(0);
  useEffect(() => {
    angle.set(withRepeat(withTiming(360, { duration: ROTATION_DURATION_MS, easing: Easing.linear }), -1));
  }, [angle]);
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));

  return (
    <Animated.View style={rotationStyle}>
      <GradientRing size={size} arcFraction={0.75} />
    </Animated.View>
  );
}
