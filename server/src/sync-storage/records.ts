import type { StoredRecords } from '@saltbush/core/api/sync';
import { type Expression, type Insertable, sql, type SqlBool } from 'kysely';
import type { Database } from '../database/connection';
import type { Tables } from '../database/tables';
import { HttpError } from '../http/errors';

interface RecordRepository<Value> {
  /** Oldest revision first. */
  listRecords: (database: Database, condition: Expression<SqlBool>) => Promise<Value[]>;
  saveRecord: (transaction: Database, record: Value, purgeAt: string | null) => Promise<void>;
}

type RecordTable = 'trips' | 'waypoints' | 'routePlans' | 'recordingSegments';

async function upsertRow(
  transaction: Database,
  table: RecordTable,
  row: { [Table in RecordTable]: Insertable<Tables[Table]> }[RecordTable],
): Promise<void> {
  const { numInsertedOrUpdatedRows } = await transaction
    .insertInto(table)
    .values(row)
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(row).where(`${table}.ownerId`, '=', row.ownerId),
    )
    .executeTakeFirstOrThrow();
  // Another account committed the same id after this transaction checked it. A retry rejects that record alone.
  if (!numInsertedOrUpdatedRows) throw new HttpError(409, 'id_conflict', `The id ${row.id} is in use.`);
}

export const RECORD_REPOSITORIES: { [Name in keyof StoredRecords]: RecordRepository<StoredRecords[Name]> } = {
  profiles: {
    listRecords: (database, condition) =>
      database
        .selectFrom('profiles')
        .innerJoin('users', 'users.id', 'ownerId')
        .selectAll('profiles')
        .select(['id', 'displayName', 'homeTown', 'vehicle', sql.lit(false).as('deleted')])
        .where(condition)
        .execute(),
    async saveRecord(transaction, { id, displayName, homeTown, vehicle, deleted, ...row }) {
      await transaction
        .updateTable('users')
        .set({ displayName, homeTown, vehicle })
        .where('id', '=', id)
        .execute();
      await transaction
        .insertInto('profiles')
        .values(row)
        .onConflict((conflict) => conflict.column('ownerId').doUpdateSet(row))
        .execute();
    },
  },
  trips: {
    async listRecords(database, condition) {
      const rows = await database
        .selectFrom('trips')
        .selectAll()
        .where(condition)
        .orderBy('revision')
        .execute();
      return rows.map(({ purgeAt, hidesStart, ...trip }) => trip);
    },
    saveRecord: (transaction, trip, purgeAt) => upsertRow(transaction, 'trips', { ...trip, purgeAt }),
  },
  waypoints: {
    listRecords: (database, condition) =>
      database.selectFrom('waypoints').selectAll().where(condition).orderBy('revision').execute(),
    saveRecord: (transaction, waypoint, purgeAt) =>
      upsertRow(transaction, 'waypoints', { ...waypoint, purgeAt }),
  },
  routePlans: {
    async listRecords(database, condition) {
      const rows = await database
        .selectFrom('routePlans')
        .selectAll()
        .where(condition)
        .orderBy('revision')
        .execute();
      return rows.map(({ content, purgeAt, sizeBytes, ...columns }) => ({ ...columns, ...content }));
    },
    saveRecord(transaction, { id, ownerId, tripId, updatedAt, deleted, revision, ...content }, purgeAt) {
      const columns = { id, ownerId, tripId, updatedAt, deleted, revision, purgeAt };
      return upsertRow(transaction, 'routePlans', { ...columns, content: JSON.stringify(content) });
    },
  },
  segments: {
    listRecords: (database, condition) =>
      database.selectFrom('recordingSegments').selectAll().where(condition).orderBy('revision').execute(),
    saveRecord: (transaction, segment) => upsertRow(transaction, 'recordingSegments', segment),
  },
};
