import { type PullResponse, type StoredRecord, SYNC_PAGE } from '@saltbush/core/api/sync';
import {
  type Collection,
  COLLECTIONS,
  DEFINITIONS,
  getTableName,
  isCollection,
  TRIP_CONTENT,
} from '@saltbush/core/sync/collections';
import { takePage } from '@saltbush/core/sync/page';
import { type Expression, sql } from 'kysely';
import type { Database } from '../database/connection';
import { listPhotoChanges } from '../photos/repository';
import { listRecords, toRow, toUntypedDatabase } from '../sync-storage/records';
import { lockOwner } from '../sync-storage/revisions';

async function findPageEnd(
  snapshot: Database,
  ownerId: string,
  afterRevision: number,
): Promise<{ lastRevision: number; hasMore: boolean }> {
  const order = sql`ORDER BY revision LIMIT ${SYNC_PAGE.recordCount + 1}`;
  const queries = [...COLLECTIONS, 'segments' as const, 'photos' as const].map(
    (name) => sql`(
      SELECT revision, ${isCollection(name) ? sql`size_bytes` : sql`0`} AS size_bytes FROM ${sql.table(getTableName(name))}
      WHERE owner_id = ${ownerId} AND revision > ${afterRevision} ${order}
    )`,
  );
  const { rows } = await sql<{ revision: number; sizeBytes: number }>`
    ${sql.join(queries, sql` UNION ALL `)} ${order}
  `.execute(snapshot);
  const page = takePage(rows);
  return { lastRevision: page.at(-1)?.revision ?? afterRevision, hasMore: page.length < rows.length };
}

export async function readPullPage(
  snapshot: Database,
  ownerId: string,
  afterRevision: number,
): Promise<PullResponse> {
  const { lastRevision, hasMore } = await findPageEnd(snapshot, ownerId, afterRevision);
  const isInPage = sql<boolean>`owner_id = ${ownerId} AND revision > ${afterRevision} AND revision <= ${lastRevision}`;
  const photos = await listPhotoChanges(snapshot, ownerId, afterRevision, SYNC_PAGE.recordCount);
  const lists: Record<string, Pick<StoredRecord, 'id' | 'tripId'>[]> = {
    photos: photos.filter((photo) => photo.revision <= lastRevision),
  };
  for (const name of [...COLLECTIONS, 'segments' as const]) {
    if (name !== 'trips') lists[name] = await listRecords(snapshot, name, isInPage);
  }
  // A trip edited after its content belongs to a later page. It is also sent now, so that no record precedes its parent.
  const parentIds = Object.values(lists).flatMap((records) => records.map((record) => record.tripId));
  const isParent = sql`id = ANY(${parentIds}) AND revision > ${lastRevision}`;
  const trips = await listRecords(snapshot, 'trips', sql`(${isInPage}) OR (${isParent})`);
  return { ...lists, trips, cursor: String(lastRevision), hasMore } as object as PullResponse;
}

/** Returns the ids of the records that `condition` selected. */
async function writeTombstones(
  transaction: Database,
  collection: Collection,
  condition: Expression<boolean>,
): Promise<unknown[]> {
  const rows = await toUntypedDatabase(transaction)
    .updateTable<string>(collection)
    .set({ ...toRow(collection, { ...DEFINITIONS[collection].tombstone, deleted: true }), purgeAt: null })
    .where(condition)
    .returning('id')
    .execute();
  return rows.map(({ id }) => id);
}

export async function purgeOwnerRecords(transaction: Database, ownerId: string, now: Date): Promise<void> {
  await lockOwner(transaction, ownerId);
  const isDue = sql<boolean>`owner_id = ${ownerId} AND purge_at <= ${now}`;
  const isInDueTrip = sql<boolean>`trip_id IN (SELECT id FROM trips WHERE ${isDue})`;
  const idLists: unknown[][] = [];

  await transaction.deleteFrom('privacyZones').where(isInDueTrip).execute();
  for (const { collection } of TRIP_CONTENT) {
    // A record that can move between trips needs its own tombstone. `purgeOrphanedPhotoFiles` removes photo files.
    if (isCollection(collection) && DEFINITIONS[collection].conflictPolicy === 'copyRecord') {
      idLists.push(await writeTombstones(transaction, collection, isInDueTrip));
    } else {
      await sql`DELETE FROM ${sql.table(getTableName(collection))} WHERE ${isInDueTrip}`.execute(transaction);
    }
  }
  for (const collection of COLLECTIONS) idLists.push(await writeTombstones(transaction, collection, isDue));
  await transaction
    .deleteFrom('recordVersions')
    .where(sql<boolean>`owner_id = ${ownerId} AND record_id = ANY(${idLists.flat()})`)
    .execute();
}

/** The owners of records whose `purgeAt` is at or before `now`. */
export async function listDueOwnerIds(database: Database, now: Date): Promise<string[]> {
  const queries = COLLECTIONS.map(
    (name) => sql`SELECT owner_id FROM ${sql.table(name)} WHERE purge_at <= ${now}`,
  );
  const { rows } = await sql<{ ownerId: string }>`${sql.join(queries, sql` UNION `)}`.execute(database);
  return rows.map(({ ownerId }) => ownerId);
}

/** Deletes the record versions and write receipts created before `cutoff`. */
export async function deleteWriteHistory(database: Database, cutoff: string): Promise<void> {
  for (const tableName of ['recordVersions', 'writeReceipts'] as const) {
    await database.deleteFrom(tableName).where('createdAt', '<', cutoff).execute();
  }
}
