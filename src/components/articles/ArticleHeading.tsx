import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Article } from '../../db/model';
import { getDisplaySiteName, getDisplayTitle } from '../../services/articles/formatArticle';
import { getDisplayUrl } from '../../services/links/formatUrl';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { SavedDate } from './SavedDate';

const LONG_TITLE_LENGTH = 90;

export function ArticleHeading({ article }: { article: Article }) {
  const { t } = useTranslation();
  const title = getDisplayTitle(article);
  return (
    <View className="gap-2 px-1">
      <AppText variant="metadata" color="textMuted">
        {getDisplaySiteName(article)}
        {article.readingMinutes !== null && ` · ${t('article.readingTime', { count: article.readingMinutes })}`}
        {' · '}
        <SavedDate savedAt={article.savedAt} format="long" />
      </AppText>
      <AppText variant={title.length > LONG_TITLE_LENGTH ? 'sheetTitle' : 'display'} role="heading" numberOfLines={8}>
        {title}
      </AppText>
      <View className="flex-row items-center gap-1.5">
        <Icon name="link" size={15} color="accent" />
        <AppText variant="metadata" color="accent" className="flex-1" numberOfLines={2}>
          {getDisplayUrl(article.url)}
        </AppText>
        {article.readAt !== null && (
          <>
            <Icon name="checkmark-circle" size={15} color="success" />
            <AppText variant="badge" color="success">
              {t('article.read')}
            </AppText>
          </>
        )}
      </View>
    </View>
  );
}
