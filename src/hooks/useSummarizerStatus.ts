import { useQuery } from '@tanstack/react-query';
import type { SummarizerStatus } from '../services/summary/LocalSummarizer';
import { useServices } from './useServices';

const DOWNLOAD_POLL_INTERVAL_MS = 30_000;

export function useSummarizerStatus(): SummarizerStatus | undefined {
  const { summarizer } = useServices();
  return useQuery({
    queryKey: ['summarizerStatus'],
    queryFn: () => summarizer.getStatus(),
    refetchInterval: (query) => query.state.data === 'notReady' && DOWNLOAD_POLL_INTERVAL_MS,
  }).data;
}
