import { type TripLine, tripLineSchema } from '@saltbush/core/api/trips';
import { deriveId } from '@saltbush/core/sync/merge';
import type { FileTrack } from '@saltbush/core/trip-files/trip-document';
import type { NamedLine } from '@saltbush/core/trips/lines';
import type { SqlExecutor } from '../database/database';
import { insertSyncedRow, updateSyncedRow } from '../database/synced-rows';
import { appendTrackPoints, type StoredSegment } from './track-repository';

const WRITE_POINT_COUNT = 1_000;

export type StoredLine = NamedLine<StoredSegment>;
export type LineChanges = Partial<Pick<TripLine, 'name' | 'isRemoved'>>;
export type DatabaseWrite = (transaction: SqlExecutor) => Promise<void>;

function insertLineRecord(
  executor: SqlExecutor,
  record: Omit<TripLine, 'updatedAt' | 'deleted'>,
  updatedAt: string,
): Promise<void> {
  return insertSyncedRow(
    executor,
    'tripLines',
    tripLineSchema.parse({ deleted: false, ...record, updatedAt }),
  );
}

/** Short writes that, run in order, store `tracks` as new segments, with a record for each that has a name. */
export function listTrackWrites(
  tripId: string,
  tracks: readonly FileTrack[],
  { timestamp, createId }: { timestamp: string; createId: () => string },
): DatabaseWrite[] {
  const writes: DatabaseWrite[] = [];
  // `createdAt` ascends to `timestamp`, which preserves the order of the segments.
  let timeMs = Date.parse(timestamp) - tracks.reduce((count, track) => count + track.segments.length, 0);
  for (const { name, note, segments } of tracks) {
    const segmentIds = segments.map((points) => {
      const segment = { id: createId(), tripId, createdAt: new Date(timeMs++).toISOString() };
      for (let start = 0; start < points.length; start += WRITE_POINT_COUNT) {
        writes.push((transaction) =>
          appendTrackPoints(transaction, segment, points.slice(start, start + WRITE_POINT_COUNT)),
        );
      }
      return segment.id;
    });
    const record = { id: createId(), tripId, name, note, segmentIds, isRemoved: false };
    if (name) writes.push((transaction) => insertLineRecord(transaction, record, timestamp));
  }
  return writes;
}

/** A line without a record gains one, with the same id on every device. */
export function updateLine(
  executor: SqlExecutor,
  tripId: string,
  { id, recordId, name, note }: StoredLine,
  changes: LineChanges,
  updatedAt: string,
): Promise<void> {
  const record = {
    id: recordId ?? deriveId('tripLines', tripId, id),
    tripId,
    name,
    note,
    segmentIds: [id],
    isRemoved: false,
  };
  return executor.runTransaction(async (transaction) => {
    const isUpdated = await updateSyncedRow(transaction, 'tripLines', record.id, { ...changes, updatedAt });
    if (!isUpdated) await insertLineRecord(transaction, { ...record, ...changes }, updatedAt);
  });
}
