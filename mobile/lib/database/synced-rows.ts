import { parseKnownValues } from '@saltbush/core/api/unknown-values';
import {
  type Collection,
  COLLECTIONS,
  DEFINITIONS,
  pickExtraFields,
  pickFields,
  type Records,
} from '@saltbush/core/sync/collections';
import { listDifferingGroups } from '@saltbush/core/sync/merge';
import type { z } from 'zod';
import { UPDATE_REQUIRED_MESSAGE, UserFacingError } from '../feedback/errors';
import type { SqlValue } from '../services/sql-connection';
import type { SqlExecutor } from './database';
import { ACTIVE_OWNER_SQL } from './ownership';

/** `local` rows have never been pushed and `dirty` rows were edited since; both wait for the next sync. */
export type SyncState = 'local' | 'synced' | 'dirty' | 'conflict';
export type Row = Record<string, SqlValue>;

/** A collection's table takes the fields of its records; `photos` takes column values. */
type TableFields = Records & { photos: Record<string, SqlValue | boolean | undefined> };

/** The SET clause that queues an existing row for sync. */
export const MARK_EDITED_SQL = `editCount = editCount + 1, syncState = IIF(revision IS NULL, 'local', 'dirty')`;

const MARK_UNSENT_SQL = `revision = NULL, syncState = 'local'`;
/** The SET clause that makes a photo one that was never uploaded. */
export const MARK_PHOTO_UNSENT_SQL = `${MARK_UNSENT_SQL}, status = 'local', remoteKey = NULL, uploadError = NULL`;

/** Each takes an owner's id. After them, the next sync rebuilds its outbox and pulls from the first revision. */
export const RESET_SYNC_STATEMENTS = ['syncCursors', 'syncOutbox', 'syncRejections'].map(
  (tableName) => `DELETE FROM ${tableName} WHERE ownerId = ?`,
);

/** The columns for the fields that `record` has. */
export function toRow(tableName: keyof TableFields, record: object): Row {
  const columns = tableName === 'photos' ? null : DEFINITIONS[tableName].columns;
  // A profile's id is a generated column.
  const names = Object.keys(columns ?? record).filter((name) => tableName !== 'profiles' || name !== 'id');
  const entries = Object.entries(pickFields(record, names)).map(([name, value]) =>
    columns?.[name] === 'json'
      ? [`${name}Json`, value && JSON.stringify(value)]
      : [name, typeof value === 'boolean' ? Number(value) : value],
  );
  if (tableName !== 'photos')
    entries.push(['extraFieldsJson', JSON.stringify(pickExtraFields(tableName, record))]);
  return Object.fromEntries(entries);
}

/** The fields exactly as stored: unknown ones are included, and no default is applied. */
export function toStoredFields(collection: Collection, row: Row): Record<string, unknown> {
  const fields: Record<string, unknown> = JSON.parse(String(row.extraFieldsJson));
  for (const [name, type] of Object.entries(DEFINITIONS[collection].columns)) {
    if (type === 'json') fields[name] = JSON.parse(String(row[`${name}Json`]));
    else fields[name] = type === 'boolean' ? Boolean(row[name]) : row[name];
  }
  return fields;
}

/** Parses a row of `SELECT *` as a record, with defaults, and without the values that are unknown to this release. */
export function parseRow<Name extends Collection>(collection: Name, row: Row): Records[Name] {
  const schema: z.ZodType = DEFINITIONS[collection].schema;
  const { data, error } = parseKnownValues(schema, toStoredFields(collection, row));
  if (error) throw new UserFacingError(UPDATE_REQUIRED_MESSAGE, { cause: error });
  return data as Records[Name];
}

/** Inserts a row for the active account and queues it for sync. */
export async function insertSyncedRow<Name extends keyof TableFields>(
  executor: SqlExecutor,
  tableName: Name,
  fields: TableFields[Name] & { updatedAt: string },
): Promise<void> {
  const row = toRow(tableName, fields);
  const names = Object.keys(row);
  await executor.runStatement(
    `INSERT INTO ${tableName} (ownerId, ${names.join(', ')}) VALUES (${ACTIVE_OWNER_SQL}${', ?'.repeat(names.length)})`,
    Object.values(row),
  );
}

/** Validates `changes`, and adds the row's extra fields with the edit time of each merge group that changes. */
function prepareChanges(collection: Collection, row: Row, changes: { updatedAt: string }): object {
  const schema: z.ZodObject = DEFINITIONS[collection].schema;
  // A partial schema applies defaults, which would reset the fields that `changes` lacks.
  const names = Object.keys(pickFields(changes, Object.keys(changes)));
  const validChanges = pickFields(schema.partial().parse(changes), names);
  const stored = toStoredFields(collection, row);
  const editedAt = { ...Object(stored.editedAt) };
  for (const name of listDifferingGroups(collection, stored, { ...stored, ...validChanges })) {
    editedAt[name] = changes.updatedAt;
  }
  return { ...pickExtraFields(collection, stored), ...validChanges, editedAt };
}

/** Writes a local edit and queues it for sync; `deleted: true` is the soft delete. Resolves to false when `id` does not exist. */
export function updateSyncedRow<Name extends keyof TableFields>(
  executor: SqlExecutor,
  tableName: Name,
  id: string,
  changes: Partial<TableFields[Name]> & { updatedAt: string },
): Promise<boolean> {
  return executor.runTransaction(async (transaction) => {
    const storedRow = await transaction.selectRow<Row>(`SELECT * FROM ${tableName} WHERE id = ?`, [id]);
    if (!storedRow) return false;
    const row = toRow(
      tableName,
      tableName === 'photos' ? changes : prepareChanges(tableName, storedRow, changes),
    );
    const assignments = Object.keys(row).map((name) => `${name} = ?`);
    await transaction.runStatement(
      `UPDATE ${tableName} SET ${assignments.join(', ')}, ${MARK_EDITED_SQL} WHERE id = ?`,
      [...Object.values(row), id],
    );
    return true;
  });
}

/**
 * Turns the rows of an account that the server no longer has into rows that were never synced. Keeps
 * `entitlements`: without its rows, paid downloads would be deleted immediately instead of after 30 days.
 */
export async function clearServerState(transaction: SqlExecutor, ownerId: string): Promise<void> {
  const statements = [
    ...RESET_SYNC_STATEMENTS,
    'DELETE FROM serverSegments WHERE ownerId = ?',
    ...COLLECTIONS.map((tableName) => `UPDATE ${tableName} SET ${MARK_UNSENT_SQL} WHERE ownerId = ?`),
    'UPDATE trips SET shareToken = NULL WHERE ownerId = ?',
    // A submitted POI photo is not published a second time, and another device's photo has no file here.
    'DELETE FROM photos WHERE ownerId = ? AND remoteKey IS NOT NULL AND (poiId IS NOT NULL OR fileName IS NULL)',
    `UPDATE photos SET ${MARK_PHOTO_UNSENT_SQL} WHERE ownerId = ? AND NOT deleted`,
  ];
  for (const statement of statements) await transaction.runStatement(statement, [ownerId]);
}
