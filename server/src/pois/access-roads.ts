import type { LatLon } from '@saltbush/core/api/common';
import type { RoadAccess } from '@saltbush/core/api/enums';
import type { AccessRoad } from '@saltbush/core/api/pois';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database/connection';
import { getMapTable, type MapStorage } from '../map-data/versions';

/** About 20 km. Beyond it the map has too few roads to say anything about access. */
const SEARCH_RADIUS_DEG = 0.2;
const CANDIDATE_COUNT = 4;
/** A network of more ways than this is taken to be open, which bounds each search. */
const MAX_ENCLOSED_WAY_COUNT = 150;
const IS_THROUGH_ROAD = sql`(roads.is_urban OR roads.highway NOT IN ('track', 'service', 'unclassified'))`;

export interface CandidateRoad extends AccessRoad {
  wayId: number;
  isThroughRoad: boolean;
}

interface Way {
  wayId: number;
  access: RoadAccess;
  isThroughRoad: boolean;
  nodeIds: number[];
  barrierNodeIds: number[];
}

/** A subquery for the `CandidateRoad` list, nearest first, of the `pois` row in scope. */
export function selectCandidateRoads(map: MapStorage): RawBuilder<unknown> {
  // A national park's point is the middle of its area, which says nothing about its entrances.
  return sql`(
    SELECT COALESCE(json_agg(candidates ORDER BY "distanceM", "wayId"), '[]') FROM (
      SELECT way_id AS "wayId", ${IS_THROUGH_ROAD} AS "isThroughRoad", COALESCE(roads.name, roads.ref) AS name,
        surface, is_surface_inferred AS "isSurfaceInferred", access,
        round(ST_Distance(roads.geom::geography, pois.geom::geography, false)) AS "distanceM"
      FROM ${getMapTable(map, 'roads')} AS roads
      WHERE pois.category <> 'national_park' AND access <> 'private' AND highway <> 'ferry'
        AND roads.geom && ST_Expand(pois.geom, ${sql.lit(SEARCH_RADIUS_DEG)})
      ORDER BY roads.geom <-> pois.geom LIMIT ${sql.lit(CANDIDATE_COUNT)}
    ) AS candidates)`;
}

/** The ways that share a node with any of `wayIds`, those ways included. */
async function listAdjoiningWays(database: Database, map: MapStorage, wayIds: number[]): Promise<Way[]> {
  const roadTable = getMapTable(map, 'roads');
  const { rows } = await sql<Way>`
    SELECT way_id, access, ${IS_THROUGH_ROAD} AS is_through_road, to_json(node_ids) AS node_ids, to_json(ARRAY(
      SELECT node_id FROM ${getMapTable(map, 'road_nodes')} WHERE is_blocking AND node_id = ANY (node_ids)
    )) AS barrier_node_ids
    FROM ${roadTable} AS roads WHERE way_id IN (
      SELECT neighbor.way_id FROM ${roadTable} AS origin
      JOIN ${roadTable} AS neighbor ON neighbor.geom && origin.geom AND neighbor.node_ids && origin.node_ids
      WHERE origin.way_id = ANY (${wayIds}))`.execute(database);
  return rows;
}

async function findNearestNodeId(
  database: Database,
  map: MapStorage,
  wayId: number,
  { lat, lon }: LatLon,
): Promise<number | undefined> {
  const { rows } = await sql<{ nodeId: number }>`
    SELECT node_ids[vertex.path[1]] AS node_id FROM ${getMapTable(map, 'roads')} AS roads, ST_DumpPoints(roads.geom) AS vertex
    WHERE way_id = ${wayId} ORDER BY vertex.geom <-> ST_SetSRID(ST_MakePoint(${lon}, ${lat}), 4326) LIMIT 1`.execute(
    database,
  );
  return rows[0]?.nodeId;
}

/** Extends `reachedIds` along `way` in both directions, as far as its barriers. Returns whether it grew. */
function extendAlongWay({ nodeIds, barrierNodeIds }: Way, reachedIds: Set<number | undefined>): boolean {
  const initialSize = reachedIds.size;
  for (const orderedIds of [nodeIds, nodeIds.toReversed()]) {
    let isReached = false;
    for (const nodeId of orderedIds) {
      isReached = reachedIds.has(nodeId) || (isReached && !barrierNodeIds.includes(nodeId));
      if (isReached) reachedIds.add(nodeId);
    }
  }
  return reachedIds.size > initialSize;
}

/** True when barriers or private roads separate the part of `wayId` nearest `point` from every through road. */
async function isEnclosed(
  database: Database,
  map: MapStorage,
  wayId: number,
  point: LatLon,
): Promise<boolean> {
  const reachedIds = new Set([await findNearestNodeId(database, map, wayId, point)]);
  let frontierIds = [wayId];
  let visitedWayCount = 0;
  let hasBoundary = false;
  while (frontierIds.length > 0) {
    const ways = await listAdjoiningWays(database, map, frontierIds);
    frontierIds = [];
    for (const way of ways) {
      if (!way.nodeIds.some((nodeId) => reachedIds.has(nodeId))) continue;
      hasBoundary ||= way.access === 'private' || way.barrierNodeIds.length > 0;
      if (way.access === 'private') continue;
      if (way.isThroughRoad) return false;
      if (extendAlongWay(way, reachedIds)) frontierIds.push(way.wayId);
    }
    visitedWayCount += frontierIds.length;
    if (visitedWayCount > MAX_ENCLOSED_WAY_COUNT) return false;
  }
  return hasBoundary;
}

/** The nearest candidate that the public can drive to; if there is none, the nearest one, marked private. */
export async function chooseAccessRoad(
  database: Database,
  map: MapStorage,
  point: LatLon,
  candidates: readonly CandidateRoad[],
): Promise<AccessRoad | null> {
  let enclosedRoad: AccessRoad | null = null;
  for (const { wayId, isThroughRoad, ...road } of candidates) {
    if (isThroughRoad || !(await isEnclosed(database, map, wayId, point))) return road;
    enclosedRoad ??= { ...road, access: 'private' };
  }
  return enclosedRoad;
}
