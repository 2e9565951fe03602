import { measureDistanceM } from '@saltbush/core/geo/distance';
import { listNationwideSearchRows, listSearchRows } from '@saltbush/server/search/row-repository';
import { importFixtureMap } from '@saltbush/server/testing/fixture-map';
import { createTestServer } from '@saltbush/server/testing/test-server';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { installSearchRows, removeSearchRows } from '../../mobile/lib/search/offline-index';
import { searchDevice } from '../../mobile/lib/search/search-sources';
import { findPlaceName } from '../../mobile/lib/trip-places/find-place-name';
import { createWaypoint, listWaypoints } from '../../mobile/lib/waypoints/repository';
import { startWaypointWordLookup } from '../../mobile/lib/waypoints/startup';
import { lookUpWords } from '../../mobile/lib/words/word-cache';
import { createTestDevice } from '../../mobile/testing/test-runtime';
import { HAWKER, SEARCH_FEATURES } from '../support/search-features';
import { getTopResult, listResults, requestSearch } from '../support/search-requests';

const { database } = createTestDevice().runtime;
let server;
let map;

beforeAll(async () => {
  server = await createTestServer();
  map = await importFixtureMap(server.context, SEARCH_FEATURES);
  await installSearchRows(database, 'all', await listSearchRows(server.context, map, [112, -44, 154, -9]));
});
afterAll(() => server.close());

describe.each([
  ['online', (request) => requestSearch(server, request)],
  ['offline', (request) => searchDevice(database, request)],
])('%s', (_mode, runSearch) => {
  const searchFromHawker = (q) => runSearch({ q, near: '-31.89,138.42' });

  test.each([
    [['mt clear', 'MOUNT CL', 'mt. clear', 'mount cler'], { name: 'Mount Clear', group: 'places' }],
    [
      ['william ck', 'williamcreek', 'wiliam creek', 'illiam creek', 'william creke'],
      { name: 'William Creek', group: 'towns' },
    ],
    [['st george', 'saint george', 'St. George QLD'], { name: 'St George', group: 'towns' }],
    [['george st', ' "George   Street", '], { name: 'George Street', town: 'Hawker' }],
    [
      ['george st cooma', 'george street, Cooma NSW 2630', 'george st near cooma'],
      { name: 'George Street', town: 'Cooma' },
    ],
    [['kgari', "K'gari", 'K’gari', 'k gari'], { name: 'K’gari' }],
    [['uluru', 'Uluṟu', 'ayers rock'], { name: 'Uluṟu' }],
    [['h', 'hawker', 'hwaker', 'jawker', '5434', 'nearest town'], { name: 'Hawker', state: 'SA' }],
    [['hawker act', 'Hawker 2614'], { name: 'Hawker', kind: 'suburb' }],
    [
      [
        'campsite',
        'camping',
        'campsit',
        'campsite near hawker',
        'wilpena campsite',
        'wil pou',
        'Wilpena Pound, Flinders Ranges',
      ],
      { name: 'Wilpena Pound Campground' },
    ],
    [['servo', 'fuel near me', 'fuel near', 'nearest petrol'], { name: 'Fuel', town: 'Hawker' }],
    [
      ['fuel near Cooma', 'cooma fuel', 'diesel in cooma', 'fuel near coma', 'fuel near coo', 'ampol'],
      { name: 'Monaro Motors' },
    ],
    [
      [
        'nearest fuel to cooma',
        'fuel nearest cooma',
        'fuel closest to cooma',
        'fuel 2630',
        'fuel in 2630',
        'fuel nsw',
        'servos in New South Wales',
        'petrol station 2630',
        'fuel near -36.2, 149.1',
        'fuel near -36.2351, 149.1251',
      ],
      { name: 'Monaro Motors' },
    ],
    [['camping in ikara np', 'ikara camping'], { name: 'Wilpena Pound Campground' }],
    [['ikara np', 'ikara'], { name: 'Ikara National Park' }],
    [['cooper creek'], { kind: 'creek' }],
    [['finke river'], { kind: 'river' }],
    [['cullyamurra'], { kind: 'waterhole' }],
    [
      ['-25.9,139.35,15z', 'bogged near -25.9 139.35', 'Camp near 80 Mile Beach -25.90000, 139.35000'],
      { kind: 'coordinates', lat: -25.9 },
    ],
    [['dump point', 'Dump points'], { category: 'dump_point' }],
    [['80 mile beach'], { name: '80 Mile Beach' }],
    [
      ['Unit 2, 10 George St, Hawker SA 5434', '2/10 george street', '10 goerge st hawkr', '10 geo'],
      { name: '10 George Street', lon: 138.421, isApproximate: false },
    ],
    [['20 george st hawker'], { name: '20 George Street', lon: 138.422, isApproximate: true }],
    [
      ['10 George Street, Cooma', '10 george st coo', '10 george st nsw'],
      { town: 'Cooma', lon: 149.122, isApproximate: true },
    ],
    [[`S 25° 54.0' E 139° 21.0'`], { group: 'places', lat: -25.9, lon: 139.35 }],
  ])('ranks first for %j: %j', async (queries, expected) => {
    for (const q of queries) expect.soft(getTopResult(await searchFromHawker(q)), q).toMatchObject(expected);
  });

  test('returns a track of several ways as one result with its whole extent', async () => {
    const { tracks } = await searchFromHawker('william creek rd');
    expect(tracks).toMatchObject([{ name: 'William Creek Road', bbox: [134.8, -29, 136.34, -28.907] }]);
  });

  test('limits a category to the state that follows it', async () => {
    expect((await searchFromHawker('campsites wa')).pois).toMatchObject([{ name: '80 Mile Beach' }]);
  });

  test('ranks a lookout outside the cells around the origin before 20 farther ones inside them', async () => {
    const { pois } = await runSearch({ q: 'lookout', near: '-25.25,125.49' });
    expect(pois).toHaveLength(20);
    expect(pois[0].name).toBe('East Bluff');
  });

  test('resolves a shared postcode to its most prominent town', async () => {
    expect((await runSearch({ q: 'fuel near 2630', origin: '-35.28,149.13' })).near.name).toBe('Cooma');
  });

  test('finds an address whose suburb is followed by a city or region', async () => {
    expect(await searchFromHawker('10 George St, Cooma, Snowy Monaro, NSW')).toMatchObject({
      places: [{ name: '10 George Street', town: 'Cooma' }],
      notice: null,
    });
  });

  test('searches text of exactly 200 characters', async () => {
    expect(getTopResult(await searchFromHawker('cooma'.padStart(200))).name).toBe('Cooma');
  });

  test('limits results to the town in near', async () => {
    const response = await runSearch({ q: 'george', near: 'Cooma' });
    expect(listResults(response)).toMatchObject([{ name: 'George Street', town: 'Cooma' }]);
    expect(response.near.name).toBe('Cooma');
  });

  test.each([
    ['fuel near Atlantis', 'unknown_town', []],
    ['10 George Street, William Creek', 'street_not_found', ['William Creek']],
    ['139.35, -25.9', 'outside_australia', []],
    ['fuel near 139.35, -25.9', 'outside_australia', []],
    ['Hawker -31.89, 138.42, then -25.90, 139.35', 'invalid_coordinates', []],
  ])('returns no result for %s, with the notice %s', async (q, code, expectedNames) => {
    const response = await searchFromHawker(q);
    expect(response.notice.code).toBe(code);
    expect(listResults(response).map(({ name }) => name)).toEqual(expectedNames);
  });

  test.each(['', '%', '_', '\\', `'; --`, '"', '@#', '🚙', 'constructor', 'z '.repeat(100)])(
    'finds nothing for %j',
    async (q) => {
      expect(listResults(await searchFromHawker(q))).toEqual([]);
    },
  );
});

test('returns identical results for arbitrary text online and offline', async () => {
  const fragments = fc.constantFrom(
    'st',
    'george',
    'near',
    'hawker',
    'fuel',
    'unit',
    '2/',
    '10',
    ',',
    'sa',
    'w',
    'ck',
    '-31.9',
    'the',
    '(',
  );
  const textArbitrary = fc
    .array(fc.oneof({ weight: 4, arbitrary: fragments }, fc.string({ maxLength: 2 })), { maxLength: 5 })
    .map((parts) => parts.join(' '));
  await fc.assert(
    fc.asyncProperty(textArbitrary, async (q) => {
      expect(listResults(await requestSearch(server, { q }))).toEqual(
        listResults(await searchDevice(database, { q })),
      );
    }),
    { seed: 1, numRuns: 80 },
  );
});

test.each([
  [`/search?q=${'a'.repeat(201)}`, 400, '200 characters'],
  [`/search?q=a&near=${'a'.repeat(201)}`, 400, '200 characters'],
  ['/search?q=a%00', 400, 'character'],
  ['/geo/words?lat=&lon=138', 400, 'lat'],
  ['/geo/words?lat=-95&lon=abc', 400, 'lon'],
  ['/geo/words?lat=51.5&lon=0', 422, 'Australia'],
])('rejects %s', async (url, statusCode, expectedText) => {
  const response = await server.sendRequest('GET', url);
  expect([response.statusCode, response.json().message]).toEqual([
    statusCode,
    expect.stringContaining(expectedText),
  ]);
});

test('decodes a three-word address, and rejects a pluralised or unknown word with a message that names it', async () => {
  const { threeWords } = (await server.sendRequest('GET', '/geo/words?lat=-31.89&lon=138.42')).json();
  const [first, second, third] = threeWords.split('.');
  const { places } = await requestSearch(server, { q: ` ${threeWords.toUpperCase()}. ` });
  expect(measureDistanceM(places[0], HAWKER)).toBeLessThan(2.3);
  for (const unknownWord of [`${second}s`, 'zzyzx']) {
    const response = await requestSearch(server, { q: `${first}.${unknownWord}.${third}` });
    expect(listResults(response)).toEqual([]);
    expect(response.notice.message).toContain(`“${unknownWord}”`);
  }
  expect((await requestSearch(server, { q: `${first} ${second} ${third}` })).notice.suggestion).toBe(
    threeWords,
  );
});

test('adds words to waypoints once online, and serves cached words offline', async () => {
  const device = createTestDevice({ apiUrl: await server.app.listen({ host: '127.0.0.1', port: 0 }) });
  const { runtime } = device;
  const timestamp = '2027-01-01T00:00:00.000Z';
  await createWaypoint(runtime.database, { id: crypto.randomUUID(), name: 'Camp', ...HAWKER }, timestamp);
  await createWaypoint(
    runtime.database,
    { id: crypto.randomUUID(), name: 'Abroad', lat: 51, lon: 0 },
    timestamp,
  );
  const stopFunctions = [runtime.connectivity.startMonitoring(), startWaypointWordLookup(runtime)];
  await expect
    .poll(() => listWaypoints(runtime.database), { timeout: 15_000 })
    .toMatchObject([{ threeWords: null }, { threeWords: expect.any(String), updatedAt: timestamp }]);

  device.setNetwork(false);
  const threeWords = await lookUpWords(runtime, HAWKER);
  expect((await searchDevice(runtime.database, { q: threeWords })).places).toMatchObject([HAWKER]);
  await expect(lookUpWords(runtime, { lat: -30, lon: 140 })).rejects.toThrow('connection');
  stopFunctions.forEach((stopTask) => stopTask());
});

test('keeps a row until the last chunk that holds it is removed', async () => {
  const { database } = createTestDevice().runtime;
  const listNames = async (q) => listResults(await searchDevice(database, { q })).map(({ name }) => name);
  await installSearchRows(database, 'base', await listNationwideSearchRows(server.context, map));
  await installSearchRows(database, 'west', await listSearchRows(server.context, map, [134, -30, 135, -28]));
  await installSearchRows(
    database,
    'east',
    await listSearchRows(server.context, map, [136.2, -30, 137, -28]),
  );
  await removeSearchRows(database, 'east');
  expect(await listNames('william creek')).toEqual(['William Creek', 'William Creek Road']);
  await removeSearchRows(database, 'west');
  expect(await listNames('william creek')).toEqual(['William Creek']);
  await removeSearchRows(database, 'base');
  expect(await database.selectRows('SELECT * FROM searchTokens')).toEqual([]);
});

test('ranks the nearest of 4,000 streets with one name first', async () => {
  const { database } = createTestDevice().runtime;
  const rows = Array.from({ length: 4_000 }, (_value, index) => ({
    id: `w${index}`,
    name: 'Church Street',
    group: 'places',
    kind: 'street',
    prominence: 1,
    lat: -35,
    lon: 140 + index / 400,
  }));
  await installSearchRows(database, 'streets', rows);
  for (const [q, near] of [
    ['c', '-35,145'],
    ['church st', '-35,145'],
    ['church st', '-20,145'],
  ]) {
    expect(getTopResult(await searchDevice(database, { q, near })).id).toBe('w2000');
  }
});

test.each([
  [HAWKER, 'Hawker'],
  [{ lat: -31.532, lon: 138.603 }, 'Wilpena Pound Campground'],
  [{ lat: -26.2, lon: 136.34 }, '301 km N of William Creek'],
])('names %o "%s" from downloaded maps while offline', async (point, expectedName) => {
  const { runtime } = createTestDevice();
  runtime.connectivity.store.setState({ isOnline: false });
  expect(await findPlaceName(runtime, point)).toBeNull();
  expect(await findPlaceName({ ...runtime, database }, point)).toBe(expectedName);
});
