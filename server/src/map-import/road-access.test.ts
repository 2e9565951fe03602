import { afterAll, beforeAll, expect, test } from 'vitest';
import { importFixtureMap } from '../testing/fixture-map';
import { createTestServer } from '../testing/test-server';

const MAIN_ROAD = { highway: 'tertiary', surface: 'asphalt' };
const FENCE = { barrier: 'fence', sensory: 'audio' };
/** The tags of a direct road, and of the node halfway along it. */
const CASES = {
  fence: [MAIN_ROAD, FENCE],
  lockedFence: [MAIN_ROAD, { ...FENCE, locked: 'yes' }],
  privateFence: [MAIN_ROAD, { ...FENCE, access: 'private' }],
  minorRoadFence: [{ ...MAIN_ROAD, highway: 'unclassified' }, FENCE],
  permitRoadFence: [{ ...MAIN_ROAD, access: 'permit' }, FENCE],
  openInSeason: [{ ...MAIN_ROAD, motor_vehicle: 'no', 'motor_vehicle:conditional': 'yes @ (Nov-May)' }, {}],
};
const getLon = (caseName) => 120 + 3 * Object.keys(CASES).indexOf(caseName);
let server;

beforeAll(async () => {
  server = await createTestServer();
  const features = Object.entries(CASES).flatMap(([caseName, [wayTags, nodeTags]], index) => {
    const lon = getLon(caseName);
    const [start, middle, end] = [-30, -30.05, -30.1].map((lat) => [lon, lat]);
    return [
      { id: index + 1, line: [start, middle, end], tags: { ...wayTags, name: 'Direct' } },
      { point: middle, tags: nodeTags },
      { line: [start, [lon + 0.3, -30.05], end], tags: { ...MAIN_ROAD, name: 'Detour' } },
    ];
  });
  await importFixtureMap(server.context, features);
});
afterAll(() => server.close());

test.each([
  ['fence', '2027-07-01', 'Direct', ['barrier']],
  ['lockedFence', '2027-07-01', 'Detour', []],
  ['privateFence', '2027-07-01', 'Detour', []],
  ['minorRoadFence', '2027-07-01', 'Detour', []],
  ['permitRoadFence', '2027-07-01', 'Detour', []],
  ['openInSeason', '2027-05-31', 'Direct', ['seasonal_closure']],
  ['openInSeason', '2027-06-01', 'Detour', ['closure_avoided']],
])('%s on %s is routed by %s, with the warnings %j', async (caseName, departureDate, name, codes) => {
  const stops = [-30, -30.1].map((lat) => ({ lat, lon: getLon(caseName) }));
  const body = { stops, profile: 'onroad', departureDate };
  expect((await server.sendRequest('POST', '/route', { body })).json()).toMatchObject({
    segments: [{ name }],
    warnings: codes.map((code) => ({ code })),
  });
});

test.each([
  ['w1', ['A fence crosses it']],
  ['w2', ['1 locked gate or barrier']],
  ['w6', ['Closed every year, 1 June to 31 October']],
])('track %s is public, with the notes %j', async (trackId, notes) => {
  expect((await server.sendRequest('GET', `/tracks/${trackId}`)).json()).toMatchObject({
    accessTypes: ['public'],
    notes,
  });
});
