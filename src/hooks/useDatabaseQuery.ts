import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Database } from '../db/createDatabase';
import { useServices } from './useServices';

export const DATABASE_QUERY_KEY = 'database';

/** A result stays valid until the next commit, and stays on screen while a changed key loads. */
export const DATABASE_QUERY_OPTIONS = { staleTime: Infinity, placeholderData: keepPreviousData, throwOnError: true };

/** Returns undefined until the first result is available. */
export function useDatabaseQuery<Result>(
  key: unknown[],
  readData: (database: Database) => Promise<Result>,
): Result | undefined {
  const { database } = useServices();
  return useQuery<Result>({
    ...DATABASE_QUERY_OPTIONS,
    queryKey: [DATABASE_QUERY_KEY, ...key],
    queryFn: () => readData(database),
  }).data;
}
