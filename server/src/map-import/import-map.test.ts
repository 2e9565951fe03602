import path from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { writeOsmPbf } from '../osm/writer';
import { createFixtureEntities } from '../testing/fixture-map';
import { createTestServer } from '../testing/test-server';
import { fetchTileFeatures, getTileUrl } from '../testing/vector-tiles';
import { importMap } from './import-map';
import { summarizeMap } from './summary';

const MARREE = [138.064, -29.648];
const ROADHOUSE = [138.66, -28.02];
const ADELAIDE = [138.6, -34.93];
const MISSING_NODE_ID = 99;
const PARK_TAGS = { type: 'boundary', boundary: 'protected_area', protect_class: '2' };

const createSquare = (lon, lat, size) => [
  [lon, lat],
  [lon + size, lat],
  [lon + size, lat + size],
  [lon, lat + size],
  [lon, lat],
];
const listMembers = (roles) =>
  Object.entries(roles).map(([ref, role]) => ({ type: 'way', ref: Number(ref), role }));
const createCityFeatures = (index) => [
  {
    tags: { highway: 'residential', name: `Street ${index}` },
    line: [138.59, 138.61].map((lon) => [lon, -34.925 - index / 1000]),
  },
  { tags: { amenity: 'fuel', name: `Servo ${index}` }, point: [138.6, -34.925 - index / 1000] },
];

const FEATURES = [
  { tags: { place: 'village', name: 'Marree', population: '1,010' }, point: MARREE },
  { tags: { place: 'village', name: 'Marree' }, line: createSquare(138.05, -29.66, 0.02) },
  { tags: { place: 'city', name: 'Adelaide' }, point: ADELAIDE },
  ...Array.from({ length: 12 }, (_value, index) => createCityFeatures(index)).flat(),
  { id: 2 ** 33, tags: { amenity: 'fuel', name: 'Mungerannie "Pub",\n\\N\0' }, point: ROADHOUSE },
  { id: 10, tags: { highway: 'secondary', name: 'Birdsville Track' }, line: [MARREE, [138.6, -28]] },
  {
    id: 11,
    tags: { highway: 'secondary', name: 'Birdsville Track' },
    line: [
      [138.6, -28],
      [139.35, -26.2],
    ],
  },
  {
    id: 12,
    tags: { highway: 'track', name: 'Birdsville Track' },
    line: [
      [145, -30],
      [145.01, -30],
    ],
  },
  { id: 1, tags: { barrier: 'gate', locked: 'yes' }, point: [145.01, -30] },
  { id: 2, tags: { barrier: 'gate' }, point: [145.5, -30] },
  { id: MISSING_NODE_ID, point: [146.02, -30] },
  {
    id: 13,
    tags: { highway: 'track' },
    line: [146, 146.01, 146.02, 146.03, 146.04, 146.05].map((lon) => [lon, -30]),
  },
  { id: 20, line: createSquare(140, -31, 1).slice(0, 3) },
  { id: 21, line: createSquare(140, -31, 1).slice(2).reverse() },
  { id: 22, line: createSquare(140.25, -30.75, 0.5) },
  {
    id: 1,
    tags: { ...PARK_TAGS, name: 'Whole' },
    members: listMembers({ 20: 'outer', 21: '', 22: 'inner' }),
  },
  {
    id: 2,
    tags: { ...PARK_TAGS, name: 'Clipped' },
    members: listMembers({ 20: 'outer', 404: 'outer', 22: 'inner' }),
  },
  {
    id: 30,
    tags: { natural: 'water', salt: 'yes' },
    line: [
      [136, -29],
      [137, -28],
      [137, -29],
      [136, -28],
      [136, -29],
    ],
  },
  {
    tags: { 'addr:housenumber': '7', 'addr:street': 'Railway Terrace' },
    line: createSquare(138.06, -29.64, 0.0002),
  },
  { tags: { natural: 'peak', name: 'Old Survey Hill', ele: '1,000 ft' }, point: [138.2, -29.7] },
  { tags: { landuse: 'forest', name: 'Pilliga State Forest' }, line: createSquare(149, -31, 0.2) },
  { tags: { boundary: 'aboriginal_lands', name: 'APY Lands' }, line: createSquare(131, -27, 0.2) },
  {
    tags: { boundary: 'protected_area', name: 'Yalata Indigenous Protected Area' },
    line: createSquare(131, -31.3, 0.2),
  },
  { tags: { natural: 'coastline' }, line: createSquare(129.5, -37.5, 1) },
];

let server;
let map;

async function selectRows(statement) {
  return (await server.context.pool.query(statement.replace('FROM ', `FROM ${map.schemaName}.`))).rows;
}

async function listTileProperties(position, zoom, layerName) {
  return (await fetchTileFeatures(server, getTileUrl('base', position, zoom), layerName)).map(
    ({ properties }) => properties,
  );
}

beforeAll(async () => {
  server = await createTestServer();
  const pbfPath = path.join(server.environment.DATA_DIR, 'unsorted.osm.pbf');
  await writeOsmPbf(
    pbfPath,
    createFixtureEntities(FEATURES)
      .filter(({ id }) => id !== MISSING_NODE_ID)
      .reverse(),
  );
  map = await importMap(server.context, { pbfPath });
});
afterAll(() => server.close());

describe('imported tables', () => {
  it('joins adjoining ways of one name into a track, but not a distant way of that name', async () => {
    expect(
      await selectRows(`SELECT track_id FROM roads WHERE name = 'Birdsville Track' ORDER BY way_id`),
    ).toEqual(['w10', 'w10', 'w12'].map((id) => ({ track_id: id })));
  });

  it('infers the surface from street density', async () => {
    const rows = await selectRows(
      `SELECT surface, is_urban FROM roads WHERE way_id = 10 OR name = 'Street 3' ORDER BY way_id`,
    );
    expect(rows).toEqual([
      { surface: 'unsealed', is_urban: false },
      { surface: 'sealed', is_urban: true },
    ]);
  });

  it('keeps the longest run of a way with a missing node, and does not bridge the gap', async () => {
    expect(
      await selectRows(
        'SELECT ST_XMin(geom) AS west, cardinality(node_ids) AS count FROM roads WHERE way_id = 13',
      ),
    ).toEqual([{ west: 146.03, count: 3 }]);
  });

  it('keeps only the gates that are on roads', async () => {
    expect(await selectRows('SELECT node_id, is_blocking FROM road_nodes')).toEqual([
      { node_id: 1, is_blocking: true },
    ]);
  });

  it('assembles a multipolygon with its hole, repairs a self-crossing ring and drops a clipped outline', async () => {
    expect(
      await selectRows(
        'SELECT id, kind, ST_Area(geom) AS area FROM areas WHERE ST_Area(geom) > 0.1 ORDER BY id',
      ),
    ).toEqual([
      { id: 'r1', kind: 'national_park', area: 0.75 },
      { id: 'w30', kind: 'salt_lake', area: 0.5 },
    ]);
    expect(await selectRows(`SELECT id FROM pois WHERE category = 'national_park'`)).toHaveLength(2);
  });

  it('gives a POI its nearest town and state, and keeps its name as text', async () => {
    expect(await selectRows(`SELECT name, town, state FROM pois WHERE id = 'n${2 ** 33}'`)).toEqual([
      { name: 'Mungerannie "Pub",\n\\N', town: 'Marree', state: 'SA' },
    ]);
  });

  it('imports each town once, addresses on buildings, and irregularly formatted numbers', async () => {
    expect(await selectRows(`SELECT population FROM towns WHERE name = 'Marree'`)).toEqual([
      { population: 1010 },
    ]);
    expect(await selectRows('SELECT house_number, suburb FROM addresses')).toEqual([
      { house_number: '7', suburb: 'Marree' },
    ]);
    expect(await selectRows(`SELECT elevation_m FROM places WHERE kind = 'peak'`)).toEqual([
      { elevation_m: 304.8 },
    ]);
  });

  it('summarises kilometres by surface and POIs by category', async () => {
    expect(await summarizeMap(server.context, map)).toMatch(/ sealed +22 km.* fuel +13/s);
  });
});

describe('base tiles', () => {
  it('show the Birdsville Track at zoom 5 and suburban streets only from zoom 11', async () => {
    expect(await listTileProperties(ROADHOUSE, 5, 'roads')).toContainEqual(
      expect.objectContaining({ name: 'Birdsville Track', surface: 'unsealed', trackId: 'w10' }),
    );
    expect(await listTileProperties(ADELAIDE, 10, 'roads')).toEqual([]);
    expect(await listTileProperties(ADELAIDE, 12, 'roads')).toContainEqual(
      expect.objectContaining({ name: 'Street 3' }),
    );
  });

  it('show an isolated roadhouse at zoom 6 and suburban fuel only at zoom 12', async () => {
    expect(await listTileProperties(ROADHOUSE, 6, 'pois')).toContainEqual(
      expect.objectContaining({ poiId: `n${2 ** 33}`, category: 'fuel' }),
    );
    expect(await listTileProperties(ADELAIDE, 11, 'pois')).toEqual([]);
    expect(await listTileProperties(ADELAIDE, 12, 'pois')).toHaveLength(12);
  });

  it.each([
    ['the Bight', [133, -37], 1],
    ['an island whose coastline closes', [130, -37], 0],
    ['the backdrop mainland', [125, -25], 0],
  ])('draw ocean correctly over %s', async (_name, position, expectedCount) => {
    expect(await listTileProperties(position, 12, 'ocean')).toHaveLength(expectedCount);
  });

  it.each([
    ['state_forest', [149.1, -30.9]],
    ['aboriginal_land', [131.1, -26.9]],
    ['aboriginal_land', [131.1, -31.2]],
  ])('draw the tenure %s at %j', async (kind, position) => {
    expect(await listTileProperties(position, 9, 'parks')).toEqual([{ kind }]);
  });

  it('are immutable only when the URL names the current version', async () => {
    const url = getTileUrl('base', MARREE, 8);
    const { headers } = await server.sendRequest('GET', `${url}?v=${map.id}`);
    expect(headers['cache-control']).toContain('immutable');
    expect((await server.sendRequest('GET', `${url}?v=old`)).headers['cache-control']).toContain('no-cache');
    expect(
      (await server.sendRequest('GET', url, { headers: { 'if-none-match': headers.etag } })).statusCode,
    ).toBe(304);
  });

  it.each([
    [getTileUrl('base', [125, -25], 12), 204],
    ['/tiles/imagery/0/0/0', 204],
    ['/tiles/hillshade/5/28/18', 204],
    ['/tiles/base/2/4/0', 400],
    ['/tiles/base/99/0/0', 400],
    ['/tiles/base/2/x/0', 400],
    ['/tiles/unknown/0/0/0', 404],
  ])('%s returns %i', async (url, statusCode) => {
    expect((await server.sendRequest('GET', url)).statusCode).toBe(statusCode);
  });
});
