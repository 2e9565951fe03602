import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../../lib/services/sql-connection';

/** Uses only the asynchronous API: in the browser the synchronous one truncates results. */
export async function openSqliteConnection(): Promise<SqlConnection> {
  // Without useNewConnection, Android shares one native handle between opens, and releasing either closes it.
  const database = await openDatabaseAsync('saltbush.db', { useNewConnection: true });
  return {
    executeScript: (script) => database.execAsync(script),
    runStatement: async (statement, parameters) => (await database.runAsync(statement, parameters)).changes,
    selectRows: (statement, parameters) => database.getAllAsync(statement, parameters),
  };
}
