import type { ManifestEntry } from '@saltbush/core/api/offline';
import { CorruptChunkError } from '@saltbush/core/offline/chunk-format';
import { parseChunkId } from '@saltbush/core/offline/chunk-ids';
import { type DownloadPlan, planDownload } from '@saltbush/core/offline/download-plan';
import { MAPBOX_TILESET_ID } from '@saltbush/core/offline/mapbox-packs';
import type { OfflineRegion } from '@saltbush/core/offline/region';
import pLimit from 'p-limit';
import { ApiError } from '../api/errors';
import type { Runtime } from '../runtime/runtime';
import { installChunk, installEmptyChunks, listSettledChunks } from './chunk-installer';
import { refreshCommunityData } from './community-data';
import { fetchManifest, fetchPinnedChunkIds, findLimitError, findStorageShortfall } from './download-planner';
import { downloadImageryPack } from './imagery-download';
import { transferBytes } from '../api/transfer';

/** Leaves two of a browser's six connections for the rest of the app. */
const CONCURRENT_CHUNK_COUNT = 4;
/** A region with a chunk above this size downloads one chunk at a time, to bound memory. */
const LARGE_CHUNK_BYTES = 30_000_000;
const MAX_ATTEMPT_COUNT = 3;

interface DownloadOptions {
  signal: AbortSignal;
  onProgress: (status: Pick<OfflineRegion, 'sizeBytes' | 'progress'>) => void;
}

interface AttemptOptions extends DownloadOptions {
  isRetry: boolean;
}

async function downloadChunk(
  runtime: Runtime,
  entry: ManifestEntry,
  { signal, isRetry }: AttemptOptions,
  onProgress: (receivedBytes: number) => void,
): Promise<void> {
  // Checked for each chunk, because estimates can be low and other apps also fill the disk.
  const shortfall = await findStorageShortfall(runtime, entry.sizeBytes);
  if (shortfall) throw shortfall;
  if (parseChunkId(entry.id).tilesetId === MAPBOX_TILESET_ID)
    return downloadImageryPack(runtime, entry, signal, onProgress);
  // A unique query keeps an HTTP cache from repeating a corrupt response.
  const query = isRetry ? `?retry=${runtime.services.createId()}` : '';
  const path = `/offline/chunks/${entry.id}/${entry.fingerprint}${query}`;
  await installChunk(runtime, entry, await transferBytes(runtime.api, path, { signal, onProgress }));
}

/** After a failure no further chunk starts, but those in flight finish, so the next attempt has less to fetch. */
async function downloadChunks(runtime: Runtime, plan: DownloadPlan, options: AttemptOptions): Promise<void> {
  const hasLargeChunk = plan.missingChunks.some(({ sizeBytes }) => sizeBytes > LARGE_CHUNK_BYTES);
  const limit = pLimit(hasLargeChunk ? 1 : CONCURRENT_CHUNK_COUNT);
  const errors: unknown[] = [];
  let completedBytes = plan.sizeBytes - plan.missingBytes;

  async function runTransfer(entry: ManifestEntry): Promise<void> {
    let countedBytes = 0;
    const countProgress = (receivedBytes: number): void => {
      const cappedBytes = Math.min(receivedBytes, entry.sizeBytes);
      completedBytes += cappedBytes - countedBytes;
      countedBytes = cappedBytes;
      options.onProgress({ sizeBytes: plan.sizeBytes, progress: completedBytes / plan.sizeBytes });
    };
    try {
      if (errors.length > 0) return;
      await downloadChunk(runtime, entry, options, countProgress);
      countProgress(entry.sizeBytes);
    } catch (error) {
      errors.push(error);
    }
  }

  await Promise.all(plan.missingChunks.map((entry) => limit(runTransfer, entry)));
  if (errors.length > 0) throw errors[0];
}

async function attemptDownload(
  runtime: Runtime,
  region: OfflineRegion,
  options: AttemptOptions,
): Promise<DownloadPlan> {
  const manifest = await fetchManifest(runtime, region, options.signal);
  const installedChunks = await listSettledChunks(runtime);
  const pinnedChunkIds = await fetchPinnedChunkIds(
    runtime,
    region,
    manifest,
    installedChunks,
    options.signal,
  );
  const plan = planDownload(region, manifest, installedChunks, pinnedChunkIds);
  // Reported before any limit error, because resumeAfterStorageShortfall derives the missing bytes from it.
  options.onProgress({ sizeBytes: plan.sizeBytes, progress: 1 - plan.missingBytes / (plan.sizeBytes || 1) });
  const limitError = await findLimitError(runtime, region, plan);
  if (limitError) throw limitError;
  await downloadChunks(runtime, plan, options);
  await installEmptyChunks(runtime, plan.emptyChunkIds);
  await refreshCommunityData(runtime, region.cells, options.signal);
  return planDownload(region, manifest, await listSettledChunks(runtime), pinnedChunkIds);
}

/** A corrupt response and a reimport on the server both require a new manifest immediately. */
function shouldRestart(error: unknown): boolean {
  return error instanceof CorruptChunkError || (error instanceof ApiError && error.code === 'chunk_outdated');
}

/** Installs whatever `region` lacks of the server's current map, and resolves to its completed plan. */
export async function downloadRegion(
  runtime: Runtime,
  region: OfflineRegion,
  options: DownloadOptions,
): Promise<DownloadPlan> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await attemptDownload(runtime, region, { ...options, isRetry: attemptCount > 1 });
    } catch (error) {
      if (attemptCount === MAX_ATTEMPT_COUNT || !shouldRestart(error)) throw error;
    }
  }
}
