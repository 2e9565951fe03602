import { type Feature, fromGeojsonVt } from '@maplibre/vt-pbf';
import maplibreContour from 'maplibre-contour';
import simplify from 'simplify-js';
import type { MapStorage } from '../map-data/versions';
import { type HeightRaster, RASTER_MARGIN, readHeightRaster, type TileCoordinates } from './height-raster';

const CELL_COUNT = 192;
const TILE_EXTENT = 4096;
/** Lines run to the centre of this many cells past the tile's edge. */
const BUFFER_CELL_COUNT = 2;
/** generateIsolines rounds its coordinates, so they are traced on a grid much finer than the tile's. */
const TRACE_UNITS_PER_CELL = 1024;
const SIMPLIFY_TOLERANCE = 1.5;
const INTERVALS_M_BY_ZOOM: Record<number, number> = { 10: 50, 11: 50, 12: 20 };
const LOW_ZOOM_INTERVAL_M = 100;
const CONTOURS_PER_INDEX = 5;
/** Keeps a threshold off the whole-metre level of a lake or plain, where rounding would scatter lines. */
const THRESHOLD_OFFSET_M = 0.1;

/** Returns the lines of each elevation in metres, as flat x, y lists in TRACE_UNITS_PER_CELL. */
function traceContours({ size, heights }: HeightRaster, intervalM: number): Record<number, number[][]> {
  const sampleCount = CELL_COUNT + 2 * BUFFER_CELL_COUNT;
  const inset = RASTER_MARGIN - BUFFER_CELL_COUNT;
  const samples = new maplibreContour.HeightTile(
    sampleCount,
    sampleCount,
    (x, y) => heights[(y + inset) * size + x + inset]! - THRESHOLD_OFFSET_M,
  );
  return maplibreContour.generateIsolines(intervalM, samples, (sampleCount - 1) * TRACE_UNITS_PER_CELL, 0);
}

function toTileUnits(traceUnits: number): number {
  return ((traceUnits / TRACE_UNITS_PER_CELL + 0.5 - BUFFER_CELL_COUNT) * TILE_EXTENT) / CELL_COUNT;
}

function simplifyContour(coordinates: number[]): [number, number][] {
  const points: { x: number; y: number }[] = [];
  for (let index = 0; index < coordinates.length; index += 2)
    points.push({ x: toTileUnits(coordinates[index]!), y: toTileUnits(coordinates[index + 1]!) });
  return simplify(points, SIMPLIFY_TOLERANCE, true).map(({ x, y }) => [Math.round(x), Math.round(y)]);
}

/** A vector tile whose layer `contours` has `elevationM` and `isIndex`. */
export async function renderContourTile(map: MapStorage, tile: TileCoordinates): Promise<Uint8Array | null> {
  const raster = await readHeightRaster(map, tile, CELL_COUNT, 2);
  if (!raster) return null;
  const intervalM = INTERVALS_M_BY_ZOOM[tile.z] ?? LOW_ZOOM_INTERVAL_M;
  const features = Object.entries(traceContours(raster, intervalM)).flatMap(([key, lines]): Feature[] => {
    const elevationM = Number(key);
    const isIndex = elevationM % (intervalM * CONTOURS_PER_INDEX) === 0;
    // The coastline is the contour at 0 m.
    return elevationM > 0
      ? [{ type: 2, geometry: lines.map(simplifyContour), tags: { elevationM, isIndex } }]
      : [];
  });
  return features.length > 0
    ? fromGeojsonVt({ contours: { features } }, { version: 2, extent: TILE_EXTENT })
    : null;
}
