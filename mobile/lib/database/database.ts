import pLimit from 'p-limit';
import type { Unsubscribe } from '../services/device-status';
import type { SqlConnection, SqlValue } from '../services/sql-connection';
import { applyMigrations } from './migrate';

/** The database, or a transaction on it. Repositories take this, so their calls compose. */
export interface SqlExecutor {
  /** Resolves to the number of rows changed. */
  runStatement: (statement: string, parameters?: SqlValue[]) => Promise<number>;
  selectRows: <Row>(statement: string, parameters?: SqlValue[]) => Promise<Row[]>;
  selectRow: <Row>(statement: string, parameters?: SqlValue[]) => Promise<Row | null>;
  /** `action` must use only `transaction`: a call on the database would wait for it forever. A nested call joins the transaction. */
  runTransaction: <Result>(action: (transaction: SqlExecutor) => Promise<Result>) => Promise<Result>;
}

type ChangeListener = (tableNames: ReadonlySet<string>) => void;

export interface Database extends SqlExecutor {
  /** Reports the tables that each commit wrote to directly; cascades and triggers are not included. */
  watchChanges: (listener: ChangeListener) => Unsubscribe;
}

const WRITTEN_TABLE = /\b(?:INTO|UPDATE(?:\s+OR\s+\w+)?|DELETE\s+FROM)\s+(\w+)/i;

function createExecutor(connection: SqlConnection, changedTables: Set<string>): SqlExecutor {
  const executor: SqlExecutor = {
    async runStatement(statement, parameters = []) {
      const changeCount = await connection.runStatement(statement, parameters);
      const tableName = WRITTEN_TABLE.exec(statement)?.[1];
      if (tableName && changeCount > 0) changedTables.add(tableName);
      return changeCount;
    },
    selectRows: (statement, parameters = []) => connection.selectRows(statement, parameters),
    selectRow: async <Row>(statement: string, parameters: SqlValue[] = []) =>
      (await connection.selectRows<Row>(statement, parameters))[0] ?? null,
    runTransaction: (action) => action(executor),
  };
  return executor;
}

async function runAtomically<Result>(
  connection: SqlConnection,
  action: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await action();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back and ROLLBACK fails; `error` is the cause to report.
    await Promise.allSettled([connection.executeScript('ROLLBACK')]);
    throw error;
  }
}

/** Opens and migrates the database on first use, and runs all access through one queue. */
export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  const enqueue = pLimit(1);
  const listeners = new Set<ChangeListener>();
  let sharedConnection: SqlConnection | undefined;
  let isMigrated = false;

  async function getConnection(): Promise<SqlConnection> {
    const connection = (sharedConnection ??= await openConnection());
    if (!isMigrated) {
      await connection.executeScript('PRAGMA foreign_keys = ON');
      await runAtomically(connection, () => applyMigrations(connection));
      isMigrated = true;
    }
    return connection;
  }

  function runExclusively<Result>(
    action: (executor: SqlExecutor, connection: SqlConnection) => Promise<Result>,
  ): Promise<Result> {
    return enqueue(async () => {
      const connection = await getConnection();
      const changedTables = new Set<string>();
      const result = await action(createExecutor(connection, changedTables), connection);
      if (changedTables.size > 0) for (const listener of listeners) listener(changedTables);
      return result;
    });
  }

  return {
    runStatement: (statement, parameters) =>
      runExclusively((executor) => executor.runStatement(statement, parameters)),
    selectRows: (statement, parameters) =>
      runExclusively((executor) => executor.selectRows(statement, parameters)),
    selectRow: (statement, parameters) =>
      runExclusively((executor) => executor.selectRow(statement, parameters)),
    runTransaction: (action) =>
      runExclusively((executor, connection) => runAtomically(connection, () => action(executor))),
    watchChanges(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
