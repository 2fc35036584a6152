import { useState } from 'react';
import { reorderItems } from 'react-native-reorderable-list';
import type { Category } from '../db/model';
import { reorderCategories } from '../services/categories/reorderCategories';
import { showErrorToast } from '../utils/ui/errorMessages';
import { useServices } from './useServices';

/** Shows a new order at once, so that a dropped row does not jump back while the write is in flight. */
export function useCategoryOrder(storedCategories: Category[]) {
  const { database } = useServices();
  const [optimisticOrder, setOptimisticOrder] = useState<{ source: Category[]; categories: Category[] } | null>(null);
  const categories = optimisticOrder?.source === storedCategories ? optimisticOrder.categories : storedCategories;

  function moveCategory(fromIndex: number, toIndex: number) {
    if (toIndex < 0 || toIndex >= categories.length) return;
    const reordered = reorderItems(categories, fromIndex, toIndex);
    const orderedIds = reordered.map(({ id }) => id);
    setOptimisticOrder({ source: storedCategories, categories: reordered });
    reorderCategories(database, orderedIds).catch((error: unknown) => {
      setOptimisticOrder(null);
      showErrorToast(error);
    });
  }

  return { categories, moveCategory };
}
