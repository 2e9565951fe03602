import { LIMITS } from '../api/limits';
import type { DownloadScope, ManifestEntry } from '../api/offline';
import { formatBytes } from '../format/units';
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

function indexChunks(chunks: readonly ManifestEntry[]): Map<string, ManifestEntry> {
  return new Map(chunks.map((chunk) => [chunk.id, chunk]));
}

/** Counts the tracks of a base cell. A cell of any other tileset counts 1 when it has data. */
function countCellContent(
  tilesetId: string,
  listed: ManifestEntry | undefined,
  installed: ManifestEntry | undefined,
): { installedCount: number; listedCount: number } {
  const isBase = tilesetId === 'base';
  const hasData = installed !== undefined && installed.fingerprint !== EMPTY_FINGERPRINT;
  const installedCount = isBase ? (installed?.trackCount ?? 0) : Number(hasData);
  if (!listed) return { installedCount, listedCount: 0 };
  return { installedCount, listedCount: isBase ? (listed.trackCount ?? installedCount) : installedCount };
}

/**
 * The chunks in which `manifest` has lost content that the device holds for any one of `scopes`. An extract that
 * lacks an area still yields its base chunks, because coasts and borders come from the backdrop.
 */
export function listChunkIdsWithLostContent(
  scopes: readonly DownloadScope[],
  manifest: readonly ManifestEntry[],
  installedChunks: readonly ManifestEntry[],
): string[] {
  const [listed, installed] = [indexChunks(manifest), indexChunks(installedChunks)];
  return scopes.flatMap(({ tilesetIds, cells }) =>
    tilesetIds.flatMap((tilesetId) => {
      const totals = new Map<string, { installedCount: number; listedCount: number }>();
      for (const cell of cells) {
        const chunkIds = listChunkIds([tilesetId], [cell]);
        const cellChunkId = chunkIds.at(-1)!;
        const counts = countCellContent(tilesetId, listed.get(cellChunkId), installed.get(cellChunkId));
        for (const id of chunkIds) {
          const total = totals.get(id) ?? { installedCount: 0, listedCount: 0 };
          total.installedCount += counts.installedCount;
          total.listedCount += counts.listedCount;
          totals.set(id, total);
        }
      }
      return [...totals].flatMap(([id, { installedCount, listedCount }]) => {
        const maxLostTrackCount =
          tilesetId === 'base' && listedCount > 0 ? Math.max(listedCount, MIN_LOST_TRACK_COUNT) : 0;
        return installedCount - listedCount > maxLostTrackCount ? id : [];
      });
    }),
  );
}

/**
 * An update never deletes content: a chunk that the server has dropped or depleted is retained, as is each of
 * `pinnedChunkIds`.
 */
export function planDownload(
  scope: DownloadScope,
  manifest: readonly ManifestEntry[],
  installedChunks: readonly ManifestEntry[],
  pinnedChunkIds: readonly string[] = [],
): DownloadPlan {
  const { tilesetIds, cells } = scope;
  const [listed, installed] = [indexChunks(manifest), indexChunks(installedChunks)];
  const chunkIds = listChunkIds(tilesetIds, cells);
  const lostContentIds = new Set([
    ...listChunkIdsWithLostContent([scope], manifest, installedChunks),
    ...pinnedChunkIds,
  ]);
  const isCurrent = ({ id }: ManifestEntry): boolean =>
    installed.get(id)?.fingerprint === listed.get(id)?.fingerprint;
  const retainedChunks = chunkIds
    .flatMap((id) => (!listed.has(id) || lostContentIds.has(id) ? (installed.get(id) ?? []) : []))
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
