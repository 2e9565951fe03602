import { type Poi, poiSchema } from '@saltbush/core/api/pois';
import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useLocalQuery } from '../runtime/use-local-query';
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
    staleTime: 0,
  });
  // Signing in resets every server query. A POI is public, and the screen that asked must stay mounted.
  const [retainedPoi, setRetainedPoi] = useState(data);
  const serverPoi = data ?? (retainedPoi?.id === poiId ? retainedPoi : undefined);
  if (serverPoi !== retainedPoi) setRetainedPoi(serverPoi);
  return { data: serverPoi ?? local.data ?? undefined, error: local.isPending ? null : error, refetch };
}

export function useSetVerified(poiId: string): UseMutationResult<Poi, Error, boolean> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (verified) =>
      api.requestJson(`/pois/${poiId}/verified`, poiSchema, { method: 'PUT', body: { verified } }),
    onSuccess: (poi) => queryClient.setQueryData(getQueryKey(poiId), poi),
  });
}
