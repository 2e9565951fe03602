import type { LatLon } from '../api/common';
import { RADIANS_PER_DEGREE } from './distance';

/** Both renderers draw the world this many points wide at zoom 0. */
export const WORLD_SIZE_PX = 512;
const EQUATOR_LENGTH_M = 40_075_016.686;

/** Web Mercator, scaled so that the world spans 0 to 1 from west to east and from north to south. */
export interface WorldPoint {
  x: number;
  y: number;
}

export function projectToWorld({ lat, lon }: LatLon): WorldPoint {
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI) };
}

export function unprojectFromWorld({ x, y }: WorldPoint): LatLon {
  return { lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE, lon: (x - 0.5) * 360 };
}

export function getMetresPerPixel(lat: number, zoom: number): number {
  return (EQUATOR_LENGTH_M * Math.cos(lat * RADIANS_PER_DEGREE)) / (WORLD_SIZE_PX * 2 ** zoom);
}
