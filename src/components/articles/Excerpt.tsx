import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Article } from '../../db/model';
import { AppText } from '../ui/AppText';

/** The article's own opening lines, styled as a quotation so that they are not taken for a summary. */
export function Excerpt({ article, numberOfLines }: { article: Article; numberOfLines: number }) {
  const { t } = useTranslation();
  if (article.excerpt === null) return null;
  return (
    <View className="gap-0.5 border-l-2 border-track pl-3">
      <AppText variant="tag" color="textMuted">
        {t('article.openingLines')}
      </AppText>
      <AppText variant="body" color="textMuted" numberOfLines={numberOfLines}>
        {article.excerpt}
      </AppText>
    </View>
  );
}
