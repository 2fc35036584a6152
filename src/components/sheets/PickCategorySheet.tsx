import { useTranslation } from 'react-i18next';
import { useArticle } from '../../hooks/articleQueries';
import { useCategories } from '../../hooks/categoryQueries';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { useServices } from '../../hooks/useServices';
import { useSubmission } from '../../hooks/useSubmission';
import { setArticleCategory } from '../../services/articles/updateArticle';
import { CategoryTile } from '../categories/CategoryTile';
import type { StackRouteProps } from '../navigation/routes';
import { Button } from '../ui/Button';
import { OptionRow } from '../ui/OptionRow';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';

export function PickCategorySheet({ navigation, route }: StackRouteProps<'PickCategory'>) {
  const { articleId } = route.params;
  const { t } = useTranslation();
  const closeRoute = useCloseRoute();
  const { database } = useServices();
  const article = useArticle(articleId);
  const categories = useCategories();
  const { submitForm, errorMessage } = useSubmission(async (categoryId: string) => {
    await setArticleCategory(database, articleId, categoryId);
    closeRoute();
  });

  return (
    <Sheet
      title={t('categories.category')}
      errorMessage={errorMessage}
      footer={
        <Button
          variant="secondary"
          icon="add"
          label={t('categories.new')}
          onPress={() => navigation.replace('AddCategory', { articleId })}
        />
      }
    >
      <RowGroup>
        {categories?.map((category) => (
          <OptionRow
            key={category.id}
            role="radio"
            leading={<CategoryTile category={category} />}
            title={category.name}
            isSelected={category.id === article?.categoryId}
            onPress={() => submitForm(category.id)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
