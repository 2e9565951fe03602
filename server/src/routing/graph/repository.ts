import { setImmediate } from 'node:timers/promises';
import type { LatLon } from '@saltbush/core/api/common';
import type { Road } from '@saltbush/core/roads/speeds';
import type { OsmTags } from '@saltbush/core/roads/tags';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { getMapTable, type MapStorage } from '../../map-data/versions';
import type { OsmRelation } from '../../osm/types';

const BATCH_SIZE = 10_000;
/** About 300 m: a camp or fuel stop further than this from a road is not on it. */
const ACCESS_RADIUS_DEG = 0.003;

export interface SourceRoad extends Road {
  wayId: number;
  trackId: string;
  ref: string | null;
  nodeIds: number[];
  /** A little-endian WKB LineString, in base64. */
  geometry: string;
}

export interface RoadNode {
  nodeId: number;
  isBlocking: boolean;
  tags: OsmTags;
}

export type TurnRestriction = Pick<OsmRelation, 'tags' | 'members'>;

/** Yields batches by ascending way id. PostgreSQL prepares each one while the caller processes the one before. */
async function* streamPublicRows<Row>(
  database: Database,
  map: MapStorage,
  columns: string,
): AsyncGenerator<Row[]> {
  const selectBatch = async (lastWayId: number): Promise<(Row & { wayId: number })[]> => {
    const { rows } = await sql<Row & { wayId: number }>`
      SELECT way_id AS "wayId", to_json(node_ids) AS "nodeIds" ${sql.raw(columns)} FROM ${getMapTable(map, 'roads')}
      WHERE access <> 'private' AND way_id > ${lastWayId} ORDER BY way_id LIMIT ${BATCH_SIZE}
    `.execute(database.withoutPlugins());
    return rows;
  };
  for (let rows = await selectBatch(-1); rows.length > 0;) {
    const nextBatch = Promise.allSettled([selectBatch(rows.at(-1)!.wayId)]);
    await setImmediate();
    yield rows;
    const [result] = await nextBatch;
    if (result.status === 'rejected') throw result.reason;
    rows = result.value;
  }
}

export function streamPublicNodeIds(
  database: Database,
  map: MapStorage,
): AsyncGenerator<Pick<SourceRoad, 'nodeIds'>[]> {
  return streamPublicRows(database, map, '');
}

export function streamPublicRoads(database: Database, map: MapStorage): AsyncGenerator<SourceRoad[]> {
  return streamPublicRows(
    database,
    map,
    `, track_id AS "trackId", name, ref, highway, surface, is_surface_inferred AS "isSurfaceInferred", difficulty, access,
      is_urban AS "isUrban", length_m AS "lengthM", tags, encode(ST_AsBinary(geom, 'NDR'), 'base64') AS geometry`,
  );
}

export async function listRoadNodes(database: Database, map: MapStorage): Promise<RoadNode[]> {
  const query = sql<RoadNode>`SELECT node_id, is_blocking, tags FROM ${getMapTable(map, 'road_nodes')}`;
  return (await query.execute(database)).rows;
}

export async function listTurnRestrictions(database: Database, map: MapStorage): Promise<TurnRestriction[]> {
  const query = sql<TurnRestriction>`SELECT tags, members FROM ${getMapTable(map, 'turn_restrictions')} ORDER BY relation_id`;
  return (await query.execute(database)).rows;
}

/** The nearest public way to each camp and fuel stop. */
export async function listAccessWayIds(database: Database, map: MapStorage): Promise<Set<number>> {
  const { rows } = await sql<{ wayId: number }>`
    SELECT DISTINCT way_id FROM ${getMapTable(map, 'pois')} AS poi, LATERAL (
      SELECT way_id FROM ${getMapTable(map, 'roads')} AS road
      WHERE access <> 'private' AND road.geom && ST_Expand(poi.geom, ${ACCESS_RADIUS_DEG}::float8)
      ORDER BY ST_Distance(road.geom, poi.geom), way_id LIMIT 1
    ) AS nearest
    WHERE category IN ('campsite', 'caravan_park', 'fuel')
  `.execute(database);
  return new Set(rows.map((row) => row.wayId));
}

export interface ParkRoad {
  wayId: number;
  parkName: string;
  /** Points of the way inside the park, and not on its boundary, at most about 500 m apart. */
  points: LatLon[];
}

export async function listParkRoads(database: Database, map: MapStorage): Promise<ParkRoad[]> {
  const { rows } = await sql<ParkRoad>`
    SELECT way_id, park.name AS park_name, points FROM ${getMapTable(map, 'areas')} AS park, LATERAL (
      SELECT way_id, json_agg(json_build_object('lon', ST_X(vertex.geom), 'lat', ST_Y(vertex.geom))) AS points
      FROM ${getMapTable(map, 'roads')} AS road, ST_DumpPoints(ST_Segmentize(road.geom, 0.005)) AS vertex
      WHERE access <> 'private' AND ST_Intersects(park.geom, road.geom) AND ST_Contains(park.geom, vertex.geom)
      GROUP BY way_id
    ) AS inside
    WHERE park.kind = 'national_park' AND park.name IS NOT NULL ORDER BY park.name, way_id
  `.execute(database);
  return rows;
}
