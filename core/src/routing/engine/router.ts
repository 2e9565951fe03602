import type { RoadCondition } from '../../api/conditions';
import { LIMITS } from '../../api/limits';
import type { AvoidedStretch, RouteRequest, RouteResponse } from '../../api/routing';
import { toRoadRestrictions } from '../../conditions/restrictions';
import { formatDistance } from '../../format/units';
import { toPosition } from '../../geo/distance';
import { measureLengthM } from '../../geo/line-steps';
import { startTimeSlice, type TimeSlice } from '../../scheduling/time-slice';
import { decodeTrackLines } from '../../tracks/track-geometry';
import { isLegRequested } from '../plan';
import { sumDistanceM } from '../segments';
import { assembleRoute } from './assemble-route';
import { ConditionIndex } from './condition-index';
import { GraphStore } from './graph-store';
import { listLegRules } from './leg-rules';
import { type MatchIndex, RestrictionIndex } from './restriction-index';
import { RouteError } from './route-error';
import type { RouteJob } from './route-job';
import { type RoutedLeg, routeLeg } from './route-leg';
import type { RoadRestriction, RoutingData, RoutingOptions } from './routing-data';
import { snapStops } from './snap-stops';

const DEFAULT_CACHE_BYTES = 48_000_000;

export interface Router {
  /** Rejects with a RouteError when there is no route. */
  calculateRoute: (request: RouteRequest, options: RoutingOptions) => Promise<RouteResponse>;
  /** For a caller that runs `snapStops`, `routeLeg` and `assembleRoute` itself. */
  startJob: (request: RouteRequest, options: RoutingOptions) => Promise<RouteJob>;
}

export const DISTANCE_LIMIT_MESSAGE = `A route is limited to ${formatDistance(LIMITS.routeDistanceM)}. Split it into two plans.`;

function assertDistanceLimit(distanceM: number): void {
  if (distanceM > LIMITS.routeDistanceM) throw new RouteError('route_too_long', DISTANCE_LIMIT_MESSAGE);
}

function startCancellableSlice(signal: RoutingOptions['signal']): TimeSlice {
  const { isExpired, yieldToEventLoop } = startTimeSlice();
  const assertNotAborted = (): void => {
    if (signal?.aborted) throw new RouteError('request_cancelled', 'The request was cancelled.');
  };
  assertNotAborted();
  return { isExpired, yieldToEventLoop: () => yieldToEventLoop().then(assertNotAborted) };
}

/** A stretch is matched by geometry alone, because a later map can give its track another id. */
function toAvoidedRestriction({ trackId, polyline }: AvoidedStretch): RoadRestriction {
  return {
    effect: 'avoided',
    extent: polyline
      ? { kind: 'section', lines: decodeTrackLines({ polylines: [polyline] }) }
      : { kind: 'track', trackIds: [trackId] },
  };
}

async function routeLegs(job: RouteJob): Promise<RoutedLeg[]> {
  const snappedStops = await snapStops(job);
  const positions = job.request.stops.map((stop, stopIndex) => snappedStops[stopIndex]?.position ?? stop);
  const legs: RoutedLeg[] = [];
  let distanceM = 0;
  for (const [legIndex, { date }] of job.legRules.entries()) {
    const [from, to] = [snappedStops[legIndex], snappedStops[legIndex + 1]];
    const leg = (from && to && isLegRequested(job.request, legIndex)
      ? await routeLeg(job, legIndex, from, to)
      : null) ?? {
      from: positions[legIndex]!,
      to: positions[legIndex + 1]!,
      date,
      stretches: [],
      avoidedClosures: [],
      servicePasses: [],
      isUnrouted: true,
    };
    legs.push(leg);
    assertDistanceLimit((distanceM += sumDistanceM(leg.stretches)));
  }
  return legs;
}

/** A router keeps up to `maxCacheBytes` of graph files, so replace it when the files of `data` change. */
export function createRouter(data: RoutingData, maxCacheBytes = DEFAULT_CACHE_BYTES): Router {
  const store = new GraphStore(data.readGraphFile, maxCacheBytes);
  const sharedIndexes = new WeakMap<readonly RoadCondition[], ConditionIndex>();

  async function startJob(
    request: RouteRequest,
    { nowMs, signal, restrictions = [] }: RoutingOptions,
  ): Promise<RouteJob> {
    const conditions = await data.listConditions();
    const slice = startCancellableSlice(signal);
    const sharedIndex = sharedIndexes.get(conditions) ?? new ConditionIndex(conditions);
    sharedIndexes.set(conditions, sharedIndex);
    const ownRestrictions = [
      ...restrictions,
      ...(request.avoidedStretches ?? []).map(toAvoidedRestriction),
      ...(request.ownConditions ?? []).flatMap((condition) =>
        toRoadRestrictions({ ...condition, isOwn: true }),
      ),
    ];
    const indexes: MatchIndex[] = [sharedIndex];
    if (ownRestrictions.length > 0) indexes.push(await RestrictionIndex.create(ownRestrictions, slice));
    return { request, nowMs, data, store, slice, legRules: listLegRules(request, indexes, nowMs) };
  }

  return {
    startJob,
    async calculateRoute(request, options) {
      assertDistanceLimit(measureLengthM(request.stops.map(toPosition)));
      const job = await startJob(request, options);
      const legs = await routeLegs(job);
      const requestedLegs = legs.filter((_leg, legIndex) => isLegRequested(request, legIndex));
      const unroutedCount = requestedLegs.filter((leg) => leg.isUnrouted).length;
      if (unroutedCount >= (options.allowsUnroutedLegs ? requestedLegs.length : 1))
        throw new RouteError('no_road_data', 'The roads for this route are not downloaded.');
      return assembleRoute(job, legs);
    },
  };
}
