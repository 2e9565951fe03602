import type { LatLon } from '@saltbush/core/api/common';
import type { SearchResult } from '@saltbush/core/api/search';
import { formatDecimalCoordinates } from '@saltbush/core/format/units';
import { isTransientError } from '../api/errors';
import type { Runtime } from '../runtime/runtime';
import { readSetting } from '../settings/settings';
import { POI_FILTERS_SETTING } from './poi-filters';
import { searchDevice, searchServer } from './search-sources';

/**
 * Up to 20 POIs of the category `phrase` nearest to `point` that fail none of the traveller's filters: the confirmed ones, then those
 * with `isUnconfirmed`. It reads downloaded data unless the server is responsive.
 */
export async function findPoisNear(
  { api, connectivity, database }: Runtime,
  phrase: string,
  point: LatLon,
): Promise<SearchResult[]> {
  const filters = await readSetting(database, POI_FILTERS_SETTING);
  const request = { q: phrase, near: formatDecimalCoordinates(point), filters };
  if (connectivity.store.getState().isResponsive) {
    try {
      return (await searchServer(api, request)).pois;
    } catch (error) {
      if (!isTransientError(error)) throw error;
    }
  }
  return (await searchDevice(database, request)).pois;
}

export function findCampsNear(runtime: Runtime, point: LatLon): Promise<SearchResult[]> {
  return findPoisNear(runtime, 'camping', point);
}
