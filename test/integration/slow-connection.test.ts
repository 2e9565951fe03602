import { startSyncScheduler } from '@saltbush/mobile/lib/sync/startup';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createFakeBackend } from '../../dev/server/fake-backend';
import { createSyncDevice } from '../support/sync-devices';
import { createPoints } from '../support/sync-records';

const LATENCY_MS = 30_000;

function delayRequest(sendRequest, { url, init }) {
  return new Promise((resolve, reject) => {
    init.signal.addEventListener('abort', () => reject(new Error('The request was aborted')));
    setTimeout(
      () => resolve(url.endsWith('/reachability') ? new Response(null, { status: 204 }) : sendRequest()),
      LATENCY_MS,
    );
  });
}

test('a trip syncs automatically with a latency of 30 s', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
  onTestFinished(() => vi.useRealTimers());
  const backend = createFakeBackend();
  const account = await backend.createAccount();
  const [phone, desktop] = [
    await createSyncDevice(backend, account),
    await createSyncDevice(backend, account),
  ];
  const points = createPoints(6_000);
  await phone.addPoints(await phone.createTrip('Tanami Road'), points);
  phone.interceptor = delayRequest;
  onTestFinished(phone.runtime.connectivity.startMonitoring());
  onTestFinished(startSyncScheduler(phone.runtime));

  await vi.advanceTimersByTimeAsync(10 * LATENCY_MS);

  await desktop.runSync();
  expect(await phone.readTrips()).toMatchObject([{ syncState: 'synced' }]);
  expect((await desktop.readTrips()).map((trip) => trip.points)).toEqual([points]);
});
