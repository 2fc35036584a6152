import { ARTICLE_COLUMNS, parseArticleRow, type ArticleRow } from './articleRows';
import type { Article } from './model';
import { buildMatchQuery } from './searchTokens';
import type { SqlReader, SqlValue } from './SqlConnection';
import { selectRequiredRow } from './statements';

export interface ArticleFilter {
  keyword: string;
  categoryId: string | null;
  /** An article must have all of these tags. */
  tagIds: string[];
  unreadOnly: boolean;
}

export interface ArticleCursor {
  savedAt: number;
  rowId: number;
}

export interface ArticlePage {
  articles: Article[];
  nextCursor: ArticleCursor | null;
}

interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

const KEYWORD_ROW_IDS = 'SELECT rowid FROM article_search WHERE article_search MATCH ?';
const TAG_ROW_IDS = 'SELECT article_row_id FROM article_tags WHERE tag_row_id = (SELECT row_id FROM tags WHERE id = ?)';

function buildRowIdQueries({ keyword, tagIds }: ArticleFilter): SqlFragment[] {
  const queries = tagIds.map((tagId) => ({ sql: TAG_ROW_IDS, parameters: [tagId] }));
  if (keyword.trim()) queries.push({ sql: KEYWORD_ROW_IDS, parameters: [buildMatchQuery(keyword)] });
  return queries;
}

function buildWhereClause(filter: ArticleFilter, cursor: ArticleCursor | null): SqlFragment {
  // The unary plus makes SQLite scan an ordered index instead of loading and sorting every matching row.
  const conditions = buildRowIdQueries(filter).map((query) => ({ ...query, sql: `+row_id IN (${query.sql})` }));
  if (filter.categoryId !== null) conditions.push({ sql: 'category_id = ?', parameters: [filter.categoryId] });
  if (filter.unreadOnly) conditions.push({ sql: 'read_at IS NULL', parameters: [] });
  if (cursor) conditions.push({ sql: '(saved_at, row_id) < (?, ?)', parameters: [cursor.savedAt, cursor.rowId] });
  return {
    sql: conditions.length > 0 ? `WHERE ${conditions.map((condition) => condition.sql).join(' AND ')}` : '',
    parameters: conditions.flatMap((condition) => condition.parameters),
  };
}

/** Returns the articles after `cursor`, newest first. */
export async function selectArticlePage(
  reader: SqlReader,
  filter: ArticleFilter,
  cursor: ArticleCursor | null,
  pageSize: number,
): Promise<ArticlePage> {
  const where = buildWhereClause(filter, cursor);
  // The extra row tells whether another page follows.
  const rows = await reader.selectRows<ArticleRow>(
    `SELECT ${ARTICLE_COLUMNS} FROM articles ${where.sql} ORDER BY saved_at DESC, row_id DESC LIMIT ?`,
    [...where.parameters, pageSize + 1],
  );
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    articles: rows.slice(0, pageSize).map(parseArticleRow),
    nextCursor: lastRow ? { savedAt: lastRow.savedAt, rowId: lastRow.rowId } : null,
  };
}

function buildCountSource(filter: ArticleFilter): SqlFragment {
  const [firstQuery, ...otherQueries] = buildRowIdQueries(filter);
  // A lone keyword or tag is counted in its own index, without a scan of the articles.
  if (firstQuery && otherQueries.length === 0 && filter.categoryId === null && !filter.unreadOnly) {
    return { ...firstQuery, sql: `(${firstQuery.sql})` };
  }
  const where = buildWhereClause(filter, null);
  return { ...where, sql: `articles ${where.sql}` };
}

export async function selectArticleCount(reader: SqlReader, filter: ArticleFilter): Promise<number> {
  const { sql, parameters } = buildCountSource(filter);
  const row = await selectRequiredRow<{ count: number }>(reader, `SELECT count(*) AS count FROM ${sql}`, parameters);
  return row.count;
}
