import { intersectsBbox } from '@saltbush/core/geo/bbox';
import { RENDERED_TILESETS, type RenderedTilesetId } from '@saltbush/core/map-style/tilesets';
import { getTileBbox, type TileCoordinates } from '@saltbush/core/offline/cells';
import { LRUCache } from 'lru-cache';
import pLimit, { type LimitFunction } from 'p-limit';
import type { StorageContext } from '../context';
import { HttpError } from '../http/errors';
import { compressContent, type StoredContent } from '../http/stored-content';
import type { MapVersion } from '../map-data/versions';
import { defineWorkerPool } from '../workers/worker-pool';
import { renderBaseTile } from './base-tile';
import type * as tasks from './worker';

const CACHE_SIZE_BYTES = 200_000_000;
/** An entry's key and objects, which are all that an empty tile costs. */
const ENTRY_OVERHEAD_BYTES = 1_000;
/** Half of the map routes' connections, so that a cached tile or a search never waits for a render. */
const CONCURRENT_QUERY_COUNT = 4;
const THREAD_COUNT = 2;
/** A thread computes one tile while libvips encodes another. */
const TASKS_PER_THREAD = 2;
const MAX_QUEUED_TILE_COUNT = 2_000;
const TERRAIN_TASK_NAMES = {
  contours: 'renderContourTile',
  hillshade: 'renderHillshadeTile',
  tint: 'renderTintTile',
} as const;

export const tileWorkers = defineWorkerPool<typeof tasks>({
  moduleUrl: new URL('./worker.ts', import.meta.url),
  maxThreadCount: THREAD_COUNT,
  tasksPerThread: TASKS_PER_THREAD,
  niceIncrement: 3,
});
const queryQueue = pLimit(CONCURRENT_QUERY_COUNT);
const terrainQueue = pLimit(THREAD_COUNT * TASKS_PER_THREAD);

interface ContentSource {
  renderContent: () => Promise<Uint8Array | null>;
  isImage: boolean;
}

/** Concurrent requests for one key share one render. */
const cache = new LRUCache<string, { content: StoredContent | null }, ContentSource>({
  maxSize: CACHE_SIZE_BYTES,
  sizeCalculation: ({ content }) => ENTRY_OVERHEAD_BYTES + (content?.bytes.length ?? 0),
  // A render that is evicted while in flight must still resolve.
  ignoreFetchAbort: true,
  async fetchMethod(_key, _staleValue, { context: { renderContent, isImage } }) {
    const bytes = await renderContent();
    if (!bytes?.length) return { content: null };
    return { content: isImage ? { bytes, isGzipped: false } : await compressContent(bytes) };
  },
});

/** Throws 503 when `queue` already holds `maxQueuedCount` tasks. */
export function enqueueMapTask<Result>(
  queue: LimitFunction,
  maxQueuedCount: number,
  task: () => Promise<Result>,
): Promise<Result> {
  if (queue.pendingCount >= maxQueuedCount)
    throw new HttpError(503, 'server_busy', 'The server is busy preparing maps. Try again shortly.');
  return queue(task);
}

/** Returns null where the tileset has nothing to draw. */
export async function readCachedTile(
  context: StorageContext,
  map: MapVersion,
  tilesetId: RenderedTilesetId,
  tile: TileCoordinates,
): Promise<StoredContent | null> {
  const { minZoom, maxZoom, contentType } = RENDERED_TILESETS[tilesetId];
  const { terrainBbox } = map.metadata;
  if (tile.z < minZoom || tile.z > maxZoom) return null;
  if (tilesetId !== 'base' && !(terrainBbox && intersectsBbox(terrainBbox, getTileBbox(tile)))) return null;
  const source: ContentSource = {
    isImage: contentType.startsWith('image/'),
    renderContent: () =>
      tilesetId === 'base'
        ? enqueueMapTask(queryQueue, MAX_QUEUED_TILE_COUNT, () => renderBaseTile(context, map, tile))
        : enqueueMapTask(terrainQueue, MAX_QUEUED_TILE_COUNT, () =>
            tileWorkers.runTask(TERRAIN_TASK_NAMES[tilesetId], map, tile),
          ),
  };
  const key = [map.directory, tilesetId, tile.z, tile.x, tile.y].join('/');
  return (await cache.forceFetch(key, { context: source })).content;
}

/** Returns null for a path that `listStyleAssetPaths` does not list. */
export async function readCachedStyleAsset(assetPath: string): Promise<StoredContent | null> {
  const source: ContentSource = {
    isImage: assetPath.endsWith('.png'),
    renderContent: () => tileWorkers.runTask('readStyleAsset', assetPath),
  };
  return (await cache.forceFetch(assetPath, { context: source })).content;
}
