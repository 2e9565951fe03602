import type { RouteLeg, RouteStop } from '../api/routing';
import { formatCompassPoint, formatDistance, formatDuration, formatInteger } from '../format/units';
import { getUnroutedLegs, isSamePlace, type Plan } from './plan';

const HOUR_S = 3600;
/** Minutes are false precision in an estimate this long. */
const WHOLE_HOURS_FROM_S = 10 * HOUR_S;
/** A trip's name is public once it is shared, so it never holds Home, an address or coordinates. */
const NAMEABLE_KINDS: RouteStop['kind'][] = ['poi', 'town'];

export function formatDrivingTime(durationS: number): string {
  return formatDuration(durationS < WHOLE_HOURS_FROM_S ? durationS : Math.round(durationS / HOUR_S) * HOUR_S);
}

/** "km 655" */
export function formatRouteKilometre(routeDistanceM: number): string {
  return `km ${formatInteger(routeDistanceM / 1000)}`;
}

export function formatBearing(bearingDeg: number): string {
  return `${Math.round(bearingDeg) % 360}°`;
}

/** "124 km · 1 h 30 min · 20.0 km unsealed" */
function describeTotals({
  distanceM,
  durationS,
  unsealedM,
}: Pick<RouteLeg, 'distanceM' | 'durationS' | 'unsealedM'>): string {
  const surface = unsealedM > 0 ? `${formatDistance(unsealedM)} unsealed` : 'sealed';
  return `${formatDistance(distanceM)} · ${formatDrivingTime(durationS)} · ${surface}`;
}

/** One line per leg, in order. */
export function describeLegs(plan: Pick<Plan, 'stops' | 'route'>): string[] {
  const lines = plan.route?.legs.map(describeTotals) ?? [];
  for (const { legIndex, distanceM, bearingDeg } of getUnroutedLegs(plan))
    lines[legIndex] =
      `${formatDistance(distanceM)} · ${formatBearing(bearingDeg)} ${formatCompassPoint(bearingDeg)} · unrouted`;
  return lines;
}

export function suggestTripName(stops: readonly RouteStop[]): string {
  const isNameable = (stop: RouteStop): boolean => NAMEABLE_KINDS.includes(stop.kind);
  const [start] = stops;
  const destination = stops.findLast((stop) => isNameable(stop) && !isSamePlace(stop, start));
  if (!start || !destination) return 'Planned trip';
  return `${isNameable(start) ? start.label : 'Trip'} to ${destination.label}`;
}
