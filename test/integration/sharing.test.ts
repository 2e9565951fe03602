import { deleteTrip } from '@saltbush/mobile/lib/recording/delete-trip';
import { createHttpServer } from '@saltbush/server/http/server';
import { registerAppLinkRoutes } from '@saltbush/server/sharing/app-links';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { createSyncDevice, startSyncServer } from '../support/sync-devices';
import { createPointBatch, createPoints } from '../support/sync-records';
import { createTripOwner } from '../support/trip-owner';

let server;
let owner;
let account;
let trip;
beforeAll(async () => void (server = await startSyncServer()));
afterAll(() => server.close());
beforeEach(async () => {
  owner = await createTripOwner(server, { state: 'recording' });
  ({ account, trip } = owner);
});

const viewTrip = async (path) => (await server.sendRequest('GET', path)).json();

test('returns a track of several blocks as one line with exact statistics, and no email, account id or trip id', async () => {
  const points = createPoints(4_500);
  await owner.pushRecords({ trackPoints: [createPointBatch(trip.id, points)] });
  const sharedTrip = await viewTrip(await owner.shareTrip());
  expect(sharedTrip).toMatchObject({
    encodedTracks: { length: 1 },
    statistics: { pointCount: 4_500, durationS: 4_499, distanceM: expect.closeTo(4_499 * 20, 0) },
    lastPosition: { lat: points.at(-1).lat, recordedAt: new Date(points.at(-1).t).toISOString() },
  });
  for (const secret of [...account.user.email.split('@'), account.user.id, trip.id]) {
    expect(JSON.stringify(sharedTrip)).not.toContain(secret);
  }
});

test.each([
  ['online', null, 404, 'no longer works'],
  ['offline', () => Promise.reject(new TypeError('fetch failed')), 200, 'works until'],
])(
  'deleting a shared trip %s reports whether its link still works',
  async (_description, interceptor, expectedStatus, expectedText) => {
    const path = await owner.shareTrip();
    const device = await createSyncDevice(server, account, { locationProvider: {} });
    await device.runSync();
    device.interceptor = interceptor;
    await deleteTrip(device.runtime, trip.id);
    expect(await device.readTrips()).toEqual([]);
    expect((await server.sendRequest('GET', path)).statusCode).toBe(expectedStatus);
    expect(device.runtime.feedback.store.getState().toast.message).toContain(expectedText);

    device.interceptor = null;
    await device.runSync();
    expect((await server.sendRequest('GET', path)).statusCode).toBe(404);
  },
);

test('serves the app link files for the configured signing identities, and throws for an invalid one', async () => {
  const app = await createHttpServer(server.context.config, 'silent');
  const fingerprint = Array(32).fill('AB').join(':');
  expect(() => registerAppLinkRoutes(app, { APPLE_TEAM_ID: 'short' })).toThrow('APPLE_TEAM_ID is invalid');
  registerAppLinkRoutes(app, { APPLE_TEAM_ID: 'ABCDE12345', ANDROID_CERT_SHA256: fingerprint });
  expect(
    (await app.inject('/.well-known/apple-app-site-association')).json().applinks.details[0].appIDs,
  ).toEqual(['ABCDE12345.au.saltbush.app']);
  expect(
    (await app.inject('/.well-known/assetlinks.json')).json()[0].target.sha256_cert_fingerprints,
  ).toEqual([fingerprint]);
  await app.close();
});
