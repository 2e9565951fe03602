import {
  type PointRange,
  type PointsRequest,
  pointsResponseSchema,
  SYNC_PAGE,
} from '@saltbush/core/api/sync';
import { decodePoints } from '@saltbush/core/sync/point-codec';
import type { SqlExecutor } from '../database/database';
import { applyPulledPhotos } from '../photos/repository';
import { appendTrackPoints, type SegmentIdentity } from '../trips/track-repository';
import { checkForLostWrites } from './lost-writes';
import { readCursor, type SyncPass, writeCursor } from './pass';
import { DEVICE_POINT_COUNT_SQL, HAS_LIVE_TRIP_SQL } from './pending';
import { storablePullSchema } from './responses';
import { omitPurgedContent, storeServerRecords } from './store-records';

/** A page can be one plan of several megabytes. */
const PULL_TIMEOUT_MS = 180_000;

/** A pull must not add content to such a trip, because its deletion would then report that content as seen. */
async function hasUnsentDeletion(
  executor: Pick<SqlExecutor, 'selectRow'>,
  ownerId: string,
): Promise<boolean> {
  const row = await executor.selectRow(
    `SELECT 1 FROM trips WHERE ownerId = ? AND deleted AND syncState = 'dirty' AND (id, editCount) NOT IN (
       SELECT recordId, editCount FROM syncOutbox WHERE collection = 'trips'
       UNION ALL SELECT recordId, editCount FROM syncRejections WHERE collection = 'trips')`,
    [ownerId],
  );
  return row !== null;
}

/** Each page commits with its cursor, so an interrupted pull resumes where it stopped. */
export async function pullRecords(pass: SyncPass): Promise<'complete' | 'postponed'> {
  const { database, ownerId } = pass;
  while (!(await hasUnsentDeletion(database, ownerId))) {
    const page = await pass.requestJson('/sync/pull', storablePullSchema, {
      query: { since: await readCursor(pass) },
      timeoutMs: PULL_TIMEOUT_MS,
    });
    await checkForLostWrites(pass, page.skippedRanges);
    const isComplete = await pass.runTransaction(async (transaction) => {
      if (await hasUnsentDeletion(transaction, ownerId)) return false;
      await storeServerRecords(pass, transaction, page);
      await applyPulledPhotos(transaction, await omitPurgedContent(transaction, page.photos));
      await writeCursor(transaction, ownerId, page.cursor);
      return !page.hasMore;
    });
    if (isComplete) return 'complete';
  }
  return 'postponed';
}

async function storePoints(
  transaction: SqlExecutor,
  { segmentId, firstSeq, points }: PointRange,
): Promise<void> {
  const segment = await transaction.selectRow<SegmentIdentity>(
    `SELECT id, tripId, createdAt FROM serverSegments
     WHERE id = ? AND ${DEVICE_POINT_COUNT_SQL} = ? AND ${HAS_LIVE_TRIP_SQL}`,
    [segmentId, firstSeq],
  );
  if (!segment) return;
  if (points) return appendTrackPoints(transaction, segment, decodePoints(points));
  // The server has purged the segment since it was listed.
  await transaction.runStatement('UPDATE serverSegments SET pointCount = ? WHERE id = ?', [
    firstSeq,
    segmentId,
  ]);
}

export async function pullPoints(pass: SyncPass): Promise<void> {
  for (;;) {
    const ranges = await pass.database.selectRows<PointsRequest['ranges'][number]>(
      `SELECT id AS segmentId, ${DEVICE_POINT_COUNT_SQL} AS firstSeq FROM serverSegments
       WHERE ownerId = ? AND pointCount > firstSeq AND ${HAS_LIVE_TRIP_SQL} ORDER BY createdAt DESC LIMIT ?`,
      [pass.ownerId, SYNC_PAGE.recordCount],
    );
    if (ranges.length === 0) return;
    const page = await pass.requestJson('/sync/points', pointsResponseSchema, { body: { ranges } });
    await pass.runTransaction(async (transaction) => {
      for (const range of page.ranges) await storePoints(transaction, range);
    });
  }
}
