import type { ManifestEntry } from '../api/offline';
import { getRequiredTilesetIds } from '../map-style/tilesets';
import { CELL_ZOOM, type CellId, getCellTile } from './cells';
import { formatChunkId } from './chunk-ids';

/** Each cell of Mapbox imagery is one offline pack, tracked as a chunk of this tileset so that regions share it. */
export const MAPBOX_TILESET_ID = 'mapbox-satellite';
export const MAPBOX_PACK_ZOOMS = { minZoom: 0, maxZoom: 14 } as const;

/** A cell has 1,365 tiles down to zoom 14, assumed to average 25 kB. Mapbox offers no estimate. */
const CELL_PACK_BYTES = 34_000_000;
const MAX_TILE_PACK_COUNT = 750;
/** Mapbox stores one tile pack per tile at the first zoom of each band: 0–5, 6–10 and 11–14. */
const BAND_ZOOMS = { middle: 6, detail: 11 };

export const PACK_LIMIT_MESSAGE = `Satellite imagery is limited to ${MAX_TILE_PACK_COUNT} Mapbox packs on one device, about 45 map squares. Choose a smaller area or delete other imagery.`;

/** `cells` lists every cell of Mapbox imagery that the device would hold. */
export function exceedsPackLimit(cells: readonly CellId[]): boolean {
  const tiles = [...new Set(cells)].map(getCellTile);
  const shift = CELL_ZOOM - BAND_ZOOMS.middle;
  const middleCount = new Set(tiles.map(({ x, y }) => `${x >> shift}/${y >> shift}`)).size;
  return 1 + middleCount + tiles.length * 4 ** (BAND_ZOOMS.detail - CELL_ZOOM) > MAX_TILE_PACK_COUNT;
}

export function listPackEntries(cells: readonly CellId[]): ManifestEntry[] {
  return cells.map((cell) => ({
    id: formatChunkId({ tilesetId: MAPBOX_TILESET_ID, ...getCellTile(cell) }),
    fingerprint: 'pack',
    sizeBytes: CELL_PACK_BYTES,
  }));
}

/** The tilesets that a device must hold to draw `productId`. */
export function getDeviceTilesetIds(productId: string, hasMapboxImagery: boolean): string[] {
  return getRequiredTilesetIds(productId).map((id) =>
    id === 'imagery' && hasMapboxImagery ? MAPBOX_TILESET_ID : id,
  );
}
