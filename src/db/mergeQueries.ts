import type { Transaction } from './createDatabase';
import type { SqlReader } from './SqlConnection';
import { JSON_LIST, RANDOM_ID } from './statements';

/** Returns savedAt by URL for those of `urls` that are stored. */
export async function findSavedTimes(reader: SqlReader, urls: string[]): Promise<Map<string, number>> {
  const rows = await reader.selectRows<{ url: string; savedAt: number }>(
    `SELECT url, saved_at AS savedAt FROM articles WHERE url IN ${JSON_LIST}`,
    [JSON.stringify(urls)],
  );
  return new Map(rows.map((row) => [row.url, row.savedAt]));
}

/** Returns a new id for each of `ids` that a stored article already has. */
export async function generateReplacementIds(reader: SqlReader, ids: string[]): Promise<Map<string, string>> {
  const rows = await reader.selectRows<{ id: string; replacementId: string }>(
    `SELECT id, ${RANDOM_ID} AS replacementId FROM articles WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(ids)],
  );
  return new Map(rows.map((row) => [row.id, row.replacementId]));
}

/** Marks for deletion from the cloud the jobs of those articles that no longer wait for the desktop. */
export async function detachObsoleteJobs(transaction: Transaction, articleIds: string[]): Promise<void> {
  await transaction.runStatement(
    `UPDATE desktop_jobs SET article_row_id = NULL WHERE article_row_id IN (
       SELECT row_id FROM articles WHERE id IN ${JSON_LIST} AND summary_state != 'sentToDesktop'
     )`,
    [JSON.stringify(articleIds)],
  );
}
