import type { Bbox, LatLon, Position } from '../api/common';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from './distance';

/** The mainland and Tasmania. */
export const AUSTRALIA_BBOX: Bbox = [112, -44, 154, -9];

/** Returns null when `positions` is empty. */
export function computeBbox(positions: Iterable<Position>): Bbox | null {
  const bbox: Bbox = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { 0: lon, 1: lat } of positions) {
    if (lon < bbox[0]) bbox[0] = lon;
    if (lat < bbox[1]) bbox[1] = lat;
    if (lon > bbox[2]) bbox[2] = lon;
    if (lat > bbox[3]) bbox[3] = lat;
  }
  return bbox[0] === Infinity ? null : bbox;
}

export function mergeBboxes(bboxes: readonly (Bbox | null | undefined)[]): Bbox | null {
  return computeBbox(
    bboxes.flatMap((bbox): Position[] =>
      bbox
        ? [
            [bbox[0], bbox[1]],
            [bbox[2], bbox[3]],
          ]
        : [],
    ),
  );
}

export function createBboxAround({ lat, lon }: LatLon, radiusM: number): Bbox {
  const latDelta = radiusM / METRES_PER_DEGREE;
  const lonDelta = latDelta / Math.cos(lat * RADIANS_PER_DEGREE);
  return [lon - lonDelta, lat - latDelta, lon + lonDelta, lat + latDelta];
}

export function padBbox([west, south, east, north]: Bbox, paddingM: number): Bbox {
  const southWest = createBboxAround({ lon: west, lat: south }, paddingM);
  const northEast = createBboxAround({ lon: east, lat: north }, paddingM);
  return [southWest[0], southWest[1], northEast[2], northEast[3]];
}

export function containsPoint(bbox: Bbox, { lat, lon }: LatLon): boolean {
  return lon >= bbox[0] && lon <= bbox[2] && lat >= bbox[1] && lat <= bbox[3];
}

export function intersectsBbox(first: Bbox, second: Bbox): boolean {
  return first[0] <= second[2] && second[0] <= first[2] && first[1] <= second[3] && second[1] <= first[3];
}
