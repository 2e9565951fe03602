import type { Bbox } from '../api/common';
import { CELL_ZOOM, type CellId, getCellTile, getTileRange, type TileCoordinates } from './cells';

const PARENT_ZOOM = 6;

/** The nationwide roads: one chunk for each parent tile, whichever cells are requested. */
export const BACKBONE_TILESET_ID = 'backbone';
/** From the Cocos Islands to Norfolk Island. */
const BACKBONE_BBOX: Bbox = [96, -44, 168, -9];

/**
 * A chunk holds its root tile and that tile's descendants, down to the next root zoom. A cell therefore
 * needs three: the nationwide chunk, a parent that it shares with its neighbours, and its own.
 */
const CHUNK_ROOT_ZOOMS = [0, PARENT_ZOOM, CELL_ZOOM];

export interface ChunkAddress extends TileCoordinates {
  tilesetId: string;
}

/** "base/9/467/309" */
export function formatChunkId({ tilesetId, z, x, y }: ChunkAddress): string {
  return `${tilesetId}/${z}/${x}/${y}`;
}

export function parseChunkId(chunkId: string): ChunkAddress {
  const [tilesetId = '', z, x, y] = chunkId.split('/');
  return { tilesetId, z: Number(z), x: Number(x), y: Number(y) };
}

/** The id of the chunk that holds `tile`. */
export function getTileChunkId(tilesetId: string, tile: TileCoordinates): string {
  return getAncestorChunkId(tilesetId, tile, Math.max(...CHUNK_ROOT_ZOOMS.filter((zoom) => zoom <= tile.z)));
}

function getAncestorChunkId(tilesetId: string, { z, x, y }: TileCoordinates, rootZoom: number): string {
  return formatChunkId({ tilesetId, z: rootZoom, x: x >> (z - rootZoom), y: y >> (z - rootZoom) });
}

/** The path, in a chunk and on the device, of the routing graph of the tile `fileId`: "9/467/309". */
export function getRoadFilePath(fileId: string): string {
  return `roads/${fileId}`;
}

function listBackboneChunkIds(): string[] {
  const { minX, minY, maxX, maxY } = getTileRange(BACKBONE_BBOX, PARENT_ZOOM);
  const chunkIds: string[] = [];
  for (let x = minX; x <= maxX; x++) {
    for (let y = minY; y <= maxY; y++)
      chunkIds.push(formatChunkId({ tilesetId: BACKBONE_TILESET_ID, z: PARENT_ZOOM, x, y }));
  }
  return chunkIds;
}

/** The chunks that draw `cells` at every zoom: the low zooms first, then each cell's in the order given. */
export function listChunkIds(tilesetIds: readonly string[], cells: readonly CellId[]): string[] {
  if (tilesetIds[0] === BACKBONE_TILESET_ID) return listBackboneChunkIds();
  const chunkIds = CHUNK_ROOT_ZOOMS.flatMap((rootZoom) =>
    cells.flatMap((cell) =>
      tilesetIds.map((tilesetId) => getAncestorChunkId(tilesetId, getCellTile(cell), rootZoom)),
    ),
  );
  return [...new Set(chunkIds)];
}

/** The highest zoom of a chunk rooted at `rootZoom`; a cell's chunk runs to its tileset's maximum. */
export function getChunkMaxZoom(rootZoom: number): number {
  return (CHUNK_ROOT_ZOOMS.find((zoom) => zoom > rootZoom) ?? Infinity) - 1;
}
