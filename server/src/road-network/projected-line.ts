import type { LatLon } from '@saltbush/core/api/common';
import {
  getMetresPerPixel,
  projectToWorld,
  unprojectFromWorld,
  WORLD_SIZE_PX,
} from '@saltbush/core/geo/mercator';

/** In EPSG:3857 units, which are metres at the equator. */
export interface Point {
  x: number;
  y: number;
}

const WORLD_WIDTH = getMetresPerPixel(0, 0) * WORLD_SIZE_PX;

export function projectPoint(point: LatLon): Point {
  const { x, y } = projectToWorld(point);
  return { x: (x - 0.5) * WORLD_WIDTH, y: (0.5 - y) * WORLD_WIDTH };
}

export function unprojectPoint({ x, y }: Point): LatLon {
  return unprojectFromWorld({ x: x / WORLD_WIDTH + 0.5, y: 0.5 - y / WORLD_WIDTH });
}

export function measureSeparation(from: Point, to: Point): number {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

/** The width of a screen point. */
export function getPixelSize(zoom: number): number {
  return WORLD_WIDTH / WORLD_SIZE_PX / (1 << zoom);
}

/** The lowest zoom at which `size` spans `pixelCount` screen points. */
export function getZoomForSize(size: number, pixelCount: number): number {
  return Math.max(0, Math.ceil(Math.log2((pixelCount * getPixelSize(0)) / Math.max(size, 1))));
}

/** A line of two or more points, addressed by the distance along it. */
export class ProjectedLine {
  readonly length: number;
  private readonly offsets: number[];

  constructor(readonly points: readonly Point[]) {
    let length = 0;
    this.offsets = points.map(
      (point, index) => (length += measureSeparation(points[Math.max(0, index - 1)]!, point)),
    );
    this.length = length;
  }

  /** `offset` is clamped to the line. */
  getPoint(offset: number): Point {
    const index = this.findSegmentIndex(offset);
    const from = this.points[index]!;
    const to = this.points[index + 1]!;
    const start = this.offsets[index]!;
    const fraction = Math.max(0, Math.min(1, (offset - start) / (this.offsets[index + 1]! - start || 1)));
    return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
  }

  listVerticesBetween(startOffset: number, endOffset: number): Point[] {
    return this.points.slice(this.findSegmentIndex(startOffset) + 1, this.findSegmentIndex(endOffset) + 1);
  }

  private findSegmentIndex(offset: number): number {
    let low = 0;
    let high = this.points.length - 2;
    while (low < high) {
      const middle = (low + high + 1) >>> 1;
      if (this.offsets[middle]! <= offset) low = middle;
      else high = middle - 1;
    }
    return low;
  }
}
