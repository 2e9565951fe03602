import { createReadStream, existsSync } from 'node:fs';
import path from 'node:path';
import type { Readable } from 'node:stream';
import type { ManifestEntry } from '@saltbush/core/api/offline';
import type { FastifyBaseLogger } from 'fastify';
import pLimit from 'p-limit';
import { writeFileAtomically } from '../files';
import type { StorageContext } from '../context';
import { readDiskSpace } from '../disk-space';
import type { MapStorage, MapVersion } from '../map-data/versions';
import { OperatorError } from '../operator-error';
import { enqueueMapTask } from '../tiles/tile-cache';
import { buildChunk } from './build-chunk';
import type { Tileset } from './tilesets';

export const CONCURRENT_BUILD_COUNT = 3;
const MAX_QUEUED_BUILD_COUNT = 200;

/** Resolves to the gzipped chunk, which is built first unless it is cached. */
type ChunkReader = (
  map: MapVersion,
  tileset: Tileset,
  entry: ManifestEntry,
) => Promise<Uint8Array | Readable>;

/** The file is in the map version's directory, and is removed with it. */
export function getChunkPath(map: MapStorage, { id, fingerprint }: ManifestEntry): string {
  return path.join(map.directory, 'chunks', `${id}-${fingerprint}.gz`);
}

export async function writeChunkFile(
  { config }: StorageContext,
  filePath: string,
  bytes: Uint8Array,
): Promise<void> {
  if ((await readDiskSpace(config)).isFull)
    throw new OperatorError('DATA_DIR has less than DISK_RESERVE_MB free.');
  await writeFileAtomically(filePath, bytes);
}

/**
 * A build continues after its client times out, and a retry awaits the same build. A chunk that cannot be cached is
 * still served.
 */
export function createChunkReader(context: StorageContext, logger: FastifyBaseLogger): ChunkReader {
  const buildQueue = pLimit(CONCURRENT_BUILD_COUNT);
  const pendingBuilds = new Map<string, Promise<Uint8Array>>();
  return async (map, tileset, entry) => {
    const filePath = getChunkPath(map, entry);
    if (existsSync(filePath)) return createReadStream(filePath);
    const build =
      pendingBuilds.get(filePath) ??
      enqueueMapTask(buildQueue, MAX_QUEUED_BUILD_COUNT, async () => {
        const bytes = await buildChunk(context, map, tileset, entry);
        await writeChunkFile(context, filePath, bytes).catch((error: unknown) =>
          logger.warn(error, `Chunk ${entry.id} was not cached`),
        );
        return bytes;
      }).finally(() => pendingBuilds.delete(filePath));
    pendingBuilds.set(filePath, build);
    return build;
  };
}
