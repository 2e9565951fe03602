import { rm } from 'node:fs/promises';
import path from 'node:path';
import { toPosition } from '@saltbush/core/geo/distance';
import { getPointCell } from '@saltbush/core/offline/cells';
import { getCellFileId } from '@saltbush/core/routing/engine/routing-data';
import { beforeAll, describe, expect, test } from 'vitest';
import { requireMapVersion } from '../map-data/versions';
import { importFixtureMap } from '../testing/fixture-map';
import { listGraphFiles, readGraphFile } from './graph-files';
import { FIXTURE_FEATURES, NETWORKS } from './testing/fixture-networks';
import { getRouteError, listNames, server, startFixtureServer, WEST_TO_EAST } from './testing/fixture-server';
import { createMapRouter } from './testing/map-router';
import { listCostRatios } from './testing/reference-search';
import { expectConsistentRoute } from './testing/route-invariants';

const NOW_MS = Date.parse('2027-06-10T12:00+10:00');
const TOWN_TO_TOWN = '-2.4,2.4 202.4,2.4';

let map;
beforeAll(async () => {
  const close = await startFixtureServer();
  map = await requireMapVersion(server.context);
  return close;
});

const isCellFile = (id) => id.startsWith('9/');
const listRoadNames = (route) => listNames(route).filter(Boolean);

async function calculateRoute(stops, { restrictions, data, ...request } = {}) {
  const route = await createMapRouter(map, data).calculateRoute(
    { stops, profile: 'onroad', ...request },
    { nowMs: NOW_MS, restrictions },
  );
  expectConsistentRoute(route, stops.length);
  return route;
}

test.each([
  ['0,0 0,-1', ['Eastbound', 'Turnaround', 'Westbound']],
  ['0,0 5,-4', ['Eastbound', 'Crossover', 'South']],
  ['0,0 5,-0.7', ['Eastbound', 'Crossover']],
  ['5,3 0,-1', ['North', 'Crossover', 'Westbound']],
  ['5,-0.2 0,-1', ['Crossover', 'Westbound']],
])('a no_u_turn over two via ways routes %s by %j', async (points, expectedNames) => {
  expect(listNames(await calculateRoute(NETWORKS.dividedRoad(points)))).toEqual(expectedNames);
});

test('crosses a divided road without turning around its traffic island', async () => {
  expect(listNames(await calculateRoute(NETWORKS.splitterIsland('-1,0 1,0')))).toEqual(['Main']);
});

test('only_straight_on prohibits every other exit', async () => {
  await expect(calculateRoute(NETWORKS.dividedRoad('7,-1 5,-4'))).rejects.toMatchObject({ code: 'no_route' });
});

test.each(['onroad', 'offroad'])(
  '%s costs between two towns equal those of an unpruned search',
  async (profile) => {
    const stops = NETWORKS.village('-2.33,2.1 -1.1,0.72 -0.5,1.35 100.2,0.2 102,0.4 200.7,0.31 202.1,2.26');
    for (const ratio of await listCostRatios(map, stops, stops, { profile })) expect(ratio).toBeCloseTo(1, 6);
  },
);

describe('restrictions on an unnamed sealed road', () => {
  const createSection = (points, fields) => ({
    kind: 'section',
    lines: [NETWORKS.unnamedRoad(points).map(toPosition)],
    ...fields,
  });
  const createPoint = (point, fields) => ({
    kind: 'point',
    position: toPosition(NETWORKS.unnamedRoad(point)[0]),
    ...fields,
  });
  const routeWith = (restriction, points = WEST_TO_EAST, request = {}) =>
    calculateRoute(NETWORKS.unnamedRoad(points), {
      ...request,
      restrictions: [{ effect: 'closed', extent: createSection('4,0 6,0'), ...restriction }],
    });

  describe.each([
    ['section', createSection('4,0 6,0')],
    ['point', createPoint('5,0.02')],
  ])('a closed %s at km 5', (_kind, extent) => {
    test.each([
      [WEST_TO_EAST, 34, ['closure_avoided']],
      ['1,0 3,0', 2, []],
      ['7,0 22,0', 15, []],
      ['3,0 7,0', 46, ['closure_avoided']],
    ])('routes %s in %d km', async (points, expectedKm, expectedCodes) => {
      const route = await routeWith({ extent }, points);
      expect(route.distanceM / 1000).toBeCloseTo(expectedKm, 1);
      expect(route.warnings.map(({ code }) => code)).toEqual(expectedCodes);
    });
  });

  test('rejects a stop inside a closed section, unless its track is allowed', async () => {
    const routeError = await routeWith({}, '-2,0 5,0').catch((error) => error);
    expect(routeError).toMatchObject({ code: 'route_closed', details: { stopIndex: 1 } });
    const route = await routeWith({}, '-2,0 5,0', { allowedClosureIds: routeError.details.closedTrackIds });
    expect(route.warnings).toMatchObject([
      { code: 'closure_ignored', routeDistanceM: expect.closeTo(6000, -1) },
    ]);
  });

  test.each([
    ['a road that forks from it', '10,0 10.05,0', '8,0 15,1', [null, 'Fork']],
    ['a road that crosses it', '8,0 12,0', '9,-1 9,1', ['Overpass']],
  ])('a closed section leaves open %s', async (_description, section, points, expectedNames) => {
    expect(listNames(await routeWith({ extent: createSection(section) }, points))).toEqual(expectedNames);
  });

  test('a directed section closes one direction', async () => {
    const route = await routeWith(
      { extent: createSection('6,0 4,0', { isDirected: true }) },
      '-2,0 22,0 -2,0',
    );
    expect(listNames(route)).toEqual(['West', null, 'East', 'East', 'Detour', 'West']);
  });

  test('a section with trackIds matches no other track', async () => {
    expect((await routeWith({ extent: createSection('4,0 6,0', { trackIds: ['w999'] }) })).warnings).toEqual(
      [],
    );
  });

  test.each([
    [500, [{ code: 'caution', routeDistanceM: expect.closeTo(7000, -1) }]],
    [300, []],
  ])('a point 400 m from the road with radiusM %d warns %j', async (radiusM, expectedWarnings) => {
    const route = await routeWith({ effect: 'caution', extent: createPoint('5,0.4', { radiusM }) });
    expect(route.warnings).toMatchObject(expectedWarnings);
  });

  test.each([
    ['four_wheel_drive_only', { capability: 'all_wheel_drive' }, { capability: 'four_wheel_drive' }],
    ['no_towing', { towing: 'camper' }, { towing: 'none' }],
    ['load_limit', { weightKg: 4501 }, { weightKg: 4500 }],
  ])('%s blocks %j and cautions %j', async (effect, blockedVehicle, allowedVehicle) => {
    const listWarnings = async (vehicle) =>
      (await routeWith({ effect, maxWeightKg: 4500 }, WEST_TO_EAST, { vehicle })).warnings;
    expect(await listWarnings(blockedVehicle)).toMatchObject([{ code: 'closure_avoided' }]);
    expect(await listWarnings(allowedVehicle)).toMatchObject([{ code: 'caution' }]);
  });

  test.each([
    [{ endsAt: '2027-06-10T11:00+10:00' }, null, false],
    [{ endsAt: '2027-06-10T13:00+10:00' }, null, true],
    [{ endsAt: '2027-06-10T13:00+10:00' }, '2027-06-11', false],
    [{ startsAt: '2027-06-12T00:00+10:00' }, '2027-06-11', false],
    [{ startsAt: '2027-06-12T23:00+10:00' }, '2027-06-12', true],
  ])(
    'at noon on 10 June, a closure %j with departureDate %s applies: %s',
    async (dates, departureDate, isExpected) => {
      const route = await routeWith(dates, WEST_TO_EAST, { departureDate });
      expect(listNames(route).includes('Detour')).toBe(isExpected);
    },
  );
});

test('a closed point on a divided road closes both carriageways', async () => {
  const extent = { kind: 'point', position: toPosition(NETWORKS.carriageways('5,0')[0]) };
  const route = await calculateRoute(NETWORKS.carriageways('-2,0 22,0 -2,0'), {
    restrictions: [{ effect: 'closed', extent }],
  });
  expect(listNames(route)).toEqual(['West', 'Detour', 'East', 'East', 'Detour', 'West']);
});

test('an open section leaves only the rest of its track in unreportedM', async () => {
  const extent = { kind: 'section', lines: [NETWORKS.desert('10,0 30,0').map(toPosition)] };
  const route = await calculateRoute(NETWORKS.desert('0,0 86,0'), {
    restrictions: [{ effect: 'open', extent }],
  });
  expect(route.unreportedM).toBeCloseTo(66_000, -2);
});

describe('a village 100 km from both stops', () => {
  test('is crossed by the residential street that joins its highways', async () => {
    expect(listRoadNames(await calculateRoute(NETWORKS.village(TOWN_TO_TOWN)))).toEqual([
      'West',
      'Main Street',
      'East',
    ]);
  });

  test('gives a detour over a local street when its highway is closed', async () => {
    const extent = { kind: 'point', position: toPosition(NETWORKS.village('100.2,0')[0]) };
    const route = await calculateRoute(NETWORKS.village(TOWN_TO_TOWN), {
      restrictions: [{ effect: 'closed', extent }],
    });
    expect(listRoadNames(route)).toEqual(['West', 'Back Street', 'West', 'Main Street', 'East']);
  });
});

describe.each([TOWN_TO_TOWN, '202.4,2.4 -2.4,2.4'])('the only road to a town, on the route %s', (points) => {
  const extent = { kind: 'section', lines: [NETWORKS.village('170,0 175,0').map(toPosition)] };
  const routeWith = (effect) =>
    calculateRoute(NETWORKS.village(points), { restrictions: [{ effect, extent }] });

  test('rejects with route_closed when closed', async () => {
    await expect(routeWith('closed')).rejects.toMatchObject({ code: 'route_closed' });
  });

  test('gives the unrestricted route when avoided', async () => {
    const { distanceM, warnings } = await routeWith('avoided');
    expect(distanceM).toBe((await calculateRoute(NETWORKS.village(points))).distanceM);
    expect(warnings).toMatchObject([{ code: 'preference_unmet', distanceM: expect.closeTo(5000, -2) }]);
  });
});

describe('with some of the files', () => {
  const selectFiles = (hasFile, hasBackbone) => ({
    hasBackbone,
    readGraphFile: async (id) => (hasFile(id) ? readGraphFile(map, id) : null),
  });
  const backboneOnly = selectFiles((id) => !isCellFile(id), true);

  test('cells without the backbone give the same route', async () => {
    const stops = NETWORKS.village('-1.2,0 201.2,0');
    expect(await calculateRoute(stops, { data: selectFiles(isCellFile, false) })).toEqual(
      await calculateRoute(stops),
    );
  });

  test('the backbone alone gives the same legs to a camp on a local street', async () => {
    const stops = NETWORKS.village('-1.2,0 102,0.5');
    const { legs } = await calculateRoute(stops, { data: backboneOnly });
    expect(legs).toEqual((await calculateRoute(stops)).legs);
  });

  test('the backbone alone reports the gap to a local street as not downloaded', async () => {
    const stops = NETWORKS.village('100.25,0.2 110,0 100.25,0.2');
    const { warnings } = await calculateRoute(stops, { data: backboneOnly });
    expect(warnings).toMatchObject([
      { code: 'stop_roads_not_downloaded', title: expect.stringMatching(/^First .+ not downloaded$/) },
      {
        code: 'stop_roads_not_downloaded',
        message: expect.stringContaining('around stop 3 aren’t downloaded'),
      },
    ]);
    expect((await calculateRoute(stops)).warnings).toEqual([]);
  });

  test('the backbone alone reports a gap longer than any local street as stop_outside_road_network', async () => {
    const { warnings } = await calculateRoute(NETWORKS.village('10,0 50,6'), { data: backboneOnly });
    expect(warnings).toMatchObject([{ code: 'stop_outside_road_network', stopIndex: 1 }]);
  });

  test('a missing cell between the stops rejects with no_road_data', async () => {
    const stops = NETWORKS.village(TOWN_TO_TOWN);
    const fileIds = stops.map((stop) => getCellFileId(getPointCell(stop)));
    const data = selectFiles((id) => fileIds.includes(id), false);
    await expect(calculateRoute(stops, { data })).rejects.toMatchObject({ code: 'no_road_data' });
  });
});

test('an abort during a read rejects with request_cancelled', async () => {
  const controller = new AbortController();
  const readSlowly = (id) =>
    new Promise((resolve) => setTimeout(() => (controller.abort(), resolve(readGraphFile(map, id))), 30));
  const request = { stops: NETWORKS.village(TOWN_TO_TOWN), profile: 'onroad' };
  await expect(
    createMapRouter(map, { readGraphFile: readSlowly }).calculateRoute(request, {
      nowMs: NOW_MS,
      signal: controller.signal,
    }),
  ).rejects.toMatchObject({ code: 'request_cancelled' });
});

describe('after a reimport that moves a highway by up to 60 m', () => {
  const oldFiles = new Map();
  beforeAll(async () => {
    for (const entry of await listGraphFiles(map))
      oldFiles.set(entry.id, { ...entry, bytes: await readGraphFile(map, entry.id) });
    const [from, to] = NETWORKS.village('50,0 50,0.06').map(toPosition);
    const movePosition = (position) => (String(position) === String(from) ? to : position);
    map = await importFixtureMap(
      server.context,
      FIXTURE_FEATURES.map((feature) =>
        feature.line ? { ...feature, line: feature.line.map(movePosition) } : feature,
      ),
    );
  });

  test('only the cells of the moved roads change fingerprint', async () => {
    const changedIds = (await listGraphFiles(map))
      .filter(({ id, fingerprint }) => oldFiles.get(id).fingerprint !== fingerprint)
      .map(({ id }) => id);
    const isChanged = (stop) => changedIds.includes(getCellFileId(getPointCell(stop)));
    expect([...NETWORKS.village('50,0 202,2'), ...NETWORKS.twoTowns('0,0')].map(isChanged)).toEqual([
      true,
      false,
      false,
    ]);
  });

  test.each([TOWN_TO_TOWN, '202.4,2.4 -2.4,2.4'])(
    'old cells and the new backbone route %s',
    async (points) => {
      const data = {
        readGraphFile: async (id) =>
          isCellFile(id) ? (oldFiles.get(id)?.bytes ?? null) : readGraphFile(map, id),
      };
      expect(listNames(await calculateRoute(NETWORKS.village(points), { data }))).toContain('Main Street');
    },
  );

  test('POST /route returns 503 when the map has no graph files, as after release 1.0', async () => {
    await rm(path.join(map.directory, 'routing'), { recursive: true });
    expect(await getRouteError(NETWORKS.village(TOWN_TO_TOWN), {}, 503)).toMatchObject({
      code: 'routing_unavailable',
    });
  });
});
