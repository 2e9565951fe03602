import { DAY_MS } from '@saltbush/core/format/dates';
import { insertSyncedRow } from '@saltbush/mobile/lib/database/synced-rows';
import { listStoredPhotos } from '@saltbush/mobile/lib/photos/repository';
import { updateProfile } from '@saltbush/mobile/lib/profile/repository';
import {
  insertActiveRecording,
  readActiveRecording,
  saveProgress,
} from '@saltbush/mobile/lib/recording/repository';
import { saveTripPlan } from '@saltbush/mobile/lib/routing/plan-repository';
import { purgeDeletedRows } from '@saltbush/mobile/lib/sync/purge';
import { endRemoteRecordings, saveGeneratedName } from '@saltbush/mobile/lib/trips/repository';
import { updateWaypoint } from '@saltbush/mobile/lib/waypoints/repository';
import { purgeDeletedRecords } from '@saltbush/server/sync/purge';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import {
  createPhotoServices,
  createSyncDevice,
  runDuringNextRequest,
  startSyncServer,
  syncInOrder,
} from '../support/sync-devices';
import { createPoints, createStraightPlan, MONDAY, TUESDAY } from '../support/sync-records';

const COPY_NAME = 'Flinders loop (conflict copy)';

let server;
let browserDevice;
let phoneDevice;
let tripId;
beforeAll(async () => void (server = await startSyncServer()));
afterAll(() => server.close());
beforeEach(async () => {
  const account = await server.createAccount();
  browserDevice = await createSyncDevice(server, account);
  phoneDevice = await createSyncDevice(server, account, await createPhotoServices());
  tripId = await browserDevice.createTrip('Flinders loop', { notes: 'Day 1.' });
  await syncInOrder(browserDevice, phoneDevice);
});

/** Syncs `devices` in order, checks that both devices then agree, and returns their trips. */
async function syncAndReadTrips(...devices) {
  await syncInOrder(...devices);
  const trips = await browserDevice.readTrips();
  expect(await phoneDevice.readTrips()).toEqual(trips);
  return trips;
}

const requestJson = (path, method) =>
  browserDevice.runtime.api.requestRaw(path, (response) => response.json(), { method });

test('a waypoint is not duplicated by syncing A, B, then A', async () => {
  await browserDevice.addWaypoint(tripId, 'Bore');
  expect(await syncAndReadTrips(browserDevice, phoneDevice, browserDevice)).toMatchObject([
    { waypoints: [{ name: 'Bore' }], syncState: 'synced' },
  ]);
});

test('a waypoint from each device is kept with no conflict copy', async () => {
  await browserDevice.addWaypoint(tripId, 'Bore');
  await phoneDevice.addWaypoint(tripId, 'Ruin');
  expect(await syncAndReadTrips(browserDevice, phoneDevice, browserDevice)).toMatchObject([
    { waypoints: { length: 2 } },
  ]);
});

test('a pause on the phone and a note in the browser both apply, and start no recording in the browser', async () => {
  await phoneDevice.updateTrip(tripId, { state: 'paused' });
  await browserDevice.updateTrip(tripId, { notes: 'Book the ferry' });
  expect(await syncAndReadTrips(browserDevice, phoneDevice, browserDevice)).toMatchObject([
    { state: 'paused', notes: 'Book the ferry' },
  ]);
  expect(await readActiveRecording(browserDevice.database)).toBeNull();
});

test('a later edit from a device whose clock is an hour behind is kept', async () => {
  phoneDevice.advanceTime(-3_600_000);
  await phoneDevice.updateTrip(tripId, { name: 'Renamed' });
  expect(await syncAndReadTrips(phoneDevice, browserDevice)).toMatchObject([{ name: 'Renamed' }]);
});

test('an edit pushed after another device’s last pull reaches it, although its updatedAt precedes that pull', async () => {
  const advanceDays = (dayCount) =>
    [server, browserDevice, phoneDevice].forEach(({ advanceTime }) => advanceTime(dayCount * DAY_MS));
  await phoneDevice.updateTrip(tripId, { notes: 'Monday' });
  advanceDays(2);
  await browserDevice.addWaypoint(null, 'Wednesday');
  await browserDevice.runSync();
  advanceDays(2);
  expect(await syncAndReadTrips(phoneDevice, browserDevice)).toMatchObject([{ notes: 'Monday' }]);
});

test('notes appended on two devices are both kept, and renaming the copy ends its conflict state', async () => {
  await browserDevice.updateTrip(tripId, { notes: 'Day 1. Desk.' });
  phoneDevice.advanceTime(60_000);
  await phoneDevice.updateTrip(tripId, { notes: 'Day 1. Phone.' });
  const trips = await syncAndReadTrips(browserDevice, phoneDevice, browserDevice);
  expect(trips).toMatchObject([
    { id: tripId, notes: 'Day 1. Phone.', syncState: 'synced' },
    { name: COPY_NAME, notes: 'Day 1. Desk.', syncState: 'conflict', conflictReason: 'edited' },
  ]);
  await browserDevice.updateTrip(trips[1].id, { name: 'Desk notes' });
  expect(await syncAndReadTrips(browserDevice, phoneDevice)).toMatchObject([
    { syncState: 'synced' },
    { syncState: 'synced' },
  ]);
});

test.each([['browserDevice'], ['phoneDevice']])(
  'later notes are kept despite an even later rename when %s syncs first',
  async (firstName) => {
    await browserDevice.updateTrip(tripId, { notes: 'Older' });
    phoneDevice.advanceTime(60_000);
    await phoneDevice.updateTrip(tripId, { notes: 'Newer' });
    browserDevice.advanceTime(120_000);
    await browserDevice.updateTrip(tripId, { name: 'Renamed', notes: 'Older' });
    expect(
      await syncAndReadTrips(
        { browserDevice, phoneDevice }[firstName],
        browserDevice,
        phoneDevice,
        browserDevice,
      ),
    ).toMatchObject([
      { id: tripId, name: 'Renamed', notes: 'Newer' },
      { notes: 'Older', conflictReason: 'edited' },
    ]);
  },
);

test.each([true, false])(
  'a shared trip stays underway until both recording devices stop (the second saw the first: %s)',
  async (hasSeenFirst) => {
    const { token } = await requestJson(`/trips/${tripId}/share`, 'POST');
    const recordPoints = (device, points, status) =>
      saveProgress(device.runtime, { status, sampler: {}, unsavedRuns: [points] });
    const phonePoints = createPoints(5);
    await insertActiveRecording(phoneDevice.runtime, {}, tripId);
    await recordPoints(phoneDevice, phonePoints, 'recording');
    await phoneDevice.runSync();
    if (hasSeenFirst) await browserDevice.runSync();
    await insertActiveRecording(browserDevice.runtime, {}, tripId);
    if (hasSeenFirst) await browserDevice.runSync();
    await recordPoints(browserDevice, createPoints(5, 1_000), 'completed');
    await browserDevice.runSync();
    expect(await requestJson(`/shared/${token}`)).toMatchObject({
      state: 'recording',
      lastPosition: { lat: phonePoints.at(-1).lat },
    });

    await recordPoints(phoneDevice, [], 'completed');
    expect(await syncAndReadTrips(phoneDevice, browserDevice)).toMatchObject([{ state: 'completed' }]);
    expect(await requestJson(`/shared/${token}`)).toMatchObject({ lastPosition: null });
  },
);

test('a recording device that has not pushed for 31 days no longer keeps a trip recording, until its next push', async () => {
  await insertActiveRecording(phoneDevice.runtime, {}, tripId);
  await syncInOrder(phoneDevice, browserDevice);
  for (const { advanceTime } of [browserDevice, phoneDevice]) advanceTime(31 * DAY_MS);
  await insertActiveRecording(browserDevice.runtime, {}, tripId);
  await saveProgress(browserDevice.runtime, { status: 'completed', sampler: {}, unsavedRuns: [] });
  await browserDevice.runSync();
  expect(await browserDevice.readTrips()).toMatchObject([{ state: 'completed' }]);
  expect(await syncAndReadTrips(phoneDevice, browserDevice)).toMatchObject([{ state: 'recording' }]);
});

test('another device can complete the trip of an offline recording device, which reopens it at its next sync', async () => {
  await insertActiveRecording(phoneDevice.runtime, {}, tripId);
  await syncInOrder(phoneDevice, browserDevice);
  await saveProgress(phoneDevice.runtime, {
    status: 'recording',
    sampler: {},
    unsavedRuns: [createPoints(5)],
  });
  await endRemoteRecordings(browserDevice.database, tripId, browserDevice.getTimestamp());
  await browserDevice.runSync();
  expect(await browserDevice.readTrips()).toMatchObject([{ state: 'completed' }]);
  expect(await syncAndReadTrips(phoneDevice, browserDevice)).toMatchObject([
    { state: 'recording', points: createPoints(5) },
  ]);
});

test.each(['browserDevice', 'phoneDevice'])(
  'a typed name overrides a later generated one with no conflict copy, when %s syncs first',
  async (firstDevice) => {
    const id = await insertActiveRecording(phoneDevice.runtime, {});
    await syncInOrder(phoneDevice, browserDevice);
    await browserDevice.updateTrip(id, { name: 'Easter' });
    phoneDevice.advanceTime(1_000);
    await saveProgress(phoneDevice.runtime, { status: 'completed', sampler: {}, unsavedRuns: [] });
    await saveGeneratedName(phoneDevice.database, id, 'Hawker to Wilpena', phoneDevice.getTimestamp());
    const trips = await syncAndReadTrips(
      firstDevice === 'browserDevice' ? browserDevice : phoneDevice,
      browserDevice,
      phoneDevice,
      browserDevice,
    );
    expect(trips.map(({ name }) => name)).toEqual(['Easter', 'Flinders loop']);
  },
);

test.each([{ note: 'Key under the drum' }, { deleted: true }])(
  'the conflict copy of a waypoint that one device made private is private, after %o',
  async (changes) => {
    const id = await browserDevice.addWaypoint(tripId, 'Secret camp');
    await syncInOrder(browserDevice, phoneDevice);
    await updateWaypoint(phoneDevice.database, id, { note: 'Shady' }, MONDAY);
    await updateWaypoint(browserDevice.database, id, { ...changes, isPrivate: true }, TUESDAY);
    const [{ waypoints }] = await syncAndReadTrips(browserDevice, phoneDevice, browserDevice);
    expect(waypoints).toContainEqual(expect.objectContaining({ name: 'Secret camp (conflict copy)' }));
    expect(waypoints.filter(({ isPrivate }) => !isPrivate)).toEqual([]);
  },
);

test('authors blocked concurrently on two devices are both blocked, and a later unblock applies', async () => {
  const authors = ['First', 'Second'].map((name) => ({ id: crypto.randomUUID(), name }));
  await updateProfile(phoneDevice.database, { blockedAuthors: [authors[0]] }, MONDAY);
  await updateProfile(browserDevice.database, { blockedAuthors: [authors[1]] }, MONDAY);
  await syncInOrder(browserDevice, phoneDevice, browserDevice);
  expect((await browserDevice.readProfile()).blockedAuthors).toEqual(authors);

  await updateProfile(browserDevice.database, { blockedAuthors: [authors[1]] }, TUESDAY);
  await updateProfile(phoneDevice.database, { vehicle: 'Troopy' }, TUESDAY);
  await syncInOrder(browserDevice, phoneDevice);
  expect((await phoneDevice.readProfile()).blockedAuthors).toEqual([authors[1]]);
});

test.each([0, 31])('a trip deleted %i days ago stays deleted when a stale device syncs', async (dayCount) => {
  await phoneDevice.addPoints(tripId, createPoints(5));
  await syncInOrder(phoneDevice, browserDevice);
  await browserDevice.updateTrip(tripId, { deleted: true });
  await browserDevice.runSync();
  server.advanceTime(dayCount * DAY_MS);
  await purgeDeletedRecords(server.context);
  expect(await syncAndReadTrips(phoneDevice, browserDevice)).toEqual([]);
});

test.each([0, 31])(
  'content that a stale device added to a trip deleted %i days ago is kept in one conflict copy',
  async (dayCount) => {
    const segmentId = await phoneDevice.addPoints(tripId, createPoints(5));
    await syncInOrder(phoneDevice, browserDevice);
    await browserDevice.updateTrip(tripId, { deleted: true });
    await browserDevice.runSync();
    for (const { advanceTime } of [server, browserDevice, phoneDevice]) advanceTime(dayCount * DAY_MS);
    await purgeDeletedRecords(server.context);
    await purgeDeletedRows(browserDevice.runtime);
    expect(await browserDevice.database.selectRows('SELECT seq FROM trackPoints')).toHaveLength(
      dayCount ? 0 : 5,
    );

    const plan = createStraightPlan('Marree');
    const photo = { id: crypto.randomUUID(), tripId, fileName: 'a.jpg', takenAt: MONDAY, updatedAt: MONDAY };
    await phoneDevice.addPoints(tripId, createPoints(5, 5), segmentId);
    await phoneDevice.addWaypoint(tripId, 'Bore');
    await saveTripPlan(phoneDevice.database, tripId, plan, phoneDevice.getTimestamp());
    await insertSyncedRow(phoneDevice.database, 'photos', photo);

    const trips = await syncAndReadTrips(phoneDevice, browserDevice);
    expect(trips).toMatchObject([
      {
        name: COPY_NAME,
        notes: 'Day 1.',
        conflictReason: 'deleted',
        points: createPoints(10),
        waypoints: [{ name: 'Bore' }],
        plan,
      },
    ]);
    expect(await listStoredPhotos(browserDevice.database, { tripId: trips[0].id })).toMatchObject([
      { id: photo.id },
    ]);
  },
);

test('a late deletion preserves the content that another device synced before it', async () => {
  await browserDevice.updateTrip(tripId, { deleted: true });
  await phoneDevice.addPoints(tripId, createPoints(5));
  await phoneDevice.updateTrip(tripId, { notes: 'Day 1. Day 2.' });
  expect(await syncAndReadTrips(phoneDevice, browserDevice, phoneDevice)).toMatchObject([
    { name: COPY_NAME, notes: 'Day 1. Day 2.', points: createPoints(5) },
  ]);
});

test.each([0, 3])(
  'a recording with %i unsynced points continues in the copy of a trip deleted elsewhere',
  async (unsyncedCount) => {
    const recordPoints = (points, status = 'recording') =>
      saveProgress(phoneDevice.runtime, { status, sampler: {}, unsavedRuns: [points] });
    await insertActiveRecording(phoneDevice.runtime, {}, tripId);
    await recordPoints(createPoints(5));
    await syncInOrder(phoneDevice, browserDevice);
    await browserDevice.updateTrip(tripId, { deleted: true });
    await recordPoints(createPoints(unsyncedCount, 5));
    await syncInOrder(browserDevice, phoneDevice);
    expect(await phoneDevice.readTrips()).toMatchObject([
      { id: (await readActiveRecording(phoneDevice.database)).tripId, state: 'recording' },
    ]);

    await recordPoints(createPoints(5 - unsyncedCount, 5 + unsyncedCount), 'completed');
    expect(await syncAndReadTrips(phoneDevice, browserDevice)).toMatchObject([
      { name: COPY_NAME, state: 'completed', points: createPoints(10) },
    ]);
  },
);

test('a plan that is merged in after its trip was deleted here does not count as seen', async () => {
  await saveTripPlan(browserDevice.database, tripId, createStraightPlan('Older'), MONDAY);
  browserDevice.interceptor = () => Promise.reject(new TypeError('No signal'));
  await expect(browserDevice.runSync()).rejects.toThrow();
  browserDevice.interceptor = null;
  await browserDevice.updateTrip(tripId, { deleted: true });
  const plan = createStraightPlan('Newer');
  await saveTripPlan(phoneDevice.database, tripId, plan, TUESDAY);
  expect(
    (await syncAndReadTrips(phoneDevice, browserDevice, phoneDevice)).map((trip) => trip.plan),
  ).toContainEqual(plan);
});

test('a waypoint deleted while the server moves it to a conflict copy is deleted on every device', async () => {
  const waypointId = await phoneDevice.addWaypoint(tripId, 'Bore');
  await browserDevice.updateTrip(tripId, { deleted: true });
  await syncInOrder(phoneDevice, browserDevice);
  runDuringNextRequest(phoneDevice, () =>
    updateWaypoint(phoneDevice.database, waypointId, { deleted: true }, phoneDevice.getTimestamp()),
  );
  expect(await syncAndReadTrips(phoneDevice, phoneDevice, browserDevice)).toMatchObject([
    { name: COPY_NAME, waypoints: [] },
  ]);
});

test.each([
  ['while its deletion is in flight', null],
  ['after 29 days, on a device that has purged it too', 29],
  ['offline, and synced after the server’s purge', 31],
])('a trip restored %s has all of its content, its original name and no link', async (_title, dayCount) => {
  const plan = createStraightPlan('Marree');
  await phoneDevice.addPoints(tripId, createPoints(5));
  await phoneDevice.addWaypoint(tripId, 'Bore');
  await phoneDevice.addPhoto(tripId);
  await saveTripPlan(phoneDevice.database, tripId, plan, phoneDevice.getTimestamp());
  await syncInOrder(phoneDevice, browserDevice);
  const { token } = await requestJson(`/trips/${tripId}/share`, 'POST');

  const restoreTrip = () => phoneDevice.updateTrip(tripId, { deleted: false });
  await phoneDevice.updateTrip(tripId, { deleted: true });
  if (dayCount === null) {
    runDuringNextRequest(phoneDevice, restoreTrip);
  } else {
    await syncInOrder(phoneDevice, browserDevice);
    server.advanceTime(dayCount * DAY_MS);
    browserDevice.advanceTime(31 * DAY_MS);
    await purgeDeletedRecords(server.context);
    await purgeDeletedRows(browserDevice.runtime);
    await restoreTrip();
  }
  expect(await syncAndReadTrips(phoneDevice, phoneDevice, browserDevice)).toMatchObject([
    {
      ...{ id: tripId, name: 'Flinders loop', notes: 'Day 1.', syncState: 'synced', shareToken: null },
      ...{ plan, points: createPoints(5), waypoints: [{ name: 'Bore' }] },
    },
  ]);
  expect(await listStoredPhotos(browserDevice.database, { tripId })).toMatchObject([{ deleted: 0 }]);
  await expect(requestJson(`/shared/${token}`)).rejects.toThrow('Trip no longer shared');
});

test('a trip deleted and restored between two syncs loses its link, and keeps a later link', async () => {
  const { token } = await requestJson(`/trips/${tripId}/share`, 'POST');
  await phoneDevice.runSync();
  for (const deleted of [true, false]) await phoneDevice.updateTrip(tripId, { deleted });
  expect(await syncAndReadTrips(phoneDevice, browserDevice)).toMatchObject([
    { id: tripId, shareToken: null },
  ]);
  await expect(requestJson(`/shared/${token}`)).rejects.toThrow('Trip no longer shared');

  const { token: shareToken } = await requestJson(`/trips/${tripId}/share`, 'POST');
  await phoneDevice.updateTrip(tripId, { notes: 'Day 2.' });
  expect(await syncAndReadTrips(phoneDevice, browserDevice)).toMatchObject([{ notes: 'Day 2.', shareToken }]);
});

test('a waypoint restored after its deletion synced keeps its id and name', async () => {
  const id = await phoneDevice.addWaypoint(tripId, 'Bore');
  for (const deleted of [true, false]) {
    await syncInOrder(phoneDevice, browserDevice);
    await updateWaypoint(phoneDevice.database, id, { deleted }, phoneDevice.getTimestamp());
  }
  expect(await syncAndReadTrips(phoneDevice, browserDevice)).toMatchObject([
    { waypoints: [{ id, name: 'Bore' }] },
  ]);
});

test('the device purge keeps a 31-day-old deletion that the server has not received', async () => {
  await phoneDevice.updateTrip(tripId, { deleted: true });
  phoneDevice.advanceTime(31 * DAY_MS);
  await purgeDeletedRows(phoneDevice.runtime);
  expect(await syncAndReadTrips(phoneDevice, browserDevice)).toEqual([]);
});
