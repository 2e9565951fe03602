import type { LatLon } from '../../api/common';
import { formatDistance } from '../../format/units';
import { createBboxAround } from '../../geo/bbox';
import { measureDistanceM, toLatLon } from '../../geo/distance';
import { type CellId, getCellBbox, getPointCell, listCellsInBbox } from '../../offline/cells';
import { isLegRequested } from '../plan';
import { ROADSIDE_DISTANCE_M } from '../plan-lines';
import { describeStop } from '../warning-text';
import type { EdgePoint, GraphCell } from './graph-cell';
import { EDGE_FLAGS } from './graph-format';
import type { LegRules } from './leg-rules';
import { RouteError } from './route-error';
import type { RouteJob } from './route-job';

const MAX_SNAP_DISTANCE_M = 200_000;
const SEARCH_RADII_M = [300, 1500, 6000, 25_000, MAX_SNAP_DISTANCE_M];
/** Beyond this latitude a search radius spans a large part of the cell grid. */
const MAX_LATITUDE_DEG = 80;
/** An on-road stop between a street and a fire trail is reached from the street. */
const FOUR_WHEEL_DRIVE_PENALTY_M = 50;
/** A house midway between its street and a divided road is reached from the street. */
const ONE_WAY_PENALTY_M = 3;

/** A stop's position on the road network. */
export interface SnappedStop {
  cellId: CellId;
  /** Equivalent edges of the cell's own file if the router has it, and otherwise of the backbone. */
  points: EdgePoint[];
  position: LatLon;
  componentRank: number;
}

function getPenaltyM(rules: LegRules, cell: GraphCell, { edge, alongM }: EdgePoint): number {
  const record = cell.getRecord(edge);
  // A stop at the very start of a closed or avoided road is still reached from the open road beside it.
  const isRestricted =
    !rules.isPreferred(record) ||
    rules.exceedsSignedLimit(record) ||
    rules.getRestrictionCost({ cell, edge, fromM: alongM - 0.5, toM: alongM + 0.5 }) > 0;
  if (isRestricted) return ROADSIDE_DISTANCE_M;
  if (rules.profile === 'onroad' && record.surface === '4wd') return FOUR_WHEEL_DRIVE_PENALTY_M;
  return cell.isOneWay(edge) ? ONE_WAY_PENALTY_M : 0;
}

function listCellsByDistance(point: LatLon, radiusM: number): { cellId: CellId; distanceM: number }[] {
  if (Math.abs(point.lat) > MAX_LATITUDE_DEG) return [];
  return listCellsInBbox(createBboxAround(point, radiusM))
    .map((cellId) => {
      const [west, south, east, north] = getCellBbox(cellId);
      const nearest = {
        lon: Math.max(west, Math.min(east, point.lon)),
        lat: Math.max(south, Math.min(north, point.lat)),
      };
      return { cellId, distanceM: measureDistanceM(point, nearest) };
    })
    .sort((first, second) => first.distanceM - second.distanceM);
}

async function findNearestRoad(
  { request, store, legRules, slice }: RouteJob,
  stopIndex: number,
  maxComponentRank: number,
  radiusM: number,
): Promise<SnappedStop | null> {
  const point = request.stops[stopIndex]!;
  const [arrival, departure] = [legRules[stopIndex - 1], legRules[stopIndex]];
  const excludedFlags = (arrival ? EDGE_FLAGS.noEntry : 0) | (departure ? EDGE_FLAGS.noExit : 0);
  let snapped: SnappedStop | null = null;
  let maxScoreM = radiusM;
  for (const { cellId, distanceM } of listCellsByDistance(point, radiusM)) {
    if (distanceM > maxScoreM) break;
    if (slice.isExpired()) await slice.yieldToEventLoop();
    const cell = (await store.readDetailedCell(cellId)) ?? (await store.readBackboneCell(cellId));
    const road = cell?.findNearestRoad({
      point,
      maxScoreM,
      isEligible: (edge) =>
        !(cell.columns.edgeFlags[edge]! & excludedFlags) &&
        !cell.getRecord(edge).isFerry &&
        cell.getRecord(edge).componentRank <= maxComponentRank,
      getPenaltyM: (edgePoint) =>
        Math.max(...[arrival, departure].map((rules) => (rules ? getPenaltyM(rules, cell, edgePoint) : 0))),
    });
    if (!cell || !road) continue;
    const { edge, alongM } = road.points[0];
    maxScoreM = road.scoreM;
    snapped = {
      cellId,
      points: road.points,
      position: toLatLon(cell.sliceShape(edge, alongM, alongM)[0]!),
      componentRank: cell.getRecord(edge).componentRank,
    };
  }
  return snapped;
}

/** Null when the roads around the stop are not downloaded. */
async function snapStop(
  job: RouteJob,
  stopIndex: number,
  maxComponentRank: number,
): Promise<SnappedStop | null> {
  const { stops } = job.request;
  if (!job.data.hasBackbone && !(await job.store.readDetailedCell(getPointCell(stops[stopIndex]!))))
    return null;
  for (const radiusM of SEARCH_RADII_M) {
    const snapped = await findNearestRoad(job, stopIndex, maxComponentRank, radiusM);
    if (snapped) return snapped;
  }
  if (!job.data.hasBackbone) return null;
  const message =
    maxComponentRank === Infinity
      ? `There is no mapped public road within ${formatDistance(MAX_SNAP_DISTANCE_M)} of ${describeStop(stops, stopIndex)}.`
      : `No public road or car ferry connects ${describeStop(stops, stopIndex)} with the rest of the route.`;
  throw new RouteError('no_route', message, { stopIndex });
}

/**
 * Moves each stop to the nearest point of one connected road network. Stops that share an island stay on
 * it; a stop on a smaller network than another's, such as one behind a locked gate, moves to a larger one.
 * A stop is null when the roads around it are not downloaded, or no requested leg needs it.
 */
export async function snapStops(job: RouteJob): Promise<(SnappedStop | null)[]> {
  const stops: (SnappedStop | null)[] = [];
  for (const stopIndex of job.request.stops.keys()) {
    const isNeeded = isLegRequested(job.request, stopIndex - 1) || isLegRequested(job.request, stopIndex);
    stops.push(isNeeded ? await snapStop(job, stopIndex, Infinity) : null);
  }
  for (;;) {
    const minRank = Math.min(...stops.map((stop) => stop?.componentRank ?? Infinity));
    const stopIndex = stops.findIndex((stop) => stop && stop.componentRank > minRank);
    if (stopIndex < 0) return stops;
    stops[stopIndex] = await snapStop(job, stopIndex, minRank);
  }
}
