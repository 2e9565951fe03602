import { randomBytes } from 'node:crypto';
import { mkdir, rm } from 'node:fs/promises';
import { buildMatchStatement } from '../conditions/track-matching';
import type { StorageContext } from '../context';
import { findMapVersion, getMapStorage, type MapStorage, type MapVersion } from '../map-data/versions';
import { buildSuccessionStatements } from '../pois/succession';
import { configureSession, getStagingSchemaName, type ImportSession, runSqlFile } from './import-session';

const LOCK_KEY = `hashtext('map-import')`;
const VERSION_SCHEMA_PATTERN = '^map_([0-9]{14}[0-9a-f]{6})$';

/** Serialises imports across processes. The lock lasts until the session's connection closes. */
export async function acquireImportLock(session: ImportSession, onWait: () => void): Promise<void> {
  const { rows } = await session.query<{ locked: boolean }>(
    `SELECT pg_try_advisory_lock(${LOCK_KEY}) AS locked`,
  );
  if (rows[0]?.locked) return;
  onWait();
  await session.query(`SELECT pg_advisory_lock(${LOCK_KEY})`);
}

/** Creates a version with empty tables and a staging schema, and configures `session` for it. */
export async function createMapStorage(context: StorageContext, session: ImportSession): Promise<MapStorage> {
  const timestamp = context.getTime().toISOString().replace(/\D/g, '').slice(0, 14);
  const storage = getMapStorage(context.config.dataDirectory, timestamp + randomBytes(3).toString('hex'));
  // The schema is created first and dropped last, so it records every directory that may need removal.
  await session.query(`CREATE SCHEMA ${storage.schemaName}`);
  await configureSession(session, storage);
  // A table is created in the first schema of search_path that exists.
  await runSqlFile(session, 'schema.sql');
  await session.query(`CREATE SCHEMA ${getStagingSchemaName(storage)}`);
  await runSqlFile(session, 'sql/staging.sql');
  await mkdir(storage.directory, { recursive: true });
  return storage;
}

/**
 * Makes `map` current, with every condition report matched to its tracks and every review to its POIs.
 * Its predecessor stays registered, for the requests that are still reading it.
 */
export async function switchMapVersion(
  context: StorageContext,
  session: ImportSession,
  map: MapVersion,
): Promise<void> {
  const { database } = context;
  const previous = await findMapVersion(context);
  // The statements of one simple query share a transaction.
  await session.query(`
    LOCK TABLE condition_reports IN SHARE MODE;
    DELETE FROM map_versions WHERE NOT is_current;
    UPDATE map_versions SET is_current = false;
    INSERT INTO map_versions (id, is_current, metadata)
    VALUES (${session.escapeLiteral(map.id)}, true, ${session.escapeLiteral(JSON.stringify(map.metadata))});
    ${previous ? buildSuccessionStatements(previous, map).compile(database).sql : ''}
    ${buildMatchStatement(map).compile(database).sql}
  `);
}

export async function dropStagingSchema(session: ImportSession, map: MapStorage): Promise<void> {
  await session.query(`DROP SCHEMA IF EXISTS ${getStagingSchemaName(map)} CASCADE`);
}

/** Removes superseded versions and whatever failed or interrupted imports left. */
export async function removeUnregisteredVersions(
  context: StorageContext,
  session: ImportSession,
): Promise<void> {
  const { rows } = await session.query<{ id: string }>(
    `SELECT substring(nspname FROM $1::text) AS id FROM pg_namespace WHERE nspname ~ $1 EXCEPT SELECT id FROM map_versions`,
    [VERSION_SCHEMA_PATTERN],
  );
  for (const { id } of rows) {
    const map = getMapStorage(context.config.dataDirectory, id);
    await rm(map.directory, { recursive: true, force: true });
    await dropStagingSchema(session, map);
    await session.query(`DROP SCHEMA ${map.schemaName} CASCADE`);
  }
}
