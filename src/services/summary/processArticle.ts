import { findArticleById } from '../../db/articleQueries';
import type { Database } from '../../db/createDatabase';
import { transitionSummaryState } from '../../db/summaryQueries';
import { createLocalJob } from '../desktop/localJobs';
import { applySummaryResult } from './applySummaryResult';
import { isModelFailureReason } from './isModelFailureReason';
import { loadArticleText } from './loadArticleText';
import { SummarizerError, type SummarizerErrorReason } from './LocalSummarizer';
import { getModelVocabulary } from './modelVocabulary';
import { selectRunSource, type PipelineRun } from './pipelineRun';
import { recordSummaryFailure } from './recordSummaryFailure';
import { storePageContent } from './storePageContent';

/** `deferred` leaves the article pending with its failCount unchanged. */
type ArticleOutcome = 'done' | 'sentToDesktop' | 'failed' | 'deferred';

/** Returns a `summarizing` article to `pending` without counting a failure. */
export async function releaseArticle(database: Database, articleId: string): Promise<void> {
  await database.runTransaction((transaction) =>
    transitionSummaryState(transaction, articleId, 'summarizing', 'pending'),
  );
}

async function handleModelError(
  run: PipelineRun,
  articleId: string,
  reason: SummarizerErrorReason,
): Promise<ArticleOutcome> {
  if (!isModelFailureReason(reason) || run.signal.aborted) {
    run.isModelSuspended = true;
    await releaseArticle(run.database, articleId);
    return 'deferred';
  }
  await run.database.runTransaction((transaction) => recordSummaryFailure(transaction, articleId, reason));
  return 'failed';
}

async function summarizeOnDevice(run: PipelineRun, articleId: string, text: string): Promise<ArticleOutcome> {
  const { database, summarizer } = run;
  try {
    const { categoryNames, existingTagNames } = await getModelVocabulary(database);
    const result = await summarizer.summarizeText(text, categoryNames, run.getLanguage(), existingTagNames);
    await database.runTransaction((transaction) => applySummaryResult(transaction, articleId, result, 'device'));
    return 'done';
  } catch (error) {
    if (error instanceof SummarizerError) return handleModelError(run, articleId, error.reason);
    await releaseArticle(database, articleId);
    throw error;
  }
}

/** Takes one article as far as it can go now. It stays `pending` during the fetch, since no model may follow. */
export async function processArticle(run: PipelineRun, articleId: string): Promise<ArticleOutcome> {
  const article = await findArticleById(run.database, articleId);
  if (article?.summaryState !== 'pending') return 'deferred';

  const textResult = await loadArticleText(run, article);
  if (textResult.outcome !== 'loaded') return textResult.outcome;

  const summarySource = run.signal.aborted ? null : await selectRunSource(run);
  // One transaction for the page and the state, because each commit costs an fsync and a refetch of the screens.
  const hasStarted = await run.database.runTransaction(async (transaction) => {
    if (textResult.fetchedContent) await storePageContent(transaction, articleId, textResult.fetchedContent);
    if (summarySource === 'desktop') return createLocalJob(transaction, articleId);
    return summarySource === 'device' && transitionSummaryState(transaction, articleId, 'pending', 'summarizing');
  });
  if (!hasStarted) return 'deferred';
  return summarySource === 'desktop' ? 'sentToDesktop' : summarizeOnDevice(run, articleId, textResult.text);
}
