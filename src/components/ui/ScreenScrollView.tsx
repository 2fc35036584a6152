import { useScrollToTop } from '@react-navigation/native';
import { useRef, type PropsWithChildren } from 'react';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useScreenLayout } from '../../hooks/useScreenLayout';

const SECTION_GAP = 20;
const CARET_KEYBOARD_DISTANCE = 72;

/** Scrolls a ScreenShell's content clear of its header, its footer and the keyboard. */
export function ScreenScrollView({ children }: PropsWithChildren) {
  const { contentPadding } = useScreenLayout();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  useScrollToTop(scrollViewRef);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={CARET_KEYBOARD_DISTANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={{ ...contentPadding, flexGrow: 1, gap: SECTION_GAP }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
