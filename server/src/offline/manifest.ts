import { createHash } from 'node:crypto';
import type { DownloadScope, ManifestEntry } from '@saltbush/core/api/offline';
import { CHUNK_FORMAT_VERSION } from '@saltbush/core/offline/chunk-format';
import { listChunkIds } from '@saltbush/core/offline/chunk-ids';
import type { StorageContext } from '../context';
import type { MapVersion } from '../map-data/versions';
import { BASE_CHUNK_ID, describeStyleFiles } from './style-files';
import { openTileset, type Tileset } from './tilesets';

/** Adds what the server release contributes to a chunk, so that a release which changes it also outdates it. */
async function completeEntry({
  id,
  fingerprint,
  sizeBytes,
  trackCount,
}: ManifestEntry): Promise<ManifestEntry> {
  const style = id === BASE_CHUNK_ID ? await describeStyleFiles() : null;
  return {
    id,
    fingerprint: createHash('sha256')
      .update([CHUNK_FORMAT_VERSION, fingerprint, style?.fingerprint].join())
      .digest('hex')
      .slice(0, 16),
    sizeBytes: sizeBytes + (style?.sizeBytes ?? 0),
    trackCount,
  };
}

export async function listManifestEntries(
  tileset: Tileset,
  chunkIds: readonly string[],
): Promise<ManifestEntry[]> {
  return Promise.all((await tileset.listEntries(chunkIds)).map(completeEntry));
}

/** The chunks of `scope` that hold data, in the order in which to download them. */
export async function readManifest(
  context: StorageContext,
  map: MapVersion,
  { tilesetIds, cells }: DownloadScope,
): Promise<ManifestEntry[]> {
  const entriesById = new Map<string, ManifestEntry>();
  for (const tilesetId of new Set(tilesetIds)) {
    const tileset = await openTileset(context, map, tilesetId);
    if (!tileset) continue;
    for (const entry of await listManifestEntries(tileset, listChunkIds([tilesetId], cells)))
      entriesById.set(entry.id, entry);
  }
  return listChunkIds(tilesetIds, cells).flatMap((id) => entriesById.get(id) ?? []);
}
