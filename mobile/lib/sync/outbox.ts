import {
  type Collection,
  MAX_FORMER_HOME_COUNT,
  SYNC_PAGE,
  type WriteMetadata,
} from '@saltbush/core/api/sync';
import { takePage } from '@saltbush/core/sync/page';
import type { SqlExecutor } from '../database/database';
import type { OutgoingItem } from './apply-results';
import type { SyncPass } from './pass';
import { HAS_LIVE_TRIP_SQL, hasUnsyncedContent, IS_PENDING_SQL } from './pending';
import { type Row, ROW_MAPPINGS } from './row-mapping';

/** A deleted id stays deleted on the server, so a deletion waits until Undo is no longer offered. */
export const UNDO_WINDOW_MS = 15_000;
/** More ids than this would not fit one request. */
const MAX_KNOWN_CONTENT_COUNT = 50_000;

type PendingRow = Row & { recordId: string; rowNumber: number; editCount: number; tripId?: string | null };

async function readKnownContent(transaction: SqlExecutor, tripId: string): Promise<WriteMetadata> {
  const rows = await transaction.selectRows<{ id: string; version: number }>(
    `SELECT id, version FROM (
       SELECT tripId, id, revision AS version FROM waypoints
       UNION ALL SELECT tripId, id, revision FROM routePlans
       UNION ALL SELECT tripId, id, pointCount FROM recordingSegments
       UNION ALL SELECT tripId, id, 0 FROM photos
     ) WHERE tripId = ? AND version IS NOT NULL`,
    [tripId],
  );
  if (rows.length > MAX_KNOWN_CONTENT_COUNT) return {};
  return { knownContent: Object.fromEntries(rows.map(({ id, version }) => [id, version])) };
}

async function readMetadata(
  transaction: SqlExecutor,
  collection: Collection,
  { recordId, deleted, shareToken }: PendingRow,
): Promise<WriteMetadata> {
  if (collection === 'profiles') {
    const rows = await transaction.selectRows<{ homeJson: string }>(
      'SELECT DISTINCT homeJson FROM formerHomes WHERE ownerId = ? LIMIT ?',
      [recordId, MAX_FORMER_HOME_COUNT],
    );
    return { formerHomes: rows.map((row) => JSON.parse(row.homeJson)) };
  }
  if (collection !== 'trips') return {};
  return deleted
    ? readKnownContent(transaction, recordId)
    : { hasUnsyncedContent: await hasUnsyncedContent(transaction, recordId), isShared: shareToken !== null };
}

function readNextPendingRow(
  transaction: SqlExecutor,
  ownerId: string,
  collection: Collection,
  afterRowNumber: number,
): Promise<PendingRow | null> {
  const { idColumn } = ROW_MAPPINGS[collection];
  const hasTrip = collection === 'waypoints' || collection === 'routePlans';
  const matchesRow = `collection = '${collection}' AND recordId = record.${idColumn}`;
  return transaction.selectRow(
    `SELECT *, ${idColumn} AS recordId, rowid AS rowNumber FROM ${collection} AS record
     WHERE rowid > ? AND ownerId = ? AND ${IS_PENDING_SQL}
       AND NOT EXISTS (SELECT 1 FROM syncOutbox WHERE ${matchesRow})
       AND NOT EXISTS (SELECT 1 FROM syncRejections WHERE ${matchesRow} AND editCount = record.editCount)
       ${hasTrip ? `AND (tripId IS NULL OR ${HAS_LIVE_TRIP_SQL})` : ''}
       ${collection === 'routePlans' ? '' : 'AND NOT (deleted AND revision IS NULL)'}
     ORDER BY rowid LIMIT 1`,
    [afterRowNumber, ownerId],
  );
}

async function createItem(
  transaction: SqlExecutor,
  collection: Collection,
  row: PendingRow,
): Promise<OutgoingItem> {
  const { recordId, editCount, tripId = collection === 'trips' ? recordId : null } = row;
  const write = {
    ...ROW_MAPPINGS[collection].toRecord(row),
    ...(await readMetadata(transaction, collection, row)),
    baseRevision: row.revision,
  };
  return { collection, recordId, tripId, editCount, payloadJson: JSON.stringify(write) };
}

function isWithinUndoWindow(pass: SyncPass, { deleted, updatedAt }: PendingRow): boolean {
  const ageMs = pass.getTimeMs() - Date.parse(String(updatedAt));
  return !pass.isManual && Boolean(deleted) && ageMs >= 0 && ageMs < UNDO_WINDOW_MS;
}

/**
 * Copies up to one page of pending rows into the outbox. Resolves to the row number to continue after,
 * or to null when no pending row remains.
 */
export function enqueuePendingRows(
  pass: SyncPass,
  collection: Collection,
  afterRowNumber: number,
): Promise<number | null> {
  return pass.runTransaction(async (transaction) => {
    let rowNumber = afterRowNumber;
    for (let rowCount = 0; rowCount < SYNC_PAGE.recordCount; rowCount++) {
      const row = await readNextPendingRow(transaction, pass.ownerId, collection, rowNumber);
      if (!row) return null;
      rowNumber = row.rowNumber;
      if (isWithinUndoWindow(pass, row)) continue;
      const { recordId, tripId, editCount, payloadJson } = await createItem(transaction, collection, row);
      await transaction.runStatement(
        'INSERT INTO syncOutbox (collection, recordId, ownerId, tripId, editCount, payloadJson) VALUES (?, ?, ?, ?, ?, ?)',
        [collection, recordId, pass.ownerId, tripId, editCount, payloadJson],
      );
    }
    return rowNumber;
  });
}

/** The next items of one collection that fit a page, in the order they were queued. */
export async function readOutboxPage({ database, ownerId, serverErrors }: SyncPass): Promise<OutgoingItem[]> {
  const rows = await database.selectRows<{ rowNumber: number; collection: string; sizeBytes: number }>(
    `SELECT rowid AS rowNumber, collection, octet_length(payloadJson) AS sizeBytes FROM syncOutbox
     WHERE ownerId = ? AND recordId NOT IN (SELECT value FROM json_each(?)) ORDER BY rowid LIMIT ?`,
    [ownerId, JSON.stringify([...serverErrors.keys()]), SYNC_PAGE.recordCount],
  );
  const page = takePage(rows.filter((row) => row.collection === rows[0]?.collection));
  return database.selectRows('SELECT * FROM syncOutbox WHERE rowid IN (SELECT value FROM json_each(?))', [
    JSON.stringify(page.map((row) => row.rowNumber)),
  ]);
}
