import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { getPointCell } from '@saltbush/core/offline/cells';
import { replaceChunkRows } from '@saltbush/mobile/lib/offline/row-installer';
import { refreshCommunityData } from '@saltbush/mobile/lib/offline/community-data';
import { downloadRegion } from '@saltbush/mobile/lib/offline/region-download';
import { readOfflinePoi } from '@saltbush/mobile/lib/pois/repository';
import { searchDevice } from '@saltbush/mobile/lib/search/search-sources';
import { createTestDevice } from '@saltbush/mobile/testing/test-runtime';
import { addCommunityHelpers } from '@saltbush/server/testing/community';
import { createTemporaryDatabase, runAdminStatement } from '@saltbush/server/testing/databases';
import { importFixtureMap } from '@saltbush/server/testing/fixture-map';
import { createTestServer } from '@saltbush/server/testing/test-server';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createMemoryChunkStorage } from '../support/memory-chunk-storage';

const CAMP = { lat: -31.599, lon: 138.3 };
const SCOPE = { tilesetIds: ['base'], cells: [getPointCell(CAMP)] };
const ROUTE_BODY = { stops: [{ lat: -31.6, lon: 138 }, CAMP], profile: 'offroad' };
/** Only the import that creates these columns reads them. */
const IMPORT_COLUMNS = ['merged_pois.id', 'merged_pois.poi_id', 'poi_details.facts'];

let server, apiUrl, account;

beforeAll(async () => {
  const template = await createTemporaryDatabase();
  try {
    for (const path of ['1.0.1/server.sql', 'map-1.0.1.sql'])
      await runAdminStatement(
        readFileSync(new URL(`../releases/${path}`, import.meta.url), 'utf8'),
        template.name,
      );
    server = await addCommunityHelpers(await createTestServer({ templateName: template.name }));
  } finally {
    await template.drop();
  }
  apiUrl = await server.app.listen({ host: '127.0.0.1', port: 0 });
  account = await server.createAccount();
});
afterAll(() => server.close());

async function publishSubmission(url, fields) {
  const reportedAt = new Date().toISOString();
  const body = { id: randomUUID(), observedOn: reportedAt.slice(0, 10), reportedAt, ...fields };
  const response = await server.sendRequest('POST', url, { account, body });
  expect(response.statusCode, response.body).toBeLessThan(300);
  const item = (await server.listQueue()).find(({ id }) => id === body.id);
  expect((await server.sendDecision(item, 'approve')).statusCode).toBe(204);
}

test.each([
  ['/tiles/base/9/452/303', 'West Road'],
  ['/search?q=gorge', 'Gorge Track'],
  ['/search?q=free+camping+near+westtown', 'Creek Camp'],
  ['/pois/n1', 'Roadhouse'],
  ['/pois/n1/reviews', 'Shady'],
  ['/tracks/w2', 'no @ (Dec-Mar)'],
  ['/tracks?lat=-31.6&lon=138.05', 'West Road'],
  ['/offline/areas?lat=-31.6&lon=138', 'Westtown'],
])('a map imported by release 1.0.1 serves %s', async (url, text) => {
  const response = await fetch(apiUrl + url);
  expect([response.status, await response.text()]).toEqual([200, expect.stringContaining(text)]);
});

test('it accepts closures and edits, which reach both its format 1 rows and a new download', async () => {
  await publishSubmission('/conditions/reports', {
    lat: -31.6,
    lon: 138.15,
    trackId: 'w2',
    trackName: 'Gorge Track',
    condition: 'closed',
    note: '',
  });
  await publishSubmission('/poi-edits', { poiId: 'n2', changes: { isClosed: true } });
  await publishSubmission('/poi-edits', {
    kind: 'fuel',
    changes: { name: 'Bowser', position: { lat: -31.6, lon: 138.05 } },
  });
  const expected = await server.getJson('/pois/n1');
  expect(expected).toMatchObject({ ratingCount: 1, nearby: { fuel: { name: 'Bowser' } } });

  const { runtime } = createTestDevice({ apiUrl, fetch, chunkStorage: createMemoryChunkStorage() });
  const { rows } = await server.context.pool.query(`SELECT
    (SELECT json_agg(details) FROM map_1.poi_details) AS pois,
    (SELECT json_agg(content) FROM map_1.search_rows WHERE row_key > 0) AS "searchRows"`);
  await replaceChunkRows(runtime.database, 'base/9/452/303', { ...rows[0], tracks: [] });
  for (const refreshDevice of [
    () => refreshCommunityData(runtime, SCOPE.cells),
    () =>
      downloadRegion(runtime, SCOPE, { signal: new AbortController().signal, onProgress: () => undefined }),
  ]) {
    await refreshDevice();
    expect(await readOfflinePoi(runtime.database, 'n1')).toEqual(expected);
    expect((await searchDevice(runtime.database, { q: 'fuel' })).pois).toMatchObject([{ name: 'Bowser' }]);
  }
});

test('it has every column of a new import, after which routes respect its closures', async () => {
  const requestRoute = async () => (await server.sendRequest('POST', '/route', { body: ROUTE_BODY })).json();
  expect(await requestRoute()).toMatchObject({ code: 'routing_unavailable' });
  const { schemaName } = await importFixtureMap(server.context, [
    {
      id: 1,
      line: [
        [138, -31.6],
        [138.1, -31.6],
      ],
      tags: { highway: 'primary', name: 'West Road' },
    },
    {
      id: 2,
      line: [
        [138.1, -31.6],
        [138.3, -31.6],
      ],
      tags: { highway: 'track', name: 'Gorge Track' },
    },
  ]);
  const columnsSql =
    'SELECT table_name, column_name, udt_name FROM information_schema.columns WHERE table_schema';
  const { rows: missingColumns } = await server.context.pool.query(
    `${columnsSql} = $1 AND table_name || '.' || column_name <> ALL ($2) EXCEPT ${columnsSql} = 'map_1'`,
    [schemaName, IMPORT_COLUMNS],
  );
  expect(missingColumns).toEqual([]);
  expect(await requestRoute()).toMatchObject({ code: 'route_closed' });
});
