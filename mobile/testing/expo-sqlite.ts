import path from 'node:path';
import { getDeviceDirectory } from './device-directory';
import { openTestConnection } from './sqlite-connection';

/** Stands in for expo-sqlite under Jest, with a real SQLite file that a later open finds again. */
export async function openDatabaseAsync(databaseName) {
  const connection = openTestConnection(path.join(getDeviceDirectory('SQLite'), databaseName));
  return {
    execAsync: connection.executeScript,
    runAsync: async (statement, parameters) => ({
      changes: await connection.runStatement(statement, parameters),
    }),
    getAllAsync: connection.selectRows,
  };
}
