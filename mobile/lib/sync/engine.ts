import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { AccountChangedError } from '../api/account-client';
import { uploadQueuedPhotos } from '../photos/upload-queue';
import { defineSingleton, getTimestamp, type Runtime } from '../runtime/runtime';
import { LostWritesError } from './lost-writes';
import { createSyncPass, type SyncPass } from './pass';
import { pullPoints, pullRecords } from './pull';
import { pushChanges } from './push';

/** Recovering a trip that was deleted elsewhere takes up to three rounds. */
const MAX_ROUND_COUNT = 3;

export interface SyncActivity {
  activePassCount: number;
  /** The device time at which the latest pass began. */
  startTimeMs: number;
  /** Why the latest pass failed; null after a success. */
  error: unknown;
}

interface SyncOptions {
  /** Also sends rejected records again. */
  isManual?: boolean;
  skipsPhotos?: boolean;
}

interface SyncEngine {
  store: StoreApi<SyncActivity>;
  /** Pushes, pulls and then uploads photos. It does nothing while signed out, and rejects when it should be retried. */
  runSync: (options?: SyncOptions) => Promise<void>;
}

async function syncRecords(runtime: Runtime, pass: SyncPass): Promise<void> {
  const { ownerId } = pass;
  for (let round = 0; round === 0 || (pass.needsNextRound && round < MAX_ROUND_COUNT); round++) {
    pass.needsNextRound = false;
    await pushChanges(pass);
    if ((await pullRecords(pass)) === 'postponed') return;
  }
  await pullPoints(pass);
  await runtime.database.runStatement('UPDATE syncCursors SET syncedAt = ? WHERE ownerId = ?', [
    getTimestamp(runtime),
    ownerId,
  ]);
}

export const getSyncEngine = defineSingleton((runtime): SyncEngine => {
  const store = createStore<SyncActivity>(() => ({ activePassCount: 0, startTimeMs: 0, error: null }));
  // Photos upload outside this mutex, so that a long upload delays no edit or position.
  const runExclusively = pLimit(1);

  async function runSync({ isManual = false, skipsPhotos = false }: SyncOptions = {}): Promise<void> {
    const pass = createSyncPass(runtime);
    if (!pass) return;
    store.setState(({ activePassCount }) => ({
      activePassCount: activePassCount + 1,
      startTimeMs: pass.getTimeMs(),
    }));
    try {
      if (isManual)
        await runtime.database.runStatement('DELETE FROM syncRejections WHERE ownerId = ?', [pass.ownerId]);
      await runExclusively(syncRecords, runtime, pass).catch((error: unknown) => {
        if (!(error instanceof LostWritesError)) throw error;
        return runExclusively(syncRecords, runtime, pass);
      });
      if (!skipsPhotos) await uploadQueuedPhotos(runtime);
      const [serverError] = pass.serverErrors.values();
      if (serverError) throw serverError;
      store.setState({ error: null });
    } catch (error) {
      if (error instanceof AccountChangedError) return;
      store.setState({ error });
      throw error;
    } finally {
      store.setState(({ activePassCount }) => ({ activePassCount: activePassCount - 1 }));
    }
  }

  return { store, runSync };
});
