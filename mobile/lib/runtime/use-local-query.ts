import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from './context';
import type { Database } from '../database/database';

interface LocalQueryOptions<Data> {
  queryKey: QueryKey;
  /** The query reruns after each commit that writes to one of these. */
  tableNames: readonly string[];
  read: (database: Database) => Promise<Data>;
  enabled?: boolean;
}

/** A live query on the device database. */
export function useLocalQuery<Data>({
  queryKey,
  tableNames,
  read,
  enabled,
}: LocalQueryOptions<Data>): UseQueryResult<Data> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: ['local', ...queryKey],
    queryFn: () => read(database),
    meta: { tableNames },
    staleTime: Infinity,
    retry: false,
    enabled,
  });
}
