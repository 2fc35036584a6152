import { useEffect, useRef, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text } from 'react-native';
import { useTheme } from '../../../src/hooks/useTheme';

export const ROW_HEIGHT = 44;
export const WHEEL_HEIGHT = ROW_HEIGHT * 5;

const SCROLL_DEBOUNCE_MS = 120;

/** Indexed by a row's distance from the centre row. */
const ROW_STYLES = [
  { opacity: 1 },
  { opacity: 0.55, transform: [{ scaleX: 0.95 }, { scaleY: 0.88 }] },
  { opacity: 0.25, transform: [{ scaleX: 0.88 }, { scaleY: 0.66 }] },
];

interface WheelColumnProps {
  name: string;
  labels: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** A row is selected by a tap, or by scrolling it to the centre. */
export function WheelColumn({ name, labels, selectedIndex, onSelect }: WheelColumnProps) {
  const { colors } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const [scrollOffset, setScrollOffset] = useState<number | null>(null);
  const centerIndex = scrollOffset === null ? selectedIndex : Math.round(scrollOffset / ROW_HEIGHT);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: selectedIndex * ROW_HEIGHT, animated: false });
  }, [selectedIndex]);

  // react-native-web has neither snapToInterval nor onMomentumScrollEnd.
  useEffect(() => {
    if (scrollOffset === null) return;
    const timer = setTimeout(() => {
      setScrollOffset(null);
      scrollViewRef.current?.scrollTo({ y: centerIndex * ROW_HEIGHT, animated: false });
      if (centerIndex !== selectedIndex) onSelect(centerIndex);
    }, SCROLL_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [scrollOffset, centerIndex, selectedIndex, onSelect]);

  function handleRowPress(index: number): void {
    setScrollOffset(null);
    onSelect(index);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      role="radiogroup"
      aria-label={name}
      style={styles.column}
      contentContainerStyle={styles.content}
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={16}
      onLayout={() => scrollViewRef.current?.scrollTo({ y: selectedIndex * ROW_HEIGHT, animated: false })}
      onScroll={(event) => setScrollOffset(event.nativeEvent.contentOffset.y)}
    >
      {labels.map((label, index) => (
        <Pressable
          key={label}
          role="radio"
          aria-label={`${name} ${label}`}
          aria-checked={index === selectedIndex}
          style={styles.row}
          onPress={() => handleRowPress(index)}
        >
          <Text style={[styles.label, { color: colors.textPrimary }, getRowStyle(Math.abs(index - centerIndex))]}>
            {label}
          </Text>
        </Pressable>
      ))}
    </ScrollView>
  );
}

function getRowStyle(distance: number) {
  return ROW_STYLES[Math.min(distance, ROW_STYLES.length - 1)];
}

const styles = StyleSheet.create({
  column: { flexGrow: 0, width: 72, height: WHEEL_HEIGHT },
  content: { paddingVertical: (WHEEL_HEIGHT - ROW_HEIGHT) / 2 },
  row: { height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  label: { fontFamily: 'Inter_500Medium', fontSize: 22, fontVariant: ['tabular-nums'] },
});
