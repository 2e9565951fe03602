import type { RevisionRange } from '@saltbush/core/api/sync';
import { type Collection, COLLECTIONS } from '@saltbush/core/sync/collections';
import type { SqlExecutor } from '../database/database';
import { MARK_EDITED_SQL, MARK_PHOTO_UNSENT_SQL, RESET_SYNC_STATEMENTS } from '../database/synced-rows';
import type { SqlValue } from '../services/sql-connection';
import type { SyncPass } from './pass';
import { IS_PENDING_SQL } from './pending';

/** The server was restored from a backup. Its lost writes are queued again, and the pass must restart. */
export class LostWritesError extends Error {}

/** Takes the owner's id and the skipped ranges as JSON. */
function formatIsSkippedSql(revisionSql: string): string {
  return `ownerId = ? AND EXISTS (SELECT 1 FROM json_each(?) WHERE ${revisionSql} BETWEEN value ->> 0 AND value ->> 1)`;
}

/**
 * Queues the rows of `collections`, and the photos, that match `conditionSql`, and resolves to their number.
 * A record keeps its revision as its base, from which the server finds the version that it replaced.
 */
export async function requeueRows(
  transaction: SqlExecutor,
  collections: Collection[],
  conditionSql: string,
  parameters: SqlValue[],
): Promise<number> {
  let rowCount = 0;
  for (const statement of [
    ...collections.map((name) => `UPDATE ${name} SET ${MARK_EDITED_SQL} WHERE NOT ${IS_PENDING_SQL}`),
    `UPDATE photos SET ${MARK_PHOTO_UNSENT_SQL} WHERE (deleted OR fileName IS NOT NULL)`,
  ]) {
    rowCount += await transaction.runStatement(`${statement} AND ${conditionSql}`, parameters);
  }
  return rowCount;
}

const RESET_STATEMENTS = [
  // Queued and rejected content may belong to a lost trip, so it is queued again after its trip.
  ...RESET_SYNC_STATEMENTS,
  'UPDATE photos SET uploadError = NULL WHERE ownerId = ?',
  'UPDATE serverSegments SET needsConfirmation = 1 WHERE ownerId = ?',
];

async function requeueLostWrites(
  transaction: SqlExecutor,
  ownerId: string,
  skippedRanges: RevisionRange[],
): Promise<boolean> {
  const parameters = [ownerId, JSON.stringify(skippedRanges)];
  const deleteCursorSql = `DELETE FROM syncCursors WHERE ${formatIsSkippedSql('CAST(cursor AS INTEGER)')}`;
  const changeCount =
    (await requeueRows(transaction, COLLECTIONS, formatIsSkippedSql('revision'), parameters)) +
    (await transaction.runStatement(deleteCursorSql, parameters));
  if (changeCount === 0) return false;
  for (const statement of RESET_STATEMENTS) await transaction.runStatement(statement, [ownerId]);
  return true;
}

/** Must precede applying a response, whose older records would overwrite the lost ones. Throws LostWritesError. */
export async function checkForLostWrites(pass: SyncPass, skippedRanges: RevisionRange[] = []): Promise<void> {
  const { ownerId } = pass;
  if (skippedRanges.length === 0) return;
  if (await pass.runTransaction((transaction) => requeueLostWrites(transaction, ownerId, skippedRanges))) {
    throw new LostWritesError(`Account ${ownerId} has revisions in ${JSON.stringify(skippedRanges)}`);
  }
}
