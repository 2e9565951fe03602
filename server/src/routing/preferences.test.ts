import polyline from '@mapbox/polyline';
import { routeSchema } from '@saltbush/core/api/routing';
import { createPlanOptions, createStop, decodePlan, encodePlan } from '@saltbush/core/routing/plan';
import { exceedsRouteLimits } from '@saltbush/core/routing/vehicle-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { NETWORKS } from './testing/fixture-networks';
import {
  getRouteError,
  getRoute,
  listNames,
  startFixtureServer,
  WEST_TO_EAST,
} from './testing/fixture-server';

beforeAll(startFixtureServer);

const listCodes = (route) => route.warnings.map(({ code }) => code);

test.each([
  [{}, 'Hard'],
  [{ capability: 'modified_four_wheel_drive', towing: 'none' }, 'Hard'],
  [{ capability: 'four_wheel_drive' }, 'Unrated'],
  [{ capability: 'all_wheel_drive' }, 'Easy'],
  [{ capability: 'two_wheel_drive' }, 'Gravel'],
  [{ towing: 'camper' }, 'Unrated'],
  [{ towing: 'caravan' }, 'Gravel'],
])('offroad with vehicle %j takes %s', async (vehicle, expectedName) => {
  const route = await getRoute(NETWORKS.grades(WEST_TO_EAST), { profile: 'offroad', vehicle });
  expect(listNames(route)).toEqual(['West', expectedName, 'East']);
  expect(listCodes(route)).not.toContain('preference_unmet');
  expect(route.unratedM).toBe(['Unrated', 'Gravel'].includes(expectedName) ? route.unsealedM : 0);
});

test.each([
  [[], 'Punt'],
  [['ferry'], 'Causeway'],
  [['ferry', 'water_crossing'], 'Permit Road'],
  [['ferry', 'water_crossing', 'permit'], 'Highway'],
])('avoid %j takes %s', async (avoid, expectedName) => {
  expect(listNames(await getRoute(NETWORKS.crossings(WEST_TO_EAST), { avoid }))).toEqual([
    'West',
    expectedName,
    'East',
  ]);
});

test('avoid unsealed routes 124 km further for 2 km of gravel instead of 5, and warns first', async () => {
  const route = await getRoute(NETWORKS.grades('-2,0 27,0'), { profile: 'offroad', avoid: ['unsealed'] });
  expect(listNames(route)).toEqual(['West', 'Bitumen', 'East', 'Loop', 'Short Access']);
  expect(route.warnings[0]).toMatchObject({ code: 'preference_unmet', distanceM: expect.closeTo(2000, -1) });
});

describe('signed limits', () => {
  test.each([
    [{ heightM: 2.5, weightKg: 2000 }, 'Underpass'],
    [{ heightM: 2.6 }, 'Bridge'],
    [{ weightKg: 2001 }, 'Bridge'],
    [{ weightKg: 3001 }, 'Highway'],
    [{ towing: 'camper' }, 'Bridge'],
    [{ towing: 'caravan' }, 'Highway'],
  ])('vehicle %j takes %s', async (vehicle, expectedName) => {
    expect(listNames(await getRoute(NETWORKS.signedLimits(WEST_TO_EAST), { vehicle }))).toEqual([
      'West',
      expectedName,
      'East',
    ]);
  });

  test.each([
    [{ heightM: 2.1, weightKg: 2000 }, false],
    [{ heightM: 2.2 }, true],
    [{ weightKg: 2001 }, true],
    [{ towing: 'camper' }, true],
  ])('a plan that was saved without a vehicle has a limit for %j: %s', async (vehicle, isExpected) => {
    const stops = NETWORKS.signedLimits('-2,0 25,0').map((point) => createStop('point', point));
    const route = routeSchema.parse(await getRoute(stops));
    const saved = decodePlan(encodePlan({ ...createPlanOptions(stops), route }));
    expect(exceedsRouteLimits(saved.route, vehicle)).toBe(isExpected);
  });

  test('rejects a stop behind a 2.1 m height bar, and reaches one before it', async () => {
    const options = { vehicle: { heightM: 2.2 } };
    expect(await getRouteError(NETWORKS.signedLimits('21,0 25,0'), options)).toMatchObject({
      code: 'no_route',
      stopIndex: 1,
      message: expect.stringContaining('Car Park Road has a height'),
    });
    expect((await getRoute(NETWORKS.signedLimits('21,0 22.9,0'), options)).distanceM).toBeCloseTo(1900, -1);
  });
});

describe('stop options', () => {
  test('profile applies to the leg that ends at its stop', async () => {
    const [west, east] = NETWORKS.trackDetour(WEST_TO_EAST);
    const route = await getRoute([west, { ...east, profile: 'offroad' }, west]);
    expect(listNames(route)).toEqual(['West', 'Detour', 'East', 'East', 'Direct', 'West']);
  });

  test.each([
    [2, 'Direct'],
    [3, 'Detour'],
  ])(
    'nightCount %d from 28 November returns by %s past a closure from 1 December',
    async (nightCount, expectedName) => {
      const [west, east] = NETWORKS.seasonalRoad(WEST_TO_EAST);
      const route = await getRoute([west, { ...east, nightCount }, west], { departureDate: '2027-11-28' });
      expect(listNames(route)).toEqual(['West', 'Direct', 'East', 'East', expectedName, 'West']);
    },
  );
});

describe('an avoided stretch from km 4 to km 6', () => {
  const line = NETWORKS.unnamedRoad('4,0 6,0').map(({ lat, lon }) => [lat, lon]);
  const options = { avoidedStretches: [{ trackId: 'w999', polyline: polyline.encode(line) }] };

  test.each([
    [WEST_TO_EAST, ['West', 'Detour', 'East']],
    ['-2,0 3,0', ['West', null]],
    ['3,0 7,0', [null, 'Detour', null]],
  ])('routes %s by %j', async (points, expectedNames) => {
    const route = await getRoute(NETWORKS.unnamedRoad(points), options);
    expect([listNames(route), route.warnings]).toEqual([expectedNames, []]);
  });

  test('is used for the minimum distance to reach a stop on it', async () => {
    const route = await getRoute(NETWORKS.unnamedRoad('-2,0 5.5,0'), options);
    expect(listNames(route)).toEqual(['West', 'Detour', null]);
    expect(route.warnings).toMatchObject([{ kind: 'avoided_stretch', distanceM: expect.closeTo(500, -1) }]);
  });

  test.each(['', '?', '??', '~~~~~~~~~~~~~~~~~~~~?~~~~~~?_~~~~~?~~~~~~?'])(
    'ignores the polyline %j, which is on no road',
    async (encoded) => {
      const avoidedStretches = [{ trackId: 'w999', polyline: encoded }];
      expect(listNames(await getRoute(NETWORKS.unnamedRoad(WEST_TO_EAST), { avoidedStretches }))).toEqual([
        'West',
        null,
        'East',
      ]);
    },
  );
});
