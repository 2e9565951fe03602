import { addApprovedReport } from '../../../dev/seed/conditions/approved-report';
import { DAY_MS, formatDate, formatIsoDate } from '@saltbush/core/format/dates';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { importFixtureMap } from '../testing/fixture-map';
import { createTestServer } from '../testing/test-server';
import { MAX_PENDING_ROUTES } from './routes';
import { FIXTURE_FEATURES, NETWORKS } from './testing/fixture-networks';
import { expectConsistentRoute } from './testing/route-invariants';

const WEST_TO_EAST = '-2,0 22,0';
let server;

beforeAll(async () => {
  server = await createTestServer();
  await importFixtureMap(server.context, FIXTURE_FEATURES);
});
afterAll(() => server.close());

const postRoute = (stops, options) =>
  server.sendRequest('POST', '/route', { body: { stops, profile: 'onroad', ...options } });
const listNames = (route) => route.segments.map(({ name }) => name);
const findWarning = (route, code) => route.warnings.find((warning) => warning.code === code);

async function getRoute(stops, options) {
  const response = await postRoute(stops, options);
  expect(response.statusCode, response.body).toBe(200);
  expectConsistentRoute(response.json(), stops.length);
  return response.json();
}

async function getRefusal(stops, options, statusCode = 422) {
  const response = await postRoute(stops, options);
  expect(response.statusCode, response.body).toBe(statusCode);
  return response.json();
}

describe('profiles', () => {
  test.each([
    ['onroad', 'keeps to bitumen beside a longer track', 'trackDetour', 'Direct'],
    ['offroad', 'takes a named track that is 1.3 times longer', 'trackDetour', 'Detour'],
    ['offroad', 'declines a named track that is 1.9 times longer', 'longTrackDetour', 'Direct'],
    ['onroad', 'drives 10 times further to avoid a 4WD track', 'trackShortcut', 'Detour'],
    ['onroad', 'prefers bitumen that is 1.3 times longer than gravel', 'gravelShortcut', 'Detour'],
    ['onroad', 'takes gravel when bitumen is 3 times longer', 'distantBitumen', 'Direct'],
  ])('%s %s', async (profile, _behaviour, networkName, expectedName) => {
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

  test('stops at the gate for a stop behind it, and leaves the remainder out of the totals', async () => {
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

  test('drives a one-way road in its direction only', async () => {
    const route = await getRoute(NETWORKS.oneWay('-2,0 22,0 -2,0'), { profile });
    expect(listNames(route)).toEqual(['West', 'Direct', 'East', 'East', 'Detour', 'West']);
    expect(await getRefusal(NETWORKS.oneWay('24,0 -2,0'), { profile })).toMatchObject({ code: 'no_route' });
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

describe.each(['seasonalRoad', 'seasonalGate'])('%s closed from 1 December to 15 March', (networkName) => {
  const stops = NETWORKS[networkName](WEST_TO_EAST);

  test.each(['2027-03-16', '2027-07-01', '2027-11-30'])(
    'is used on %s, with its dates',
    async (departureDate) => {
      const route = await getRoute(stops, { departureDate });
      expect(listNames(route)).toContain('Direct');
      expect(findWarning(route, 'seasonal_closure').message).toContain('1 December to 15 March');
    },
  );

  test.each(['2027-12-01', '2028-01-10', '2028-03-15'])(
    'is avoided on %s, with the reason',
    async (departureDate) => {
      const route = await getRoute(stops, { departureDate });
      expect(listNames(route)).toEqual(['West', 'Detour', 'East']);
      expect(findWarning(route, 'closure_avoided').message).toMatch(/^Direct .*1 December to 15 March/);
    },
  );

  test.each([
    ['2028-01-10', 'Detour'],
    ['2028-07-10', 'Direct'],
  ])('defaults to the server date %s', async (date, expectedName) => {
    const offsetMs = Date.parse(date) - server.context.getTime().getTime();
    server.advanceTime(offsetMs);
    const route = await getRoute(stops).finally(() => server.advanceTime(-offsetMs));
    expect(listNames(route)).toContain(expectedName);
  });
});

test('a closed seasonal gate leaves the road open on each side of it', async () => {
  const route = await getRoute(NETWORKS.seasonalGate('9,0 -2,0 11,0'), { departureDate: '2028-01-10' });
  expect(listNames(route)).toEqual(['Direct', 'West', 'West', 'Detour', 'Direct']);
});

test.each(['onroad', 'offroad'])(
  '%s finds a detour over unnamed tracks 100 km from both stops',
  async (profile) => {
    const route = await getRoute(NETWORKS.twoTowns('-2.4,2.4 402.4,2.4'), {
      profile,
      departureDate: '2028-01-10',
    });
    expect(route.segments.filter(({ surface }) => surface !== 'sealed')).toMatchObject([
      { name: null, distanceM: expect.closeTo(220_000, -3) },
    ]);
  },
);

test('moves a stop that cannot be left out of a one-way dead end', async () => {
  const route = await getRoute(NETWORKS.twoTowns('401,1 400,-1 402,2'));
  expect(listNames(route)).not.toContain('Dead End');
  expect(route.warnings).toMatchObject([
    { code: 'stop_outside_road_network', stopIndex: 1, distanceM: 1000 },
  ]);
});

describe('reported conditions', () => {
  const stops = NETWORKS.reports(WEST_TO_EAST);
  const getPastDate = (dayCount) => formatIsoDate(Date.now() - dayCount * DAY_MS);
  const addReport = (trackName, condition, ageDays, note) =>
    addApprovedReport(server.context, { trackName, condition, observedOn: getPastDate(ageDays), note });
  afterEach(() => server.context.database.deleteFrom('conditionReports').execute());

  test('avoids a closed track at once, however old the report, until it is reported open', async () => {
    await addReport('Gorge Road', 'closed', 90);
    const detour = await getRoute(stops);
    expect(listNames(detour)).toEqual(['West', 'Ridge Road', 'East']);
    expect(findWarning(detour, 'closure_avoided').message).toContain(
      `Gorge Road was reported closed on ${formatDate(getPastDate(90))}`,
    );

    await addReport('Gorge Road', 'open', 1);
    const direct = await getRoute(stops);
    expect(listNames(direct)).toEqual(['West', 'Gorge Road', 'East']);
    expect(direct).toMatchObject({ warnings: [], unreportedM: 0 });
  });

  test('avoids a closed detour too, and plans through a closure that is allowed', async () => {
    await addReport('Gorge Road', 'closed', 2);
    await addReport('Ridge Road', 'closed', 2);
    const detour = await getRoute(stops);
    expect(listNames(detour)).toContain('Plains Road');

    const route = await getRoute(stops, { allowedClosureIds: [detour.warnings[0].trackId] });
    expect(listNames(route)).toContain('Gorge Road');
    expect(route.warnings.map(({ code }) => code)).toEqual(['closure_ignored']);
  });

  test.each([
    ['a destination on', '-2,0 1,0'],
    ['a start on', '19,0 22,0'],
    ['both stops on', '1,0 2,0'],
    ['a destination behind', '-2,0 10,-3'],
  ])('refuses %s a closed track, unless the closure is allowed', async (_description, points) => {
    await addReport('Gorge Road', 'closed', 2);
    const refusal = await getRefusal(NETWORKS.reports(points));
    expect(refusal).toMatchObject({ code: 'route_closed', stopIndex: 1 });
    expect(refusal.message).toContain(`Gorge Road was reported closed on ${formatDate(getPastDate(2))}`);

    const route = await getRoute(NETWORKS.reports(points), { allowedClosureIds: refusal.closedTrackIds });
    expect(route.warnings[0].code).toBe('closure_ignored');
  });

  test('reaches the junctions at both ends of a closed track', async () => {
    await addReport('Gorge Road', 'closed', 2);
    expect(listNames(await getRoute(NETWORKS.reports('0.05,0 20,0')))).toEqual(['Ridge Road']);
  });

  test('dates a caution, and counts an out-of-date report as none', async () => {
    await addReport('Gorge Road', 'caution', 40, 'Washouts.');
    const route = await getRoute(stops);
    expect(findWarning(route, 'caution')).toMatchObject({
      title: 'Caution on Gorge Road',
      message: `Reported on ${formatDate(getPastDate(40))}: “Washouts.” Condition may be out of date.`,
    });
    expect(route.unreportedM).toBe(route.unsealedM);
  });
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

  test('times a ferry by its duration tag, and never ends on one', async () => {
    const route = await getRoute(NETWORKS.ferry('0,0 25,0'));
    expect(route.segments[1]).toMatchObject({ isFerry: true, durationS: expect.closeTo(2700, -2) });
    expect(findWarning(route, 'ferry').message).toContain('Strait Ferry');
    expect(listNames(await getRoute(NETWORKS.ferry('0,0 9,0')))).toEqual(['Mainland']);
  });
});

describe('unusual requests', () => {
  test.each(['5,0 5,0', '5,0 5.001,0', '5,0 5.004,0'])('routes the coincident stops %s', async (points) => {
    const route = await getRoute(NETWORKS.desert(points));
    expect(route.distanceM).toBeLessThan(5);
    expect(route.geometry.coordinates).toHaveLength(2);
  });

  test.each([
    [-50, 120],
    [0, 0],
    [-90, 180],
  ])('names a stop at %d,%d that is far from any road', async (lat, lon) => {
    const refusal = await getRefusal([...NETWORKS.desert('0,0 9,0'), { lat, lon, label: 'Ocean' }]);
    expect(refusal).toMatchObject({
      code: 'no_route',
      stopIndex: 2,
      message: expect.stringContaining('stop 3 (Ocean)'),
    });
  });

  test('names a stop on an island that no ferry reaches', async () => {
    const refusal = await getRefusal([...NETWORKS.ferry('0,0'), ...NETWORKS.reports('0,0')]);
    expect(refusal).toMatchObject({ code: 'no_route', stopIndex: 0 });
  });

  test('routes 50 stops, and names the limits of 50 stops and 25,000 km', async () => {
    const repeatStops = (stops, count) => Array.from({ length: count }, (_value, index) => stops[index % 2]);
    expect((await getRoute(repeatStops(NETWORKS.desert('0,0 86,0'), 50))).distanceM).toBeCloseTo(
      49 * 86_000,
      -4,
    );
    expect((await getRefusal(repeatStops(NETWORKS.desert('0,0 86,0'), 51), {}, 400)).message).toContain(
      '50 stops',
    );
    expect((await getRefusal(repeatStops(NETWORKS.desert('86,0 450,-50'), 50))).message).toContain(
      '25,000 km',
    );
  });

  test.each([{ profile: 'walking' }, { departureDate: '2027-02-30' }, { stops: [{ lat: -30, lon: 130 }] }])(
    'refuses %j',
    async (options) => {
      expect(await getRefusal(NETWORKS.desert('0,0 9,0'), options, 400)).toMatchObject({
        code: 'invalid_request',
      });
    },
  );

  test('answers 429 beyond the queue limit, then recovers', async () => {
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
  expect(await getRefusal(stops)).toMatchObject({ code: 'no_route' });
});
