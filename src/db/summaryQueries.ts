import type { Transaction } from './createDatabase';
import type { Article, SummaryState } from './model';
import type { SqlReader } from './SqlConnection';
import { selectRequiredRow } from './statements';

/** Also the keyset cursor for the next call of selectPendingArticles. */
export interface PendingArticle {
  id: string;
  savedAt: number;
  rowId: number;
}

type PageFields = Pick<Article, 'siteName' | 'readingMinutes' | 'excerpt'> & { title: string | null };

const HAS_TEXT = 'EXISTS (SELECT 1 FROM article_texts WHERE article_row_id = row_id)';

const PENDING_CONDITIONS = {
  all: 'TRUE',
  // An imported text that is only whitespace has no excerpt.
  unfetched: `excerpt IS NULL AND NOT ${HAS_TEXT}`,
  withText: HAS_TEXT,
};

export type PendingScope = keyof typeof PENDING_CONDITIONS;

const SORTABLE_CONDITION = `
  category_id = (SELECT id FROM categories WHERE is_system = 1)
  AND category_source = 'auto' AND short_summary IS NOT NULL`;

/** Returns the pending articles in `scope` that follow `cursor`, oldest first. */
export function selectPendingArticles(
  reader: SqlReader,
  scope: PendingScope,
  cursor: PendingArticle | null,
  limit: number,
): Promise<PendingArticle[]> {
  return reader.selectRows(
    `SELECT id, saved_at AS savedAt, row_id AS rowId FROM articles
     WHERE summary_state = 'pending' AND ${PENDING_CONDITIONS[scope]} AND (saved_at, row_id) > (?, ?)
     ORDER BY saved_at, row_id LIMIT ?`,
    [cursor?.savedAt ?? Number.MIN_SAFE_INTEGER, cursor?.rowId ?? 0, limit],
  );
}

export async function selectSummarizingIds(reader: SqlReader): Promise<string[]> {
  const rows = await reader.selectRows<{ id: string }>("SELECT id FROM articles WHERE summary_state = 'summarizing'");
  return rows.map((row) => row.id);
}

/** Resolves to false when the article is missing or not in `fromState`. */
export async function transitionSummaryState(
  transaction: Transaction,
  id: string,
  fromState: SummaryState,
  toState: SummaryState,
): Promise<boolean> {
  const sql = 'UPDATE articles SET summary_state = ? WHERE id = ? AND summary_state = ?';
  const { changeCount } = await transaction.runStatement(sql, [toState, id, fromState]);
  return changeCount > 0;
}

export async function updateSummaryState(
  transaction: Transaction,
  id: string,
  { summaryState, failCount, failureReason }: Pick<Article, 'summaryState' | 'failCount' | 'failureReason'>,
): Promise<void> {
  const sql = 'UPDATE articles SET summary_state = ?, fail_count = ?, failure_reason = ? WHERE id = ?';
  await transaction.runStatement(sql, [summaryState, failCount, failureReason, id]);
}

/** Leaves an article that is in flight or done as it is. */
export async function resetFailures(transaction: Transaction, id: string): Promise<void> {
  await transaction.runStatement(
    `UPDATE articles SET summary_state = 'pending', fail_count = 0, failure_reason = NULL
     WHERE id = ? AND summary_state IN ('pending', 'failed')`,
    [id],
  );
}

/** A null `title` keeps the stored one. Also clears failure_reason, since an earlier fetch error no longer applies. */
export async function updatePageFields(
  transaction: Transaction,
  id: string,
  { title, siteName, readingMinutes, excerpt }: PageFields,
): Promise<void> {
  await transaction.runStatement(
    `UPDATE articles SET title = coalesce(?, title), site_name = ?, reading_minutes = ?, excerpt = ?,
       failure_reason = NULL
     WHERE id = ?`,
    [title, siteName, readingMinutes, excerpt, id],
  );
}

export async function updateEmptyTitle(transaction: Transaction, id: string, title: string): Promise<void> {
  await transaction.runStatement("UPDATE articles SET title = ? WHERE id = ? AND title = ''", [title, id]);
}

export async function updateSummaryFields(
  transaction: Transaction,
  id: string,
  { shortSummary, longSummary, summarySource }: Pick<Article, 'shortSummary' | 'longSummary' | 'summarySource'>,
): Promise<void> {
  await transaction.runStatement(
    `UPDATE articles SET short_summary = ?, long_summary = ?, summary_source = ?,
       summary_state = 'done', fail_count = 0, failure_reason = NULL
     WHERE id = ?`,
    [shortSummary, longSummary && JSON.stringify(longSummary), summarySource, id],
  );
}

/** Resolves to false when the article is missing or the user has picked its category. */
export async function assignAutoCategory(transaction: Transaction, id: string, categoryId: string): Promise<boolean> {
  const sql = "UPDATE articles SET category_id = ? WHERE id = ? AND category_source = 'auto'";
  const { changeCount } = await transaction.runStatement(sql, [categoryId, id]);
  return changeCount > 0;
}

/** Returns the summarized articles that are in the system category without the user's choice, newest first. */
export async function selectSortableIds(reader: SqlReader): Promise<string[]> {
  const sql = `SELECT id FROM articles WHERE ${SORTABLE_CONDITION} ORDER BY saved_at DESC, row_id DESC`;
  const rows = await reader.selectRows<{ id: string }>(sql);
  return rows.map((row) => row.id);
}

export async function selectSortableCount(reader: SqlReader): Promise<number> {
  const sql = `SELECT count(*) AS articleCount FROM articles WHERE ${SORTABLE_CONDITION}`;
  const { articleCount } = await selectRequiredRow<{ articleCount: number }>(reader, sql);
  return articleCount;
}
