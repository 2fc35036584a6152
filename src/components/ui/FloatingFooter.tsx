import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { useTheme } from '../../hooks/useTheme';

/** Positions `children` at the bottom of the screen, over a gradient that fades out the content. */
export function FloatingFooter({ children }: PropsWithChildren) {
  const [, , bottomColor] = useTheme().backgroundGradient;
  const { sideOffset, footerOffset, contentPadding } = useScreenLayout();

  return (
    <>
      <LinearGradient
        colors={[`${bottomColor}00`, `${bottomColor}e6`, bottomColor]}
        locations={[0, 0.45, 0.75]}
        style={[styles.fade, { height: contentPadding.paddingBottom }]}
      />
      <View
        className="absolute flex-row items-center justify-between"
        style={[styles.footer, { bottom: footerOffset, left: sideOffset, right: sideOffset }]}
      >
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { pointerEvents: 'box-none' },
  fade: { position: 'absolute', bottom: 0, left: 0, right: 0, pointerEvents: 'none' },
});
