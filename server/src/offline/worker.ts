import { createHash } from 'node:crypto';
import { gunzipSync, gzipSync } from 'node:zlib';
import type { Bbox } from '@saltbush/core/api/common';
import { encodeChunk } from '@saltbush/core/offline/chunk-format';
import type { ChunkRows } from '@saltbush/core/offline/chunk-rows';
import type { StorageConfig } from '../config';
import { createContext } from '../context';
import type { StoredContent } from '../http/stored-content';
import type { MapVersion } from '../map-data/versions';
import { listNationwidePoiRows, listPoiRows } from '../pois/download-repository';
import { listNationwideSearchRows, listSearchRows } from '../search/row-repository';
import { listTracks } from '../tracks/repository';

export interface ChunkSource {
  id: string;
  fingerprint: string;
  files: (StoredContent & { path: string })[];
  /** Null for a chunk without rows. */
  rowExtent: Bbox | 'nationwide' | null;
}

async function readRows(
  config: StorageConfig,
  map: MapVersion,
  extent: Bbox | 'nationwide',
): Promise<ChunkRows> {
  const context = createContext(config, 1);
  try {
    return extent === 'nationwide'
      ? {
          searchRows: await listNationwideSearchRows(context, map),
          pois: await listNationwidePoiRows(context, map),
          tracks: [],
        }
      : {
          searchRows: await listSearchRows(context, map, extent),
          pois: await listPoiRows(context, map, extent),
          tracks: await listTracks(context.database, map, extent),
        };
  } finally {
    await context.pool.end();
  }
}

/** Adds the chunk's rows to its files, and returns it encoded and gzipped. */
export async function assembleChunk(
  config: StorageConfig,
  map: MapVersion,
  { id, fingerprint, files, rowExtent }: ChunkSource,
): Promise<Uint8Array> {
  const chunk = {
    id,
    fingerprint,
    rows: rowExtent && (await readRows(config, map, rowExtent)),
    files: files.map(({ path, bytes, isGzipped }) => ({
      path,
      bytes: isGzipped ? gunzipSync(bytes) : bytes,
    })),
  };
  return gzipSync(await encodeChunk(chunk, async (bytes) => createHash('sha256').update(bytes).digest()));
}
