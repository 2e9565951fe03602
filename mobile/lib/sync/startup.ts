import { COLLECTIONS } from '@saltbush/core/sync/collections';
import { startOnlineTask } from '../runtime/online-task';
import type { Runtime } from '../runtime/runtime';
import type { Unsubscribe } from '../services/device-status';
import { getSyncEngine } from './engine';
import { purgeDeletedRows } from './purge';

const EDIT_DELAY_MS = 1_000;
/** Batches a recording's points. */
const BATCH_DELAY_MS = 20_000;
const POLL_INTERVAL_MS = 60_000;

export function startSyncScheduler(runtime: Runtime): Unsubscribe {
  const { runSync } = getSyncEngine(runtime);
  void purgeDeletedRows(runtime).catch(runtime.feedback.showError);
  const stopFunctions = [
    startOnlineTask(runtime, {
      requiresSession: true,
      run: runSync,
      tableNames: [...COLLECTIONS, 'photos'],
      changeDelayMs: EDIT_DELAY_MS,
    }),
    startOnlineTask(runtime, {
      requiresSession: true,
      run: () => runSync({ skipsPhotos: true }),
      tableNames: [...COLLECTIONS, 'recordingSegments'],
      changeDelayMs: BATCH_DELAY_MS,
      intervalMs: POLL_INTERVAL_MS,
    }),
  ];
  return () => stopFunctions.forEach((stopTask) => stopTask());
}
