import type { Route } from '@saltbush/core/api/routing';
import {
  type Course,
  type CourseSpan,
  getCoursePoint,
  isNamedStop,
  sliceCourseLine,
} from '@saltbush/core/following/course';
import {
  type RoutedChange,
  findFuelGapAcross,
  findObstacleDetour,
  findRejoinDetour,
  type RouteBetween,
} from '@saltbush/core/following/detour';
import { createBboxAround } from '@saltbush/core/geo/bbox';
import { toLatLon, toPosition } from '@saltbush/core/geo/distance';
import { createAvoidedStretch } from '@saltbush/core/routing/avoided-stretches';
import { createPlanOptions, getPlanDistanceM, pickPlanOptions, type Plan } from '@saltbush/core/routing/plan';
import { findNearestTrack, snapToTrack } from '@saltbush/core/tracks/track-geometry';
import { ApiError } from '../api/errors';
import { findRoute } from '../routing/find-route';
import type { Runtime } from '../runtime/runtime';
import { listOfflineTracks } from '../tracks/repository';
import { type ActiveRoute, applyChange } from './active-route';
import type { Guidance } from './route-follower';

/** A stretch with a line is matched by its geometry alone, so any valid id will do. */
const UNKNOWN_TRACK_ID = 'w1';
const MAX_ROAD_OFFSET_M = 200;

/** `blockage` is known only to the traveller. The router's data already contains an `obstacle`: a closure or a one-way road. */
export type DetourRequest =
  { kind: 'blockage' | 'obstacle'; span: CourseSpan } | { kind: 'return'; target: 'route' | 'stop' };

export interface Detour {
  /** The route that `change` applies to. */
  route: ActiveRoute;
  change: RoutedChange;
  /** Compared with the part of the course that it replaces. */
  extraM: number;
  extraS: number;
  fuelGap: ReturnType<typeof findFuelGapAcross>;
  missedStopNames: string[];
}

/** A recorded or drawn line can lie too far from its road for the router to match it, so that road is listed too. */
async function createBlockedStretches(
  { database }: Runtime,
  course: Course,
  span: CourseSpan,
): Promise<Plan['avoidedStretches']> {
  const line = sliceCourseLine(course, span);
  const middle = getCoursePoint(course, (span.startM + span.endM) / 2);
  const tracks = course.isRecorded
    ? await listOfflineTracks(database, createBboxAround(middle, MAX_ROAD_OFFSET_M))
    : [];
  const track = findNearestTrack(tracks, middle, MAX_ROAD_OFFSET_M);
  const roadLines = track ? [line.map((position) => toPosition(snapToTrack(track, toLatLon(position))))] : [];
  return [line, ...roadLines].map((positions) =>
    createAvoidedStretch(UNKNOWN_TRACK_ID, 'Blocked road', positions),
  );
}

/** The roads that the traveller has found blocked. Each detour's plan avoids those of the earlier ones too. */
export function listBlockedStretches({ changes }: ActiveRoute): Plan['avoidedStretches'] {
  return changes.findLast((change) => change.plan?.details)?.plan?.avoidedStretches ?? [];
}

function usesAvoidedStretch({ warnings }: Route): boolean {
  return warnings.some(({ code, kind }) => code === 'preference_unmet' && kind === 'avoided_stretch');
}

/** Routes for today with the plan's options, and keeps off every road that was found blocked earlier. */
async function createRouter(
  runtime: Runtime,
  { route, progress }: Guidance,
  request: DetourRequest,
  signal?: AbortSignal,
): Promise<RouteBetween> {
  const { course, plan } = route;
  const planOptions = plan
    ? pickPlanOptions(plan)
    : { ...createPlanOptions([]), profile: 'offroad' as const };
  const blockedStretches = [
    ...listBlockedStretches(route),
    ...(request.kind === 'blockage' ? await createBlockedStretches(runtime, course, request.span) : []),
  ];
  const legEnd = route.isReversed ? progress.previousStop : progress.nextStop.stop;
  return async (from, to) => {
    const options = {
      ...planOptions,
      stops: [from, to],
      profile: legEnd.profile ?? planOptions.profile,
      departureDate: null,
    };
    const routeAvoiding = (avoidedStretches: Plan['avoidedStretches']): Promise<Route> =>
      findRoute(runtime, { ...options, avoidedStretches }, signal);
    let found = await routeAvoiding([...planOptions.avoidedStretches, ...blockedStretches]);
    if (blockedStretches.length > 0 && usesAvoidedStretch(found)) {
      // The router penalises blocked and avoided roads equally, so the plan's avoided stretches are relaxed first.
      if (planOptions.avoidedStretches.length > 0) found = await routeAvoiding(blockedStretches);
      if (usesAvoidedStretch(found))
        throw new ApiError(422, { code: 'no_route', message: 'Every route uses a blocked road.' });
      found.warnings.unshift({ code: 'preference_unmet', kind: 'avoided_stretch' });
    }
    return { ...options, avoidedStretches: blockedStretches, route: found };
  };
}

function ignoreRouteError(error: unknown): null {
  if (error instanceof ApiError && error.status === 422) return null;
  throw error;
}

async function findChange(
  { route, progress }: Guidance,
  request: DetourRequest,
  routeBetween: RouteBetween,
): Promise<RoutedChange | null> {
  const { course, isReversed } = route;
  if (request.kind === 'return')
    return findRejoinDetour(course, progress, request.target, routeBetween).catch(ignoreRouteError);
  const findDetourAround = (isRetracing: boolean): Promise<RoutedChange | null> =>
    findObstacleDetour(course, progress, request.span, isRetracing, routeBetween).catch(ignoreRouteError);
  // The road just beyond the obstacle may be closed too.
  return (isReversed || course.isRecorded ? await findDetourAround(true) : null) ?? findDetourAround(false);
}

/** Null when no mapped road gives a detour. Rejects when the roads are neither downloaded nor available from the server. */
export async function findDetour(
  runtime: Runtime,
  guidance: Guidance,
  request: DetourRequest,
  signal?: AbortSignal,
): Promise<Detour | null> {
  const { route } = guidance;
  const { course } = route;
  const routeBetween = await createRouter(runtime, guidance, request, signal);
  const change = await findChange(guidance, request, routeBetween);
  if (!change) return null;
  const { course: changed, resumeM } = await applyChange(runtime.database, course, change);
  return {
    route,
    change,
    extraM: changed.lengthM - resumeM - (course.lengthM - change.span.startM),
    extraS: changed.durationsS.at(-1)! - course.durationsS.at(-1)!,
    fuelGap: findFuelGapAcross(changed, { startM: resumeM, endM: resumeM + getPlanDistanceM(change.plan) }),
    missedStopNames: course.stops
      .filter(
        (stop) => isNamedStop(stop) && stop.alongM > change.span.startM && stop.alongM < change.span.endM,
      )
      .map(({ label }) => label),
  };
}
