import { CHILD_COLLECTIONS, DEFINITIONS } from '@saltbush/core/sync/collections';
import type { SqlExecutor } from '../database/database';
import { MARK_EDITED_SQL } from '../database/synced-rows';
import { moveActiveRecording, readActiveRecording } from '../recording/repository';
import { readTrip, updateTrip } from '../trips/repository';
import { IS_PENDING_SQL, IS_SEGMENT_PENDING_SQL } from './pending';

/**
 * Moves what only this device holds out of a trip that was deleted elsewhere, into its conflict copy.
 * A pending plan is left for the server to move, unless the server has rejected it.
 */
export async function recoverUnsyncedContent(
  transaction: SqlExecutor,
  tripId: string,
  copyId: string,
  timestamp: string,
): Promise<void> {
  if (!(await readTrip(transaction, tripId)) || !(await readTrip(transaction, copyId))) return;
  const recording = await readActiveRecording(transaction);
  if (recording?.tripId === tripId) {
    await moveActiveRecording(transaction, tripId, copyId);
    await updateTrip(transaction, copyId, { state: recording.status }, timestamp);
    // The server then moves the active segment, even if no more points are recorded.
    await transaction.runStatement('UPDATE serverSegments SET needsConfirmation = 1 WHERE id = ?', [
      recording.segmentId,
    ]);
  }
  const moveRows = (tableName: string, conditionSql: string, assignmentsSql = ''): Promise<number> =>
    transaction.runStatement(
      `UPDATE OR REPLACE ${tableName} SET tripId = copyId ${assignmentsSql} FROM (SELECT ? AS copyId)
       WHERE tripId = ? AND ${conditionSql}`,
      [copyId, tripId],
    );
  await moveRows('recordingSegments', IS_SEGMENT_PENDING_SQL);
  await moveRows('syncRejections', `collection = 'trackPoints'`);
  for (const name of [...CHILD_COLLECTIONS, 'photos' as const]) {
    if (name !== 'photos' && DEFINITIONS[name].conflictPolicy === 'copyParent') {
      const isRejectedSql = `id IN (SELECT recordId FROM syncRejections WHERE collection = '${name}')`;
      await moveRows(name, isRejectedSql, ', id = copyId, revision = NULL');
    } else {
      await moveRows(name, `${IS_PENDING_SQL} AND NOT deleted`, `, ${MARK_EDITED_SQL}`);
      await moveRows('syncRejections', `collection = '${name}'`);
    }
  }
}
