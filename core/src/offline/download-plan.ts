import { LIMITS } from '../api/limits';
import type { DownloadScope, ManifestEntry } from '../api/offline';
import { formatBytes } from '../format/units';
import { listChunkIds } from './chunk-ids';

/** Recorded on the device for a chunk that has no data, such as a cell of open sea. */
export const EMPTY_FINGERPRINT = 'empty';

export interface DownloadPlan {
  /** The size of the whole region. */
  sizeBytes: number;
  /** Chunks that the device lacks, or holds in another version. */
  missingChunks: ManifestEntry[];
  missingBytes: number;
  /** Chunks without data that the device has not recorded as such. */
  emptyChunkIds: string[];
}

export function sumSizes(chunks: readonly Pick<ManifestEntry, 'sizeBytes'>[]): number {
  return chunks.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
}

export function planDownload(
  { tilesetIds, cells }: DownloadScope,
  manifest: readonly ManifestEntry[],
  installedChunks: readonly ManifestEntry[],
): DownloadPlan {
  const installedById = new Map(installedChunks.map((chunk) => [chunk.id, chunk]));
  const findCurrentCopy = (id: string, fingerprint: string): ManifestEntry | undefined => {
    const chunk = installedById.get(id);
    return chunk?.fingerprint === fingerprint ? chunk : undefined;
  };
  const listedIds = new Set(manifest.map(({ id }) => id));
  const missingChunks = manifest.filter(({ id, fingerprint }) => !findCurrentCopy(id, fingerprint));
  return {
    sizeBytes: sumSizes(manifest.map((entry) => findCurrentCopy(entry.id, entry.fingerprint) ?? entry)),
    missingChunks,
    missingBytes: sumSizes(missingChunks),
    emptyChunkIds: listChunkIds(tilesetIds, cells).filter(
      (id) => !listedIds.has(id) && !findCurrentCopy(id, EMPTY_FINGERPRINT),
    ),
  };
}

export const REGION_TOO_LARGE_MESSAGE = `A download is limited to ${formatBytes(LIMITS.regionBytes)}. Choose a smaller area or fewer layers.`;

/** Null when adding `missingBytes` leaves the reserve that recordings and photos depend on. */
export function describeStorageShortfall(missingBytes: number, freeBytes: number): string | null {
  const shortfallBytes = missingBytes + LIMITS.storageReserveBytes - freeBytes;
  return missingBytes > 0 && shortfallBytes > 0
    ? `Not enough storage. Free another ${formatBytes(shortfallBytes)}: ${formatBytes(LIMITS.storageReserveBytes)} is kept spare for your trips.`
    : null;
}
