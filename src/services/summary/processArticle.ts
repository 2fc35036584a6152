import { findArticleById } from '../../db/articleQueries';
import type { Database } from '../../db/createDatabase';
import { transitionSummaryState } from '../../db/summaryQueries';
import { createLocalJob } from '../desktop/localJobs';
import { applySummaryResult } from './applySummaryResult';
import { ensureArticleText } from './ensureArticleText';
import { isModelFailureReason } from './isModelFailureReason';
import { SummarizerError } from './LocalSummarizer';
import { getModelVocabulary } from './modelVocabulary';
import { selectRunSource, type ArticleOutcome, type PipelineRun } from './pipelineRun';
import { recordSummaryFailure } from './recordSummaryFailure';

/** Returns a `summarizing` article to `pending` without counting a failure. */
export async function releaseArticle(database: Database, articleId: string): Promise<void> {
  await database.runTransaction((transaction) =>
    transitionSummaryState(transaction, articleId, 'summarizing', 'pending'),
  );
}

async function handleModelError(
  run: PipelineRun,
  articleId: string,
  { reason }: SummarizerError,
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
  const hasStarted = await database.runTransaction((transaction) =>
    transitionSummaryState(transaction, articleId, 'pending', 'summarizing'),
  );
  if (!hasStarted) return 'deferred';

  try {
    const { categoryNames, existingTagNames } = await getModelVocabulary(database);
    const result = await summarizer.summarizeText(text, categoryNames, run.getLanguage(), existingTagNames);
    await database.runTransaction((transaction) => applySummaryResult(transaction, articleId, result, 'device'));
    return 'done';
  } catch (error) {
    if (error instanceof SummarizerError) return handleModelError(run, articleId, error);
    await releaseArticle(database, articleId);
    throw error;
  }
}

/** Takes one article as far as it can go now. It stays `pending` during the fetch, since no model may follow. */
export async function processArticle(run: PipelineRun, articleId: string): Promise<ArticleOutcome> {
  const article = await findArticleById(run.database, articleId);
  if (article?.summaryState !== 'pending') return 'deferred';

  const textResult = await ensureArticleText(run, article);
  if (textResult.outcome !== 'stored') return textResult.outcome;
  if (run.signal.aborted) return 'deferred';

  const summarySource = await selectRunSource(run);
  if (summarySource === 'device') return summarizeOnDevice(run, articleId, textResult.text);
  if (summarySource === 'desktop' && (await createLocalJob(run.database, articleId))) return 'sentToDesktop';
  return 'deferred';
}
