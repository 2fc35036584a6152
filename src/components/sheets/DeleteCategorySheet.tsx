import { useTranslation } from 'react-i18next';
import { useCategoryCounts } from '../../hooks/categoryQueries';
import { useServices } from '../../hooks/useServices';
import { deleteCategory } from '../../services/categories/deleteCategory';
import { CategoryTile } from '../categories/CategoryTile';
import type { StackRouteProps } from '../navigation/routes';
import { Card } from '../ui/Card';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';
import { Row } from '../ui/Row';

export function DeleteCategorySheet({ navigation, route }: StackRouteProps<'DeleteCategory'>) {
  const { category } = route.params;
  const { t } = useTranslation();
  const { database } = useServices();
  const articleCount = useCategoryCounts()?.[category.id] ?? 0;

  async function handleDelete() {
    await deleteCategory(database, category.id);
    navigation.popToTop();
  }

  return (
    <ConfirmationSheet
      title={t('categories.deleteTitle')}
      confirmLabel={t('common.delete')}
      confirmVariant="danger"
      onConfirm={handleDelete}
    >
      <Card>
        <Row
          leading={<CategoryTile category={category} size={44} />}
          title={category.name}
          description={
            articleCount === 0
              ? t('categories.deleteEmptyMessage')
              : t('categories.deleteMessage', { count: articleCount })
          }
        />
      </Card>
    </ConfirmationSheet>
  );
}
