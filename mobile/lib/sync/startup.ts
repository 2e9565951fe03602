import { COLLECTIONS } from '@saltbush/core/sync/collections';
import { startOnlineTask } from '../runtime/online-task';
import { defineSingleton, type Runtime } from '../runtime/runtime';
import type { Unsubscribe } from '../services/device-status';
import { getSyncEngine } from './engine';
import { IS_SEGMENT_PENDING_SQL } from './pending';
import { purgeDeletedRows } from './purge';

const EDIT_DELAY_MS = 1_000;
/** Batches a recording's points. */
const BATCH_DELAY_MS = 20_000;
const POLL_INTERVAL_MS = 60_000;
/** Exceeds BATCH_DELAY_MS, so that the location task pushes only while the scheduler's timers are suspended. */
const TASK_PUSH_INTERVAL_MS = 30_000;
/** Android allows a location task 15 s. A slower pass continues during the next ones. */
const TASK_WAIT_MS = 10_000;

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

interface SyncLauncher {
  /** Restores the session and starts the scheduler, once per process. After a failure, the next call tries again. */
  startSync: () => Promise<void>;
  /** For the location task to await, since Android runs timers in the background only during a task. */
  pushRecordedPoints: () => Promise<void>;
}

/** Sync lasts as long as the process, in which screens can unmount or never mount. */
export const getSyncLauncher = defineSingleton((runtime): SyncLauncher => {
  const { store, runSync } = getSyncEngine(runtime);
  let restoration: Promise<void> | undefined;
  let stopScheduler: Unsubscribe | undefined;
  let taskPass: Promise<unknown> | undefined;

  async function startSync(): Promise<void> {
    try {
      await (restoration ??= runtime.session.restoreSession());
    } catch (error) {
      restoration = undefined;
      throw error;
    } finally {
      stopScheduler ??= startSyncScheduler(runtime);
    }
  }

  async function pushRecordedPoints(): Promise<void> {
    await startSync();
    const isDue =
      Math.abs(runtime.services.getTimeMs() - store.getState().startTimeMs) >= TASK_PUSH_INTERVAL_MS;
    if (!isDue || taskPass || !runtime.session.store.getState().user) return;
    if (
      !(await runtime.database.selectRow(
        `SELECT 1 FROM recordingSegments WHERE ${IS_SEGMENT_PENDING_SQL} LIMIT 1`,
      ))
    )
      return;
    // The engine's store holds any failure, and a later fix retries.
    const pass = (taskPass ??= Promise.allSettled([runSync({ skipsPhotos: true })]).then(
      () => (taskPass = undefined),
    ));
    await new Promise<void>((resolve) => {
      const timer = setTimeout(resolve, TASK_WAIT_MS);
      void pass.then(() => clearTimeout(timer)).then(resolve);
    });
  }

  return { startSync, pushRecordedPoints };
});
