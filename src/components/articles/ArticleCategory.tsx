import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Article } from '../../db/model';
import { useCategories } from '../../hooks/categoryQueries';
import { CategoryTile } from '../categories/CategoryTile';
import { Card } from '../ui/Card';
import { DisclosureRow } from '../ui/DisclosureRow';

export function ArticleCategory({ article }: { article: Article }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const category = useCategories()?.find(({ id }) => id === article.categoryId);

  if (!category) return null;
  return (
    <Card>
      <DisclosureRow
        leading={<CategoryTile category={category} />}
        title={category.name}
        label={t('article.changeCategory', { name: category.name })}
        value={article.categorySource === 'auto' ? t('categories.auto') : undefined}
        onPress={() => navigation.navigate('PickCategory', { articleId: article.id })}
      />
    </Card>
  );
}
