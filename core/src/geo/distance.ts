import { bearing } from '@turf/bearing';
import { destination } from '@turf/destination';
import type { LatLon, Position } from '../api/common';

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function toPosition({ lat, lon }: LatLon): Position {
  return [lon, lat];
}

export function toLatLon([lon, lat]: Position): LatLon {
  return { lat, lon };
}

/** Haversine distance. It allocates nothing, because it runs once per track point. */
export function measureDistanceM(from: LatLon, to: LatLon): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Initial great-circle bearing, clockwise from true north, in [0, 360). */
export function measureBearingDeg(from: LatLon, to: LatLon): number {
  return (bearing(toPosition(from), toPosition(to)) + 360) % 360;
}

export function offsetPoint(origin: LatLon, distanceM: number, bearingDeg: number): LatLon {
  const { geometry } = destination(toPosition(origin), distanceM, bearingDeg, { units: 'meters' });
  return toLatLon(geometry.coordinates as Position);
}
