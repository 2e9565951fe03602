import { toCourseRoute } from '@saltbush/core/following/course';
import {
  type CourseHazard,
  listBlockageHazards,
  listMappedHazards,
  toConditionHazard,
} from '@saltbush/core/following/hazards';
import { listNewClosures } from '@saltbush/core/conditions/route-conditions';
import { useMemo } from 'react';
import { useRouteConditions } from '../routing/use-route-conditions';
import { useClock } from '../runtime/use-clock';
import type { ActiveRoute } from './active-route';
import { listBlockedStretches } from './detours';
import { useOneWayHazards } from './queries';

const CLOCK_INTERVAL_MS = 600_000;

/** Every hazard of `route` today, in no order. */
export function useCourseHazards(route: ActiveRoute | null): CourseHazard[] {
  const course = route?.course;
  const nowMs = useClock(CLOCK_INTERVAL_MS);
  const plan = useMemo(
    () => (course ? { stops: course.stops, route: toCourseRoute(course), departureDate: null } : null),
    [course],
  );
  const passes = useRouteConditions(plan, { isDriving: true, isRecorded: course?.isRecorded });
  const oneWayHazards = useOneWayHazards();
  return useMemo(() => {
    if (!route || !plan) return [];
    const closures = new Set(listNewClosures(plan.route, passes));
    return [
      ...passes.map((pass) => toConditionHazard(pass, closures.has(pass))),
      ...listMappedHazards(route.course, nowMs),
      ...listBlockageHazards(route.course, listBlockedStretches(route)),
      ...(oneWayHazards ?? []),
    ];
  }, [route, plan, passes, oneWayHazards, nowMs]);
}
