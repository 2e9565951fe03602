import type { Position } from '@saltbush/core/api/common';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@saltbush/core/geo/distance';

const KM_PER_DEGREE = METRES_PER_DEGREE / 1000;

/** Kilometres east and north, on a plane that is tangent at the origin. */
export type OffsetKm = [number, number];

export function measureOffsetKm(origin: Position, target: Position): OffsetKm {
  const lonScale = Math.cos(origin[1] * RADIANS_PER_DEGREE);
  return [(target[0] - origin[0]) * KM_PER_DEGREE * lonScale, (target[1] - origin[1]) * KM_PER_DEGREE];
}

export function measureKm(origin: Position, target: Position): number {
  return Math.hypot(...measureOffsetKm(origin, target));
}

const roundDegrees = (degrees: number): number => Math.round(degrees * 1e6) / 1e6;

/** Rounds to 1e-6 degrees, so that equal results compare equal after the PBF round trip. */
export function applyOffsetKm([lon, lat]: Position, [eastKm, northKm]: OffsetKm): Position {
  return [
    roundDegrees(lon + eastKm / KM_PER_DEGREE / Math.cos(lat * RADIANS_PER_DEGREE)),
    roundDegrees(lat + northKm / KM_PER_DEGREE),
  ];
}

/** The consecutive pairs of `items`. */
export function listPairs<Item>(items: readonly Item[]): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index] as Item, item]);
}

/** Returns the item with the lowest cost. Throws when `items` is empty. */
export function findMinimum<Item>(items: readonly Item[], getCost: (item: Item) => number): Item {
  return items.reduce((best, item) => (getCost(item) < getCost(best) ? item : best));
}
