import type { SharedTrip } from '@saltbush/core/api/sharing';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../runtime/context';
import { fetchSharedTrip } from './shared-trip';

const REFRESH_INTERVAL_MS = 30_000;

/** The data is null once the link is revoked. A completed trip is not polled. */
export function useSharedTrip(token: string): UseQueryResult<SharedTrip | null> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['sharedTrip', token],
    queryFn: ({ signal }) => fetchSharedTrip(api, token, signal),
    staleTime: 0,
    refetchInterval: ({ state: { data } }) =>
      data && data.state !== 'completed' ? REFRESH_INTERVAL_MS : false,
  });
}
