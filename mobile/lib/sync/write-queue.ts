import { MAX_FORMER_HOME_COUNT, SYNC_PAGE, type WriteMetadata } from '@saltbush/core/api/sync';
import { type Collection, DEFINITIONS, getTableName, TRIP_CONTENT } from '@saltbush/core/sync/collections';
import { takePage } from '@saltbush/core/sync/page';
import type { SqlExecutor } from '../database/database';
import { type Row, toStoredFields } from '../database/synced-rows';
import { readActiveRecording } from '../recording/repository';
import type { SqlValue } from '../services/sql-connection';
import type { OutgoingItem } from './apply-results';
import type { SyncPass } from './pass';
import { formatNeedsPushSql, HAS_LIVE_TRIP_SQL, hasUnsyncedContent } from './pending';

/** More ids than this would not fit one request. */
const MAX_KNOWN_CONTENT_COUNT = 50_000;
const CONTENT_VERSIONS_SQL = TRIP_CONTENT.map(
  ({ collection, versionField }) =>
    `SELECT tripId, id, ${versionField ?? 0} AS version FROM ${getTableName(collection)}`,
).join(' UNION ALL ');

type PendingRow = Row & { id: string; rowNumber: number; editCount: number; tripId?: string | null };

async function readMetadata(
  transaction: SqlExecutor,
  collection: Collection,
  { id, deleted, shareToken }: PendingRow,
): Promise<WriteMetadata> {
  if (collection === 'profiles') {
    const rows = await transaction.selectRows<{ homeJson: string }>(
      'SELECT DISTINCT homeJson FROM formerHomes WHERE ownerId = ? LIMIT ?',
      [id, MAX_FORMER_HOME_COUNT],
    );
    return { formerHomes: rows.map((row) => JSON.parse(row.homeJson)) };
  }
  if (collection !== 'trips') return {};
  if (deleted) {
    const rows = await transaction.selectRows<{ id: string; version: number }>(
      `SELECT id, version FROM (${CONTENT_VERSIONS_SQL}) WHERE tripId = ? AND version IS NOT NULL`,
      [id],
    );
    if (rows.length > MAX_KNOWN_CONTENT_COUNT) return {};
    return { knownContent: Object.fromEntries(rows.map((row) => [row.id, row.version])) };
  }
  const recording = await readActiveRecording(transaction);
  return {
    hasUnsyncedContent: await hasUnsyncedContent(transaction, id),
    isShared: shareToken !== null,
    recordingState: recording?.tripId === id ? recording.status : undefined,
  };
}

/**
 * Copies up to one page of pending rows into `syncOutbox`. Resolves to the row number to continue after,
 * or to null when no pending row remains. The server validates, so an invalid row stops no other.
 */
export function enqueuePendingRows(
  { ownerId, runTransaction }: SyncPass,
  collection: Collection,
  afterRowNumber: number,
): Promise<number | null> {
  const { parent, isLarge } = DEFINITIONS[collection];
  const matchesRow = `collection = '${collection}' AND recordId = record.id`;
  return runTransaction(async (transaction) => {
    const rows = await transaction.selectRows<PendingRow>(
      `SELECT *, rowid AS rowNumber FROM ${collection} AS record
       WHERE rowid > ? AND ownerId = ? AND ${formatNeedsPushSql(collection)}
         AND NOT EXISTS (SELECT 1 FROM syncOutbox WHERE ${matchesRow})
         AND NOT EXISTS (SELECT 1 FROM syncRejections WHERE ${matchesRow} AND editCount = record.editCount)
         ${parent ? `AND (tripId IS NULL OR ${HAS_LIVE_TRIP_SQL})` : ''}
       ORDER BY rowid LIMIT ?`,
      [afterRowNumber, ownerId, isLarge ? 1 : SYNC_PAGE.recordCount],
    );
    if (rows.length === 0) return null;
    const parameters: SqlValue[] = [];
    for (const row of rows) {
      const { id, editCount, tripId = collection === 'trips' ? id : null } = row;
      const { revision: baseRevision, ownerId: rowOwnerId, ...fields } = toStoredFields(collection, row);
      const write = Object.assign(fields, await readMetadata(transaction, collection, row), { baseRevision });
      parameters.push(collection, id, ownerId, tripId, editCount, JSON.stringify(write));
    }
    await transaction.runStatement(
      `INSERT INTO syncOutbox (collection, recordId, ownerId, tripId, editCount, payloadJson)
       VALUES ${rows.map(() => '(?, ?, ?, ?, ?, ?)').join()}`,
      parameters,
    );
    return rows.at(-1)!.rowNumber;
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
