import type { LatLon, Position } from '../api/common';
import type { Route, RouteLeg, RouteSegment, RouteStop } from '../api/routing';
import { measureBearingDeg, offsetPoint, toLatLon } from '../geo/distance';
import { createStop, type Plan } from '../routing/plan';
import { sumDistanceM, sumSegments, sumUnratedM } from '../routing/segments';
import { omitDerivedText } from '../routing/warning-text';
import { type ClippedSegment, clipRoute, createDistanceMapper } from './clip-route';
import { findContainingZone, findVisibleRanges, type PrivacyZone, ZONE_RADIUS_M } from './privacy-zones';
import { redactWarnings } from './redact-warnings';

const HIDDEN_STOP_LABEL = 'Private location';
const EDGE_STEP_M = 100;

interface VisibleLeg {
  originalIndex: number;
  from: RouteStop;
  to: RouteStop;
  /** Absent for a leg after the end of the route. */
  original: RouteLeg | undefined;
  segments: RouteSegment[];
}

/** Keeps only the stop's role in the plan. */
function anonymizeStop({ nightCount, profile, isShapingPoint }: RouteStop, point: LatLon): RouteStop {
  return { ...createStop('point', point, HIDDEN_STOP_LABEL), nightCount, profile, isShapingPoint };
}

/** Replaces a hidden stop with a point that derives only from public data: the visible road, or the zone's centre. */
function redactStop(
  stop: RouteStop,
  roadPosition: Position | undefined,
  neighbour: LatLon,
  zones: readonly PrivacyZone[],
): RouteStop {
  const zone = findContainingZone(zones, stop);
  if (!zone) return stop;
  const bearingDeg = measureBearingDeg(zone, findContainingZone(zones, neighbour) ?? neighbour);
  let point = roadPosition ? toLatLon(roadPosition) : zone;
  for (
    let distanceM = ZONE_RADIUS_M + EDGE_STEP_M;
    findContainingZone(zones, point);
    distanceM += EDGE_STEP_M
  ) {
    point = offsetPoint(zone, distanceM, bearingDeg);
  }
  return anonymizeStop(stop, point);
}

/** Omits each leg that has two hidden stops and no visible road, and renumbers the rest. */
function listVisibleLegs(
  { stops, route }: Plan,
  segments: RouteSegment[],
  zones: readonly PrivacyZone[],
): VisibleLeg[] {
  return stops
    .flatMap((from, legIndex) => {
      const to = stops[legIndex + 1];
      const legSegments = segments.filter((segment) => segment.legIndex === legIndex);
      const isHidden =
        legSegments.length === 0 && [from, to].every((stop) => stop && findContainingZone(zones, stop));
      return to && !isHidden
        ? { originalIndex: legIndex, from, to, original: route?.legs[legIndex], segments: legSegments }
        : [];
    })
    .map((leg, legIndex) => ({
      ...leg,
      segments: leg.segments.map((segment) => ({ ...segment, legIndex })),
    }));
}

function createRouteLegs(legs: VisibleLeg[], zones: readonly PrivacyZone[]): RouteLeg[] {
  let endIndex = 0;
  return legs.flatMap(({ from, to, original, segments }) => {
    if (!original) return [];
    const startIndex = segments[0]?.startIndex ?? endIndex;
    endIndex = segments.at(-1)?.endIndex ?? endIndex;
    return {
      ...(original.isUnrouted && { isUnrouted: true }),
      ...sumSegments(segments),
      startGapM: findContainingZone(zones, from) ? 0 : original.startGapM,
      endGapM: findContainingZone(zones, to) ? 0 : original.endGapM,
      startIndex,
      endIndex,
    };
  });
}

/** A stop of the clipped plan takes the nights of the omitted stops beside it, so that later days keep their numbers. */
function mergeNights(stop: RouteStop, originalStops: readonly RouteStop[]): RouteStop {
  const nightCount = originalStops.reduce((sum, original) => sum + (original.nightCount ?? 0), 0);
  return originalStops.length > 1 && nightCount > 0 ? { ...stop, nightCount } : stop;
}

function touchesZones({ stops, route }: Plan, zones: readonly PrivacyZone[]): boolean {
  const points = route?.geometry.coordinates.map(toLatLon) ?? [];
  const [start, end] = findVisibleRanges(points, zones)[0] ?? [0, 0];
  return end - start < points.length || stops.some((stop) => findContainingZone(zones, stop));
}

function clipPlan(plan: Plan, zones: readonly PrivacyZone[]): Plan | null {
  const { route } = plan;
  const { coordinates = [], parts = [] } = route ? clipRoute(route, zones) : {};
  const legs = listVisibleLegs(
    plan,
    parts.map((part) => part.segment),
    zones,
  );
  const getRoadStart = (leg?: VisibleLeg): Position | undefined =>
    coordinates[leg?.segments[0]?.startIndex ?? -1];
  const stops = legs
    .flatMap((leg, index) => {
      const roadEnd = coordinates[leg.segments.at(-1)?.endIndex ?? -1] ?? getRoadStart(legs[index + 1]);
      const to = redactStop(leg.to, roadEnd, leg.from, zones);
      return index === 0 ? [redactStop(leg.from, getRoadStart(leg), leg.to, zones), to] : [to];
    })
    .map((stop, index) =>
      mergeNights(
        stop,
        plan.stops.slice(
          (legs[index - 1]?.originalIndex ?? -1) + 1,
          (legs[index]?.originalIndex ?? Infinity) + 1,
        ),
      ),
    );
  if (stops.length === 0) return null;

  const segments = legs.flatMap((leg) => leg.segments);
  const allowedClosureIds = plan.allowedClosureIds.filter((id) =>
    segments.some(({ trackId }) => trackId === id),
  );
  if (!route || segments.length === 0) return { ...plan, stops, allowedClosureIds, route: null };
  const totals = sumSegments(segments);
  const stopIndexes = plan.stops.map((stop) => stops.indexOf(stop));
  return {
    ...plan,
    stops,
    allowedClosureIds,
    route: {
      ...totals,
      geometry: { type: 'LineString', coordinates },
      legs: createRouteLegs(legs, zones),
      segments,
      warnings: redactWarnings(route.warnings, { parts, stopIndexes }, zones),
      services: redactServices(route, parts, zones),
      elevationProfile: redactElevationProfile(route, parts),
      unreportedM: Math.min(route.unreportedM, totals.unsealedM),
      ...(route.unratedM !== undefined && { unratedM: sumUnratedM(segments) }),
    },
  };
}

function redactServices(
  route: Route,
  parts: ClippedSegment[],
  zones: readonly PrivacyZone[],
): Route['services'] {
  const mapDistanceM = createDistanceMapper(parts);
  const lengthM = sumDistanceM(route.segments);
  return [...route.services]
    .sort((first, second) => first.routeDistanceM - second.routeDistanceM)
    .flatMap((service) => {
      const routeDistanceM = mapDistanceM(Math.min(lengthM, service.routeDistanceM));
      return routeDistanceM === null || findContainingZone(zones, service)
        ? []
        : { ...service, routeDistanceM };
    });
}

/** The samples are respaced, because their original spacing gives the route's whole length. */
function redactElevationProfile(route: Route, parts: ClippedSegment[]): Route['elevationProfile'] {
  const mapDistanceM = createDistanceMapper(parts);
  const samples = route.elevationProfile.filter((sample) => mapDistanceM(sample.distanceM) !== null);
  const spacingM = sumDistanceM(parts.map((part) => part.segment)) / Math.max(1, samples.length - 1);
  return samples.map(({ elevationM }, index) => ({ distanceM: Math.round(index * spacingM), elevationM }));
}

/**
 * Returns a valid plan that holds nothing from inside `zones`, or null when the whole plan lies inside them. The
 * roads that its owner avoids are always private, as is the time when their device last had a signal.
 */
export function redactPlan(
  plan: Plan,
  zones: readonly PrivacyZone[],
  privateWaypointIds?: ReadonlySet<string>,
): Plan | null {
  const stops = plan.stops.map((stop) =>
    privateWaypointIds?.has(stop.refId ?? '') ? anonymizeStop(stop, stop) : stop,
  );
  const publicPlan = { ...plan, stops, avoidedStretches: [] };
  if (plan.route) {
    const { deviceData, warnings, ...route } = plan.route;
    publicPlan.route = { ...route, warnings: warnings.filter(({ kind }) => kind !== 'avoided_stretch') };
  }
  return touchesZones(publicPlan, zones) ? clipPlan(publicPlan, zones) : publicPlan;
}

/** Also removes the number of days until a seasonal closure, from which the date follows. */
export function redactDates({ route, ...plan }: Plan): Plan {
  const warnings = (route?.warnings ?? []).map(({ openDayCount, drivingTimeS, ...warning }) => {
    // Release 1.0 stored that number in the text.
    if (warning.code === 'seasonal_closure' && !warning.roadName) return { code: warning.code };
    return warning.kind === 'closing_soon' ? { ...omitDerivedText(warning), kind: 'dates' } : warning;
  });
  return { ...plan, departureDate: null, route: route && { ...route, warnings } };
}
