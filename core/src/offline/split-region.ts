import { LIMITS } from '../api/limits';
import type { ManifestEntry } from '../api/offline';
import type { CellId } from './cells';
import { listChunkIds } from './chunk-ids';
import type { RegionRequest } from './region';

/** Includes a margin for an underestimate and for growth of the map. */
const MAX_PART_BYTES = 0.75 * LIMITS.regionBytes;

/** Cuts a corridor that is too large for one region into consecutive parts. */
export function splitRegion(
  request: RegionRequest,
  manifest: readonly ManifestEntry[],
): (RegionRequest & { sizeBytes: number })[] {
  const sizesById = new Map(manifest.map(({ id, sizeBytes }) => [id, sizeBytes]));
  const parts: { cells: CellId[]; chunkIds: Set<string>; sizeBytes: number }[] = [];
  for (const cell of request.cells) {
    let part = parts.at(-1);
    if (!part || part.sizeBytes > MAX_PART_BYTES)
      parts.push((part = { cells: [], chunkIds: new Set(), sizeBytes: 0 }));
    part.cells.push(cell);
    for (const chunkId of listChunkIds(request.tilesetIds, [cell])) {
      if (!part.chunkIds.has(chunkId)) part.sizeBytes += sizesById.get(chunkId) ?? 0;
      part.chunkIds.add(chunkId);
    }
  }
  return parts.map(({ cells, sizeBytes }, index) => {
    const name = parts.length > 1 ? `${request.name} (${index + 1} of ${parts.length})` : request.name;
    return { ...request, name, cells, sizeBytes };
  });
}
