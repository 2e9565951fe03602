import { decodeTracks } from '@saltbush/core/sharing/shared-trip';
import { measureDistanceM, toLatLon } from '@saltbush/core/geo/distance';
import { createDrive, START_TIME_MS } from '@saltbush/core/testing/gps-simulation';
import { NetworkError } from '@saltbush/mobile/lib/api/errors';
import { updateProfile } from '@saltbush/mobile/lib/profile/repository';
import { saveTripPlan } from '@saltbush/mobile/lib/routing/plan-repository';
import { getRecorder } from '@saltbush/mobile/lib/recording/recorder';
import { connectLocationTask } from '@saltbush/mobile/lib/recording/startup';
import { getSyncLauncher, startSyncScheduler } from '@saltbush/mobile/lib/sync/startup';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createFakeBackend } from '../../dev/server/fake-backend';
import { createSyncDevice, dropResponse, runDuringNextRequest, syncInOrder } from '../support/sync-devices';
import { createPoints, createStraightPlan, HAWKER } from '../support/sync-records';

let backend;
let account;
let phone;
let tripId;
beforeEach(async () => {
  backend = createFakeBackend();
  account = backend.createAccount();
  phone = await createSyncDevice(backend, account);
  tripId = await phone.createTrip('Flinders loop');
});
afterEach(() => vi.useRealTimers());

async function readServerTrips(owner = account) {
  const device = await createSyncDevice(backend, owner);
  await device.runSync();
  return device.readTrips();
}

test('an edit during a push stays dirty and is sent by the next pass', async () => {
  runDuringNextRequest(phone, () => phone.updateTrip(tripId, { name: 'Edited' }));
  await phone.runSync();
  expect(await phone.readTrips()).toMatchObject([{ name: 'Edited', syncState: 'dirty' }]);
  await phone.runSync();
  expect(await readServerTrips()).toMatchObject([{ name: 'Edited' }]);
});

test('a lost response, a restart and an edit back to the old name make no conflict copy', async () => {
  await phone.runSync();
  await phone.updateTrip(tripId, { name: 'Typo' });
  phone.interceptor = dropResponse;
  await expect(phone.runSync()).rejects.toThrow(NetworkError);
  phone.interceptor = null;
  await phone.restart();
  await phone.updateTrip(tripId, { name: 'Flinders loop' });
  await phone.runSync();
  expect(await readServerTrips()).toMatchObject([{ name: 'Flinders loop' }]);
});

test('signal that lasts one request at a time still transfers a 12,000-point trip both ways', async () => {
  await phone.addPoints(tripId, createPoints(12_000));
  const desk = await createSyncDevice(backend, account);
  for (const device of [phone, desk].flatMap((value) => Array(4).fill(value))) {
    let requestCount = 0;
    device.interceptor = (sendRequest, { url }) =>
      url.includes('/pull') || requestCount++ === 0
        ? sendRequest()
        : Promise.reject(new TypeError('No signal'));
    await Promise.allSettled([device.runSync()]);
  }
  expect(await desk.readTrips()).toMatchObject([{ syncState: 'synced', points: { length: 12_000 } }]);
});

test('a rejected record is reported on its trip, blocks nothing, and is sent again once edited', async () => {
  await phone.database.runStatement(`UPDATE trips SET notes = char(0)`);
  await phone.createTrip('Valid');
  await phone.runSync();
  expect(await readServerTrips()).toMatchObject([{ name: 'Valid' }]);
  expect((await phone.readTrips())[0].rejectionMessage).toContain('cannot be stored');

  phone.interceptor = vi.fn((sendRequest) => sendRequest());
  await phone.runSync({});
  expect(phone.interceptor.mock.calls.map(([, { init }]) => init.method)).toEqual(['GET']);
  await phone.updateTrip(tripId, { notes: 'Fixed' });
  await phone.runSync({});
  expect(await phone.readTrips()).toMatchObject([{ syncState: 'synced', rejectionMessage: null }, {}]);
});

test('a plan over 5 MB is refused on the device, and survives its trip’s deletion elsewhere', async () => {
  const desk = await createSyncDevice(backend, account);
  await saveTripPlan(phone.database, tripId, createStraightPlan('Marree'), phone.getTimestamp());
  await phone.database.runStatement('UPDATE routePlans SET encodedGeometry = ?', ['?'.repeat(5_000_000)]);
  await syncInOrder(phone, desk);
  await desk.updateTrip(tripId, { deleted: true });
  await syncInOrder(desk, phone);
  expect(await phone.readTrips()).toMatchObject([
    {
      conflictReason: 'deleted',
      plan: createStraightPlan('Marree'),
      rejectionMessage: expect.stringContaining('5 MB limit'),
    },
  ]);
});

test('a record that makes the server answer 500 stays queued while the rest sync', async () => {
  await phone.createTrip('Valid');
  phone.interceptor = async (sendRequest, { init }) =>
    init.body?.includes('Flinders')
      ? Response.json({ code: 'internal_error', message: 'Failed' }, { status: 500 })
      : sendRequest();
  await expect(phone.runSync()).rejects.toThrow('Failed');
  expect(await readServerTrips()).toMatchObject([{ name: 'Valid' }]);
  phone.interceptor = null;
  await phone.runSync({});
  expect(await readServerTrips()).toHaveLength(2);
});

test('switching account during a pass sends nothing to the new account and resumes on switching back', async () => {
  const otherAccount = backend.createAccount();
  await phone.addPoints(tripId, createPoints(3));
  await phone.addWaypoint(null, 'Bore');
  runDuringNextRequest(phone, () => phone.runtime.session.startSession(otherAccount));
  await syncInOrder(phone, phone);
  expect(await phone.runtime.api.requestRaw('/sync/pull', (response) => response.json())).toMatchObject({
    cursor: '0',
  });

  await phone.runtime.session.startSession(account);
  await phone.runSync();
  expect(await readServerTrips()).toMatchObject([{ points: createPoints(3) }]);
});

test('a response that arrives after the account was removed from the device writes nothing', async () => {
  await phone.runSync();
  phone = await createSyncDevice(backend, account);
  runDuringNextRequest(phone, () => phone.runtime.session.removeAccount(account.user.id));
  await phone.runSync();
  expect(await phone.database.selectRows('SELECT id FROM trips')).toEqual([]);
});

test('signing in uploads work done signed out and does not blank the account’s profile', async () => {
  await updateProfile(phone.database, { displayName: 'Dana', vehicle: 'Hilux' }, phone.getTimestamp());
  const tablet = await createSyncDevice(backend);
  await tablet.createTrip('Signed out');
  await updateProfile(tablet.database, { fuelRangeKm: 700 }, tablet.getTimestamp());
  await tablet.runtime.session.startSession(account);
  await syncInOrder(phone, tablet, phone);
  for (const device of [phone, tablet]) {
    expect(await device.readProfile()).toMatchObject({
      displayName: 'Dana',
      vehicle: 'Hilux',
      fuelRangeKm: 700,
    });
    expect(await device.readTrips()).toHaveLength(2);
  }
});

test('a Home that was replaced before it ever synced stays hidden in a shared trip', async () => {
  for (const point of [HAWKER, { lat: -34.9, lon: 138.6 }]) {
    await updateProfile(phone.database, { home: { ...point, label: 'Home' } }, phone.getTimestamp());
  }
  await phone.addPoints(tripId, createPoints(200));
  await phone.runSync();
  const requestJson = (path, method) =>
    phone.runtime.api.requestRaw(path, (response) => response.json(), { method });
  const { token } = await requestJson(`/trips/${tripId}/share`, 'POST');
  const [[firstPosition]] = decodeTracks(await requestJson(`/shared/${token}`));
  expect(measureDistanceM(HAWKER, toLatLon(firstPosition))).toBeGreaterThan(999);
});

test('the location task pushes the live position in a process with no screen and suspended timers', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  let timeMs = START_TIME_MS;
  const recordingUpdates = { startUpdates: async () => undefined, setHandler: vi.fn() };
  phone = await createSyncDevice(backend, account, {
    getTimeMs: () => timeMs,
    locationProvider: { recordingUpdates },
  });
  await getRecorder(phone.runtime).startRecording();

  const runtime = phone.createRuntime();
  connectLocationTask(runtime, getSyncLauncher(runtime).pushRecordedPoints);
  phone.interceptor = vi.fn((sendRequest) => sendRequest());
  for (const fix of createDrive(0, 100)) {
    timeMs = fix.t;
    await recordingUpdates.setHandler.mock.lastCall[0]([fix]);
  }
  const [{ state, points }] = await readServerTrips();
  expect(state).toBe('recording');
  expect(timeMs - points.at(-1).t).toBeLessThanOrEqual(35_000);
  const pullCount = phone.interceptor.mock.calls.filter(([, { url }]) => url.includes('/pull')).length;
  expect(pullCount).toBeLessThanOrEqual((timeMs - START_TIME_MS) / 30_000 + 1);
});

test('the scheduler retries with backoff, then follows edits, recorded points and deletions', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
  phone.interceptor = vi.fn(() => Promise.reject(new TypeError('No signal')));
  const stopScheduler = startSyncScheduler(phone.runtime);
  await vi.advanceTimersByTimeAsync(600_000);
  expect(phone.interceptor.mock.calls.length).toBeLessThan(25);

  phone.interceptor = null;
  await vi.advanceTimersByTimeAsync(300_000);
  await phone.updateTrip(tripId, { name: 'Edited' });
  await vi.advanceTimersByTimeAsync(2_000);
  expect(await readServerTrips()).toMatchObject([{ name: 'Edited' }]);

  await phone.addPoints(tripId, createPoints(3));
  await vi.advanceTimersByTimeAsync(21_000);
  expect(await readServerTrips()).toMatchObject([{ points: createPoints(3) }]);

  await phone.updateTrip(tripId, { deleted: true });
  await vi.advanceTimersByTimeAsync(21_000);
  expect(await readServerTrips()).toEqual([]);
  stopScheduler();
});
