import type { Position } from '../api/common';
import { computeBbox } from '../geo/bbox';
import { RADIANS_PER_DEGREE } from '../geo/distance';

/** An SVG path of `lines`, north up and centred in a square of side `size`; empty when they have no extent. */
export function createThumbnailPath(lines: readonly Position[][], size: number): string {
  const [west, south, east, north] = computeBbox(lines.flat()) ?? [0, 0, 0, 0];
  const [centerLon, centerLat] = [(west + east) / 2, (south + north) / 2];
  const lonScale = Math.cos(centerLat * RADIANS_PER_DEGREE);
  const scale = size / Math.max((east - west) * lonScale, north - south);
  if (!Number.isFinite(scale)) return '';
  let path = '';
  for (const line of lines) {
    let [previousX, previousY] = [Infinity, Infinity];
    for (const [index, [lon, lat]] of line.entries()) {
      const x = size / 2 + (lon - centerLon) * lonScale * scale;
      const y = size / 2 - (lat - centerLat) * scale;
      if (Math.hypot(x - previousX, y - previousY) < 1 && index < line.length - 1) continue;
      path += `${index === 0 ? 'M' : 'L'}${x.toFixed(1)},${y.toFixed(1)}`;
      [previousX, previousY] = [x, y];
    }
  }
  return path;
}
