import { subtle } from 'node:crypto';
import type { ManifestEntry } from '@saltbush/core/api/offline';
import { CELL_ZOOM, getTileBbox, getTileRange, type TileCoordinates } from '@saltbush/core/offline/cells';
import { type ChunkFile, encodeChunk } from '@saltbush/core/offline/chunk-format';
import { type ChunkAddress, getChunkMaxZoom, parseChunkId } from '@saltbush/core/offline/chunk-ids';
import type { ChunkRows } from '@saltbush/core/offline/chunk-rows';
import pLimit from 'p-limit';
import type { StorageContext } from '../context';
import type { MapVersion } from '../map-data/versions';
import { listNationwidePoiRows, listPoiRows } from '../pois/chunk-rows';
import { listNationwideSearchRows, listSearchRows } from '../search/chunk-rows';
import { listTracks } from '../tracks/repository';
import { readRoadFiles } from './road-chunks';
import { BASE_CHUNK_ID, readStyleFiles } from './style-files';
import type { Tileset } from './tilesets';

const CONCURRENT_TILE_COUNT = 2;

function* listChunkTiles(tileset: Tileset, root: TileCoordinates): Generator<TileCoordinates> {
  const maxZoom = Math.min(getChunkMaxZoom(root.z), tileset.maxZoom);
  for (let z = Math.max(root.z, tileset.minZoom); z <= maxZoom; z++) {
    const scale = 2 ** (z - root.z);
    const { minX, minY, maxX, maxY } = getTileRange(tileset.bbox, z);
    for (let x = Math.max(minX, root.x * scale); x <= maxX && x < (root.x + 1) * scale; x++) {
      for (let y = Math.max(minY, root.y * scale); y <= maxY && y < (root.y + 1) * scale; y++)
        yield { z, x, y };
    }
  }
}

async function readTileFiles(tileset: Tileset, address: ChunkAddress): Promise<ChunkFile[]> {
  const limit = pLimit(CONCURRENT_TILE_COUNT);
  const files = await Promise.all(
    [...listChunkTiles(tileset, address)].map(async ({ z, x, y }) => {
      const bytes = await limit(() => tileset.readTile(z, x, y));
      return bytes?.length ? [{ path: `tiles/${address.tilesetId}/${z}/${x}/${y}`, bytes }] : [];
    }),
  );
  return files.flat();
}

async function readRows(
  context: StorageContext,
  map: MapVersion,
  chunkId: string,
): Promise<ChunkRows | null> {
  if (chunkId === BASE_CHUNK_ID) {
    return {
      searchRows: await listNationwideSearchRows(context, map),
      pois: await listNationwidePoiRows(context, map),
      tracks: [],
    };
  }
  const address = parseChunkId(chunkId);
  if (address.tilesetId !== 'base' || address.z !== CELL_ZOOM) return null;
  const bbox = getTileBbox(address);
  return {
    searchRows: await listSearchRows(context, map, bbox),
    pois: await listPoiRows(context, map, bbox),
    tracks: await listTracks(context.database, map, bbox),
  };
}

export async function buildChunk(
  context: StorageContext,
  map: MapVersion,
  tileset: Tileset,
  { id, fingerprint }: ManifestEntry,
): Promise<Uint8Array> {
  const files = [...(await readTileFiles(tileset, parseChunkId(id))), ...(await readRoadFiles(map, id))];
  if (id === BASE_CHUNK_ID) files.push(...(await readStyleFiles()));
  return encodeChunk(
    { id, fingerprint, files, rows: await readRows(context, map, id) },
    async (bytes) => new Uint8Array(await subtle.digest('SHA-256', bytes)),
  );
}
