import type { LatLon } from '@saltbush/core/api/common';
import type { SearchResult } from '@saltbush/core/api/search';
import { NEAREST_TOWN_QUERY } from '@saltbush/core/search/categories';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useRuntime } from '../runtime/context';
import { searchDevice, searchServer } from './search-sources';

/** Every download includes all towns, so the server is queried only when the device has none. */
export function useNearestTown({ lat, lon }: LatLon): SearchResult | null {
  const { api, database } = useRuntime();
  // Two decimal places repeat the look-up about once a kilometre.
  const request = { q: NEAREST_TOWN_QUERY, near: `${lat.toFixed(2)},${lon.toFixed(2)}` };
  const { data = null } = useQuery({
    queryKey: ['nearestTown', request.near],
    queryFn: async () =>
      (await searchDevice(database, request)).towns[0] ?? (await searchServer(api, request)).towns[0] ?? null,
    placeholderData: keepPreviousData,
  });
  return data;
}
