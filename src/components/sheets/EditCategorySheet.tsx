import { useTranslation } from 'react-i18next';
import { useCategories } from '../../hooks/categoryQueries';
import { useServices } from '../../hooks/useServices';
import { updateCategory } from '../../services/categories/updateCategory';
import { CategoryForm } from '../categories/CategoryForm';
import type { StackRouteProps } from '../navigation/routes';
import { IconButton } from '../ui/IconButton';

export function EditCategorySheet({ navigation, route }: StackRouteProps<'EditCategory'>) {
  const { t } = useTranslation();
  const { database } = useServices();
  const category = useCategories()?.find(({ id }) => id === route.params.categoryId);

  if (!category) return null;
  const deleteButton = (
    <IconButton
      icon="trash-outline"
      color="danger"
      label={t('categories.delete')}
      onPress={() => navigation.navigate('DeleteCategory', { category })}
    />
  );
  return (
    <CategoryForm
      title={t('categories.edit')}
      category={category}
      headerAction={!category.isSystem && deleteButton}
      onSave={(values) => updateCategory(database, category.id, values)}
    />
  );
}
