import type { PoiDetails } from '@saltbush/core/api/pois';
import { type RawBuilder, sql } from 'kysely';
import type { StorageContext } from '../context';
import type { Database } from '../database/connection';
import { HttpError } from '../http/errors';
import { getMapTable, type MapStorage, requireMapVersion } from '../map-data/versions';

export async function selectPoiDetails(
  database: Database,
  map: MapStorage,
  condition: RawBuilder<unknown>,
): Promise<PoiDetails[]> {
  const { rows } = await sql<{ details: PoiDetails }>`
    SELECT details FROM ${getMapTable(map, 'poi_details')} WHERE ${condition} ORDER BY id`.execute(database);
  return rows.map(({ details }) => details);
}

/** The POI in the current map data version. Throws 404 when it has none with `poiId`. */
export async function requirePoiDetails(context: StorageContext, poiId: string): Promise<PoiDetails> {
  const [details] = await selectPoiDetails(
    context.database,
    await requireMapVersion(context),
    sql`id = ${poiId}`,
  );
  if (!details) throw new HttpError(404, 'poi_not_found', 'This place is not on the map.');
  return details;
}
