import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Category } from '../db/model';
import { countArticlesByCategory, listCategories } from '../services/categories/listCategories';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns the categories in the user's order, with the system category's name translated. */
export function useCategories(): Category[] | undefined {
  const { t } = useTranslation();
  const systemName = t('categories.uncategorized');
  const categories = useDatabaseQuery(['categories'], listCategories);
  return useMemo(
    () => categories?.map((category) => (category.isSystem ? { ...category, name: systemName } : category)),
    [categories, systemName],
  );
}

/** Returns article counts by category id. */
export function useCategoryCounts() {
  return useDatabaseQuery(['categoryCounts'], countArticlesByCategory);
}
