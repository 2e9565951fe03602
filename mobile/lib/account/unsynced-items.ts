import { formatCount } from '@saltbush/core/format/units';
import { COLLECTIONS } from '@saltbush/core/sync/collections';
import type { SqlExecutor } from '../database/database';
import { ACTIVE_OWNER_SQL } from '../database/ownership';
import { formatNeedsPushSql, IS_PENDING_SQL, PENDING_CONTENT_SQL } from '../sync/pending';

interface UnsyncedTrip {
  name: string;
  deleted: number;
  shareToken: string | null;
}

/** The unsent rows that belong to no trip. */
const COUNTED_ROWS = [
  {
    noun: 'waypoint',
    tableName: 'waypoints',
    condition: `tripId IS NULL AND ${formatNeedsPushSql('waypoints')}`,
  },
  { noun: 'place photo', tableName: 'photos', condition: `tripId IS NULL AND ${IS_PENDING_SQL}` },
  { noun: 'review', tableName: 'outbox', condition: `kind = 'review'` },
  { noun: 'place edit', tableName: 'outbox', condition: `kind = 'poiEdit'` },
  {
    noun: 'condition report',
    tableName: 'outbox',
    condition: `kind = 'conditionReport' AND sendError IS NULL`,
  },
  { noun: 'map purchase', tableName: 'outbox', condition: `kind = 'receipt'` },
];

export const UNSYNCED_TABLE_NAMES = [
  ...COLLECTIONS,
  'recordingSegments',
  'serverSegments',
  ...COUNTED_ROWS.map(({ tableName }) => tableName),
];

function describeTrip({ name, deleted, shareToken }: UnsyncedTrip): string {
  return deleted ? `Deleting “${name}”${shareToken ? ', whose link still works' : ''}` : `“${name}”`;
}

/** One line of text for each item of the active account that the server lacks, except the trip `excludedTripId`. */
export async function listUnsyncedItems(executor: SqlExecutor, excludedTripId = ''): Promise<string[]> {
  const countRows = async (tableName: string, condition: string): Promise<number> =>
    (
      await executor.selectRows(
        `SELECT 1 FROM ${tableName} WHERE ownerId = ${ACTIVE_OWNER_SQL} AND ${condition}`,
      )
    ).length;
  const trips = await executor.selectRows<UnsyncedTrip>(
    `SELECT name, deleted, shareToken FROM trips WHERE ownerId = ${ACTIVE_OWNER_SQL} AND id != ?
       AND (${formatNeedsPushSql('trips')} OR (NOT deleted AND id IN (SELECT tripId FROM ${PENDING_CONTENT_SQL})))
     ORDER BY deleted DESC, createdAt DESC`,
    [excludedTripId],
  );
  const items = trips.map(describeTrip);
  for (const { noun, tableName, condition } of COUNTED_ROWS) {
    const rowCount = await countRows(tableName, condition);
    if (rowCount > 0) items.push(formatCount(rowCount, noun));
  }
  if ((await countRows('profiles', IS_PENDING_SQL)) > 0) items.push('Changes to your profile');
  return items;
}
