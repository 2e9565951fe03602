import { hasVehicleAccess } from '@saltbush/core/pois/access-road';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createCommunityServer } from '../testing/community';
import { listNationwidePoiRows, listPoiRows } from './download-repository';

const FEATURES = [
  {
    id: 1,
    point: [138.5, -31.5],
    tags: { tourism: 'camp_site', name: 'Creek Camp', toilets: 'yes', dog: 'no', fee: 'no', verified: 'yes' },
  },
  { id: 2, point: [138.5, -31.45], tags: { tourism: 'camp_site' } },
  { id: 3, point: [138.5, -31.7], tags: { amenity: 'fuel', name: 'Roadhouse', 'fuel:diesel': 'yes' } },
  { id: 4, point: [138.51, -31.51], tags: { amenity: 'fuel', name: 'Station tank', access: 'private' } },
  {
    id: 5,
    point: [138.6, -31.5],
    tags: { tourism: 'caravan_site', name: 'Van Park', drinking_water: 'yes', sanitary_dump_station: 'yes' },
  },
  { id: 6, point: [130, -25], tags: { tourism: 'viewpoint', name: 'Far Lookout' } },
  { id: 7, point: [138.501, -31.7], tags: { place: 'town', name: 'Southtown' } },
  {
    line: [
      [138.4, -31.5002],
      [138.6, -31.5002],
    ],
    tags: { highway: 'unclassified', surface: 'gravel', name: 'Creek Road' },
  },
  {
    line: [
      [138.4, -31.45],
      [138.6, -31.45],
    ],
    tags: { highway: 'track', access: 'private' },
  },
  { id: 8, point: [138.6001, -31.49], tags: { tourism: 'camp_site', name: 'Before the gate' } },
  { id: 9, point: [138.62, -31.4601], tags: { tourism: 'camp_site', name: 'Behind the gate' } },
  { id: 10, point: [138.4001, -31.4], tags: { tourism: 'camp_site', name: 'Behind the private track' } },
  { point: [138.6, -31.48], tags: { barrier: 'gate', locked: 'yes' } },
  { line: [-31.5, -31.49, -31.48, -31.46].map((lat) => [138.6, lat]), tags: { highway: 'track' } },
  { line: [138.6, 138.62].map((lon) => [lon, -31.46]), tags: { highway: 'track' } },
  { line: [-31.45, -31.4].map((lat) => [138.4, lat]), tags: { highway: 'track' } },
  { line: [-31.5002, -31.5].map((lat) => [138.6, lat]), tags: { highway: 'tertiary' } },
];

let server;
beforeAll(async () => void (server = await createCommunityServer(FEATURES)));
afterAll(() => server.close());

it('describes a POI from known facts, and returns unknown for the other fields', async () => {
  const poi = await server.getJson('/pois/n1');
  expect(poi).toMatchObject({
    ...(await server.getJson('/geo/words?lat=-31.5&lon=138.5')),
    name: 'Creek Camp',
    category: 'campsite',
    lat: -31.5,
    lon: 138.5,
    town: 'Southtown',
    verified: false,
    description:
      'Campsite 22 km north of Southtown. The nearest road is unsealed. Has toilets. No dogs. There is no fee.',
    accessRoad: { name: 'Creek Road', surface: 'unsealed' },
  });
  expect(poi.facilities).toEqual({ toilets: true, dogs: false });
});

it('finds the nearest services, counting facilities of other POIs and skipping private ones', async () => {
  expect((await server.getJson('/pois/n1')).nearby).toMatchObject({
    fuel: { name: 'Roadhouse', distanceM: 22_239, bearingDeg: 180 },
    water: { id: 'n5', bearingDeg: 90 },
    dump_point: { id: 'n5' },
  });
  expect((await server.getJson('/pois/n3')).nearby.fuel).toBeUndefined();
});

it('generates a title for an unnamed POI, and does not count a private track as access', async () => {
  expect(await server.getJson('/pois/n2')).toMatchObject({
    name: 'Campsite near Southtown',
    description: expect.stringContaining('No public road to it is mapped.'),
  });
});

it.each([
  ['n8', true],
  ['n9', false],
  ['n10', false],
])('follows the roads from %s to decide that hasVehicleAccess is %s', async (poiId, expected) => {
  expect(hasVehicleAccess((await server.getJson(`/pois/${poiId}`)).accessRoad)).toBe(expected);
});

it('reports no access road where the map has no roads', async () => {
  expect(await server.getJson('/pois/n6')).toMatchObject({
    accessRoad: null,
    description: expect.not.stringContaining('road'),
  });
});

it('returns 404 for an unknown id', async () => {
  for (const url of ['/pois/n999', '/pois/unknown', '/pois/n999/reviews', '/pois/n999/photos']) {
    expect((await server.sendRequest('GET', url)).statusCode, url).toBe(404);
  }
});

it('allows only a moderator to set and clear "Verified"', async () => {
  const setVerified = async (account, verified) =>
    (await server.sendRequest('PUT', '/pois/n5/verified', { account, body: { verified } })).statusCode;
  expect(await setVerified(undefined, true)).toBe(401);
  expect(await setVerified(await server.createAccount(), true)).toBe(403);
  for (const verified of [true, false]) {
    expect((await server.getJson('/pois/n5')).verified).toBe(!verified);
    await setVerified(server.moderator, verified);
    expect((await server.getJson('/pois/n5')).verified).toBe(verified);
  }
});

it('lists chunk rows without mutable fields', async () => {
  const rows = await listPoiRows(server.context, server.map, [138.49, -31.505, 138.505, -31.4]);
  expect(rows.map(({ id }) => id)).toEqual(['n1', 'n2']);
  expect(JSON.stringify(rows)).not.toMatch(/rating|verified|photo/);
  expect(await listNationwidePoiRows(server.context, server.map)).toContainEqual(
    expect.objectContaining({ id: 'n3' }),
  );
});
