import { useQueryClient } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { useEffect } from 'react';
import { DATABASE_QUERY_KEY } from './useDatabaseQuery';
import { useServices } from './useServices';

/** Refetches database queries after every commit. Commits during a refetch share one further refetch. */
export function useCommitInvalidation(): void {
  const { database } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    const enqueueRefetch = pLimit(1);
    const filters = { queryKey: [DATABASE_QUERY_KEY] };

    async function refetchQueries() {
      // invalidateQueries alone would keep a first read that started before the commit.
      await queryClient.cancelQueries(filters);
      await queryClient.invalidateQueries(filters);
    }

    return database.subscribeToCommits(() => {
      if (enqueueRefetch.pendingCount === 0) void enqueueRefetch(refetchQueries);
    });
  }, [database, queryClient]);
}
