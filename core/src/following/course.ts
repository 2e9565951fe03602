import polyline from '@mapbox/polyline';
import type { LatLon, Position } from '../api/common';
import type { VehicleFuelType } from '../api/vehicle';
import { measureDistanceM, toLatLon } from '../geo/distance';
import { sellsFuel } from '../routing/fuel';
import type { Plan } from '../routing/plan';
import { getPlanLine, getPlanParts } from '../routing/plan-lines';
import { startTimeSlice } from '../scheduling/time-slice';
import type { TrackSummary } from '../trips/track-summary';

/** A stretch of a course. An unrouted part is a straight line that says nothing about where to drive. */
interface CoursePart {
  positions: Position[];
  /** Defaults to the length of `positions`. */
  distanceM?: number;
  secondsPerMetre: number;
  isUnrouted: boolean;
}

/** A stop or a fuel station, `alongM` from the start of the course. */
export interface CourseMarker extends LatLon {
  name: string;
  alongM: number;
}

/** A plan or a recorded track as one line. The arrays hold running totals at each of `positions`. */
export interface Course {
  positions: Position[];
  distancesM: number[];
  durationsS: number[];
  unroutedDistancesM: number[];
  lengthM: number;
  /** In travel order, from the start to the destination. */
  stops: CourseMarker[];
  fuelStops: CourseMarker[];
}

/** Reading the clock costs as much as an edge does. */
const SLICE_CHECK_INTERVAL = 500;

async function joinParts(parts: readonly CoursePart[]): Promise<Omit<Course, 'stops' | 'fuelStops'>> {
  const slice = startTimeSlice();
  const line = {
    positions: parts[0]?.positions.slice(0, 1) ?? [],
    distancesM: [0],
    durationsS: [0],
    unroutedDistancesM: [0],
  };
  let [lengthM, durationS, unroutedM] = [0, 0, 0];
  for (const { positions, distanceM, secondsPerMetre, isUnrouted } of parts) {
    const edgeLengthsM: number[] = [];
    let lineLengthM = 0;
    let from: LatLon | undefined;
    for (const { 0: lon, 1: lat } of positions) {
      if (edgeLengthsM.length % SLICE_CHECK_INTERVAL === 0 && slice.isExpired())
        await slice.yieldToEventLoop();
      const to = { lat, lon };
      const edgeM = from ? measureDistanceM(from, to) : 0;
      edgeLengthsM.push(edgeM);
      lineLengthM += edgeM;
      from = to;
    }
    // A simplified line is shorter than its road.
    const scale = (distanceM ?? lineLengthM) / (lineLengthM || 1);
    for (let index = 1; index < positions.length; index++) {
      const stepM = (edgeLengthsM[index] as number) * scale;
      line.positions.push(positions[index] as Position);
      line.distancesM.push((lengthM += stepM));
      line.durationsS.push((durationS += stepM * secondsPerMetre));
      line.unroutedDistancesM.push((unroutedM += isUnrouted ? stepM : 0));
    }
  }
  return { ...line, lengthM };
}

export async function createPlanCourse(plan: Plan, fuelType?: VehicleFuelType | null): Promise<Course> {
  const parts = getPlanParts(plan);
  const line = await joinParts(
    parts.length === 0
      ? [{ positions: getPlanLine(plan), secondsPerMetre: 0, isUnrouted: true }]
      : parts.map(({ positions, distanceM, segment }) => ({
          positions,
          distanceM,
          secondsPerMetre: (segment?.durationS ?? 0) / (distanceM || 1),
          isUnrouted: !segment,
        })),
  );
  const stops = plan.stops.map(({ lat, lon, kind, label }, stopIndex) => ({
    lat,
    lon,
    // "Current location" was true only when the plan was made.
    name: kind === 'location' ? 'Starting point' : label,
    alongM: parts.reduce((sum, part) => sum + (part.legIndex < stopIndex ? part.distanceM : 0), 0),
  }));
  const fuelStops = (plan.route?.services ?? [])
    .filter((service) => sellsFuel(service, fuelType))
    .map(({ lat, lon, name, routeDistanceM }) => {
      // routeDistanceM leaves out unrouted parts.
      let [roadM, unroutedM] = [0, 0];
      for (const { segment, distanceM } of parts) {
        if (!segment) unroutedM += distanceM;
        else if ((roadM += distanceM) >= routeDistanceM) break;
      }
      return { lat, lon, name, alongM: routeDistanceM + unroutedM };
    });
  return { ...line, stops, fuelStops: fuelStops.sort((first, second) => first.alongM - second.alongM) };
}

/** A compact copy of a track. `secondsPerMetre` is its pace while moving, or 0 when it has no times. */
export function createTrackSnapshot({ lines, statistics }: TrackSummary): {
  polylines: string[];
  secondsPerMetre: number;
} {
  return {
    polylines: lines.map((coordinates) => polyline.fromGeoJSON({ type: 'LineString', coordinates })),
    secondsPerMetre:
      statistics.movingDistanceM > 0 ? statistics.movingDurationS / statistics.movingDistanceM : 0,
  };
}

/** The gap that a pause left between two of `lines` is unrouted. */
export async function createTrackCourse(
  lines: readonly Position[][],
  secondsPerMetre: number,
): Promise<Course> {
  const line = await joinParts(
    lines.flatMap((positions, index) => [
      {
        positions: [...(lines[index - 1]?.slice(-1) ?? []), ...positions.slice(0, 1)],
        secondsPerMetre: 0,
        isUnrouted: true,
      },
      { positions, secondsPerMetre, isUnrouted: false },
    ]),
  );
  const [start = [0, 0], end = start] = [line.positions[0], line.positions.at(-1)];
  const stops = [
    { ...toLatLon(start), name: 'Start of track', alongM: 0 },
    { ...toLatLon(end), name: 'End of track', alongM: line.lengthM },
  ];
  return { ...line, stops, fuelStops: [] };
}

export function reverseCourse(course: Course): Course {
  const reverseTotals = (totals: number[]): number[] =>
    totals.map((total) => (totals.at(-1) ?? 0) - total).reverse();
  const reverseMarkers = (markers: CourseMarker[]): CourseMarker[] =>
    markers.map((marker) => ({ ...marker, alongM: course.lengthM - marker.alongM })).reverse();
  return {
    positions: [...course.positions].reverse(),
    distancesM: reverseTotals(course.distancesM),
    durationsS: reverseTotals(course.durationsS),
    unroutedDistancesM: reverseTotals(course.unroutedDistancesM),
    lengthM: course.lengthM,
    stops: reverseMarkers(course.stops),
    fuelStops: reverseMarkers(course.fuelStops),
  };
}
