import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useTheme } from '../../hooks/useTheme';
import { CARD_RADIUS, MAX_PILL_FONT_SCALE } from '../../theme/layout';
import type { ColorToken } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface SwipeAction {
  icon: IconName;
  text: string;
  fill: ColorToken;
  removesRow: boolean;
  /** Resolves to whether the action succeeded. */
  onTrigger: () => Promise<boolean>;
}

interface SwipeActionPanelProps {
  side: 'left' | 'right';
  action: SwipeAction;
  translateX: SharedValue<number>;
}

export function SwipeActionPanel({ side, action, translateX }: SwipeActionPanelProps) {
  const { colors } = useTheme();
  const direction = side === 'left' ? 1 : -1;
  const visibilityStyle = useAnimatedStyle(() => ({ opacity: translateX.get() * direction > 0 ? 1 : 0 }));

  return (
    <Animated.View
      aria-hidden
      style={[
        styles.panel,
        { backgroundColor: colors[action.fill], alignItems: side === 'left' ? 'flex-start' : 'flex-end' },
        visibilityStyle,
      ]}
    >
      <View className="w-24 items-center gap-0.5">
        <Icon name={action.icon} size={24} color="textOnFill" />
        <AppText variant="badge" color="textOnFill" maxFontSizeMultiplier={MAX_PILL_FONT_SCALE}>
          {action.text}
        </AppText>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', inset: 0, justifyContent: 'center', borderRadius: CARD_RADIUS },
});
