import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '../runtime/context';

const REFRESH_INTERVAL_MS = 15_000;

/** Free bytes on this device; undefined while loading. */
export function useFreeStorage(): number | undefined {
  return useQuery({
    queryKey: ['local', 'freeStorage'],
    queryFn: useRuntime().services.chunkStorage.getFreeBytes,
    meta: { tableNames: ['offlineChunks'] },
    staleTime: 0,
    refetchInterval: REFRESH_INTERVAL_MS,
  }).data;
}
