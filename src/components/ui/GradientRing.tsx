import { useId, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Defs, LinearGradient, Stop, Svg } from 'react-native-svg';
import { ACCENT_GRADIENT } from '../../theme/tokens';

const STROKE_WIDTH = 3;

interface GradientRingProps extends PropsWithChildren {
  size: number;
  fill?: string;
  /** The drawn part of the circumference, between 0 and 1. */
  arcFraction?: number;
}

export function GradientRing({ size, fill = 'none', arcFraction = 1, children }: GradientRingProps) {
  const gradientId = useId();
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;

  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              {ACCENT_GRADIENT.map((color, index) => (
                <Stop key={color} offset={index / (ACCENT_GRADIENT.length - 1)} stopColor={color} />
              ))}
            </LinearGradient>
          </Defs>
          <Circle
            cx={size / 2}
            cy={size / 2}
            r={radius}
            fill={fill}
            stroke={`url(#${gradientId})`}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeDasharray={[circumference * arcFraction, circumference]}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}
