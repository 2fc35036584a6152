import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { MAX_LIST_WIDTH } from '../../theme/layout';

const CHIP_GAP = 8;

/** A row of chips that scrolls to the edges of the screen. */
export function FilterRow({ children }: PropsWithChildren) {
  const { sideOffset } = useScreenLayout(MAX_LIST_WIDTH);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -sideOffset }}
      contentContainerStyle={{ paddingHorizontal: sideOffset, gap: CHIP_GAP }}
    >
      {children}
    </ScrollView>
  );
}
