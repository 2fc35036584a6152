import { findArticleText } from '../../db/articleTextQueries';
import type { Database } from '../../db/createDatabase';
import type { Article } from '../../db/model';
import { reindexArticle } from '../../db/searchIndex';
import { updateEmptyTitle } from '../../db/summaryQueries';
import { loadArticleContent, type ArticleContent } from '../extraction/loadArticleContent';
import { PageError } from '../extraction/PageError';
import { canFetchPages, type PipelineRun } from './pipelineRun';
import { recordSummaryFailure } from './recordSummaryFailure';

/** `fetchedContent` is null when the text was already stored. */
type TextResult =
  { outcome: 'loaded'; text: string; fetchedContent: ArticleContent | null } | { outcome: 'failed' | 'deferred' };

function recordPageError(database: Database, articleId: string, { reason, fileName }: PageError): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await recordSummaryFailure(transaction, articleId, reason);
    if (!fileName) return;

    await updateEmptyTitle(transaction, articleId, fileName);
    await reindexArticle(transaction, articleId);
  });
}

async function fetchText(run: PipelineRun, article: Article): Promise<TextResult> {
  // A request that the lost connection broke can fail after the device is online again.
  let wasOffline = false;
  const unsubscribe = run.network.subscribeToChanges((isOnline) => {
    wasOffline ||= !isOnline;
  });

  try {
    const fetchedContent = await loadArticleContent(run.fetch, article.url);
    run.consecutiveConnectionErrorCount = 0;
    return { outcome: 'loaded', text: fetchedContent.text, fetchedContent };
  } catch (error) {
    if (!(error instanceof PageError)) throw error;
    if (wasOffline || run.signal.aborted || !(await canFetchPages(run))) return { outcome: 'deferred' };

    const isConnectionError = error.reason === 'connectionFailed' || error.reason === 'timeout';
    run.consecutiveConnectionErrorCount = isConnectionError ? run.consecutiveConnectionErrorCount + 1 : 0;
    await recordPageError(run.database, article.id, error);
    return { outcome: 'failed' };
  } finally {
    unsubscribe();
  }
}

/** Fetches the page only when no text is stored, and records a failed fetch. */
export async function loadArticleText(run: PipelineRun, article: Article): Promise<TextResult> {
  const text = await findArticleText(run.database, article.id);
  return text === null ? fetchText(run, article) : { outcome: 'loaded', text, fetchedContent: null };
}
