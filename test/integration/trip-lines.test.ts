import { DAY_MS } from '@saltbush/core/format/dates';
import { measureDistanceM, offsetPoint, toLatLon } from '@saltbush/core/geo/distance';
import { createPlanOptions, createStop } from '@saltbush/core/routing/plan';
import { decodeTracks } from '@saltbush/core/sharing/shared-trip';
import { toUntimedSample } from '@saltbush/core/trips/untimed-sample';
import { getRouteFollower } from '@saltbush/mobile/lib/following/route-follower';
import { saveTripPlan } from '@saltbush/mobile/lib/routing/plan-repository';
import { copySharedTrip, fetchSharedTrip } from '@saltbush/mobile/lib/sharing/shared-trip';
import { updateLine } from '@saltbush/mobile/lib/trips/line-repository';
import { listDeletedTrips } from '@saltbush/mobile/lib/trips/repository';
import { readSegmentGroups, readTrackSummary } from '@saltbush/mobile/lib/trips/track-repository';
import { listWaypoints, updateWaypoint } from '@saltbush/mobile/lib/waypoints/repository';
import { purgeDeletedRecords } from '@saltbush/server/sync/purge';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { createSyncDevice, startSyncServer, syncInOrder } from '../support/sync-devices';
import { createPoints, HAWKER } from '../support/sync-records';

let server;
let account;
let browserDevice;
let phoneDevice;
let tripId;
beforeAll(async () => void (server = await startSyncServer()));
afterAll(() => server.close());
beforeEach(async () => {
  account = await server.createAccount();
  browserDevice = await createSyncDevice(server, account);
  phoneDevice = await createSyncDevice(server, account);
  tripId = await browserDevice.createTrip('Flinders loop');
});

/** An untimed segment without a record, as release 1.0 stored an imported line. It runs north from Hawker. */
const addLine = (pointCount) =>
  browserDevice.addPoints(tripId, createPoints(pointCount).map(toUntimedSample));
const listLines = async (device, id = tripId) => (await readSegmentGroups(device.database, id)).namedLines;

async function editLine(device, lineId, changes) {
  const line = (await listLines(device)).find(({ id }) => id === lineId);
  await updateLine(device.database, tripId, line, changes, device.getTimestamp());
}

async function shareTrip(body) {
  await browserDevice.runSync();
  const { token } = (await server.sendRequest('POST', `/trips/${tripId}/share`, { account, body })).json();
  return { token, ...(await fetchSharedTrip(phoneDevice.runtime.api, token)) };
}

test('an untimed segment is a line with the same id, which can be followed and adds no distance travelled', async () => {
  const lineId = await addLine(21);
  await browserDevice.addPoints(tripId, createPoints(11));
  await syncInOrder(browserDevice, phoneDevice);
  expect(await listLines(phoneDevice)).toMatchObject([{ id: lineId, name: 'Line 1', isRecorded: false }]);
  expect((await readTrackSummary(phoneDevice.database, tripId)).statistics.distanceM).toBeCloseTo(200, 0);
  const follower = getRouteFollower(phoneDevice.runtime);
  await follower.startFollowing({ kind: 'track', tripId, lineId }, false);
  expect(follower.store.getState().route.course.lengthM).toBeCloseTo(400, -1);
});

test('the later of two offline renames is kept, and no conflict copy is created', async () => {
  const lineId = await addLine(21);
  await syncInOrder(browserDevice, phoneDevice);
  await editLine(browserDevice, lineId, { name: 'Earlier' });
  phoneDevice.advanceTime(1_000);
  await editLine(phoneDevice, lineId, { name: 'Later' });
  await syncInOrder(phoneDevice, browserDevice, phoneDevice);
  for (const device of [browserDevice, phoneDevice]) {
    expect(await listLines(device)).toMatchObject([{ id: lineId, name: 'Later' }]);
    expect(await device.database.selectRows('SELECT id FROM tripLines')).toHaveLength(1);
  }
});

test('a line removed before its first sync is on no other device and in no share', async () => {
  await editLine(browserDevice, await addLine(21), { isRemoved: true });
  expect(await shareTrip()).toMatchObject({ lines: [], encodedTracks: [] });
  await phoneDevice.runSync();
  expect(await listLines(phoneDevice)).toEqual([]);
});

test('privacy zones cut a line and hide one that lies inside them; a saved copy keeps its name', async () => {
  await editLine(browserDevice, await addLine(501), { name: 'Old coach road' });
  await editLine(browserDevice, await addLine(11), { name: 'Driveway' });
  const sharedTrip = await shareTrip({ hideStart: true });
  expect(sharedTrip).toMatchObject({ lines: [{ name: 'Old coach road' }], statistics: { distanceM: 0 } });
  const hiddenM = measureDistanceM(HAWKER, toLatLon(decodeTracks(sharedTrip.lines[0])[0][0]));
  expect(hiddenM).toBeGreaterThan(1_000);
  expect(sharedTrip.lines[0].distanceM).toBeCloseTo(10_000 - hiddenM, -1);

  const viewer = await createSyncDevice(server, null);
  const copy = await copySharedTrip(viewer.runtime, sharedTrip.token, { allowsDuplicate: false });
  expect(await listLines(viewer, copy.tripId)).toMatchObject([{ name: 'Old coach road' }]);
});

test('a shared trip’s days cover only what lies outside its zones', async () => {
  const returnPoints = createPoints(501).map((point, index, points) => ({
    ...points.at(-1 - index),
    t: point.t + DAY_MS,
  }));
  await browserDevice.addPoints(tripId, [...createPoints(501), ...returnPoints]);
  const { days, statistics } = await shareTrip({ hideStart: true });
  expect(days).toMatchObject([
    { date: '2026-07-06', lineIndexes: [0] },
    { date: '2026-07-07', lineIndexes: [1] },
  ]);
  expect(days[0].distanceM + days[1].distanceM).toBeCloseTo(statistics.distanceM);
  expect(days[1].distanceM).toBeLessThan(9_000);
  expect(measureDistanceM(HAWKER, days[1].end)).toBeGreaterThan(1_000);
});

test('a private waypoint syncs with its type, and a share omits its name as a waypoint and as a stop', async () => {
  const id = await browserDevice.addWaypoint(tripId, 'Secret waterhole');
  await updateWaypoint(
    browserDevice.database,
    id,
    { type: 'water', isPrivate: true },
    browserDevice.getTimestamp(),
  );
  await updateWaypoint(
    browserDevice.database,
    await browserDevice.addWaypoint(tripId, 'Grid'),
    { type: 'gate' },
    browserDevice.getTimestamp(),
  );
  const stops = [
    createStop('point', offsetPoint(HAWKER, 9_000, 0)),
    createStop('waypoint', HAWKER, 'Secret waterhole', id),
  ];
  await saveTripPlan(
    browserDevice.database,
    tripId,
    { ...createPlanOptions(stops), route: null },
    browserDevice.getTimestamp(),
  );
  const sharedTrip = await shareTrip();
  expect(sharedTrip.waypoints).toMatchObject([{ name: 'Grid', type: 'gate' }]);
  expect(JSON.stringify(sharedTrip)).not.toContain('Secret');
  await phoneDevice.runSync();
  expect(await listWaypoints(phoneDevice.database, tripId)).toContainEqual(
    expect.objectContaining({ id, type: 'water', isPrivate: true }),
  );
});

test.each(['is deleted', 'is purged', 'belongs to another trip'])(
  'a shared plan omits the name of a private waypoint that %s',
  async (state) => {
    const deleted = state !== 'belongs to another trip';
    const { database, getTimestamp } = browserDevice;
    const id = await browserDevice.addWaypoint(
      deleted ? tripId : await browserDevice.createTrip('Other'),
      'Secret',
    );
    await updateWaypoint(database, id, { isPrivate: true }, getTimestamp());
    await browserDevice.runSync();
    await updateWaypoint(database, id, { deleted }, getTimestamp());
    if (state === 'is purged') {
      await browserDevice.runSync();
      const purgeTime = new Date(server.context.getTime().getTime() + 31 * DAY_MS);
      await purgeDeletedRecords({ ...server.context, getTime: () => purgeTime });
    }
    const stops = [
      createStop('point', offsetPoint(HAWKER, 9_000, 0), 'Grid'),
      createStop('waypoint', HAWKER, 'Secret', id),
    ];
    await saveTripPlan(database, tripId, { ...createPlanOptions(stops), route: null }, getTimestamp());
    const sharedTrip = await shareTrip();
    expect(sharedTrip.plan.stops.map(({ label }) => label)).toEqual(['Grid', 'Private location']);
    expect(sharedTrip.waypoints).toEqual([]);
  },
);

test('Recently deleted lists a trip on every device for 30 days, and it is restored with its lines', async () => {
  await editLine(browserDevice, await addLine(21), { name: 'Old coach road' });
  await browserDevice.runSync();
  await browserDevice.updateTrip(tripId, { deleted: true });
  await syncInOrder(browserDevice, phoneDevice);
  const listAfterDays = (dayCount) => listDeletedTrips(phoneDevice.database, Date.now() + dayCount * DAY_MS);
  expect(await listAfterDays(29)).toMatchObject([{ id: tripId, name: 'Flinders loop' }]);
  expect(await listAfterDays(31)).toEqual([]);

  await phoneDevice.updateTrip(tripId, { deleted: false });
  await syncInOrder(phoneDevice, browserDevice);
  expect(await listAfterDays(0)).toEqual([]);
  expect(await listLines(phoneDevice)).toMatchObject([
    { name: 'Old coach road', segments: [{ pointCount: 21 }] },
  ]);
});
