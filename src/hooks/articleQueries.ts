import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getArticle, getArticleText } from '../services/articles/getArticle';
import { countArticles, listArticles, type ArticleCursor, type ArticleFilter } from '../services/articles/listArticles';
import { DATABASE_QUERY_KEY, DATABASE_QUERY_OPTIONS, useDatabaseQuery } from './useDatabaseQuery';
import { useServices } from './useServices';

/** While a changed `filter` loads, `loadedList` still has the previous filter and its articles. */
export function useArticleList(filter: ArticleFilter) {
  const { database } = useServices();
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    ...DATABASE_QUERY_OPTIONS,
    queryKey: [DATABASE_QUERY_KEY, 'articles', filter],
    queryFn: async ({ pageParam }: { pageParam: ArticleCursor | null }) => ({
      ...(await listArticles(database, filter, pageParam)),
      filter,
    }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  });
  const loadedList = useMemo(
    () => ({ articles: data?.pages.flatMap((page) => page.articles), loadedFilter: data?.pages[0]?.filter }),
    [data],
  );

  async function loadNextPage() {
    if (!data || !hasNextPage) return;
    // The refetch after a commit cancels or absorbs this request, and the list reports its end only once.
    let result;
    do {
      result = await fetchNextPage({ cancelRefetch: false });
    } while (result.isSuccess && result.hasNextPage && result.data.pages.length === data.pages.length);
  }

  return { loadedList, loadNextPage };
}

export function useArticleCount(filter: ArticleFilter) {
  return useDatabaseQuery(['articleCount', filter], (database) => countArticles(database, filter));
}

export function useArticle(articleId: string) {
  return useDatabaseQuery(['article', articleId], (database) => getArticle(database, articleId));
}

export function useArticleText(articleId: string) {
  return useDatabaseQuery(['articleText', articleId], (database) => getArticleText(database, articleId));
}
