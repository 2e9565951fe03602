import type { Route } from '../api/routing';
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
