import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getDisplayHost } from '../../services/links/formatUrl';
import { MAX_PILL_FONT_SCALE } from '../../theme/layout';
import { BackButton } from '../navigation/BackButton';
import { AppText } from '../ui/AppText';
import { FloatingPill } from '../ui/FloatingPill';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

export function BrowserHeader({ url, onReadSavedText }: { url: string; onReadSavedText?: () => void }) {
  const { t } = useTranslation();
  return (
    <>
      <BackButton variant="close" />
      <FloatingPill className="flex-1">
        <View className="flex-1 flex-row items-center justify-center gap-1.5 px-3">
          <Icon name={url.startsWith('https:') ? 'lock-closed' : 'globe-outline'} size={13} />
          <AppText
            variant="chip"
            className="shrink"
            numberOfLines={1}
            ellipsizeMode="head"
            maxFontSizeMultiplier={MAX_PILL_FONT_SCALE}
          >
            {getDisplayHost(url)}
          </AppText>
        </View>
      </FloatingPill>
      {onReadSavedText && (
        <FloatingPill>
          <IconButton icon="reader-outline" label={t('browser.readSavedText')} onPress={onReadSavedText} />
        </FloatingPill>
      )}
    </>
  );
}
