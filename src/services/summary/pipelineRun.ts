import type { SummarySource } from '../../db/model';
import type { PendingScope } from '../../db/summaryQueries';
import { getSettings } from '../settings/settings';
import type { PipelineDependencies } from './PipelineDependencies';

/** A captive portal looks online, and without this limit it would fail the whole backlog. */
const MAX_CONSECUTIVE_CONNECTION_ERRORS = 4;

/** One pass over the pending articles. Each trigger starts a new run. */
export interface PipelineRun extends PipelineDependencies {
  /** Aborted when the app leaves the foreground. */
  signal: AbortSignal;
  onJobCreated: () => void;
  consecutiveConnectionErrorCount: number;
  /** Set after a transient model error, which the following articles would get too. */
  isModelSuspended: boolean;
}

export async function canFetchPages(run: PipelineRun): Promise<boolean> {
  return (await run.network.isOnline()) && run.consecutiveConnectionErrorCount < MAX_CONSECUTIVE_CONNECTION_ERRORS;
}

/** Returns null when nothing can summarize now. desktopMode has no effect without a pairing. */
export async function selectSummarySource({
  database,
  summarizer,
  desktopLink,
}: PipelineDependencies): Promise<SummarySource | null> {
  const isModelAvailable = (await summarizer.getStatus()) === 'available';
  const { desktopMode } = await getSettings(database);
  const prefersDesktop = !isModelAvailable || desktopMode === 'always';
  if (prefersDesktop && (await desktopLink.getPairing())) return 'desktop';
  return isModelAvailable ? 'device' : null;
}

/** Like selectSummarySource, but null while the run has suspended the device's model. */
export async function selectRunSource(run: PipelineRun): Promise<SummarySource | null> {
  const summarySource = await selectSummarySource(run);
  return summarySource === 'device' && run.isModelSuspended ? null : summarySource;
}

/** Returns which pending articles can make progress now, so that the others are never read. Null means none. */
export async function selectPendingScope(run: PipelineRun): Promise<PendingScope | null> {
  if (run.signal.aborted) return null;

  const canSummarize = (await selectRunSource(run)) !== null;
  if (await canFetchPages(run)) return canSummarize ? 'all' : 'unfetched';
  return canSummarize ? 'withText' : null;
}
