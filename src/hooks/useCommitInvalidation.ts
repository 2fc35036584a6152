import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { coalesceCalls } from '../utils/coalesceCalls';
import { DATABASE_QUERY_KEY } from './useDatabaseQuery';
import { useServices } from './useServices';

const QUERY_FILTERS = { queryKey: [DATABASE_QUERY_KEY] };

/** Refetches the database queries after every commit. */
export function useCommitInvalidation(): void {
  const { database } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    async function refetchQueries() {
      // invalidateQueries alone would keep a first read that started before the commit.
      await queryClient.cancelQueries(QUERY_FILTERS);
      await queryClient.invalidateQueries(QUERY_FILTERS);
    }

    return database.subscribeToCommits(coalesceCalls(refetchQueries));
  }, [database, queryClient]);
}
