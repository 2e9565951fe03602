import type { SqlExecutor } from './database';

/** The `ownerId` of rows written before the first sign-in. */
export const LOCAL_OWNER_ID = 'local';

/**
 * SQL for the id of the account whose rows are visible: the last one signed in, else LOCAL_OWNER_ID.
 * Every table with an `ownerId` column is written and filtered with it.
 */
export const ACTIVE_OWNER_SQL = '(SELECT accountId FROM activeAccount)';

async function listOwnedTables(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.selectRows<{ name: string }>(
    `SELECT tables.name FROM sqlite_master AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table' AND columns.name = 'ownerId'`,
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

export async function deleteOwnedRows(executor: SqlExecutor, ownerId: string): Promise<void> {
  for (const tableName of (await listOwnedTables(executor)).reverse()) {
    await executor.runStatement(`DELETE FROM ${tableName} WHERE ownerId = ?`, [ownerId]);
  }
}
