import type { Position } from '../api/common';
import { type RouteWarning, WARNING_CODES, type WarningCode } from '../api/route-warnings';
import {
  type Route,
  type RouteLeg,
  type RouteSegment,
  type RouteService,
  SERVICE_RADIUS_M,
} from '../api/routing';
import { measureDistanceM, toLatLon } from '../geo/distance';
import { sumDistanceM, sumUnratedM } from './segments';

const OFFSET_TOLERANCE_M = 100;
const MAX_ELEVATION_INTERVAL_COUNT = 300;

/** A routed leg of an existing route. */
export interface LegSource {
  route: Route;
  legIndex: number;
}

/** Consecutive legs of one route. The offsets convert its leg indexes and distances to those of the joined route. */
interface LegRun {
  route: Route;
  firstLegIndex: number;
  legs: RouteLeg[];
  startM: number;
  endM: number;
  legOffset: number;
  distanceOffsetM: number;
}

function listRuns(sources: readonly (LegSource | null)[]): LegRun[] {
  const runs: LegRun[] = [];
  let joinedM = 0;
  for (const [index, source] of sources.entries()) {
    if (!source) continue;
    const { route, legIndex } = source;
    const previous = sources[index - 1];
    if (previous?.route !== route || previous.legIndex !== legIndex - 1) {
      const startM = sumDistanceM(route.legs.slice(0, legIndex));
      const offsets = { legOffset: index - legIndex, distanceOffsetM: joinedM - startM };
      runs.push({ route, firstLegIndex: legIndex, legs: [], startM, endM: startM, ...offsets });
    }
    const [run, leg] = [runs.at(-1)!, route.legs[legIndex]!];
    run.legs.push(leg);
    run.endM += leg.distanceM;
    joinedM += leg.distanceM;
  }
  return runs;
}

/** Unrouted legs have no length, so a service at either end of `run` can belong to another run. */
function sliceServices({ route, legs, startM, endM, distanceOffsetM }: LegRun): RouteService[] {
  const ends = [legs[0]!.startIndex, legs.at(-1)!.endIndex].map((index) =>
    toLatLon(route.geometry.coordinates[index]!),
  );
  const services = route.services.filter(
    (service) =>
      (service.routeDistanceM > startM && service.routeDistanceM < endM) ||
      ((service.routeDistanceM === startM || service.routeDistanceM === endM) &&
        ends.some((end) => measureDistanceM(end, service) < service.offsetM + OFFSET_TOLERANCE_M)),
  );
  return distanceOffsetM === 0
    ? services
    : services.map((service) => ({ ...service, routeDistanceM: service.routeDistanceM + distanceOffsetM }));
}

/** Two legs each list a service that is within SERVICE_RADIUS_M of the stop between them. */
function joinServices(runs: readonly LegRun[]): RouteService[] {
  let joined: RouteService[] = [];
  for (const run of runs) {
    const services = sliceServices(run);
    const isNearBoundary = ({ routeDistanceM }: RouteService): boolean =>
      Math.abs(routeDistanceM - run.startM - run.distanceOffsetM) <= 2 * SERVICE_RADIUS_M;
    const stop = toLatLon(run.route.geometry.coordinates[run.legs[0]!.startIndex]!);
    const earlierServices = joined.slice(joined.findLastIndex((service) => !isNearBoundary(service)) + 1);
    for (const later of services.filter(isNearBoundary)) {
      if (measureDistanceM(stop, later) > SERVICE_RADIUS_M) continue;
      const index = earlierServices.findLastIndex(
        ({ poiId, category }) => poiId === later.poiId && category === later.category,
      );
      const [earlier] = index < 0 ? [] : earlierServices.splice(index, 1);
      if (earlier && later.offsetM < earlier.offsetM) joined.splice(joined.lastIndexOf(earlier), 1);
      else if (earlier) services.splice(services.indexOf(later), 1);
    }
    joined = joined.concat(services);
  }
  return joined;
}

function sliceWarnings(run: LegRun): RouteWarning[] {
  const { route, firstLegIndex, legs, startM, endM, legOffset, distanceOffsetM } = run;
  return route.warnings.flatMap((warning): RouteWarning | [] => {
    const { routeDistanceM, stopIndex } = warning;
    // A warning of release 1.0 has no position, so it may apply to any leg.
    if (routeDistanceM === undefined) return warning;
    const moved = { ...warning, routeDistanceM: routeDistanceM + distanceOffsetM };
    if (stopIndex !== undefined) {
      const isInRun = stopIndex >= firstLegIndex && stopIndex <= firstLegIndex + legs.length;
      return isInRun ? { ...moved, stopIndex: stopIndex + legOffset } : [];
    }
    if (!warning.roads) return routeDistanceM >= startM && routeDistanceM < endM ? moved : [];
    const roads = warning.roads.flatMap((road) => {
      const fromM = Math.max(startM, road.routeDistanceM);
      const distanceM = Math.min(endM, road.routeDistanceM + road.distanceM) - fromM;
      if (distanceM < Math.min(1, road.distanceM) || fromM === endM) return [];
      const fords = road.fordCount && fromM > road.routeDistanceM ? { fordCount: 0 } : {};
      return { ...road, ...fords, routeDistanceM: fromM + distanceOffsetM, distanceM };
    });
    return roads[0]
      ? { ...warning, routeDistanceM: roads[0].routeDistanceM, distanceM: sumDistanceM(roads), roads }
      : [];
  });
}

function appendRoads(warning: RouteWarning, { roads: addedRoads = [] }: RouteWarning): void {
  for (const road of addedRoads) {
    const last = warning.roads!.at(-1)!;
    const isContinued =
      last.name === road.name &&
      last.isSurfaceInferred === road.isSurfaceInferred &&
      last.routeDistanceM + last.distanceM === road.routeDistanceM;
    if (!isContinued) warning.roads!.push(road);
    else last.distanceM += road.distanceM;
    if (isContinued && road.fordCount) last.fordCount = (last.fordCount ?? 0) + road.fordCount;
    warning.distanceM! += road.distanceM;
  }
}

const WARNING_KEY_FIELDS = [
  'code',
  'kind',
  'stopIndex',
  'roadName',
  'observedOn',
  'note',
  'closedDates',
  'condition',
  'conditionId',
  'message',
] as const;

function joinWarnings(runs: readonly LegRun[]): RouteWarning[] {
  const warnings = new Map<string, RouteWarning>();
  for (const warning of runs.flatMap(sliceWarnings)) {
    const key = JSON.stringify(WARNING_KEY_FIELDS.map((name) => warning[name]));
    const earlier = warnings.get(key);
    if (earlier) appendRoads(earlier, warning);
    else warnings.set(key, warning);
  }
  const getRank = ({ code }: RouteWarning): number => WARNING_CODES.indexOf(code as WarningCode);
  return [...warnings.values()].sort((first, second) => getRank(first) - getRank(second));
}

/** Spaces the samples evenly again, each with the height of the nearest sample of its source. */
function joinElevationProfiles(runs: readonly LegRun[], totalM: number): Route['elevationProfile'] {
  const sampleCount = Math.max(...runs.map(({ route }) => route.elevationProfile.length));
  const intervalCount = Math.min(MAX_ELEVATION_INTERVAL_COUNT, sampleCount - 1);
  if (intervalCount < 1 || totalM === 0) return [];
  let runIndex = 0;
  return Array.from({ length: intervalCount + 1 }, (_value, index) => {
    const distanceM = Math.round((totalM * index) / intervalCount);
    while (distanceM > runs[runIndex]!.endM + runs[runIndex]!.distanceOffsetM) runIndex++;
    const { route, distanceOffsetM } = runs[runIndex]!;
    const fraction = (distanceM - distanceOffsetM) / route.distanceM;
    const sample = route.elevationProfile[Math.round(fraction * (route.elevationProfile.length - 1))];
    return { distanceM, elevationM: sample?.elevationM ?? null };
  });
}

/** One route with a leg for each of `sources`, where null is an unrouted leg. Null when every leg is unrouted. */
export function joinLegs(sources: readonly (LegSource | null)[]): Route | null {
  const runs = listRuns(sources);
  const [firstRun] = runs;
  if (!firstRun) return null;
  if ([sources, firstRun.route.legs].every(({ length }) => length === firstRun.legs.length))
    return firstRun.route;

  const lines: Position[][] = [];
  const legs: RouteLeg[] = [];
  const segments: RouteSegment[] = [];
  const totals = { distanceM: 0, durationS: 0, unsealedM: 0, unreportedM: 0 };
  let positionCount = 0;
  function appendUnroutedLegs(legCount: number): void {
    const index = Math.max(0, positionCount - 1);
    const figures = { distanceM: 0, durationS: 0, unsealedM: 0, startGapM: 0, endGapM: 0 };
    while (legs.length < legCount)
      legs.push({ ...figures, startIndex: index, endIndex: index, isUnrouted: true });
  }

  for (const { route, firstLegIndex, legs: runLegs, legOffset } of runs) {
    appendUnroutedLegs(firstLegIndex + legOffset);
    const { coordinates } = route.geometry;
    const { startIndex } = runLegs[0]!;
    const firstIndex = startIndex + Number(lines.at(-1)?.at(-1)?.join() === coordinates[startIndex]?.join());
    const indexOffset = positionCount - firstIndex;
    lines.push(coordinates.slice(firstIndex, runLegs.at(-1)!.endIndex + 1));
    positionCount += lines.at(-1)!.length;
    for (const leg of runLegs) {
      legs.push({ ...leg, startIndex: leg.startIndex + indexOffset, endIndex: leg.endIndex + indexOffset });
      totals.distanceM += leg.distanceM;
      totals.durationS += leg.durationS;
      totals.unsealedM += leg.unsealedM;
      totals.unreportedM += leg.unreportedM ?? Math.min(leg.unsealedM, route.unreportedM);
    }
    for (const segment of route.segments) {
      if (segment.legIndex < firstLegIndex) continue;
      if (segment.legIndex >= firstLegIndex + runLegs.length) break;
      segments.push({
        ...segment,
        legIndex: segment.legIndex + legOffset,
        startIndex: segment.startIndex + indexOffset,
        endIndex: segment.endIndex + indexOffset,
      });
    }
  }
  appendUnroutedLegs(sources.length);
  // A LineString needs two positions.
  if (positionCount === 1) lines.push(lines[0]!);
  const deviceData = runs.find(({ route }) => route.deviceData)?.route.deviceData;
  return {
    ...totals,
    geometry: { type: 'LineString', coordinates: lines[0]!.concat(...lines.slice(1)) },
    legs,
    segments,
    warnings: joinWarnings(runs),
    services: joinServices(runs),
    elevationProfile: joinElevationProfiles(runs, totals.distanceM),
    unratedM: sumUnratedM(segments),
    ...(deviceData && { deviceData }),
  };
}
