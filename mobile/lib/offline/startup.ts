import { listDeletableProductIds, PRODUCT_TABLE_NAMES } from '../products/repository';
import { startOnlineTask } from '../runtime/online-task';
import type { Runtime } from '../runtime/runtime';
import type { Unsubscribe } from '../services/device-status';
import { failMissingDownloads, removeUnreferencedChunks, replayUpdateJournal } from './chunk-installer';
import { refreshCommunityData } from './community-data';
import { findStorageShortfall, refreshRegionStates } from './download-planner';
import { getDownloadQueue } from './download-queue';
import { deleteRegion, queueRegion } from './region-actions';
import { listDownloads, listRegions } from './region-repository';

const REFRESH_INTERVAL_MS = 1_800_000;
const STORAGE_CHECK_INTERVAL_MS = 300_000;

/** Deletes the regions of products whose retention period has ended by server time. */
async function deleteExpiredRegions(runtime: Runtime): Promise<void> {
  const productIds = await listDeletableProductIds(runtime.database);
  for (const { id, productId } of await listRegions(runtime.database)) {
    if (productIds.includes(productId)) await deleteRegion(runtime, id);
  }
}

async function resumeAfterStorageShortfall(runtime: Runtime): Promise<void> {
  for (const { id, needsStorage, sizeBytes, progress } of await listDownloads(runtime.database)) {
    const remainingBytes = Math.max(1, Math.round(sizeBytes * (1 - progress)));
    if (needsStorage && !(await findStorageShortfall(runtime, remainingBytes)))
      await queueRegion(runtime, id);
  }
}

/** Refreshes conditions and reviews in every downloaded region, then compares each with the server's map. */
async function refreshRegions(runtime: Runtime): Promise<void> {
  const regions = (await listDownloads(runtime.database)).filter(({ downloadedAt }) => downloadedAt);
  await refreshCommunityData(runtime, [...new Set(regions.flatMap(({ cells }) => cells))]);
  await refreshRegionStates(runtime, regions);
}

/** Finishes what the last process left incomplete, resumes downloads, and keeps regions current. */
export function startOfflineMaintenance(runtime: Runtime): Unsubscribe {
  replayUpdateJournal(runtime).catch(console.warn);
  failMissingDownloads(runtime).catch(console.warn);
  removeUnreferencedChunks(runtime).catch(console.warn);
  const tasks = [
    { run: () => refreshRegions(runtime), intervalMs: REFRESH_INTERVAL_MS },
    { run: () => resumeAfterStorageShortfall(runtime), intervalMs: STORAGE_CHECK_INTERVAL_MS },
    { run: () => deleteExpiredRegions(runtime), tableNames: PRODUCT_TABLE_NAMES },
  ];
  const stopFunctions = [
    getDownloadQueue(runtime).start(),
    ...tasks.map((task) => startOnlineTask(runtime, { ...task, requiresSession: false })),
  ];
  return () => stopFunctions.forEach((stopTask) => stopTask());
}
