import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';
import type { Article } from '../db/model';
import type { ArticleFilter } from '../services/articles/listArticles';

/**
 * Scrolls to the top when the results of a new filter arrive, or a newly saved article does.
 * The list otherwise keeps its first visible row in position, which would hide the rows inserted above it.
 */
export function useListScrollReset(
  listRef: RefObject<FlashListRef<Article> | null>,
  loadedFilter: ArticleFilter | undefined,
  newestSavedAt: number,
): void {
  const previousRef = useRef({ loadedFilter, newestSavedAt });

  useEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { loadedFilter, newestSavedAt };
    if (loadedFilter === previous.loadedFilter && newestSavedAt <= previous.newestSavedAt) return;

    // Unlike scrollToTop, scrollToIndex suspends the list's position keeping while it scrolls.
    const list = listRef.current;
    void list?.scrollToIndex({ index: 0, viewOffset: -list.getFirstItemOffset() });
  }, [listRef, loadedFilter, newestSavedAt]);
}
