import type { RouteLeg, RouteProfile, RouteStop } from '../api/routing';
import { formatCompassPoint, formatDistance, formatDuration, formatInteger } from '../format/units';
import { measureDistanceM } from '../geo/distance';
import { getUnroutedLegs, isSamePlace, type Plan } from './plan';
import { getStopRole } from './plan-days';
import { sumDistanceM, sumDrivingTimeS } from './segments';

export const PROFILE_LABELS: Record<RouteProfile, string> = {
  onroad: 'On-road',
  offroad: 'Off-road preferred',
};

/** A trip's name is public once it is shared, so it never holds Home, an address or coordinates. */
const NAMEABLE_KINDS: RouteStop['kind'][] = ['poi', 'town'];

/** "km 655" */
export function formatRouteKilometre(routeDistanceM: number): string {
  return `km ${formatInteger(routeDistanceM / 1000)}`;
}

export function formatBearing(bearingDeg: number): string {
  return `${Math.round(bearingDeg) % 360}°`;
}

/** "124 km · 1 h 30 min · 20.0 km unsealed" */
export function describeTotals({
  distanceM,
  durationS,
  unsealedM,
}: Pick<RouteLeg, 'distanceM' | 'durationS' | 'unsealedM'>): string {
  const surface = unsealedM > 0 ? `${formatDistance(unsealedM)} unsealed` : 'sealed';
  return `${formatDistance(distanceM)} · ${formatDuration(durationS)} · ${surface}`;
}

/**
 * One line per leg, in order. A leg that ends at a shaping point gives its position on the route, and its totals
 * count towards the next stop.
 */
export function describeLegs(plan: Pick<Plan, 'stops' | 'route'>): string[] {
  let routeDistanceM = 0;
  let pendingLegs: RouteLeg[] = [];
  const lines = (plan.route?.legs ?? []).map((leg, legIndex) => {
    const end = plan.stops[legIndex + 1];
    routeDistanceM += leg.distanceM;
    const legs = leg.isUnrouted ? [] : [...pendingLegs, leg];
    const isShaping = end && getStopRole(end) === 'shaping' && legIndex + 2 < plan.stops.length;
    pendingLegs = isShaping ? legs : [];
    return isShaping
      ? `At ${formatRouteKilometre(routeDistanceM)}`
      : describeTotals({
          distanceM: sumDistanceM(legs),
          durationS: sumDrivingTimeS(legs),
          unsealedM: legs.reduce((sum, { unsealedM }) => sum + unsealedM, 0),
        });
  });
  for (const { legIndex, distanceM, bearingDeg } of getUnroutedLegs(plan))
    lines[legIndex] =
      `${formatDistance(distanceM)} · ${formatBearing(bearingDeg)} ${formatCompassPoint(bearingDeg)} · unrouted`;
  return lines;
}

/** "On-road", or "On-road and off-road" when the legs differ. */
export function describeProfiles({ stops, profile }: Pick<Plan, 'stops' | 'profile'>): string {
  const [first = profile, second] = new Set(stops.slice(1).map((stop) => stop.profile ?? profile));
  return second ? 'On-road and off-road' : PROFILE_LABELS[first];
}

export function suggestTripName(stops: readonly RouteStop[]): string {
  const isNameable = (stop: RouteStop): boolean => NAMEABLE_KINDS.includes(stop.kind);
  const [start] = stops;
  const destinations = stops.filter((stop) => isNameable(stop) && !isSamePlace(stop, start));
  const last = destinations.at(-1);
  if (!start || !last) return 'Planned trip';
  if (!isSamePlace(start, stops.at(-1)))
    return `${isNameable(start) ? start.label : 'Trip'} to ${last.label}`;
  const farthest = destinations.reduce((best, stop) =>
    measureDistanceM(start, stop) > measureDistanceM(start, best) ? stop : best,
  );
  return `${farthest.label} loop`;
}
