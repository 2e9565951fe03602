import type { Bbox, LatLon } from '../api/common';
import { createBboxAround, intersectsBbox } from '../geo/bbox';
import { measureDistanceM, offsetPoint, toPosition } from '../geo/distance';
import { projectOntoStep } from '../geo/line-steps';

/** Everything within this distance of a protected point is hidden. */
const PROTECTED_RADIUS_M = 1_000;
/** Lines end at the zone's edge and so reveal its centre, which must therefore not be the protected point. */
const MAX_CENTER_OFFSET_M = 500;
export const ZONE_RADIUS_M = PROTECTED_RADIUS_M + MAX_CENTER_OFFSET_M;

/** The centre of a circle of ZONE_RADIUS_M. */
export type PrivacyZone = LatLon;

/** The centre is uniform over the disc of allowed offsets. `getRandom` returns a value in [0, 1). */
export function createPrivacyZone(point: LatLon, getRandom: () => number): PrivacyZone {
  return offsetPoint(point, MAX_CENTER_OFFSET_M * Math.sqrt(getRandom()), 360 * getRandom());
}

export function protectsPoint(zone: PrivacyZone, point: LatLon): boolean {
  return measureDistanceM(zone, point) <= MAX_CENTER_OFFSET_M;
}

export function findContainingZone(zones: readonly PrivacyZone[], point: LatLon): PrivacyZone | undefined {
  return zones.find((zone) => measureDistanceM(zone, point) <= ZONE_RADIUS_M);
}

export interface ShareableItem {
  lat: number | null;
  lon: number | null;
  isIncluded?: boolean;
}

/** An item without a position may be from inside a zone, so it is kept only when `isIncluded`. */
export function omitHiddenItems<Item extends ShareableItem>(
  items: readonly Item[],
  zones: readonly PrivacyZone[],
): Item[] {
  return items.filter(({ lat, lon, isIncluded }) =>
    lat === null || lon === null ? isIncluded : !findContainingZone(zones, { lat, lon }),
  );
}

export function intersectsZones(bbox: Bbox, zones: readonly PrivacyZone[]): boolean {
  return zones.some((zone) => intersectsBbox(bbox, createBboxAround(zone, ZONE_RADIUS_M)));
}

function crossesZone(zone: PrivacyZone, from: LatLon, to: LatLon): boolean {
  return projectOntoStep(zone, toPosition(from), toPosition(to)).offsetM <= ZONE_RADIUS_M;
}

/**
 * Returns the `[start, end)` index ranges of the line `points` that stay outside every zone. A range
 * ends at a vertex: a point interpolated on the zone's edge would give the bearing of a hidden vertex.
 */
export function findVisibleRanges(
  points: readonly LatLon[],
  zones: readonly PrivacyZone[],
): [start: number, end: number][] {
  const ranges: [number, number][] = [];
  points.forEach((point, index) => {
    if (findContainingZone(zones, point)) return;
    const range = ranges.at(-1);
    const previous = points[index - 1];
    if (previous && range?.[1] === index && !zones.some((zone) => crossesZone(zone, previous, point))) {
      range[1] = index + 1;
    } else {
      ranges.push([index, index + 1]);
    }
  });
  return ranges;
}
