import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { Article } from '../db/model';
import type { ArticleFilter } from '../services/articles/listArticles';

/**
 * Shows the top of the list on a tap on its tab, for the results of a new filter, and for a newly saved article.
 * The list otherwise keeps its first visible row in position, which hides rows inserted above it. Returns its `key`.
 */
export function useListScrollReset(
  listRef: RefObject<FlashListRef<Article> | null>,
  loadedFilter: ArticleFilter | undefined,
  newestSavedAt: number,
): number {
  const scrollToTop = useCallback(() => {
    // Unlike the list's own scrollToTop, scrollToIndex suspends its offset correction while it scrolls.
    const list = listRef.current;
    void list?.scrollToIndex({ index: 0, viewOffset: -list.getFirstItemOffset() });
  }, [listRef]);
  useScrollToTop(useRef({ scrollToTop }));
  useEffect(scrollToTop, [scrollToTop, loadedFilter]);

  // An inserted row starts an offset correction that can outlast a scroll command, so the list is remounted instead.
  const [previous, setPrevious] = useState({ loadedFilter, newestSavedAt, listKey: 0 });
  const hasNewArticle = loadedFilter === previous.loadedFilter && newestSavedAt > previous.newestSavedAt;
  const listKey = hasNewArticle ? previous.listKey + 1 : previous.listKey;
  if (loadedFilter !== previous.loadedFilter || newestSavedAt !== previous.newestSavedAt) {
    setPrevious({ loadedFilter, newestSavedAt, listKey });
  }
  return listKey;
}
