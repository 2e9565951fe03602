import { deleteTrip } from '@saltbush/mobile/lib/recording/delete-trip';
import { randomUUID } from 'node:crypto';
import { measureDistanceM, offsetPoint } from '@saltbush/core/geo/distance';
import { projectOntoStep } from '@saltbush/core/geo/line-steps';
import { decodeTracks } from '@saltbush/core/sharing/shared-trip';
import { copySharedTrip } from '@saltbush/mobile/lib/sharing/shared-trip';
import { createHttpServer } from '@saltbush/server/http/server';
import { writePhotoFiles } from '@saltbush/server/photos/files';
import { registerAppLinkRoutes } from '@saltbush/server/sharing/app-links';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { createSyncDevice, startSyncServer } from '../support/sync-devices';
import {
  createPlanWrite,
  createPointBatch,
  createPoints,
  createProfileWrite,
  createStraightPlan,
  createTripWrite,
  createWaypointWrite,
  HAWKER,
  MONDAY,
  TUESDAY,
} from '../support/sync-records';

const FAR_POINT = offsetPoint(HAWKER, 30_000, 90);

let server;
let account;
let trip;
beforeAll(async () => void (server = await startSyncServer()));
afterAll(() => server.close());
beforeEach(async () => {
  account = await server.createAccount();
  trip = createTripWrite({ state: 'recording' });
  await pushRecords({ trips: [trip] });
});

async function pushRecords(body) {
  const { results } = (await server.sendRequest('POST', '/sync/push', { account, body })).json();
  expect(results.filter(({ status }) => status === 'rejected')).toEqual([]);
}

async function setHome(point) {
  const home = point && { ...point, label: 'Home' };
  const baseRevision = (await readAsOwner('/sync/pull')).profiles[0]?.revision ?? null;
  await pushRecords({
    profiles: [createProfileWrite(account, { home, baseRevision, updatedAt: new Date().toISOString() })],
  });
}

async function shareTrip(body, tripId = trip.id) {
  const { token } = (await server.sendRequest('POST', `/trips/${tripId}/share`, { account, body })).json();
  return `/shared/${token}`;
}
const viewTrip = async (path) => (await server.sendRequest('GET', path)).json();
const copyTrip = (device, path, allowsDuplicate = false) =>
  copySharedTrip(device.runtime, path.split('/').at(-1), { allowsDuplicate });
const readAsOwner = async (path) => (await server.sendRequest('GET', path, { account })).json();

/** The distance from `point` to the nearest part of any drawn line. */
function measureClearanceM(sharedTrip, point) {
  const offsetsM = decodeTracks(sharedTrip).flatMap((line) =>
    line.slice(1).map((to, index) => projectOntoStep(point, line[index], to).offsetM),
  );
  return Math.min(...offsetsM);
}

function insertPhoto(remoteKey, status, position) {
  const times = { takenAt: MONDAY, createdAt: MONDAY, updatedAt: MONDAY };
  const row = { id: randomUUID(), ownerId: account.user.id, tripId: trip.id, revision: 0, remoteKey, status };
  return server.context.database
    .insertInto('photos')
    .values({ ...row, ...times, ...position })
    .execute();
}

test('shows a track of several blocks as one line with exact statistics, and nothing of the account', async () => {
  const points = createPoints(4_500);
  await pushRecords({ trackPoints: [createPointBatch(trip.id, points)] });
  const sharedTrip = await viewTrip(await shareTrip());
  expect(sharedTrip).toMatchObject({
    encodedTracks: { length: 1 },
    statistics: { pointCount: 4_500, durationS: 4_499, distanceM: expect.closeTo(4_499 * 20, 0) },
    lastPosition: { lat: points.at(-1).lat, recordedAt: new Date(points.at(-1).t).toISOString() },
  });
  for (const secret of [...account.user.email.split('@'), account.user.id, trip.id]) {
    expect(JSON.stringify(sharedTrip)).not.toContain(secret);
  }
});

test('omits the track, distance, stop, waypoint and photo within 1 km of Home', async () => {
  await setHome(HAWKER);
  await pushRecords({
    waypoints: [
      createWaypointWrite({ tripId: trip.id, name: 'Shed', ...offsetPoint(HAWKER, 999, 200) }),
      createWaypointWrite({ tripId: trip.id, name: 'Gorge', ...FAR_POINT }),
    ],
    routePlans: [createPlanWrite(trip.id, createStraightPlan('Marree'))],
    trackPoints: [createPointBatch(trip.id, createPoints(501))],
  });
  await insertPhoto('near', 'approved', HAWKER);
  await insertPhoto('far', 'approved', FAR_POINT);
  await insertPhoto('unapproved', 'pending', FAR_POINT);

  const sharedTrip = await viewTrip(await shareTrip());
  const clearanceM = measureClearanceM(sharedTrip, HAWKER);
  expect(clearanceM).toBeGreaterThan(999);
  expect(clearanceM).toBeLessThan(2_025);
  expect(sharedTrip).toMatchObject({
    statistics: { distanceM: expect.closeTo(10_000 - clearanceM, -1) },
    plan: { stops: [{ label: 'Private location' }, { label: 'Marree' }] },
    waypoints: [{ name: 'Gorge' }],
    photos: [{ remoteKey: 'far' }],
  });
  expect((await server.sendRequest('GET', `/trips/${trip.id}/share`, { account })).json()).toMatchObject({
    hasHome: true,
    waypointCount: 1,
    photoCount: 1,
    pendingPhotoCount: 1,
  });
});

test('serves a photo inside a zone to its owner only, also when viewers had its remoteKey', async () => {
  const image = Buffer.from('image');
  for (const [remoteKey, position] of Object.entries({ inside: HAWKER, outside: FAR_POINT })) {
    await insertPhoto(remoteKey, 'approved', position);
    await writePhotoFiles(
      server.context,
      { ownerId: account.user.id, remoteKey },
      { full: image, thumbnail: image },
    );
  }
  const fetchStatus = async (remoteKey, options) =>
    (await server.sendRequest('GET', `/photos/${remoteKey}`, options)).statusCode;
  await shareTrip();
  expect(await fetchStatus('inside')).toBe(200);

  await setHome(HAWKER);
  expect(await fetchStatus('inside')).toBe(404);
  expect(await fetchStatus('inside', { account })).toBe(200);
  expect(await fetchStatus('outside')).toBe(200);
});

test('cuts a line that crosses the zone between two points, and hides a last position inside it', async () => {
  const points = createPoints(4, 0, 10_000);
  const home = offsetPoint(HAWKER, 15_000, 0);
  await setHome(home);
  await pushRecords({
    trackPoints: [createPointBatch(trip.id, [...points, { ...points[3], ...home, t: points[3].t + 1 }])],
  });
  const sharedTrip = await viewTrip(await shareTrip());
  expect(sharedTrip).toMatchObject({ encodedTracks: { length: 2 }, lastPosition: null });
  expect(measureClearanceM(sharedTrip, home)).toBeGreaterThan(4_900);
});

test('keeps the same zone when Home is saved again, moved or removed', async () => {
  await setHome(HAWKER);
  await pushRecords({ trackPoints: [createPointBatch(trip.id, createPoints(501))] });
  const path = await shareTrip();
  const expectedTrip = await viewTrip(path);
  for (const home of [HAWKER, FAR_POINT, null, HAWKER]) {
    await setHome(home);
    expect(await viewTrip(path)).toEqual(expectedTrip);
  }
  const zones = await server.context.database
    .selectFrom('privacyZones')
    .selectAll()
    .where('ownerId', '=', account.user.id)
    .execute();
  expect(zones).toHaveLength(2);
  expect(measureDistanceM(zones[0], HAWKER)).toBeGreaterThan(0);
});

test('hides a start recorded after sharing, with one centre for all trips from there, until switched off', async () => {
  const secondTrip = createTripWrite({ state: 'recording' });
  await pushRecords({ trips: [secondTrip] });
  const paths = [await shareTrip({ hideStart: true }), await shareTrip({ hideStart: true }, secondTrip.id)];
  await pushRecords({
    trackPoints: [trip, secondTrip].map(({ id }) => createPointBatch(id, createPoints(501))),
  });
  const [first, second] = await Promise.all(paths.map(viewTrip));
  expect(measureClearanceM(first, HAWKER)).toBeGreaterThan(999);
  expect(second).toEqual(first);

  expect(await viewTrip(await shareTrip())).toEqual(first);
  expect(measureClearanceM(await viewTrip(await shareTrip({ hideStart: false })), HAWKER)).toBeLessThan(2);
  expect(await viewTrip(await shareTrip({ hideStart: true }))).toEqual(first);
});

test.each([
  [true, 1],
  [false, 2],
])(
  'previews what viewers get with hideStart %s, for a trip that starts away from Home',
  async (hideStart, waypointCount) => {
    await setHome(offsetPoint(HAWKER, 90_000, 270));
    await pushRecords({
      waypoints: [HAWKER, FAR_POINT].map((point) => createWaypointWrite({ tripId: trip.id, ...point })),
      trackPoints: [createPointBatch(trip.id, createPoints(501))],
    });
    const preview = await readAsOwner(`/trips/${trip.id}/share?hideStart=${hideStart}`);
    expect(await readAsOwner(`/trips/${trip.id}/share`)).toMatchObject({ link: null, hidesStart: false });

    const sharedTrip = await viewTrip(await shareTrip({ hideStart }));
    expect(sharedTrip.waypoints).toHaveLength(waypointCount);
    expect(sharedTrip.statistics.distanceM < 9_000).toBe(hideStart);
    expect(preview).toMatchObject({ waypointCount, trackDistanceM: sharedTrip.statistics.distanceM });
  },
);

test('switches off a former Home’s zone, lists the links that change, and reuses its centre', async () => {
  const [hiddenStartTrip, distantTrip, privateTrip] = [1, 2, 3].map(() => createTripWrite());
  await setHome(HAWKER);
  await pushRecords({
    trips: [hiddenStartTrip, distantTrip, privateTrip],
    waypoints: [createWaypointWrite({ tripId: distantTrip.id, ...FAR_POINT })],
    trackPoints: [trip, hiddenStartTrip, privateTrip].map(({ id }) =>
      createPointBatch(id, createPoints(501)),
    ),
  });
  const paths = [
    await shareTrip(),
    await shareTrip({ hideStart: true }, hiddenStartTrip.id),
    await shareTrip({}, distantTrip.id),
  ];
  const viewTrips = () => Promise.all(paths.map(viewTrip));
  const originalTrips = await viewTrips();
  const [zone] = (await readAsOwner('/account/privacy-zones')).items;
  const zonePath = `/account/privacy-zones/${zone.id}`;
  const disableZone = async (caller) =>
    (await server.sendRequest('PATCH', zonePath, { account: caller, body: { isEnabled: false } })).statusCode;
  expect(zone).toMatchObject({ isEnabled: true, isCurrent: true });
  expect((await readAsOwner(`${zonePath}/trips`)).items).toEqual([{ id: trip.id, name: trip.name }]);
  expect(await disableZone(account)).toBe(409);

  await setHome(null);
  const headers = { 'if-none-match': (await server.sendRequest('GET', paths[0])).headers.etag };
  expect(await disableZone(await server.createAccount())).toBe(404);
  expect(await disableZone(account)).toBe(204);
  expect((await server.sendRequest('GET', paths[0], { headers })).statusCode).toBe(200);
  const [revealedTrip, ...otherTrips] = await viewTrips();
  expect(measureClearanceM(revealedTrip, HAWKER)).toBeLessThan(2);
  expect(otherTrips).toEqual(originalTrips.slice(1));

  await setHome(HAWKER);
  expect((await readAsOwner('/account/privacy-zones')).items).toEqual([zone]);
  expect(await viewTrips()).toEqual(originalTrips);
});

test('leaves a zone off when an older plan that starts at that Home is edited', async () => {
  const plan = createStraightPlan('Marree');
  plan.stops[0].kind = 'home';
  await pushRecords({ routePlans: [createPlanWrite(trip.id, plan)] });
  const [{ id }] = (await readAsOwner('/account/privacy-zones')).items;
  await server.sendRequest('PATCH', `/account/privacy-zones/${id}`, { account, body: { isEnabled: false } });
  const [{ revision: baseRevision }] = (await readAsOwner('/sync/pull')).routePlans;
  await pushRecords({
    routePlans: [createPlanWrite(trip.id, plan, { baseRevision, departureDate: '2027-05-01' })],
  });
  expect((await readAsOwner('/account/privacy-zones')).items).toMatchObject([{ id, isEnabled: false }]);
});

test('saves a copy as a planned trip with the plan, waypoints and untimed tracks in order', async () => {
  const plan = createStraightPlan('Marree');
  const segments = [createPoints(2), createPoints(2, 100)];
  await pushRecords({
    waypoints: [createWaypointWrite({ tripId: trip.id })],
    routePlans: [createPlanWrite(trip.id, plan)],
    trackPoints: [MONDAY, TUESDAY].map((createdAt, index) =>
      createPointBatch(trip.id, segments[index], { createdAt }),
    ),
  });
  const device = await createSyncDevice(server);
  await copyTrip(device, await shareTrip());
  const points = segments.flat().map(({ lat }) => ({ lat: expect.closeTo(lat, 4), t: null }));
  expect(await device.readTrips()).toMatchObject([
    {
      name: trip.name,
      state: 'planned',
      shareToken: null,
      plan,
      waypoints: [{ name: 'Creek camp' }],
      points,
    },
  ]);
});

test('reports an earlier copy, also after its renaming, and saves another only on request', async () => {
  const device = await createSyncDevice(server);
  const path = await shareTrip();
  const { tripId } = await copyTrip(device, path);
  await device.updateTrip(tripId, { name: 'Renamed' });
  expect(await copyTrip(device, path)).toEqual({ kind: 'duplicate', tripId, name: 'Renamed' });
  expect(await device.readTrips()).toHaveLength(1);
  await copyTrip(device, path, true);
  expect(await device.readTrips()).toHaveLength(2);
});

test.each([
  ['online', null, 404, 'no longer works'],
  ['offline', () => Promise.reject(new TypeError('fetch failed')), 200, 'works until'],
])(
  'deleting a shared trip %s reports whether its link still works',
  async (_description, interceptor, expectedStatus, expectedText) => {
    const path = await shareTrip();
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

test('builds a view once for 20 viewers, and reads only the last block after new points', async () => {
  const batch = createPointBatch(trip.id, createPoints(4_500));
  await pushRecords({ trackPoints: [batch] });
  const path = await shareTrip();
  await viewTrip(path);
  const { segmentId } = batch;
  await pushRecords({
    trackPoints: [createPointBatch(trip.id, createPoints(10, 4_500), { segmentId, firstSeq: 4_500 })],
  });
  const querySpy = vi.spyOn(server.context.pool.Client.prototype, 'query');
  onTestFinished(() => querySpy.mockRestore());
  const views = await Promise.all(Array.from({ length: 20 }, () => viewTrip(path)));
  expect(new Set(views.map(({ statistics }) => statistics.pointCount))).toEqual(new Set([4_510]));
  const countQueries = (text) => querySpy.mock.calls.filter(([statement]) => statement.includes(text)).length;
  expect([countQueries('from "waypoints"'), countQueries('"track_blocks".*')]).toEqual([1, 1]);
});

test('serves no cached view or block after a changed option or a new zone', async () => {
  const laterHome = offsetPoint(HAWKER, 20_000, 0);
  await pushRecords({ trackPoints: [createPointBatch(trip.id, createPoints(1_900))] });
  const path = await shareTrip();
  const listHiddenFlags = async () => {
    const view = await viewTrip(path);
    return [HAWKER, laterHome].map((point) => measureClearanceM(view, point) > 999);
  };
  expect(await listHiddenFlags()).toEqual([false, false]);
  await shareTrip({ hideStart: true });
  expect(await listHiddenFlags()).toEqual([true, false]);
  await setHome(laterHome);
  expect(await listHiddenFlags()).toEqual([true, true]);
});

test('returns 304 until the trip changes, and 404 to a malformed token', async () => {
  const path = await shareTrip();
  const headers = { 'if-none-match': (await server.sendRequest('GET', path)).headers.etag };
  expect((await server.sendRequest('GET', path, { headers })).statusCode).toBe(304);
  await pushRecords({ trackPoints: [createPointBatch(trip.id, createPoints(2))] });
  expect((await server.sendRequest('GET', path, { headers })).statusCode).toBe(200);
  expect(await viewTrip('/shared/a%00b')).toEqual({
    code: 'trip_not_shared',
    message: 'Trip no longer shared',
  });
});

test('serves the app link files for the configured signing identities, and names an invalid one', async () => {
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
