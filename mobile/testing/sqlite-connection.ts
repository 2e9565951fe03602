import SqliteDatabase from 'better-sqlite3';

// better-sqlite3 binds every JavaScript number as REAL; expo-sqlite binds integers as INTEGER.
const toBindings = (parameters) =>
  parameters.map((value) =>
    ArrayBuffer.isView(value) ? Buffer.from(value) : Number.isSafeInteger(value) ? BigInt(value) : value,
  );

/** An SqlConnection on real SQLite. */
export function openTestConnection(filePath = ':memory:') {
  const sqlite = new SqliteDatabase(filePath);
  return {
    sqlite,
    executeScript: async (script) => void sqlite.exec(script),
    runStatement: async (statement, parameters) =>
      sqlite.prepare(statement).run(toBindings(parameters)).changes,
    selectRows: async (statement, parameters) => sqlite.prepare(statement).all(toBindings(parameters)),
  };
}
