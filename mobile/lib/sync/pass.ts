import { COLLECTIONS } from '@saltbush/core/sync/collections';
import type { ApiClient } from '../api/client';
import type { Database, SqlExecutor } from '../database/database';
import { ACTIVE_OWNER_SQL } from '../database/ownership';
import type { Runtime } from '../runtime/runtime';

/** The account that a pass began with is no longer the signed-in one. */
export class AccountChangedError extends Error {}

/** One run of sync for one account. It sends nothing as, and writes nothing into, any other account. */
export interface SyncPass {
  ownerId: string;
  database: Pick<Database, 'selectRow' | 'selectRows'>;
  getTimeMs: () => number;
  requestJson: ApiClient['requestJson'];
  runTransaction: Database['runTransaction'];
  /** Applying a response queued more to push. */
  needsAnotherRound: boolean;
  /** By record id, the 500 responses to single records, which stay queued while the other records are sent. */
  serverErrors: Map<string, Error>;
}

/** Returns null while signed out. */
export function createSyncPass({ api, database, session, services }: Runtime): SyncPass | null {
  const ownerId = session.store.getState().user?.id;
  if (!ownerId) return null;
  const assertOwner = (currentId: string | undefined): void => {
    if (currentId !== ownerId) throw new AccountChangedError(`Account ${ownerId} is no longer active`);
  };
  return {
    ownerId,
    database,
    getTimeMs: services.getTimeMs,
    // The client reads the token synchronously, so the check and the request see the same session.
    async requestJson(path, schema, options) {
      assertOwner(session.store.getState().user?.id);
      return api.requestJson(path, schema, options);
    },
    runTransaction: (action) =>
      database.runTransaction(async (transaction) => {
        assertOwner((await transaction.selectRow<{ id: string }>(`SELECT ${ACTIVE_OWNER_SQL} AS id`))?.id);
        return action(transaction);
      }),
    needsAnotherRound: false,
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
