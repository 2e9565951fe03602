import type { SqlExecutor } from './database';

/** The `ownerId` of rows written while signed out. The next sign-in claims them. */
export const LOCAL_OWNER_ID = 'local';

/**
 * SQL for the owner whose rows are visible: the account that is signed in or whose session expired, else
 * LOCAL_OWNER_ID. Every table with an `ownerId` column is written and filtered with it.
 */
export const ACTIVE_OWNER_SQL = '(SELECT accountId FROM activeAccount)';

/** SQL for the owner whose paid maps are unlocked: the last account to sign in, also after it signs out. */
export const ENTITLED_OWNER_SQL = '(SELECT entitledOwnerId FROM activeAccount)';

/** The tables that have `ownerId` and `columnName`, parents first. A new table needs no registration. */
async function listOwnedTables(executor: SqlExecutor, columnName = 'ownerId'): Promise<string[]> {
  const rows = await executor.selectRows<{ name: string }>(
    `SELECT tables.name FROM sqlite_master AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table' AND columns.name = 'ownerId'
       AND ? IN (SELECT name FROM pragma_table_info(tables.name))`,
    [columnName],
  );
  return rows.map((row) => row.name);
}

/** Where `toOwnerId` already has a row of the same key, such as its profile, that row stays. */
export async function transferOwnedRows(
  executor: SqlExecutor,
  fromOwnerId: string,
  toOwnerId: string,
): Promise<void> {
  for (const tableName of await listOwnedTables(executor)) {
    await executor.runStatement(`UPDATE OR IGNORE ${tableName} SET ownerId = ? WHERE ownerId = ?`, [
      toOwnerId,
      fromOwnerId,
    ]);
  }
  await deleteOwnedRows(executor, fromOwnerId);
}

/** Transfers a trip with every row that references it. */
export async function transferTrip(executor: SqlExecutor, tripId: string, toOwnerId: string): Promise<void> {
  await executor.runStatement('UPDATE trips SET ownerId = ? WHERE id = ? AND ownerId != ?', [
    toOwnerId,
    tripId,
    toOwnerId,
  ]);
  for (const tableName of await listOwnedTables(executor, 'tripId')) {
    await executor.runStatement(`UPDATE ${tableName} SET ownerId = ? WHERE tripId = ? AND ownerId != ?`, [
      toOwnerId,
      tripId,
      toOwnerId,
    ]);
  }
}

export async function deleteOwnedRows(
  executor: SqlExecutor,
  ownerId: string,
  retainedTableNames: readonly string[] = [],
): Promise<void> {
  for (const tableName of (await listOwnedTables(executor)).reverse()) {
    if (!retainedTableNames.includes(tableName))
      await executor.runStatement(`DELETE FROM ${tableName} WHERE ownerId = ?`, [ownerId]);
  }
}
