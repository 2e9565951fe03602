import { DAY_MS } from '@saltbush/core/format/dates';
import {
  type Collection,
  COLLECTIONS,
  DEFINITIONS,
  getTableName,
  isCollection,
  TRIP_CONTENT,
} from '@saltbush/core/sync/collections';
import { type Expression, sql } from 'kysely';
import type { StorageContext } from '../context';
import type { Database } from '../database/connection';
import { toRow, toUntypedDatabase } from '../sync-storage/records';
import { lockOwner } from '../sync-storage/revisions';

/** A write from a device that was away for longer merges without a base, which loses nothing but can make a copy. */
const HISTORY_RETENTION_MS = 180 * DAY_MS;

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

async function purgeOwnerRecords(transaction: Database, ownerId: string, now: Date): Promise<void> {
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

/**
 * Erases the content of records whose deletion the server received 30 days ago, and expired versions and
 * receipts. A blank tombstone remains, so that a device that was away for longer still learns of the deletion.
 */
export async function purgeDeletedRecords({ database, getTime }: StorageContext): Promise<void> {
  const now = getTime();
  const queries = COLLECTIONS.map(
    (name) => sql`SELECT owner_id FROM ${sql.table(name)} WHERE purge_at <= ${now}`,
  );
  const { rows } = await sql<{ ownerId: string }>`${sql.join(queries, sql` UNION `)}`.execute(database);
  for (const { ownerId } of rows) {
    await database.transaction().execute((transaction) => purgeOwnerRecords(transaction, ownerId, now));
  }
  const cutoff = new Date(now.getTime() - HISTORY_RETENTION_MS).toISOString();
  for (const tableName of ['recordVersions', 'writeReceipts'] as const) {
    await database.deleteFrom(tableName).where('createdAt', '<', cutoff).execute();
  }
}
