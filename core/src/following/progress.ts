import type { LatLon } from '../api/common';
import type { RouteSegment } from '../api/routing';
import { getDaylight } from '../geo/daylight';
import { measureBearingDeg, measureDistanceM, toLatLon } from '../geo/distance';
import { getStopRole } from '../routing/plan-days';
import {
  type Course,
  type CourseService,
  type CourseStop,
  findEdgePosition,
  getCoursePosition,
  interpolateTotal,
  isNamedStop,
} from './course';
import type { CourseMatch } from './matcher';

/** 30 km/h over the straight distance to or from the line. */
const ACCESS_SPEED_MPS = 30 / 3.6;
/** A drive with more unrouted distance than this has no time. */
const MAX_TIMED_UNROUTED_M = 5_000;
const AT_STOP_RADIUS_M = 400;
/** A bypassed stop is announced for this distance. */
const BYPASS_NOTICE_M = 3_000;

export interface Drive {
  distanceM: number;
  /** Null when the course has no times there. */
  durationS: number | null;
}

export interface StopDrive extends Drive {
  stop: CourseStop;
}

/** Where distances are measured from. */
export interface DriveOrigin extends Pick<CourseMatch, 'alongM' | 'accessM' | 'edgeIndex' | 'fraction'> {
  point: LatLon;
}

export interface Progress extends DriveOrigin {
  /** May be a shaping point, which `nextStop` never is. */
  nextStopIndex: number;
  nextStop: StopDrive;
  /** The next overnight stop, or else the destination. */
  dayEnd: StopDrive;
  destination: StopDrive;
  /** The part of the distance to the destination that is straight lines. */
  unroutedM: number;
  /** The last named stop that was passed, or the start. */
  previousStop: CourseStop;
  isAtPreviousStop: boolean;
  /** `previousStop` has just been passed without being reached. */
  hasBypassedStop: boolean;
  road: RouteSegment | null;
  fuelAhead: (Drive & { name: string }) | null;
  fuelBehind: (Drive & { name: string }) | null;
  /** The distance and bearing to the course, while off route. */
  offRoute: { distanceM: number; bearingDeg: number } | null;
  isWrongWay: boolean;
  /** On an unrouted part, the bearing to its end. */
  directBearingDeg: number | null;
  hasArrived: boolean;
}

/** From `origin` to the line, along it to `targetM`, and `offsetM` away from it. */
export function measureDrive(course: Course, origin: DriveOrigin, targetM: number, offsetM = 0): Drive {
  const target = findEdgePosition(course, targetM);
  const measureTotal = (totals: number[]): number =>
    Math.abs(interpolateTotal(totals, target) - interpolateTotal(totals, origin));
  const unroutedM = measureTotal(course.unroutedDistancesM);
  const accessM = origin.accessM + offsetM;
  const lineM = Math.abs(targetM - origin.alongM);
  const lineS = measureTotal(course.durationsS);
  const isTimed = unroutedM <= MAX_TIMED_UNROUTED_M && (lineM < 1 ? course.durationsS.at(-1)! : lineS) > 0;
  return {
    distanceM: Math.max(0, lineM + accessM),
    durationS: isTimed ? lineS + (accessM + unroutedM) / ACCESS_SPEED_MPS : null,
  };
}

export function measureServiceDrive(course: Course, origin: DriveOrigin, service: CourseService): Drive {
  const directM = measureDistanceM(origin.point, service);
  // A traveller on the side road to a service does not return to the line first.
  return origin.accessM > 0 && directM < Math.max(origin.accessM, service.offsetM)
    ? { distanceM: directM, durationS: directM / ACCESS_SPEED_MPS }
    : measureDrive(course, origin, service.startM, service.offsetM);
}

function findNearestFuel(course: Course, origin: DriveOrigin, isAhead: boolean): Progress['fuelAhead'] {
  let nearest: CourseService | undefined;
  let nearestM = Infinity;
  for (const service of course.services) {
    if (service.category !== 'fuel' || service.startM >= origin.alongM !== isAhead) continue;
    const distanceM = Math.abs(service.startM - origin.alongM) + service.offsetM;
    if (distanceM >= nearestM) continue;
    nearest = service;
    nearestM = distanceM;
  }
  return nearest ? { name: nearest.name, ...measureServiceDrive(course, origin, nearest) } : null;
}

export function computeProgress(course: Course, match: CourseMatch, { lat, lon }: LatLon): Progress {
  const { stops, unroutedDistancesM } = course;
  const { alongM, accessM, edgeIndex, fraction, nextStopIndex, isUnrouted } = match;
  const { bypass, hasArrived } = match.state;
  const point = { lat, lon };
  const origin = { alongM, accessM, edgeIndex, fraction, point };
  function measureToStop(matches: (stop: CourseStop) => boolean): StopDrive {
    const stop = stops.find((other, index) => index >= nextStopIndex && matches(other)) ?? stops.at(-1)!;
    return { stop, ...measureDrive(course, origin, stop.alongM) };
  }
  const previousIndex = stops.findLastIndex((stop, index) => index < nextStopIndex && isNamedStop(stop));
  const previousStop = stops[previousIndex]!;
  const isAtPreviousStop = measureDistanceM(point, previousStop) <= AT_STOP_RADIUS_M;
  const isOffRoute =
    match.isOffLine && !isUnrouted && !hasArrived && !(isAtPreviousStop && previousIndex > 0);

  return {
    ...origin,
    nextStopIndex,
    nextStop: measureToStop(isNamedStop),
    dayEnd: measureToStop((stop) => getStopRole(stop) === 'overnight'),
    destination: measureToStop((stop) => stop === stops.at(-1)),
    unroutedM:
      unroutedDistancesM.at(-1)! - interpolateTotal(unroutedDistancesM, match) + (isUnrouted ? accessM : 0),
    previousStop,
    isAtPreviousStop,
    hasBypassedStop:
      bypass !== null &&
      bypass.stopIndex <= previousIndex &&
      !isAtPreviousStop &&
      alongM - bypass.alongM < BYPASS_NOTICE_M,
    road: match.isOffLine
      ? null
      : (course.roads.find((road) => road.endM >= alongM && road.startM <= alongM)?.segment ?? null),
    fuelAhead: findNearestFuel(course, origin, true),
    fuelBehind: findNearestFuel(course, origin, false),
    offRoute: isOffRoute
      ? {
          distanceM: accessM,
          bearingDeg: measureBearingDeg(point, toLatLon(getCoursePosition(course, match))),
        }
      : null,
    isWrongWay: match.isWrongWay && !hasArrived,
    directBearingDeg: isUnrouted
      ? measureBearingDeg(point, toLatLon(course.positions[edgeIndex + 1]!))
      : null,
    hasArrived,
  };
}

export interface Arrival {
  timeMs: number;
  /** On the day of arrival. Null during polar day or night. */
  sunsetMs: number | null;
  isAfterDark: boolean;
}

/** Null when `durationS` is. */
export function estimateArrival(point: LatLon, durationS: number | null, nowMs: number): Arrival | null {
  if (durationS === null) return null;
  const timeMs = nowMs + durationS * 1000;
  const daylight = getDaylight(point, timeMs);
  return {
    timeMs,
    sunsetMs: daylight?.sunsetMs ?? null,
    isAfterDark: daylight !== null && (timeMs > daylight.sunsetMs || timeMs < daylight.sunriseMs),
  };
}
