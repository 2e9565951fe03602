import { CorruptChunkError } from '@saltbush/core/offline/chunk-format';
import { isRegionActive, type OfflineRegion } from '@saltbush/core/offline/region';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { isTransientError } from '../api/errors';
import { startOnlineTask } from '../runtime/online-task';
import { describeError, isStorageFullError, UserFacingError } from '../feedback/errors';
import { defineSingleton, getTimestamp, type Runtime } from '../runtime/runtime';
import type { Unsubscribe } from '../services/device-status';
import { refreshRegionStates, StorageShortfallError } from './download-planner';
import { downloadRegion } from './region-download';
import { listDownloads, type RegionChanges, updateRegion } from './region-repository';

const PROGRESS_INTERVAL_MS = 400;
const CORRUPT_MESSAGE = 'The map arrived damaged. Check for a Wi-Fi sign-in page.';

interface DownloadQueue {
  /** `isStorageFull` is set while the disk is too full even to store a region's failure. */
  store: StoreApi<{ isStorageFull: boolean }>;
  /** Downloads queued regions, one at a time, whenever there is a connection. */
  start: () => Unsubscribe;
  /** Checks for queued regions immediately, cancelling any backoff. */
  requestPass: () => void;
  /** Resolves once the region, if it is the one downloading, has stopped writing. */
  abortDownload: (regionId: string) => Promise<void>;
}

function describeFailure(error: unknown): RegionChanges {
  if (isTransientError(error)) return { state: 'queued', errorMessage: describeError(error) };
  if (error instanceof CorruptChunkError) return { state: 'failed', errorMessage: CORRUPT_MESSAGE };
  const needsStorage = error instanceof StorageShortfallError || isStorageFullError(error);
  if (!needsStorage && !(error instanceof UserFacingError)) console.warn(error);
  return { state: 'failed', errorMessage: describeError(error), needsStorage };
}

/** Moves `region` through `downloading` to its next state. Rejects when it must be retried later. */
async function runDownload(runtime: Runtime, region: OfflineRegion, signal: AbortSignal): Promise<void> {
  const { database, feedback } = runtime;
  const saveChanges = (changes: RegionChanges): Promise<boolean> =>
    updateRegion(database, region.id, changes, ['downloading']);
  if (
    !(await updateRegion(database, region.id, { state: 'downloading', errorMessage: null }, [
      'queued',
      'downloading',
    ]))
  )
    return;

  let status: RegionChanges = {};
  let savedAtMs = 0;
  function onProgress(nextStatus: RegionChanges): void {
    status = nextStatus;
    if (Math.abs(Date.now() - savedAtMs) < PROGRESS_INTERVAL_MS) return;
    savedAtMs = Date.now();
    saveChanges(status).catch(console.warn);
  }

  try {
    const { sizeBytes, retainedTilesetIds } = await downloadRegion(runtime, region, { signal, onProgress });
    await saveChanges({
      state: 'ready',
      progress: 1,
      sizeBytes,
      retainedTilesetIds,
      downloadedAt: getTimestamp(runtime),
    });
    // Regions share chunks, so this download may have updated others. The periodic refresh repeats a failed check.
    const outdatedRegions = (await listDownloads(database)).filter(({ state }) => state === 'outdated');
    refreshRegionStates(runtime, outdatedRegions).catch(console.warn);
  } catch (error) {
    if (signal.aborted) return;
    await saveChanges({ ...status, ...describeFailure(error) });
    if (isTransientError(error)) throw error;
    feedback.showToast({
      message: `${region.name} didn’t finish downloading. See Offline Maps.`,
      tone: 'error',
    });
  }
}

function createDownloadQueue(runtime: Runtime): DownloadQueue {
  const store = createStore(() => ({ isStorageFull: false }));
  const runExclusively = pLimit(1);
  let active: { regionId: string; controller: AbortController; completion: Promise<unknown> } | null = null;
  let stopTask: Unsubscribe | null = null;

  /** Attempts each queued region, so that one which keeps failing does not block the others. */
  async function runPass(): Promise<void> {
    const errorsByRegion = new Map<string, unknown>();
    while (stopTask) {
      const regions = await listDownloads(runtime.database);
      const region = regions.find(
        (candidate) => isRegionActive(candidate) && !errorsByRegion.has(candidate.id),
      );
      if (!region || !stopTask) break;
      const controller = new AbortController();
      const completion = runDownload(runtime, region, controller.signal).catch((error: unknown) =>
        errorsByRegion.set(region.id, error),
      );
      active = { regionId: region.id, controller, completion };
      await completion;
      active = null;
    }
    const errors = [...errorsByRegion.values()];
    const storageError = errors.find(isStorageFullError);
    if (storageError && !store.getState().isStorageFull) runtime.feedback.showError(storageError);
    store.setState({ isStorageFull: storageError !== undefined });
    if (errors.length > 0) throw errors[0];
  }

  function restartTask(): void {
    stopTask?.();
    stopTask = startOnlineTask(runtime, { run: () => runExclusively(runPass), requiresSession: false });
  }

  return {
    store,
    start() {
      restartTask();
      const stopWatchingChunks = runtime.database.watchChanges((tableNames) => {
        if (tableNames.has('offlineChunks')) store.setState({ isStorageFull: false });
      });
      return () => {
        stopWatchingChunks();
        stopTask?.();
        stopTask = null;
        active?.controller.abort();
      };
    },
    requestPass() {
      if (stopTask) restartTask();
    },
    async abortDownload(regionId) {
      if (active?.regionId !== regionId) return;
      active.controller.abort();
      await active.completion;
    },
  };
}

export const getDownloadQueue = defineSingleton(createDownloadQueue);
