import type { Bbox, LatLon } from '@saltbush/core/api/common';
import { RADIANS_PER_DEGREE } from '@saltbush/core/geo/distance';
import {
  projectToWorld,
  unprojectFromWorld,
  WORLD_SIZE_PX,
  type WorldPoint,
} from '@saltbush/core/geo/mercator';
import { type Camera, type EdgeInsets, MAP_ZOOM_RANGE } from '../services/map-renderer';

const FIT_MARGIN_PX = 36;
const MIN_FIT_SIZE_PX = 60;
const DEFAULT_MAX_FIT_ZOOM = 15;
/** How far below the centre a heading-up position is drawn, as a fraction of the uncovered height. */
const LOOK_AHEAD_FRACTION = 0.22;
export const DEFAULT_ZOOM = 11;

/**
 * What to show. A point target keeps the current zoom and bearing unless it gives its own. `isTracking`
 * marks one of a series of positions: the first zooms in from an overview, and the rest keep the zoom.
 * With its own bearing, it is drawn low in the view, which leaves room for what is ahead.
 */
export type CameraTarget =
  | { center: LatLon; zoom?: number; bearingDeg?: number; isTracking?: boolean }
  | { bbox: Bbox; maxZoom?: number; sideMarginPx?: number };

export interface MapSize {
  width: number;
  height: number;
}

function fitBbox(
  { bbox: [west, south, east, north], sideMarginPx = FIT_MARGIN_PX }: Extract<CameraTarget, { bbox: Bbox }>,
  { width, height }: MapSize,
  insets: EdgeInsets,
): { focus: WorldPoint; zoom: number } {
  const topLeft = projectToWorld({ lat: north, lon: west });
  const bottomRight = projectToWorld({ lat: south, lon: east });
  const scale = Math.min(
    Math.max(MIN_FIT_SIZE_PX, width - insets.left - insets.right - 2 * sideMarginPx) /
      (bottomRight.x - topLeft.x),
    Math.max(MIN_FIT_SIZE_PX, height - insets.top - insets.bottom - 2 * FIT_MARGIN_PX) /
      (bottomRight.y - topLeft.y),
  );
  return {
    focus: { x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2 },
    zoom: Math.log2(scale / WORLD_SIZE_PX),
  };
}

/** Returns the camera that centres `target` in the part of the map that `insets` leave uncovered. */
export function resolveCamera(
  target: CameraTarget,
  size: MapSize,
  insets: EdgeInsets,
  current: Camera | null,
): Camera {
  const isBbox = 'bbox' in target;
  const { focus, zoom: requestedZoom } = isBbox
    ? fitBbox(target, size, insets)
    : { focus: projectToWorld(target.center), zoom: target.zoom ?? current?.zoom ?? DEFAULT_ZOOM };
  const maxZoom = isBbox ? (target.maxZoom ?? DEFAULT_MAX_FIT_ZOOM) : MAP_ZOOM_RANGE.max;
  const zoom = Math.max(MAP_ZOOM_RANGE.min, Math.min(maxZoom, requestedZoom));
  const bearingDeg = isBbox ? 0 : (target.bearingDeg ?? current?.bearingDeg ?? 0);

  const worldSizePx = WORLD_SIZE_PX * 2 ** zoom;
  const offsetX = (insets.right - insets.left) / 2 / worldSizePx;
  const isHeadingUp = !isBbox && target.isTracking && target.bearingDeg !== undefined;
  const lookAheadPx = isHeadingUp ? (size.height - insets.top - insets.bottom) * LOOK_AHEAD_FRACTION : 0;
  const offsetY = ((insets.bottom - insets.top) / 2 - lookAheadPx) / worldSizePx;
  const sine = Math.sin(bearingDeg * RADIANS_PER_DEGREE);
  const cosine = Math.cos(bearingDeg * RADIANS_PER_DEGREE);
  const center = unprojectFromWorld({
    x: focus.x + offsetX * cosine - offsetY * sine,
    y: focus.y + offsetX * sine + offsetY * cosine,
  });
  return { center, zoom, bearingDeg };
}
