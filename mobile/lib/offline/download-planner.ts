import { LIMITS } from '@saltbush/core/api/limits';
import { type DownloadScope, type ManifestEntry, manifestSchema } from '@saltbush/core/api/offline';
import {
  CHUNK_FORMAT_VERSION,
  CHUNK_TOO_LARGE_MESSAGE,
  MAX_CHUNK_BYTES,
} from '@saltbush/core/offline/chunk-format';
import {
  describeStorageShortfall,
  type DownloadPlan,
  REGION_TOO_LARGE_MESSAGE,
} from '@saltbush/core/offline/download-plan';
import {
  exceedsPackLimit,
  listPackEntries,
  MAPBOX_TILESET_ID,
  PACK_LIMIT_MESSAGE,
} from '@saltbush/core/offline/mapbox-packs';
import { UserFacingError } from '../feedback/errors';
import type { Runtime } from '../runtime/runtime';
import { listRegions } from './region-repository';
import { transferJson } from './transfer';

export class StorageShortfallError extends UserFacingError {}

export async function fetchManifest(
  { api }: Runtime,
  { tilesetIds, cells }: DownloadScope,
  signal?: AbortSignal,
): Promise<ManifestEntry[]> {
  const body = { tilesetIds: tilesetIds.filter((id) => id !== MAPBOX_TILESET_ID), cells };
  const { formatVersion, chunks } = await transferJson(api, '/offline/manifest', manifestSchema, {
    body,
    signal,
  });
  if (formatVersion !== CHUNK_FORMAT_VERSION)
    throw new UserFacingError('Update Saltbush to download the latest maps.');
  return tilesetIds.includes(MAPBOX_TILESET_ID) ? [...chunks, ...listPackEntries(cells)] : chunks;
}

export async function findStorageShortfall(
  { services }: Runtime,
  missingBytes: number,
): Promise<StorageShortfallError | null> {
  const message = describeStorageShortfall(missingBytes, await services.chunkStorage.getFreeBytes());
  return message ? new StorageShortfallError(message) : null;
}

/** The limit that `plan` would exceed: the size of a region, Mapbox's pack count, or free storage. */
export async function findDownloadRefusal(
  runtime: Runtime,
  scope: DownloadScope,
  plan: DownloadPlan,
): Promise<UserFacingError | null> {
  if (plan.sizeBytes > LIMITS.regionBytes) return new UserFacingError(REGION_TOO_LARGE_MESSAGE);
  if (plan.missingChunks.some(({ sizeBytes }) => sizeBytes > MAX_CHUNK_BYTES))
    return new UserFacingError(CHUNK_TOO_LARGE_MESSAGE);
  if (scope.tilesetIds.includes(MAPBOX_TILESET_ID)) {
    const imageryCells = [scope, ...(await listRegions(runtime.database))]
      .filter(({ tilesetIds }) => tilesetIds.includes(MAPBOX_TILESET_ID))
      .flatMap(({ cells }) => cells);
    if (exceedsPackLimit(imageryCells)) return new UserFacingError(PACK_LIMIT_MESSAGE);
  }
  return findStorageShortfall(runtime, plan.missingBytes);
}
