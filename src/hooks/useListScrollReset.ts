import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { Article } from '../db/model';
import type { ArticleFilter } from '../services/articles/listArticles';

/** About the height of the filter chips and one card. */
const FIRST_ROW_END_OFFSET = 320;

/** An arriving summary brings text, a category and tags, and so can add its article to such a filter's results. */
function dependsOnSummary({ keyword, categoryId, tagIds }: ArticleFilter): boolean {
  return keyword !== '' || categoryId !== null || tagIds.length > 0;
}

/**
 * Shows the top of the list on a tap on its tab, for the results of a new filter, and for a saved or restored article.
 * The list otherwise keeps its first visible row in position, which hides rows inserted above it.
 * `loadedFilter` and `newestSavedAt` must describe the same results. Returns the list's `key` and `onScroll` handler.
 */
export function useListScrollReset(
  listRef: RefObject<FlashListRef<Article> | null>,
  loadedFilter: ArticleFilter | undefined,
  newestSavedAt: number,
) {
  const scrollToTop = useCallback(() => {
    // Unlike the list's own scrollToTop, scrollToIndex suspends its offset correction while it scrolls.
    const list = listRef.current;
    void list?.scrollToIndex({ index: 0, viewOffset: -list.getFirstItemOffset() });
  }, [listRef]);
  useScrollToTop(useRef({ scrollToTop }));
  useEffect(scrollToTop, [scrollToTop, loadedFilter]);

  const [isPastFirstRow, setIsPastFirstRow] = useState(false);
  const keepsPosition = isPastFirstRow && loadedFilter !== undefined && dependsOnSummary(loadedFilter);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    setIsPastFirstRow(nativeEvent.contentOffset.y > FIRST_ROW_END_OFFSET);
  }

  // An inserted row starts an offset correction that can outlast a scroll command, so the list is remounted instead.
  const [previous, setPrevious] = useState({ loadedFilter, newestSavedAt, listKey: 0 });
  const hasNewArticle = loadedFilter === previous.loadedFilter && newestSavedAt > previous.newestSavedAt;
  const listKey = hasNewArticle && !keepsPosition ? previous.listKey + 1 : previous.listKey;
  if (loadedFilter !== previous.loadedFilter || newestSavedAt !== previous.newestSavedAt) {
    setPrevious({ loadedFilter, newestSavedAt, listKey });
  }
  return { listKey, handleScroll };
}
