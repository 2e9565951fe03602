import type { MapState } from '@rnmapbox/maps';
import type { Position } from '@saltbush/core/api/common';
import { computeBbox } from '@saltbush/core/geo/bbox';
import { measureDistanceM, toLatLon, toPosition } from '@saltbush/core/geo/distance';
import { getMetresPerPixel } from '@saltbush/core/geo/mercator';
import { type Camera, MAP_TOUCH_RADIUS, type Viewport } from '../../lib/services/map-renderer';

const ZOOM_TOLERANCE = 0.01;
const ORIGIN_TOLERANCE_DEG = 1e-6;

export function toCameraStop({ center, zoom, bearingDeg }: Camera): {
  centerCoordinate: Position;
  zoomLevel: number;
  heading: number;
} {
  return { centerCoordinate: toPosition(center), zoomLevel: zoom, heading: bearingDeg };
}

/**
 * Null without `bounds`, which Android omits if it fails to compute them, and for Mapbox's default camera
 * at longitude 0, which a view that remounts on a hidden screen keeps until that screen is shown. Also null
 * at latitude 0, where Android leaves a camera that was set before the style loaded.
 */
export function toViewport({ properties: { center, bounds, zoom, heading } }: MapState): Viewport | null {
  const point = toLatLon(center as Position);
  const bbox = bounds && computeBbox([bounds.sw, bounds.ne] as Position[]);
  if (!bbox || Math.min(Math.abs(point.lon), Math.abs(point.lat)) < ORIGIN_TOLERANCE_DEG) return null;
  return { center: point, zoom, bearingDeg: heading, bbox };
}

/** Mapbox does not name the gesture. The first frames of a pinch barely change the zoom, so a pan must also travel. */
export function classifyGesture(start: Camera, current: Camera): 'pan' | 'zoom' {
  const travelPx =
    measureDistanceM(start.center, current.center) / getMetresPerPixel(current.center.lat, current.zoom);
  return Math.abs(current.zoom - start.zoom) < ZOOM_TOLERANCE && travelPx > MAP_TOUCH_RADIUS ? 'pan' : 'zoom';
}
