import { DAY_MS, formatDate, formatIsoDate } from '@saltbush/core/format/dates';
import { afterEach, beforeAll, describe, expect, test } from 'vitest';
import { addApprovedReport } from '../../../dev/seed/conditions/approved-report';
import { NETWORKS } from './testing/fixture-networks';
import {
  findWarning,
  getRouteError,
  getRoute,
  listNames,
  server,
  startFixtureServer,
  WEST_TO_EAST,
} from './testing/fixture-server';

beforeAll(startFixtureServer);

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

test.each([
  [
    '0,0 400,0',
    '2027-11-30',
    'May close before you get through',
    /15 March each year\. That starts 1 day after you leave/,
  ],
  ['0,0 400,0', '2027-11-29', 'Seasonal closure', /15 March each year\.$/],
  [
    '0,0 400,0 0,0',
    '2027-11-29',
    'May close before you get through',
    /2 days after you leave, and it takes 9 h/,
  ],
])('route %s departing %s warns "%s"', async (points, departureDate, title, expectedMessage) => {
  const { warnings } = await getRoute(NETWORKS.twoTowns(points), { departureDate });
  expect(warnings).toMatchObject([
    { code: 'seasonal_closure', title, message: expect.stringMatching(expectedMessage) },
  ]);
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

describe('reported conditions', () => {
  const stops = NETWORKS.reports(WEST_TO_EAST);
  const getPastDate = (dayCount) => formatIsoDate(Date.now() - dayCount * DAY_MS);
  const addReport = (trackName, condition, ageDays, note) =>
    addApprovedReport(server.context, { trackName, condition, observedOn: getPastDate(ageDays), note });
  afterEach(() => server.context.database.deleteFrom('conditionReports').execute());

  test('avoids a closed track immediately, regardless of report age, until it is reported open', async () => {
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

  test('avoids a closed detour too, and routes through a closure in allowedClosureIds', async () => {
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
  ])('rejects %s a closed track, unless the closure is allowed', async (_description, points) => {
    await addReport('Gorge Road', 'closed', 2);
    const routeError = await getRouteError(NETWORKS.reports(points));
    expect(routeError).toMatchObject({ code: 'route_closed', stopIndex: 1 });
    expect(routeError.message).toContain(`Gorge Road was reported closed on ${formatDate(getPastDate(2))}`);

    const route = await getRoute(NETWORKS.reports(points), { allowedClosureIds: routeError.closedTrackIds });
    expect(route.warnings[0].code).toBe('closure_ignored');
  });

  test('reaches the junctions at both ends of a closed track', async () => {
    await addReport('Gorge Road', 'closed', 2);
    expect(listNames(await getRoute(NETWORKS.reports('0.05,0 20,0')))).toEqual(['Ridge Road']);
  });

  test('includes the date of a caution, and treats an out-of-date report as unreported', async () => {
    await addReport('Gorge Road', 'caution', 40, 'Washouts.');
    const route = await getRoute(stops);
    expect(findWarning(route, 'caution')).toMatchObject({
      title: 'Caution on Gorge Road',
      message: `Reported on ${formatDate(getPastDate(40))}: “Washouts.” Condition may be out of date.`,
    });
    expect(route.unreportedM).toBe(route.unsealedM);
  });
});
