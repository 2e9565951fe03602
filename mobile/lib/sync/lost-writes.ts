import { COLLECTIONS, type RevisionRange } from '@saltbush/core/api/sync';
import type { SqlExecutor } from '../database/database';
import { MARK_EDITED_SQL, MARK_PHOTO_UNSENT_SQL, RESET_SYNC_STATEMENTS } from '../database/synced-rows';
import type { SyncPass } from './pass';
import { DEVICE_POINT_COUNT_SQL, IS_PENDING_SQL } from './pending';

/** The server was restored from a backup. Its lost writes are queued again, and the pass must restart. */
export class LostWritesError extends Error {}

/** Takes the owner's id and the skipped ranges as JSON. */
function formatIsSkippedSql(revisionSql: string): string {
  return `ownerId = ? AND EXISTS (SELECT 1 FROM json_each(?) WHERE ${revisionSql} BETWEEN value ->> 0 AND value ->> 1)`;
}

/** A record keeps its lost revision as its base, from which the server finds the version that it replaced. */
const REQUEUE_STATEMENTS = [
  ...COLLECTIONS.map(
    (tableName) =>
      `UPDATE ${tableName} SET ${MARK_EDITED_SQL} WHERE NOT ${IS_PENDING_SQL} AND ${formatIsSkippedSql('revision')}`,
  ),
  `UPDATE photos SET ${MARK_PHOTO_UNSENT_SQL} WHERE (deleted OR fileName IS NOT NULL) AND ${formatIsSkippedSql('revision')}`,
  `DELETE FROM syncCursors WHERE ${formatIsSkippedSql('CAST(cursor AS INTEGER)')}`,
];

const RESET_STATEMENTS = [
  // Queued and rejected content may belong to a lost trip, so it is queued again after its trip.
  ...RESET_SYNC_STATEMENTS,
  'UPDATE photos SET uploadError = NULL WHERE ownerId = ?',
  // Sending a segment's last point again makes the server report how many points it has.
  `UPDATE serverSegments SET pointCount = MAX(0, MIN(pointCount, ${DEVICE_POINT_COUNT_SQL}) - 1) WHERE ownerId = ?`,
];

async function requeueLostWrites(
  transaction: SqlExecutor,
  ownerId: string,
  skippedRanges: RevisionRange[],
): Promise<boolean> {
  let changeCount = 0;
  for (const statement of REQUEUE_STATEMENTS) {
    changeCount += await transaction.runStatement(statement, [ownerId, JSON.stringify(skippedRanges)]);
  }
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
