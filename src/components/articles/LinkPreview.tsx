import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getDisplayUrl } from '../../services/links/formatUrl';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';

export function LinkPreview({ url, title }: { url: string; title: string | null }) {
  const { t } = useTranslation();
  return (
    <Card accessible className="flex-row items-center gap-3 p-4">
      <IconTile icon="link" size={44} />
      <View className="flex-1 gap-0.5">
        <AppText variant="button" color={title === null ? 'textSecondary' : 'textPrimary'} numberOfLines={2}>
          {title ?? t('save.titlePlaceholder')}
        </AppText>
        <AppText variant="metadata" color="textMuted" numberOfLines={2}>
          {getDisplayUrl(url)}
        </AppText>
      </View>
    </Card>
  );
}
