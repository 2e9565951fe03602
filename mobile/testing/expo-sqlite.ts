import path from 'node:path';
import { getDeviceDirectory } from './device-directory';
import { openTestConnection } from './sqlite-connection';

/** A fake of expo-sqlite for Jest, with a real SQLite file that persists between opens. */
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
