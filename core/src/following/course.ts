import type { LatLon, Position } from '../api/common';
import type { RouteWarning } from '../api/route-warnings';
import type { Route, RouteSegment, RouteService, RouteStop } from '../api/routing';
import { toLatLon } from '../geo/distance';
import { interpolatePosition } from '../geo/line-steps';
import { getStopRole } from '../routing/plan-days';

/** Distances from the start of a course. They are equal for a point. */
export interface CourseSpan {
  startM: number;
  endM: number;
}

export interface CourseStop extends RouteStop {
  alongM: number;
  /** The day of the plan that reaches it. Absent without nights, and in reverse. */
  dayOrdinal?: number;
  /** A shaping point where a detour left the course. */
  isDetourStart?: boolean;
}

/** One pass of a place that is `offsetM` from the line. */
export interface CourseService
  extends CourseSpan, Pick<RouteService, 'lat' | 'lon' | 'name' | 'category' | 'offsetM'> {
  poiId?: string;
  /** A camp whose value for one of the traveller's filters is unknown. */
  isUnconfirmed?: boolean;
}

/** A plan or a recorded track as one line. The number arrays hold running totals at each of `positions`. */
export interface Course {
  positions: Position[];
  distancesM: number[];
  durationsS: number[];
  unroutedDistancesM: number[];
  lengthM: number;
  /** A recorded track can pass a point twice between two stops. A routed leg cannot. */
  isRecorded: boolean;
  /** In travel order, from the start to the destination. */
  stops: CourseStop[];
  roads: (CourseSpan & { segment: RouteSegment })[];
  services: CourseService[];
  warnings: (CourseSpan & { warning: RouteWarning })[];
}

export interface EdgePosition {
  edgeIndex: number;
  /** From 0 at the edge's start to 1 at its end. */
  fraction: number;
}

/** Exceeds the floating-point error of a running total. */
export const EPSILON_M = 0.01;

/** False for a shaping point, which is never announced. */
export function isNamedStop(stop: CourseStop): boolean {
  return getStopRole(stop) !== 'shaping';
}

export function interpolateTotal(totals: readonly number[], { edgeIndex, fraction }: EdgePosition): number {
  const start = totals[edgeIndex] ?? 0;
  return start + ((totals[edgeIndex + 1] ?? start) - start) * fraction;
}

/** Clamps `alongM` to the course. */
export function findEdgePosition({ distancesM }: Course, alongM: number): EdgePosition {
  let low = 0;
  for (let high = distancesM.length - 2; low < high;) {
    const middle = (low + high + 1) >> 1;
    if (distancesM[middle]! <= alongM) low = middle;
    else high = middle - 1;
  }
  const fraction = (alongM - distancesM[low]!) / (distancesM[low + 1]! - distancesM[low]! || 1);
  return { edgeIndex: low, fraction: Math.max(0, Math.min(1, fraction)) };
}

export function getCoursePosition({ positions }: Course, { edgeIndex, fraction }: EdgePosition): Position {
  return interpolatePosition(positions[edgeIndex]!, positions[edgeIndex + 1]!, fraction);
}

export function getCoursePoint(course: Course, alongM: number): LatLon {
  return toLatLon(getCoursePosition(course, findEdgePosition(course, alongM)));
}

export function isUnroutedEdge({ unroutedDistancesM }: Course, edgeIndex: number): boolean {
  return unroutedDistancesM[edgeIndex + 1]! - unroutedDistancesM[edgeIndex]! > EPSILON_M;
}

export function sliceCourseLine(course: Course, { startM, endM }: CourseSpan): Position[] {
  const [start, end] = [findEdgePosition(course, startM), findEdgePosition(course, endM)];
  return [getCoursePosition(course, start)].concat(
    course.positions.slice(start.edgeIndex + 1, end.edgeIndex + 1),
    [getCoursePosition(course, end)],
  );
}

export function reverseCourse(course: Course): Course {
  const { lengthM } = course;
  function reverseTotals(totals: number[]): number[] {
    const sum = totals.at(-1) ?? 0;
    return totals.map((total) => sum - total).reverse();
  }
  const reverseSpans = <Span extends CourseSpan>(spans: Span[]): Span[] =>
    spans.map((span) => ({ ...span, startM: lengthM - span.endM, endM: lengthM - span.startM })).reverse();
  return {
    ...course,
    positions: course.positions.slice().reverse(),
    distancesM: reverseTotals(course.distancesM),
    durationsS: reverseTotals(course.durationsS),
    unroutedDistancesM: reverseTotals(course.unroutedDistancesM),
    stops: course.stops
      .map(({ dayOrdinal, ...stop }) => ({ ...stop, alongM: lengthM - stop.alongM }))
      .reverse(),
    roads: reverseSpans(course.roads),
    services: reverseSpans(course.services),
    warnings: reverseSpans(course.warnings),
  };
}

/** The course as a route, whose road distances equal distances along the course. */
export function toCourseRoute(course: Course): Route {
  const { lengthM, positions, isRecorded } = course;
  const segments: RouteSegment[] = [];
  let legIndex = 0;
  function appendSegment({ startM, endM }: CourseSpan, segment?: RouteSegment): void {
    if (endM - startM <= EPSILON_M) return;
    // Conditions are merged within a leg, so a closure on the way in and out must not enclose its stop.
    while ((course.stops[legIndex + 1]?.alongM ?? Infinity) <= startM + EPSILON_M) legIndex++;
    const startIndex = findEdgePosition(course, startM + EPSILON_M).edgeIndex;
    segments.push({
      ...{ name: null, trackId: null, surface: 'unsealed', isSurfaceInferred: true, isFerry: false },
      ...segment,
      legIndex,
      distanceM: endM - startM,
      durationS: 0,
      startIndex,
      // An unrouted line follows no road, so it has a length and no geometry.
      endIndex: segment || isRecorded ? findEdgePosition(course, endM - EPSILON_M).edgeIndex + 1 : startIndex,
    });
  }
  let previousEndM = 0;
  for (const road of course.roads) {
    appendSegment({ startM: previousEndM, endM: road.startM });
    appendSegment(road, road.segment);
    previousEndM = road.endM;
  }
  appendSegment({ startM: previousEndM, endM: lengthM });
  const totals = { distanceM: lengthM, durationS: course.durationsS.at(-1) ?? 0, unsealedM: 0 };
  return {
    ...totals,
    geometry: { type: 'LineString', coordinates: positions },
    legs: [{ ...totals, startGapM: 0, endGapM: 0, startIndex: 0, endIndex: positions.length - 1 }],
    segments,
    warnings: course.warnings.map(({ warning }) => warning),
    services: [],
    elevationProfile: [],
    unreportedM: 0,
  };
}
