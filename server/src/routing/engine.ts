import { existsSync } from 'node:fs';
import polyline from '@mapbox/polyline';
import type { LatLon, Position } from '@saltbush/core/api/common';
import type { RouteProfile } from '@saltbush/core/api/routing';
import { toLatLon } from '@saltbush/core/geo/distance';
import { measureLengthM } from '@saltbush/core/geo/line-steps';
import type { Actor } from '@valhallajs/valhallajs';
import pLimit from 'p-limit';
import { HttpError } from '../http/errors';
import type { MapStorage } from '../map-data/versions';
import { getErrorCode } from '../operator-error';
import { createActorConfig, getGraphPath, loadValhalla, REACHABLE_NODE_COUNT } from './valhalla';

/** Valhalla runs on libuv's four threads, which file reads and compression share. */
const limitNativeCall = pLimit(2);
/** Never evicted: Valhalla keys native state by an Actor's address, so a new Actor could inherit a collected one's graph. */
const actors = new Map<string, Actor>();

const SHAPE_PRECISION = 6;
/** Valhalla rounds coordinates to about 0.1 m. */
export const POSITION_TOLERANCE_M = 0.5;
/** No edge near a location, no path between locations, and no exact match for a shape. */
const NO_PATH_CODES = ['171', '442', '443'];
const COSTING = { top_speed: 120, alley_factor: 10, alley_penalty: 0 };
/** Locations are on a road already, and Valhalla must not move them to another. */
const EXACT_LOCATION = { minimum_reachability: 0, node_snap_tolerance: 0, search_cutoff: 1000 };

interface PathQuery {
  from: LatLon;
  to: LatLon;
  /** Each excludes the edge that it lies on. */
  excludedPositions: readonly Position[];
  /** Disables hierarchy pruning, which is slower but cannot miss a path over minor roads. */
  isExhaustive: boolean;
}

/** The indexes are inclusive, and refer to the path's positions. */
export interface PathEdge {
  sectionId: number;
  startIndex: number;
  endIndex: number;
}

export interface Path {
  /** In Valhalla's units; comparable between paths of one graph. */
  cost: number;
  positions: Position[];
  /** Null when Valhalla cannot identify them. */
  edges: PathEdge[] | null;
}

/** One profile's graph of one map version. */
export interface RoadGraph {
  findPath: (query: PathQuery) => Promise<Path | null>;
  /** The nearest point of a road that can be both reached and left. */
  findReachablePoint: (point: LatLon) => Promise<LatLon | null>;
}

interface RouteResult {
  trip: { summary: { cost: number }; legs: [{ shape: string }] };
}
interface TraceResult {
  shape: string;
  edges: { way_id: number; begin_shape_index: number; end_shape_index: number }[];
}
interface LocatedEdge {
  correlated_lat: number;
  correlated_lon: number;
  distance: number;
  inbound_reach: number;
  outbound_reach: number;
}

function decodeShape(shape: string): Position[] {
  return polyline.toGeoJSON(shape, SHAPE_PRECISION).coordinates as Position[];
}

/** Rounding can move each end of a traced line slightly, and add or drop a vertex there. */
function isSameLine(first: readonly Position[], second: readonly Position[]): boolean {
  const measureGapM = (index: number): number =>
    measureLengthM([first.at(index), second.at(index)].filter((end) => end !== undefined));
  return (
    Math.abs(first.length - second.length) <= 2 && measureGapM(0) + measureGapM(-1) < POSITION_TOLERANCE_M
  );
}

function ignoreNoPathError(error: unknown): null {
  if (NO_PATH_CODES.includes(getErrorCode(error) ?? '')) return null;
  throw error;
}

/**
 * A route has no way ids, so its shape is walked along the graph to recover them. When the walk fails or
 * diverges, `edges` is null: Valhalla's map matching is no fallback, because it can substitute a parallel road.
 */
async function traceShape(actor: Actor, shape: string): Promise<Omit<Path, 'cost'>> {
  const trace = (await actor
    .traceAttributes({
      encoded_polyline: shape,
      costing: 'auto',
      shape_match: 'edge_walk',
      filters: {
        action: 'include',
        attributes: ['shape', 'edge.way_id', 'edge.begin_shape_index', 'edge.end_shape_index'],
      },
    })
    .catch(ignoreNoPathError)) as TraceResult | null;
  const positions = decodeShape(shape);
  const tracedPositions = trace && trace.shape !== shape ? decodeShape(trace.shape) : positions;
  if (!trace || !isSameLine(positions, tracedPositions)) return { positions, edges: null };
  return {
    positions: tracedPositions,
    edges: trace.edges.map((edge) => ({
      sectionId: edge.way_id,
      startIndex: edge.begin_shape_index,
      endIndex: edge.end_shape_index,
    })),
  };
}

async function findPath(
  actor: Actor,
  { from, to, excludedPositions, isExhaustive }: PathQuery,
): Promise<Path | null> {
  const result = (await actor
    .route({
      locations: [from, to].map(({ lat, lon }) => ({ lat, lon, ...EXACT_LOCATION, node_snap_tolerance: 1 })),
      exclude_locations: excludedPositions.map((position) => ({ ...toLatLon(position), ...EXACT_LOCATION })),
      costing: 'auto',
      costing_options: { auto: { ...COSTING, disable_hierarchy_pruning: isExhaustive } },
      directions_type: 'none',
    })
    .catch(ignoreNoPathError)) as RouteResult | null;
  if (!result) return null;
  return { cost: result.trip.summary.cost, ...(await traceShape(actor, result.trip.legs[0].shape)) };
}

async function findReachablePoint(actor: Actor, { lat, lon }: LatLon): Promise<LatLon | null> {
  const [{ edges }] = (await actor.locate({
    locations: [
      { lat, lon, minimum_reachability: REACHABLE_NODE_COUNT, search_filter: { exclude_ferry: true } },
    ],
    costing: 'auto',
    verbose: true,
  })) as [{ edges: LocatedEdge[] | null }];
  const [nearest] = (edges ?? [])
    .filter((edge) => Math.min(edge.inbound_reach, edge.outbound_reach) >= REACHABLE_NODE_COUNT)
    .sort((first, second) => first.distance - second.distance);
  return nearest ? { lat: nearest.correlated_lat, lon: nearest.correlated_lon } : null;
}

export async function openRoadGraph(map: MapStorage, profile: RouteProfile): Promise<RoadGraph> {
  const valhalla = await loadValhalla();
  if ('unavailableReason' in valhalla) {
    throw new HttpError(
      503,
      'routing_unavailable',
      'This server can’t calculate routes: routing needs Linux, or a Mac with Apple silicon.',
    );
  }
  const graphPath = getGraphPath(map, profile);
  if (!actors.has(graphPath) && !existsSync(graphPath)) {
    throw new HttpError(422, 'no_route', 'This server’s map has no roads to route on.');
  }
  const actor = actors.get(graphPath) ?? new valhalla.Actor(createActorConfig(graphPath));
  actors.set(graphPath, actor);
  return {
    findPath: (query) => limitNativeCall(findPath, actor, query),
    findReachablePoint: (point) => limitNativeCall(findReachablePoint, actor, point),
  };
}
