import { type PointBatch, SYNC_PAGE } from '@saltbush/core/api/sync';
import { type Collection, COLLECTIONS, DEFINITIONS } from '@saltbush/core/sync/collections';
import { encodePoints } from '@saltbush/core/sync/point-codec';
import type { SqlExecutor } from '../database/database';
import { readTrackPoints } from '../trips/track-repository';
import type { OutgoingItem } from './apply-results';
import type { SyncPass } from './pass';
import { HAS_LIVE_TRIP_SQL, IS_SEGMENT_PENDING_SQL, SERVER_POINT_COUNT_SQL } from './pending';
import { sendItems } from './send-items';
import { enqueuePendingRows, readOutboxPage } from './write-queue';

async function flushOutbox(pass: SyncPass): Promise<void> {
  for (let page = await readOutboxPage(pass); page.length > 0; page = await readOutboxPage(pass)) {
    await sendItems(pass, page);
  }
}

async function pushCollection(pass: SyncPass, collection: Collection): Promise<void> {
  for (let rowNumber: number | null = 0; rowNumber !== null;) {
    rowNumber = await enqueuePendingRows(pass, collection, rowNumber);
    await flushOutbox(pass);
  }
}

/** The newest segment is sent first, because it contains the position that a shared trip shows. A batch may be empty. */
async function readPointPage(
  { ownerId, serverErrors }: SyncPass,
  transaction: SqlExecutor,
): Promise<{ items: OutgoingItem[]; isFull: boolean }> {
  const segments = await transaction.selectRows<Omit<PointBatch, 'points'>>(
    `SELECT id AS segmentId, tripId, createdAt, MIN(pointCount, ${SERVER_POINT_COUNT_SQL}) AS firstSeq FROM recordingSegments
     WHERE ownerId = ? AND ${IS_SEGMENT_PENDING_SQL} AND ${HAS_LIVE_TRIP_SQL}
       AND id NOT IN (SELECT recordId FROM syncRejections UNION ALL SELECT value FROM json_each(?))
     ORDER BY createdAt DESC LIMIT ?`,
    [ownerId, JSON.stringify([...serverErrors.keys()]), SYNC_PAGE.recordCount],
  );
  const items: OutgoingItem[] = [];
  let remainingCount: number = SYNC_PAGE.pointCount;
  for (const segment of segments) {
    if (remainingCount === 0) break;
    const { segmentId, tripId, firstSeq } = segment;
    const points = await readTrackPoints(transaction, segmentId, firstSeq, remainingCount);
    const payloadJson = JSON.stringify({ ...segment, points: encodePoints(points) });
    items.push({ collection: 'trackPoints', recordId: segmentId, tripId, editCount: 0, payloadJson });
    remainingCount -= points.length;
  }
  return { items, isFull: remainingCount === 0 || items.length === SYNC_PAGE.recordCount };
}

/** Ends at the first partial page, since a recording adds points during every request. */
async function pushPoints(pass: SyncPass): Promise<void> {
  for (let hasMore = true; hasMore;) {
    const { items, isFull } = await pass.runTransaction((transaction) => readPointPage(pass, transaction));
    await sendItems(pass, items);
    hasMore = isFull;
  }
}

/** Unacknowledged writes are sent first. */
export async function pushChanges(pass: SyncPass): Promise<void> {
  await flushOutbox(pass);
  for (const name of COLLECTIONS) if (!DEFINITIONS[name].isLarge) await pushCollection(pass, name);
  await pushPoints(pass);
  for (const name of COLLECTIONS) if (DEFINITIONS[name].isLarge) await pushCollection(pass, name);
}
