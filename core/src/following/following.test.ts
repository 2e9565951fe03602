import { expect, test } from 'vitest';
import { offsetPoint, toPosition } from '../geo/distance';
import { createPlanOptions, createStop } from '../routing/plan';
import { createPlanCourse, createTrackCourse, reverseCourse } from './course';
import { indexCourse, locateFuelStops } from './course-index';
import { createCourseMatcher } from './matcher';
import { computeProgress } from './progress';

const START = { lat: -31, lon: 138 };
const getPoint = (northM, eastM = 0) => offsetPoint(offsetPoint(START, northM, 0), eastM, 90);
const listSteps = (fromM, toM, stepM = 50) =>
  Array.from(
    { length: Math.abs(toM - fromM) / stepM + 1 },
    (_value, index) => fromM + Math.sign(toM - fromM) * index * stepM,
  );
const createLine = (fromM, toM) => listSteps(fromM, toM, 500).map((northM) => toPosition(getPoint(northM)));
const closeToM = (distanceM) => expect.closeTo(distanceM, -2);

/** 20 km north to a camp and back along the same road, at 72 km/h, with fuel 5 km from the start. */
function createOutAndBackCourse() {
  const stops = [
    createStop('home', START),
    createStop('poi', getPoint(20_000), 'Camp'),
    createStop('home', START),
  ];
  const legs = [0, 1].map((legIndex) => ({
    legIndex,
    distanceM: 20_000,
    durationS: 1_000,
    startGapM: 0,
    endGapM: 0,
    startIndex: legIndex * 40,
    endIndex: legIndex * 40 + 40,
  }));
  const services = [5_000, 35_000].map((routeDistanceM) => ({
    ...getPoint(5_000),
    name: 'Roadhouse',
    category: 'fuel',
    routeDistanceM,
  }));
  const coordinates = [...createLine(0, 20_000), ...createLine(19_500, 0)];
  return createPlanCourse({
    ...createPlanOptions(stops),
    route: { legs, segments: legs, services, geometry: { coordinates } },
  });
}

function createDriver(course, initialAlongM = 0) {
  const matchFix = createCourseMatcher(course, initialAlongM);
  function moveTo(northM, eastM = 0) {
    const fix = { ...getPoint(northM, eastM), accuracyM: 5 };
    return computeProgress(course, matchFix(fix), fix);
  }
  // The sine terms are 8 m of GPS error on each axis.
  const driveBetween = (fromM, toM) =>
    listSteps(fromM, toM).map((northM) => moveTo(northM + 8 * Math.sin(northM), 8 * Math.sin(northM * 3)));
  return { moveTo, driveBetween };
}

test('counts down an out-and-back route and arrives only at its end', async () => {
  const { driveBetween } = createDriver(await createOutAndBackCourse());
  const samples = [...driveBetween(0, 20_000), ...driveBetween(19_950, 0)];
  samples.forEach(({ remainingM }, index) =>
    expect(Math.abs(remainingM - (40_000 - index * 50))).toBeLessThan(120),
  );
  expect(samples[200]).toMatchObject({
    remainingS: expect.closeTo(1_500, -1),
    nextStop: { name: 'Camp', distanceM: closeToM(10_000) },
    fuelAhead: { distanceM: closeToM(25_000) },
    fuelBehind: { distanceM: closeToM(5_000) },
  });
  expect(samples[600].nextStop.name).toBe('Home');
  expect(samples.findIndex((sample) => sample.hasArrived)).toBeGreaterThanOrEqual(799);
  expect(samples.some((sample) => sample.offRoute)).toBe(false);
});

test('stays on the outward leg after reversing 200 m, and moves to the return leg after an early U-turn', async () => {
  const { driveBetween } = createDriver(await createOutAndBackCourse());
  driveBetween(0, 8_000);
  expect(driveBetween(8_000, 7_800).at(-1).remainingM).toEqual(closeToM(32_200));
  expect(driveBetween(7_800, 7_000).at(-1).remainingM).toEqual(closeToM(7_000));
  expect(driveBetween(7_000, 8_000).at(-1).remainingM).toEqual(closeToM(32_000));
});

test.each([
  [9_900, 30_000],
  [29_900, 10_000],
  [18_000, 10_000],
])('resumes at the 10 km mark from saved progress of %d m with %d m left', async (savedAlongM, expectedM) => {
  expect(createDriver(await createOutAndBackCourse(), savedAlongM).moveTo(10_000).remainingM).toEqual(
    closeToM(expectedM),
  );
});

test('reports the way back from 150 m off the route until within 80 m', async () => {
  const { moveTo } = createDriver(await createOutAndBackCourse());
  expect(moveTo(1_000, 120).offRoute).toBeNull();
  expect(moveTo(1_000, 400).offRoute).toEqual({
    distanceM: closeToM(400),
    bearingDeg: expect.closeTo(270, 0),
  });
  expect(moveTo(1_000, 120).offRoute).not.toBeNull();
  expect(moveTo(1_000, 40)).toMatchObject({ offRoute: null, remainingM: closeToM(39_000) });
});

test('gives an unrouted leg a direct distance and bearing, no time and no off-route notice', async () => {
  const course = await createPlanCourse({
    ...createPlanOptions([createStop('location', START), createStop('point', getPoint(10_000))]),
    route: null,
  });
  const { moveTo } = createDriver(course);
  expect(moveTo(10_000, 3_000)).toMatchObject({
    remainingM: closeToM(3_000),
    directBearingDeg: expect.closeTo(270, 0),
    remainingS: null,
    offRoute: null,
    hasArrived: false,
  });
  expect(moveTo(10_000, 20).hasArrived).toBe(true);
});

test('follows a recorded track in reverse, with its fuel and its pause', async () => {
  const course = await createTrackCourse([createLine(0, 10_000), createLine(12_000, 30_000)], 0.1);
  const fuelStops = locateFuelStops(course, [
    { ...getPoint(4_000, 500), name: 'Store' },
    { ...getPoint(15_000, 9_000), name: 'Distant' },
  ]);
  expect(createDriver(reverseCourse({ ...course, fuelStops })).moveTo(20_000)).toMatchObject({
    remainingM: closeToM(20_000),
    remainingS: expect.closeTo(1_800, -1),
    unroutedM: closeToM(2_000),
    nextStop: { name: 'Start of track' },
    fuelAhead: { name: 'Store', distanceM: closeToM(16_000) },
    fuelBehind: null,
  });
});

test('arrives at once when every stop is the same place', async () => {
  const course = await createPlanCourse({
    ...createPlanOptions([createStop('home', START), createStop('home', START)]),
    route: null,
  });
  expect(createDriver(course).moveTo(0)).toMatchObject({ remainingM: closeToM(0), hasArrived: true });
});

test('considers only nearby edges of a 100,000-vertex course', async () => {
  const line = Array.from({ length: 100_000 }, (_value, index) => [
    120 + index * 0.0002,
    -25 + Math.sin(index / 50) * 0.01,
  ]);
  const projections = indexCourse(await createTrackCourse([line], 0)).listNearest(
    { lon: line[70_000][0], lat: line[70_000][1] },
    50,
  );
  expect(projections.length).toBeLessThan(20);
  expect(projections.map(({ edgeIndex }) => edgeIndex)).toContain(70_000);
});
