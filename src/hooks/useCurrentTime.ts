import { useQuery } from '@tanstack/react-query';

const UPDATE_INTERVAL_MS = 60_000;

/** Returns epoch milliseconds, updated once a minute for relative dates. */
export function useCurrentTime(): number {
  return useQuery({
    queryKey: ['currentTime'],
    queryFn: () => Date.now(),
    initialData: () => Date.now(),
    staleTime: UPDATE_INTERVAL_MS,
    refetchInterval: UPDATE_INTERVAL_MS,
  }).data;
}
