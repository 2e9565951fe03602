import type { LatLon } from '@saltbush/core/api/common';
import type { SearchResponse, SearchResult } from '@saltbush/core/api/search';
import { NEAREST_TOWN_QUERY } from '@saltbush/core/search/categories';
import { describePlace } from '@saltbush/core/trips/place-names';
import type { Runtime } from '../runtime/runtime';
import { searchDevice, searchServer } from '../search/search-sources';

const SEARCHES = {
  town: { q: NEAREST_TOWN_QUERY, group: 'towns' },
  camp: { q: 'camping', group: 'pois' },
} as const;

/** Queries the server while online, and otherwise the downloaded maps. `usesDevice: false` never opens the database. */
export function findPlaceName(
  { api, database, connectivity }: Runtime,
  point: LatLon,
  { usesDevice = true } = {},
): Promise<string | null> {
  return describePlace(point, async (kind): Promise<SearchResult[]> => {
    const { q, group } = SEARCHES[kind];
    // The position sent to the server is rounded to about 1 km.
    const request = { q, near: `${point.lat.toFixed(2)},${point.lon.toFixed(2)}` };
    if (!usesDevice) return (await searchServer(api, request))[group];
    const searchDownloads = (): Promise<SearchResponse> => searchDevice(database, request);
    const { isOnline } = connectivity.store.getState();
    return (await (isOnline ? searchServer(api, request).catch(searchDownloads) : searchDownloads()))[group];
  });
}
