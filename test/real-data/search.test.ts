import { readFileSync } from 'node:fs';
import { measureDistanceM } from '@saltbush/core/geo/distance';
import { requireMapVersion } from '@saltbush/server/map-data/versions';
import { listNationwideSearchRows, listSearchRows } from '@saltbush/server/search/row-repository';
import { createTestServer } from '@saltbush/server/testing/test-server';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { installSearchRows } from '../../mobile/lib/search/offline-index';
import { searchDevice } from '../../mobile/lib/search/search-sources';
import { createTestDevice } from '../../mobile/testing/test-runtime';
import { getMapFixture, getRealDataPath } from '../support/map-fixture';
import { getTopResult, requestSearch } from '../support/search-requests';

const CANBERRA = '-35.2809,149.13';
const ACT_BBOX = [148.7, -36, 149.5, -35.1];
const { database } = createTestDevice().runtime;
let server;
let actRows;

beforeAll(async () => {
  server = await createTestServer(getMapFixture());
  const map = await requireMapVersion(server.context);
  actRows = await listSearchRows(server.context, map, ACT_BBOX);
  await installSearchRows(database, 'base', await listNationwideSearchRows(server.context, map));
  await installSearchRows(database, 'act', actRows);
});
afterAll(() => server.close());

test('geocodes 93% of addresses within 500 m, with the same top result offline', async () => {
  const addresses = [
    ...readFileSync(getRealDataPath('act-addresses.csv'), 'utf8').matchAll(/^"(.*)",(.*),(.*)$/gm),
  ];
  let hitCount = 0;
  for (const [, q, lat, lon] of addresses) {
    const result = getTopResult(await requestSearch(server, { q }));
    if (result && measureDistanceM(result, { lat: Number(lat), lon: Number(lon) }) <= 500) hitCount++;
    expect.soft(getTopResult(await searchDevice(database, { q })), q).toEqual(result);
  }
  console.info(`${hitCount} of ${addresses.length} addresses are within 500 m`);
  expect(addresses).toHaveLength(300);
  expect(hitCount / addresses.length).toBeGreaterThanOrEqual(0.93);
});

test.each([
  ['namadgi np', { name: 'Namadgi National Park', category: 'national_park' }],
  ['mt clear', { name: 'Mount Clear' }],
  ['cotter campground', { name: 'Cotter Campground' }],
  ['brindabella rd', { name: 'Brindabella Road', group: 'tracks' }],
  ['fuel near Cooma', { category: 'fuel', town: 'Cooma' }],
  ['hawker', { name: 'Hawker', state: 'ACT' }],
  ['hawker sa', { name: 'Hawker', state: 'SA' }],
])('finds %s online and offline', async (q, expected) => {
  expect(getTopResult(await requestSearch(server, { q, near: CANBERRA }))).toMatchObject(expected);
  expect(getTopResult(await searchDevice(database, { q, near: CANBERRA }))).toMatchObject(expected);
});

test.each([
  ['camping near Canberra', ({ name }) => !/^Site \d/.test(name)],
  [
    'free camping near Canberra',
    ({ facts, isUnconfirmed }) => facts?.free === (isUnconfirmed ? undefined : true),
  ],
  ['dog friendly camp', ({ facts, isUnconfirmed }) => facts?.dogs === (isUnconfirmed ? undefined : true)],
  ['pub near Canberra', ({ kind }) => kind === 'pub'],
])('lists 20 suitable POIs for "%s"', async (q, isSuitable) => {
  expect((await requestSearch(server, { q, origin: CANBERRA })).pois.filter(isSuitable)).toHaveLength(20);
});

test.each([
  ['r6574778', { name: 'Blue Range Campground', facilityDistancesM: { toilets: 34 } }],
  ['n574151624', { name: 'Mount Clear Campground', parkName: 'Namadgi National Park' }],
])('describes the surroundings of %s', async (poiId, expected) => {
  expect((await server.sendRequest('GET', `/pois/${poiId}`)).json()).toMatchObject(expected);
});

test('ranks 90% of names first with one letter deleted, at any position', async () => {
  const rows = actRows
    .filter(({ name, group }) => group !== 'pois' && name.length >= 8)
    .filter((_row, index) => index % 40 === 0);
  let hitCount = 0;
  for (const [index, { name }] of rows.entries()) {
    const position = index % name.length;
    const q = name.slice(0, position) + name.slice(position + 1);
    if (getTopResult(await requestSearch(server, { q, near: CANBERRA }))?.name === name) hitCount++;
  }
  console.info(`${hitCount} of ${rows.length} misspelt names rank first`);
  expect(hitCount / rows.length).toBeGreaterThanOrEqual(0.9);
});
