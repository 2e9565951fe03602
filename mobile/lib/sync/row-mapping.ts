import type { Collection, StoredRecords } from '@saltbush/core/api/sync';
import { tripSchema } from '@saltbush/core/api/trips';
import { waypointSchema } from '@saltbush/core/api/waypoints';
import { toPlanColumns, toPlanRecord } from '../routing/plan-repository';
import type { SqlValue } from '../services/sql-connection';

export type Row = Record<string, SqlValue>;

/** Converts between a collection's records and the rows of the device table with the same name. */
interface RowMapping<Name extends Collection> {
  idColumn: string;
  toRecord: (row: Row) => object;
  toRow: (record: StoredRecords[Name]) => Row;
}

/** The server validates: a row that fails its schema gets a rejection and stops no other row. */
function pickFields(row: Row, shape: object): object {
  const entries = Object.keys(shape).map((name) => [name, row[name]]);
  return { ...Object.fromEntries(entries), deleted: Boolean(row.deleted) };
}

function toFlatRow(record: StoredRecords['trips' | 'waypoints']): Row {
  return { ...record, deleted: Number(record.deleted) };
}

export const ROW_MAPPINGS: { [Name in Collection]: RowMapping<Name> } = {
  profiles: {
    idColumn: 'ownerId',
    toRecord: ({ ownerId, displayName, homeTown, vehicle, homeJson, fuelRangeKm, updatedAt }) => ({
      id: ownerId,
      displayName,
      homeTown,
      vehicle,
      home: JSON.parse(String(homeJson)),
      fuelRangeKm,
      updatedAt,
      deleted: false,
    }),
    toRow: ({ id, deleted, home, ...columns }) => ({ ...columns, homeJson: home && JSON.stringify(home) }),
  },
  trips: { idColumn: 'id', toRecord: (row) => pickFields(row, tripSchema.shape), toRow: toFlatRow },
  waypoints: { idColumn: 'id', toRecord: (row) => pickFields(row, waypointSchema.shape), toRow: toFlatRow },
  routePlans: {
    idColumn: 'id',
    toRecord: (row) => toPlanRecord(row as Parameters<typeof toPlanRecord>[0]),
    toRow: toPlanColumns,
  },
};
