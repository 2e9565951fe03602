import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { LIMITS } from '../api/limits';
import { findLongestElevationRun } from './elevation';
import { describeFuelGap, findLongestFuelGap, listUnsoldFuelTypes } from './fuel';
import { createPlanOptions, createStop, decodePlan, encodePlan } from './plan';
import { getPlanLine, getPlanParts } from './plan-lines';
import { describeLegs, suggestTripName } from './plan-text';
import { listUnsealedRuns } from './segments';
import {
  findMinCostInsertionIndex,
  findLegIndexAt,
  listStopRows,
  moveStop,
  removeStop,
  renameLocationStops,
} from './stop-list';

const HOME = createStop('home', { lat: -32, lon: 138 });
const TOWN = createStop('town', { lat: -31, lon: 138 }, 'Blinman');
const CAMP = createStop('poi', { lat: -30, lon: 138 }, 'Creek Camp', 'n1');

const createSegment = (surface, distanceM, startIndex = 0) => ({
  legIndex: 0,
  surface,
  distanceM,
  startIndex,
  endIndex: startIndex + 1,
});

/** From HOME to 11 km short of TOWN. */
const ROUTE = {
  distanceM: 100_000,
  durationS: 5400,
  unsealedM: 45_000,
  geometry: {
    type: 'LineString',
    coordinates: [
      [138, -32],
      [138, -31.5],
      [138, -31.1],
    ],
  },
  legs: [
    {
      distanceM: 100_000,
      durationS: 5400,
      unsealedM: 45_000,
      startGapM: 0,
      endGapM: 11_120,
      startIndex: 0,
      endIndex: 2,
    },
  ],
  segments: [createSegment('sealed', 55_000, 0), createSegment('unsealed', 45_000, 1)],
  warnings: [],
  services: [],
  elevationProfile: [],
  unreportedM: 45_000,
};

describe('consecutive shaping points', () => {
  const points = [-31.8, -31.6, -31.4].map((lat) => ({
    ...createStop('place', { lat, lon: 138 }, 'Ridge Track'),
    isShapingPoint: true,
  }));
  const stops = [HOME, ...points, TOWN, CAMP];
  const listRanges = (expandedPoints) =>
    listStopRows(stops, expandedPoints).map(({ firstIndex, lastIndex }) => `${firstIndex}-${lastIndex}`);

  test('share one row until they are expanded', () => {
    expect(listRanges()).toEqual(['0-0', '1-3', '4-4', '5-5']);
    expect(listRanges(points)).toEqual(['0-0', '1-1', '2-2', '3-3', '4-4', '5-5']);
  });

  test('add their legs to the totals of the next stop', () => {
    expect(describeLegs({ stops, route: { ...ROUTE, legs: Array(5).fill(ROUTE.legs[0]) } })).toEqual([
      'At km 100',
      'At km 200',
      'At km 300',
      '400 km · 6 h · 180 km unsealed',
      '100 km · 1 h 30 min · 45.0 km unsealed',
    ]);
  });
});

describe('a plan', () => {
  const plan = { ...createPlanOptions([HOME, TOWN, CAMP]), route: ROUTE };

  test.each([ROUTE, null])('round-trips through encodePlan and decodePlan (%#)', (route) => {
    expect(decodePlan(encodePlan({ ...plan, route }))).toEqual({ ...plan, route });
  });

  test('has a distance but no time without a route', () => {
    expect(encodePlan({ ...plan, route: null })).toMatchObject({
      distanceM: 222_390,
      durationS: null,
      unsealedM: null,
    });
  });

  test('draws the gap to a stop, and a leg beyond the route, as unrouted', () => {
    expect(getPlanParts(plan).map(({ segment }) => segment?.surface)).toEqual([
      'sealed',
      'unsealed',
      undefined,
      undefined,
    ]);
    expect(getPlanLine(plan).map(([, lat]) => lat)).toEqual([-32, -31.5, -31.1, -31, -30]);
    expect(describeLegs(plan)).toEqual([
      '100 km · 1 h 30 min · 45.0 km unsealed',
      '111 km · 0° N · unrouted',
    ]);
  });

  test('keeps an unrouted leg before a routed one in travel order, and in the fuel gap', () => {
    const emptyLeg = { distanceM: 0, durationS: 0, startIndex: 0, endIndex: 0, isUnrouted: true };
    const segments = ROUTE.segments.map((segment) => ({ ...segment, legIndex: 1 }));
    const partial = {
      stops: [CAMP, HOME, TOWN],
      route: { ...ROUTE, legs: [emptyLeg, ...ROUTE.legs], segments },
    };
    expect(getPlanLine(partial).map(([, lat]) => lat)).toEqual([-30, -32, -31.5, -31.1, -31]);
    expect(describeLegs(partial)).toEqual([
      '222 km · 180° S · unrouted',
      '100 km · 1 h 30 min · 45.0 km unsealed',
    ]);
    expect(findLongestFuelGap(partial.stops, partial.route).distanceM).toBeCloseTo(2 * 322_390, -1);
  });

  test('keeps 25,000 km with a vertex every 50 m within half of the request limit', () => {
    const coordinates = Array.from({ length: 500_000 }, (_value, index) => [
      135 + 15 * Math.cos(index / 30_000),
      -25 + 15 * Math.sin(index / 30_000),
    ]);
    const record = encodePlan({
      ...plan,
      route: { ...ROUTE, geometry: { type: 'LineString', coordinates } },
    });
    expect(JSON.stringify(record).length).toBeLessThan(LIMITS.jsonRequestBytes / 2);
  });
});

test.each([
  [[HOME, CAMP], [10, 90], 80, 'From Fuel 10 to Fuel 90.'],
  [[HOME, CAMP], [10, 60], 80, 'From Fuel 60 to the end and back.'],
  [[HOME, TOWN], [70, 100], 70, 'From the start to Fuel 70.'],
  [[CAMP, HOME], [10, 30], 70, 'From Fuel 30 to the end.'],
  [[TOWN, TOWN], [], 100, 'No fuel is mapped on this route.'],
  [[HOME, CAMP], [], 200, 'No fuel is mapped on this route, so this counts the drive back.'],
])('finds the longest fuel gap of a 100 km route (%#)', (stops, fuelKilometres, expectedKm, expectedText) => {
  const services = fuelKilometres.map((km) => ({
    category: 'fuel',
    name: `Fuel ${km}`,
    routeDistanceM: km * 1000,
    offsetM: 0,
  }));
  const gap = findLongestFuelGap(stops, {
    ...ROUTE,
    services: [...services, { category: 'water', routeDistanceM: 95_000, offsetM: 0 }],
  });
  expect([gap.distanceM / 1000, describeFuelGap(gap)]).toEqual([expectedKm, expectedText]);
});

test.each([
  [{ diesel: false }, 'diesel', 100],
  [{ diesel: false }, 'petrol', 50],
  [{ diesel: false }, null, 50],
  [{}, 'diesel', 50],
  [{ unleaded91: false }, 'petrol', 100],
  [{ unleaded91: false, premium95: true }, 'petrol', 50],
])(
  'a halfway station with fuels %j leaves a %s vehicle a gap of %i km',
  (fuelTypes, fuelType, expectedKm) => {
    const unsoldFuelTypes = listUnsoldFuelTypes(fuelTypes);
    const services = [{ category: 'fuel', routeDistanceM: 50_000, offsetM: 0, unsoldFuelTypes }];
    expect(findLongestFuelGap([CAMP, HOME], { ...ROUTE, services }, fuelType).distanceM).toBe(
      expectedKm * 1000,
    );
  },
);

test('the first unsealed run excludes runs under 1 km', () => {
  const segments = [
    createSegment('unsealed', 80),
    createSegment('sealed', 9000),
    createSegment('unsealed', 700),
    createSegment('4wd', 700),
  ];
  expect(listUnsealedRuns(segments)).toMatchObject([{ routeDistanceM: 9080, distanceM: 1400 }]);
  expect(listUnsealedRuns(segments.slice(0, 2))).toMatchObject([{ routeDistanceM: 0 }]);
});

test('an elevation chart covers the longest part without missing heights', () => {
  const profile = [5, 6, null, 7, 8, 9, null].map((elevationM, index) => ({
    distanceM: index * 100,
    elevationM,
  }));
  expect(findLongestElevationRun(profile)).toMatchObject({
    startM: 300,
    endM: 500,
    samples: [{ distanceM: 0, elevationM: 7 }, {}, {}],
  });
  expect(findLongestElevationRun(profile.slice(1, 3))).toBeNull();
});

describe('the stop list', () => {
  test('moving a stop there and back restores the order', () => {
    const stops = [HOME, TOWN, CAMP, null];
    fc.assert(
      fc.property(fc.nat(3), fc.nat(3), (from, to) => {
        expect(moveStop(stops, from, to)[to]).toBe(stops[from]);
        expect(moveStop(moveStop(stops, from, to), to, from)).toEqual(stops);
      }),
      { seed: 1 },
    );
  });

  test('keeps a start and a destination row when a stop is removed', () => {
    expect(removeStop([HOME, TOWN, CAMP], 0)).toEqual([TOWN, CAMP]);
    expect(removeStop([TOWN, CAMP], 0)).toEqual([null, CAMP]);
  });

  test('inserts a stop into the leg that passes it', () => {
    expect(findMinCostInsertionIndex([HOME, TOWN, CAMP], { lat: -30.4, lon: 138.1 })).toBe(2);
    const legs = [{ distanceM: 100 }, { distanceM: 100 }];
    expect([0, 100, 101, 201].map((distanceM) => findLegIndexAt(legs, distanceM))).toEqual([0, 0, 1, 1]);
  });

  test('a saved plan has no "Current location"', () => {
    const stops = renameLocationStops([createStop('location', HOME), createStop('location', TOWN), CAMP]);
    expect(stops.map(({ label }) => label)).toEqual(['Starting point', '-31.00000, 138.00000', 'Creek Camp']);
  });

  test('a suggested trip name contains no Home or address', () => {
    const address = createStop('address', { lat: -35, lon: 138.6 }, '12 King William Street');
    expect(
      [
        [TOWN, CAMP, TOWN],
        [address, CAMP, HOME],
        [HOME, address],
      ].map(suggestTripName),
    ).toEqual(['Creek Camp loop', 'Trip to Creek Camp', 'Planned trip']);
  });
});

test('describes a fuel gap with a generated station title in lower case, and a real name unchanged', () => {
  expect(describeFuelGap({ from: { name: 'Fuel in Wiluna' }, to: { name: 'Fuel Distributors' } })).toBe(
    'From the fuel in Wiluna to Fuel Distributors.',
  );
});

test('describes a gap that starts and ends at one station', () => {
  const station = { poiId: 'n1', name: 'Wilpena Pound Store' };
  expect(describeFuelGap({ from: station, to: station })).toBe('From Wilpena Pound Store and back to it.');
});
