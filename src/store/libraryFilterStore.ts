import { create } from 'zustand';
import { ALL_ARTICLES_FILTER, type ArticleFilter } from '../services/articles/listArticles';

export const useLibraryFilterStore = create<{ filter: ArticleFilter }>(() => ({ filter: ALL_ARTICLES_FILTER }));

export function updateLibraryFilter(changes: Partial<ArticleFilter>): void {
  useLibraryFilterStore.setState(({ filter }) => ({ filter: { ...filter, ...changes } }));
}

export function toggleFilterTag(tagId: string): void {
  const { tagIds } = useLibraryFilterStore.getState().filter;
  updateLibraryFilter({ tagIds: tagIds.includes(tagId) ? tagIds.filter((id) => id !== tagId) : [...tagIds, tagId] });
}
