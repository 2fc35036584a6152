import { ARTICLE_COLUMNS, parseArticleRow, type ArticleRow } from './articleRows';
import type { Transaction } from './createDatabase';
import type { Article } from './model';
import type { SqlReader, SqlValue } from './SqlConnection';
import { JSON_LIST, selectRequiredRow, writeRows } from './statements';

type ArticleFields = Omit<Article, 'tags'>;
type NewArticle = Pick<Article, 'url' | 'originalUrl' | 'title' | 'savedAt' | 'categoryId' | 'categorySource'>;

const COLUMN_GETTERS: Record<string, (article: ArticleFields) => SqlValue> = {
  original_url: (article) => article.originalUrl,
  title: (article) => article.title,
  site_name: (article) => article.siteName,
  saved_at: (article) => article.savedAt,
  read_at: (article) => article.readAt,
  category_id: (article) => article.categoryId,
  category_source: (article) => article.categorySource,
  short_summary: (article) => article.shortSummary,
  long_summary: (article) => article.longSummary && JSON.stringify(article.longSummary),
  summary_source: (article) => article.summarySource,
  summary_state: (article) => article.summaryState,
  fail_count: (article) => article.failCount,
  failure_reason: (article) => article.failureReason,
  excerpt: (article) => article.excerpt,
  reading_minutes: (article) => article.readingMinutes,
  note: (article) => article.note,
};

async function findArticles(reader: SqlReader, column: 'id' | 'url', values: string[]): Promise<Article[]> {
  const rows = await reader.selectRows<ArticleRow>(
    `SELECT ${ARTICLE_COLUMNS} FROM articles WHERE ${column} IN ${JSON_LIST}`,
    [JSON.stringify(values)],
  );
  return rows.map(parseArticleRow);
}

export function findArticlesByIds(reader: SqlReader, ids: string[]): Promise<Article[]> {
  return findArticles(reader, 'id', ids);
}

export function findArticlesByUrls(reader: SqlReader, urls: string[]): Promise<Article[]> {
  return findArticles(reader, 'url', urls);
}

export async function findArticleById(reader: SqlReader, id: string): Promise<Article | null> {
  const [article] = await findArticlesByIds(reader, [id]);
  return article ?? null;
}

/** Returns the id of the new row. */
export async function insertArticle(transaction: Transaction, article: NewArticle): Promise<string> {
  const { id } = await selectRequiredRow<{ id: string }>(
    transaction,
    `INSERT INTO articles (url, original_url, title, saved_at, category_id, category_source)
     VALUES (?, ?, ?, ?, ?, ?) RETURNING id`,
    [article.url, article.originalUrl, article.title, article.savedAt, article.categoryId, article.categorySource],
  );
  return id;
}

/** Inserts each article, or overwrites every column except id in the row that has its url. */
export function upsertArticles(transaction: Transaction, articles: ArticleFields[]): Promise<void> {
  const columns = Object.keys(COLUMN_GETTERS);
  const getters = Object.values(COLUMN_GETTERS);
  const assignments = columns.map((column) => `${column} = excluded.${column}`);
  return writeRows(
    transaction,
    articles.map((article) => [article.id, article.url, ...getters.map((getValue) => getValue(article))]),
    (values) => `
      INSERT INTO articles (id, url, ${columns.join(', ')}) ${values}
      ON CONFLICT (url) DO UPDATE SET ${assignments.join(', ')}`,
  );
}

/** An article that is already read keeps its read_at. */
export async function markArticleRead(transaction: Transaction, id: string, readAt: number): Promise<void> {
  await transaction.runStatement('UPDATE articles SET read_at = ? WHERE id = ? AND read_at IS NULL', [readAt, id]);
}

export async function markArticleUnread(transaction: Transaction, id: string): Promise<void> {
  await transaction.runStatement('UPDATE articles SET read_at = NULL WHERE id = ?', [id]);
}

export async function updateArticleNote(transaction: Transaction, id: string, note: string): Promise<void> {
  await transaction.runStatement('UPDATE articles SET note = ? WHERE id = ?', [note, id]);
}

export async function assignUserCategory(transaction: Transaction, id: string, categoryId: string): Promise<void> {
  const sql = "UPDATE articles SET category_id = ?, category_source = 'user' WHERE id = ?";
  await transaction.runStatement(sql, [categoryId, id]);
}

/** Foreign keys and triggers also delete the article's text, tag links, unused tags and search entry. */
export async function deleteArticleRow(transaction: Transaction, id: string): Promise<void> {
  await transaction.runStatement('DELETE FROM articles WHERE id = ?', [id]);
}
