import type { RouteRequest, RouteResponse } from '@saltbush/core/api/routing';
import { isConditionOutOfDate } from '@saltbush/core/conditions/condition-rules';
import { toPosition } from '@saltbush/core/geo/distance';
import { measureLengthM } from '@saltbush/core/geo/line-steps';
import { sumDistanceM } from '@saltbush/core/routing/segments';
import { listCurrentConditions } from '../conditions/repository';
import type { StorageContext } from '../context';
import { requireMapVersion } from '../map-data/versions';
import { assembleRoute } from './assemble-route';
import { createClosureRules } from './closures';
import { readElevationProfile } from './elevation-profile';
import type { openRoadGraph } from './engine';
import type { RouteJob } from './route-job';
import { assertDistanceLimit, routeLegs } from './route-legs';
import { listRouteServices } from './services';
import { listWarnings } from './warnings';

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
  const rules = createClosureRules(
    await listCurrentConditions(database, map),
    departureDate,
    allowedClosureIds,
  );
  const job: RouteJob = { database, map, graph, departureDate, rules, stops, profile, signal };

  const routedLegs = await routeLegs(job);
  const route = assembleRoute(stops, routedLegs);
  const unreportedSegments = route.segments.filter((segment) => {
    const report = rules.findCondition(segment);
    return segment.surface !== 'sealed' && (!report || isConditionOutOfDate(report.observedOn, nowMs));
  });
  return {
    ...route,
    warnings: listWarnings(job, routedLegs, route.legs, nowMs),
    services: await listRouteServices(database, map, route.geometry.coordinates, route.distanceM),
    elevationProfile: await readElevationProfile(map, route.geometry.coordinates, route.distanceM),
    unreportedM: sumDistanceM(unreportedSegments),
  };
}
