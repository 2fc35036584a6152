import { useEffect } from 'react';
import type { ArticleFilter } from '../services/articles/listArticles';
import { listCategories } from '../services/categories/listCategories';
import { listTagsByIds } from '../services/tags/listTags';
import { updateLibraryFilter, useLibraryFilterStore } from '../store/libraryFilterStore';
import { showErrorToast } from '../utils/ui/errorMessages';
import { useServices } from './useServices';

/** Drops a deleted category or tag from the filter, where it would hide every article and have no chip to clear. */
export function useLibraryFilter(): ArticleFilter {
  const { database } = useServices();
  const filter = useLibraryFilterStore((state) => state.filter);

  useEffect(() => {
    async function removeDeletedIds() {
      const category = (await listCategories(database)).find(({ id }) => id === filter.categoryId);
      const tags = await listTagsByIds(database, filter.tagIds);
      if (useLibraryFilterStore.getState().filter !== filter) return;
      if (filter.categoryId !== null && !category) updateLibraryFilter({ categoryId: null });
      if (tags.length < filter.tagIds.length) updateLibraryFilter({ tagIds: tags.map(({ id }) => id) });
    }

    if (filter.categoryId === null && filter.tagIds.length === 0) return;
    return database.subscribeToCommits(() => void removeDeletedIds().catch(showErrorToast));
  }, [database, filter]);

  return filter;
}
