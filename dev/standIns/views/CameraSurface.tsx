import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Rect, Stop } from 'react-native-svg';

/** An out-of-focus dark room with a monitor and a lamp. */
export function CameraSurface() {
  return (
    <View testID="qr-scanner" style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 200" preserveAspectRatio="xMidYMid slice">
        <Defs>
          <RadialGradient id="monitorLight">
            <Stop offset={0} stopColor="#64748b" stopOpacity={0.6} />
            <Stop offset={0.5} stopColor="#475569" stopOpacity={0.35} />
            <Stop offset={1} stopColor="#334155" stopOpacity={0} />
          </RadialGradient>
          <RadialGradient id="lampLight">
            <Stop offset={0} stopColor="#d6a36a" stopOpacity={0.22} />
            <Stop offset={1} stopColor="#d6a36a" stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={200} fill="#07090e" />
        <Ellipse cx={48} cy={94} rx={78} ry={66} fill="url(#monitorLight)" />
        <Ellipse cx={98} cy={36} rx={42} ry={46} fill="url(#lampLight)" />
        <Ellipse cx={30} cy={176} rx={95} ry={30} fill="url(#lampLight)" opacity={0.6} />
      </Svg>
    </View>
  );
}
