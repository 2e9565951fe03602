import type { Bbox } from '@saltbush/core/api/common';
import type { PoiDetails } from '@saltbush/core/api/pois';
import { sql } from 'kysely';
import type { StorageContext } from '../context';
import type { MapStorage } from '../map-data/versions';
import { selectPoiDetails } from '../submissions/poi-details';

export function listPoiRows(
  { database }: StorageContext,
  map: MapStorage,
  bbox: Bbox,
): Promise<PoiDetails[]> {
  return selectPoiDetails(database, map, sql`geom && ST_MakeEnvelope(${sql.join(bbox)}, 4326)`);
}

/** Every fuel stop and hospital, for the base chunk. */
export function listNationwidePoiRows({ database }: StorageContext, map: MapStorage): Promise<PoiDetails[]> {
  return selectPoiDetails(database, map, sql`is_nationwide`);
}
