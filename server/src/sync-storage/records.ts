import type { StoredRecords } from '@saltbush/core/api/sync';
import {
  type Collection,
  DEFINITIONS,
  getTableName,
  isCollection,
  pickExtraFields,
  pickFields,
} from '@saltbush/core/sync/collections';
import { type Expression, type Kysely, sql, type SqlBool } from 'kysely';
import type { Database } from '../database/connection';
import { HttpError } from '../http/errors';

type Row = Record<string, unknown>;

/** PostgreSQL takes 65,535 parameters in one statement. */
const INSERT_ROW_COUNT = 1_000;

/** For statements whose table and columns come from a collection's definition. */
export function toUntypedDatabase(database: Database): Kysely<Record<string, Row>> {
  return database as unknown as Kysely<Record<string, Row>>;
}

export function splitIntoBatches<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / INSERT_ROW_COUNT) }, (_value, index) =>
    items.slice(index * INSERT_ROW_COUNT, (index + 1) * INSERT_ROW_COUNT),
  );
}

export function toRow(collection: Collection, fields: object): Row {
  const { columns } = DEFINITIONS[collection];
  const row = pickFields(fields, Object.keys(columns));
  for (const name in row) if (columns[name] === 'json') row[name] &&= JSON.stringify(row[name]);
  return {
    ...row,
    extraFields: JSON.stringify(pickExtraFields(collection, fields)),
    sizeBytes: Buffer.byteLength(JSON.stringify({ ...fields, editedAt: undefined })),
  };
}

/** Oldest revision first. */
export async function listRecords<Name extends keyof StoredRecords>(
  database: Database,
  collection: Name,
  condition: Expression<SqlBool>,
): Promise<StoredRecords[Name][]> {
  const rows = await toUntypedDatabase(database)
    .selectFrom<string>(getTableName(collection))
    .selectAll()
    .where(condition)
    .orderBy('revision')
    .execute();
  if (!isCollection(collection)) return rows as StoredRecords[Name][];
  const { columns, defaults } = DEFINITIONS[collection];
  return rows.map((row) => ({
    ...defaults,
    ...Object(row.extraFields),
    ...pickFields(row, Object.keys(columns)),
  }));
}

/** `records` have distinct ids. `purgeAt` applies to those that are deleted. */
export async function saveRecords(
  transaction: Database,
  collection: Collection | 'segments',
  records: { deleted?: boolean; id: string }[],
  purgeAt: string,
): Promise<void> {
  const tableName: string = getTableName(collection);
  for (const batch of splitIntoBatches(records)) {
    const rows = batch.map((record): Row =>
      isCollection(collection)
        ? { ...toRow(collection, record), purgeAt: record.deleted ? purgeAt : null }
        : record,
    );
    const assignments = Object.keys(rows[0] ?? {}).map((name) => [name, sql.ref(`excluded.${name}`)]);
    const { numInsertedOrUpdatedRows } = await toUntypedDatabase(transaction)
      .insertInto(tableName)
      .values(rows)
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet(Object.fromEntries(assignments))
          .whereRef(`${tableName}.ownerId`, '=', 'excluded.ownerId'),
      )
      .executeTakeFirstOrThrow();
    // Another account committed the same id after this transaction checked it. A retry rejects that record alone.
    if (Number(numInsertedOrUpdatedRows) < rows.length) {
      throw new HttpError(409, 'id_conflict', `An id in ${collection} is in use.`);
    }
  }
  if (collection !== 'profiles') return;
  for (const { id, displayName, homeTown, vehicle } of records as StoredRecords['profiles'][]) {
    await transaction
      .updateTable('users')
      .set({ displayName, homeTown, vehicle })
      .where('id', '=', id)
      .execute();
  }
}
