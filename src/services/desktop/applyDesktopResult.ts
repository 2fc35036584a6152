import type { Database } from '../../db/createDatabase';
import { detachJob, findJobArticleId } from '../../db/desktopQueries';
import { applySummaryResult } from '../summary/applySummaryResult';
import { isModelFailureReason } from '../summary/isModelFailureReason';
import type { LongSummaryResult } from '../summary/LocalSummarizer';
import { recordSummaryFailure } from '../summary/recordSummaryFailure';
import type { DesktopJob } from './DesktopJobStore';

/** Returns null for a job that has failed or has no summary text. */
function readJobResult(job: DesktopJob): LongSummaryResult | null {
  const paragraphs = (job.resultParagraphs ?? []).map((paragraph) => paragraph.trim()).filter(Boolean);
  const shortSummary = job.resultShort?.trim() || paragraphs[0];
  if (job.status !== 'done' || !shortSummary) return null;
  return { shortSummary, paragraphs, categoryName: job.resultCategory ?? null, tagNames: job.resultTags ?? [] };
}

/** Stores a finished job and detaches it in one transaction, so a duplicate or late copy of it changes nothing. */
export async function applyDesktopResult(
  database: Database,
  job: DesktopJob,
  onJobError: (articleId: string) => void,
): Promise<void> {
  await database.runTransaction(async (transaction) => {
    const articleId = await findJobArticleId(transaction, job.jobId);
    if (articleId === null) return;

    await detachJob(transaction, job.jobId);
    const result = readJobResult(job);
    if (result) return applySummaryResult(transaction, articleId, result, 'desktop');

    // Reported before the commit, so that no worker sends the article again as soon as it is pending.
    onJobError(articleId);
    await recordSummaryFailure(transaction, articleId, isModelFailureReason(job.error) ? job.error : 'modelError');
  });
}
