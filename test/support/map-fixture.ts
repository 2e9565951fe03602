import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { createTestContext } from '@saltbush/server/testing/test-context';
import { getProjectPath } from '../../scripts/expo-export';

export function getRealDataPath(relativePath) {
  if (!process.env.REAL_DATA_DIR)
    throw new Error('REAL_DATA_DIR is not set: expected the directory described in docs/development.md');
  return path.resolve(process.env.REAL_DATA_DIR, relativePath);
}

const POPULATE_ARGUMENTS = {
  seed: () => ['test/support/seed-command.ts'],
  real: () => [
    'server/src/cli.ts',
    'import-map',
    getRealDataPath('osm/southeast-australia.osm.pbf'),
    '--elevation',
    getRealDataPath('elevation'),
  ],
};

async function buildFixture(mapData) {
  const { context, environment, removeData } = await createTestContext();
  await context.pool.end();
  try {
    await promisify(execFile)(process.execPath, ['--import', 'tsx', ...POPULATE_ARGUMENTS[mapData]()], {
      cwd: getProjectPath(''),
      env: { ...process.env, ...environment },
      maxBuffer: 50_000_000,
    });
  } catch (error) {
    await removeData();
    throw error;
  }
  const description = JSON.stringify({
    templateName: new URL(environment.DATABASE_URL).pathname.slice(1),
    dataDirectory: environment.DATA_DIR,
  });
  return { description, removeData };
}

/**
 * Imports `mapData` ('seed' or 'real') once into a template that each test server copies, and returns
 * the teardown. With FIXTURE_CACHE_DIR set, the template is kept for later runs.
 */
export async function prepareMapFixture(mapData) {
  const cachePath =
    process.env.FIXTURE_CACHE_DIR && path.join(process.env.FIXTURE_CACHE_DIR, `${mapData}.json`);
  if (cachePath && existsSync(cachePath)) {
    process.env.MAP_FIXTURE = await readFile(cachePath, 'utf8');
    return;
  }
  const { description, removeData } = await buildFixture(mapData);
  process.env.MAP_FIXTURE = description;
  if (!cachePath) return removeData;
  await mkdir(path.dirname(cachePath), { recursive: true });
  await writeFile(cachePath, description);
}

/** The options that give `createTestServer` or `createTestContext` a copy of the prepared map. */
export function getMapFixture() {
  return JSON.parse(process.env.MAP_FIXTURE);
}
