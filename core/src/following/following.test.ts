import { expect, test } from 'vitest';
import { offsetPoint, toPosition } from '../geo/distance';
import { createPlanOptions, createStop } from '../routing/plan';
import { listHazardsAhead, listServicesByHeading } from './ahead';
import { reverseCourse } from './course';
import { getCourseIndex, locateServices } from './course-index';
import { createPlanCourse, createTrackCourse } from './create-course';
import { listMappedHazards } from './hazards';
import { CourseMatcher, matcherStateSchema } from './matcher';
import { computeProgress, estimateArrival } from './progress';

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
    offsetM: 0,
    routeDistanceM,
  }));
  const coordinates = [...createLine(0, 20_000), ...createLine(19_500, 0)];
  return createPlanCourse({
    ...createPlanOptions(stops),
    route: { legs, segments: legs, services, warnings: [], geometry: { coordinates } },
  });
}

function createDriver(course, initialAlongM = 0) {
  const matcher = new CourseMatcher(course, matcherStateSchema.parse({ alongM: initialAlongM }));
  let t = 0;
  function moveTo(northM, eastM = 0, elapsedS = 2.5) {
    const fix = { ...getPoint(northM, eastM), accuracyM: 5, t: (t += elapsedS * 1000) };
    return computeProgress(course, matcher.matchFix(fix), fix);
  }
  // The sine terms are 8 m of GPS error on each axis.
  const driveBetween = (fromM, toM) =>
    listSteps(fromM, toM).map((northM) => moveTo(northM + 8 * Math.sin(northM), 8 * Math.sin(northM * 3)));
  return { moveTo, driveBetween };
}

test('decreases remainingM along an out-and-back route and sets hasArrived only at its end', async () => {
  const { driveBetween } = createDriver(await createOutAndBackCourse());
  const samples = [...driveBetween(0, 20_000), ...driveBetween(19_950, 0)];
  samples.forEach(({ destination }, index) =>
    expect(Math.abs(destination.distanceM - (40_000 - index * 50))).toBeLessThan(120),
  );
  expect(samples[200]).toMatchObject({
    destination: { durationS: expect.closeTo(1_500, -1) },
    nextStop: { stop: { label: 'Camp' }, distanceM: closeToM(10_000) },
    fuelAhead: { distanceM: closeToM(25_000) },
    fuelBehind: { distanceM: closeToM(5_000) },
  });
  expect(samples[600].nextStop.stop.label).toBe('Home');
  expect(samples.findIndex((sample) => sample.hasArrived)).toBeGreaterThanOrEqual(799);
  expect(samples.some((sample) => sample.offRoute)).toBe(false);
});

test('keeps the next stop after an observed U-turn, and reports the wrong direction from 500 m', async () => {
  const { driveBetween } = createDriver(await createOutAndBackCourse());
  driveBetween(0, 8_000);
  expect(driveBetween(8_000, 7_800).at(-1).isWrongWay).toBe(false);
  expect(driveBetween(7_800, 3_000).at(-1)).toMatchObject({
    isWrongWay: true,
    nextStop: { distanceM: closeToM(17_000) },
  });
  expect(driveBetween(3_000, 3_400).at(-1).isWrongWay).toBe(false);
});

test.each([
  [3_600, 'Home'],
  [60, 'Camp'],
])(
  'driving towards the start after %d s without fixes makes %s the next stop',
  async (elapsedS, expectedLabel) => {
    const { driveBetween, moveTo } = createDriver(await createOutAndBackCourse());
    driveBetween(0, 8_000);
    moveTo(9_000, 0, elapsedS);
    expect(driveBetween(9_000, 8_000).at(-1).nextStop.stop.label).toBe(expectedLabel);
  },
);

test('includes the return distance to the course from 13.6 km beyond the destination', async () => {
  const { moveTo } = createDriver(await createTrackCourse([createLine(0, 10_000)], 0.1));
  expect(moveTo(10_000).hasArrived).toBe(true);
  expect(moveTo(23_600)).toMatchObject({ hasArrived: false, destination: { distanceM: closeToM(13_600) } });
});

test('keeps an unrouted stop next on a road that is nearer to a later leg', async () => {
  const stops = [START, getPoint(20_000), getPoint(0, 6_000)].map((point, index) =>
    createStop('point', point, `Stop ${index}`),
  );
  const { moveTo } = createDriver(await createPlanCourse({ ...createPlanOptions(stops), route: null }));
  for (const northM of listSteps(0, 19_500))
    expect(moveTo(northM, 5_000 * Math.sin((northM / 20_000) * Math.PI)).nextStop.stop.label).toBe('Stop 1');
  expect(moveTo(20_000).nextStop.stop.label).toBe('Stop 2');
});

test('does not end a recorded loop after 800 m backwards along its last road', async () => {
  const corners = [
    [0, 0],
    [20_000, 0],
    [20_000, 20_000],
    [0, 20_000],
    [0, 0],
  ];
  const { moveTo } = createDriver(
    await createTrackCourse([corners.map((corner) => toPosition(getPoint(...corner)))], 0.1),
  );
  for (const eastM of [...listSteps(0, 800), ...listSteps(800, 0)])
    expect(moveTo(0, eastM).destination.distanceM).toBeGreaterThan(79_000);
});

test.each([
  [3_600, false],
  [7_200, true],
])('leaving at 16:00 on 1 July for %d s arrives after dark: %s', (durationS, expected) => {
  expect(estimateArrival(START, durationS, Date.parse('2027-07-01T16:00+09:30')).isAfterDark).toBe(expected);
});

test('lists a distant camp in the direction of travel before nearer ones beside and behind', () => {
  const camps = Object.entries({ Behind: [-1_000, 0], Beside: [0, 2_000], Ahead: [30_000, 5_000] }).map(
    ([name, offsets]) => ({
      ...getPoint(...offsets),
      name,
      category: 'campsite',
    }),
  );
  expect(listServicesByHeading(START, 0, camps).map(({ service }) => service.name)).toEqual([
    'Ahead',
    'Behind',
    'Beside',
  ]);
});

test.each([
  [9_900, 30_000],
  [29_900, 10_000],
])('resumes at the 10 km mark from saved progress of %d m with %d m left', async (savedAlongM, expectedM) => {
  expect(
    createDriver(await createOutAndBackCourse(), savedAlongM).moveTo(10_000).destination.distanceM,
  ).toEqual(closeToM(expectedM));
});

test('sets offRoute from an offset of 150 m until the offset is under 80 m', async () => {
  const { moveTo } = createDriver(await createOutAndBackCourse());
  expect(moveTo(1_000, 120).offRoute).toBeNull();
  expect(moveTo(1_000, 400).offRoute).toEqual({
    distanceM: closeToM(400),
    bearingDeg: expect.closeTo(270, 0),
  });
  expect(moveTo(1_000, 120).offRoute).not.toBeNull();
  expect(moveTo(1_000, 40)).toMatchObject({ offRoute: null, destination: { distanceM: closeToM(39_000) } });
});

test('gives an unrouted leg a direct distance and bearing, no time and no off-route notice', async () => {
  const course = await createPlanCourse({
    ...createPlanOptions([createStop('location', START), createStop('point', getPoint(10_000))]),
    route: null,
  });
  const { moveTo } = createDriver(course);
  expect(moveTo(10_000, 3_000)).toMatchObject({
    destination: { distanceM: closeToM(3_000), durationS: null },
    directBearingDeg: expect.closeTo(270, 0),
    offRoute: null,
    hasArrived: false,
  });
  expect(moveTo(10_000, 20).hasArrived).toBe(true);
});

test('follows a recorded track in reverse, with its fuel and its pause', async () => {
  const course = await createTrackCourse([createLine(0, 10_000), createLine(12_000, 30_000)], 0.1);
  const services = locateServices(
    course,
    [
      { ...getPoint(4_000, 500), name: 'Store', category: 'fuel' },
      { ...getPoint(15_000, 9_000), name: 'Distant', category: 'fuel' },
    ],
    3_000,
  );
  expect(createDriver(reverseCourse({ ...course, services })).moveTo(20_000)).toMatchObject({
    destination: { distanceM: closeToM(20_000), durationS: expect.closeTo(2_040, -1) },
    unroutedM: closeToM(2_000),
    nextStop: { stop: { label: 'Start of track' } },
    fuelAhead: { name: 'Store', distanceM: closeToM(16_500) },
    fuelBehind: null,
  });
});

test('sets hasArrived immediately when all stops have the same position', async () => {
  const course = await createPlanCourse({
    ...createPlanOptions([createStop('home', START), createStop('home', START)]),
    route: null,
  });
  expect(createDriver(course).moveTo(0)).toMatchObject({
    destination: { distanceM: closeToM(0) },
    hasArrived: true,
  });
});

test('considers only nearby edges of a 100,000-vertex course', async () => {
  const line = Array.from({ length: 100_000 }, (_value, index) => [
    120 + index * 0.0002,
    -25 + Math.sin(index / 50) * 0.01,
  ]);
  const projections = getCourseIndex(await createTrackCourse([line], 0)).listNearest(
    { lon: line[70_000][0], lat: line[70_000][1] },
    50,
    { startM: 0, endM: Infinity },
  );
  expect(projections.length).toBeLessThan(20);
  expect(projections.map(({ edgeIndex }) => edgeIndex)).toContain(70_000);
});

test('labels a night without a camp by its day', async () => {
  const [first, second] = [5_000, 10_000].map((northM) => ({
    ...createStop('point', getPoint(northM), 'No camp found'),
    nightCount: 1,
  }));
  const stops = [createStop('home', START), first, second, createStop('poi', getPoint(20_000), 'Camp')];
  const course = await createPlanCourse({ ...createPlanOptions(stops), route: null });
  expect(course.stops.map(({ label }) => label)).toEqual(['Home', 'End of day 1', 'End of day 2', 'Camp']);
});

test('a permit road that is being driven does not hide the 4WD track on it', async () => {
  const createSpan = (code, startM, endM) => ({ startM, endM, warning: { code } });
  const course = {
    ...(await createOutAndBackCourse()),
    roads: [],
    warnings: [createSpan('permit_required', 0, 15_000), createSpan('four_wheel_drive', 9_000, 12_000)],
  };
  const hazards = listHazardsAhead(course, createDriver(course).moveTo(1_000), listMappedHazards(course, 0));
  expect(hazards.map(({ hazard }) => hazard.title)).toEqual(['Permit required', '4WD track']);
});
