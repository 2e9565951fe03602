import { afterAll, beforeAll, expect, it } from 'vitest';
import { importFixtureMap } from '../../testing/fixture-map';
import { createTestServer } from '../../testing/test-server';
import { fetchTileFeatures, getTileUrl } from '../../testing/vector-tiles';

/** Coordinates in this file are kilometres east and north of 130°E, 25°S. */
const toPosition = (eastKm, northKm) => [130 + eastKm / 100.78, -25 + northKm / 111.2];
const createNode = (id, tags, eastKm, northKm) => ({ id, tags, point: toPosition(eastKm, northKm) });
const createWay = (id, tags, ...points) => ({
  id,
  tags: { highway: 'track', ...tags },
  line: points.map((point) => toPosition(...point)),
});
const SWITCHBACKS = Array.from({ length: 101 }, (_value, index) => [80 + (index % 2) * 0.2, index / 10]);

const FEATURES = [
  createNode(1, { place: 'town', name: 'Weston' }, 0, 0.5),
  createNode(2, { place: 'town', name: 'Middleton' }, 100, 0.5),
  createWay(
    10,
    { highway: 'primary', name: 'Main Road' },
    ...[0, 10, 20, 30, 40, 60, 80, 100].map((km) => [km, 0]),
  ),
  createNode(3, { barrier: 'gate', locked: 'yes' }, 10, 2),
  createWay(11, { name: 'Gated Track' }, [10, 0], [10, 2], [10, 5]),
  createWay(12, { name: 'Inner Track' }, [10, 5], [12, 5]),
  createWay(13, { access: 'private' }, [20, 0], [20, 1]),
  createWay(14, { name: 'Station Track' }, [20, 1], [20, 3]),
  createWay(15, { name: 'Stray Track' }, [25, 5], [27, 5]),
  createWay(16, { name: 'Loop Track', surface: 'gravel' }, [30, 0], [30, 3]),
  createWay(17, { name: 'Loop Track', smoothness: 'horrible' }, [30, 3], [35, 3], [40, 3], [40, 0]),
  createNode(4, { tourism: 'camp_site', name: 'Loop Camp' }, 35, 3.3),
  createNode(5, { tourism: 'camp_site', name: 'Distant Camp' }, 35, 6),
  createNode(6, { barrier: 'gate', locked: 'yes' }, 35, -1),
  createWay(18, { name: 'Bypassed Track' }, [30, 0], [35, -1], [40, 0]),
  createWay(19, { name: 'Switchback Road' }, ...SWITCHBACKS),
  createWay(20, { highway: 'service' }, [100, 0], [100, -1], [101, -1]),
  createWay(21, { name: 'Desert Track' }, [100, -1], [100, -300]),
];

let server;
beforeAll(async () => {
  server = await createTestServer();
  await importFixtureMap(server.context, FEATURES);
});
afterAll(() => server.close());

const fetchTrack = async (id) => (await server.sendRequest('GET', `/tracks/${id}`)).json();
const fetchFeatures = (point, zoom, layerName) =>
  fetchTileFeatures(server, getTileUrl('base', toPosition(...point), zoom), layerName);
const fetchProperties = async (...parameters) =>
  (await fetchFeatures(...parameters)).map(({ properties }) => properties);

it.each([
  ['w11', { kind: 'locked_gate', lengthM: expect.closeTo(3_000, -1) }],
  ['w12', { kind: 'locked_gate', lengthM: expect.closeTo(2_000, -1) }],
  ['w14', { kind: 'private_road', lengthM: expect.closeTo(2_000, -1) }],
  ['w15', { kind: 'unconnected', lengthM: expect.closeTo(2_000, -1) }],
  ['w18', undefined],
])('gives track %s the obstruction %j', async (id, expected) => {
  expect((await fetchTrack(id)).obstruction).toEqual(expected);
});

it('marks a way as obstructed only beyond its locked gate, and ends its profile there', async () => {
  const parts = (await fetchProperties([10, 2], 12, 'roads')).filter(({ name }) => name === 'Gated Track');
  expect(new Set(parts.map(({ isPrivate }) => isPrivate))).toEqual(new Set([true, undefined]));
  const { profile, durationS } = await fetchTrack('w11');
  expect(profile.ends.map(({ kind }) => kind)).toEqual(['road', 'locked_gate']);
  // 2 km at 20 km/h.
  expect(durationS).toBe(360);
  expect((await fetchTrack('w12')).durationS).toBeUndefined();
});

it('lists the ends, surfaces and camps of a track from its first end', async () => {
  expect((await fetchTrack('w16')).profile).toMatchObject({
    ends: [
      { road: { name: 'Main Road' } },
      { road: { name: 'Main Road' }, locality: expect.stringMatching(/^40.* E of Weston/) },
    ],
    surfaceRuns: [
      { surface: 'unsealed', distanceM: expect.closeTo(3_000, -2) },
      { surface: '4wd', distanceM: expect.closeTo(13_000, -2) },
    ],
    camps: [{ id: 'n4', distanceM: expect.closeTo(8_000, -2) }],
  });
});

it('marks through roads and ratings in tiles', async () => {
  const findRoad = async (point, name) =>
    (await fetchProperties(point, 12, 'roads')).find((road) => road.name === name && road.surface === '4wd');
  expect((await findRoad([100, -50], 'Desert Track')).isThrough).toBe(true);
  expect((await findRoad([80, 5], 'Switchback Road')).isThrough).toBeUndefined();
  expect((await findRoad([39, 3], 'Loop Track')).difficulty).toBe('hard');
});

it('draws the service road that joins a long track to the main road from zoom 5', async () => {
  expect(await fetchProperties([100, -0.5], 5, 'roads')).toContainEqual(
    expect.objectContaining({ class: 'minor', surface: 'unsealed' }),
  );
});

it('adds a label with the road distance from a junction to a town', async () => {
  expect(await fetchProperties([70, 0], 7, 'distances')).toContainEqual({ distanceKm: 60, anchor: 'top' });
});

it('labels a road of switchbacks on straight baselines for zooms 12 to 14', async () => {
  const features = (await fetchFeatures([80, 5], 12, 'road_names')).filter(
    ({ properties }) => properties.name === 'Switchback Road',
  );
  expect(features.map(({ properties }) => properties.zoom).sort()).toEqual([12, 13, 14]);
  for (const feature of features) {
    for (const line of feature.loadGeometry()) {
      expect(line).toHaveLength(2);
      expect(Math.abs(line[1].y - line[0].y)).toBeGreaterThan(Math.abs(line[1].x - line[0].x));
    }
  }
});

it('lists the named 4WD tracks near a town that the public can reach, with length and rating', async () => {
  const { tracks } = (await server.sendRequest('GET', '/search?q=4wd tracks near Weston')).json();
  const names = tracks.map(({ name }) => name);
  expect(tracks).toContainEqual(
    expect.objectContaining({
      name: 'Loop Track',
      kind: '4wd',
      difficulty: 'hard',
      lengthM: expect.closeTo(16_000, -2),
    }),
  );
  expect(names).toContain('Gated Track');
  expect(names.filter((name) => /Inner|Station|Stray|Main/.test(name))).toEqual([]);
});
