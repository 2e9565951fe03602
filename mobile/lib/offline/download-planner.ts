import { LIMITS } from '@saltbush/core/api/limits';
import { type DownloadScope, type ManifestEntry, manifestSchema } from '@saltbush/core/api/offline';
import {
  CHUNK_FORMAT_VERSION,
  CHUNK_TOO_LARGE_MESSAGE,
  MAX_CHUNK_BYTES,
} from '@saltbush/core/offline/chunk-format';
import { listChunkIds } from '@saltbush/core/offline/chunk-ids';
import {
  describeStorageShortfall,
  type DownloadPlan,
  listChunkIdsWithLostContent,
  planDownload,
  REGION_TOO_LARGE_MESSAGE,
} from '@saltbush/core/offline/download-plan';
import {
  exceedsPackLimit,
  listPackEntries,
  MAPBOX_TILESET_ID,
  PACK_LIMIT_MESSAGE,
} from '@saltbush/core/offline/mapbox-packs';
import type { OfflineRegion } from '@saltbush/core/offline/region';
import { UserFacingError } from '../feedback/errors';
import type { Runtime } from '../runtime/runtime';
import { listCountedChunks } from './chunk-repository';
import { listRegions, updateRegion } from './region-repository';
import { transferJson } from '../api/transfer';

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

/** The chunks that an update of `region` would replace, but whose new version lacks another region's content. */
export async function fetchPinnedChunkIds(
  runtime: Runtime,
  region: OfflineRegion,
  manifest: readonly ManifestEntry[],
  installedChunks: readonly ManifestEntry[],
  signal?: AbortSignal,
): Promise<string[]> {
  const fingerprints = new Map(installedChunks.map(({ id, fingerprint }) => [id, fingerprint]));
  const replacedIds = new Set(
    manifest.flatMap(({ id, fingerprint }) =>
      (fingerprints.get(id) ?? fingerprint) === fingerprint ? [] : id,
    ),
  );
  if (replacedIds.size === 0) return [];
  const { tilesetIds } = region;
  const scopes = (await listRegions(runtime.database))
    .filter(({ id }) => id !== region.id)
    .filter((other) => listChunkIds(other.tilesetIds, other.cells).some((id) => replacedIds.has(id)))
    .map(({ cells }) => ({ tilesetIds, cells }));
  if (scopes.length === 0) return [];
  const cells = [...new Set(scopes.flatMap((scope) => scope.cells))];
  return listChunkIdsWithLostContent(
    scopes,
    await fetchManifest(runtime, { tilesetIds, cells }, signal),
    installedChunks,
  );
}

/** Sets each idle region of `regions` to `ready` or `outdated`, by comparing its chunks with the server's. */
export async function refreshRegionStates(
  runtime: Runtime,
  regions: readonly OfflineRegion[],
): Promise<void> {
  const { database } = runtime;
  for (const region of regions) {
    const manifest = await fetchManifest(runtime, region);
    const installedChunks = await listCountedChunks(database);
    const { missingChunks, emptyChunkIds, retainedTilesetIds, sizeBytes } = planDownload(
      region,
      manifest,
      installedChunks,
      await fetchPinnedChunkIds(runtime, region, manifest, installedChunks),
    );
    const isOutdated = missingChunks.length + emptyChunkIds.length > 0;
    await updateRegion(
      database,
      region.id,
      { retainedTilesetIds, ...(isOutdated ? { state: 'outdated' } : { state: 'ready', sizeBytes }) },
      ['ready', 'outdated'],
    );
  }
}

export async function findStorageShortfall(
  { services }: Runtime,
  missingBytes: number,
): Promise<StorageShortfallError | null> {
  const message = describeStorageShortfall(missingBytes, await services.chunkStorage.getFreeBytes());
  return message ? new StorageShortfallError(message) : null;
}

/** The limit that `plan` would exceed: the size of a region, Mapbox's pack count, or free storage. */
export async function findLimitError(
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
