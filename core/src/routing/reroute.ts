import type { RouteWarning } from '../api/route-warnings';
import type { Route, RouteRequest } from '../api/routing';
import { measureDistanceM, toLatLon } from '../geo/distance';
import { joinLegs, type LegSource } from './join-legs';
import { isRouted } from './plan';
import { getRoadName } from './segments';
import { findLegIndexAt } from './stop-list';

/** A route, and the request or the plan that it is for. */
export type RoutedRequest = RouteRequest & { route: Route | null };

/** The number of days between the departure and each leg. */
function listDayOffsets({ stops }: RouteRequest): number[] {
  let dayOffset = 0;
  return stops.slice(0, -1).map(({ nightCount = 0 }) => (dayOffset += nightCount));
}

function hasEqualFields(first: RouteRequest, second: RouteRequest, names: (keyof RouteRequest)[]): boolean {
  return names.every((name) => JSON.stringify(first[name]) === JSON.stringify(second[name]));
}

/** For each leg of `request`, a routed leg of `previous` with the same ends and profile, and with `isDated` the same day. */
function matchLegs(request: RouteRequest, previous: RoutedRequest, isDated: boolean): (LegSource | null)[] {
  const { route } = previous;
  const isComparable =
    hasEqualFields(request, previous, ['allowedClosureIds', 'avoid', 'avoidedStretches']) &&
    (!isDated || hasEqualFields(request, previous, ['departureDate', 'vehicle', 'ownConditions']));
  const [dayOffsets, previousDayOffsets] = [listDayOffsets(request), listDayOffsets(previous)];
  const previousLats = previous.stops.map(({ lat }) => lat);
  let nextIndex = 0;
  return dayOffsets.map((dayOffset, index) => {
    if (!route || !isComparable) return null;
    const from = request.stops[index]!;
    const to = request.stops[index + 1]!;
    const isMatch = (lat: number | undefined, legIndex: number): boolean => {
      const previousTo = previous.stops[legIndex + 1];
      return (
        lat === from.lat &&
        previous.stops[legIndex]!.lon === from.lon &&
        previousTo?.lat === to.lat &&
        previousTo.lon === to.lon &&
        (previousTo.profile ?? previous.profile) === (to.profile ?? request.profile) &&
        (!isDated || previousDayOffsets[legIndex] === dayOffset) &&
        isRouted(route.legs[legIndex])
      );
    };
    const legIndex = isMatch(previousLats[nextIndex], nextIndex)
      ? nextIndex
      : previousLats.findIndex(isMatch);
    if (legIndex < 0) return null;
    nextIndex = legIndex + 1;
    return { route, legIndex };
  });
}

/** The legs that `warning` may apply to. A route lists it only once, at the first of them. */
function listAffectedLegIndexes(route: Route, { code, bbox, trackId, roadName }: RouteWarning): number[] {
  if (code === 'closure_avoided' && bbox) {
    const closure = toLatLon([bbox[0], bbox[1]]);
    return route.legs.flatMap(({ startIndex, distanceM }, legIndex) =>
      measureDistanceM(toLatLon(route.geometry.coordinates[startIndex]!), closure) < distanceM
        ? legIndex
        : [],
    );
  }
  return route.segments.flatMap((segment) =>
    segment.trackId === trackId || (segment.name && getRoadName(segment) === roadName)
      ? segment.legIndex
      : [],
  );
}

/** The warnings of single roads that `route` lists on a leg which `sources` exclude. */
function listDroppedWarnings(route: Route, sources: readonly (LegSource | null)[]): RouteWarning[] {
  const keptIndexes = new Set(sources.map((source) => source?.route === route && source.legIndex));
  return route.warnings.filter(
    ({ roadName, routeDistanceM }) =>
      roadName &&
      routeDistanceM !== undefined &&
      !keptIndexes.has(findLegIndexAt(route.legs, routeDistanceM + 1)),
  );
}

function getRoadEnd(
  source: LegSource | null | undefined,
  end: 'startIndex' | 'endIndex',
): string | undefined {
  return source?.route.geometry.coordinates[source.route.legs[source.legIndex]![end]]?.join();
}

/** The reused legs among `sources` that are correct only when routed together with `routedIndexes`. */
function listDependentIndexes(
  request: RouteRequest,
  previousRoute: Route,
  sources: readonly (LegSource | null)[],
  routedIndexes: readonly number[],
): number[] {
  const unwarnedIndexes = new Set(
    listDroppedWarnings(previousRoute, sources).flatMap((warning) =>
      listAffectedLegIndexes(previousRoute, warning),
    ),
  );
  // "May close before you get through" depends on the driving time since the start of the day.
  const hasDatedClosure = [previousRoute, sources[routedIndexes[0] ?? -1]?.route].some((route) =>
    route?.warnings.some(({ code, closedDates }) => code === 'seasonal_closure' && closedDates),
  );
  const dayOffsets = hasDatedClosure ? listDayOffsets(request) : [];
  const routedDayOffsets = new Set(routedIndexes.flatMap((index) => dayOffsets[index] ?? []));
  // A stop can snap to another road once the legs beside it have changed.
  const isDisconnected = (stopIndex: number): boolean => {
    const [arrival, departure] = [sources[stopIndex - 1], sources[stopIndex]];
    if (!arrival || !departure) return false;
    const isContinued = arrival.route === departure.route && arrival.legIndex + 1 === departure.legIndex;
    return !isContinued && getRoadEnd(arrival, 'endIndex') !== getRoadEnd(departure, 'startIndex');
  };
  return [...sources.keys()].filter(
    (index) =>
      sources[index]?.route === previousRoute &&
      (unwarnedIndexes.has(sources[index].legIndex) ||
        routedDayOffsets.has(dayOffsets[index]!) ||
        isDisconnected(index) ||
        isDisconnected(index + 1)),
  );
}

/**
 * Routes `request`, passing `calculateRoute` only the legs whose ends, profile or date differ from `previous`, and
 * those that depend on them. `calculateRoute` resolves to null when it has no roads for any of them.
 */
export async function rerouteChangedLegs(
  request: RouteRequest,
  previous: RoutedRequest | null,
  calculateRoute: (request: RouteRequest) => Promise<Route | null>,
): Promise<Route | null> {
  if (!previous?.route) return calculateRoute(request);
  const sources = matchLegs(request, previous, true);
  const legIndexes = [...sources.keys()].filter((index) => !sources[index]);
  for (let routedCount = 0; ;) {
    const dependentIndexes = listDependentIndexes(request, previous.route, sources, legIndexes);
    for (const index of dependentIndexes) sources[index] = null;
    legIndexes.push(...dependentIndexes);
    if (dependentIndexes.length > 0) continue;
    if (legIndexes.length === routedCount) return joinLegs(sources);
    if (legIndexes.length === sources.length) return calculateRoute(request);
    const route = await calculateRoute({ ...request, legIndexes: [...legIndexes] });
    for (const legIndex of legIndexes)
      sources[legIndex] = route && isRouted(route.legs[legIndex]) ? { route, legIndex } : null;
    routedCount = legIndexes.length;
  }
}

/** The route of `plan`, with each unrouted leg taken from `fallback` if that has it for any date. */
export function fillUnroutedLegs(
  plan: RoutedRequest,
  fallback: RoutedRequest | null | undefined,
): Route | null {
  const { route } = plan;
  if (!fallback?.route) return route;
  const sources = matchLegs(plan, fallback, false).map((source, legIndex) =>
    route && isRouted(route.legs[legIndex]) ? { route, legIndex } : source,
  );
  const filledIndexes = new Set(
    sources.flatMap((source) => (source?.route === fallback.route ? source.legIndex : [])),
  );
  const joined = filledIndexes.size > 0 && joinLegs(sources);
  if (!joined) return route;
  // These legs cannot be routed again, so they keep every warning that may apply to them.
  const inheritedWarnings = listDroppedWarnings(fallback.route, sources)
    .filter((warning) =>
      listAffectedLegIndexes(fallback.route!, warning).some((index) => filledIndexes.has(index)),
    )
    .filter(
      ({ code, trackId }) =>
        !joined.warnings.some((other) => other.code === code && other.trackId === trackId),
    )
    .map(({ routeDistanceM, ...warning }) => warning);
  return inheritedWarnings.length > 0
    ? { ...joined, warnings: [...inheritedWarnings, ...joined.warnings] }
    : joined;
}
