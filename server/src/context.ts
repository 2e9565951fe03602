import { mkdir } from 'node:fs/promises';
import type pg from 'pg';
import type { Config, StorageConfig } from './config';
import { createDatabase, createPool, type Database } from './database/connection';
import { explainDatabaseError } from './database/diagnostics';
import { applyMigrations } from './database/migrate';
import { getErrorCode, OperatorError } from './operator-error';

const MAIN_CONNECTION_COUNT = 10;

/** What commands, jobs and services need to reach stored data. */
export interface StorageContext {
  config: StorageConfig;
  database: Database;
  /** The pool behind `database`, for COPY and session-level locks. `pool.end()` closes both. */
  pool: pg.Pool;
  getTime: () => Date;
}

export interface ServerContext extends StorageContext {
  config: Config;
}

/** A context with its own connection pool, so that its users cannot take the connections of any other. */
export function createContext<ContextConfig extends StorageConfig>(
  config: ContextConfig,
  connectionCount: number,
  getTime: () => Date = () => new Date(),
): StorageContext & { config: ContextConfig } {
  const pool = createPool(config.databaseUrl, connectionCount);
  return { config, database: createDatabase(pool), pool, getTime };
}

/** Creates DATA_DIR, connects to PostgreSQL and applies pending migrations. */
export async function openContext<ContextConfig extends StorageConfig>(
  config: ContextConfig,
  getTime?: () => Date,
): Promise<StorageContext & { config: ContextConfig }> {
  await mkdir(config.dataDirectory, { recursive: true }).catch((error: unknown) => {
    throw new OperatorError(
      `DATA_DIR is invalid: cannot create ${config.dataDirectory} (${getErrorCode(error)})`,
    );
  });
  const context = createContext(config, MAIN_CONNECTION_COUNT, getTime);
  try {
    await applyMigrations(context.database);
  } catch (error) {
    await context.pool.end();
    throw explainDatabaseError(error, config.databaseUrl);
  }
  return context;
}
