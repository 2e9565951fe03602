import { DatabaseInUseError, type SqlConnection } from '../../lib/services/sql-connection';
import { openSqliteConnection } from '../common/sqlite';

/** After a reload, the previous document releases its lock within this time. */
const LOCK_TIMEOUT_MS = 2_000;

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

export async function openBrowserDatabase(): Promise<SqlConnection> {
  if (!hasLock) await acquireTabLock();
  // Asks the browser not to evict trips and maps when the disk runs low.
  void navigator.storage.persist();
  return openSqliteConnection();
}
