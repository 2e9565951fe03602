import { createDrive } from '@saltbush/core/testing/gps-simulation';
import { deleteAccount, resolveDeletedAccount, signOut } from '@saltbush/mobile/lib/account/sign-out';
import { listUnsyncedItems } from '@saltbush/mobile/lib/account/unsynced-items';
import { revokeRetiredToken } from '@saltbush/mobile/lib/auth/retired-token';
import { getRouteFollower } from '@saltbush/mobile/lib/following/route-follower';
import { readCatalogue, saveEntitlements } from '@saltbush/mobile/lib/products/repository';
import { updateProfile } from '@saltbush/mobile/lib/profile/repository';
import { getRecorder } from '@saltbush/mobile/lib/recording/recorder';
import { saveTripPlan } from '@saltbush/mobile/lib/routing/plan-repository';
import { assertNoForeignRecording, listClaimQuestions } from '@saltbush/mobile/lib/session/known-accounts';
import { createSyncPass } from '@saltbush/mobile/lib/sync/pass';
import { pushChanges } from '@saltbush/mobile/lib/sync/push';
import { updateWaypoint } from '@saltbush/mobile/lib/waypoints/repository';
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import {
  createPhotoServices,
  createSyncDevice,
  dropResponse,
  startSyncServer,
} from '../support/sync-devices';
import { createPoints, createStraightPlan, HAWKER } from '../support/sync-records';

const FIRST_HOME = { ...HAWKER, label: 'Hawker' };
const SECOND_HOME = { lat: -34.93, lon: 138.6, label: 'Adelaide' };

let server;
let firstAccount;
let secondAccount;
let device;
let syncedTripId;
beforeAll(async () => void (server = await startSyncServer()));
afterAll(() => server.close());
beforeEach(async () => {
  firstAccount = await server.createAccount();
  secondAccount = await server.createAccount();
  device = await createSyncDevice(server, firstAccount, await createPhotoServices());
  syncedTripId = await device.createTrip('Synced');
  await editProfile({ home: FIRST_HOME, vehicle: 'Troopy' });
  await device.runSync();
});

const editProfile = (changes) => updateProfile(device.database, changes, device.getTimestamp());
const listTripNames = async () => (await device.readTrips()).map(({ name }) => name);
const failRequest = () => Promise.reject(new TypeError('fetch failed'));
const getAccountStatus = async (account) =>
  (await server.sendRequest('GET', '/account', { account })).statusCode;

async function signIn({ user: { email } }, choices) {
  await device.runtime.session.startSession(await server.createAccount({ email }), choices);
  await device.runSync();
}

async function readServerRecords({ user: { email } }) {
  const account = await server.createAccount({ email });
  const { trips, waypoints, profiles, photos } = (
    await server.sendRequest('GET', '/sync/pull', { account })
  ).json();
  const listNames = (records) => records.map(({ name }) => name).sort();
  return {
    trips: listNames(trips),
    waypoints: listNames(waypoints),
    home: profiles[0]?.home,
    photoCount: photos.length,
  };
}

describe('after Sign out', () => {
  test('the account’s records are hidden, and the next account claims new ones', async () => {
    await device.createTrip('Unsynced');
    await signOut(device.runtime, { removesData: false });
    await device.restart();
    expect(await listTripNames()).toEqual([]);
    expect((await device.readProfile()).home).toBeNull();
    expect(device.runtime.session.store.getState()).toMatchObject({ lastUser: null, hasExpired: false });

    await device.addPhoto(await device.createTrip('Signed out'));
    await editProfile({ home: SECOND_HOME });
    await signIn(secondAccount);
    expect(await listTripNames()).toEqual(['Signed out']);
    await signOut(device.runtime, { removesData: false });
    await signIn(firstAccount);

    expect(await listTripNames()).toEqual(['Synced', 'Unsynced']);
    expect(await readServerRecords(firstAccount)).toMatchObject({
      trips: ['Synced', 'Unsynced'],
      home: FIRST_HOME,
      photoCount: 0,
    });
    expect(await readServerRecords(secondAccount)).toMatchObject({
      trips: ['Signed out'],
      home: SECOND_HOME,
      photoCount: 1,
    });
  });

  test('a signed-out Home merges into the profile that the device already holds', async () => {
    await signOut(device.runtime, { removesData: false });
    await editProfile({ home: SECOND_HOME });
    await signIn(firstAccount);
    expect(await device.readProfile()).toMatchObject({ home: SECOND_HOME, vehicle: 'Troopy' });
    expect((await readServerRecords(firstAccount)).home).toEqual(SECOND_HOME);
  });

  test('an author blocked while signed out is added to the account’s blocked authors', async () => {
    const authors = ['First', 'Second'].map((name) => ({ id: crypto.randomUUID(), name }));
    await editProfile({ blockedAuthors: [authors[1]] });
    await signOut(device.runtime, { removesData: false });
    await editProfile({ blockedAuthors: [authors[0]] });
    await signIn(firstAccount);
    expect((await device.readProfile()).blockedAuthors).toEqual(authors);
  });

  test.each([false, true])(
    'a recording continues through a restart and Stop, and syncs every point to its account only, with removesData %s',
    async (removesData) => {
      const recordingUpdates = { startUpdates: async () => undefined, stopUpdates: async () => undefined };
      device.runtime.services.locationProvider = { recordingUpdates };
      async function recordDrive(startTimeS) {
        for (const fix of createDrive(startTimeS, 5)) {
          device.advanceTime(1_000);
          await getRecorder(device.runtime).handleFixes([{ ...fix, t: device.runtime.services.getTimeMs() }]);
        }
      }
      const tripId = await device.createTrip('Recorded');
      await getRecorder(device.runtime).startRecording(tripId);
      await recordDrive(0);
      await device.addWaypoint(tripId, 'Bore');
      await device.addPhoto(tripId);
      expect(await listUnsyncedItems(device.database, tripId)).toEqual([]);

      await signOut(device.runtime, { removesData });
      expect(await device.database.selectRows('SELECT id FROM trips')).toHaveLength(removesData ? 1 : 2);
      await recordDrive(5);
      await device.restart();
      await getRecorder(device.runtime).restoreRecording();
      await recordDrive(10);
      await expect(assertNoForeignRecording(device.database, secondAccount.user.email)).rejects.toThrow(
        'Stop the recording',
      );
      expect(await getRecorder(device.runtime).stopRecording()).toBe(tripId);

      await signIn(secondAccount);
      expect(await listTripNames()).toEqual([]);
      await signOut(device.runtime, { removesData: true });
      await signIn(firstAccount);
      const [trip] = await device.readTrips();
      expect(trip).toMatchObject({ state: 'completed', syncState: 'synced' });
      expect(new Set(trip.points.map(({ lon }) => lon)).size).toBe(15);
      expect(await readServerRecords(firstAccount)).toMatchObject({
        trips: ['Recorded', 'Synced'],
        waypoints: ['Bore'],
        photoCount: 1,
      });
    },
  );

  test('a token from an offline sign-out is revoked on reconnect', async () => {
    device.interceptor = failRequest;
    await signOut(device.runtime, { removesData: false });
    await expect(revokeRetiredToken(device.runtime)).rejects.toThrow('Can’t reach');
    expect(await getAccountStatus(firstAccount)).toBe(200);

    device.interceptor = null;
    await device.restart();
    await revokeRetiredToken(device.runtime);
    expect(await getAccountStatus(firstAccount)).toBe(401);
    expect(await device.runtime.services.tokenStorage.readToken()).toBeNull();
  });

  test.each([false, true])('following and paid maps continue with removesData %s', async (removesData) => {
    const { runtime, database } = device;
    const entitlement = { productId: 'topo', state: 'active', expiresAt: '2099-01-01T00:00:00.000Z' };
    await saveEntitlements(
      database,
      firstAccount.user.id,
      { items: [entitlement], serverTime: device.getTimestamp() },
      Date.now(),
    );
    await saveTripPlan(database, syncedTripId, createStraightPlan('Marree'), device.getTimestamp());
    await getRouteFollower(runtime).startFollowing({ kind: 'plan', tripId: syncedTripId }, true);
    await signOut(runtime, { removesData });

    await device.restart();
    const follower = getRouteFollower(device.runtime);
    onTestFinished(follower.startWatching());
    await expect
      .poll(() => follower.store.getState().route)
      .toMatchObject({ isReversed: true, plan: { stops: { 1: { label: 'Marree' } } } });
    expect((await readCatalogue(database)).entitlements).toMatchObject([entitlement]);
    expect(await database.selectRows('SELECT id FROM trips')).toHaveLength(removesData ? 0 : 1);

    await signIn(secondAccount);
    expect((await readCatalogue(database)).entitlements).toEqual([]);
  });
});

test('lists every unsynced item', async () => {
  const sharedTripId = await device.createTrip('Shared');
  await device.runSync();
  await server.sendRequest('POST', `/trips/${sharedTripId}/share`, { account: firstAccount });
  await device.runSync();
  expect(await listUnsyncedItems(device.database)).toEqual([]);

  await device.addPoints(syncedTripId, createPoints(3));
  await device.updateTrip(sharedTripId, { deleted: true });
  await device.addWaypoint(null, 'Bore');
  await editProfile({ fuelRangeKm: 700 });
  expect(await listUnsyncedItems(device.database)).toEqual([
    'Deleting “Shared”, whose link still works',
    '“Synced”',
    '1 waypoint',
    'Changes to your profile',
  ]);
});

describe('after a 401', () => {
  beforeEach(async () => {
    const earlierWaypointId = await device.addWaypoint(null, 'Earlier waypoint');
    await device.runSync();
    await device.createTrip('Earlier');
    device.advanceTime(1_000);
    await server.sendRequest('DELETE', '/auth/session', { account: firstAccount });
    await expect(device.runSync()).rejects.toMatchObject({ status: 401 });
    await device.restart();
    const tripId = await device.createTrip('Later');
    await device.addPoints(tripId, createPoints(3));
    await device.addPhoto(tripId);
    await device.addWaypoint(null, 'Later waypoint');
    await updateWaypoint(device.database, earlierWaypointId, { tripId }, device.getTimestamp());
  });

  test('the records stay visible, and the same account claims all of them without a prompt', async () => {
    expect(device.runtime.session.store.getState()).toMatchObject({ token: null, hasExpired: true });
    expect(await listTripNames()).toEqual(['Earlier', 'Later', 'Synced']);
    expect(await listClaimQuestions(device.database, firstAccount.user)).toEqual([]);
    await signIn(firstAccount);
    expect((await readServerRecords(firstAccount)).trips).toEqual(['Earlier', 'Later', 'Synced']);
  });

  test('another account is prompted for the later records only, and claims none if it declines', async () => {
    expect(await listClaimQuestions(device.database, secondAccount.user)).toMatchObject([
      {
        kind: 'newRecords',
        ownerEmail: firstAccount.user.email,
        records: [{ name: 'Later' }, { name: 'Later waypoint' }],
      },
    ]);
    await signIn(secondAccount, { newRecords: false });
    expect(await readServerRecords(secondAccount)).toMatchObject({ trips: [], waypoints: [], photoCount: 0 });
  });

  test('another account that claims the later records receives all of their content, and no earlier record', async () => {
    await signIn(secondAccount, { newRecords: true });
    expect(await device.readTrips()).toMatchObject([
      { name: 'Later', syncState: 'synced', points: createPoints(3) },
    ]);
    await signOut(device.runtime, { removesData: false });
    await signIn(firstAccount);
    expect(await readServerRecords(secondAccount)).toMatchObject({
      trips: ['Later'],
      waypoints: ['Later waypoint'],
      photoCount: 1,
    });
    expect(await readServerRecords(firstAccount)).toMatchObject({
      trips: ['Earlier', 'Synced'],
      waypoints: ['Earlier waypoint'],
      photoCount: 0,
    });
  });
});

describe('account deletion', () => {
  test.each([
    ['request', failRequest],
    ['response', dropResponse],
  ])('completes after a lost %s and a restart', async (_description, interceptor) => {
    await deleteAccount(device.runtime, firstAccount.user.id);
    device.interceptor = interceptor;
    await expect(revokeRetiredToken(device.runtime)).rejects.toThrow('Can’t reach');
    device.interceptor = null;
    await device.restart();
    await revokeRetiredToken(device.runtime);

    expect(device.runtime.feedback.store.getState().toast.message).toBe('Account deleted');
    await signIn(firstAccount);
    expect(await device.database.selectRows('SELECT id FROM trips')).toEqual([]);
    expect(await readServerRecords(firstAccount)).toMatchObject({ trips: [], home: undefined });
  });

  test('erases nothing without a connection', async () => {
    device.interceptor = failRequest;
    await expect(deleteAccount(device.runtime, firstAccount.user.id)).rejects.toThrow('Can’t reach');
    expect(await listTripNames()).toEqual(['Synced']);
  });

  test.each([
    ['erase', []],
    ['keep', ['Synced']],
  ])('is reported to a signed-in device, which can %s its copy', async (choice, expectedNames) => {
    await server.sendRequest('DELETE', '/account', { account: firstAccount });
    await expect(device.runSync()).rejects.toMatchObject({ status: 401 });
    await device.restart();
    expect(device.runtime.session.store.getState().deletionState).toBe('reported');

    await resolveDeletedAccount(device.runtime, firstAccount.user.id, choice);
    expect(await device.readTrips()).toMatchObject(
      expectedNames.map((name) => ({ name, syncState: 'local' })),
    );
    await signIn(firstAccount);
    expect((await readServerRecords(firstAccount)).trips).toEqual(expectedNames);
  });

  test.each([
    [false, []],
    [true, ['Synced']],
  ])(
    'prompts at the next sign-in of a signed-out device, with the choice %s',
    async (formerAccount, expectedNames) => {
      await signOut(device.runtime, { removesData: false });
      await server.sendRequest('DELETE', '/account', { account: firstAccount });
      const { user } = await server.createAccount({ email: firstAccount.user.email });
      expect(await listClaimQuestions(device.database, user)).toEqual([{ kind: 'formerAccount' }]);
      await signIn(firstAccount, { formerAccount });
      expect((await readServerRecords(firstAccount)).trips).toEqual(expectedNames);
      expect(await device.database.selectRows('SELECT id FROM trips')).toHaveLength(expectedNames.length);
    },
  );
});

test('a sync pass that continues after a 401 leaves a newer trip claimable by the next account', async () => {
  const pass = createSyncPass(device.runtime);
  await device.runtime.session.expireSession(firstAccount.token);
  await device.createTrip('After the 401');
  await expect(pushChanges(pass)).rejects.toThrow('no longer active');
  expect(await listClaimQuestions(device.database, secondAccount.user)).toMatchObject([
    { kind: 'newRecords', records: [{ name: 'After the 401' }] },
  ]);
});
