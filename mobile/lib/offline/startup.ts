import { startOnlineTask } from '../runtime/online-task';
import { PRODUCT_TABLE_NAMES } from '../products/repository';
import type { Runtime } from '../runtime/runtime';
import type { Unsubscribe } from '../services/device-status';
import { failMissingDownloads, removeUnreferencedChunks, replayUpdateJournal } from './chunk-installer';
import { getDownloadQueue } from './download-queue';
import { deleteExpiredRegions, refreshRegions, resumeAfterStorageShortfall } from './maintenance';

const REFRESH_INTERVAL_MS = 1_800_000;
const STORAGE_CHECK_INTERVAL_MS = 300_000;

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
