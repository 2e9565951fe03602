import { offsetPoint } from '@saltbush/core/geo/distance';
import { createPlanOptions, createStop } from '@saltbush/core/routing/plan';
import { expect, test } from 'vitest';
import { createTestDevice } from '../../testing/test-runtime';
import { saveTripPlan } from '../routing/plan-repository';
import { installSearchRows } from '../search/offline-index';
import { readSetting } from '../settings/settings';
import { createTrip, updateTrip } from '../trips/repository';
import { appendTrackPoints } from '../trips/track-repository';
import { getRemainingLine, getRouteFollower } from './route-follower';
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

async function createDeviceWithTrip() {
  const device = createTestDevice();
  await createTrip(device.runtime.database, { id: TRIP_ID, name: 'Trip' }, getTimestamp(1));
  return { device, database: device.runtime.database, follower: getRouteFollower(device.runtime) };
}

function moveTo(follower, northM) {
  follower.applyFix(getFix(northM));
  return follower.store.getState().progress;
}

test('retraces a track that is still growing, turns back, and resumes after a restart', async () => {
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
    remainingM: expect.closeTo(8_000, -1),
    remainingS: expect.closeTo(400, -1),
    fuelAhead: { name: 'Store', distanceM: expect.closeTo(6_000, -1) },
  });
  await follower.reverseDirection();

  const restartedRuntime = device.restart();
  const restarted = getRouteFollower(restartedRuntime);
  restarted.startWatching();
  await expect.poll(() => restarted.store.getState().route).not.toBeNull();
  expect(moveTo(restarted, 8_000).remainingM).toBeCloseTo(2_000, -1);
  expect(getRemainingLine(restartedRuntime)[0][1]).toBeCloseTo(getFix(8_000).lat, 5);
  expect(moveTo(restarted, 10_000).hasArrived).toBe(true);
  expect(moveTo(restarted, 10_400)).toMatchObject({ hasArrived: true, offRoute: null });
  await restarted.stopFollowing();
  expect(getRemainingLine(restartedRuntime)).toBeNull();
});

test('applies edits to the followed plan, and ends when its trip is deleted', async () => {
  const { database, follower } = await createDeviceWithTrip();
  const savePlan = (lengthM, day) =>
    saveTripPlan(
      database,
      TRIP_ID,
      {
        ...createPlanOptions([0, lengthM].map((northM) => createStop('point', getFix(northM)))),
        route: null,
      },
      getTimestamp(day),
    );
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
  const points = [...listFixes(0), ...listFixes(0).reverse()].map((fix) => ({ ...fix, t: null }));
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
  expect(moveTo(restarted, 5_000).remainingM).toBeCloseTo(5_000, -1);
});

test('resumes the followed plan when a temporary route ends, also after a restart', async () => {
  const { device, database, follower } = await createDeviceWithTrip();
  const createPlan = (lengthM) => ({
    ...createPlanOptions([0, lengthM].map((northM) => createStop('point', getFix(northM)))),
    route: null,
  });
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
