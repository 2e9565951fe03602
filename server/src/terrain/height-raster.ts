import { unprojectFromWorld } from '@saltbush/core/geo/mercator';
import type { MapStorage } from '../map-data/versions';
import { readGrid } from './grid-store';
import { formatGridName, interpolateHeight } from './height-grid';

export interface TileCoordinates {
  z: number;
  x: number;
  y: number;
}

/**
 * Heights at the centres of a tile's cells and of a margin around them; NaN where there is no data.
 * Neighbouring tiles compute equal values where they overlap, so what is drawn from them has no seams.
 */
export interface HeightRaster {
  /** Cells per side, including RASTER_MARGIN on both sides. */
  size: number;
  heights: Float32Array;
  /** By column. */
  lons: number[];
  /** By row. */
  lats: number[];
}

/** Each smoothing pass invalidates one cell at the edge, and drawing reads up to three past the tile. */
export const RASTER_MARGIN = 5;

/** A binomial blur, which removes the facets of bilinear interpolation and SRTM's speckle. */
function smoothHeights({ size, heights }: HeightRaster, passCount: number): void {
  for (let pass = 0; pass < passCount; pass++) {
    for (const stride of [1, size]) {
      const source = heights.slice();
      for (let index = stride; index < source.length - stride; index++) {
        heights[index] = (source[index - stride]! + 2 * source[index]! + source[index + stride]!) / 4;
      }
    }
  }
}

/** The index range that each whole degree occupies in the monotonic list `coordinates`. */
function splitByDegree(coordinates: number[]): { degree: number; start: number; end: number }[] {
  const degrees = coordinates.map(Math.floor);
  return [...new Set(degrees)].map((degree) => ({
    degree,
    start: degrees.indexOf(degree),
    end: degrees.lastIndexOf(degree) + 1,
  }));
}

/** Returns null when the map has no elevation data near the tile. */
export async function readHeightRaster(
  map: MapStorage,
  { z, x, y }: TileCoordinates,
  cellCount: number,
  smoothingPassCount: 1 | 2,
): Promise<HeightRaster | null> {
  const size = cellCount + 2 * RASTER_MARGIN;
  const diagonal = Array.from({ length: size }, (_value, index) => {
    const offset = (index - RASTER_MARGIN + 0.5) / cellCount;
    return unprojectFromWorld({ x: (x + offset) / 2 ** z, y: (y + offset) / 2 ** z });
  });
  const lons = diagonal.map(({ lon }) => lon);
  const lats = diagonal.map(({ lat }) => lat);
  const heights = new Float32Array(size * size).fill(NaN);
  const columnRanges = splitByDegree(lons);
  let hasData = false;
  for (const rows of splitByDegree(lats)) {
    for (const columns of columnRanges) {
      const grid = await readGrid(
        map,
        formatGridName(columns.degree, rows.degree),
        (cellCount * 2 ** z) / 360,
      );
      if (!grid) continue;
      hasData = true;
      for (let row = rows.start; row < rows.end; row++) {
        for (let column = columns.start; column < columns.end; column++) {
          heights[row * size + column] = interpolateHeight(
            grid,
            lons[column]! - columns.degree,
            rows.degree + 1 - lats[row]!,
          );
        }
      }
    }
  }
  if (!hasData) return null;
  const raster = { size, heights, lons, lats };
  smoothHeights(raster, smoothingPassCount);
  return raster;
}
