import pLimit from 'p-limit';
import { selectPendingArticles, selectSummarizingIds, type PendingArticle } from '../../db/summaryQueries';
import type { PipelineDependencies } from './PipelineDependencies';
import { selectPendingScope, type PipelineRun } from './pipelineRun';
import { processArticle, releaseArticle } from './processArticle';

const WORKER_COUNT = 2;
const SCAN_BATCH_SIZE = 20;

export interface ArticleQueue {
  /** Replaces the current run. Articles in progress finish first, so the concurrency never exceeds WORKER_COUNT. */
  executeRun(run: PipelineRun): Promise<void>;
  /** Returns to `pending` each `summarizing` row that no worker holds. */
  recoverInterruptedArticles(): Promise<void>;
}

interface Scan {
  run: PipelineRun;
  cursor: PendingArticle | null;
  isComplete: boolean;
}

/** Processes pending articles oldest first. It skips the articles in `failedArticleIds` and adds each one that fails. */
export function createArticleQueue(
  { database, onError }: PipelineDependencies,
  failedArticleIds: Set<string>,
): ArticleQueue {
  const enqueueWorker = pLimit(WORKER_COUNT);
  const enqueueClaim = pLimit(1);
  const activeArticleIds = new Set<string>();
  const workers = new Set<Promise<unknown>>();
  let currentScan: Scan | null = null;

  function startScan(run: PipelineRun): void {
    currentScan = { run, cursor: null, isComplete: false };
  }

  /** Advances the cursor by at most one batch. Returns null when that batch has no claimable article. */
  async function advanceScan(scan: Scan): Promise<string | null> {
    const scope = await selectPendingScope(scan.run);
    const articles = scope ? await selectPendingArticles(database, scope, scan.cursor, SCAN_BATCH_SIZE) : [];
    const article = articles.find(({ id }) => !activeArticleIds.has(id) && !failedArticleIds.has(id));
    scan.cursor = article ?? articles.at(-1) ?? null;
    scan.isComplete = articles.length === 0;
    return article?.id ?? null;
  }

  async function claimArticle(): Promise<{ run: PipelineRun; articleId: string } | null> {
    while (currentScan && !currentScan.isComplete) {
      const scan = currentScan;
      const articleId = await advanceScan(scan);
      if (articleId === null || scan !== currentScan) continue;

      activeArticleIds.add(articleId);
      return { run: scan.run, articleId };
    }
    return null;
  }

  async function runWorker(): Promise<void> {
    for (let claim = await enqueueClaim(claimArticle); claim; claim = await enqueueClaim(claimArticle)) {
      try {
        const outcome = await processArticle(claim.run, claim.articleId);
        if (outcome === 'failed') failedArticleIds.add(claim.articleId);
        if (outcome === 'sentToDesktop') claim.run.onJobCreated();
      } finally {
        activeArticleIds.delete(claim.articleId);
      }
      // A newer run has skipped this article while it was active, and it may still be pending.
      if (currentScan && currentScan.run !== claim.run) startScan(currentScan.run);
    }
  }

  function startWorker(): void {
    const worker: Promise<unknown> = enqueueWorker(runWorker)
      .catch(onError)
      .finally(() => workers.delete(worker));
    workers.add(worker);
  }

  return {
    async executeRun(run) {
      startScan(run);
      for (let index = 0; index < WORKER_COUNT; index++) startWorker();
      while (workers.size > 0) await Promise.all(workers);
    },
    async recoverInterruptedArticles() {
      for (const articleId of await selectSummarizingIds(database)) {
        if (!activeArticleIds.has(articleId)) await releaseArticle(database, articleId);
      }
    },
  };
}
