import { resetFailures } from '../../db/summaryQueries';
import { createDesktopPoller } from '../desktop/createDesktopPoller';
import { cancelLocalJobs } from '../desktop/localJobs';
import { createArticleQueue } from './createArticleQueue';
import type { PipelineDependencies } from './PipelineDependencies';
import { selectSummarySource } from './pipelineRun';

/** `change` is a save, an undo, an import, a change of pairing or desktopMode, or a regained connection. */
export type PipelineTrigger = 'launch' | 'foreground' | 'change';

/** The promises resolve when the pipeline is idle and never reject: unexpected errors go to `onError`. */
export interface SummaryPipeline {
  /** `launch` and `foreground` also resume a paused pipeline and allow each pending article one more failure. */
  processPendingArticles: (trigger: PipelineTrigger) => Promise<void>;
  retrySummary: (articleId: string) => Promise<void>;
  /** Starts no further work. A request in flight stores its result, but its error does not count in failCount. */
  pauseProcessing: () => void;
}

export function createSummaryPipeline(dependencies: PipelineDependencies): SummaryPipeline {
  const { database, desktopLink, onError } = dependencies;
  /** Articles whose failCount has increased since the last launch, foreground or Retry. */
  const failedArticleIds = new Set<string>();
  const queue = createArticleQueue(dependencies, failedArticleIds);
  const poller = createDesktopPoller(dependencies);
  let foregroundController = new AbortController();
  let latestPoll = Promise.resolve();

  desktopLink.subscribeToJobErrors((articleId) => failedArticleIds.add(articleId));

  /** No worker waits for the poll, so a slow cloud never delays an article. */
  function startPoll(): void {
    latestPoll = poller.pollDesktop(foregroundController.signal);
  }

  /** Once the device is the summary source, no article waits for a desktop that may be off. */
  async function reclaimDesktopJobs(): Promise<boolean> {
    return (await selectSummarySource(dependencies)) === 'device' && cancelLocalJobs(database);
  }

  async function handleTrigger(trigger: PipelineTrigger): Promise<void> {
    if (trigger !== 'change') {
      if (foregroundController.signal.aborted) foregroundController = new AbortController();
      failedArticleIds.clear();
      await queue.recoverInterruptedArticles();
    }
    if (foregroundController.signal.aborted) return;

    await reclaimDesktopJobs();
    startPoll();
    await queue.executeRun({
      ...dependencies,
      signal: foregroundController.signal,
      onJobCreated: startPoll,
      consecutiveConnectionErrorCount: 0,
      isModelSuspended: false,
    });
    // A worker that read desktopMode before it changed can have created a job since.
    if (await reclaimDesktopJobs()) return handleTrigger('change');
    await latestPoll;
  }

  async function retrySummary(articleId: string): Promise<void> {
    await database.runTransaction((transaction) => resetFailures(transaction, articleId));
    failedArticleIds.delete(articleId);
    await handleTrigger('change');
  }

  return {
    processPendingArticles: (trigger) => handleTrigger(trigger).catch(onError),
    retrySummary: (articleId) => retrySummary(articleId).catch(onError),
    pauseProcessing() {
      foregroundController.abort();
      poller.stopPolling();
    },
  };
}
