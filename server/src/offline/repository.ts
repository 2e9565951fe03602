import type { Bbox, LatLon } from '@saltbush/core/api/common';
import type { ManifestEntry, NamedArea } from '@saltbush/core/api/offline';
import type { CellId } from '@saltbush/core/offline/cells';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database/connection';
import { getMapTable, type MapStorage } from '../map-data/versions';

/** `cells` is empty for an area without a boundary, such as a town. */
export type AreaRow = Omit<NamedArea, 'bbox' | 'cells'> & LatLon & { bbox: Bbox; cells: CellId[] };

export async function listRecordedEntries(
  database: Database,
  map: MapStorage,
  chunkIds: readonly string[],
): Promise<ManifestEntry[]> {
  const query = sql<ManifestEntry>`SELECT * FROM ${getMapTable(map, 'chunk_manifest')} WHERE id = ANY (${chunkIds})`;
  return (await query.execute(database)).rows;
}

async function selectAreaRows(
  database: Database,
  map: MapStorage,
  clauses: RawBuilder<unknown>,
): Promise<AreaRow[]> {
  const { rows } = await sql<AreaRow>`
    SELECT id, replace(kind, 'locality', 'town') AS kind, name, state, bbox, cells, ST_Y(geom) AS lat, ST_X(geom) AS lon
    FROM ${getMapTable(map, 'named_areas')} ${clauses}
  `.execute(database);
  return rows;
}

/** The areas of `ids`, and the states and parks that match `text`. States come first, then the order of `ids`. */
export function listMatchingAreaRows(
  database: Database,
  map: MapStorage,
  text: string,
  ids: string[],
): Promise<AreaRow[]> {
  return selectAreaRows(
    database,
    map,
    sql`WHERE id = ANY (${[text.toUpperCase(), ...ids]}::text[])
        OR (kind IN ('state', 'park') AND strpos(' ' || lower(name), ' ' || lower(${text})) > 0)
      ORDER BY kind = 'state' DESC, array_position(${ids}::text[], id), name LIMIT 20`,
  );
}

export function listNearestAreaRows(
  database: Database,
  map: MapStorage,
  kind: NamedArea['kind'],
  point: LatLon,
  count: number,
): Promise<AreaRow[]> {
  return selectAreaRows(
    database,
    map,
    sql`WHERE kind = ${kind} ORDER BY geom <-> ST_SetSRID(ST_MakePoint(${point.lon}, ${point.lat}), 4326) LIMIT ${count}`,
  );
}

export function listStateRows(
  database: Database,
  map: MapStorage,
  firstStateCode: string,
): Promise<AreaRow[]> {
  return selectAreaRows(database, map, sql`WHERE kind = 'state' ORDER BY id = ${firstStateCode} DESC, name`);
}
