import type { LatLon } from '../../api/common';
import { computeBbox, createBboxAround, mergeBboxes } from '../../geo/bbox';
import { measureDistanceM, toLatLon } from '../../geo/distance';
import { listCellsInBbox } from '../../offline/cells';
import type { DrivenLeg } from '../list-warnings';
import { ROADSIDE_DISTANCE_M } from '../plan-lines';
import { getRoadName } from '../segments';
import { describeClosure, describeStop } from '../warning-text';
import { findPath, LOCAL_RADIUS_M, type PathQuery } from './find-path';
import type { Closure, LegRules } from './leg-rules';
import { RouteError } from './route-error';
import type { RouteJob } from './route-job';
import { listServicePasses, type ServicePass } from './services';
import type { SnappedStop } from './snap-stops';
import { type PathPiece, readStretches, splitPath, type Stretch } from './stretches';

const MAX_DETOUR_SEARCH_COUNT = 20;

/** Plain data that depends only on the leg's ends and rules, and not on its index in a route. */
export interface RoutedLeg extends Pick<
  DrivenLeg,
  'date' | 'avoidedClosures' | 'lacksStartStreets' | 'lacksEndStreets'
> {
  /** The stops' positions on the road network. */
  from: LatLon;
  to: LatLon;
  stretches: Stretch[];
  servicePasses: ServicePass[];
  /** The roads are not downloaded, so the leg is a straight line without stretches. */
  isUnrouted?: boolean;
}

interface Obstacles {
  /** The ends of each unbroken run of closed, avoided or over-limit road. */
  points: LatLon[];
  closures: DrivenLeg['avoidedClosures'];
  /** Roads with a signed limit that the vehicle exceeds. */
  limitedRoadNames: string[];
}

async function findObstacles(
  { slice }: RouteJob,
  pieces: readonly PathPiece[],
  rules: LegRules,
): Promise<Obstacles> {
  const points: LatLon[] = [];
  const closures = new Map<string, Closure & Obstacles['closures'][number]>();
  const limitedRoadNames = new Set<string>();
  let isInRun = false;
  for (const piece of pieces) {
    const { cell, edge, fromM, toM, matches } = piece;
    const isLimited = rules.exceedsSignedLimit(cell.getRecord(edge));
    const closure = rules.findClosure(piece, matches);
    const wasInRun = isInRun;
    isInRun =
      isLimited ||
      closure?.isAllowed === false ||
      matches.some((match) => match.restriction.effect === 'avoided');
    if (!isInRun) continue;
    const shape = cell.sliceShape(edge, fromM, toM);
    if (wasInRun) points.pop();
    else points.push(toLatLon(shape[0]!));
    points.push(toLatLon(shape.at(-1)!));
    if (isLimited) limitedRoadNames.add(getRoadName({ ...cell.getRecord(edge), name: cell.getName(edge) }));
    if (closure?.isAllowed === false) {
      const key = closure.conditionId ?? closure.trackId;
      const bbox = mergeBboxes([closures.get(key)?.bbox, computeBbox(shape)])!;
      closures.set(key, { ...closure, bbox });
    }
    if (slice.isExpired()) await slice.yieldToEventLoop();
  }
  return { points, closures: [...closures.values()], limitedRoadNames: [...limitedRoadNames] };
}

function createRouteError(
  { request: { stops }, data }: RouteJob,
  stopIndex: number,
  obstacles: Obstacles,
): RouteError {
  const { closures, limitedRoadNames } = obstacles;
  const destination = describeStop(stops, stopIndex) + (data.hasBackbone ? '' : ' on the downloaded roads');
  if (closures.length > 0) {
    const reasons = [...new Set(closures.map((closure) => `${describeClosure(closure)}.`))].join(' ');
    const closedTrackIds = closures.map((closure) => closure.trackId);
    return new RouteError('route_closed', `${reasons} There is no open way to ${destination}.`, {
      stopIndex,
      closedTrackIds,
    });
  }
  const message = limitedRoadNames[0]
    ? `${limitedRoadNames[0]} has a height, weight or towing limit that your vehicle exceeds. There is no other open way to ${destination}.`
    : `No public road leads from ${describeStop(stops, stopIndex - 1)} to ${destination}.`;
  return new RouteError('no_route', message, { stopIndex });
}

/** True when a street that is not downloaded could reach the stop. None is as far as LOCAL_RADIUS_M from the backbone. */
async function lacksStreets(
  { request, data, store }: RouteJob,
  stopIndex: number,
  snapped: SnappedStop,
): Promise<boolean> {
  const stop = request.stops[stopIndex]!;
  if (measureDistanceM(stop, snapped.position) >= LOCAL_RADIUS_M) return false;
  for (const cellId of listCellsInBbox(createBboxAround(stop, ROADSIDE_DISTANCE_M))) {
    if (await store.readDetailedCell(cellId)) continue;
    if (!data.hasBackbone || (await store.readBackboneCell(cellId))) return true;
  }
  return false;
}

/**
 * The first search ignores closures and signed limits, which identifies those on the best path; a second search
 * avoids them. Null when no downloaded roads join the stops, and the backbone could.
 */
export async function routeLeg(
  job: RouteJob,
  legIndex: number,
  from: SnappedStop,
  to: SnappedStop,
): Promise<RoutedLeg | null> {
  const rules = job.legRules[legIndex]!;
  const findPieces = async (obstacles?: PathQuery['obstacles']): Promise<PathPiece[] | null> => {
    const path = await findPath(job, { from, to, rules, obstacles });
    return path && splitPath(job, path.traversals, rules);
  };
  const directPieces = await findPieces();
  if (!directPieces && !job.data.hasBackbone) return null;
  const obstacles = await findObstacles(job, directPieces ?? [], rules);
  let pieces = directPieces;
  // A detour can reveal a closure of a track that has another id in this map, which the next search then avoids.
  for (let isBlocked = obstacles.points.length > 0, searchCount = 0; isBlocked; searchCount++) {
    pieces = searchCount < MAX_DETOUR_SEARCH_COUNT ? await findPieces(obstacles.points) : null;
    isBlocked = Boolean(
      pieces?.some(
        (piece) => piece.matches.length > 0 && rules.findClosure(piece, piece.matches)?.isAllowed === false,
      ),
    );
  }
  if (!pieces) throw createRouteError(job, legIndex + 1, obstacles);
  const stretches = await readStretches(job, pieces, rules);
  return {
    from: from.position,
    to: to.position,
    date: rules.date,
    stretches,
    avoidedClosures: obstacles.closures,
    lacksStartStreets: await lacksStreets(job, legIndex, from),
    lacksEndStreets: await lacksStreets(job, legIndex + 1, to),
    servicePasses: await listServicePasses(job, stretches, rules),
  };
}
