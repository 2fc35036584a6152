import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { setArticleCategory } from '../../services/articles/updateArticle';
import { createCategory } from '../../services/categories/createCategory';
import { CategoryForm, type CategoryValues } from '../categories/CategoryForm';
import type { StackRouteProps } from '../navigation/routes';

export function AddCategorySheet({ route }: StackRouteProps<'AddCategory'>) {
  const { articleId } = route.params;
  const { t } = useTranslation();
  const { database } = useServices();

  async function addCategory(values: CategoryValues) {
    const category = await createCategory(database, values);
    if (articleId !== undefined) await setArticleCategory(database, articleId, category.id);
  }

  return <CategoryForm title={t('categories.new')} onSave={addCategory} />;
}
