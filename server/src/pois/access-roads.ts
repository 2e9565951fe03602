import type { RoadAccess } from '@saltbush/core/api/enums';
import type { AccessRoad } from '@saltbush/core/api/pois';
import { METRES_PER_DEGREE } from '@saltbush/core/geo/distance';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database/connection';
import { getMapTable, type MapStorage } from '../map-data/versions';

/** About 20 km. Without a road within it, access is unknown. */
const SEARCH_RADIUS_DEG = 0.2;
const CANDIDATE_COUNT = 4;
/** A network of more ways than this is assumed to be open, which bounds each search. */
const MAX_ENCLOSED_WAY_COUNT = 150;
/** Scales longitude to the length of latitude at the POI. Within SEARCH_RADIUS_DEG the error is under 0.2%. */
const LOCAL_PLANE = sql`cosd(ST_Y(pois.geom)), 0, 0, 1, 0, 0`;
const IS_THROUGH_ROAD = sql`(roads.is_urban OR roads.highway NOT IN ('track', 'service', 'unclassified'))`;

export interface CandidateRoad extends AccessRoad {
  wayId: number;
  isThroughRoad: boolean;
  /** The node nearest to the POI; null on a through road. */
  nodeId: number | null;
}

/** The nearest candidate that the public can drive to; if there is none, the nearest one, marked private. */
export type AccessRoadChooser = (candidates: readonly CandidateRoad[]) => Promise<AccessRoad | null>;

interface Way {
  wayId: number;
  access: RoadAccess;
  isThroughRoad: boolean;
  nodeIds: number[];
  barrierNodeIds: number[];
}

/** A subquery for the `CandidateRoad` list, nearest first, of the `pois` row in scope. */
export function selectCandidateRoads(map: MapStorage): RawBuilder<unknown> {
  // A national park's point is the middle of its area, which is unrelated to its entrances.
  return sql`(
    SELECT COALESCE(json_agg(candidates ORDER BY "distanceM", "wayId"), '[]') FROM (
      SELECT way_id AS "wayId", ${IS_THROUGH_ROAD} AS "isThroughRoad", COALESCE(roads.name, roads.ref) AS name,
        surface, is_surface_inferred AS "isSurfaceInferred", access,
        CASE WHEN NOT ${IS_THROUGH_ROAD} THEN (
          SELECT node_ids[vertex.path[1]] FROM ST_DumpPoints(roads.geom) AS vertex ORDER BY vertex.geom <-> pois.geom LIMIT 1
        ) END AS "nodeId",
        round(${sql.lit(METRES_PER_DEGREE)} * ST_Distance(ST_Affine(roads.geom, ${LOCAL_PLANE}), ST_Affine(pois.geom, ${LOCAL_PLANE}))) AS "distanceM"
      FROM ${getMapTable(map, 'roads')} AS roads
      WHERE pois.category <> 'national_park' AND access <> 'private' AND highway <> 'ferry'
        AND roads.geom && ST_Expand(pois.geom, ${sql.lit(SEARCH_RADIUS_DEG)})
      ORDER BY roads.geom <-> pois.geom LIMIT ${sql.lit(CANDIDATE_COUNT)}
    ) AS candidates)`;
}

/** For each of `wayIds`, the ways that share a node with it, itself included. */
async function listAdjoiningWays(
  database: Database,
  map: MapStorage,
  wayIds: number[],
): Promise<(Way & { originId: number })[]> {
  const roadTable = getMapTable(map, 'roads');
  const { rows } = await sql<Way & { originId: number }>`
    SELECT origin.way_id AS origin_id, roads.way_id, roads.access, ${IS_THROUGH_ROAD} AS is_through_road,
      to_json(roads.node_ids) AS node_ids, to_json(ARRAY(
        SELECT node_id FROM ${getMapTable(map, 'road_nodes')} WHERE is_blocking AND node_id = ANY (roads.node_ids)
      )) AS barrier_node_ids
    FROM ${roadTable} AS origin
    JOIN ${roadTable} AS roads ON roads.geom && origin.geom AND roads.node_ids && origin.node_ids
    WHERE origin.way_id = ANY (${wayIds})`.execute(database);
  return rows;
}

/** Extends `reachedIds` along `way` in both directions, as far as its barriers. Returns whether it grew. */
function extendAlongWay({ nodeIds, barrierNodeIds }: Way, reachedIds: Set<number | null>): boolean {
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

/** True when barriers or private roads separate `nodeId` of `wayId` from every through road. */
async function isEnclosed(
  getAdjoiningWays: (wayIds: number[]) => Promise<Way[]>,
  wayId: number,
  nodeId: number | null,
): Promise<boolean> {
  const reachedIds = new Set([nodeId]);
  let frontierIds = [wayId];
  let visitedWayCount = 0;
  let hasBoundary = false;
  while (frontierIds.length > 0) {
    const ways = await getAdjoiningWays(frontierIds);
    frontierIds = [];
    for (const way of ways) {
      if (!way.nodeIds.some((id) => reachedIds.has(id))) continue;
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

/** The chooser caches the adjacency of each way, because neighbouring POIs search the same roads. */
export function createAccessRoadChooser(database: Database, map: MapStorage): AccessRoadChooser {
  const cachedWays = new Map<number, Promise<Way[]>>();
  async function getAdjoiningWays(wayIds: number[]): Promise<Way[]> {
    const uncachedIds = wayIds.filter((wayId) => !cachedWays.has(wayId));
    if (uncachedIds.length > 0) {
      const query = listAdjoiningWays(database, map, uncachedIds);
      for (const wayId of uncachedIds)
        cachedWays.set(
          wayId,
          query.then((ways) => ways.filter(({ originId }) => originId === wayId)),
        );
    }
    return (await Promise.all(wayIds.flatMap((wayId) => cachedWays.get(wayId) ?? []))).flat();
  }
  return async (candidates) => {
    let enclosedRoad: AccessRoad | null = null;
    for (const { wayId, isThroughRoad, nodeId, ...road } of candidates) {
      if (isThroughRoad || !(await isEnclosed(getAdjoiningWays, wayId, nodeId))) return road;
      enclosedRoad ??= { ...road, access: 'private' };
    }
    return enclosedRoad;
  };
}
