import type { Article, FailureReason } from '../../db/model';
import type { SummarizerStatus } from '../summary/LocalSummarizer';

export type PendingReason = FailureReason | Exclude<SummarizerStatus, 'available'> | 'offline' | 'queued';

interface DeviceState {
  isOnline: boolean;
  isPaired: boolean;
  summarizerStatus: SummarizerStatus;
}

/** Returns why an article whose summaryState is `pending` or `failed` has no summary. */
export function getPendingReason(
  article: Article,
  { isOnline, isPaired, summarizerStatus }: DeviceState,
): PendingReason {
  // An imported article can be `failed` with no failureReason.
  if (article.summaryState === 'failed') return article.failureReason ?? 'modelError';
  if (!isOnline && article.excerpt === null) return 'offline';
  if (article.failureReason) return article.failureReason;
  if (summarizerStatus === 'available' || isPaired) return 'queued';
  return summarizerStatus;
}
