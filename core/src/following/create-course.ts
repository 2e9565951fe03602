import polyline from '@mapbox/polyline';
import type { LatLon, Position } from '../api/common';
import type { RouteWarning } from '../api/route-warnings';
import type { Route, RouteStop } from '../api/routing';
import type { VehicleFuelType } from '../api/vehicle';
import { measureDistanceM, toLatLon } from '../geo/distance';
import { sellsFuel } from '../routing/fuel';
import { createStop, type Plan } from '../routing/plan';
import { listPlanDays } from '../routing/plan-days';
import { getPlanLine, getPlanParts } from '../routing/plan-lines';
import { groupSegments } from '../routing/segments';
import { isCampMissing } from '../routing/split-days';
import { startTimeSlice } from '../scheduling/time-slice';
import type { TrackSummary } from '../trips/track-summary';
import type { Course, CourseSpan, CourseStop } from './course';

/** A section of a course. An unrouted part is a straight line that follows no road. */
interface CoursePart {
  positions: Position[];
  /** Defaults to the length of `positions`. */
  distanceM?: number;
  secondsPerMetre: number;
  isUnrouted: boolean;
}

type CourseLine = Pick<Course, 'positions' | 'distancesM' | 'durationsS' | 'unroutedDistancesM' | 'lengthM'>;

/** Checking the time slice costs as much as processing one edge. */
const SLICE_CHECK_INTERVAL = 500;
/** Segments and warnings round their distances separately. */
const ROUNDING_TOLERANCE_M = 20;

/** `spans` is parallel to `parts`. */
async function joinParts(parts: readonly CoursePart[]): Promise<{ line: CourseLine; spans: CourseSpan[] }> {
  const slice = startTimeSlice();
  const line = {
    positions: parts[0]?.positions.slice(0, 1) ?? [],
    distancesM: [0],
    durationsS: [0],
    unroutedDistancesM: [0],
  };
  const spans: CourseSpan[] = [];
  let [lengthM, durationS, unroutedM] = [0, 0, 0];
  for (const { positions, distanceM, secondsPerMetre, isUnrouted } of parts) {
    const startM = lengthM;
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
    spans.push({ startM, endM: lengthM });
  }
  return { line: { ...line, lengthM }, spans };
}

/** The road distances that `warning` covers. A warning about one road gives only its first pass, so this adds the later ones. */
function listWarningSpans(warning: RouteWarning, { segments }: Route): Course['warnings'] {
  const { roads, routeDistanceM = 0, trackId } = warning;
  if (roads)
    return roads.map((road) => ({
      startM: road.routeDistanceM,
      endM: road.routeDistanceM + road.distanceM,
      warning: { ...warning, roads: [road] },
    }));
  if (!trackId || warning.code === 'closure_avoided') return [];
  return groupSegments(segments, (segment) => segment.trackId === trackId)
    .filter(({ key }) => key)
    .map((group) => ({
      startM: Math.max(routeDistanceM, group.routeDistanceM),
      endM: group.routeDistanceM + group.distanceM,
      warning,
    }))
    .filter(({ startM, endM }) => endM > startM - ROUNDING_TOLERANCE_M);
}

/** "Current location" and "No camp found" describe a stop only while it is being planned. */
function getCourseLabel(stop: RouteStop, dayOrdinal = 1): string {
  if (stop.kind === 'location') return 'Starting point';
  return isCampMissing(stop) ? `End of day ${dayOrdinal}` : stop.label;
}

export async function createPlanCourse(plan: Plan, fuelType?: VehicleFuelType | null): Promise<Course> {
  const { route } = plan;
  const slice = startTimeSlice();
  const parts = getPlanParts(plan);
  const { line, spans } = await joinParts(
    parts.length === 0
      ? [{ positions: getPlanLine(plan), secondsPerMetre: 0, isUnrouted: true }]
      : parts.map(({ positions, distanceM, segment }) => ({
          positions,
          distanceM,
          secondsPerMetre: (segment?.durationS ?? 0) / (distanceM || 1),
          isUnrouted: !segment,
        })),
  );
  if (slice.isExpired()) await slice.yieldToEventLoop();

  const legEndsM = new Map(parts.map(({ legIndex }, index) => [legIndex, spans[index]!.endM]));
  const days = listPlanDays(plan);
  let alongM = 0;
  const stops = plan.stops.map((stop, stopIndex): CourseStop => {
    const dayOrdinal =
      days.length > 1 ? days.find((day) => day.endStopIndex >= stopIndex)?.ordinal : undefined;
    return {
      ...stop,
      label: getCourseLabel(stop, dayOrdinal),
      isShapingPoint: stop.isShapingPoint && stopIndex > 0 && stopIndex < plan.stops.length - 1,
      alongM: (alongM = legEndsM.get(stopIndex - 1) ?? alongM),
      dayOrdinal,
    };
  });

  const unroutedSpans = spans.filter((_span, index) => !parts[index]?.segment);
  /** A road distance excludes the unrouted parts before it. */
  const toAlongM = (routeDistanceM: number): number =>
    unroutedSpans.reduce(
      (sumM, { startM, endM }) => sumM + (startM <= sumM ? endM - startM : 0),
      routeDistanceM,
    );
  return {
    ...line,
    isRecorded: false,
    stops,
    roads: parts.flatMap(({ segment }, index) => (segment ? { ...spans[index]!, segment } : [])),
    services: (route?.services ?? [])
      .filter((service) => service.category !== 'fuel' || sellsFuel(service, fuelType))
      .map(({ lat, lon, name, category, poiId, offsetM, routeDistanceM }) => {
        const startM = toAlongM(routeDistanceM);
        return { lat, lon, name, category, poiId, offsetM, startM, endM: startM };
      }),
    warnings: (route?.warnings.flatMap((warning) => listWarningSpans(warning, route)) ?? []).map(
      ({ startM, endM, warning }) => ({ startM: toAlongM(startM), endM: toAlongM(endM - 1), warning }),
    ),
  };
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
  const { line } = await joinParts(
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
    { ...createStop('point', toLatLon(start), 'Start of track'), alongM: 0 },
    { ...createStop('point', toLatLon(end), 'End of track'), alongM: line.lengthM },
  ];
  return { ...line, isRecorded: true, stops, roads: [], services: [], warnings: [] };
}
