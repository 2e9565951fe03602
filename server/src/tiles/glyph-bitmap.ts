import type { Path, PathCommand } from 'opentype.js';

// The signed distance field that both renderers' text shaders expect.
const BUFFER_PX = 3;
const RADIUS_PX = 8;
const CUTOFF = 0.25;
const CURVE_STEPS = [0.25, 0.5, 0.75, 1];

type Point = [x: number, y: number];
type Segment = { x0: number; y0: number; x1: number; y1: number };

interface GlyphBitmap {
  /** Covers `width` by `height`, plus a buffer of 3 on every side. */
  distances: Uint8ClampedArray;
  width: number;
  height: number;
  left: number;
  /** Above the baseline. */
  top: number;
}

/** De Casteljau's algorithm. */
function evaluateBezier(points: Point[], fraction: number): Point {
  if (points.length === 1) return points[0]!;
  const reduced = points.slice(1).map(([x, y], index): Point => {
    const [previousX, previousY] = points[index]!;
    return [previousX + (x - previousX) * fraction, previousY + (y - previousY) * fraction];
  });
  return evaluateBezier(reduced, fraction);
}

function flattenOutline(commands: PathCommand[]): Segment[] {
  const rings: Point[][] = [];
  for (const command of commands) {
    if (command.type === 'Z') continue;
    if (command.type === 'M') rings.push([]);
    const ring = rings.at(-1)!;
    const end: Point = [command.x, command.y];
    if (command.type === 'M' || command.type === 'L') {
      ring.push(end);
      continue;
    }
    const controls: Point[] = [ring.at(-1)!, [command.x1, command.y1]];
    if (command.type === 'C') controls.push([command.x2, command.y2]);
    ring.push(...CURVE_STEPS.map((fraction) => evaluateBezier([...controls, end], fraction)));
  }
  return rings.flatMap((ring) =>
    ring.map(([x1, y1], index) => {
      const [x0, y0] = ring.at(index - 1)!;
      return { x0, y0, x1, y1 };
    }),
  );
}

/** Negative inside the outline, by the non-zero winding rule. */
function measureSignedDistance(segments: Segment[], x: number, y: number): number {
  let minSquaredDistance = Infinity;
  let winding = 0;
  for (const { x0, y0, x1, y1 } of segments) {
    const dx = x1 - x0;
    const dy = y1 - y0;
    const fraction = Math.max(0, Math.min(1, ((x - x0) * dx + (y - y0) * dy) / (dx * dx + dy * dy || 1)));
    const offsetX = x0 + fraction * dx - x;
    const offsetY = y0 + fraction * dy - y;
    minSquaredDistance = Math.min(minSquaredDistance, offsetX * offsetX + offsetY * offsetY);
    if (y0 <= y !== y1 <= y && x0 + ((y - y0) / dy) * dx > x) winding += Math.sign(dy);
  }
  return Math.sqrt(minSquaredDistance) * (winding === 0 ? 1 : -1);
}

/** `outline` is in pixels, with its origin on the baseline and y downwards. Null for a blank glyph. */
export function renderGlyphBitmap(outline: Path): GlyphBitmap | null {
  const segments = flattenOutline(outline.commands);
  if (segments.length === 0) return null;
  const box = outline.getBoundingBox();
  const [minX, minY] = [Math.round(box.x1), Math.round(box.y1)];
  const width = Math.max(1, Math.round(box.x2) - minX);
  const height = Math.max(1, Math.round(box.y2) - minY);
  const rowLength = width + 2 * BUFFER_PX;
  const distances = new Uint8ClampedArray(rowLength * (height + 2 * BUFFER_PX)).map((_value, index) => {
    const x = minX - BUFFER_PX + (index % rowLength) + 0.5;
    const y = minY - BUFFER_PX + Math.floor(index / rowLength) + 0.5;
    return 255 * (1 - CUTOFF - measureSignedDistance(segments, x, y) / RADIUS_PX);
  });
  return { distances, width, height, left: minX, top: -minY };
}
