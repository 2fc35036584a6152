import { clsx } from 'clsx';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Row, type RowProps } from './Row';
import { Touchable } from './Touchable';

const THUMB_OFFSET = 20;
const TOGGLE_DURATION_MS = 160;

interface SwitchRowProps extends Omit<RowProps, 'trailing'> {
  isOn: boolean;
  disabled: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, disabled, onChange, ...rowProps }: SwitchRowProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_OFFSET : 0, { duration: TOGGLE_DURATION_MS }) }],
  }));

  const indicator = (
    <View
      className={clsx(
        'w-[52px] items-start rounded-full p-0.5',
        isOn ? 'bg-accent-fill' : 'bg-track',
        disabled && 'opacity-40',
      )}
    >
      <Animated.View style={thumbStyle}>
        <View className="h-7 w-7 rounded-full bg-fixed-light" />
      </Animated.View>
    </View>
  );
  return (
    <Touchable
      role="switch"
      label={rowProps.title}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
    >
      <Row {...rowProps} trailing={indicator} />
    </Touchable>
  );
}
