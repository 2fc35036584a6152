import type { Database, Transaction } from '../../db/createDatabase';
import { detachAllJobs, hasAttachedJobs, insertJob, selectPairing } from '../../db/desktopQueries';
import { transitionSummaryState } from '../../db/summaryQueries';

/**
 * Hands a pending article with stored text to the desktop, without a cloud call: the next synchronization uploads it.
 * Resolves to false when the article or the pairing no longer exists.
 */
export async function createLocalJob(transaction: Transaction, articleId: string): Promise<boolean> {
  if (!(await selectPairing(transaction))) return false;
  if (!(await transitionSummaryState(transaction, articleId, 'pending', 'sentToDesktop'))) return false;

  await insertJob(transaction, articleId, Date.now());
  return true;
}

/**
 * Returns every `sentToDesktop` article to `pending`, and resolves to whether there was one.
 * The next synchronization deletes the jobs from the cloud.
 */
export async function cancelLocalJobs(database: Database): Promise<boolean> {
  if (!(await hasAttachedJobs(database))) return false;

  await database.runTransaction(detachAllJobs);
  return true;
}
