import type { PoiDetails } from '@saltbush/core/api/pois';
import { applyPoiEdits, type PoiRecord } from '@saltbush/core/pois/edits';
import { type RawBuilder, sql } from 'kysely';
import type { StorageContext } from '../context';
import type { Database } from '../database/connection';
import { HttpError } from '../http/errors';
import { getMapTable, type MapStorage, requireMapVersion } from '../map-data/versions';

/** A list of ids, or a query for them. */
type PoiIds = string[] | RawBuilder<unknown>;

/** The mapped details and approved edits of each of `poiIds`. */
export async function listPoiRecords(
  database: Database,
  map: MapStorage,
  poiIds: PoiIds,
): Promise<PoiRecord[]> {
  const { rows } = await sql<PoiRecord>`
    SELECT id, (SELECT details FROM ${getMapTable(map, 'poi_details')} WHERE id = requested.id) AS mapped, to_json(ARRAY(
      SELECT json_build_object('kind', kind, 'changes', changes, 'observedOn', observed_on, 'surroundings', surroundings)
      FROM poi_edits WHERE poi_id = requested.id AND status = 'approved' ORDER BY kind IS NULL, observed_on, sequence_number
    )) AS edits
    FROM (SELECT DISTINCT * FROM (${Array.isArray(poiIds) ? sql`SELECT unnest(${poiIds}::text[])` : poiIds}) AS ids) AS requested (id) ORDER BY id`.execute(
    database,
  );
  return rows;
}

/** The POIs of `listPoiRecords` that exist, with their edits applied. */
export async function listPoiDetails(
  database: Database,
  map: MapStorage,
  poiIds: PoiIds,
): Promise<PoiDetails[]> {
  return (await listPoiRecords(database, map, poiIds)).flatMap((record) => applyPoiEdits(record) ?? []);
}

/** The POI `poiId`, or the one that has replaced it, in the current map data version. Throws 404 without either. */
export async function requirePoiDetails(context: StorageContext, poiId: string): Promise<PoiDetails> {
  const [details] = await listPoiDetails(
    context.database,
    await requireMapVersion(context),
    sql`SELECT COALESCE((SELECT successor_id FROM retired_pois WHERE id = ${poiId}), ${poiId})`,
  );
  if (!details) throw new HttpError(404, 'poi_not_found', 'This place is not on the map.');
  return details;
}
