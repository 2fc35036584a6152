import { useLayoutEffect, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { playHaptic } from '../../utils/ui/playHaptic';
import { useTheme } from '../../hooks/useTheme';
import { CARD_GAP, CARD_RADIUS } from '../../theme/layout';
import { SwipeActionPanel, type SwipeAction } from './SwipeActionPanel';

const ACTIVATION_DISTANCE = 14;
const TRIGGER_DISTANCE = 96;
const TIMING = { duration: 180 };

interface SwipeRowProps extends PropsWithChildren {
  /** The list recycles rows, so a new id resets the swipe. */
  itemId: string;
  /** Owned by the caller, which must ignore presses while it is not 0. */
  translateX: SharedValue<number>;
  leftAction: SwipeAction;
  rightAction: SwipeAction;
}

export function SwipeRow({ itemId, translateX, leftAction, rightAction, children }: SwipeRowProps) {
  const { colors } = useTheme();
  const rowSize = useSharedValue({ width: 0, height: 0 });
  const collapseProgress = useSharedValue(0);

  useLayoutEffect(() => {
    translateX.set(0);
    collapseProgress.set(0);
  }, [itemId, translateX, collapseProgress]);

  async function runAction(isLeftAction: boolean) {
    const action = isLeftAction ? leftAction : rightAction;
    const hasSucceeded = await action.onTrigger();
    if (hasSucceeded) return;
    translateX.set(withTiming(0, TIMING));
    collapseProgress.set(withTiming(0, TIMING));
  }

  const doesLeftRemoveRow = leftAction.removesRow;
  const doesRightRemoveRow = rightAction.removesRow;
  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate((event) => translateX.set(event.translationX))
    .onEnd((event, isCompleted) => {
      const isTriggered = isCompleted && Math.abs(event.translationX) >= TRIGGER_DISTANCE;
      const isLeftAction = event.translationX > 0;
      const removesRow = isLeftAction ? doesLeftRemoveRow : doesRightRemoveRow;
      if (isTriggered && removesRow) {
        translateX.set(withTiming(Math.sign(event.translationX) * rowSize.get().width, TIMING));
        collapseProgress.set(withTiming(1, TIMING, () => scheduleOnRN(runAction, isLeftAction)));
        return;
      }
      translateX.set(withTiming(0, TIMING));
      if (isTriggered) scheduleOnRN(runAction, isLeftAction);
    });

  useAnimatedReaction(
    () => Math.abs(translateX.get()) >= TRIGGER_DISTANCE,
    (isPastThreshold, wasPastThreshold) => {
      if (isPastThreshold && !wasPastThreshold) scheduleOnRN(playHaptic, 'impact');
    },
  );

  const collapseStyle = useAnimatedStyle(() => ({
    opacity: 1 - collapseProgress.get(),
    marginBottom: CARD_GAP - collapseProgress.get() * (rowSize.get().height + CARD_GAP),
  }));
  // The card is translucent, so it needs an opaque background while an action panel is under it.
  const opaqueColor = colors.surfaceElevated;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: translateX.get() }],
    backgroundColor: translateX.get() === 0 ? 'transparent' : opaqueColor,
  }));

  return (
    <Animated.View style={collapseStyle} onLayout={({ nativeEvent }) => rowSize.set(nativeEvent.layout)}>
      <SwipeActionPanel side="left" action={leftAction} translateX={translateX} />
      <SwipeActionPanel side="right" action={rightAction} translateX={translateX} />
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Animated.View style={[styles.content, slideStyle]}>{children}</Animated.View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ content: { borderRadius: CARD_RADIUS } });
