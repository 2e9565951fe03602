import type { SqlExecutor } from '../database/database';
import { MARK_EDITED_SQL } from '../database/synced-rows';
import { moveActiveRecording, readActiveRecording } from '../recording/repository';
import { readTrip, updateTrip } from '../trips/repository';
import { IS_PENDING_SQL, SERVER_POINT_COUNT_SQL } from './pending';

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
    // Sending its last point again makes the server move the active segment, even if no more are recorded.
    await transaction.runStatement(
      'UPDATE serverSegments SET pointCount = MAX(0, pointCount - 1) WHERE id = ?',
      [recording.segmentId],
    );
  }
  for (const tableName of ['waypoints', 'photos']) {
    await transaction.runStatement(
      `UPDATE ${tableName} SET tripId = ?, ${MARK_EDITED_SQL} WHERE tripId = ? AND ${IS_PENDING_SQL} AND NOT deleted`,
      [copyId, tripId],
    );
  }
  await transaction.runStatement(
    `UPDATE recordingSegments SET tripId = ? WHERE tripId = ? AND pointCount > ${SERVER_POINT_COUNT_SQL}`,
    [copyId, tripId],
  );
  await transaction.runStatement(
    `UPDATE OR REPLACE routePlans SET id = ?, tripId = ?, revision = NULL
     WHERE id = ? AND id IN (SELECT recordId FROM syncRejections WHERE collection = 'routePlans')`,
    [copyId, copyId, tripId],
  );
  await transaction.runStatement(
    `UPDATE syncRejections SET tripId = ? WHERE tripId = ? AND collection != 'routePlans'`,
    [copyId, tripId],
  );
}
