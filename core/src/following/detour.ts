import type { Position } from '../api/common';
import type { RouteStop } from '../api/routing';
import { toLatLon } from '../geo/distance';
import { findLongestFuelGap } from '../routing/fuel';
import { createPlanOptions, createStop, type Plan } from '../routing/plan';
import { getPlanLine } from '../routing/plan-lines';
import { startTimeSlice } from '../scheduling/time-slice';
import {
  type Course,
  type CourseSpan,
  type CourseStop,
  findEdgePosition,
  getCoursePoint,
  isNamedStop,
  sliceCourseLine,
  toCourseRoute,
} from './course';
import { getCourseIndex } from './course-index';
import type { Progress } from './progress';

/** Two lines this close together are one road. */
const SAME_ROAD_M = 30;
/** A retraced course is rerouted from this far before an obstacle to this far after it. */
const LOCAL_MARGIN_M = 1_000;
/** A shorter overlap with the course is not trimmed, which saves a second routing request. */
const MIN_TRIM_M = 100;

/** `plan` replaces `span` of a course. Without a plan the span is cut out. */
export interface CourseChange {
  span: CourseSpan;
  plan: Plan | null;
}

export type RoutedChange = CourseChange & { plan: Plan };

/** Rejects when there is no route. */
export type RouteBetween = (from: RouteStop, to: RouteStop) => Promise<Plan>;

type TravellerPosition = Pick<Progress, 'alongM' | 'point'>;

/** The last of the leading vertices of `line` that lie on `span`. `line` starts at `startM` of the course. */
async function traceOverlap(
  course: Course,
  line: readonly Position[],
  startM: number,
  span: CourseSpan,
): Promise<{ vertexIndex: number; alongM: number }> {
  const slice = startTimeSlice();
  const last = { vertexIndex: 0, alongM: startM };
  for (let vertexIndex = 1; vertexIndex < line.length; vertexIndex++) {
    if (slice.isExpired()) await slice.yieldToEventLoop();
    const [nearest] = getCourseIndex(course)
      .listNearest(toLatLon(line[vertexIndex]!), 1, span)
      .sort((first, second) => Math.abs(first.alongM - last.alongM) - Math.abs(second.alongM - last.alongM));
    if (!nearest || nearest.offsetM > SAME_ROAD_M) break;
    Object.assign(last, { vertexIndex, alongM: nearest.alongM });
  }
  return { ...last, alongM: Math.max(span.startM, Math.min(span.endM, last.alongM)) };
}

function createStopAt(course: Course, alongM: number): RouteStop {
  const stop = course.stops.find((other) => other.alongM === alongM && isNamedStop(other));
  return createStop('point', getCoursePoint(course, alongM), stop?.label ?? 'your route');
}

/**
 * A detour around `obstacle` that keeps every stop outside it, reduced to the part that differs from the course. With
 * `isRetracing` it rejoins the course at the earliest point, and otherwise takes the best route to the next stop.
 */
export async function findObstacleDetour(
  course: Course,
  traveller: TravellerPosition,
  obstacle: CourseSpan,
  isRetracing: boolean,
  routeBetween: RouteBetween,
): Promise<RoutedChange> {
  const nearM = Math.max(traveller.alongM, obstacle.startM);
  const findEnclosingSpan = (stops: CourseStop[]): CourseSpan => ({
    startM: stops.findLast((stop) => stop.alongM <= nearM)?.alongM ?? 0,
    endM: (stops.find((stop) => stop.alongM >= obstacle.endM - SAME_ROAD_M) ?? stops.at(-1)!).alongM,
  });
  // The request keeps the shaping points, and trimming drops any that it would reach only by doubling back.
  const [shapedLeg, leg] = [
    findEnclosingSpan(course.stops),
    findEnclosingSpan(course.stops.filter(isNamedStop)),
  ];
  const marginM = isRetracing ? LOCAL_MARGIN_M : Infinity;
  const routeSpan = async (span: CourseSpan): Promise<RoutedChange> => ({
    span: { ...span, startM: Math.min(span.startM, span.endM - 1) },
    plan: await routeBetween(createStopAt(course, span.startM), createStopAt(course, span.endM)),
  });
  const change = await routeSpan({
    startM: Math.max(traveller.alongM, shapedLeg.startM, nearM - marginM),
    endM: Math.min(shapedLeg.endM, obstacle.endM + marginM),
  });
  const { span } = change;
  const line = getPlanLine(change.plan);
  const exit = await traceOverlap(course, line, span.startM, { startM: leg.startM, endM: nearM });
  const entry = await traceOverlap(course, line.slice().reverse(), span.endM, {
    startM: Math.min(obstacle.endM, leg.endM),
    endM: leg.endM,
  });
  const trimmed = { startM: Math.max(traveller.alongM, exit.alongM), endM: entry.alongM };
  const trimM = Math.abs(trimmed.startM - span.startM) + Math.abs(trimmed.endM - span.endM);
  return trimM < MIN_TRIM_M ? change : routeSpan(trimmed);
}

/** A route from off the course to its nearest point or to the next stop, ending where it joins the course and stays on it. */
export async function findRejoinDetour(
  course: Course,
  { alongM, point, nextStopIndex, nextStop }: Progress,
  target: 'route' | 'stop',
  routeBetween: RouteBetween,
): Promise<RoutedChange> {
  const leg = { startM: course.stops[nextStopIndex - 1]!.alongM + 1, endM: nextStop.stop.alongM };
  const routeTo = async (endM: number): Promise<RoutedChange> => ({
    span: { startM: Math.max(leg.startM - 1, Math.min(alongM, endM - 1)) + 0.5, endM },
    plan: await routeBetween(createStop('location', point), createStopAt(course, endM)),
  });
  const change = await routeTo(
    target === 'stop' ? leg.endM : Math.min(leg.endM, Math.max(leg.startM, alongM)),
  );
  const entry = await traceOverlap(course, getPlanLine(change.plan).reverse(), change.span.endM, leg);
  return Math.abs(entry.alongM - change.span.endM) < MIN_TRIM_M ? change : routeTo(entry.alongM);
}

/** Removes `stop`, which is not the destination, with any road that is driven only to reach it and return. */
export async function createSkip(
  course: Course,
  traveller: TravellerPosition,
  stop: CourseStop,
): Promise<CourseChange> {
  const followingStop = course.stops.slice(course.stops.indexOf(stop) + 1).find(isNamedStop)!;
  const remainder = { startM: Math.min(traveller.alongM, stop.alongM - 1), endM: followingStop.alongM };
  const hasRoads = course.roads.some((road) => road.endM > remainder.startM && road.startM < remainder.endM);
  if (!hasRoads && !course.isRecorded) {
    const stops = [createStop('location', traveller.point), createStopAt(course, remainder.endM)];
    return { span: remainder, plan: { ...createPlanOptions(stops), route: null } };
  }
  const approach = sliceCourseLine(course, { startM: remainder.startM, endM: stop.alongM }).reverse();
  const junction = await traceOverlap(course, approach, stop.alongM, {
    startM: stop.alongM,
    endM: remainder.endM,
  });
  const junctionIndex = findEdgePosition(course, stop.alongM).edgeIndex + 1 - junction.vertexIndex;
  return {
    span: {
      startM: Math.max(0, remainder.startM, Math.min(stop.alongM - 1, course.distancesM[junctionIndex]!)),
      endM: Math.min(remainder.endM, Math.max(stop.alongM + 1, junction.alongM)),
    },
    plan: null,
  };
}

/** The longest drive without fuel between the last station before `span` and the first one after it. */
export function findFuelGapAcross(course: Course, span: CourseSpan): ReturnType<typeof findLongestFuelGap> {
  const stations = course.services
    .filter(({ category }) => category === 'fuel')
    .sort((first, second) => first.startM - second.startM);
  const originM = stations.findLast(({ startM }) => startM <= span.startM)?.startM ?? 0;
  const endM = stations.find(({ startM }) => startM >= span.endM)?.startM ?? course.lengthM;
  return findLongestFuelGap([course.stops[0]!, course.stops.at(-1)!], {
    ...toCourseRoute(course),
    distanceM: endM - originM,
    services: stations
      .filter(({ startM }) => startM >= originM && startM <= endM)
      .map((station) => ({ poiId: '', ...station, town: null, routeDistanceM: station.startM - originM })),
  });
}
