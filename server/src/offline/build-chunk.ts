import type { ManifestEntry } from '@saltbush/core/api/offline';
import { CELL_ZOOM, getTileBbox, getTileRange, type TileCoordinates } from '@saltbush/core/offline/cells';
import { getChunkMaxZoom, parseChunkId } from '@saltbush/core/offline/chunk-ids';
import pLimit from 'p-limit';
import type { StorageContext } from '../context';
import type { StoredContent } from '../http/stored-content';
import type { MapVersion } from '../map-data/versions';
import { listStyleAssetPaths } from '../tiles/style-assets';
import { readCachedStyleAsset } from '../tiles/tile-cache';
import { defineWorkerPool } from '../workers/worker-pool';
import { readRoadFiles } from './road-chunks';
import { BASE_CHUNK_ID } from './style-files';
import type { Tileset } from './tilesets';
import type * as tasks from './worker';

/** All builds together run two renders at a time, so a tile that someone is viewing waits for few of them. */
const renderQueue = pLimit(2);

export const chunkWorkers = defineWorkerPool<typeof tasks>({
  moduleUrl: new URL('./worker.ts', import.meta.url),
  maxThreadCount: 1,
  tasksPerThread: 2,
  niceIncrement: 5,
});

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

/** The chunk's tiles, and in the base chunk the glyphs and sprites. */
async function readRenderedFiles(tileset: Tileset, chunkId: string): Promise<tasks.ChunkSource['files']> {
  const address = parseChunkId(chunkId);
  const readers = new Map<string, () => Promise<StoredContent | null>>();
  for (const tile of listChunkTiles(tileset, address))
    readers.set(`tiles/${address.tilesetId}/${tile.z}/${tile.x}/${tile.y}`, () => tileset.readTile(tile));
  if (chunkId === BASE_CHUNK_ID)
    for (const path of listStyleAssetPaths()) readers.set(path, () => readCachedStyleAsset(path));
  const files = await Promise.all(
    Array.from(readers, async ([path, readContent]) => {
      const content = await renderQueue(readContent);
      return content ? [{ ...content, path }] : [];
    }),
  );
  return files.flat();
}

function getRowExtent(chunkId: string): tasks.ChunkSource['rowExtent'] {
  if (chunkId === BASE_CHUNK_ID) return 'nationwide';
  const address = parseChunkId(chunkId);
  return address.tilesetId === 'base' && address.z === CELL_ZOOM ? getTileBbox(address) : null;
}

/** Returns the chunk gzipped. */
export async function buildChunk(
  { config }: StorageContext,
  map: MapVersion,
  tileset: Tileset,
  { id, fingerprint }: ManifestEntry,
): Promise<Uint8Array> {
  const roadFiles = (await readRoadFiles(map, id)).map((file) => ({ ...file, isGzipped: false }));
  const files = [...(await readRenderedFiles(tileset, id)), ...roadFiles];
  return chunkWorkers.runTask('assembleChunk', config, map, {
    id,
    fingerprint,
    files,
    rowExtent: getRowExtent(id),
  });
}
