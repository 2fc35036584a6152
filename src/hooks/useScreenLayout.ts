import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FOOTER_HEIGHT, HEADER_HEIGHT, MAX_CONTENT_WIDTH, SCREEN_GUTTER } from '../theme/layout';

const HEADER_MARGIN = 8;

/** Returns the offsets that keep the floating header, the floating footer and the content inside the safe area. */
export function useScreenLayout(maxWidth = MAX_CONTENT_WIDTH) {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();

  const sideOffset = Math.max(insets.left + SCREEN_GUTTER, insets.right + SCREEN_GUTTER, (width - maxWidth) / 2);
  const headerOffset = insets.top + HEADER_MARGIN;
  const footerOffset = Math.max(insets.bottom, SCREEN_GUTTER);
  const contentPadding = {
    paddingTop: headerOffset + HEADER_HEIGHT + SCREEN_GUTTER,
    paddingBottom: footerOffset + FOOTER_HEIGHT + SCREEN_GUTTER,
    paddingHorizontal: sideOffset,
  };
  return { sideOffset, headerOffset, footerOffset, contentPadding };
}
