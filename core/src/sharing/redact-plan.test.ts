import { expect, test } from 'vitest';
import { sharedPlanSchema } from '../api/sharing';
import { createBboxAround } from '../geo/bbox';
import { measureDistanceM, offsetPoint, toLatLon, toPosition } from '../geo/distance';
import { createPlanOptions, createStop, encodePlan } from '../routing/plan';
import { getPlanParts } from '../routing/plan-lines';
import { describeWarning } from '../routing/warning-text';
import { ZONE_RADIUS_M } from './privacy-zones';
import { redactPlan } from './redact-plan';
import { createSharedTrip } from './shared-trip';

const HOME = { lat: -34.9, lon: 138.6 };
const STEP_M = 200;
const DATE = '2027-01-05';
const getPoint = (distanceM) => offsetPoint(HOME, distanceM, 0);

function createSegment(name, trackId, startM, endM) {
  return {
    ...{ legIndex: 0, name, trackId, surface: '4wd', isSurfaceInferred: false, isFerry: false },
    ...{ distanceM: endM - startM, durationS: (endM - startM) / 10 },
    ...{ startIndex: startM / STEP_M, endIndex: endM / STEP_M },
  };
}

function createService(name, routeDistanceM, point = getPoint(routeDistanceM)) {
  return { ...point, poiId: 'n1', name, town: null, category: 'fuel', routeDistanceM, offsetM: 0 };
}

function createAvoidedClosure(roadName, trackId, distanceM) {
  const bbox = createBboxAround(getPoint(distanceM), 100);
  return { code: 'closure_avoided', routeDistanceM: 0, trackId, roadName, observedOn: DATE, bbox };
}

function listMessages({ stops, route }) {
  return route.warnings.map(
    (warning) => describeWarning(warning, { stops, nowMs: Date.parse(DATE) }).message,
  );
}

/** 20 km due north from HOME. */
const TOTALS = { distanceM: 20_000, durationS: 2_000, unsealedM: 20_000 };
const PLAN = {
  ...createPlanOptions([
    createStop('address', HOME, '12 Secret Street', 'n99'),
    createStop('town', getPoint(20_000), 'Gawler'),
  ]),
  allowedClosureIds: ['w1', 'w3'],
  route: {
    ...TOTALS,
    geometry: {
      type: 'LineString',
      coordinates: Array.from({ length: 101 }, (_value, index) => toPosition(getPoint(index * STEP_M))),
    },
    legs: [{ ...TOTALS, startGapM: 180, endGapM: 0, startIndex: 0, endIndex: 100 }],
    segments: [
      createSegment('Secret Street', 'w1', 0, 400),
      createSegment('Secret Avenue', 'w2', 400, 2_000),
      createSegment('Main North Road', 'w3', 2_000, 20_000),
    ],
    warnings: [
      createAvoidedClosure('Secret Lane', 'w9', 300),
      createAvoidedClosure('Gorge Road', 'w4', 9_000),
      { code: 'stop_outside_road_network', routeDistanceM: 0, stopIndex: 0, distanceM: 180 },
      { code: 'caution', routeDistanceM: 400, trackId: 'w2', roadName: 'Secret Avenue', observedOn: DATE },
      {
        code: 'caution',
        routeDistanceM: 2_000,
        trackId: 'w3',
        roadName: 'Main North Road',
        observedOn: DATE,
      },
      {
        ...{ code: 'permit_required', routeDistanceM: 0, distanceM: 20_000 },
        roads: [
          { name: 'Secret Street', routeDistanceM: 0, distanceM: 400 },
          { name: 'Secret Avenue', routeDistanceM: 400, distanceM: 1_600 },
          { name: 'Main North Road', routeDistanceM: 2_000, distanceM: 18_000 },
        ],
      },
      {
        ...{ code: 'water_crossing', kind: 'ford', routeDistanceM: 0, distanceM: 400 },
        roads: [{ name: 'Secret Street', routeDistanceM: 0, distanceM: 400, fordCount: 1 }],
      },
    ],
    services: [
      createService('Secret Fuel', 600),
      createService('Secret Depot', 0, offsetPoint(HOME, 1_900, 180)),
      createService('Roadhouse', 10_000),
    ],
    elevationProfile: Array.from({ length: 21 }, (_value, index) => ({
      distanceM: index * 1_000,
      elevationM: index,
    })),
    unreportedM: 20_000,
  },
};

function measureClearanceM(plan, centre) {
  const points = [...plan.stops, ...getPlanParts(plan).flatMap((part) => part.positions.map(toLatLon))];
  return Math.min(...points.map((point) => measureDistanceM(centre, point)));
}

test('removes every position, name, id and distance that lies in the zone', () => {
  const plan = redactPlan(PLAN, [HOME]);
  expect(JSON.stringify(sharedPlanSchema.parse(encodePlan(plan)))).not.toMatch(/Secret|n99|"w[129]"|20000/);
  expect(measureClearanceM(plan, HOME)).toBeGreaterThan(ZONE_RADIUS_M);
  expect(plan.stops.map(({ label }) => label)).toEqual(['Private location', 'Gawler']);
  expect(plan.route).toMatchObject({
    distanceM: 18_400,
    durationS: 1_840,
    legs: [{ distanceM: 18_400, startGapM: 0 }],
    services: [{ name: 'Roadhouse', routeDistanceM: 8_400 }],
  });
  expect(plan.route.elevationProfile[0]).toEqual({ distanceM: 0, elevationM: 2 });
});

test('keeps the visible part of each warning, positioned along the clipped route', () => {
  const plan = redactPlan(PLAN, [HOME]);
  expect(listMessages(plan)).toEqual([
    'This route goes around a closed road.',
    'Gorge Road was reported closed on 5 Jan 2027, so this route goes around it.',
    'Reported on 5 Jan 2027.',
    'Arrange a permit for Main North Road and unnamed roads before you go.',
  ]);
  expect(plan.route.warnings.slice(2)).toMatchObject([
    { routeDistanceM: 400 },
    { routeDistanceM: 0, distanceM: 18_400 },
  ]);
});

test('redacts the text-only warnings of release 1.0 and of unknown codes', () => {
  const warnings = [
    { code: 'closure_avoided', trackId: 'w9', title: 'Closure avoided', message: 'Secret Lane is closed.' },
    { code: 'caution', trackId: 'w2', title: 'Caution on Secret Avenue', message: 'Potholes.' },
    { code: 'caution', trackId: 'w3', title: 'Caution on Main North Road', message: 'Washouts.' },
    { code: 'permit_required', title: 'Permit required', message: 'Secret Street and Main North Road' },
    { code: 'bushfire', title: 'Bushfire', message: 'Near Secret Street.' },
  ];
  const plan = redactPlan({ ...PLAN, route: { ...PLAN.route, warnings } }, [HOME]);
  expect(JSON.stringify(plan.route.warnings)).not.toMatch(/Secret|"w[29]"/);
  expect(listMessages(plan)).toEqual([
    'This route goes around a closed road.',
    'Washouts.',
    'Part of this route needs a permit.',
    'There is a warning for part of this route. Check before you go.',
  ]);
});

test('drops the details of a point condition inside a zone, on a road that is visible elsewhere', () => {
  const warnings = [10_000, 18_000].map((routeDistanceM) => ({
    ...{ code: 'caution', trackId: 'w3', roadName: 'Main North Road', hazard: 'washout', observedOn: DATE },
    routeDistanceM,
    bbox: [...toPosition(getPoint(routeDistanceM)), ...toPosition(getPoint(routeDistanceM))],
  }));
  const plan = redactPlan({ ...PLAN, route: { ...PLAN.route, warnings } }, [getPoint(10_000)]);
  expect(plan.route.warnings.map(({ hazard }) => hazard)).toEqual([undefined, 'washout']);
});

test('cuts a route that passes through a zone, and keeps the name of a long road', () => {
  const centre = getPoint(10_000);
  const plan = redactPlan(PLAN, [centre]);
  expect(measureClearanceM(plan, centre)).toBeGreaterThan(ZONE_RADIUS_M);
  expect(plan.stops).toEqual(PLAN.stops);
  expect(plan.route.segments.slice(2)).toMatchObject([
    { name: 'Main North Road', distanceM: 6_400 },
    { name: 'Main North Road', distanceM: 8_400 },
  ]);
});

test('gives the same straight legs wherever in the zone the hidden stops are', () => {
  const [first, second] = [HOME, offsetPoint(HOME, 400, 70)].map((home) => {
    const points = [home, offsetPoint(home, 300, 10), getPoint(50_000), offsetPoint(HOME, 50_000, 90), home];
    return redactPlan(
      { ...createPlanOptions(points.map((point) => createStop('point', point))), route: null },
      [HOME],
    );
  });
  expect(first).toEqual(second);
  expect(first.stops).toHaveLength(4);
  expect(measureClearanceM(first, HOME)).toBeGreaterThan(ZONE_RADIUS_M);
});

test('returns a plan far from every zone unchanged, and null for one wholly inside', () => {
  expect(redactPlan(PLAN, [offsetPoint(HOME, 9_000, 90)])).toEqual(PLAN);
  const stops = [HOME, getPoint(900)].map((point) => createStop('point', point));
  expect(redactPlan({ ...createPlanOptions(stops), route: null }, [HOME])).toBeNull();
});

test('sends the title and message that a viewer of release 1.0 requires, made from the redacted warning', () => {
  const source = {
    trip: { name: 'Trip', notes: '', state: 'planned' },
    displayName: null,
    plan: encodePlan(PLAN),
    photos: [],
    waypoints: [],
    lineRecords: [],
    trackBlocks: [],
  };
  const { warnings } = createSharedTrip(source, [HOME]).plan.details;
  expect(warnings.map(({ message }) => message)).toEqual(listMessages(redactPlan(PLAN, [HOME])));
  expect(warnings.filter(({ title }) => !title)).toEqual([]);
  expect(JSON.stringify(warnings)).not.toMatch(/Secret/);
});
