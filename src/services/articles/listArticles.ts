import {
  selectArticleCount,
  selectArticlePage,
  type ArticleCursor,
  type ArticleFilter,
  type ArticlePage,
} from '../../db/articleListQueries';
import type { SqlReader } from '../../db/SqlConnection';

export type { ArticleCursor, ArticleFilter, ArticlePage };

const PAGE_SIZE = 20;

export const ALL_ARTICLES_FILTER: ArticleFilter = { keyword: '', categoryId: null, tagIds: [], unreadOnly: false };
export const UNREAD_FILTER: ArticleFilter = { ...ALL_ARTICLES_FILTER, unreadOnly: true };

/** Returns one page, newest first. A null `cursor` selects the first page. */
export function listArticles(
  database: SqlReader,
  filter: ArticleFilter,
  cursor: ArticleCursor | null,
): Promise<ArticlePage> {
  return selectArticlePage(database, filter, cursor, PAGE_SIZE);
}

export function countArticles(database: SqlReader, filter: ArticleFilter): Promise<number> {
  return selectArticleCount(database, filter);
}
