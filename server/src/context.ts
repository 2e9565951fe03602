import { mkdir } from 'node:fs/promises';
import type pg from 'pg';
import type { Config, StorageConfig } from './config';
import { createDatabase, createPool, type Database } from './database/connection';
import { explainDatabaseError } from './database/diagnostics';
import { applyMigrations } from './database/migrate';
import { getErrorCode, OperatorError } from './operator-error';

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

/** Creates DATA_DIR, connects to PostgreSQL and applies pending migrations. */
export async function openContext<ContextConfig extends StorageConfig>(
  config: ContextConfig,
  getTime: () => Date = () => new Date(),
): Promise<StorageContext & { config: ContextConfig }> {
  await mkdir(config.dataDirectory, { recursive: true }).catch((error: unknown) => {
    throw new OperatorError(
      `DATA_DIR is invalid: cannot create ${config.dataDirectory} (${getErrorCode(error)})`,
    );
  });
  const pool = createPool(config.databaseUrl);
  const database = createDatabase(pool);
  try {
    await applyMigrations(database);
  } catch (error) {
    await pool.end();
    throw explainDatabaseError(error, config.databaseUrl);
  }
  return { config, database, pool, getTime };
}
