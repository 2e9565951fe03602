import { type Poi, poiSchema } from '@saltbush/core/api/pois';
import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { useLocalQuery } from '../database/use-local-query';
import { useRuntime } from '../runtime/context';
import { COMMUNITY_QUERY_KEY } from '../submissions/use-paged-query';
import { readOfflinePoi } from './offline-store';

export interface PoiQuery {
  data: Poi | undefined;
  error: Error | null;
  refetch: () => unknown;
}

const getQueryKey = (poiId: string): string[] => [...COMMUNITY_QUERY_KEY, 'poi', poiId];

/** The downloaded copy until the server answers, so that a weak connection delays nothing. */
export function usePoi(poiId: string): PoiQuery {
  const { api } = useRuntime();
  const local = useLocalQuery({
    queryKey: ['poi', poiId],
    tableNames: ['offlinePois', 'poiCommunity'],
    read: (database) => readOfflinePoi(database, poiId),
  });
  const { data, error, refetch } = useQuery({
    queryKey: getQueryKey(poiId),
    queryFn: ({ signal }) => api.requestJson(`/pois/${encodeURIComponent(poiId)}`, poiSchema, { signal }),
    // Signing in resets the query; a POI is public, and the screens that show it must stay mounted.
    placeholderData: (previousPoi) => (previousPoi?.id === poiId ? previousPoi : undefined),
    staleTime: 0,
  });
  return { data: data ?? local.data ?? undefined, error: local.isPending ? null : error, refetch };
}

export function useSetVerified(poiId: string): UseMutationResult<Poi, Error, boolean> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (verified) =>
      api.requestJson(`/pois/${poiId}/verified`, poiSchema, { method: 'PUT', body: { verified } }),
    onSuccess: (poi) => queryClient.setQueryData(getQueryKey(poiId), poi),
  });
}
