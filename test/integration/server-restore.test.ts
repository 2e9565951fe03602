import { deletePhoto } from '@saltbush/mobile/lib/photos/files';
import { updateProfile } from '@saltbush/mobile/lib/profile/repository';
import { saveTripPlan } from '@saltbush/mobile/lib/routing/plan-repository';
import { readAccountSyncStatus } from '@saltbush/mobile/lib/sync/status';
import { createTemporaryDatabase, runAdminStatement } from '@saltbush/server/testing/databases';
import { afterEach, beforeEach, expect, onTestFinished, test } from 'vitest';
import { createPhotoServices, createSyncDevice, startSyncServer, syncInOrder } from '../support/sync-devices';
import { createPoints, createStraightPlan } from '../support/sync-records';

const API_URL = 'http://backend.test';

let server, account, phone, desktop, tripId, segmentId;

async function createDevice() {
  const backend = { apiUrl: API_URL, fetch: (url, init) => fetch(url.replace(API_URL, server.apiUrl), init) };
  return createSyncDevice(backend, account, await createPhotoServices());
}

/** Copies the server's database, and returns a function that replaces `server` with one on that copy. */
async function createBackup() {
  const databaseName = new URL(server.environment.DATABASE_URL).pathname.slice(1);
  // PostgreSQL copies a database only while nothing is connected to it.
  server.context.pool.removeAllListeners('error').on('error', () => undefined);
  await runAdminStatement(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '${databaseName}'`,
  );
  const backup = await createTemporaryDatabase(databaseName);
  onTestFinished(backup.drop);
  return async () => {
    await server.close();
    server = await startSyncServer({ templateName: backup.name });
  };
}

const listPhotos = (device) =>
  device.database.selectRows('SELECT id, tripId, remoteKey FROM photos WHERE NOT deleted ORDER BY id');

/** Syncs both devices, asserts that they agree with a new device, and returns that device. */
async function syncUntilConverged() {
  const newDevice = await createDevice();
  await syncInOrder(phone, desktop, phone, newDevice);
  for (const device of [phone, desktop]) {
    expect(await device.readTrips()).toEqual(await newDevice.readTrips());
    expect(await listPhotos(device)).toEqual(await listPhotos(newDevice));
    expect(await readAccountSyncStatus(device.database)).toMatchObject({
      pendingCount: 0,
      rejectionMessage: null,
    });
    expect(await recordSyncRequests(device)).toEqual(['/sync/pull']);
  }
  return newDevice;
}

async function recordSyncRequests(device) {
  const paths = [];
  device.interceptor = (sendRequest, { url }) => {
    paths.push(new URL(url).pathname);
    return sendRequest();
  };
  await device.runSync();
  device.interceptor = null;
  return paths;
}

beforeEach(async () => {
  server = await startSyncServer();
  account = await server.createAccount();
  [phone, desktop] = await Promise.all([createDevice(), createDevice()]);
  tripId = await phone.createTrip('Flinders', { state: 'recording' });
  segmentId = await phone.addPoints(tripId, createPoints(10));
  await syncInOrder(phone, desktop);
});
afterEach(() => server.close());

test('devices resend every record that was synced after the backup, also when it is restored twice', async () => {
  const deletedTripId = await phone.createTrip('Deleted');
  await phone.addWaypoint(deletedTripId, 'Gate');
  await phone.addPhoto(tripId);
  await phone.runSync();
  const restoreBackup = await createBackup();

  await deletePhoto(phone.runtime, (await listPhotos(phone))[0].id);
  await phone.updateTrip(deletedTripId, { deleted: true });
  await phone.updateTrip(tripId, { notes: 'Wet', state: 'completed' });
  await phone.addPoints(tripId, createPoints(10, 10), segmentId);
  const newTripId = await phone.createTrip('Simpson');
  const plan = createStraightPlan('Marree');
  await saveTripPlan(phone.database, newTripId, plan, phone.getTimestamp());
  await phone.addPoints(newTripId, createPoints(7));
  await phone.addWaypoint(newTripId, 'Big Red');
  await phone.addPhoto(newTripId);
  await updateProfile(phone.database, { fuelRangeKm: 700 }, phone.getTimestamp());
  await syncInOrder(phone, desktop);

  for (let restoreCount = 0; restoreCount < 2; restoreCount++) {
    await restoreBackup();
    const newDevice = await syncUntilConverged();
    expect(await newDevice.readTrips()).toMatchObject([
      { name: 'Flinders', notes: 'Wet', state: 'completed', points: createPoints(20) },
      { name: 'Simpson', plan, points: createPoints(7), waypoints: [{ name: 'Big Red' }] },
    ]);
    expect(await listPhotos(newDevice)).toMatchObject([{ tripId: newTripId }]);
    expect((await newDevice.readProfile()).fuelRangeKm).toBe(700);
  }
});

test('unsent content of a lost trip is pushed after the trip, and a change made after the restore reaches every device', async () => {
  const restoreBackup = await createBackup();
  const lostTripId = await phone.createTrip('Lost');
  await phone.runSync();
  await restoreBackup();
  await desktop.updateTrip(tripId, { notes: 'After the restore' });
  await desktop.runSync();
  await phone.addWaypoint(lostTripId, 'Unsent');
  await phone.runSync({ isManual: false });

  expect((await phone.readTrips()).map((trip) => trip.syncState)).toEqual(['synced', 'synced']);
  expect(await (await syncUntilConverged()).readTrips()).toMatchObject([
    { name: 'Flinders', notes: 'After the restore' },
    { name: 'Lost', waypoints: [{ name: 'Unsent' }] },
  ]);
});

test('a lost edit and a different edit made after the restore are both kept', async () => {
  const restoreBackup = await createBackup();
  await phone.updateTrip(tripId, { notes: 'Lost' });
  await phone.runSync();
  await restoreBackup();
  await desktop.updateTrip(tripId, { notes: 'New' });
  await desktop.runSync();

  const trips = await (await syncUntilConverged()).readTrips();
  expect(trips.map((trip) => trip.notes).sort()).toEqual(['Lost', 'New']);
});

test('points are sent again when nothing else was lost', async () => {
  const restoreBackup = await createBackup();
  await phone.addPoints(tripId, createPoints(5, 10), segmentId);
  await phone.runSync();
  await restoreBackup();

  expect(await (await syncUntilConverged()).readTrips()).toMatchObject([{ points: createPoints(15) }]);
});

test('a link that was revoked after the backup is revoked again, and an unrevoked one stays valid', async () => {
  const sharedTripId = await phone.createTrip('Still shared');
  await phone.runSync();
  const tokens = [];
  for (const id of [tripId, sharedTripId]) {
    tokens.push((await server.sendRequest('POST', `/trips/${id}/share`, { account })).json().token);
  }
  const restoreBackup = await createBackup();
  await server.sendRequest('DELETE', `/trips/${tripId}/share`, { account });
  await phone.updateTrip(sharedTripId, { notes: 'Edited' });
  await phone.runSync();
  await restoreBackup();
  await syncUntilConverged();

  const responses = await Promise.all(tokens.map((token) => server.sendRequest('GET', `/shared/${token}`)));
  expect(responses.map((response) => response.statusCode)).toEqual([404, 200]);
});

test('devices resend nothing after a lossless move to a new database', async () => {
  await (
    await createBackup()
  )();
  expect(await recordSyncRequests(phone)).toEqual(['/sync/pull']);
  await phone.updateTrip(tripId, { notes: 'Moved' });
  expect(await recordSyncRequests(phone)).toEqual(['/sync/push', '/sync/pull']);
  expect(await (await syncUntilConverged()).readTrips()).toMatchObject([{ notes: 'Moved' }]);
});
