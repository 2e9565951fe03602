import { listHazardsAhead, listNextOfEachKind, listServicesAlong } from '@saltbush/core/following/ahead';
import { getCoursePoint } from '@saltbush/core/following/course';
import { createPlanCourse } from '@saltbush/core/following/create-course';
import { listBlockageHazards, listMappedHazards } from '@saltbush/core/following/hazards';
import { listOneWayHazards } from '@saltbush/core/following/one-way';
import { containsPoint } from '@saltbush/core/geo/bbox';
import { offsetPoint, toLatLon } from '@saltbush/core/geo/distance';
import { listCellsInBbox } from '@saltbush/core/offline/cells';
import { getRoadFilePath } from '@saltbush/core/offline/chunk-ids';
import { GraphStore } from '@saltbush/core/routing/engine/graph-store';
import { createPlanOptions, createStop } from '@saltbush/core/routing/plan';
import { findNearestPosition } from '@saltbush/core/routing/route-position';
import { importFixtureMap } from '@saltbush/server/testing/fixture-map';
import { createTestServer } from '@saltbush/server/testing/test-server';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { buildSampleMap } from '../../dev/seed/map/build-map';
import { readSeedData } from '../../dev/seed/map/seed-data';
import { findDetour, listBlockedStretches } from '../../mobile/lib/following/detours';
import { getRouteFollower } from '../../mobile/lib/following/route-follower';
import { createTrip } from '../../mobile/lib/trips/repository';
import { appendTrackPoints } from '../../mobile/lib/trips/track-repository';
import { createDownloadedDevice } from '../support/downloaded-device';
import { assertSimulatedDrives } from '../support/simulated-drives';

const FLINDERS_BBOX = [138.2, -32, 138.9, -31];
const createNamedStop = (label, lat, lon) => createStop('poi', { lat, lon }, label);
const HAWKER = createNamedStop('Hawker', -31.8886, 138.4206);
const WILPENA = createNamedStop('Wilpena', -31.526, 138.604);
const BRACHINA = createNamedStop('Brachina Gorge', -31.337, 138.574);
const STORE = createNamedStop('Rawnsley Park Store', -31.645, 138.581);
const CARAVAN_PARK = createNamedStop('Hawker Caravan Park', -31.8848, 138.413);
const MORALANA = createNamedStop('Moralana', -31.605, 138.48);
const CANYON = createNamedStop('Sacred Canyon', -31.59, 138.72);
const WARCOWIE = createNamedStop('Warcowie', -31.79, 138.68);
const BEYOND_CANYON = createNamedStop('Bore', -31.59, 138.84);
/** Sacred Canyon Road continues east through a one-way pair and a seasonal road. */
const EXTRA_ROADS = [
  [{ name: 'Link Road' }, '138.72,-31.59 138.76,-31.59'],
  [{ name: 'Up Road', oneway: 'yes' }, '138.76,-31.59 138.77,-31.587 138.78,-31.59'],
  [{ name: 'Down Road', oneway: 'yes' }, '138.78,-31.59 138.77,-31.596 138.76,-31.59'],
  [{ name: 'Bore Road' }, '138.78,-31.59 138.82,-31.59'],
  [{ name: 'Summer Road', 'access:conditional': 'no @ (Dec 01-Mar 15)' }, '138.82,-31.59 138.84,-31.59'],
].map(([tags, points]) => ({
  tags: { highway: 'unclassified', surface: 'gravel', ...tags },
  line: points.split(' ').map((point) => point.split(',').map(Number)),
}));
const closeToKm = (distanceM) => expect.closeTo(distanceM, -3);
const listRoadNames = (segments) => [...new Set(segments.map(({ name }) => name))];
let server, device;

beforeAll(async () => {
  server = await createTestServer();
  const { points, lines } = await buildSampleMap(await readSeedData());
  const isInFlinders = (position) => containsPoint(FLINDERS_BBOX, toLatLon(position));
  await importFixtureMap(server.context, [
    ...points.flatMap(({ position, tags }) => (isInFlinders(position) ? { point: position, tags } : [])),
    ...lines.flatMap(({ positions, tags }) =>
      tags.highway && positions.some(isInFlinders) ? { line: positions, tags } : [],
    ),
    ...EXTRA_ROADS,
  ]);
  const region = {
    name: 'Flinders',
    productId: 'touring',
    tilesetIds: ['base'],
    cells: listCellsInBbox(FLINDERS_BBOX),
  };
  device = await createDownloadedDevice(await server.app.listen({ host: '127.0.0.1', port: 0 }), region);
}, 240_000);
afterAll(() => server.close());

async function routeStops(stops, overrides) {
  const options = { ...createPlanOptions(stops), ...overrides };
  const response = await server.sendRequest('POST', '/route', { body: options });
  expect(response.statusCode).toBe(200);
  return { ...options, route: response.json() };
}

/** Follows `stops` on the device while offline. */
async function startDrive(stops, overrides) {
  const plan = await routeStops(stops, overrides);
  let t = 0;
  const drive = {
    plan,
    runtime: device.restartOffline(),
    getState: () => drive.follower.store.getState(),
    get follower() {
      return getRouteFollower(drive.runtime);
    },
    moveTo(point) {
      drive.point = point;
      drive.follower.applyFix({ ...point, accuracyM: 5, t: (t += 3_000) });
      return drive.getState().progress;
    },
    driveBetween(fromM, toM, course = drive.getState().route.course) {
      for (let drivenM = 0; drivenM < Math.abs(toM - fromM); drivenM += 60)
        drive.moveTo(getCoursePoint(course, fromM + Math.sign(toM - fromM) * drivenM));
      return drive.moveTo(getCoursePoint(course, toM));
    },
    /** Resolves to a function that drives back. */
    async driveTo(stop) {
      const course = await createPlanCourse(await routeStops([createStop('point', drive.point), stop]));
      drive.driveBetween(0, course.lengthM, course);
      return () => drive.driveBetween(course.lengthM, 0, course);
    },
    async runAction(name, ...inputs) {
      await drive.follower[name](...inputs);
      // The follower saves progress again once its queue is idle.
      await new Promise(setImmediate);
      return drive.moveTo(drive.point);
    },
    findDetour: (request) => findDetour(drive.runtime, drive.getState(), request),
    async restart() {
      await drive.runtime.database.runTransaction(async () => {});
      drive.runtime = device.restartOffline();
      onTestFinished(drive.follower.startWatching());
      await expect.poll(() => drive.getState().route).not.toBeNull();
      return drive.moveTo(drive.point);
    },
    point: stops[0],
  };
  await drive.runAction('startFollowing', { kind: 'draft', plan }, false);
  onTestFinished(() => drive.follower.stopFollowing());
  return drive;
}

const createBlockage = (alongM) => ({ kind: 'blockage', span: { startM: alongM + 100, endM: alongM + 160 } });

test('progress is correct on seeded tours with side trips, noise, lost fixes and restarts', async () => {
  await assertSimulatedDrives([HAWKER, WILPENA, BRACHINA, STORE, MORALANA, CANYON, WARCOWIE], routeStops, 40);
}, 240_000);

test('after a side trip at km 31 Wilpena remains the next stop, and distances include the side road', async () => {
  const drive = await startDrive([HAWKER, WILPENA, HAWKER]);
  const expectedM = drive.plan.route.distanceM - 31_000;
  drive.driveBetween(0, 31_000);
  const { fuelAhead } = drive.moveTo({ lat: -31.6743, lon: 138.5995 });
  expect(fuelAhead).toMatchObject({ name: STORE.label, distanceM: closeToKm(4_000) });
  const driveBack = await drive.driveTo(STORE);
  const { offRoute, nextStop, alongM } = drive.getState().progress;
  expect(offRoute.distanceM).toBeGreaterThan(3_000);
  expect(nextStop.distanceM).toBeCloseTo(nextStop.stop.alongM - alongM + offRoute.distanceM);
  driveBack();
  expect(drive.driveBetween(31_000, 31_000)).toMatchObject({
    nextStop: { stop: { label: 'Wilpena' } },
    destination: { distanceM: closeToKm(expectedM) },
  });
});

test('a drive to the caravan park and back does not end a loop', async () => {
  const drive = await startDrive([HAWKER, WILPENA, BRACHINA, HAWKER]);
  const driveBack = await drive.driveTo(CARAVAN_PARK);
  expect((await drive.restart()).nextStop.stop.label).toBe('Wilpena');
  expect(driveBack()).toMatchObject({
    hasArrived: false,
    destination: { distanceM: closeToKm(drive.plan.route.distanceM) },
  });
});

test('skipping a stop excludes its spur, and can be undone', async () => {
  const drive = await startDrive([HAWKER, WILPENA, BRACHINA]);
  const direct = await routeStops([createStop('point', drive.driveBetween(0, 40_000).point), BRACHINA]);
  expect((await drive.runAction('skipNextStop')).nextStop).toMatchObject({
    stop: { label: BRACHINA.label },
    distanceM: closeToKm(direct.route.distanceM),
  });
  await drive.restart();
  expect((await drive.runAction('undoLastChange')).nextStop).toMatchObject({
    stop: { label: 'Wilpena' },
    distanceM: closeToKm(drive.plan.route.legs[0].distanceM - 40_000),
  });
});

test('driving past a stop’s turn-off marks it passed, and a restored stop stays next', async () => {
  const drive = await startDrive([HAWKER, STORE, WILPENA, BRACHINA]);
  const highway = await createPlanCourse(await routeStops([HAWKER, WILPENA]));
  expect(drive.driveBetween(0, 31_700, highway).nextStop.stop.label).toBe(STORE.label);
  expect(drive.driveBetween(31_700, 34_000, highway)).toMatchObject({
    nextStop: { stop: { label: 'Wilpena' } },
    hasBypassedStop: true,
  });
  await drive.runAction('restorePreviousStop');
  expect(drive.driveBetween(34_000, 42_000, highway).nextStop.stop.label).toBe(STORE.label);
});

test('a plan dated July reports its seasonal closure only when followed in the closed season', async () => {
  const drive = await startDrive([WILPENA, BEYOND_CANYON], { departureDate: '2031-07-01' });
  const listObstacles = (date) =>
    listMappedHazards(drive.getState().route.course, Date.parse(date)).filter((hazard) => hazard.isObstacle);
  expect(listObstacles('2031-07-01')).toEqual([]);
  expect(listObstacles('2031-01-10')).toMatchObject([
    {
      startM: closeToKm(drive.plan.route.distanceM - 1_900),
      description: expect.stringMatching(/^Summer Road is closed/),
    },
  ]);
});

test('turning back retraces the route, and reroutes only its one-way part', async () => {
  const drive = await startDrive([WILPENA, createNamedStop('Gate', -31.59, 138.815)]);
  const { distanceM } = drive.plan.route;
  drive.driveBetween(0, distanceM - 500);
  expect((await drive.runAction('reverseDirection')).destination.distanceM).toBeCloseTo(distanceM - 500, -2);
  const store = new GraphStore(
    (fileId) => drive.runtime.services.chunkStorage.readFile(getRoadFilePath(fileId)),
    1e7,
  );
  const listHazards = () =>
    listOneWayHazards(drive.getState().route.course, { startM: 0, endM: Infinity }, store);
  const hazards = await listHazards();
  expect(hazards).toMatchObject([{ description: 'Up Road is one-way against you.' }]);

  const { route, change } = await drive.findDetour({ kind: 'obstacle', span: hazards[0] });
  expect(listRoadNames(change.plan.route.segments.filter((segment) => segment.distanceM > 50))).toEqual([
    'Down Road',
  ]);
  await drive.runAction('takeDetour', route, change);
  expect(await listHazards()).toEqual([]);
});

test('a blocked road gets an offline detour, which persists across a restart and is not retraced to the blockage', async () => {
  const drive = await startDrive([HAWKER, WILPENA, BRACHINA]);
  const before = drive.driveBetween(0, 15_000);
  const { route, change, extraM } = await drive.findDetour(createBlockage(15_000));
  expect(listRoadNames(change.plan.route.segments)).toContain('Moralana Scenic Drive');
  expect(drive.getState().route).toBe(route);

  await drive.runAction('takeDetour', route, change);
  const { nextStop, alongM } = await drive.restart();
  expect(nextStop.distanceM).toBeCloseTo(before.nextStop.distanceM + extraM, -2);
  expect(drive.driveBetween(alongM, nextStop.stop.alongM - 1_000).nextStop.distanceM).toBeCloseTo(1_000, -2);
  const { destination } = await drive.runAction('reverseDirection');
  expect(destination.distanceM).toBeLessThan(nextStop.stop.alongM - 20_000);
});

test('a blockage is an obstacle again on the return leg, with its own detour', async () => {
  const drive = await startDrive([HAWKER, WILPENA, HAWKER]);
  const listHazards = ({ route } = drive.getState()) =>
    listBlockageHazards(route.course, listBlockedStretches(route));
  drive.driveBetween(0, 15_000);
  const outward = await drive.findDetour(createBlockage(15_000));
  expect(outward.fuelGap).toMatchObject({ from: { name: 'Hawker Motors' }, to: { name: STORE.label } });
  const { nextStop } = await drive.runAction('takeDetour', outward.route, outward.change);
  const [span] = listHazards();
  expect(drive.getState().route.course.lengthM - span.startM).toEqual(closeToKm(15_000));

  const returnDetour = await drive.findDetour({ kind: 'obstacle', span });
  expect(
    (await drive.runAction('takeDetour', returnDetour.route, returnDetour.change)).nextStop.distanceM,
  ).toBeCloseTo(nextStop.distanceM);
  expect(listHazards()).toEqual([]);
});

test('a blocked dead end has no detour', async () => {
  const drive = await startDrive([HAWKER, WILPENA]);
  const { alongM } = drive.driveBetween(0, drive.plan.route.distanceM - 2_000);
  expect(await drive.findDetour(createBlockage(alongM))).toBeNull();
});

test.each(['route', 'stop'])(
  'from off the route, the return path to the %s joins it at the junction',
  async (target) => {
    const drive = await startDrive([HAWKER, WILPENA, HAWKER]);
    await drive.driveTo(STORE);
    const { route, change } = await drive.findDetour({ kind: 'return', target });
    expect(change.plan.route.distanceM).toBeLessThan(5_000);
    expect(await drive.runAction('takeDetour', route, change)).toMatchObject({
      offRoute: null,
      nextStop: { distanceM: closeToKm((await routeStops([STORE, WILPENA])).route.distanceM) },
    });
  },
);

test('Ahead lists the next of each kind by road distance', async () => {
  const drive = await startDrive([HAWKER, WILPENA, BRACHINA]);
  const progress = drive.driveBetween(0, 20_000);
  const { course } = drive.getState().route;
  const items = listNextOfEachKind(
    listServicesAlong(course, progress, course.services),
    listHazardsAhead(course, progress, listMappedHazards(course, Date.now())),
  );
  expect(items.map(({ service, hazard }) => service?.category ?? hazard.kind)).toEqual(
    expect.arrayContaining(['fuel', 'caravan_park', 'water', 'dump_point', 'unsealed']),
  );
  expect(items).toEqual(items.toSorted((first, second) => first.distanceM - second.distanceM));
  expect(items.find(({ service }) => service?.category === 'fuel').distanceM).toEqual(closeToKm(14_500));
});

test('a blockage on a line that is drawn 70 m beside its road excludes that road from the detour', async () => {
  const drive = await startDrive([HAWKER, WILPENA]);
  const { course } = drive.getState().route;
  const { database } = drive.runtime;
  const [tripId, createdAt] = [crypto.randomUUID(), new Date().toISOString()];
  const points = course.positions.map((position, index) => ({
    ...offsetPoint(toLatLon(position), 70, 120),
    ...{ altM: null, accuracyM: 5, speedMps: 20, t: index * 1000 },
  }));
  await createTrip(database, { id: tripId, name: 'Drawn line' }, createdAt);
  await appendTrackPoints(database, { id: crypto.randomUUID(), tripId, createdAt }, points);
  await drive.runAction('startFollowing', { kind: 'track', tripId }, false);
  const { alongM } = drive.driveBetween(0, 22_000, course);

  const { change } = await drive.findDetour(createBlockage(alongM));
  const blockedPoint = getCoursePoint(course, 22_130);
  expect(findNearestPosition(change.plan.route, blockedPoint, 20)).toBeNull();
});
