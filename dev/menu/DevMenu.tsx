import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from '../../src/hooks/useTheme';
import type { DevTools } from '../DevTools';
import { DevMenuPanel } from './DevMenuPanel';

/** A handle on the right edge that opens the panel over the app. */
export function DevMenu({ devTools }: { devTools: DevTools }) {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  if (isOpen) return <DevMenuPanel devTools={devTools} onClose={() => setIsOpen(false)} />;
  return (
    <Pressable role="button" aria-label="Open dev menu" style={styles.handle} onPress={() => setIsOpen(true)}>
      <View style={[styles.indicator, { backgroundColor: colors.accentFill }]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // As narrow as the screens' side margin, so that it covers no control.
  handle: { position: 'absolute', top: '42%', right: 0, width: 16, paddingVertical: 12, alignItems: 'flex-end' },
  indicator: { width: 7, height: 52, borderTopLeftRadius: 7, borderBottomLeftRadius: 7 },
});
