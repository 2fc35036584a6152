import { useIsFocused } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { SCREEN_GUTTER, TWO_COLUMN_MIN_WIDTH } from '../../theme/layout';

const MAX_SHEET_WIDTH = 560;
const ENTRY_OFFSET = 160;
const DISMISS_DISTANCE = 80;
const SLIDE_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };

interface SheetFrameProps extends PropsWithChildren {
  /** Dragging the header down dismisses the sheet. */
  header: ReactNode;
  onDismiss: () => void;
}

/** The scrim and the sliding panel: at the bottom edge on a phone, centred on a tablet, and above the keyboard. */
export function SheetFrame({ header, onDismiss, children }: SheetFrameProps) {
  const insets = useSafeAreaInsets();
  const { headerOffset, footerOffset } = useScreenLayout();
  const isCentered = useWindowDimensions().width >= TWO_COLUMN_MIN_WIDTH;
  const isFocused = useIsFocused();
  const paddingBottom = isCentered ? SCREEN_GUTTER : footerOffset;

  const translateY = useSharedValue(ENTRY_OFFSET);
  useEffect(() => translateY.set(withTiming(0, SLIDE_TIMING)), [translateY]);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));
  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => translateY.set(Math.max(event.translationY, 0)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      translateY.set(withTiming(0, SLIDE_TIMING));
    });

  return (
    <View className="flex-1 overflow-hidden bg-scrim" aria-hidden={!isFocused} onAccessibilityEscape={onDismiss}>
      <Pressable style={StyleSheet.absoluteFill} onPress={onDismiss} accessible={false} tabIndex={-1} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={SCREEN_GUTTER - paddingBottom}
        style={[
          styles.container,
          { justifyContent: isCentered ? 'center' : 'flex-end' },
          { paddingTop: headerOffset, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        <Animated.View style={[styles.panel, slideStyle]}>
          <View
            role="dialog"
            className={clsx(
              'shrink border border-border bg-surface-sheet',
              isCentered ? 'rounded-3xl' : '-mx-px -mb-px rounded-t-3xl',
            )}
            style={{ paddingBottom }}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View className="mt-2 h-[5px] w-9 self-center rounded-full bg-track" />
                {header}
              </View>
            </GestureDetector>
            {children}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  panel: { width: '100%', maxWidth: MAX_SHEET_WIDTH, flexShrink: 1 },
});
