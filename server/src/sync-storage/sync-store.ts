import { RETENTION_MS } from '@saltbush/core/api/sync';
import { type PrivacyZone, protectsPoint } from '@saltbush/core/sharing/privacy-zones';
import type { FieldHashes } from '@saltbush/core/sync/merge';
import type { SyncStore, TripContent } from '@saltbush/core/sync/store';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { ensurePrivacyZone } from './privacy-zones';
import { RECORD_REPOSITORIES } from './records';
import { allocateRevision, listSkippedRanges } from './revisions';
import { appendPoints } from './track-blocks';

async function listTripContent(database: Database, tripId: string): Promise<TripContent[]> {
  const { rows } = await sql<TripContent>`
    SELECT 'waypoints' AS collection, id, revision AS version FROM waypoints WHERE trip_id = ${tripId} AND NOT deleted
    UNION ALL SELECT 'routePlans', id, revision FROM route_plans WHERE trip_id = ${tripId} AND NOT deleted
    UNION ALL SELECT 'segments', id, point_count FROM recording_segments WHERE trip_id = ${tripId}
    UNION ALL SELECT 'photos', id, 0 FROM photos WHERE trip_id = ${tripId} AND NOT deleted
  `.execute(database);
  return rows;
}

async function countTripPoints(database: Database, tripId: string): Promise<number> {
  const { pointCount } = await database
    .selectFrom('recordingSegments')
    .select(({ fn }) => fn.sum<number | null>('pointCount').as('pointCount'))
    .where('tripId', '=', tripId)
    .executeTakeFirstOrThrow();
  return pointCount ?? 0;
}

/** A `revision` that a restore lost resolves to the last version that the backup had, from which it descends. */
async function findFieldHashes(
  database: Database,
  ownerId: string,
  recordId: string,
  revision: number,
): Promise<FieldHashes | null> {
  const versions = database
    .selectFrom('recordVersions')
    .select('fieldHashes')
    .where((query) => query.and({ ownerId, recordId }));
  const version = await versions.where('revision', '=', revision).executeTakeFirst();
  if (version) return version.fieldHashes;
  const [skippedRange] = await listSkippedRanges(database, ownerId, revision);
  if (!skippedRange || revision < skippedRange[0]) return null;
  const ancestor = await versions
    .where('revision', '<', revision)
    .orderBy('revision', 'desc')
    .limit(1)
    .executeTakeFirst();
  return ancestor?.fieldHashes ?? null;
}

/** `transaction` must hold the lock of `lockOwner`. */
export function createSyncStore(transaction: Database, ownerId: string, now: Date): SyncStore {
  const purgeAt = new Date(now.getTime() + RETENTION_MS).toISOString();
  const homeZones: PrivacyZone[] = [];
  return {
    ownerId,
    allocateRevision: () => allocateRevision(transaction, ownerId),
    findRecord: async (collection, id) =>
      (await RECORD_REPOSITORIES[collection].listRecords(transaction, sql`id = ${id}`))[0],
    saveRecord: (collection, record) =>
      RECORD_REPOSITORIES[collection].saveRecord(
        transaction,
        record,
        'deleted' in record && record.deleted ? purgeAt : null,
      ),
    findFieldHashes: (recordId, revision) => findFieldHashes(transaction, ownerId, recordId, revision),
    async saveFieldHashes(recordId, revision, fieldHashes) {
      await transaction
        .insertInto('recordVersions')
        .values({ ownerId, recordId, revision, fieldHashes })
        .execute();
    },
    findReceipt: (writeId) =>
      transaction
        .selectFrom('writeReceipts')
        .selectAll()
        .where((query) => query.and({ ownerId, writeId }))
        .executeTakeFirst(),
    async saveReceipt(receipt) {
      await transaction
        .insertInto('writeReceipts')
        .values({ ownerId, ...receipt })
        .execute();
    },
    listTripContent: (tripId) => listTripContent(transaction, tripId),
    async movePhoto(photoId, tripId) {
      const revision = await allocateRevision(transaction, ownerId);
      await transaction.updateTable('photos').set({ tripId, revision }).where('id', '=', photoId).execute();
    },
    countTripPoints: (tripId) => countTripPoints(transaction, tripId),
    appendPoints: (segmentId, points) => appendPoints(transaction, segmentId, points),
    async ensureHomeZone(home) {
      if (homeZones.some((zone) => protectsPoint(zone, home))) return;
      homeZones.push(await ensurePrivacyZone(transaction, ownerId, null, home));
    },
  };
}
