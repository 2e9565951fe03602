import { DatabaseInUseError, type SqlConnection } from '../../lib/services/sql-connection';
import { openSqliteConnection } from '../common/sqlite';

/** After a reload, the previous document releases its lock within this time. */
const LOCK_TIMEOUT_MS = 2_000;
const QUOTA_PROBE_BYTES = 4_000_000;

let hasLock = false;

/** Holds a lock for the life of this tab. A second tab that opened SQLite would stay broken until reloaded. */
function acquireTabLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('saltbush-database', { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        hasLock = true;
        resolve();
        return new Promise<never>(() => undefined);
      })
      .catch(() => reject(new DatabaseInUseError('Another tab holds the lock "saltbush-database"')));
  });
}

/** expo-sqlite's browser build reports the same error for every failed write, so a test write detects full storage. */
async function explainWriteError(error: unknown): Promise<never> {
  try {
    const directory = await navigator.storage.getDirectory();
    const stream = await (await directory.getFileHandle('quota-probe', { create: true })).createWritable();
    await stream.write(new Uint8Array(QUOTA_PROBE_BYTES));
    await stream.abort();
  } catch (probeError) {
    if (probeError instanceof DOMException && probeError.name === 'QuotaExceededError') throw probeError;
  }
  throw error;
}

export async function openBrowserDatabase(): Promise<SqlConnection> {
  if (!hasLock) await acquireTabLock();
  // Requests persistent storage, so that the browser does not evict trips and maps when free space is low.
  void navigator.storage.persist();
  const connection = await openSqliteConnection();
  return {
    ...connection,
    executeScript: (script) => connection.executeScript(script).catch(explainWriteError),
    runStatement: (statement, parameters) =>
      connection.runStatement(statement, parameters).catch(explainWriteError),
  };
}
