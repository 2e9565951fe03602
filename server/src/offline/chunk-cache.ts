import { existsSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { ManifestEntry } from '@saltbush/core/api/offline';
import pLimit from 'p-limit';
import { writeFileAtomically } from '../atomic-file';
import { HttpError } from '../http/errors';
import type { MapStorage } from '../map-data/versions';

/** With each build's concurrent tile queries, this leaves most of the connection pool to other requests. */
const CONCURRENT_BUILD_COUNT = 3;
const MAX_QUEUED_BUILD_COUNT = 200;

type BuildChunk = () => Promise<Uint8Array>;

/** Resolves to the path of the gzipped chunk, which is built first unless it is cached. */
type GetChunkFile = (map: MapStorage, entry: ManifestEntry, build: BuildChunk) => Promise<string>;

async function writeChunkFile(filePath: string, build: BuildChunk): Promise<void> {
  await writeFileAtomically(filePath, await promisify(gzip)(await build()));
}

/** Files live in the map version's directory and go with it. A build outlives a client that times out, whose retry joins it. */
export function createChunkCache(): GetChunkFile {
  const limit = pLimit(CONCURRENT_BUILD_COUNT);
  const pendingBuilds = new Map<string, Promise<void>>();
  return async (map, { id, fingerprint }, build) => {
    const filePath = path.join(map.directory, 'chunks', `${id}-${fingerprint}.gz`);
    if (existsSync(filePath)) return filePath;
    if (!pendingBuilds.has(filePath)) {
      if (limit.pendingCount >= MAX_QUEUED_BUILD_COUNT)
        throw new HttpError(503, 'server_busy', 'The server is busy preparing maps. Try again shortly.');
      pendingBuilds.set(
        filePath,
        limit(writeChunkFile, filePath, build).finally(() => pendingBuilds.delete(filePath)),
      );
    }
    await pendingBuilds.get(filePath);
    return filePath;
  };
}
