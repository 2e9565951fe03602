import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { writeOsmPbf } from '../osm/writer';
import { createFixtureEntities } from '../testing/fixture-map';
import { createTestServer } from '../testing/test-server';
import { importMap } from './import-map';

const ENTITIES = createFixtureEntities([
  { tags: { highway: 'track' }, line: [138, 138.1].map((lon) => [lon, -31]) },
]);

let server;
let pbfPath;
let firstMap;

const getDataPath = (name) => path.join(server.environment.DATA_DIR, name);
const fetchVersion = async () => (await server.sendRequest('GET', '/map/metadata')).json().version;

async function expectStoredVersions(maps) {
  const expectedIds = maps.map(({ id }) => id).sort();
  const { rows } = await server.context.pool.query(
    `SELECT substr(nspname, 5) AS id FROM pg_namespace WHERE nspname ~ '^map_'`,
  );
  expect(rows.map(({ id }) => id).sort()).toEqual(expectedIds);
  expect((await readdir(getDataPath('maps'))).sort()).toEqual(expectedIds);
}

beforeAll(async () => {
  server = await createTestServer();
  expect((await server.sendRequest('GET', '/map/metadata')).json().code).toBe('no_map_data');
  pbfPath = getDataPath('map.osm.pbf');
  await writeOsmPbf(pbfPath, ENTITIES);
  await writeOsmPbf(getDataPath('nodes-only.pbf'), ENTITIES.slice(0, 2));
  await writeFile(getDataPath('truncated.pbf'), (await readFile(pbfPath)).subarray(0, -5));
  await writeFile(getDataPath('page.pbf'), '<!DOCTYPE html><title>Not found</title>');
  await writeFile(getDataPath('empty.pbf'), '');
  firstMap = await importMap(server.context, { pbfPath });
});
afterAll(() => server.close());

it.each([
  ['pbfPath', 'truncated.pbf', /truncated at byte/],
  ['pbfPath', 'nodes-only.pbf', /truncated: way count is 0/],
  ['pbfPath', 'page.pbf', /page.pbf as an OSM PBF file/],
  ['pbfPath', 'empty.pbf', /truncated at byte 0/],
  ['pbfPath', 'absent.pbf', /no such file/],
  ['elevationDirectory', 'absent', /Cannot read the elevation directory/],
  ['elevationDirectory', 'maps', /contains no SRTM tiles/],
  ['imageryPath', 'page.pbf', /not a usable raster PMTiles archive/],
])('rejects %s %s and keeps the current version', async (option, fileName, expectedMessage) => {
  await expect(importMap(server.context, { pbfPath, [option]: getDataPath(fileName) })).rejects.toThrow(
    expectedMessage,
  );
  expect(await fetchVersion()).toBe(firstMap.id);
  await expectStoredVersions([firstMap]);
});

it('recovers from an interrupted import, then serialises two concurrent ones and keeps only their versions', async () => {
  const logWarning = vi.spyOn(console, 'warn').mockReturnValue();
  onTestFinished(() => logWarning.mockRestore());
  const terminateSession = () =>
    server.context.pool.query(`
      SELECT pg_terminate_backend(pid) FROM pg_locks
      WHERE locktype = 'advisory' AND database = (SELECT oid FROM pg_database WHERE datname = current_database())
    `);
  const onProgress = (message) => message === 'Reading nodes' && terminateSession();
  await expect(importMap(server.context, { pbfPath, onProgress })).rejects.toThrow();
  expect(await fetchVersion()).toBe(firstMap.id);
  expect(await readdir(getDataPath('maps'))).toHaveLength(2);

  const maps = [];
  await Promise.all([1, 2].map(async () => maps.push(await importMap(server.context, { pbfPath }))));
  expect(await fetchVersion()).toBe(maps[1].id);
  await expectStoredVersions(maps);
});
