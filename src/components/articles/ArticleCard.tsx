import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Article, Category } from '../../db/model';
import { useTheme } from '../../hooks/useTheme';
import { getDisplaySiteName, getDisplayTitle } from '../../services/articles/formatArticle';
import { resolveCategoryStyle } from '../../theme/resolveCategoryStyle';
import { CategoryTile } from '../categories/CategoryTile';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { CardFooter } from './CardFooter';
import { CardSummary } from './CardSummary';
import { SavedDate } from './SavedDate';

interface ArticleCardProps {
  article: Article;
  category: Category;
  onTagPress: (tagId: string) => void;
}

export function ArticleCard({ article, category, onTagPress }: ArticleCardProps) {
  const { t } = useTranslation();
  const categoryColor = resolveCategoryStyle(category, useTheme().name).color;
  const isRead = article.readAt !== null;

  return (
    <Card className="p-4">
      <View className="flex-row items-center gap-2">
        <CategoryTile category={category} size={24} />
        <View className="flex-1 flex-row items-center gap-1">
          <AppText variant="badge" style={{ color: categoryColor }} className="max-w-[65%]" numberOfLines={1}>
            {category.name}
          </AppText>
          <AppText variant="metadata" color="textMuted" className="flex-1" numberOfLines={1}>
            · {getDisplaySiteName(article)}
          </AppText>
        </View>
        {isRead && (
          <View role="img" aria-label={t('article.read')}>
            <Icon name="checkmark-circle" size={16} color="success" />
          </View>
        )}
        <AppText variant="metadata" color="textMuted">
          <SavedDate savedAt={article.savedAt} format="short" />
        </AppText>
      </View>

      <AppText
        variant="cardTitle"
        color={isRead ? 'textMuted' : 'textPrimary'}
        className="mb-1.5 mt-2.5"
        numberOfLines={2}
      >
        {getDisplayTitle(article)}
      </AppText>
      <CardSummary key={article.id} article={article} />
      <CardFooter article={article} onTagPress={onTagPress} />
    </Card>
  );
}
