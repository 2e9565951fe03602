import { createHash } from 'node:crypto';
import type { ManifestEntry } from '@saltbush/core/api/offline';
import { getTileChunkId } from '@saltbush/core/offline/chunk-ids';
import type { RasterArchive } from '../raster/archive';

/** The ZIP headers and path of one file. */
const FILE_OVERHEAD_BYTES = 130;

const manifests = new WeakMap<RasterArchive, ManifestEntry[]>();

/** Sizes each chunk of `archive` from its directories. The fingerprint covers each tile's position and length. */
export async function readArchiveManifest(archive: RasterArchive): Promise<ManifestEntry[]> {
  const cached = manifests.get(archive);
  if (cached) return cached;
  const totals = new Map<string, { hash: ReturnType<typeof createHash>; sizeBytes: number }>();
  for await (const tile of archive.listTiles()) {
    const id = getTileChunkId('', tile);
    const total = totals.get(id) ?? { hash: createHash('md5'), sizeBytes: 0 };
    total.hash.update(JSON.stringify(tile));
    total.sizeBytes += tile.sizeBytes + FILE_OVERHEAD_BYTES;
    totals.set(id, total);
  }
  const entries = [...totals].map(([id, { hash, sizeBytes }]) => ({
    id,
    fingerprint: hash.digest('hex'),
    sizeBytes,
  }));
  manifests.set(archive, entries);
  return entries;
}
