import {
  type Course,
  createPlanCourse,
  createTrackCourse,
  reverseCourse,
} from '@saltbush/core/following/course';
import { locateFuelStops } from '@saltbush/core/following/course-index';
import { OVERLAY_COLORS } from '@saltbush/core/map-style/marker-colors';
import type { MapOverlay, OverlayLayer } from '@saltbush/core/map-style/types';
import { decodePlan, type Plan } from '@saltbush/core/routing/plan';
import { startTimeSlice } from '@saltbush/core/scheduling/time-slice';
import { decodeTrackLines } from '@saltbush/core/tracks/track-geometry';
import type { SqlExecutor } from '../database/database';
import { readProfile } from '../profile/repository';
import { readTripPlan } from '../routing/plan-repository';
import { createRouteOverlays } from '../routing/route-overlays';
import { listFuelStations } from '../search/offline-index';
import { createTrackOverlay } from '../trips/track-overlay';
import type { FollowSource } from './session';

const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;
/** Wider than a recording's line, which is drawn over it when the traveller retraces the trip being recorded. */
const TRACK_LAYERS: OverlayLayer[] = [
  {
    id: 'followed-track-casing',
    type: 'line',
    layout: ROUND_LINE,
    paint: { 'line-color': OVERLAY_COLORS.routeCasing, 'line-width': 14 },
  },
  {
    id: 'followed-track-line',
    type: 'line',
    layout: ROUND_LINE,
    paint: { 'line-color': OVERLAY_COLORS.route, 'line-width': 11 },
  },
];

export interface ActiveRoute {
  course: Course;
  /** Null for a recorded track. */
  plan: Plan | null;
  overlays: MapOverlay[];
  isReversed: boolean;
}

async function readForwardRoute(
  executor: SqlExecutor,
  source: FollowSource,
  isReversed: boolean,
): Promise<Omit<ActiveRoute, 'isReversed'> | null> {
  const slice = startTimeSlice();
  if (source.kind === 'track') {
    const lines = decodeTrackLines(source);
    if (slice.isExpired()) await slice.yieldToEventLoop();
    const course = await createTrackCourse(lines, source.secondsPerMetre);
    const lineOverlay = { ...createTrackOverlay('followed-track', lines), layers: TRACK_LAYERS };
    return {
      course,
      plan: null,
      overlays: [lineOverlay, ...createRouteOverlays(null, orderForTravel(course.stops, isReversed))],
    };
  }
  const plan = source.kind === 'plan' ? await readTripPlan(executor, source.tripId) : decodePlan(source.plan);
  if (slice.isExpired()) await slice.yieldToEventLoop();
  return (
    plan && {
      course: await createPlanCourse(plan, (await readProfile(executor)).fuelType),
      plan,
      overlays: createRouteOverlays(plan, orderForTravel(plan.stops, isReversed)),
    }
  );
}

export function orderForTravel<Item>(items: Item[], isReversed: boolean): Item[] {
  return isReversed ? [...items].reverse() : items;
}

/** Returns null when the plan of `source` has been deleted. */
export async function readActiveRoute(
  executor: SqlExecutor,
  source: FollowSource,
  isReversed: boolean,
): Promise<ActiveRoute | null> {
  const route = await readForwardRoute(executor, source, isReversed);
  if (!route) return null;
  // A routed plan carries its fuel stops. A track or an unrouted plan takes them from the downloaded index.
  const course = route.plan?.route
    ? route.course
    : { ...route.course, fuelStops: locateFuelStops(route.course, await listFuelStations(executor)) };
  return { ...route, isReversed, course: isReversed ? reverseCourse(course) : course };
}

/** Changes whenever the trip's plan is edited, and is null once the plan or its trip is deleted. */
export async function readPlanVersion(executor: SqlExecutor, tripId: string): Promise<string | null> {
  const row = await executor.selectRow<{ updatedAt: string }>(
    `SELECT routePlans.updatedAt FROM routePlans JOIN trips ON trips.id = tripId
     WHERE tripId = ? AND NOT routePlans.deleted AND NOT trips.deleted`,
    [tripId],
  );
  return row?.updatedAt ?? null;
}
