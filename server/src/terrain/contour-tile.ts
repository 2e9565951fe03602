import { type Feature, fromGeojsonVt } from '@maplibre/vt-pbf';
import { contours } from 'd3-contour';
import simplify from 'simplify-js';
import type { MapStorage } from '../map-data/versions';
import { type HeightRaster, RASTER_MARGIN, readHeightRaster, type TileCoordinates } from './height-raster';

const CELL_COUNT = 192;
const TILE_EXTENT = 4096;
/** Lines run this many cells past the tile's edge. */
const BUFFER_CELLS = 1.5;
const SIMPLIFY_TOLERANCE = 1.5;
const INTERVALS_M_BY_ZOOM: Record<number, number> = { 10: 50, 11: 50, 12: 20 };
const LOW_ZOOM_INTERVAL_M = 100;
const CONTOURS_PER_INDEX = 5;
/** Keeps a threshold off the whole-metre level of a lake or plain, where rounding would scatter lines. */
const THRESHOLD_OFFSET_M = 0.1;

type TilePoint = { x: number; y: number };

/** d3-contour closes its rings along the edge of the raster and of missing data, which are not contours. */
function isContourVertex({ size, heights }: HeightRaster, x: number, y: number): boolean {
  const inset = RASTER_MARGIN - BUFFER_CELLS;
  if (!(x >= inset && y >= inset && x <= size - inset && y <= size - inset)) return false;
  const index = Math.floor(y) * size + Math.floor(x);
  return !Number.isNaN(
    heights[index]! +
      heights[index - 1]! +
      heights[index + 1]! +
      heights[index - size]! +
      heights[index + size]!,
  );
}

function convertRingToLines(raster: HeightRaster, ring: number[][]): [number, number][][] {
  const toTileUnits = (cell: number): number => ((cell - RASTER_MARGIN) * TILE_EXTENT) / CELL_COUNT;
  const runs: TilePoint[][] = [];
  let run: TilePoint[] | null = null;
  for (const [x = NaN, y = NaN] of ring) {
    if (!isContourVertex(raster, x, y)) {
      run = null;
      continue;
    }
    if (!run) runs.push((run = []));
    run.push({ x: toTileUnits(x), y: toTileUnits(y) });
  }
  return runs
    .filter((points) => points.length > 1)
    .map((points) =>
      simplify(points, SIMPLIFY_TOLERANCE, true).map(({ x, y }) => [Math.round(x), Math.round(y)]),
    );
}

function listElevationsM({ heights }: HeightRaster, intervalM: number): number[] {
  let [minM, maxM] = [Infinity, -Infinity];
  for (const heightM of heights) {
    if (heightM < minM) minM = heightM;
    if (heightM > maxM) maxM = heightM;
  }
  const elevationsM: number[] = [];
  // The coastline stands for the contour at 0 m.
  for (let step = Math.max(1, Math.ceil(minM / intervalM)); step * intervalM <= maxM; step++)
    elevationsM.push(step * intervalM);
  return elevationsM;
}

/** A vector tile whose layer `contours` has `elevationM` and `isIndex`. */
export async function renderContourTile(map: MapStorage, tile: TileCoordinates): Promise<Uint8Array | null> {
  const raster = await readHeightRaster(map, tile, CELL_COUNT, 2);
  if (!raster) return null;
  const intervalM = INTERVALS_M_BY_ZOOM[tile.z] ?? LOW_ZOOM_INTERVAL_M;
  const generator = contours().size([raster.size, raster.size]);
  const values = Array.from(raster.heights);
  const features = listElevationsM(raster, intervalM).flatMap((elevationM): Feature[] => {
    const rings = generator.contour(values, elevationM + THRESHOLD_OFFSET_M).coordinates.flat();
    const geometry = rings.flatMap((ring) => convertRingToLines(raster, ring));
    const isIndex = elevationM % (intervalM * CONTOURS_PER_INDEX) === 0;
    return geometry.length > 0 ? [{ type: 2, geometry, tags: { elevationM, isIndex } }] : [];
  });
  return features.length > 0
    ? fromGeojsonVt({ contours: { features } }, { version: 2, extent: TILE_EXTENT })
    : null;
}
