import { DAY_MS } from '@saltbush/core/format/dates';
import type { StorageContext } from '../context';
import { deleteWriteHistory, listDueOwnerIds, purgeOwnerRecords } from './repository';

/**
 * A write from a device that was offline for longer merges without a base, which loses nothing but can create a
 * conflict copy.
 */
const HISTORY_RETENTION_MS = 180 * DAY_MS;

/**
 * Erases the content of records whose deletion the server received 30 days ago, and expired versions and receipts. A
 * blank tombstone remains, so that a device that was offline for longer still pulls the deletion.
 */
export async function purgeDeletedRecords({ database, getTime }: StorageContext): Promise<void> {
  const now = getTime();
  for (const ownerId of await listDueOwnerIds(database, now)) {
    await database.transaction().execute((transaction) => purgeOwnerRecords(transaction, ownerId, now));
  }
  const cutoff = new Date(now.getTime() - HISTORY_RETENTION_MS).toISOString();
  await deleteWriteHistory(database, cutoff);
}
