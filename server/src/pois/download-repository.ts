import type { Bbox } from '@saltbush/core/api/common';
import type { PoiDetails } from '@saltbush/core/api/pois';
import { type RawBuilder, sql } from 'kysely';
import type { StorageContext } from '../context';
import type { Database } from '../database/connection';
import { getMapTable, type MapStorage } from '../map-data/versions';

async function selectPoiDetails(
  database: Database,
  map: MapStorage,
  condition: RawBuilder<unknown>,
): Promise<PoiDetails[]> {
  const { rows } = await sql<{ details: PoiDetails }>`
    SELECT details FROM ${getMapTable(map, 'poi_details')} WHERE ${condition} ORDER BY id`.execute(database);
  return rows.map(({ details }) => details);
}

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
