import { setTimeout as waitMs } from 'node:timers/promises';
import { toCellId } from '@saltbush/core/offline/cells';
import { addRegion } from '@saltbush/mobile/lib/offline/region-actions';
import { listRegions } from '@saltbush/mobile/lib/offline/region-repository';
import { startOfflineMaintenance } from '@saltbush/mobile/lib/offline/startup';
import { startSyncScheduler } from '@saltbush/mobile/lib/sync/startup';
import { CAMPSITE_FEATURES } from '@saltbush/server/testing/community';
import { importFixtureMap } from '@saltbush/server/testing/fixture-map';
import { lockTable } from '@saltbush/server/testing/table-locks';
import { createTestContext } from '@saltbush/server/testing/test-context';
import { createTestAccount } from '@saltbush/server/testing/test-server';
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { createMemoryChunkStorage } from '../support/memory-chunk-storage';
import { startDatabaseProxy, startServerProcess } from '../support/server-process';
import { createPhotoServices, createSyncDevice } from '../support/sync-devices';
import { createPoints } from '../support/sync-records';

const POLL_OPTIONS = { timeout: 120_000, interval: 200 };

let storage, map, proxy, servers;
beforeAll(async () => {
  storage = await createTestContext();
  map = await importFixtureMap(storage.context, CAMPSITE_FEATURES);
  proxy = await startDatabaseProxy(storage.environment.DATABASE_URL);
  servers = await Promise.all(
    [1, 2].map(() => startServerProcess({ ...storage.environment, DATABASE_URL: proxy.url })),
  );
});
beforeEach(() => servers.forEach((server) => server.printLogOnFailure()));
afterAll(async () => {
  await Promise.all(servers.map((server) => server.kill()));
  proxy.stop();
  await storage.close();
});

async function createDevice(server, account) {
  return createSyncDevice(server, account, {
    chunkStorage: createMemoryChunkStorage(),
    ...(await createPhotoServices()),
  });
}

function startBackgroundWork({ runtime }) {
  for (const stopTask of [
    runtime.connectivity.startMonitoring(),
    startSyncScheduler(runtime),
    startOfflineMaintenance(runtime),
  ]) {
    onTestFinished(stopTask);
  }
}

/**
 * Starts the device's background work, kills the first server while a request to `path` is blocked on `lock`,
 * and starts that server again. Fails unless the kill is what ends that request.
 */
async function killServerDuringRequest(device, path, lock) {
  const failedUrls = [];
  device.interceptor = (sendRequest, { url }) =>
    sendRequest().catch((error) => {
      if (url.includes(path)) failedUrls.push(url);
      throw error;
    });
  startBackgroundWork(device);
  await lock.waitForBlockedQueries();
  expect(failedUrls).toEqual([]);
  await servers[0].kill();
  await expect.poll(() => failedUrls, { timeout: 10_000 }).not.toEqual([]);
  await lock.release();
  await servers[0].start();
}

/** SHARE mode blocks only writes, so the request has done its reads and is inside its transaction. */
const blockWrites = (tableName) => lockTable(storage.context, tableName, 'SHARE');

const listSyncStates = async (device) => (await device.readTrips()).map((trip) => trip.syncState);

describe('two production processes on one database', { timeout: 240_000 }, () => {
  test('a sync retries automatically after a kill during a push, and the other process serves every point once', async () => {
    const account = await createTestAccount(storage.context);
    const [phone, desktop] = await Promise.all(servers.map((server) => createDevice(server, account)));
    const points = createPoints(12_000);
    const tripId = await phone.createTrip('Oodnadatta Track');
    const segmentId = await phone.addPoints(tripId, points.slice(0, 3_000));
    await phone.runSync();
    await phone.addPoints(tripId, points.slice(3_000), segmentId);
    await killServerDuringRequest(phone, '/sync/push', await blockWrites('track_blocks'));
    await expect.poll(() => listSyncStates(phone), POLL_OPTIONS).toEqual(['synced']);
    await desktop.runSync();
    expect((await desktop.readTrips()).map((trip) => trip.points)).toEqual([points]);
  });

  test('a photo upload retries automatically after a kill during its insert, and is stored once', async () => {
    const account = await createTestAccount(storage.context);
    const phone = await createDevice(servers[0], account);
    await phone.addPhoto(await phone.createTrip('Coward Springs'));
    await killServerDuringRequest(phone, '/photos', await blockWrites('photos'));
    const readRemoteKey = async () =>
      (await phone.database.selectRow('SELECT remoteKey FROM photos')).remoteKey;
    await expect.poll(readRemoteKey, POLL_OPTIONS).not.toBeNull();
    expect(await storage.context.database.selectFrom('photos').select('remoteKey').execute()).toEqual([
      { remoteKey: await readRemoteKey() },
    ]);
    expect(
      (await fetch(`${servers[1].apiUrl}/photos/${await readRemoteKey()}`, { headers: account.headers }))
        .status,
    ).toBe(200);
  });

  test('a download retries automatically after a kill during a chunk build', async () => {
    const phone = await createDevice(servers[0]);
    await addRegion(
      phone.runtime,
      {
        name: 'Flinders',
        productId: 'touring',
        tilesetIds: ['base'],
        cells: [toCellId(452, 303), toCellId(453, 303)],
      },
      0,
    );
    await killServerDuringRequest(
      phone,
      '/offline/chunks/',
      await lockTable(storage.context, `${map.schemaName}.tile_features`),
    );
    await expect.poll(() => listRegions(phone.database), POLL_OPTIONS).toMatchObject([{ state: 'ready' }]);
  });

  test('SIGTERM rejects new connections, completes a push in flight and exits with code 0', async () => {
    const phone = await createDevice(servers[0], await createTestAccount(storage.context));
    await phone.createTrip('Birdsville Track');
    const lock = await blockWrites('trips');
    const sync = phone.runSync().catch(() => undefined);
    await lock.waitForBlockedQueries();
    const exitCode = servers[0].kill('SIGTERM');
    const readProbeError = () =>
      fetch(`${servers[0].apiUrl}/reachability`).catch((error) => error.cause.code);
    await expect.poll(readProbeError, { timeout: 10_000 }).toBe('ECONNREFUSED');
    await lock.release();
    await sync;
    expect([await listSyncStates(phone), await exitCode]).toEqual([['synced'], 0]);
    await servers[0].start();
  });

  test('a database outage under load returns 503, terminates neither process and loses no trip', async () => {
    const account = await createTestAccount(storage.context);
    const devices = await Promise.all(
      [...servers, ...servers].map((server) => createDevice(server, account)),
    );
    const errorCodes = new Set();
    const tripNames = [];
    let isUnderLoad = true;
    const load = devices.map(async (device) => {
      for (let count = 0; isUnderLoad && count < 500; count++) {
        tripNames.push(`Trip ${tripNames.length}`);
        await device.createTrip(tripNames.at(-1));
        await device.runSync().catch((error) => errorCodes.add(error.code));
        await waitMs(20);
      }
    });
    await waitMs(700);
    proxy.stop();
    await expect.poll(() => errorCodes.size, POLL_OPTIONS).toBeGreaterThan(0);
    expect((await fetch(`${servers[0].apiUrl}/reachability`)).status).toBe(503);
    await proxy.start();
    isUnderLoad = false;
    await Promise.all(load);
    for (const device of [...devices, devices[0]]) await device.runSync();

    expect([...errorCodes]).toEqual(['service_unavailable']);
    expect(servers.map((server) => server.isRunning())).toEqual([true, true]);
    expect((await devices[0].readTrips()).map((trip) => trip.name).sort()).toEqual(tripNames.sort());
  });
});
