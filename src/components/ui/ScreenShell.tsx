import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { useTheme } from '../../hooks/useTheme';
import { FloatingFooter } from './FloatingFooter';

interface ScreenShellProps extends PropsWithChildren {
  header: ReactNode;
  footer?: ReactNode;
  maxWidth?: number;
}

/** The gradient background, with a header and a footer that float over `children`. */
export function ScreenShell({ header, footer, maxWidth, children }: ScreenShellProps) {
  const { backgroundGradient } = useTheme();
  const { sideOffset, headerOffset, contentPadding } = useScreenLayout(maxWidth);
  const isFocused = useIsFocused();
  const [topColor] = backgroundGradient;

  return (
    // A screen stays visible under a sheet, where a screen reader must not reach it.
    <View className="flex-1" aria-hidden={!isFocused}>
      <LinearGradient colors={backgroundGradient} style={StyleSheet.absoluteFill} />
      <View
        className="absolute z-20 flex-row items-center justify-between gap-2"
        style={[styles.header, { top: headerOffset, left: sideOffset, right: sideOffset }]}
      >
        {header}
      </View>
      <LinearGradient
        colors={[topColor, `${topColor}e6`, `${topColor}00`]}
        locations={[0.3, 0.7, 1]}
        style={[styles.fade, { height: contentPadding.paddingTop }]}
      />
      {children}
      {footer && <FloatingFooter>{footer}</FloatingFooter>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { pointerEvents: 'box-none' },
  fade: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 10, pointerEvents: 'none' },
});
