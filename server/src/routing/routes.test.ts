import { beforeAll, describe, expect, test } from 'vitest';
import { importFixtureMap } from '../testing/fixture-map';
import { MAX_PENDING_ROUTES } from './routes';
import { NETWORKS } from './testing/fixture-networks';
import {
  findWarning,
  getRouteError,
  getRoute,
  listNames,
  postRoute,
  server,
  startFixtureServer,
  WEST_TO_EAST,
} from './testing/fixture-server';

beforeAll(startFixtureServer);

describe('profiles', () => {
  test.each([
    ['onroad', 'keeps to bitumen beside a longer track', 'trackDetour', 'Direct'],
    ['offroad', 'takes a named track that is 1.3 times longer', 'trackDetour', 'Detour'],
    ['offroad', 'declines a named track that is 1.9 times longer', 'longTrackDetour', 'Direct'],
    ['onroad', 'drives 10 times further to avoid a 4WD track', 'trackShortcut', 'Detour'],
    ['onroad', 'prefers bitumen that is 1.3 times longer than gravel', 'gravelShortcut', 'Detour'],
    ['onroad', 'takes gravel when bitumen is 3 times longer', 'distantBitumen', 'Direct'],
  ])('%s %s', async (profile, _description, networkName, expectedName) => {
    const route = await getRoute(NETWORKS[networkName](WEST_TO_EAST), { profile });
    expect(listNames(route)).toEqual(['West', expectedName, 'East']);
  });

  test('86 km of gravel main road takes 75 to 120 minutes', async () => {
    const { distanceM, durationS, unsealedM, unreportedM } = await getRoute(NETWORKS.desert('0,0 86,0'));
    expect(distanceM).toBeCloseTo(86_000, -2);
    expect([unsealedM, unreportedM]).toEqual([distanceM, distanceM]);
    expect(durationS / 60).toSatisfy((minutes) => minutes >= 75 && minutes <= 120);
  });

  test('500 km of dunes takes 20 to 30 hours, and onroad uses it when there is no other way', async () => {
    const route = await getRoute(NETWORKS.desert('0,0 450,-50'));
    expect(route.durationS / 3600).toSatisfy((hours) => hours >= 20 && hours <= 30);
    expect(route.warnings.map(({ code }) => code)).toEqual([
      'seasonal_closure',
      'four_wheel_drive',
      'access_unconfirmed',
    ]);
    expect(route.warnings[0].message).toContain('no @ wet');
  });
});

describe.each(['onroad', 'offroad'])('access, %s', (profile) => {
  test('flags a permit shortcut and never uses a private one', async () => {
    const route = await getRoute(NETWORKS.permitShortcut(WEST_TO_EAST), { profile });
    expect(listNames(route)).toEqual(['West', 'Detour', 'East']);
    expect(findWarning(route, 'permit_required').message).toContain('Detour');
  });

  test('ends on a public road for a stop on a private one', async () => {
    const route = await getRoute(NETWORKS.permitShortcut('-2,0 10,0'), { profile });
    expect(listNames(route)).toEqual(['West', 'Detour']);
    expect(route.legs[0].endGapM).toBeCloseTo(3000, -1);
  });

  test('uses a destination-only road only to reach a stop on it', async () => {
    expect(listNames(await getRoute(NETWORKS.customerShortcut(WEST_TO_EAST), { profile }))).toContain(
      'Detour',
    );
    expect(listNames(await getRoute(NETWORKS.customerShortcut('-2,0 10,0'), { profile }))).toEqual([
      'West',
      'Direct',
    ]);
  });

  test('avoids a locked gate in the middle of a way, and passes an unlocked one', async () => {
    expect(listNames(await getRoute(NETWORKS.midwayGate('9,0 11,0'), { profile }))).toEqual([
      'Direct',
      'Detour',
      'Direct',
    ]);
  });

  test('avoids a private gate where two ways meet', async () => {
    expect(listNames(await getRoute(NETWORKS.gateAtWayEnd('9,0 11,0'), { profile }))).toEqual([
      'Before',
      'Detour',
      'After',
    ]);
  });

  test.each(['midwayGate', 'gateAtWayEnd'])(
    'does not cross %s by way of a stop on the gate',
    async (networkName) => {
      expect(listNames(await getRoute(NETWORKS[networkName]('9,0 10,0 11,0'), { profile }))).toContain(
        'Detour',
      );
    },
  );

  test('stops at the gate for a stop behind it, and excludes the remainder from the totals', async () => {
    const [start, camp] = NETWORKS.gateAtWayEnd('24,0 33,0');
    const route = await getRoute([start, { ...camp, label: 'Cotter Flat' }], { profile });
    expect(listNames(route)).toEqual(['Approach']);
    expect(route.distanceM).toBeCloseTo(1000, -1);
    expect(findWarning(route, 'stop_outside_road_network')).toMatchObject({
      stopIndex: 1,
      message: expect.stringMatching(/stop 2 \(Cotter Flat\).*8\.0 km/),
    });
  });

  test('joins two stops behind different barriers over the public network', async () => {
    const route = await getRoute(NETWORKS.gateAtWayEnd('-3,0 33,0'), { profile });
    expect(listNames(route)).toEqual(['Driveway', 'Detour', 'Approach']);
    expect(route.legs[0].startGapM).toBeCloseTo(2000, -1);
  });

  test('routes along a one-way road in its direction only', async () => {
    const route = await getRoute(NETWORKS.oneWay('-2,0 22,0 -2,0'), { profile });
    expect(listNames(route)).toEqual(['West', 'Direct', 'East', 'East', 'Detour', 'West']);
    expect(await getRouteError(NETWORKS.oneWay('24,0 -2,0'), { profile })).toMatchObject({
      code: 'no_route',
    });
  });

  test('obeys a turn restriction whose `from` way is also cut by a gate', async () => {
    expect(listNames(await getRoute(NETWORKS.turnRestriction('0,0 5,-8'), { profile }))).toEqual([
      'From',
      'Loop',
      'To',
    ]);
    expect(listNames(await getRoute(NETWORKS.turnRestriction('5,-8 0,0'), { profile }))).toEqual([
      'To',
      'From',
    ]);
  });
});

test('moves a stop out of a one-way dead end that has no exit', async () => {
  const route = await getRoute(NETWORKS.twoTowns('401,1 400,-1 402,2'));
  expect(listNames(route)).not.toContain('Dead End');
  expect(route.warnings).toMatchObject([
    { code: 'stop_outside_road_network', stopIndex: 1, distanceM: 1000 },
  ]);
});

describe('along the route', () => {
  test('lists public services near the route by distance, once for each pass', async () => {
    const { services } = await getRoute(NETWORKS.desert('0,0 86,0 0,0'));
    expect(
      services
        .map(
          ({ name, category, routeDistanceM }) => `${Math.round(routeDistanceM / 1000)} ${category} ${name}`,
        )
        .sort(),
    ).toEqual([
      '10 fuel Roadhouse',
      '112 campsite Creek Camp',
      '112 water Creek Camp',
      '162 fuel Roadhouse',
      '60 campsite Creek Camp',
      '60 water Creek Camp',
    ]);
  });

  test('counts a ford only when the route reaches it', async () => {
    const listTitles = async (points) =>
      (await getRoute(NETWORKS.desert(points))).warnings.map(({ title }) => title);
    expect(await listTitles('1,0 39,0')).toEqual(['Flood-prone road']);
    expect(await listTitles('1,0 41,0')).toEqual(['1 water crossing', 'Flood-prone road']);
  });

  test('computes a ferry’s duration from its duration tag, and never ends on one', async () => {
    const route = await getRoute(NETWORKS.ferry('0,0 25,0'));
    expect(route.segments[1]).toMatchObject({ isFerry: true, durationS: expect.closeTo(2700, -2) });
    expect(findWarning(route, 'ferry').message).toContain('Strait Ferry');
    expect(listNames(await getRoute(NETWORKS.ferry('0,0 9,0')))).toEqual(['Mainland']);
  });
});

describe('edge cases', () => {
  test.each(['5,0 5,0', '5,0 5.001,0', '5,0 5.004,0'])('routes the coincident stops %s', async (points) => {
    const route = await getRoute(NETWORKS.desert(points));
    expect(route.distanceM).toBeLessThan(5);
    expect(route.geometry.coordinates).toHaveLength(2);
  });

  test.each([
    [-50, 120],
    [0, 0],
    [-90, 180],
  ])('rejects a stop at %d,%d that is far from any road', async (lat, lon) => {
    const routeError = await getRouteError([...NETWORKS.desert('0,0 9,0'), { lat, lon, label: 'Ocean' }]);
    expect(routeError).toMatchObject({
      code: 'no_route',
      stopIndex: 2,
      message: expect.stringContaining('stop 3 (Ocean)'),
    });
  });

  test('rejects a stop on an island that no ferry reaches', async () => {
    const routeError = await getRouteError([...NETWORKS.ferry('0,0'), ...NETWORKS.reports('0,0')]);
    expect(routeError).toMatchObject({ code: 'no_route', stopIndex: 0 });
  });

  const repeatStops = (points, count) =>
    Array.from({ length: count }, (_value, index) => NETWORKS.desert(points)[index % 2]);

  test('routes 300 stops, and rejects 301 with the limit in the message', async () => {
    expect((await getRoute(repeatStops('0,0 40,0', 300))).distanceM).toBeCloseTo(299 * 40_000, -5);
    expect((await getRouteError(repeatStops('0,0 40,0', 301), {}, 400)).message).toContain('300 stops');
  });

  test('routes 24,975 km, and rejects 25,025 km with the limit in the message', async () => {
    expect((await getRoute(repeatStops('86,0 375,-50', 50))).distanceM).toBeCloseTo(24_975_000, -4);
    expect(await getRouteError(repeatStops('86,0 376,-50', 50))).toMatchObject({
      code: 'route_too_long',
      message: expect.stringContaining('25,000 km'),
    });
  });

  test.each([{ profile: 'walking' }, { departureDate: '2027-02-30' }, { stops: [{ lat: -30, lon: 130 }] }])(
    'rejects %j',
    async (options) => {
      expect(await getRouteError(NETWORKS.desert('0,0 9,0'), options, 400)).toMatchObject({
        code: 'invalid_request',
      });
    },
  );

  test('returns 429 beyond the queue limit, then recovers', async () => {
    const stops = NETWORKS.desert('0,0 9,0');
    const responses = await Promise.all(
      Array.from({ length: MAX_PENDING_ROUTES + 5 }, () => postRoute(stops)),
    );
    expect(responses.filter(({ statusCode }) => statusCode === 200)).toHaveLength(MAX_PENDING_ROUTES);
    expect(responses.at(-1).json().code).toBe('routing_busy');
    expect((await getRoute(stops)).distanceM).toBeCloseTo(9000, -1);
  });
});

test('uses the graphs of a new import without a restart', async () => {
  const stops = NETWORKS.desert('0,0 9,0');
  const line = stops.map(({ lat, lon }) => [lon, lat]);
  await importFixtureMap(server.context, [{ line, tags: { highway: 'primary', name: 'New Highway' } }]);
  expect(listNames(await getRoute(stops))).toEqual(['New Highway']);

  await importFixtureMap(server.context, [{ line, tags: { highway: 'primary', access: 'private' } }]);
  expect(await getRouteError(stops)).toMatchObject({ code: 'no_route' });
});
