import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { listNewClosures, listRouteConditions } from '@saltbush/core/conditions/route-conditions';
import { DAY_MS } from '@saltbush/core/format/dates';
import { toLatLon } from '@saltbush/core/geo/distance';
import { formatAestDate } from '@saltbush/core/routing/leg-dates';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { addApprovedReport } from '../../../../dev/seed/conditions/approved-report';
import { createMapRouter } from '../../routing/testing/map-router';
import { importFixtureMap } from '../../testing/fixture-map';
import { createTestServer } from '../../testing/test-server';
import { importConditions } from './import-conditions';

/** Positions as "east,north" in kilometres. */
function parsePositions(text) {
  return text.split(' ').map((pair) => {
    const [eastKm, northKm] = pair.split(',').map(Number);
    return [138.5 + eastKm / 94.81, -31.5 + northKm / 111.195];
  });
}

const createRoad = (name, points, tags) => ({
  tags: { highway: 'unclassified', surface: 'gravel', ...(name && { name }), ...tags },
  line: parsePositions(points),
});

const ROADS = [
  createRoad('West Road', '-2,0 0,0'),
  createRoad('Gorge Road', '0,0 5,0 8,0 12,0 20,0'),
  createRoad('East Road', '20,0 22,0'),
  createRoad('Ridge Road', '0,0 0,6 8,6 20,6 20,0'),
  createRoad('Cross Road', '8,6 8,0.02 8,0 8,-2'),
  createRoad('Fork Road', '5,0 5.03,-0.005 7,-0.4'),
  createRoad(null, '8,0.02 11,0.02'),
  createRoad('Coast Highway', '22,0 22.1,0.015 25.9,0.015 26,0', { highway: 'primary', oneway: 'yes' }),
  createRoad('Coast Highway', '26,0 25.9,-0.015 22.1,-0.015 22,0', { highway: 'primary', oneway: 'yes' }),
  createRoad('Back Road', '22,0 24,-3 26,0 28,0'),
];

let server, map;
beforeAll(async () => {
  server = await createTestServer();
  map = await importFixtureMap(server.context, ROADS);
});
afterEach(async () => {
  for (const table of ['conditionSources', 'conditionReports'])
    await server.context.database.deleteFrom(table).execute();
});
afterAll(() => server.close());

function createFeature(points, properties) {
  const positions = parsePositions(points);
  const geometry =
    positions.length === 1
      ? { type: 'Point', coordinates: positions[0] }
      : String(positions[0]) === String(positions.at(-1))
        ? { type: 'Polygon', coordinates: [positions] }
        : { type: 'LineString', coordinates: positions };
  return { type: 'Feature', geometry, properties: { effect: 'closed', ...properties } };
}

async function importText(text, options) {
  const filePath = path.join(server.context.config.dataDirectory, `${randomUUID()}.geojson`);
  await writeFile(filePath, text);
  return importConditions(server.context, [filePath], { format: 'geojson', source: 'Shire', ...options });
}

const formatCollection = (features, members) =>
  JSON.stringify({ type: 'FeatureCollection', features, ...members });
const importEvent = (points, properties) => importText(formatCollection([createFeature(points, properties)]));
const postJson = async (url, body) => (await server.sendRequest('POST', url, { body })).json();
const createRequest = (points, fields) => ({
  stops: parsePositions(points).map(toLatLon),
  profile: 'onroad',
  ...fields,
});
const getRoute = (points, fields) => postJson('/route', createRequest(points, fields));
const listNames = ({ segments }) => [...new Set(segments.map(({ name }) => name))];
const listCodes = ({ warnings }) => warnings.map(({ code }) => code);

async function listConditions() {
  return (await postJson('/conditions/changes', {})).partitions.flatMap(({ conditions }) => conditions);
}

test.each([
  ['a line on the road', '4,0 11,0', null],
  ['a named line that is nearer to the parallel road', '4,0.03 11,0.03', 'GORGE RD'],
  ['a line that overshoots two junctions', '4.98,0 8.025,0', null],
  ['a named point at a junction', '8,0', 'Gorge Road'],
])('%s closes its section, and no side, crossing or parallel road', async (_description, points, name) => {
  const openTrips = ['8,6 8,-2', '8,6 11,0.02', '-2,0 3,0', '22,0 12,0', '5.01,-0.002 7,-0.4'];
  const trips = ['-2,0 22,0', ...openTrips];
  const earlierRoutes = await Promise.all(trips.map((trip) => getRoute(trip)));
  expect(await importEvent(points, { name })).toMatchObject({ matchedCount: 1, unmatchedCount: 0 });

  const [detour, ...openRoutes] = await Promise.all(trips.map((trip) => getRoute(trip)));
  expect(listNames(detour)).toContain('Ridge Road');
  expect(detour.warnings).toMatchObject([
    { message: 'Gorge Road is closed (Shire), so this route goes around it.' },
  ]);
  expect(openRoutes).toEqual(earlierRoutes.slice(1));

  const conditions = await listConditions();
  const countClosures = (route, index) =>
    listNewClosures(
      route,
      listRouteConditions({ ...createRequest(trips[index]), route }, conditions, { nowMs: Date.now() }),
    ).length;
  expect(earlierRoutes.map(countClosures)).toEqual([1, 0, 0, 0, 0, 0]);
  expect(countClosures(detour, 0)).toBe(0);
});

test('a line that ends just past a junction leaves the road beyond it open', async () => {
  await importEvent('5,0 8.025,0');
  expect(listNames(await getRoute('8,-2 22,0'))).toEqual(['Cross Road', 'Gorge Road', 'East Road']);
});

test.each([
  ['crosses the road', '15,-3 15,3', null],
  ['forks from it at 10°', '14,0 17,0.53', null],
  ['runs 60 m beside it', '13,0.06 18,0.06', null],
  ['runs 30 m beside it under another name', '13,0.03 18,0.03', 'Pipeline Track'],
  ['is a point of another name beside it', '15,0.01', 'Station Access'],
])('a closure of an unmapped road that %s only warns', async (_description, points, name) => {
  const earlier = await getRoute('-2,0 22,0');
  expect(await importEvent(points, { name })).toMatchObject({ matchedCount: 0, unmatchedCount: 1 });
  expect(await getRoute('-2,0 22,0')).toMatchObject({
    distanceM: earlier.distanceM,
    unreportedM: earlier.unreportedM,
    warnings: [{ title: 'Closure near Gorge Road' }],
  });
  expect((await getRoute('-2,0 4,0')).warnings).toEqual([]);
});

test.each([
  ['23,0.015 25,0.015', null, '20,0 28,0', [true, true]],
  ['24,0.015', null, '20,0 28,0', [true, true]],
  ['23,0.015 25,0.015', 'Westbound', '20,0 28,0', [false, true]],
  ['15,0 13,0', 'eastbound', '-2,0 22,0', [true, false]],
  ['15,0', 'Westbound', '-2,0 22,0', [false, true]],
  ['13,0 15,0', 'Northbound', '-2,0 22,0', [true, true]],
])(
  'a closure at %s with direction %s diverts %s and its reverse: %j',
  async (points, direction, trip, expected) => {
    await importEvent(points, { direction });
    const routes = await Promise.all(
      [trip, trip.split(' ').reverse().join(' ')].map((stops) => getRoute(stops)),
    );
    expect(routes.map((route) => listCodes(route).includes('closure_avoided'))).toEqual(expected);
  },
);

test('a closure of several tracks has one warning, and is allowed as a whole', async () => {
  await importEvent('-1,0 0,0 20,0 21,0');
  const { closedTrackIds } = await getRoute('-2,0 22,0');
  expect(closedTrackIds).toHaveLength(1);
  const route = await getRoute('-2,0 22,0', { allowedClosureIds: closedTrackIds });
  expect(listCodes(route)).toEqual(['closure_ignored']);

  await importText(formatCollection([createFeature('20.5,0')]), { source: 'Parks' });
  const passes = listRouteConditions({ ...createRequest('-2,0 22,0'), route }, await listConditions(), {
    nowMs: Date.now(),
  });
  expect(listNewClosures(route, passes)).toMatchObject([{ condition: { authority: 'Parks' } }]);
});

test('a polygon closes the minor roads inside it, and warns on a highway', async () => {
  await importEvent('23,-4 25,-4 25,1 23,1 23,-4', { name: 'Coast Park' });
  expect(await getRoute('20,0 24,-3')).toMatchObject({ code: 'route_closed' });
  expect((await getRoute('20,0 28,0')).warnings).toMatchObject([
    { code: 'caution', note: 'Coast Park: Closed off the main road.' },
  ]);
});

test('a load limit diverts a heavier vehicle and warns a lighter one', async () => {
  await importEvent('13,0 15,0', { effect: 'load_limit', maxWeightKg: 4500 });
  const getWarning = async (weightKg) => (await getRoute('-2,0 22,0', { vehicle: { weightKg } })).warnings[0];
  expect((await getWarning(5000)).message).toMatch(/^Gorge Road has a 4.5 t load limit \(Shire\), so/);
  expect((await getWarning(3000)).title).toBe('4.5 t load limit on Gorge Road');
});

test('a feed reduces unreportedM only by the section that it mentions', async () => {
  const earlier = await getRoute('-2,0 22,0');
  await importEvent('13,0 15,0', { effect: 'caution' });
  expect(earlier.unreportedM - (await getRoute('-2,0 22,0')).unreportedM).toBeCloseTo(2000, -1);
});

test('a closure applies between its times, and one that has ended is skipped', async () => {
  const getDate = (dayCount) => formatAestDate(Date.now() + dayCount * DAY_MS);
  const features = [
    createFeature('13,0 15,0', { startsAt: getDate(3), endsAt: getDate(4) }),
    createFeature('1,0 2,0', { endsAt: getDate(-1) }),
  ];
  expect(await importText(formatCollection(features))).toMatchObject({ matchedCount: 1, skippedCount: 1 });
  const routes = await Promise.all(
    [2, 3, 4, 5].map((day) => getRoute('-2,0 22,0', { departureDate: getDate(day) })),
  );
  expect(routes.map(listCodes)).toEqual([[], ['closure_avoided'], ['closure_avoided'], []]);

  const { stops } = createRequest('-2,0 22,0 -2,0');
  const plan = {
    stops: stops.with(1, { ...stops[1], nightCount: 3 }),
    route: await getRoute('-2,0 22,0 -2,0'),
  };
  expect(listRouteConditions(plan, await listConditions(), { nowMs: Date.now() })).toMatchObject([
    { legIndex: 1, startM: expect.closeTo(31_000, -2), endM: expect.closeTo(33_000, -2), isBlocking: true },
  ]);
});

test('a traveller’s later "open" does not override an official closure', async () => {
  await importEvent('13,0 15,0', { updatedAt: '2020-01-01' });
  await addApprovedReport(server.context, { trackName: 'Gorge Road', condition: 'open' });
  const [{ code, trackId }] = (await getRoute('-2,0 22,0')).warnings;
  expect(code).toBe('closure_avoided');
  expect((await server.sendRequest('GET', `/tracks/${trackId}`)).json()).toMatchObject({
    condition: 'closed',
    conditions: [{ authority: 'Shire' }, { authority: null, effect: 'open' }],
  });
});

async function routeWithOtherIds() {
  const conditions = (await listConditions()).map((condition) => ({ ...condition, trackIds: ['w1'] }));
  const router = createMapRouter(map, { listConditions: async () => conditions });
  return router.calculateRoute(createRequest('-2,0 22,0'), { nowMs: Date.now() });
}

test.each(['13,0 15,0', '14,0'])(
  'a caution at %s warns on a map that has other track ids',
  async (points) => {
    await importEvent(points, { effect: 'caution', note: 'Deep water' });
    expect((await routeWithOtherIds()).warnings).toMatchObject([{ code: 'caution', note: 'Deep water.' }]);
  },
);

test.each(['13,0 15,0', '14,0'])(
  'a closure at %s, and one on its detour, apply on a map that has other track ids',
  async (points) => {
    await importEvent(points);
    expect(listNames(await routeWithOtherIds())).toContain('Ridge Road');
    await importText(formatCollection([createFeature('13,6 15,6')]), { source: 'Parks' });
    await expect(routeWithOtherIds()).rejects.toMatchObject({ code: 'route_closed' });
  },
);

const CLOSURE = createFeature('1,0 2,0');

test.each([
  [formatCollection([CLOSURE]).slice(0, -20), {}, /truncated/],
  ['<html>Service unavailable</html>', {}, /not UTF-8 JSON/],
  ['{"error":{"code":400}}', {}, /not a GeoJSON FeatureCollection/],
  [formatCollection([CLOSURE], { exceededTransferLimit: true }), {}, /one page/],
  [formatCollection([CLOSURE], { properties: { exceededTransferLimit: true } }), {}, /one page/],
  ...['nsw', 'qld', 'sa', 'wa'].map((format) => [
    formatCollection([CLOSURE]),
    { format, source: undefined },
    /not in the \w+ format: feature 1/,
  ]),
  [formatCollection([CLOSURE, createFeature('9000,0')]), {}, /feature 2.*longitude, latitude/],
  [formatCollection([createFeature('1,0', { endsAt: '3/4/2027' })]), {}, /endsAt: expected a date/],
  [formatCollection([]), {}, /--allow-empty/],
  [formatCollection([CLOSURE]), { source: undefined }, /needs --source/],
])('rejects file %# and changes nothing', async (text, options, expectedMessage) => {
  await importEvent('13,0 15,0');
  const earlier = await postJson('/conditions/changes', {});
  await expect(importText(text, options)).rejects.toThrow(expectedMessage);
  expect(await postJson('/conditions/changes', {})).toEqual(earlier);
});

test('an import replaces only its own source, and resends no unchanged partition', async () => {
  await importText(`\uFEFF${formatCollection([CLOSURE])}`, { source: 'Parks' });
  await importEvent('13,0 15,0');
  const digests = (await postJson('/conditions/changes', {})).partitions.map(({ digest }) => digest);
  expect(await postJson('/conditions/changes', { digests })).toEqual({ partitions: [], removedDigests: [] });

  server.advanceTime(3 * DAY_MS);
  await importEvent('13,0 15,0');
  server.advanceTime(-3 * DAY_MS);
  expect((await postJson('/conditions/changes', { digests })).partitions).toMatchObject([
    { conditions: [], sources: [{ id: 'parks' }, { id: 'shire' }] },
  ]);

  await importText(formatCollection([]), { source: 'SHIRE', allowEmpty: true });
  expect(await listConditions()).toMatchObject([{ authority: 'Parks' }]);
});

test('skips a city lane closure, and the point that repeats a line', async () => {
  const incident = { Id: 1, IncidentTy: 'Flooding', ClosureTyp: 'Road closed' };
  const features = [
    createFeature('14,0', incident),
    createFeature('13,0 15,0', incident),
    createFeature('1,0', { Id: 2, IncidentTy: 'Crash', TrafficCon: 'Left Lane Blocked', Region: 'Metro' }),
  ];
  expect(await importText(formatCollection(features), { format: 'wa', source: undefined })).toEqual({
    sourceName: 'Main Roads WA',
    matchedCount: 1,
    unmatchedCount: 0,
    skippedCount: 2,
  });
});

test('a map import matches the stored events to its roads', async () => {
  await importEvent('12,-1 12,-3');
  expect(await listConditions()).toMatchObject([{ extent: 'unmatched' }]);
  await importFixtureMap(server.context, [...ROADS, createRoad('New Road', '12,0 12,-4')]);
  expect(await listConditions()).toMatchObject([{ extent: 'section', roadName: 'New Road' }]);
});
