import type { LatLon } from '@saltbush/core/api/common';
import { listEmptyStations, omitEmptyStations } from '@saltbush/core/conditions/condition-rules';
import { type Course, type CourseSpan, getCoursePoint, reverseCourse } from '@saltbush/core/following/course';
import { getCourseIndex, locateServices } from '@saltbush/core/following/course-index';
import { createPlanCourse, createTrackCourse } from '@saltbush/core/following/create-course';
import type { CourseChange } from '@saltbush/core/following/detour';
import { spliceCourse } from '@saltbush/core/following/splice-course';
import { decodePlan, encodePlan, isSamePlace, type Plan } from '@saltbush/core/routing/plan';
import { startTimeSlice } from '@saltbush/core/scheduling/time-slice';
import { decodeTrackLines } from '@saltbush/core/tracks/track-geometry';
import { listConditions } from '../conditions/reports';
import type { SqlExecutor } from '../database/database';
import { readProfile } from '../profile/repository';
import { readTripPlan, SERVICE_TABLE_NAMES, updatePlanServices } from '../routing/plan-repository';
import { listFuelStations } from '../search/offline-index';
import type { FollowSource, StoredChange } from './session';

const FUEL_RADIUS_M = 3_000;
/** A change to one of these can change a course's services, and nothing else of it. */
export const COURSE_SERVICE_TABLE_NAMES = ['profiles', ...SERVICE_TABLE_NAMES];

export interface ActiveRoute {
  /** In the direction of travel, with `changes` applied. */
  course: Course;
  /** Null for a recorded track. */
  plan: Plan | null;
  isReversed: boolean;
  changes: StoredChange[];
}

async function readSourceCourse(
  executor: SqlExecutor,
  source: FollowSource,
): Promise<Pick<ActiveRoute, 'course' | 'plan'> | null> {
  const slice = startTimeSlice();
  if (source.kind === 'track') {
    const lines = decodeTrackLines(source);
    if (slice.isExpired()) await slice.yieldToEventLoop();
    return { course: await createTrackCourse(lines, source.secondsPerMetre), plan: null };
  }
  const plan = await (source.kind === 'plan'
    ? readTripPlan(executor, source.tripId)
    : updatePlanServices(executor, decodePlan(source.plan)));
  if (slice.isExpired()) await slice.yieldToEventLoop();
  return plan && { course: await createPlanCourse(plan, (await readProfile(executor)).fuelType), plan };
}

/** For a track or an unrouted plan, which carry no services of their own. */
async function addDownloadedFuel(executor: SqlExecutor, course: Course): Promise<Course> {
  const { fuelType } = await readProfile(executor);
  const stations = (await listFuelStations(executor, fuelType === 'diesel')).map((station) => ({
    ...station,
    category: 'fuel' as const,
  }));
  const services = locateServices(course, stations, FUEL_RADIUS_M);
  return {
    ...course,
    services: omitEmptyStations(services, listEmptyStations(await listConditions(executor))),
  };
}

function getEndPoints(course: Course, { startM, endM }: CourseSpan): [LatLon, LatLon] {
  return [getCoursePoint(course, startM), getCoursePoint(course, endM)];
}

export function toStoredChange(
  { course, isReversed }: Pick<ActiveRoute, 'course' | 'isReversed'>,
  { span, plan }: CourseChange,
  undoLabel: string | null,
): StoredChange {
  return {
    isReversed,
    span,
    endPoints: getEndPoints(course, span),
    plan: plan && encodePlan(plan),
    undoLabel,
  };
}

export async function applyChange(
  executor: SqlExecutor,
  course: Course,
  { span, plan }: CourseChange,
): Promise<ReturnType<typeof spliceCourse>> {
  return spliceCourse(
    course,
    span,
    plan && (await createPlanCourse(plan, (await readProfile(executor)).fuelType)),
  );
}

/** Returns null when the plan of `source` has been deleted. */
export async function readActiveRoute(
  executor: SqlExecutor,
  source: FollowSource,
  storedChanges: readonly StoredChange[],
  isReversed: boolean,
): Promise<ActiveRoute | null> {
  const slice = startTimeSlice();
  const route = await readSourceCourse(executor, source);
  if (!route) return null;
  let course = route.plan?.route ? route.course : await addDownloadedFuel(executor, route.course);
  let isCourseReversed = false;
  async function orientCourse(shouldBeReversed: boolean): Promise<void> {
    if (slice.isExpired()) await slice.yieldToEventLoop();
    if (shouldBeReversed !== isCourseReversed) course = reverseCourse(course);
    isCourseReversed = shouldBeReversed;
  }
  const changes: StoredChange[] = [];
  for (const change of storedChanges) {
    const { span, plan, endPoints } = change;
    await orientCourse(change.isReversed);
    if (!getEndPoints(course, span).every((point, index) => isSamePlace(point, endPoints[index]))) break;
    const currentPlan = plan && (await updatePlanServices(executor, decodePlan(plan)));
    ({ course } = await applyChange(executor, course, { span, plan: currentPlan }));
    changes.push(change);
  }
  await orientCourse(isReversed);
  if (slice.isExpired()) await slice.yieldToEventLoop();
  // Built here so that the first fix costs no more than the others.
  getCourseIndex(course);
  return { course, plan: route.plan, isReversed, changes };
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
