import { LIMITS } from '../api/limits';
import type { DownloadScope, ManifestEntry } from '../api/offline';
import { formatBytes } from '../format/units';
import type { CellId } from './cells';
import { listChunkIds, parseChunkId } from './chunk-ids';

/** Recorded on the device for a chunk that has no data, such as a cell of open sea. */
export const EMPTY_FINGERPRINT = 'empty';

/** A smaller drop in a chunk's track count is attributed to map edits, unless no track remains. */
const MIN_LOST_TRACK_COUNT = 10;

export interface DownloadPlan {
  /** The size of the whole region. */
  sizeBytes: number;
  /** Chunks that the device lacks, or holds in another version. */
  missingChunks: ManifestEntry[];
  missingBytes: number;
  /** Chunks without data that the device has not recorded. */
  emptyChunkIds: string[];
  /** Tilesets of which the device keeps chunks whose content the server no longer has. */
  retainedTilesetIds: string[];
}

export function sumSizes(chunks: readonly Pick<ManifestEntry, 'sizeBytes'>[]): number {
  return chunks.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
}

type ChunksById = ReadonlyMap<string, ManifestEntry>;

/**
 * The base chunks in which the server's track count for `cells` has dropped by more than the tolerance. An extract
 * that lacks an area still yields its chunks, because coasts and borders come from the backdrop.
 */
function findDepletedChunkIds(
  cells: readonly CellId[],
  listed: ChunksById,
  installed: ChunksById,
): Set<string> {
  const totals = new Map<string, { installedCount: number; listedCount: number }>();
  for (const cell of cells) {
    const chunkIds = listChunkIds(['base'], [cell]);
    const cellChunkId = chunkIds.at(-1)!;
    const installedCount = installed.get(cellChunkId)?.trackCount ?? 0;
    const entry = listed.get(cellChunkId);
    const listedCount = entry ? (entry.trackCount ?? installedCount) : 0;
    for (const id of chunkIds) {
      const total = totals.get(id) ?? { installedCount: 0, listedCount: 0 };
      total.installedCount += installedCount;
      total.listedCount += listedCount;
      totals.set(id, total);
    }
  }
  const depletedIds = new Set<string>();
  for (const [id, { installedCount, listedCount }] of totals) {
    const toleratedLoss = listedCount === 0 ? 0 : Math.max(listedCount, MIN_LOST_TRACK_COUNT);
    if (installedCount - listedCount > toleratedLoss) depletedIds.add(id);
  }
  return depletedIds;
}

/** An update never deletes content: a chunk that the server has dropped or depleted is retained. */
export function planDownload(
  { tilesetIds, cells }: DownloadScope,
  manifest: readonly ManifestEntry[],
  installedChunks: readonly ManifestEntry[],
): DownloadPlan {
  const listed = new Map(manifest.map((entry) => [entry.id, entry]));
  const installed = new Map(installedChunks.map((chunk) => [chunk.id, chunk]));
  const chunkIds = listChunkIds(tilesetIds, cells);
  const depletedIds = findDepletedChunkIds(cells, listed, installed);
  const isCurrent = ({ id }: ManifestEntry): boolean =>
    installed.get(id)?.fingerprint === listed.get(id)?.fingerprint;
  const retainedChunks = chunkIds
    .flatMap((id) => (!listed.has(id) || depletedIds.has(id) ? (installed.get(id) ?? []) : []))
    .filter((chunk) => chunk.fingerprint !== EMPTY_FINGERPRINT && !isCurrent(chunk));
  const retainedIds = new Set(retainedChunks.map(({ id }) => id));
  const missingChunks = manifest.filter((entry) => !isCurrent(entry) && !retainedIds.has(entry.id));
  const currentChunks = manifest.filter(isCurrent).map(({ id }) => installed.get(id)!);
  return {
    sizeBytes: sumSizes([...currentChunks, ...retainedChunks, ...missingChunks]),
    missingChunks,
    missingBytes: sumSizes(missingChunks),
    // An empty chunk only marks a cell as downloaded, and the backbone has no cells.
    emptyChunkIds: chunkIds.filter((id) => cells.length > 0 && !listed.has(id) && !installed.has(id)),
    retainedTilesetIds: [...new Set(retainedChunks.map(({ id }) => parseChunkId(id).tilesetId))],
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
