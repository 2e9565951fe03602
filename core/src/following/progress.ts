import type { LatLon } from '../api/common';
import { measureBearingDeg, measureDistanceM, toLatLon } from '../geo/distance';
import { interpolatePosition } from '../geo/line-steps';
import type { Course, CourseMarker } from './course';
import { interpolateTotal } from './course-index';
import type { CoursePosition } from './matcher';

const ARRIVAL_RADIUS_M = 60;

export interface MarkerDistance {
  name: string;
  distanceM: number;
}

export interface Progress {
  alongM: number;
  /** The matched point of the course, on the edge `edgeIndex`. */
  coursePoint: LatLon;
  edgeIndex: number;
  remainingM: number;
  /** Leaves out unrouted parts. Null when nothing that remains has a time. */
  remainingS: number | null;
  /** The part of `remainingM` that is straight lines. */
  unroutedM: number;
  nextStop: MarkerDistance | null;
  fuelAhead: MarkerDistance | null;
  fuelBehind: MarkerDistance | null;
  /** The way back to the course, while off it. */
  offRoute: { distanceM: number; bearingDeg: number } | null;
  /** On an unrouted part, the bearing to its end. */
  directBearingDeg: number | null;
  hasArrived: boolean;
}

/** With `hadArrived`, driving on past the end, as into a campground, is not leaving the route. */
export function computeProgress(
  course: Course,
  position: CoursePosition,
  fix: LatLon,
  hadArrived = false,
): Progress {
  const { edgeIndex, from, to, fraction, alongM } = position;
  const end = toLatLon(to);
  const coursePoint = toLatLon(interpolatePosition(from, to, fraction));
  const getRemainder = (totals: number[]): number =>
    (totals.at(-1) ?? 0) - interpolateTotal(totals, position);

  // Nobody can be expected to stay on a straight unrouted line, so there distances run directly to its end.
  const isUnrouted = course.unroutedDistancesM[edgeIndex] !== course.unroutedDistancesM[edgeIndex + 1];
  const detourM = isUnrouted
    ? measureDistanceM(fix, end) - ((course.distancesM[edgeIndex + 1] ?? 0) - alongM)
    : 0;
  const remainingM = Math.max(0, course.lengthM - alongM + detourM);
  const isAtEnd = remainingM <= ARRIVAL_RADIUS_M;
  const isOffRoute = position.isOffRoute && !isUnrouted && !(hadArrived && isAtEnd);
  const measureTo = (marker: CourseMarker | undefined, extraM = 0): MarkerDistance | null =>
    marker ? { name: marker.name, distanceM: Math.abs(marker.alongM - alongM) + extraM } : null;

  return {
    alongM,
    coursePoint,
    edgeIndex,
    remainingM,
    remainingS: getRemainder(course.durationsS) || null,
    unroutedM: getRemainder(course.unroutedDistancesM) + detourM,
    nextStop: measureTo(
      course.stops.find(
        (stop) =>
          stop.alongM > 0 && stop.alongM >= alongM && stop.alongM - alongM + detourM > ARRIVAL_RADIUS_M,
      ) ?? course.stops.at(-1),
      detourM,
    ),
    fuelAhead: measureTo(course.fuelStops.find((stop) => stop.alongM >= alongM)),
    fuelBehind: measureTo(course.fuelStops.findLast((stop) => stop.alongM < alongM)),
    offRoute: isOffRoute
      ? { distanceM: measureDistanceM(fix, coursePoint), bearingDeg: measureBearingDeg(fix, coursePoint) }
      : null,
    directBearingDeg: isUnrouted ? measureBearingDeg(fix, end) : null,
    hasArrived: isAtEnd && !isOffRoute,
  };
}
