import { View } from 'react-native';
import { MAX_PILL_FONT_SCALE } from '../../theme/layout';
import { AppText } from './AppText';
import { FloatingPill } from './FloatingPill';

export function TitlePill({ title, detail }: { title: string; detail?: string }) {
  return (
    <FloatingPill className="shrink">
      <View className="shrink flex-row items-baseline gap-2 px-4">
        <AppText
          variant="header"
          role="heading"
          className="shrink"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_PILL_FONT_SCALE}
        >
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="metadata" color="textMuted" maxFontSizeMultiplier={MAX_PILL_FONT_SCALE}>
            {detail}
          </AppText>
        )}
      </View>
    </FloatingPill>
  );
}
