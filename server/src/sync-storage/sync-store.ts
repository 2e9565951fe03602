import { RETENTION_MS, type StoredRecord, type StoredRecords } from '@saltbush/core/api/sync';
import { type PrivacyZone, protectsPoint } from '@saltbush/core/sharing/privacy-zones';
import { type Collection, COLLECTIONS, getTableName } from '@saltbush/core/sync/collections';
import { type FieldHashes, hashFields } from '@saltbush/core/sync/merge';
import type { SyncStore, WriteReceipt } from '@saltbush/core/sync/store';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import type { Tables } from '../database/tables';
import { ensurePrivacyZone } from './privacy-zones';
import { listRecords, saveRecords, splitIntoBatches } from './records';
import { advanceCounter, listSkippedRanges, lockOwner } from './revisions';
import { appendPoints } from './track-blocks';

type RecordKind = keyof StoredRecords;

/** A `revision` that a restore lost resolves to the last version that the backup had, from which it descends. */
async function findFieldHashes(
  database: Database,
  collection: Collection,
  stored: StoredRecord,
  revision: number,
): Promise<FieldHashes | null> {
  const { ownerId, id: recordId } = stored;
  const version = await database
    .selectFrom('recordVersions')
    .select(['revision', 'fieldHashes'])
    .where((query) => query.and({ ownerId, recordId, collection }))
    .where('revision', '<=', revision)
    .orderBy('revision', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (version?.revision === revision) return version.fieldHashes;
  const [skippedRange] = await listSkippedRanges(database, ownerId, revision);
  if (!skippedRange || revision < skippedRange[0]) return null;
  return stored.revision < revision ? hashFields(collection, stored) : (version?.fieldHashes ?? null);
}

/**
 * Locks the owner and runs `action` on a store that caches reads and buffers writes, so that a push costs a few
 * statements whatever its size. `action` must allocate revisions only through the store.
 */
export async function withSyncStore<Result>(
  transaction: Database,
  ownerId: string,
  now: Date,
  action: (store: SyncStore) => Promise<Result>,
): Promise<Result> {
  const initialRevision = await lockOwner(transaction, ownerId);
  const createdAt = now.toISOString();
  const purgeAt = new Date(now.getTime() + RETENTION_MS).toISOString();
  /** By collection name plus id. In both caches, undefined means known to be absent. */
  const records = new Map<string, StoredRecords[RecordKind] | undefined>();
  const receipts = new Map<string, WriteReceipt | undefined>();
  const unsavedRecords = new Map([...COLLECTIONS, 'segments' as const].map((name) => [name, new Map()]));
  const unsavedVersions: Tables['recordVersions'][] = [];
  const unsavedReceipts: Tables['writeReceipts'][] = [];
  const homeZones: PrivacyZone[] = [];
  let revision = initialRevision;

  /** Precedes each statement that reads or references records without the cache. */
  async function flushRecords(): Promise<void> {
    for (const [collection, unsaved] of unsavedRecords) {
      await saveRecords(transaction, collection, [...unsaved.values()], purgeAt);
      unsaved.clear();
    }
  }

  async function loadRecords(collection: RecordKind, ids: string[]): Promise<void> {
    const missingIds = ids.filter((id) => !records.has(collection + id));
    if (missingIds.length === 0) return;
    const rows = await listRecords(transaction, collection, sql`id = ANY(${missingIds})`);
    for (const id of missingIds) records.set(collection + id, undefined);
    for (const record of rows) records.set(collection + record.id, record);
  }

  async function loadReceipts(writeIds: string[]): Promise<void> {
    const missingIds = writeIds.filter((id) => !receipts.has(id));
    if (missingIds.length === 0) return;
    const rows = await transaction
      .selectFrom('writeReceipts')
      .selectAll()
      .where(sql<boolean>`owner_id = ${ownerId} AND write_id = ANY(${missingIds})`)
      .execute();
    for (const id of missingIds) receipts.set(id, undefined);
    for (const receipt of rows) receipts.set(receipt.writeId, receipt);
  }

  const result = await action({
    ownerId,
    getRevision: () => revision,
    allocateRevision: () => ++revision,
    async prefetchWrites(collection, recordIds, writeIds) {
      await loadRecords(collection, recordIds);
      await loadReceipts(writeIds);
    },
    async findRecord<Name extends RecordKind>(collection: Name, id: string) {
      await loadRecords(collection, [id]);
      return records.get(collection + id) as StoredRecords[Name] | undefined;
    },
    async listTripRecords(collection, tripId) {
      await flushRecords();
      const rows = await listRecords(transaction, collection, sql`trip_id = ${tripId}`);
      for (const record of rows) records.set(collection + record.id, record);
      return rows;
    },
    saveRecord(collection, record) {
      records.set(collection + record.id, record);
      unsavedRecords.get(collection)?.set(record.id, record);
    },
    async moveAttachment(collection, id, tripId) {
      await flushRecords();
      records.delete(collection + id);
      const changes = { tripId, revision: ++revision };
      await transaction.updateTable(getTableName(collection)).set(changes).where('id', '=', id).execute();
    },
    findFieldHashes: async (collection, stored, baseRevision) =>
      unsavedVersions.find((version) => version.revision === baseRevision && version.recordId === stored.id)
        ?.fieldHashes ?? findFieldHashes(transaction, collection, stored, baseRevision),
    saveFieldHashes: (collection, recordId, versionRevision, fieldHashes) =>
      unsavedVersions.push({
        ownerId,
        collection,
        recordId,
        revision: versionRevision,
        fieldHashes,
        createdAt,
      }),
    findReceipt: (writeId) => loadReceipts([writeId]).then(() => receipts.get(writeId)),
    saveReceipt(receipt) {
      receipts.set(receipt.writeId, receipt);
      unsavedReceipts.push({ ...receipt, ownerId, createdAt });
    },
    async countTripPoints(tripId) {
      await flushRecords();
      const { pointCount } = await transaction
        .selectFrom('recordingSegments')
        .select(({ fn }) => fn.sum<number | null>('pointCount').as('pointCount'))
        .where('tripId', '=', tripId)
        .executeTakeFirstOrThrow();
      return pointCount ?? 0;
    },
    appendPoints: (segmentId, points) =>
      flushRecords().then(() => appendPoints(transaction, segmentId, points)),
    async ensureHomeZone(home) {
      if (homeZones.some((zone) => protectsPoint(zone, home))) return;
      homeZones.push(await ensurePrivacyZone(transaction, ownerId, null, home));
    },
  });

  await flushRecords();
  for (const rows of splitIntoBatches(unsavedVersions)) {
    // Release 1.0 stored a version when it became current, so one may exist when it is replaced.
    await transaction
      .insertInto('recordVersions')
      .values(rows)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  for (const rows of splitIntoBatches(unsavedReceipts)) {
    await transaction.insertInto('writeReceipts').values(rows).execute();
  }
  if (revision > initialRevision) await advanceCounter(transaction, ownerId, revision - initialRevision);
  return result;
}
