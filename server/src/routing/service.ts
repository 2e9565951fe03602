import type { RouteRequest, RouteResponse } from '@saltbush/core/api/routing';
import { isConditionOutOfDate } from '@saltbush/core/conditions/condition-rules';
import { toPosition } from '@saltbush/core/geo/distance';
import { measureLengthM } from '@saltbush/core/geo/line-steps';
import { listWarnings } from '@saltbush/core/routing/list-warnings';
import { sumDistanceM, sumUnratedM } from '@saltbush/core/routing/segments';
import { describeWarning } from '@saltbush/core/routing/warning-text';
import type { StorageContext } from '../context';
import { requireMapVersion } from '../map-data/versions';
import { assembleRoute } from './assemble-route';
import { findClosure } from './closures';
import { readElevationProfile } from './elevation-profile';
import type { openRoadGraph } from './engine';
import type { RouteJob } from './route-job';
import { assertDistanceLimit, routeLegs } from './route-legs';
import { listRouteServices } from './services';

/** "Today" is the date in Australian Eastern Standard Time, whatever the server's time zone. */
const AEST_OFFSET_MS = 10 * 3_600_000;

export async function calculateRoute(
  context: StorageContext,
  openGraph: typeof openRoadGraph,
  { stops, profile, departureDate: requestedDate, allowedClosureIds = [] }: RouteRequest,
  signal: AbortSignal,
): Promise<RouteResponse> {
  const { database } = context;
  const nowMs = context.getTime().getTime();
  assertDistanceLimit(measureLengthM(stops.map(toPosition)));
  const map = await requireMapVersion(context);
  const graph = await openGraph(map, profile);
  const departureDate = requestedDate ?? new Date(nowMs + AEST_OFFSET_MS).toISOString().slice(0, 10);
  const job: RouteJob = { database, map, graph, departureDate, allowedClosureIds, stops, profile, signal };

  const routedLegs = await routeLegs(job);
  const route = assembleRoute(stops, routedLegs);
  const reportedTrackIds = new Set(
    routedLegs
      .flatMap((leg) => leg.stretches)
      .filter(({ observation }) => observation && !isConditionOutOfDate(observation.observedOn, nowMs))
      .map((stretch) => stretch.trackId),
  );
  const unreportedSegments = route.segments.filter(
    ({ surface, trackId }) => surface !== 'sealed' && !reportedTrackIds.has(trackId),
  );
  const drivenLegs = routedLegs.map(({ legIndex, stretches, avoidedClosures }) => ({
    startGapM: 0,
    endGapM: 0,
    ...route.legs[legIndex],
    date: departureDate,
    stretches: stretches.map((stretch) => ({ ...stretch, ignoredClosure: findClosure(job, stretch) })),
    avoidedClosures,
  }));
  return {
    ...route,
    warnings: listWarnings(drivenLegs, {}).map((warning) => describeWarning(warning, { stops, nowMs })),
    unratedM: sumUnratedM(route.segments),
    services: await listRouteServices(database, map, route.geometry.coordinates, route.distanceM),
    elevationProfile: await readElevationProfile(map, route.geometry.coordinates, route.distanceM),
    unreportedM: sumDistanceM(unreportedSegments),
  };
}
