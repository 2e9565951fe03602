import type { LatLon } from '../api/common';
import type { Route, RouteLeg, RouteStop } from '../api/routing';
import { measureDistanceM } from '../geo/distance';
import { createStop, isSamePlace } from './plan';
import { getStopRole } from './plan-days';
import { findNearestPosition } from './route-position';

/** Within this distance of a route, its roads predict a detour better than straight lines between stops do. */
const NEAR_ROUTE_M = 10_000;
/** "Current location" follows the device once it is this far away. */
const MIN_LOCATION_CHANGE_M = 1000;
const FORMER_HOME_LABEL = 'Former home';

/** The planner's rows: at least two, where null is a start or destination that is not chosen yet. */
export type StopSlots = (RouteStop | null)[];

/** An inclusive range of stop indexes that is listed as one row. */
export interface StopRow {
  firstIndex: number;
  lastIndex: number;
}

/** Consecutive shaping points share a row, except those at a position in `expandedPoints`. */
export function listStopRows(
  slots: Readonly<StopSlots>,
  expandedPoints: readonly RouteStop[] = [],
): StopRow[] {
  const rows: StopRow[] = [];
  const isCollapsed = (stop: RouteStop | null | undefined): boolean =>
    Boolean(
      stop && getStopRole(stop) === 'shaping' && !expandedPoints.some((point) => isSamePlace(point, stop)),
    );
  for (const [index, stop] of slots.entries()) {
    if (isCollapsed(stop) && isCollapsed(slots[index - 1])) rows.at(-1)!.lastIndex = index;
    else rows.push({ firstIndex: index, lastIndex: index });
  }
  return rows;
}

/** An `index` of `slots.length` appends. */
export function replaceStop(slots: StopSlots, index: number, stop: RouteStop | null): StopSlots {
  return [...slots.slice(0, index), stop, ...slots.slice(index + 1)];
}

export function updateStop(slots: StopSlots, index: number, changes: Partial<RouteStop>): StopSlots {
  return slots.map((stop, slotIndex) => (stop && slotIndex === index ? { ...stop, ...changes } : stop));
}

/** Gives the stop at `index` the position and name of `target`. Its role, nights, note and profile stay. */
export function relocateStop(slots: StopSlots, index: number, target: RouteStop): StopSlots {
  const { refId, ...stop } = slots[index] ?? target;
  return replaceStop(slots, index, { ...stop, ...target });
}

/** Both halves of the divided leg keep its profile. A stop at the same place as its neighbour is not inserted. */
export function insertStop<Slot extends RouteStop | null>(
  slots: Slot[],
  index: number,
  stop: RouteStop,
): (Slot | RouteStop)[] {
  if (isBesideSameStop(slots, index, stop)) return slots;
  const profile = slots[index]?.profile;
  return [...slots.slice(0, index), { ...(profile && { profile }), ...stop }, ...slots.slice(index)];
}

export function isBesideSameStop(slots: Readonly<StopSlots>, index: number, stop: RouteStop): boolean {
  return [slots[index - 1], slots[index]].some(
    (other) =>
      other && (isSamePlace(other, stop) || (stop.refId !== undefined && other.refId === stop.refId)),
  );
}

export function removeStop(slots: StopSlots, index: number): StopSlots {
  return slots.length > 2
    ? slots.filter((_stop, slotIndex) => slotIndex !== index)
    : replaceStop(slots, index, null);
}

export function moveStop(slots: StopSlots, fromIndex: number, toIndex: number): StopSlots {
  const moved = [...slots];
  moved.splice(Math.max(0, toIndex), 0, ...moved.splice(fromIndex, 1));
  return moved;
}

/** A profile belongs to the leg that ends at its stop, so it moves to that leg's other end. */
export function reverseStops(slots: StopSlots): StopSlots {
  return slots.map((stop, index) => stop && { ...stop, profile: slots[index + 1]?.profile }).reverse();
}

/** Where `stop`, which was displayed at `index`, is in `slots` after any edits since then; -1 once it is removed. */
export function findStopIndex(slots: StopSlots, stop: RouteStop | null, index: number): number {
  const indexes = [...slots.keys()].filter(
    (other) => slots[other]?.lat === stop?.lat && slots[other]?.lon === stop?.lon,
  );
  return indexes.sort((first, second) => Math.abs(first - index) - Math.abs(second - index))[0] ?? -1;
}

/** True when the last stop is Home or the start. */
export function endsAtOrigin(stops: Readonly<StopSlots>): boolean {
  const last = stops.at(-1) ?? undefined;
  return last?.kind === 'home' || isSamePlace(stops[0] ?? undefined, last);
}

/** Only `segments` are filtered, which is all that `findNearestPosition` searches. */
export function omitLegsBefore(route: Route, firstLegIndex: number): Route {
  return { ...route, segments: route.segments.filter(({ legIndex }) => legIndex >= firstLegIndex) };
}

/**
 * The index at which `point` adds the least distance, from `firstLegIndex` on. With `allowsAppending` that can be after the destination,
 * unless the plan ends at its origin. `route` is ignored unless it has one leg for each pair of `slots`.
 */
export function findMinCostInsertionIndex(
  slots: Readonly<StopSlots>,
  point: LatLon,
  {
    route,
    allowsAppending,
    maxOffsetM = NEAR_ROUTE_M,
    firstLegIndex = 0,
  }: { route?: Route | null; allowsAppending?: boolean; maxOffsetM?: number; firstLegIndex?: number } = {},
): number {
  const last = slots.at(-1);
  const appendedM =
    last && allowsAppending && !endsAtOrigin(slots) ? measureDistanceM(last, point) : Infinity;
  const position =
    route?.legs.length === slots.length - 1 &&
    findNearestPosition(omitLegsBefore(route, firstLegIndex), point, maxOffsetM);
  if (position) return appendedM < 2 * position.offsetM ? slots.length : position.segment.legIndex + 1;
  const detoursM = slots.map((from, index) => {
    const to = slots[index + 1];
    if (to === undefined) return appendedM;
    return from && to && index >= firstLegIndex
      ? measureDistanceM(from, point) + measureDistanceM(point, to) - measureDistanceM(from, to)
      : Infinity;
  });
  return detoursM.indexOf(Math.min(...detoursM)) + 1;
}

/** The leg that is being driven at `routeDistanceM`, or else the last one. */
export function findLegIndexAt(legs: readonly RouteLeg[], routeDistanceM: number): number {
  let endM = 0;
  const legIndex = legs.findIndex((leg) => (endM += leg.distanceM) >= routeDistanceM);
  return legIndex < 0 ? legs.length - 1 : legIndex;
}

/** Renames "Current location" where the stop will not follow the device. */
export function renameLocationStops<Slot extends RouteStop | null>(stops: readonly Slot[]): Slot[] {
  return stops.map((stop) =>
    stop?.kind === 'location'
      ? {
          ...stop,
          ...createStop('point', stop, isSamePlace(stop, stops[0] ?? undefined) ? 'Starting point' : null),
        }
      : stop,
  );
}

/** Moves "Current location" and "Home" to where they are now. Returns `slots` itself when neither has moved. */
export function refreshStopPositions(
  slots: StopSlots,
  location: LatLon | null,
  home: LatLon | null,
): StopSlots {
  const refreshed = slots.map((stop) => {
    if (stop?.kind === 'location' && location && measureDistanceM(stop, location) > MIN_LOCATION_CHANGE_M)
      return { ...stop, ...createStop('location', location) };
    if (stop?.kind === 'home' && stop.label !== FORMER_HOME_LABEL && home && !isSamePlace(stop, home))
      return { ...stop, ...createStop('home', home) };
    return stop;
  });
  return refreshed.every((stop, index) => stop === slots[index]) ? slots : refreshed;
}

/** A saved plan keeps its positions, so its Home is renamed once the traveller has set another. */
export function renameFormerHomes(stops: readonly RouteStop[], home: LatLon | null): RouteStop[] {
  return stops.map((stop) =>
    stop.kind === 'home' && home && !isSamePlace(stop, home) ? { ...stop, label: FORMER_HOME_LABEL } : stop,
  );
}

/** Stops that drive `points`, which lie along the track `name`, from the end nearer to `start`. */
export function createTrackStops(
  name: string,
  points: readonly LatLon[],
  {
    start,
    isReversible,
    profile,
  }: { start: LatLon | null; isReversible: boolean } & Pick<RouteStop, 'profile'>,
): RouteStop[] {
  const [first, last] = [points[0], points.at(-1)];
  const isReversed =
    isReversible && start && first && last && measureDistanceM(start, last) < measureDistanceM(start, first);
  return (isReversed ? [...points].reverse() : points).map((point, index) => {
    if (index === 0) return createStop('place', point, `Start of ${name}`);
    if (index === points.length - 1) return { ...createStop('place', point, `End of ${name}`), profile };
    return { ...createStop('place', point, name), profile, isShapingPoint: true };
  });
}
