import type { Route, RouteSegment, RouteStop, RouteWarning } from '../api/routing';
import { sumDistanceM } from '../routing/segments';
import { type ClippedSegment, createDistanceMapper } from './clip-route';
import { findContainingZone, type PrivacyZone } from './privacy-zones';

export function redactServices(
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

/** The samples are spaced afresh, because their original spacing gives the route's whole length. */
export function redactElevationProfile(route: Route, parts: ClippedSegment[]): Route['elevationProfile'] {
  const mapDistanceM = createDistanceMapper(parts);
  const samples = route.elevationProfile.filter((sample) => mapDistanceM(sample.distanceM) !== null);
  const spacingM = sumDistanceM(parts.map((part) => part.segment)) / Math.max(1, samples.length - 1);
  return samples.map(({ elevationM }, index) => ({ distanceM: Math.round(index * spacingM), elevationM }));
}

/** `stops` and `segments` are what remains of `originalStops` and `route`; a visible stop is the same object in both. */
export function redactWarnings(
  route: Route,
  originalStops: RouteStop[],
  stops: RouteStop[],
  segments: RouteSegment[],
): RouteWarning[] {
  const visibleTrackIds = new Set(segments.map((segment) => segment.trackId));
  const visibleNames = new Set([...segments.map(({ name }) => name), ...stops.map(({ label }) => label)]);
  const hiddenNames = [
    ...new Set([...route.segments.map(({ name }) => name), ...originalStops.map(({ label }) => label)]),
  ].filter((name) => !visibleNames.has(name));
  return route.warnings.flatMap((warning) => {
    // A track that the route avoids has no position here, so it may lie in a zone.
    if (warning.trackId && !visibleTrackIds.has(warning.trackId)) return [];
    if (hiddenNames.some((name) => name && `${warning.title} ${warning.message}`.includes(name))) return [];
    const { stopIndex: originalIndex } = warning;
    if (originalIndex === undefined) return warning;
    const stopIndex = stops.findIndex((stop) => stop === originalStops[originalIndex]);
    return stopIndex < 0 ? [] : { ...warning, stopIndex };
  });
}
