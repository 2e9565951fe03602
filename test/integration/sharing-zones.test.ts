import { randomUUID } from 'node:crypto';
import { measureDistanceM, offsetPoint } from '@saltbush/core/geo/distance';
import { writePhotoFiles } from '@saltbush/server/photos/files';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startSyncServer } from '../support/sync-devices';
import {
  createPlanWrite,
  createPointBatch,
  createPoints,
  createStraightPlan,
  createTripWrite,
  createWaypointWrite,
  HAWKER,
  MONDAY,
} from '../support/sync-records';
import { createTripOwner, FAR_POINT, measureClearanceM } from '../support/trip-owner';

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

function insertPhoto(remoteKey, status, position) {
  const times = { takenAt: MONDAY, createdAt: MONDAY, updatedAt: MONDAY };
  const row = { id: randomUUID(), ownerId: account.user.id, tripId: trip.id, revision: 0, remoteKey, status };
  return server.context.database
    .insertInto('photos')
    .values({ ...row, ...times, ...position })
    .execute();
}

test('omits the track, distance, stop, waypoint and photo within 1 km of Home', async () => {
  await owner.setHome(HAWKER);
  await owner.pushRecords({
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

  const sharedTrip = await viewTrip(await owner.shareTrip());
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
  await owner.shareTrip();
  expect(await fetchStatus('inside')).toBe(200);

  await owner.setHome(HAWKER);
  expect(await fetchStatus('inside')).toBe(404);
  expect(await fetchStatus('inside', { account })).toBe(200);
  expect(await fetchStatus('outside')).toBe(200);
});

test('cuts a line that crosses the zone between two points, and hides a last position inside it', async () => {
  const points = createPoints(4, 0, 10_000);
  const home = offsetPoint(HAWKER, 15_000, 0);
  await owner.setHome(home);
  await owner.pushRecords({
    trackPoints: [createPointBatch(trip.id, [...points, { ...points[3], ...home, t: points[3].t + 1 }])],
  });
  const sharedTrip = await viewTrip(await owner.shareTrip());
  expect(sharedTrip).toMatchObject({ encodedTracks: { length: 2 }, lastPosition: null });
  expect(measureClearanceM(sharedTrip, home)).toBeGreaterThan(4_900);
});

test('keeps the same zone when Home is saved again, moved or removed', async () => {
  await owner.setHome(HAWKER);
  await owner.pushRecords({ trackPoints: [createPointBatch(trip.id, createPoints(501))] });
  const path = await owner.shareTrip();
  const expectedTrip = await viewTrip(path);
  for (const home of [HAWKER, FAR_POINT, null, HAWKER]) {
    await owner.setHome(home);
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

test('hides a start recorded after sharing, with one centre for all trips from there, until hideStart is false', async () => {
  const secondTrip = createTripWrite({ state: 'recording' });
  await owner.pushRecords({ trips: [secondTrip] });
  const paths = [
    await owner.shareTrip({ hideStart: true }),
    await owner.shareTrip({ hideStart: true }, secondTrip.id),
  ];
  await owner.pushRecords({
    trackPoints: [trip, secondTrip].map(({ id }) => createPointBatch(id, createPoints(501))),
  });
  const [first, second] = await Promise.all(paths.map(viewTrip));
  expect(measureClearanceM(first, HAWKER)).toBeGreaterThan(999);
  expect(second).toEqual(first);

  expect(await viewTrip(await owner.shareTrip())).toEqual(first);
  expect(measureClearanceM(await viewTrip(await owner.shareTrip({ hideStart: false })), HAWKER)).toBeLessThan(
    2,
  );
  expect(await viewTrip(await owner.shareTrip({ hideStart: true }))).toEqual(first);
});

test.each([
  [true, 1],
  [false, 2],
])(
  'previews the shared content with hideStart %s, for a trip that starts away from Home',
  async (hideStart, waypointCount) => {
    await owner.setHome(offsetPoint(HAWKER, 90_000, 270));
    await owner.pushRecords({
      waypoints: [HAWKER, FAR_POINT].map((point) => createWaypointWrite({ tripId: trip.id, ...point })),
      trackPoints: [createPointBatch(trip.id, createPoints(501))],
    });
    const preview = await owner.readJson(`/trips/${trip.id}/share?hideStart=${hideStart}`);
    expect(await owner.readJson(`/trips/${trip.id}/share`)).toMatchObject({ link: null, hidesStart: false });

    const sharedTrip = await viewTrip(await owner.shareTrip({ hideStart }));
    expect(sharedTrip.waypoints).toHaveLength(waypointCount);
    expect(sharedTrip.statistics.distanceM < 9_000).toBe(hideStart);
    expect(preview).toMatchObject({ waypointCount, trackDistanceM: sharedTrip.statistics.distanceM });
  },
);

test('disables a former Home’s zone, lists the links that change, and reuses its centre', async () => {
  const [hiddenStartTrip, distantTrip, privateTrip] = [1, 2, 3].map(() => createTripWrite());
  await owner.setHome(HAWKER);
  await owner.pushRecords({
    trips: [hiddenStartTrip, distantTrip, privateTrip],
    waypoints: [createWaypointWrite({ tripId: distantTrip.id, ...FAR_POINT })],
    trackPoints: [trip, hiddenStartTrip, privateTrip].map(({ id }) =>
      createPointBatch(id, createPoints(501)),
    ),
  });
  const paths = [
    await owner.shareTrip(),
    await owner.shareTrip({ hideStart: true }, hiddenStartTrip.id),
    await owner.shareTrip({}, distantTrip.id),
  ];
  const viewTrips = () => Promise.all(paths.map(viewTrip));
  const originalTrips = await viewTrips();
  const [zone] = (await owner.readJson('/account/privacy-zones')).items;
  const zonePath = `/account/privacy-zones/${zone.id}`;
  const disableZone = async (caller) =>
    (await server.sendRequest('PATCH', zonePath, { account: caller, body: { isEnabled: false } })).statusCode;
  expect(zone).toMatchObject({ isEnabled: true, isCurrent: true });
  expect((await owner.readJson(`${zonePath}/trips`)).items).toEqual([{ id: trip.id, name: trip.name }]);
  expect(await disableZone(account)).toBe(409);

  await owner.setHome(null);
  const headers = { 'if-none-match': (await server.sendRequest('GET', paths[0])).headers.etag };
  expect(await disableZone(await server.createAccount())).toBe(404);
  expect(await disableZone(account)).toBe(204);
  expect((await server.sendRequest('GET', paths[0], { headers })).statusCode).toBe(200);
  const [revealedTrip, ...otherTrips] = await viewTrips();
  expect(measureClearanceM(revealedTrip, HAWKER)).toBeLessThan(2);
  expect(otherTrips).toEqual(originalTrips.slice(1));

  await owner.setHome(HAWKER);
  expect((await owner.readJson('/account/privacy-zones')).items).toEqual([zone]);
  expect(await viewTrips()).toEqual(originalTrips);
});

test('leaves a zone disabled when an older plan that starts at that Home is edited', async () => {
  const plan = createStraightPlan('Marree');
  plan.stops[0].kind = 'home';
  await owner.pushRecords({ routePlans: [createPlanWrite(trip.id, plan)] });
  const [{ id }] = (await owner.readJson('/account/privacy-zones')).items;
  await server.sendRequest('PATCH', `/account/privacy-zones/${id}`, { account, body: { isEnabled: false } });
  const [{ revision: baseRevision }] = (await owner.readJson('/sync/pull')).routePlans;
  await owner.pushRecords({
    routePlans: [createPlanWrite(trip.id, plan, { baseRevision, departureDate: '2027-05-01' })],
  });
  expect((await owner.readJson('/account/privacy-zones')).items).toMatchObject([{ id, isEnabled: false }]);
});
