import { setTimeout as waitMs } from 'node:timers/promises';
import { toCellId } from '@saltbush/core/offline/cells';
import { addRegion } from '@saltbush/mobile/lib/offline/region-actions';
import { listRegions } from '@saltbush/mobile/lib/offline/region-repository';
import { startOfflineMaintenance } from '@saltbush/mobile/lib/offline/startup';
import { startSyncScheduler } from '@saltbush/mobile/lib/sync/startup';
import { CAMPSITE_FEATURES } from '@saltbush/server/testing/community';
import { importFixtureMap } from '@saltbush/server/testing/fixture-map';
import { createTestContext } from '@saltbush/server/testing/test-context';
import { createTestAccount } from '@saltbush/server/testing/test-server';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createMemoryChunkStorage } from '../support/memory-chunk-storage';
import { startDatabaseProxy, startServerProcess } from '../support/server-process';
import { createPhotoServices, createSyncDevice } from '../support/sync-devices';
import { createPoints } from '../support/sync-records';

const POLL_OPTIONS = { timeout: 120_000, interval: 200 };

let storage, proxy, servers;
beforeAll(async () => {
  storage = await createTestContext();
  await importFixtureMap(storage.context, CAMPSITE_FEATURES);
  proxy = await startDatabaseProxy(storage.environment.DATABASE_URL);
  servers = await Promise.all(
    [1, 2].map(() => startServerProcess({ ...storage.environment, DATABASE_URL: proxy.url })),
  );
});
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

/** Kills the first server while request number `requestNumber` to `path` is in flight, then starts it again. */
function killServerDuringRequest(device, path, requestNumber) {
  let matchCount = 0;
  return new Promise((resolve) => {
    device.interceptor = async (sendRequest, { url }) => {
      if (!url.includes(path) || ++matchCount !== requestNumber) return sendRequest();
      await Promise.allSettled([sendRequest(), waitMs(15).then(servers[0].kill)]);
      resolve(servers[0].start());
      throw new TypeError('The connection was reset');
    };
  });
}

const listSyncStates = async (device) => (await device.readTrips()).map((trip) => trip.syncState);

describe('two production processes on one database', { timeout: 240_000 }, () => {
  test('a sync resumes unaided after a kill, and the other process serves every point once', async () => {
    const account = await createTestAccount(storage.context);
    const [phone, desktop] = await Promise.all(servers.map((server) => createDevice(server, account)));
    const points = createPoints(12_000);
    await phone.addPoints(await phone.createTrip('Oodnadatta Track'), points);
    const restart = killServerDuringRequest(phone, '/sync/push', 3);
    startBackgroundWork(phone);
    await restart;
    await expect.poll(() => listSyncStates(phone), POLL_OPTIONS).toEqual(['synced']);
    await desktop.runSync();
    expect((await desktop.readTrips()).map((trip) => trip.points)).toEqual([points]);
  });

  test('a photo upload is retried unaided after a kill and stored once', async () => {
    const account = await createTestAccount(storage.context);
    const phone = await createDevice(servers[0], account);
    await phone.addPhoto(await phone.createTrip('Coward Springs'));
    const restart = killServerDuringRequest(phone, '/photos', 1);
    startBackgroundWork(phone);
    await restart;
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

  test('a download resumes unaided after a kill', async () => {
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
    const restart = killServerDuringRequest(phone, '/offline/chunks/', 1);
    startBackgroundWork(phone);
    await restart;
    await expect.poll(() => listRegions(phone.database), POLL_OPTIONS).toMatchObject([{ state: 'ready' }]);
  });

  test('a database outage under load answers 503, ends neither process and loses no trip', async () => {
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
