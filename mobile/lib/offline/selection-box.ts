import type { Bbox } from '@saltbush/core/api/common';
import { toPosition } from '@saltbush/core/geo/distance';
import { projectToWorld, unprojectFromWorld, WORLD_SIZE_PX } from '@saltbush/core/geo/mercator';
import type { Camera } from '../services/map-renderer';

const MIN_BOX_FRACTION = 0.2;
const EDGE_MARGIN_FRACTION = 0.04;

/** Each edge's distance from the left or the top. */
interface BoxEdges {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface BoxCorner {
  horizontal: 'left' | 'right';
  vertical: 'top' | 'bottom';
}

/** In fractions of the uncovered map, so the box keeps its relative position when the window or the sheet is resized. */
export const INITIAL_BOX: BoxEdges = { left: 0.18, top: 0.12, right: 0.82, bottom: 0.82 };

function moveEdge(box: BoxEdges, edge: keyof BoxEdges, delta: number): number {
  const [min, max] = {
    left: [EDGE_MARGIN_FRACTION, box.right - MIN_BOX_FRACTION] as const,
    top: [EDGE_MARGIN_FRACTION, box.bottom - MIN_BOX_FRACTION] as const,
    right: [box.left + MIN_BOX_FRACTION, 1 - EDGE_MARGIN_FRACTION] as const,
    bottom: [box.top + MIN_BOX_FRACTION, 1 - EDGE_MARGIN_FRACTION] as const,
  }[edge];
  return Math.max(min, Math.min(max, box[edge] + delta));
}

export function moveBoxCorner(
  box: BoxEdges,
  { horizontal, vertical }: BoxCorner,
  deltaX: number,
  deltaY: number,
): BoxEdges {
  return {
    ...box,
    [horizontal]: moveEdge(box, horizontal, deltaX),
    [vertical]: moveEdge(box, vertical, deltaY),
  };
}

/** The geographic bounds of `box`. `frame` is the uncovered map, in points from the centre of a north-up `camera`. */
export function getBoxBbox(box: BoxEdges, frame: BoxEdges, { center, zoom }: Camera): Bbox {
  const origin = projectToWorld(center);
  const worldSizePx = WORLD_SIZE_PX * 2 ** zoom;
  const unprojectCorner = (offsetX: number, offsetY: number): [number, number] =>
    toPosition(
      unprojectFromWorld({
        x: origin.x + (frame.left + offsetX * (frame.right - frame.left)) / worldSizePx,
        y: origin.y + (frame.top + offsetY * (frame.bottom - frame.top)) / worldSizePx,
      }),
    );
  return [...unprojectCorner(box.left, box.bottom), ...unprojectCorner(box.right, box.top)];
}
