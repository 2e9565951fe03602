import { listSearchRows } from '@saltbush/server/search/row-repository';
import { createCommunityServer } from '@saltbush/server/testing/community';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { findCampsNear } from '../../mobile/lib/search/find-camps';
import { installSearchRows } from '../../mobile/lib/search/offline-index';
import { POI_FILTERS_SETTING } from '../../mobile/lib/search/poi-filters';
import { searchDevice } from '../../mobile/lib/search/search-sources';
import { writeSetting } from '../../mobile/lib/settings/settings';
import { createTestDevice } from '../../mobile/testing/test-runtime';
import { HAWKER } from '../support/search-features';
import { requestSearch } from '../support/search-requests';

/** A node about `eastKm` east of Hawker. */
const createNode = (eastKm, name, tags, id) => ({
  id,
  tags: { ...tags, ...(name && { name }) },
  point: [HAWKER.lon + eastKm / 94.4, HAWKER.lat],
});
const createCamp = (eastKm, name, tags, id) =>
  createNode(eastKm, name, { tourism: 'camp_site', ...tags }, id);
const TOWN_SERVICES = [
  ['mechanic', { shop: 'car_repair' }, 'repairs'],
  ['supermarket', { shop: 'general' }, 'groceries'],
  ['gas', { shop: 'gas' }, 'gas'],
  ['pub', { amenity: 'pub' }, 'pub'],
  ['police', { amenity: 'police' }, 'police'],
  ['clinic', { amenity: 'doctors' }, 'clinic'],
  ['chemist', { amenity: 'pharmacy' }, 'pharmacy'],
  ['showers', { amenity: 'shower' }, 'showers'],
  ['visitor centre', { tourism: 'information', information: 'office' }, 'visitor_centre'],
  ['public phone', { amenity: 'telephone' }, 'phone'],
  ['boat ramp', { leisure: 'slipway' }, 'boat_ramp'],
  ['airstrip', { aeroway: 'aerodrome' }, 'airstrip'],
];
const FEATURES = [
  createNode(0, 'Hawker', { place: 'town' }),
  createNode(1, 'Hawker Van Park', { tourism: 'caravan_site', fee: 'yes', dog: 'yes', toilets: 'yes' }),
  createNode(2, 'Residents Village', { tourism: 'caravan_site', permanent_camping: 'only' }),
  createCamp(5, 'Untagged Flat', {}, 1),
  createNode(5.034, null, { amenity: 'toilets' }),
  createCamp(5.1, 'Site 14'),
  createCamp(5.2, 'Riverside', { camp_site: 'camp_pitch' }),
  createCamp(10, 'Park Camp', { fee: 'no', dog: 'no' }),
  createCamp(20, 'Stock Reserve', { fee: 'no', dog: 'leashed', caravans: 'yes' }),
  createCamp(30, 'Dog Camp'),
  ...[1, 2, 3].map((number) => createCamp(300 + number / 20, `Katarapko Campsite ${number}`)),
  ...Array.from({ length: 30 }, (_value, index) =>
    createCamp(400 + index, `Far Bend ${100 + index}`, { fee: 'no', dog: 'no' }),
  ),
  createNode(-1, 'Petrol Only', { amenity: 'fuel', 'fuel:diesel': 'no' }),
  createNode(-2, 'Store Bowser', { amenity: 'fuel' }),
  createNode(-3, 'Truck Stop', { amenity: 'fuel', 'fuel:diesel': 'yes' }),
  createNode(-4, 'Hawker Public Hospital', { amenity: 'hospital' }),
  ...TOWN_SERVICES.map(([, tags], index) => createNode(-5 - index, null, tags)),
  {
    tags: { boundary: 'protected_area', name: 'Pine State Forest' },
    line: [
      [138.46, -31.9],
      [138.49, -31.9],
      [138.49, -31.88],
      [138.46, -31.88],
      [138.46, -31.9],
    ],
  },
];

const { runtime } = createTestDevice();
let server;
beforeAll(async () => {
  server = await createCommunityServer(FEATURES);
  await installSearchRows(
    runtime.database,
    'all',
    await listSearchRows(server.context, server.map, [112, -44, 154, -9]),
  );
});
afterAll(() => server.close());

/** An unconfirmed result ends in "?". */
const listNames = (pois) => pois.map(({ name, isUnconfirmed }) => (isUnconfirmed ? `${name}?` : name));

describe.each([
  ['online', (request) => requestSearch(server, request)],
  ['offline', (request) => searchDevice(runtime.database, request)],
])('%s', (_mode, runSearch) => {
  const searchPois = async (q, options) =>
    listNames((await runSearch({ q, origin: '-31.89,138.42', ...options })).pois);

  test.each([
    ['camping near Hawker', ['Hawker Van Park', 'Untagged Flat', 'Park Camp', 'Stock Reserve', 'Dog Camp']],
    ['free camping near Hawker', ['Park Camp', 'Stock Reserve', 'Untagged Flat?', 'Dog Camp?']],
    ['hawker free camps', ['Park Camp', 'Stock Reserve', 'Untagged Flat?', 'Dog Camp?']],
    [
      'dog friendly camp',
      ['Hawker Van Park', 'Stock Reserve', 'Untagged Flat?', 'Dog Camp?', 'Katarapko Campsite?'],
    ],
    ['free camp that takes my dog and my van near Hawker', ['Stock Reserve', 'Untagged Flat?', 'Dog Camp?']],
    ['toilets near Hawker', ['Hawker Van Park', 'Untagged Flat', 'Toilets']],
    ['diesel', ['Truck Stop', 'Store Bowser?']],
  ])('"%s" lists %j', async (q, expected) => expect(await searchPois(q)).toEqual(expected));

  test('applies the filters parameter to camps and fuel separately, and never to a name', async () => {
    const options = { filters: ['free', 'dogs', 'diesel'] };
    expect(await searchPois('hawker camping', options)).toEqual([
      'Stock Reserve',
      'Untagged Flat?',
      'Dog Camp?',
    ]);
    expect(await searchPois('fuel', options)).toEqual(['Truck Stop', 'Store Bowser?']);
    expect(await searchPois('hawker van park', options)).toEqual(['Hawker Van Park']);
  });

  test('keeps the nearest unconfirmed camps when over 20 are confirmed', async () => {
    const names = await searchPois('free camping');
    expect(names).toHaveLength(20);
    expect(names.slice(-3)).toEqual(['Untagged Flat?', 'Dog Camp?', 'Katarapko Campsite?']);
  });

  test('returns every match inside bbox and none outside it', async () => {
    expect(await searchPois('free camping', { bbox: [142, -32, 144, -31] })).toHaveLength(30);
    expect(await searchPois('camping', { bbox: [130, -32, 131, -31] })).toEqual([]);
  });

  test.each(TOWN_SERVICES)('"%s near Hawker" finds only %j', async (text, _tags, kind) => {
    expect((await runSearch({ q: `${text} near Hawker` })).pois).toMatchObject([{ kind, category: 'other' }]);
  });
});

test('findCampsNear applies the saved filters offline', async () => {
  await writeSetting(runtime.database, POI_FILTERS_SETTING, ['free', 'dogs']);
  expect(listNames(await findCampsNear(runtime, HAWKER)).slice(0, 2)).toEqual([
    'Stock Reserve',
    'Untagged Flat?',
  ]);
});

test('a camp has the distance to toilets beside it and the name of its forest', async () => {
  expect(await server.getJson('/pois/n1')).toMatchObject({
    facilityDistancesM: { toilets: 34 },
    parkName: 'Pine State Forest',
  });
});

test.each(['filters=cheap', 'bbox=1,2,3', 'bbox=140,-30,139,-31'])('rejects %s with 400', async (query) => {
  expect((await server.sendRequest('GET', `/search?q=camp&${query}`)).statusCode).toBe(400);
});
