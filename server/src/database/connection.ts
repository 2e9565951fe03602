import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import Cursor from 'pg-cursor';
import type { Tables } from './tables';

/** A connection pool or a transaction. Identifiers are camelCase in TypeScript and snake_case in SQL. */
export type Database = Kysely<Tables>;

const types = new pg.TypeOverrides();
// OSM ids, counts and revisions stay below 2^53.
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);
// Dates and timestamps are ISO 8601 strings throughout, as in the API.
types.setTypeParser(pg.types.builtins.DATE, String);
const parseTimestamp = pg.types.getTypeParser(pg.types.builtins.TIMESTAMPTZ) as (text: string) => Date;
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());

export function createPool(databaseUrl: string, connectionCount: number): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    types,
    max: connectionCount,
    // Opening a connection waits for libuv's thread pool, and its first spatial query loads PostGIS.
    idleTimeoutMillis: 120_000,
    connectionTimeoutMillis: 30_000,
    // PostGIS cost estimates trigger JIT compilation that takes longer than the queries themselves.
    options: '-c jit=off',
  });
  // A dropped connection emits 'error', which ends the process unless it has a listener. The pool
  // discards the client, and a query in flight rejects on its own.
  pool.on('connect', (client) => client.on('error', () => undefined));
  pool.on('error', (error) => {
    // pool.end() resolves before its sockets close.
    if (!pool.ending) console.warn(`Idle PostgreSQL connection closed: ${error.message}`);
  });
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool, cursor: Cursor }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
