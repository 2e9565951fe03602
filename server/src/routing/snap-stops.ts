import type { LatLon } from '@saltbush/core/api/common';
import { formatDistance } from '@saltbush/core/format/units';
import { measureDistanceM } from '@saltbush/core/geo/distance';
import { ROADSIDE_DISTANCE_M } from '@saltbush/core/routing/plan-lines';
import { HttpError } from '../http/errors';
import { findClosure } from './closures';
import { listSnapCandidates, type SnapCandidate } from './repository';
import { describeStop } from '@saltbush/core/routing/warning-text';
import type { RouteJob } from './route-job';

const MAX_SNAP_DISTANCE_M = 200_000;
/** An on-road stop between a street and a fire trail is reached from the street. */
const FOUR_WHEEL_DRIVE_PENALTY_M = 50;

function getPenaltyM(job: RouteJob, candidate: SnapCandidate): number {
  // A stop at the very start of a closed track is still reached from the open road beside it.
  if (findClosure(job, candidate)?.isAllowed === false) return ROADSIDE_DISTANCE_M;
  return job.profile === 'onroad' && candidate.surface === '4wd' ? FOUR_WHEEL_DRIVE_PENALTY_M : 0;
}

async function findNearestRoads(job: RouteJob, maxComponentRank: number | null): Promise<SnapCandidate[]> {
  const candidates = await listSnapCandidates(job.database, job.map, job.stops, maxComponentRank);
  return job.stops.map((stop, stopIndex) => {
    const getScore = (candidate: SnapCandidate): number =>
      measureDistanceM(stop, candidate) + getPenaltyM(job, candidate);
    const [nearest] = candidates
      .filter(
        (candidate) =>
          candidate.stopIndex === stopIndex && measureDistanceM(stop, candidate) <= MAX_SNAP_DISTANCE_M,
      )
      .sort((first, second) => getScore(first) - getScore(second));
    if (nearest) return nearest;
    const message =
      maxComponentRank === null
        ? `There is no mapped public road within ${formatDistance(MAX_SNAP_DISTANCE_M)} of ${describeStop(job.stops, stopIndex)}.`
        : `No public road or car ferry connects ${describeStop(job.stops, stopIndex)} with the rest of the route.`;
    throw new HttpError(422, 'no_route', message, { stopIndex });
  });
}

/**
 * Moves each stop to the nearest point of one connected road network. Stops that share an island stay on
 * it; a stop on a smaller network than another's, such as one behind a locked gate, moves to a larger one.
 */
export async function snapStops(job: RouteJob, maxComponentRank: number | null = null): Promise<LatLon[]> {
  const roads = await findNearestRoads(job, maxComponentRank);
  const minRank = Math.min(...roads.map((road) => road.componentRank));
  if (roads.some((road) => road.componentRank !== minRank)) return snapStops(job, minRank);
  return roads.map(({ lat, lon }) => ({ lat, lon }));
}
