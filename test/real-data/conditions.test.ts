import { effectSchema } from '@saltbush/core/api/conditions';
import { importConditions } from '@saltbush/server/conditions/official/import-conditions';
import { createTestServer } from '@saltbush/server/testing/test-server';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { getMapFixture, getRealDataPath } from '../support/map-fixture';

const SAMPLE_TIME_MS = Date.parse('2027-01-02T00:00:00Z');
const WEST_WYALONG = { lat: -33.923, lon: 147.205 };
const FORBES = { lat: -33.384, lon: 148.008 };

let server;
beforeAll(async () => {
  server = await createTestServer(getMapFixture());
  server.advanceTime(SAMPLE_TIME_MS - Date.now());
});
afterAll(() => server.close());

test.each([
  ['qld', ['qld-events'], { closed: 34, four_wheel_drive_only: 39, load_limit: 8 }],
  ['nsw', ['nsw-flood', 'nsw-council-incidents'], { closed: 40 }],
  ['sa', ['sa-closures'], { closed: 3 }],
  ['wa', ['wa-closures', 'wa-incidents'], { closed: 0, caution: 7 }],
])('imports the %s sample', async (format, names, expectedCounts) => {
  const filePaths = names.map((name) => getRealDataPath(`conditions/${name}.geojson`));
  await importConditions(server.context, filePaths, { format });
  const { partitions } = (await server.sendRequest('POST', '/conditions/changes', { body: {} })).json();
  const events = partitions
    .flatMap(({ conditions }) => conditions)
    .filter(({ id, sourceId }) => sourceId === format && !id.includes('#'));
  const counts = effectSchema.options.map((effect) => [
    effect,
    events.filter((event) => event.effect === effect).length,
  ]);
  expect(Object.fromEntries(counts)).toMatchObject({ ...expectedCounts, open: 0 });
  expect(events.map(({ note }) => note).join()).not.toMatch(/<\/?\w+>|&nbsp;/);
});

test('includes the flooded Newell Highway once in the error when it closes every way to Forbes', async () => {
  await importConditions(server.context, [getRealDataPath('conditions/nsw-flood.geojson')], {
    format: 'nsw',
  });
  const body = { stops: [WEST_WYALONG, FORBES], profile: 'onroad' };
  expect((await server.sendRequest('POST', '/route', { body })).json()).toMatchObject({
    code: 'route_closed',
    message: 'Newell Highway is closed (Live Traffic NSW). There is no open way to stop 2.',
  });
});
