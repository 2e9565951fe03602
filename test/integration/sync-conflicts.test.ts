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
let desk;
let phone;
let tripId;
beforeAll(async () => void (server = await startSyncServer()));
afterAll(() => server.close());
beforeEach(async () => {
  const account = await server.createAccount();
  desk = await createSyncDevice(server, account);
  phone = await createSyncDevice(server, account, await createPhotoServices());
  tripId = await desk.createTrip('Flinders loop', { notes: 'Day 1.' });
  await syncInOrder(desk, phone);
});

/** Syncs `devices` in order, checks that both devices then agree, and returns their trips. */
async function syncAndReadTrips(...devices) {
  await syncInOrder(...devices);
  const trips = await desk.readTrips();
  expect(await phone.readTrips()).toEqual(trips);
  return trips;
}

const requestJson = (path, method) =>
  desk.runtime.api.requestRaw(path, (response) => response.json(), { method });

test('one waypoint is still one after syncing A, B, then A', async () => {
  await desk.addWaypoint(tripId, 'Bore');
  expect(await syncAndReadTrips(desk, phone, desk)).toMatchObject([
    { waypoints: [{ name: 'Bore' }], syncState: 'synced' },
  ]);
});

test('a waypoint from each device survives with no conflict copy', async () => {
  await desk.addWaypoint(tripId, 'Bore');
  await phone.addWaypoint(tripId, 'Ruin');
  expect(await syncAndReadTrips(desk, phone, desk)).toMatchObject([{ waypoints: { length: 2 } }]);
});

test('a pause on the phone and a note at the desk both apply, and start no recording at the desk', async () => {
  await phone.updateTrip(tripId, { state: 'paused' });
  await desk.updateTrip(tripId, { notes: 'Book the ferry' });
  expect(await syncAndReadTrips(desk, phone, desk)).toMatchObject([
    { state: 'paused', notes: 'Book the ferry' },
  ]);
  expect(await readActiveRecording(desk.database)).toBeNull();
});

test('a later edit from a device whose clock is an hour slow survives', async () => {
  phone.advanceTime(-3_600_000);
  await phone.updateTrip(tripId, { name: 'Renamed' });
  expect(await syncAndReadTrips(phone, desk)).toMatchObject([{ name: 'Renamed' }]);
});

test('Monday’s edit uploaded on Friday reaches a device that last pulled on Wednesday', async () => {
  const advanceDays = (dayCount) =>
    [server, desk, phone].forEach(({ advanceTime }) => advanceTime(dayCount * DAY_MS));
  await phone.updateTrip(tripId, { notes: 'Monday' });
  advanceDays(2);
  await desk.addWaypoint(null, 'Wednesday');
  await desk.runSync();
  advanceDays(2);
  expect(await syncAndReadTrips(phone, desk)).toMatchObject([{ notes: 'Monday' }]);
});

test('notes appended on two devices are both kept, and renaming the copy ends its conflict state', async () => {
  await desk.updateTrip(tripId, { notes: 'Day 1. Desk.' });
  phone.advanceTime(60_000);
  await phone.updateTrip(tripId, { notes: 'Day 1. Phone.' });
  const trips = await syncAndReadTrips(desk, phone, desk);
  expect(trips).toMatchObject([
    { id: tripId, notes: 'Day 1. Phone.', syncState: 'synced' },
    { name: COPY_NAME, notes: 'Day 1. Desk.', syncState: 'conflict', conflictReason: 'edited' },
  ]);
  await desk.updateTrip(trips[1].id, { name: 'Desk notes' });
  expect(await syncAndReadTrips(desk, phone)).toMatchObject([
    { syncState: 'synced' },
    { syncState: 'synced' },
  ]);
});

test.each([['desk'], ['phone']])(
  'later notes win over an even later rename when the %s syncs first',
  async (firstName) => {
    await desk.updateTrip(tripId, { notes: 'Older' });
    phone.advanceTime(60_000);
    await phone.updateTrip(tripId, { notes: 'Newer' });
    desk.advanceTime(120_000);
    await desk.updateTrip(tripId, { name: 'Renamed', notes: 'Older' });
    expect(await syncAndReadTrips({ desk, phone }[firstName], desk, phone, desk)).toMatchObject([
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
    await insertActiveRecording(phone.runtime, {}, tripId);
    await recordPoints(phone, phonePoints, 'recording');
    await phone.runSync();
    if (hasSeenFirst) await desk.runSync();
    await insertActiveRecording(desk.runtime, {}, tripId);
    if (hasSeenFirst) await desk.runSync();
    await recordPoints(desk, createPoints(5, 1_000), 'completed');
    await desk.runSync();
    expect(await requestJson(`/shared/${token}`)).toMatchObject({
      state: 'recording',
      lastPosition: { lat: phonePoints.at(-1).lat },
    });

    await recordPoints(phone, [], 'completed');
    expect(await syncAndReadTrips(phone, desk)).toMatchObject([{ state: 'completed' }]);
    expect(await requestJson(`/shared/${token}`)).toMatchObject({ lastPosition: null });
  },
);

test('a recording device that was silent for 31 days no longer holds a trip open, and reopens it on return', async () => {
  await insertActiveRecording(phone.runtime, {}, tripId);
  await syncInOrder(phone, desk);
  for (const { advanceTime } of [desk, phone]) advanceTime(31 * DAY_MS);
  await insertActiveRecording(desk.runtime, {}, tripId);
  await saveProgress(desk.runtime, { status: 'completed', sampler: {}, unsavedRuns: [] });
  await desk.runSync();
  expect(await desk.readTrips()).toMatchObject([{ state: 'completed' }]);
  expect(await syncAndReadTrips(phone, desk)).toMatchObject([{ state: 'recording' }]);
});

test('another device can complete the trip of a silent recording device, which reopens it on return', async () => {
  await insertActiveRecording(phone.runtime, {}, tripId);
  await syncInOrder(phone, desk);
  await saveProgress(phone.runtime, { status: 'recording', sampler: {}, unsavedRuns: [createPoints(5)] });
  await endRemoteRecordings(desk.database, tripId, desk.getTimestamp());
  await desk.runSync();
  expect(await desk.readTrips()).toMatchObject([{ state: 'completed' }]);
  expect(await syncAndReadTrips(phone, desk)).toMatchObject([
    { state: 'recording', points: createPoints(5) },
  ]);
});

test.each(['desk', 'phone'])(
  'a typed name wins over a later generated one with no conflict copy, when the %s syncs first',
  async (firstDevice) => {
    const id = await insertActiveRecording(phone.runtime, {});
    await syncInOrder(phone, desk);
    await desk.updateTrip(id, { name: 'Easter' });
    phone.advanceTime(1_000);
    await saveProgress(phone.runtime, { status: 'completed', sampler: {}, unsavedRuns: [] });
    await saveGeneratedName(phone.database, id, 'Hawker to Wilpena', phone.getTimestamp());
    const trips = await syncAndReadTrips(firstDevice === 'desk' ? desk : phone, desk, phone, desk);
    expect(trips.map(({ name }) => name)).toEqual(['Easter', 'Flinders loop']);
  },
);

test.each([{ note: 'Key under the drum' }, { deleted: true }])(
  'the conflict copy of a waypoint that one device made private is private, after %o',
  async (changes) => {
    const id = await desk.addWaypoint(tripId, 'Secret camp');
    await syncInOrder(desk, phone);
    await updateWaypoint(phone.database, id, { note: 'Shady' }, MONDAY);
    await updateWaypoint(desk.database, id, { ...changes, isPrivate: true }, TUESDAY);
    const [{ waypoints }] = await syncAndReadTrips(desk, phone, desk);
    expect(waypoints).toContainEqual(expect.objectContaining({ name: 'Secret camp (conflict copy)' }));
    expect(waypoints.filter(({ isPrivate }) => !isPrivate)).toEqual([]);
  },
);

test('authors blocked concurrently on two devices are both blocked, and a later unblock applies', async () => {
  const authors = ['First', 'Second'].map((name) => ({ id: crypto.randomUUID(), name }));
  await updateProfile(phone.database, { blockedAuthors: [authors[0]] }, MONDAY);
  await updateProfile(desk.database, { blockedAuthors: [authors[1]] }, MONDAY);
  await syncInOrder(desk, phone, desk);
  expect((await desk.readProfile()).blockedAuthors).toEqual(authors);

  await updateProfile(desk.database, { blockedAuthors: [authors[1]] }, TUESDAY);
  await updateProfile(phone.database, { vehicle: 'Troopy' }, TUESDAY);
  await syncInOrder(desk, phone);
  expect((await phone.readProfile()).blockedAuthors).toEqual([authors[1]]);
});

test.each([0, 31])('a trip deleted %i days ago stays deleted when a stale device syncs', async (dayCount) => {
  await phone.addPoints(tripId, createPoints(5));
  await syncInOrder(phone, desk);
  await desk.updateTrip(tripId, { deleted: true });
  await desk.runSync();
  server.advanceTime(dayCount * DAY_MS);
  await purgeDeletedRecords(server.context);
  expect(await syncAndReadTrips(phone, desk)).toEqual([]);
});

test.each([0, 31])(
  'what a stale device added to a trip deleted %i days ago is kept in one conflict copy',
  async (dayCount) => {
    const segmentId = await phone.addPoints(tripId, createPoints(5));
    await syncInOrder(phone, desk);
    await desk.updateTrip(tripId, { deleted: true });
    await desk.runSync();
    for (const { advanceTime } of [server, desk, phone]) advanceTime(dayCount * DAY_MS);
    await purgeDeletedRecords(server.context);
    await purgeDeletedRows(desk.runtime);
    expect(await desk.database.selectRows('SELECT seq FROM trackPoints')).toHaveLength(dayCount ? 0 : 5);

    const plan = createStraightPlan('Marree');
    const photo = { id: crypto.randomUUID(), tripId, fileName: 'a.jpg', takenAt: MONDAY, updatedAt: MONDAY };
    await phone.addPoints(tripId, createPoints(5, 5), segmentId);
    await phone.addWaypoint(tripId, 'Bore');
    await saveTripPlan(phone.database, tripId, plan, phone.getTimestamp());
    await insertSyncedRow(phone.database, 'photos', photo);

    const trips = await syncAndReadTrips(phone, desk);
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
    expect(await listStoredPhotos(desk.database, { tripId: trips[0].id })).toMatchObject([{ id: photo.id }]);
  },
);

test('a deletion that arrives late preserves what another device synced meanwhile', async () => {
  await desk.updateTrip(tripId, { deleted: true });
  await phone.addPoints(tripId, createPoints(5));
  await phone.updateTrip(tripId, { notes: 'Day 1. Day 2.' });
  expect(await syncAndReadTrips(phone, desk, phone)).toMatchObject([
    { name: COPY_NAME, notes: 'Day 1. Day 2.', points: createPoints(5) },
  ]);
});

test.each([0, 3])(
  'a recording with %i unsynced points continues in the copy of a trip deleted elsewhere',
  async (unsyncedCount) => {
    const recordPoints = (points, status = 'recording') =>
      saveProgress(phone.runtime, { status, sampler: {}, unsavedRuns: [points] });
    await insertActiveRecording(phone.runtime, {}, tripId);
    await recordPoints(createPoints(5));
    await syncInOrder(phone, desk);
    await desk.updateTrip(tripId, { deleted: true });
    await recordPoints(createPoints(unsyncedCount, 5));
    await syncInOrder(desk, phone);
    expect(await phone.readTrips()).toMatchObject([
      { id: (await readActiveRecording(phone.database)).tripId, state: 'recording' },
    ]);

    await recordPoints(createPoints(5 - unsyncedCount, 5 + unsyncedCount), 'completed');
    expect(await syncAndReadTrips(phone, desk)).toMatchObject([
      { name: COPY_NAME, state: 'completed', points: createPoints(10) },
    ]);
  },
);

test('a plan that is merged in after its trip was deleted here does not count as seen', async () => {
  await saveTripPlan(desk.database, tripId, createStraightPlan('Older'), MONDAY);
  desk.interceptor = () => Promise.reject(new TypeError('No signal'));
  await expect(desk.runSync()).rejects.toThrow();
  desk.interceptor = null;
  await desk.updateTrip(tripId, { deleted: true });
  const plan = createStraightPlan('Newer');
  await saveTripPlan(phone.database, tripId, plan, TUESDAY);
  expect((await syncAndReadTrips(phone, desk, phone)).map((trip) => trip.plan)).toContainEqual(plan);
});

test('a waypoint deleted while the server moves it to a conflict copy ends deleted everywhere', async () => {
  const waypointId = await phone.addWaypoint(tripId, 'Bore');
  await desk.updateTrip(tripId, { deleted: true });
  await syncInOrder(phone, desk);
  runDuringNextRequest(phone, () =>
    updateWaypoint(phone.database, waypointId, { deleted: true }, phone.getTimestamp()),
  );
  expect(await syncAndReadTrips(phone, phone, desk)).toMatchObject([{ name: COPY_NAME, waypoints: [] }]);
});

test.each([
  ['while its deletion is in flight', null],
  ['after 29 days, on a device that has purged it too', 29],
  ['offline, and synced after the server’s purge', 31],
])('a trip restored %s is whole, with its own name and no link', async (_title, dayCount) => {
  const plan = createStraightPlan('Marree');
  await phone.addPoints(tripId, createPoints(5));
  await phone.addWaypoint(tripId, 'Bore');
  await phone.addPhoto(tripId);
  await saveTripPlan(phone.database, tripId, plan, phone.getTimestamp());
  await syncInOrder(phone, desk);
  const { token } = await requestJson(`/trips/${tripId}/share`, 'POST');

  const restoreTrip = () => phone.updateTrip(tripId, { deleted: false });
  await phone.updateTrip(tripId, { deleted: true });
  if (dayCount === null) {
    runDuringNextRequest(phone, restoreTrip);
  } else {
    await syncInOrder(phone, desk);
    server.advanceTime(dayCount * DAY_MS);
    desk.advanceTime(31 * DAY_MS);
    await purgeDeletedRecords(server.context);
    await purgeDeletedRows(desk.runtime);
    await restoreTrip();
  }
  expect(await syncAndReadTrips(phone, phone, desk)).toMatchObject([
    {
      ...{ id: tripId, name: 'Flinders loop', notes: 'Day 1.', syncState: 'synced', shareToken: null },
      ...{ plan, points: createPoints(5), waypoints: [{ name: 'Bore' }] },
    },
  ]);
  expect(await listStoredPhotos(desk.database, { tripId })).toMatchObject([{ deleted: 0 }]);
  await expect(requestJson(`/shared/${token}`)).rejects.toThrow('Trip no longer shared');
});

test('a trip deleted and restored between two syncs loses its link, and keeps a later link', async () => {
  const { token } = await requestJson(`/trips/${tripId}/share`, 'POST');
  await phone.runSync();
  for (const deleted of [true, false]) await phone.updateTrip(tripId, { deleted });
  expect(await syncAndReadTrips(phone, desk)).toMatchObject([{ id: tripId, shareToken: null }]);
  await expect(requestJson(`/shared/${token}`)).rejects.toThrow('Trip no longer shared');

  const { token: shareToken } = await requestJson(`/trips/${tripId}/share`, 'POST');
  await phone.updateTrip(tripId, { notes: 'Day 2.' });
  expect(await syncAndReadTrips(phone, desk)).toMatchObject([{ notes: 'Day 2.', shareToken }]);
});

test('a waypoint restored after its deletion synced keeps its id and name', async () => {
  const id = await phone.addWaypoint(tripId, 'Bore');
  for (const deleted of [true, false]) {
    await syncInOrder(phone, desk);
    await updateWaypoint(phone.database, id, { deleted }, phone.getTimestamp());
  }
  expect(await syncAndReadTrips(phone, desk)).toMatchObject([{ waypoints: [{ id, name: 'Bore' }] }]);
});

test('the device purge keeps a 31-day-old deletion that the server has not received', async () => {
  await phone.updateTrip(tripId, { deleted: true });
  phone.advanceTime(31 * DAY_MS);
  await purgeDeletedRows(phone.runtime);
  expect(await syncAndReadTrips(phone, desk)).toEqual([]);
});
