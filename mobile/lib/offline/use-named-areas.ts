import type { LatLon } from '@saltbush/core/api/common';
import { type NamedArea, namedAreaPageSchema } from '@saltbush/core/api/offline';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../runtime/context';

/** The areas whose name matches `text`; without it, the town and parks nearest to `near`, then every state. */
export function useNamedAreas(text: string, near: LatLon | null): UseQueryResult<NamedArea[]> {
  const { api } = useRuntime();
  // Rounding to about 5 km keeps a moving position from repeating the request.
  const roundDegrees = (degrees: number): number => Math.round(degrees * 20) / 20;
  const query = { q: text.trim(), ...(near && { lat: roundDegrees(near.lat), lon: roundDegrees(near.lon) }) };
  return useQuery({
    queryKey: ['namedAreas', query],
    queryFn: async ({ signal }) =>
      (await api.requestJson('/offline/areas', namedAreaPageSchema, { query, signal })).items,
    placeholderData: keepPreviousData,
  });
}
