import { offsetPoint, toPosition } from '@saltbush/core/geo/distance';
import { createPlanOptions, createStop } from '@saltbush/core/routing/plan';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { createTestDevice } from '../../testing/test-runtime';
import { queueHazardReport, withdrawReport } from '../conditions/reports';
import { addStopToTripPlan } from '../routing/add-stop';
import { saveTripPlan } from '../routing/plan-repository';
import { updateProfile } from '../profile/repository';
import { installSearchRows } from '../search/offline-index';
import { readSetting, writeSetting } from '../settings/settings';
import { createTrip, updateTrip } from '../trips/repository';
import { appendTrackPoints } from '../trips/track-repository';
import { getRemainingLine, getRouteFollower, readFollowedLegIndex } from './route-follower';
import { SESSION_SETTING } from './session';

const TRIP_ID = crypto.randomUUID();
const getTimestamp = (day) => `2027-01-0${day}T00:00:00.000Z`;
const getFix = (northM) => ({
  ...offsetPoint({ lat: -31, lon: 138 }, northM, 0),
  accuracyM: 5,
  altM: null,
  speedMps: 20,
  t: northM * 50,
});
const listFixes = (fromM) => Array.from({ length: 101 }, (_value, index) => getFix(fromM + index * 100));
const createPlan = (lengthM) => ({
  ...createPlanOptions([0, lengthM].map((northM) => createStop('point', getFix(northM)))),
  route: null,
});

function createRoutedPlan(distanceM) {
  const plan = createPlan(distanceM);
  const totals = { distanceM, durationS: 600, unsealedM: 0 };
  const extent = { ...totals, startIndex: 0, endIndex: 1 };
  const road = { name: null, trackId: null, surface: 'sealed', isSurfaceInferred: false, isFerry: false };
  const route = {
    ...totals,
    geometry: { type: 'LineString', coordinates: plan.stops.map(toPosition) },
    legs: [{ ...extent, startGapM: 0, endGapM: 0 }],
    segments: [{ ...extent, ...road, legIndex: 0 }],
    warnings: [],
    services: [],
    elevationProfile: [],
    unreportedM: 0,
  };
  return { ...plan, route };
}

async function createDeviceWithTrip() {
  const device = createTestDevice();
  await createTrip(device.runtime.database, { id: TRIP_ID, name: 'Trip' }, getTimestamp(1));
  return { device, database: device.runtime.database, follower: getRouteFollower(device.runtime) };
}

function moveTo(follower, northM) {
  follower.applyFix(getFix(northM));
  return follower.store.getState().progress;
}

test('follows a track that is still being recorded, reverses direction, and resumes after a restart', async () => {
  const { device, database, follower } = await createDeviceWithTrip();
  const target = { kind: 'track', tripId: TRIP_ID };
  await expect(follower.startFollowing(target, true)).rejects.toThrow('no recorded track');
  const segment = { id: crypto.randomUUID(), tripId: TRIP_ID, createdAt: getTimestamp(1) };
  await appendTrackPoints(database, segment, listFixes(0));
  await installSearchRows(database, 'base', [
    { ...getFix(2_000), id: 'n1', name: 'Store', group: 'pois', kind: 'fuel', prominence: 3 },
  ]);
  await follower.startFollowing(target, true);
  await appendTrackPoints(database, segment, listFixes(10_100));
  expect(moveTo(follower, 8_000)).toMatchObject({
    destination: { distanceM: expect.closeTo(8_000, -1), durationS: expect.closeTo(400, -1) },
    fuelAhead: { name: 'Store', distanceM: expect.closeTo(6_000, -1) },
  });
  await follower.reverseDirection();

  const restartedRuntime = device.restart();
  const restarted = getRouteFollower(restartedRuntime);
  restarted.startWatching();
  await expect.poll(() => restarted.store.getState().route).not.toBeNull();
  expect(moveTo(restarted, 8_000).destination.distanceM).toBeCloseTo(2_000, -1);
  expect(getRemainingLine(restartedRuntime)[0][1]).toBeCloseTo(getFix(8_000).lat, 5);
  expect(moveTo(restarted, 10_000).hasArrived).toBe(true);
  expect(moveTo(restarted, 10_400)).toMatchObject({ hasArrived: true, offRoute: null });
  await restarted.stopFollowing();
  expect(getRemainingLine(restartedRuntime)).toBeNull();
});

test('applies edits to the followed plan, and ends when its trip is deleted', async () => {
  const { database, follower } = await createDeviceWithTrip();
  const savePlan = (lengthM, day) => saveTripPlan(database, TRIP_ID, createPlan(lengthM), getTimestamp(day));
  follower.startWatching();
  await savePlan(5_000, 1);
  await follower.startFollowing({ kind: 'plan', tripId: TRIP_ID }, false);
  await savePlan(9_000, 2);
  await expect.poll(() => follower.store.getState().route.course.lengthM).toBeCloseTo(9_000, -1);
  await updateTrip(database, TRIP_ID, { deleted: true }, getTimestamp(3));
  await expect.poll(() => follower.store.getState().route).toBeNull();
});

test('resumes on the return leg of an out-and-back track after a restart', async () => {
  const { device, database, follower } = await createDeviceWithTrip();
  const points = [...listFixes(0), ...listFixes(0).reverse()].map((fix, index) => ({
    ...fix,
    t: 60_000 * (index + 1),
  }));
  await appendTrackPoints(
    database,
    { id: crypto.randomUUID(), tripId: TRIP_ID, createdAt: getTimestamp(1) },
    points,
  );
  await follower.startFollowing({ kind: 'track', tripId: TRIP_ID }, false);
  for (const northM of [0, 5_000, 10_000, 5_000]) moveTo(follower, northM);
  expect((await readSetting(database, SESSION_SETTING)).alongM).toBeCloseTo(15_000, -1);

  const restarted = getRouteFollower(device.restart());
  restarted.startWatching();
  await expect.poll(() => restarted.store.getState().route).not.toBeNull();
  expect(moveTo(restarted, 5_000).destination.distanceM).toBeCloseTo(5_000, -1);
});

test('resumes the followed plan when a temporary route ends, also after a restart', async () => {
  const { device, database, follower } = await createDeviceWithTrip();
  await saveTripPlan(database, TRIP_ID, createPlan(9_000), getTimestamp(1));
  await follower.startFollowing({ kind: 'plan', tripId: TRIP_ID }, true);
  await follower.startFollowing({ kind: 'route', plan: createPlan(1_000) }, false);
  await follower.startFollowing({ kind: 'route', plan: createPlan(2_000) }, false);

  const restarted = getRouteFollower(device.restart());
  await restarted.stopFollowing();
  expect(restarted.store.getState().route).toMatchObject({
    isReversed: true,
    course: { lengthM: expect.closeTo(9_000, -1) },
  });
  await restarted.stopFollowing();
  expect(restarted.store.getState().route).toBeNull();
});

test.each([
  ['resumes a two-stop draft after a temporary route', ['draft', createPlan], ['route', createPlan], true],
  [
    'resumes a routed temporary route after an unrouted one',
    ['route', createRoutedPlan],
    ['route', createPlan],
    true,
  ],
  [
    'replaces a temporary route with a routed one',
    ['route', createRoutedPlan],
    ['route', createRoutedPlan],
    false,
  ],
  ['replaces a draft with another draft', ['draft', createPlan], ['draft', createPlan], false],
])('%s', async (_title, [firstKind, createFirstPlan], [secondKind, createSecondPlan], isResumed) => {
  const { follower } = await createDeviceWithTrip();
  await follower.startFollowing({ kind: firstKind, plan: createFirstPlan(9_000) }, false);
  await follower.startFollowing({ kind: secondKind, plan: createSecondPlan(1_000) }, false);
  await follower.stopFollowing();
  expect(follower.store.getState().route?.course.lengthM).toEqual(
    isResumed ? expect.closeTo(9_000, -1) : undefined,
  );
});

test('keeps the suspended plan and its progress through two temporary routes', async () => {
  const { database, follower } = await createDeviceWithTrip();
  await saveTripPlan(database, TRIP_ID, createRoutedPlan(9_000), getTimestamp(1));
  await follower.startFollowing({ kind: 'plan', tripId: TRIP_ID }, false);
  await expect
    .poll(() => moveTo(follower, 4_000) && readSetting(database, SESSION_SETTING))
    .toMatchObject({ alongM: expect.closeTo(4_000, -1) });
  await follower.startFollowing({ kind: 'route', plan: createRoutedPlan(2_000) }, false);
  await follower.startFollowing({ kind: 'route', plan: createPlan(1_000) }, false);
  await follower.stopFollowing();
  expect(follower.store.getState().route.course.lengthM).toBeCloseTo(9_000, -1);
  expect((await readSetting(database, SESSION_SETTING)).alongM).toBeCloseTo(4_000, -1);
});

test('resumes nothing when the trip of the suspended plan is deleted', async () => {
  const { database, follower } = await createDeviceWithTrip();
  await saveTripPlan(database, TRIP_ID, createPlan(9_000), getTimestamp(1));
  await follower.startFollowing({ kind: 'plan', tripId: TRIP_ID }, false);
  await follower.startFollowing({ kind: 'route', plan: createPlan(1_000) }, false);
  await updateTrip(database, TRIP_ID, { deleted: true }, getTimestamp(2));
  await follower.stopFollowing();
  expect(follower.store.getState().route).toBeNull();
});

test('takes the fuel stops of an unrouted plan from the downloaded index', async () => {
  const { database, follower } = await createDeviceWithTrip();
  await installSearchRows(database, 'base', [
    { ...getFix(9_000), id: 'n1', name: 'Store', group: 'pois', kind: 'fuel', prominence: 3 },
  ]);
  await follower.startFollowing({ kind: 'route', plan: createPlan(9_000) }, false);
  expect(moveTo(follower, 1_000).fuelAhead).toMatchObject({
    name: 'Store',
    distanceM: expect.closeTo(8_000, -1),
  });
});

test.each([
  ['a saved plan', () => ({ kind: 'plan', tripId: TRIP_ID })],
  ['an unsaved plan', (plan) => ({ kind: 'draft', plan })],
  ['an unrouted plan', (plan) => ({ kind: 'route', plan: { ...plan, route: null } })],
])('omits a station from %s while it is reported to have no fuel', async (_title, createTarget) => {
  const { device, database, follower } = await createDeviceWithTrip();
  const station = { ...getFix(5_000), id: 'n1', name: 'Store' };
  await installSearchRows(database, 'base', [{ ...station, group: 'pois', kind: 'fuel', prominence: 3 }]);
  const plan = createRoutedPlan(9_000);
  plan.route.services = [
    { ...station, poiId: 'n1', category: 'fuel', town: null, routeDistanceM: 5_000, offsetM: 0 },
  ];
  await saveTripPlan(database, TRIP_ID, plan, getTimestamp(1));
  follower.startWatching();
  await follower.startFollowing(createTarget(plan), false);
  const getFuelName = () => moveTo(follower, 1_000).fuelAhead?.name;
  const { revision } = follower.store.getState();
  expect(getFuelName()).toBe('Store');

  const report = await queueHazardReport(device.runtime, { point: station, hazard: 'no_fuel', station });
  await expect.poll(getFuelName).toBeUndefined();
  await withdrawReport(device.runtime, report);
  await expect.poll(getFuelName).toBe('Store');
  expect(follower.store.getState().revision).toBe(revision);
});

test('omits a downloaded station without diesel once the vehicle is set to diesel', async () => {
  const { database, follower } = await createDeviceWithTrip();
  const row = { ...getFix(5_000), id: 'n1', name: 'Store', group: 'pois', kind: 'fuel', prominence: 3 };
  await installSearchRows(database, 'base', [{ ...row, facts: { diesel: false } }]);
  follower.startWatching();
  await follower.startFollowing({ kind: 'route', plan: createPlan(9_000) }, false);
  expect(moveTo(follower, 1_000).fuelAhead.name).toBe('Store');
  await updateProfile(database, { fuelType: 'diesel' }, getTimestamp(2));
  await expect.poll(() => moveTo(follower, 1_000).fuelAhead).toBeNull();
});

test('resumes a session of release 1.0 on the leg that contains its alongM', async () => {
  const { device, database, follower } = await createDeviceWithTrip();
  const plan = createPlan(9_000);
  await follower.startFollowing(
    { kind: 'draft', plan: { ...plan, stops: [...plan.stops, plan.stops[0]] } },
    false,
  );
  await writeSetting(
    database,
    { ...SESSION_SETTING, schema: z.any() },
    { isReversed: false, alongM: 14_000 },
  );
  const restarted = getRouteFollower(device.restart());
  restarted.startWatching();
  await expect.poll(() => restarted.store.getState().route).not.toBeNull();
  expect(moveTo(restarted, 4_000).destination.distanceM).toBeCloseTo(4_000, -1);
});

test('skips an unrouted stop without editing the plan, until an edit moves the skipped part', async () => {
  const { database, follower } = await createDeviceWithTrip();
  const createTour = (endM) => ({
    ...createPlan(9_000),
    stops: [...createPlan(9_000).stops, createStop('point', getFix(endM))],
  });
  follower.startWatching();
  await saveTripPlan(database, TRIP_ID, createTour(3_000), getTimestamp(1));
  await follower.startFollowing({ kind: 'plan', tripId: TRIP_ID }, false);
  moveTo(follower, 1_000);
  await Promise.all([follower.skipNextStop(), follower.skipNextStop()]);
  expect(moveTo(follower, 1_000).destination.distanceM).toBeCloseTo(2_000, -1);
  expect(follower.store.getState().route.plan.stops).toHaveLength(3);

  await saveTripPlan(database, TRIP_ID, createTour(6_000), getTimestamp(2));
  await expect.poll(() => follower.store.getState().route.changes).toEqual([]);
  expect(moveTo(follower, 1_000).destination.distanceM).toBeCloseTo(11_000, -1);
});

test('a stop that is added on the return leg of the followed plan becomes the next stop', async () => {
  const { device, database, follower } = await createDeviceWithTrip();
  const plan = createPlan(9_000);
  await saveTripPlan(database, TRIP_ID, { ...plan, stops: [...plan.stops, plan.stops[0]] }, getTimestamp(1));
  device.runtime.connectivity.store.setState({ isOnline: false });
  device.runtime.services.chunkStorage = { readFile: async () => null };
  follower.startWatching();
  await follower.startFollowing({ kind: 'plan', tripId: TRIP_ID }, false);
  for (const northM of [0, 9_000, 8_000]) moveTo(follower, northM);

  const legIndex = await readFollowedLegIndex(device.runtime, TRIP_ID);
  const camp = createStop('poi', getFix(4_000), 'Camp', 'n1');
  await addStopToTripPlan(device.runtime, TRIP_ID, camp, undefined, legIndex);
  await expect.poll(() => follower.store.getState().route.plan.stops).toHaveLength(4);
  expect(moveTo(follower, 8_000).nextStop).toMatchObject({
    stop: { label: 'Camp' },
    distanceM: expect.closeTo(4_000, -1),
  });
});
