import type { Transaction } from './createDatabase';
import type { Pairing } from './model';
import type { SqlReader } from './SqlConnection';
import { JSON_LIST } from './statements';

/** Bounds the storage that a large backlog takes in the user's cloud. */
const MAX_CLOUD_JOB_COUNT = 500;

/** Only the oldest jobs are uploaded, so no job outside this set has a file in the cloud. */
const UPLOADABLE_ROW_IDS = `(SELECT rowid FROM desktop_jobs ORDER BY rowid LIMIT ${MAX_CLOUD_JOB_COUNT})`;

export interface LocalJob {
  jobId: string;
  articleId: string;
  url: string;
  title: string;
  text: string;
  createdAt: number;
}

export type RemovedPairing = Pick<Pairing, 'deviceId' | 'desktopId' | 'directoryUri'>;

export async function selectPairing(reader: SqlReader): Promise<Pairing | null> {
  const [pairing] = await reader.selectRows<Pairing>(
    `SELECT device_id AS deviceId, desktop_id AS desktopId, desktop_name AS desktopName, paired_at AS pairedAt,
       directory_uri AS directoryUri
     FROM pairing`,
  );
  return pairing ?? null;
}

export async function insertPairing(transaction: Transaction, pairing: Pairing): Promise<void> {
  await transaction.runStatement(
    'INSERT INTO pairing (device_id, desktop_id, desktop_name, paired_at, directory_uri) VALUES (?, ?, ?, ?, ?)',
    [pairing.deviceId, pairing.desktopId, pairing.desktopName, pairing.pairedAt, pairing.directoryUri],
  );
}

async function resetSentArticles(transaction: Transaction): Promise<void> {
  await transaction.runStatement("UPDATE articles SET summary_state = 'pending' WHERE summary_state = 'sentToDesktop'");
}

/** Moves the pairing to removed_pairings, deletes every job row and returns the jobs' articles to `pending`. */
export async function deletePairing(transaction: Transaction): Promise<void> {
  await transaction.executeScript(`
    INSERT INTO removed_pairings SELECT device_id, desktop_id, directory_uri FROM pairing;
    DELETE FROM pairing;
    DELETE FROM desktop_jobs;`);
  await resetSentArticles(transaction);
}

export function selectRemovedPairings(reader: SqlReader): Promise<RemovedPairing[]> {
  return reader.selectRows(
    'SELECT device_id AS deviceId, desktop_id AS desktopId, directory_uri AS directoryUri FROM removed_pairings',
  );
}

export async function deleteRemovedPairing(transaction: Transaction, deviceId: string): Promise<void> {
  await transaction.runStatement('DELETE FROM removed_pairings WHERE device_id = ?', [deviceId]);
}

export async function insertJob(transaction: Transaction, articleId: string, createdAt: number): Promise<void> {
  const sql = 'INSERT INTO desktop_jobs (article_row_id, created_at) SELECT row_id, ? FROM articles WHERE id = ?';
  await transaction.runStatement(sql, [createdAt, articleId]);
}

/** Counts a detached job too, until it is deleted from the cloud. */
export async function hasOutstandingJobs(reader: SqlReader): Promise<boolean> {
  const rows = await reader.selectRows('SELECT 1 FROM desktop_jobs LIMIT 1');
  return rows.length > 0;
}

export async function hasAttachedJobs(reader: SqlReader): Promise<boolean> {
  const rows = await reader.selectRows('SELECT 1 FROM desktop_jobs WHERE article_row_id IS NOT NULL LIMIT 1');
  return rows.length > 0;
}

/** Returns null for a job that is unknown or detached. */
export async function findJobArticleId(reader: SqlReader, jobId: string): Promise<string | null> {
  const sql = 'SELECT id FROM desktop_jobs JOIN articles ON row_id = article_row_id WHERE job_id = ?';
  const [article] = await reader.selectRows<{ id: string }>(sql, [jobId]);
  return article?.id ?? null;
}

/** Returns the jobs that were never uploaded, or last uploaded before `cutoffTime`, oldest first. */
export function selectJobsToUpload(reader: SqlReader, cutoffTime: number, limit: number): Promise<LocalJob[]> {
  return reader.selectRows(
    `SELECT job_id AS jobId, id AS articleId, url, title, text, created_at AS createdAt
     FROM desktop_jobs JOIN article_texts USING (article_row_id) JOIN articles ON row_id = article_row_id
     WHERE desktop_jobs.rowid IN ${UPLOADABLE_ROW_IDS} AND (uploaded_at IS NULL OR uploaded_at < ?)
     ORDER BY desktop_jobs.rowid LIMIT ?`,
    [cutoffTime, limit],
  );
}

export async function markJobsUploaded(transaction: Transaction, jobIds: string[], uploadedAt: number): Promise<void> {
  const sql = `UPDATE desktop_jobs SET uploaded_at = ? WHERE job_id IN ${JSON_LIST}`;
  await transaction.runStatement(sql, [uploadedAt, JSON.stringify(jobIds)]);
}

export async function clearUploadTimes(transaction: Transaction): Promise<void> {
  await transaction.runStatement('UPDATE desktop_jobs SET uploaded_at = NULL WHERE uploaded_at IS NOT NULL');
}

/** A detached job has no article. Its row stays until the job is deleted from the cloud. */
export async function detachJob(transaction: Transaction, jobId: string): Promise<void> {
  await transaction.runStatement('UPDATE desktop_jobs SET article_row_id = NULL WHERE job_id = ?', [jobId]);
}

/** Also returns the jobs' articles to `pending`. */
export async function detachAllJobs(transaction: Transaction): Promise<void> {
  await transaction.runStatement(`DELETE FROM desktop_jobs WHERE rowid NOT IN ${UPLOADABLE_ROW_IDS}`);
  await transaction.runStatement('UPDATE desktop_jobs SET article_row_id = NULL');
  await resetSentArticles(transaction);
}

export async function selectDetachedJobIds(reader: SqlReader, limit: number): Promise<string[]> {
  const sql = 'SELECT job_id AS jobId FROM desktop_jobs WHERE article_row_id IS NULL LIMIT ?';
  const rows = await reader.selectRows<{ jobId: string }>(sql, [limit]);
  return rows.map((row) => row.jobId);
}

export async function deleteJobRows(transaction: Transaction, jobIds: string[]): Promise<void> {
  await transaction.runStatement(`DELETE FROM desktop_jobs WHERE job_id IN ${JSON_LIST}`, [JSON.stringify(jobIds)]);
}
