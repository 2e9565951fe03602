import type { LatLon } from '../api/common';
import type { RouteLeg, RouteStop } from '../api/routing';
import { measureDistanceM } from '../geo/distance';
import { createStop, isSamePlace } from './plan';

/** The planner's rows: at least two, where null is a start or destination that is not chosen yet. */
export type StopSlots = (RouteStop | null)[];

/** An `index` of `slots.length` appends. */
export function replaceStop(slots: StopSlots, index: number, stop: RouteStop | null): StopSlots {
  return [...slots.slice(0, index), stop, ...slots.slice(index + 1)];
}

export function insertStop(slots: StopSlots, index: number, stop: RouteStop | null): StopSlots {
  return [...slots.slice(0, index), stop, ...slots.slice(index)];
}

export function removeStop(slots: StopSlots, index: number): StopSlots {
  return slots.length > 2
    ? slots.filter((_stop, slotIndex) => slotIndex !== index)
    : replaceStop(slots, index, null);
}

export function moveStop(slots: StopSlots, fromIndex: number, toIndex: number): StopSlots {
  return insertStop(
    slots.filter((_stop, index) => index !== fromIndex),
    toIndex,
    slots[fromIndex] ?? null,
  );
}

/** The index between two stops at which `point` adds the least straight-line distance. */
export function findCheapestInsertionIndex(slots: StopSlots, point: LatLon): number {
  const detoursM = slots.slice(1).map((to, index) => {
    const from = slots[index];
    return from && to
      ? measureDistanceM(from, point) + measureDistanceM(point, to) - measureDistanceM(from, to)
      : Infinity;
  });
  return detoursM.indexOf(Math.min(...detoursM)) + 1;
}

/** The index that puts a stop into the leg that is being driven at `routeDistanceM`. */
export function findInsertionIndexAt(legs: readonly RouteLeg[], routeDistanceM: number): number {
  let endM = 0;
  const legIndex = legs.findIndex((leg) => (endM += leg.distanceM) >= routeDistanceM);
  return legIndex < 0 ? legs.length : legIndex + 1;
}

/** Renames "Current location" for a saved plan, in which it would soon be untrue. */
export function renameLocationStops(stops: readonly RouteStop[]): RouteStop[] {
  return stops.map((stop) =>
    stop.kind === 'location'
      ? createStop('point', stop, isSamePlace(stop, stops[0]) ? 'Starting point' : null)
      : stop,
  );
}
