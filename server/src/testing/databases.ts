import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { loadEnvironmentFile } from '../config';
import { explainDatabaseError } from '../database/diagnostics';

loadEnvironmentFile();
const SERVER_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/saltbush_dev';

export function getDatabaseUrl(databaseName) {
  return Object.assign(new URL(SERVER_URL), { pathname: `/${databaseName}` }).href;
}

export async function runAdminStatement(statement, databaseName = 'postgres') {
  const client = new pg.Client(getDatabaseUrl(databaseName));
  try {
    await client.connect();
    return await client.query(statement);
  } catch (error) {
    throw explainDatabaseError(error, SERVER_URL);
  } finally {
    await client.end();
  }
}

/** Creates a uniquely named database. Under Vitest the default template has PostGIS enabled already. */
export async function createTemporaryDatabase(
  templateName = process.env.TEST_TEMPLATE_DATABASE ?? 'template0',
) {
  const name = `saltbush_test_${randomBytes(6).toString('hex')}`;
  await runAdminStatement(`CREATE DATABASE ${name} TEMPLATE ${templateName} ENCODING 'UTF8'`);
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () => runAdminStatement(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}
