import type { SqlValue } from '../services/sql-connection';
import type { SqlExecutor } from './database';
import { ACTIVE_OWNER_SQL } from './ownership';

/** `local` rows have never been pushed and `dirty` rows were edited since; both wait for the next sync. */
export type SyncState = 'local' | 'synced' | 'dirty' | 'conflict';

type ColumnValues = { updatedAt: string } & Record<string, SqlValue | boolean | undefined>;

/** The SET clause that queues an existing row for sync. */
export const MARK_EDITED_SQL = `editCount = editCount + 1, syncState = IIF(revision IS NULL, 'local', 'dirty')`;

/** The SET clause that makes a row one that was never pushed. */
export const MARK_UNSENT_SQL = `revision = NULL, syncState = 'local'`;
export const MARK_PHOTO_UNSENT_SQL = `${MARK_UNSENT_SQL}, status = 'local', remoteKey = NULL, uploadError = NULL`;

/** Each takes an owner's id. After them, the next sync rebuilds its outbox and pulls from the first revision. */
export const RESET_SYNC_STATEMENTS = ['syncCursors', 'syncOutbox', 'syncRejections'].map(
  (tableName) => `DELETE FROM ${tableName} WHERE ownerId = ?`,
);

function splitColumns(values: ColumnValues): { names: string[]; parameters: SqlValue[] } {
  const entries = Object.entries(values).filter(([, value]) => value !== undefined);
  return {
    names: entries.map(([name]) => name),
    parameters: entries.map(([, value]) => (typeof value === 'boolean' ? Number(value) : (value ?? null))),
  };
}

/** Inserts a row for the active account and queues it for sync. */
export async function insertSyncedRow(
  executor: SqlExecutor,
  tableName: string,
  values: ColumnValues & { id: string },
): Promise<void> {
  const { names, parameters } = splitColumns(values);
  await executor.runStatement(
    `INSERT INTO ${tableName} (ownerId, ${names.join(', ')}) VALUES (${ACTIVE_OWNER_SQL}${', ?'.repeat(names.length)})`,
    parameters,
  );
}

/** Writes a local edit and queues it for sync; `deleted: true` is the soft delete. Resolves to false when `id` does not exist. */
export async function updateSyncedRow(
  executor: SqlExecutor,
  tableName: string,
  id: string,
  values: ColumnValues,
): Promise<boolean> {
  const { names, parameters } = splitColumns(values);
  const assignments = names.map((name) => `${name} = ?`).join(', ');
  return (
    (await executor.runStatement(`UPDATE ${tableName} SET ${assignments}, ${MARK_EDITED_SQL} WHERE id = ?`, [
      ...parameters,
      id,
    ])) > 0
  );
}
