import type { Article } from '../db/model';
import { getPendingReason, type PendingReason } from '../services/articles/getPendingReason';
import { usePairing } from './pairingQueries';
import { useIsOnline } from './useIsOnline';
import { useSummarizerStatus } from './useSummarizerStatus';

export function usePendingReason(article: Article): PendingReason {
  const isOnline = useIsOnline();
  const summarizerStatus = useSummarizerStatus() ?? 'available';
  const isPaired = Boolean(usePairing());
  return getPendingReason(article, { isOnline, summarizerStatus, isPaired });
}
