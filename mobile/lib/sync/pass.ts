import { COLLECTIONS } from '@saltbush/core/sync/collections';
import { AccountChangedError, type AccountClient, createAccountClient } from '../api/account-client';
import type { Database, SqlExecutor } from '../database/database';
import { ACTIVE_OWNER_SQL } from '../database/ownership';
import type { Runtime } from '../runtime/runtime';

/** One run of sync for one account. It sends nothing as, and writes nothing into, any other account. */
export interface SyncPass {
  ownerId: string;
  database: Pick<Database, 'selectRow' | 'selectRows'>;
  getTimeMs: () => number;
  requestJson: AccountClient['requestJson'];
  runTransaction: Database['runTransaction'];
  /** Applying a response queued more to push. */
  needsNextRound: boolean;
  /** By record id, the 500 responses to single records, which stay queued while the other records are sent. */
  serverErrors: Map<string, Error>;
}

/** Returns null while signed out. */
export function createSyncPass(runtime: Runtime): SyncPass | null {
  const { database, session, services } = runtime;
  const ownerId = session.store.getState().user?.id;
  if (!ownerId) return null;
  return {
    ownerId,
    database,
    getTimeMs: services.getTimeMs,
    requestJson: createAccountClient(runtime, ownerId).requestJson,
    runTransaction: (action) =>
      database.runTransaction(async (transaction) => {
        const isActive = await transaction.selectRow(`SELECT 1 WHERE ? = ${ACTIVE_OWNER_SQL}`, [ownerId]);
        // A row that was queued after a 401 would count as sent, and so could not go to the next account.
        if (!isActive || session.store.getState().user?.id !== ownerId)
          throw new AccountChangedError(`Account ${ownerId} is no longer active`);
        return action(transaction);
      }),
    needsNextRound: false,
    serverErrors: new Map(),
  };
}

/** A release with more collections pulls from the start, since the release before it skipped their records. */
export async function readCursor({ database, ownerId }: SyncPass): Promise<string> {
  const row = await database.selectRow<{ cursor: string }>(
    'SELECT cursor FROM syncCursors WHERE ownerId = ? AND collectionNames = ?',
    [ownerId, COLLECTIONS.join()],
  );
  return row?.cursor ?? '';
}

export async function writeCursor(transaction: SqlExecutor, ownerId: string, cursor: string): Promise<void> {
  await transaction.runStatement(
    `INSERT INTO syncCursors (ownerId, cursor, collectionNames) VALUES (?, ?, ?)
     ON CONFLICT DO UPDATE SET cursor = excluded.cursor, collectionNames = excluded.collectionNames`,
    [ownerId, cursor, COLLECTIONS.join()],
  );
}
