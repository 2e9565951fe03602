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
let phoneDevice;
let tripId;
beforeEach(async () => {
  backend = createFakeBackend();
  account = backend.createAccount();
  phoneDevice = await createSyncDevice(backend, account);
  tripId = await phoneDevice.createTrip('Flinders loop');
});
afterEach(() => vi.useRealTimers());

async function readServerTrips(owner = account) {
  const device = await createSyncDevice(backend, owner);
  await device.runSync();
  return device.readTrips();
}

test('an edit during a push stays dirty and is sent by the next pass', async () => {
  runDuringNextRequest(phoneDevice, () => phoneDevice.updateTrip(tripId, { name: 'Edited' }));
  await phoneDevice.runSync();
  expect(await phoneDevice.readTrips()).toMatchObject([{ name: 'Edited', syncState: 'dirty' }]);
  await phoneDevice.runSync();
  expect(await readServerTrips()).toMatchObject([{ name: 'Edited' }]);
});

test('a lost response, a restart and an edit back to the old name make no conflict copy', async () => {
  await phoneDevice.runSync();
  await phoneDevice.updateTrip(tripId, { name: 'Typo' });
  phoneDevice.interceptor = dropResponse;
  await expect(phoneDevice.runSync()).rejects.toThrow(NetworkError);
  phoneDevice.interceptor = null;
  await phoneDevice.restart();
  await phoneDevice.updateTrip(tripId, { name: 'Flinders loop' });
  await phoneDevice.runSync();
  expect(await readServerTrips()).toMatchObject([{ name: 'Flinders loop' }]);
});

test('a connection that drops after each request still transfers a 12,000-point trip in both directions', async () => {
  await phoneDevice.addPoints(tripId, createPoints(12_000));
  const browserDevice = await createSyncDevice(backend, account);
  for (const device of [phoneDevice, browserDevice].flatMap((value) => Array(4).fill(value))) {
    let requestCount = 0;
    device.interceptor = (sendRequest, { url }) =>
      url.includes('/pull') || requestCount++ === 0
        ? sendRequest()
        : Promise.reject(new TypeError('No signal'));
    await Promise.allSettled([device.runSync()]);
  }
  expect(await browserDevice.readTrips()).toMatchObject([
    { syncState: 'synced', points: { length: 12_000 } },
  ]);
});

test('a rejected record is reported on its trip, blocks nothing, and is sent again once edited', async () => {
  await phoneDevice.database.runStatement(`UPDATE trips SET notes = char(0)`);
  await phoneDevice.createTrip('Valid');
  await phoneDevice.runSync();
  expect(await readServerTrips()).toMatchObject([{ name: 'Valid' }]);
  expect((await phoneDevice.readTrips())[0].rejectionMessage).toContain('cannot be stored');

  phoneDevice.interceptor = vi.fn((sendRequest) => sendRequest());
  await phoneDevice.runSync({});
  expect(phoneDevice.interceptor.mock.calls.map(([, { init }]) => init.method)).toEqual(['GET']);
  await phoneDevice.updateTrip(tripId, { notes: 'Fixed' });
  await phoneDevice.runSync({});
  expect(await phoneDevice.readTrips()).toMatchObject([{ syncState: 'synced', rejectionMessage: null }, {}]);
});

test('a plan over 5 MB is rejected on the device, and is kept after another device deletes its trip', async () => {
  const browserDevice = await createSyncDevice(backend, account);
  await saveTripPlan(phoneDevice.database, tripId, createStraightPlan('Marree'), phoneDevice.getTimestamp());
  await phoneDevice.database.runStatement('UPDATE routePlans SET encodedGeometry = ?', [
    '?'.repeat(5_000_000),
  ]);
  await syncInOrder(phoneDevice, browserDevice);
  await browserDevice.updateTrip(tripId, { deleted: true });
  await syncInOrder(browserDevice, phoneDevice);
  expect(await phoneDevice.readTrips()).toMatchObject([
    {
      conflictReason: 'deleted',
      plan: createStraightPlan('Marree'),
      rejectionMessage: expect.stringContaining('5 MB limit'),
    },
  ]);
});

test('a record that causes status 500 stays queued while the others sync', async () => {
  await phoneDevice.createTrip('Valid');
  phoneDevice.interceptor = async (sendRequest, { init }) =>
    init.body?.includes('Flinders')
      ? Response.json({ code: 'internal_error', message: 'Failed' }, { status: 500 })
      : sendRequest();
  await expect(phoneDevice.runSync()).rejects.toThrow('Failed');
  expect(await readServerTrips()).toMatchObject([{ name: 'Valid' }]);
  phoneDevice.interceptor = null;
  await phoneDevice.runSync({});
  expect(await readServerTrips()).toHaveLength(2);
});

test('switching account during a pass sends nothing to the new account and resumes on switching back', async () => {
  const otherAccount = backend.createAccount();
  await phoneDevice.addPoints(tripId, createPoints(3));
  await phoneDevice.addWaypoint(null, 'Bore');
  runDuringNextRequest(phoneDevice, () => phoneDevice.runtime.session.startSession(otherAccount));
  await syncInOrder(phoneDevice, phoneDevice);
  expect(await phoneDevice.runtime.api.requestRaw('/sync/pull', (response) => response.json())).toMatchObject(
    {
      cursor: '0',
    },
  );

  await phoneDevice.runtime.session.startSession(account);
  await phoneDevice.runSync();
  expect(await readServerTrips()).toMatchObject([{ points: createPoints(3) }]);
});

test('a response that arrives after the account was removed from the device writes nothing', async () => {
  await phoneDevice.runSync();
  phoneDevice = await createSyncDevice(backend, account);
  runDuringNextRequest(phoneDevice, () => phoneDevice.runtime.session.removeAccount(account.user.id));
  await phoneDevice.runSync();
  expect(await phoneDevice.database.selectRows('SELECT id FROM trips')).toEqual([]);
});

test('signing in uploads the records created while signed out and does not clear the account’s profile', async () => {
  await updateProfile(
    phoneDevice.database,
    { displayName: 'Dana', vehicle: 'Hilux' },
    phoneDevice.getTimestamp(),
  );
  const tabletDevice = await createSyncDevice(backend);
  await tabletDevice.createTrip('Signed out');
  await updateProfile(tabletDevice.database, { fuelRangeKm: 700 }, tabletDevice.getTimestamp());
  await tabletDevice.runtime.session.startSession(account);
  await syncInOrder(phoneDevice, tabletDevice, phoneDevice);
  for (const device of [phoneDevice, tabletDevice]) {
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
    await updateProfile(
      phoneDevice.database,
      { home: { ...point, label: 'Home' } },
      phoneDevice.getTimestamp(),
    );
  }
  await phoneDevice.addPoints(tripId, createPoints(200));
  await phoneDevice.runSync();
  const requestJson = (path, method) =>
    phoneDevice.runtime.api.requestRaw(path, (response) => response.json(), { method });
  const { token } = await requestJson(`/trips/${tripId}/share`, 'POST');
  const [[firstPosition]] = decodeTracks(await requestJson(`/shared/${token}`));
  expect(measureDistanceM(HAWKER, toLatLon(firstPosition))).toBeGreaterThan(999);
});

test('the location task pushes the live position in a process with no screen and suspended timers', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  let timeMs = START_TIME_MS;
  const recordingUpdates = { startUpdates: async () => undefined, setHandler: vi.fn() };
  phoneDevice = await createSyncDevice(backend, account, {
    getTimeMs: () => timeMs,
    locationProvider: { recordingUpdates },
  });
  await getRecorder(phoneDevice.runtime).startRecording();

  const runtime = phoneDevice.createRuntime();
  connectLocationTask(runtime, getSyncLauncher(runtime).pushRecordedPoints);
  phoneDevice.interceptor = vi.fn((sendRequest) => sendRequest());
  for (const fix of createDrive(0, 100)) {
    timeMs = fix.t;
    await recordingUpdates.setHandler.mock.lastCall[0]([fix]);
  }
  const [{ state, points }] = await readServerTrips();
  expect(state).toBe('recording');
  expect(timeMs - points.at(-1).t).toBeLessThanOrEqual(35_000);
  const pullCount = phoneDevice.interceptor.mock.calls.filter(([, { url }]) => url.includes('/pull')).length;
  expect(pullCount).toBeLessThanOrEqual((timeMs - START_TIME_MS) / 30_000 + 1);
});

test('the scheduler retries with backoff, then follows edits, recorded points and deletions', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
  phoneDevice.interceptor = vi.fn(() => Promise.reject(new TypeError('No signal')));
  const stopScheduler = startSyncScheduler(phoneDevice.runtime);
  await vi.advanceTimersByTimeAsync(600_000);
  expect(phoneDevice.interceptor.mock.calls.length).toBeLessThan(25);

  phoneDevice.interceptor = null;
  await vi.advanceTimersByTimeAsync(300_000);
  await phoneDevice.updateTrip(tripId, { name: 'Edited' });
  await vi.advanceTimersByTimeAsync(2_000);
  expect(await readServerTrips()).toMatchObject([{ name: 'Edited' }]);

  await phoneDevice.addPoints(tripId, createPoints(3));
  await vi.advanceTimersByTimeAsync(21_000);
  expect(await readServerTrips()).toMatchObject([{ points: createPoints(3) }]);

  await phoneDevice.updateTrip(tripId, { deleted: true });
  await vi.advanceTimersByTimeAsync(21_000);
  expect(await readServerTrips()).toEqual([]);
  stopScheduler();
});
