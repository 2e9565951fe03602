import { getMetresPerPixel, WORLD_SIZE_PX } from '@saltbush/core/geo/mercator';
import { ELEVATION_TINTS, HILLSHADE_COLORS, type Rgb } from '@saltbush/core/map-style/palette';
import sharp from 'sharp';
import type { MapVersion } from '../map-data/versions';
import { type HeightRaster, RASTER_MARGIN, readHeightRaster, type TileCoordinates } from './height-raster';

/** One pixel per screen point. */
const TILE_SIZE_PX = WORLD_SIZE_PX;
/** Relief fades out over this distance from the edge of the elevation data. */
const EDGE_FADE_DEG = 0.06;
/** WebP stores alpha losslessly, so fewer levels make a much smaller tile. */
const ALPHA_STEP = 9;
/** The sun is in the north-west, 45 degrees above the horizon. */
const SUN = { horizontal: 0.5, vertical: Math.SQRT1_2 };

/** Returns a cell's colour and its opacity, from 0 to 1. */
type CellPainter = (
  raster: HeightRaster,
  index: number,
  cellSizeM: number,
) => { color: Rgb; opacity: number };

async function renderRasterTile(
  map: MapVersion,
  tile: TileCoordinates,
  paintCell: CellPainter,
): Promise<Uint8Array | null> {
  const raster = await readHeightRaster(map, tile, TILE_SIZE_PX, 1);
  if (!raster || !map.metadata.terrainBbox) return null;
  const [west, south, east, north] = map.metadata.terrainBbox;
  const pixels = new Uint8ClampedArray(TILE_SIZE_PX * TILE_SIZE_PX * 4);
  let isVisible = false;
  for (let row = 0; row < TILE_SIZE_PX; row++) {
    const lat = raster.lats[row + RASTER_MARGIN]!;
    const cellSizeM = getMetresPerPixel(lat, tile.z);
    for (let column = 0; column < TILE_SIZE_PX; column++) {
      const lon = raster.lons[column + RASTER_MARGIN]!;
      const fade = Math.min(1, Math.min(lon - west, east - lon, lat - south, north - lat) / EDGE_FADE_DEG);
      const { color, opacity } = paintCell(
        raster,
        (row + RASTER_MARGIN) * raster.size + column + RASTER_MARGIN,
        cellSizeM,
      );
      const offset = (row * TILE_SIZE_PX + column) * 4;
      pixels[offset] = color[0];
      pixels[offset + 1] = color[1];
      pixels[offset + 2] = color[2];
      // The NaN of a cell without data is stored as 0.
      pixels[offset + 3] = Math.round((opacity * fade * 255) / ALPHA_STEP) * ALPHA_STEP;
      isVisible ||= pixels[offset + 3] !== 0;
    }
  }
  if (!isVisible) return null;
  return sharp(pixels, { raw: { width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: 4 } })
    .webp({ quality: 60, effort: 2 })
    .toBuffer();
}

/** Translucent shadows and highlights. Flat ground is transparent, so one tile suits light and dark maps. */
export function renderHillshadeTile(map: MapVersion, tile: TileCoordinates): Promise<Uint8Array | null> {
  // Coarser cells flatten slopes, so lower zooms exaggerate them.
  const exaggeration = 1.8 * 1.4 ** (10 - tile.z);
  return renderRasterTile(map, tile, ({ size, heights }, index, cellSizeM) => {
    const scale = exaggeration / (2 * cellSizeM);
    const eastSlope = (heights[index + 1]! - heights[index - 1]!) * scale;
    const southSlope = (heights[index + size]! - heights[index - size]!) * scale;
    const illumination =
      (SUN.vertical + SUN.horizontal * (eastSlope + southSlope)) /
      Math.sqrt(1 + eastSlope ** 2 + southSlope ** 2);
    const contrast = illumination - SUN.vertical;
    return {
      color: contrast > 0 ? HILLSHADE_COLORS.highlight : HILLSHADE_COLORS.shadow,
      opacity: Math.abs(contrast) * (contrast > 0 ? 1.6 : 1),
    };
  });
}

function interpolateTint(elevationM: number): Rgb {
  const upperIndex = Math.max(
    1,
    ELEVATION_TINTS.findIndex(([stopM]) => stopM >= elevationM),
  );
  const [lowerM, lower] = ELEVATION_TINTS[upperIndex - 1]!;
  const [upperM, upper] = ELEVATION_TINTS[upperIndex]!;
  const mixChannel = (channel: 0 | 1 | 2): number =>
    lower[channel] + ((upper[channel] - lower[channel]) * (elevationM - lowerM)) / (upperM - lowerM);
  return [mixChannel(0), mixChannel(1), mixChannel(2)];
}

const MAX_TINT_M = ELEVATION_TINTS.at(-1)![0];
const TINTS_BY_METRE = Array.from({ length: MAX_TINT_M + 1 }, (_value, elevationM) =>
  interpolateTint(elevationM),
);

/** The explorer map's colour by elevation. */
export function renderTintTile(map: MapVersion, tile: TileCoordinates): Promise<Uint8Array | null> {
  return renderRasterTile(map, tile, ({ heights }, index) => ({
    color: TINTS_BY_METRE[Math.min(MAX_TINT_M, Math.max(0, Math.round(heights[index]! || 0)))]!,
    opacity: Number.isNaN(heights[index]) ? 0 : 1,
  }));
}
