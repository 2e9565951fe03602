import { afterAll, beforeAll, expect, it } from 'vitest';
import { createCommunityServer } from '../testing/community';

const ALL_VIEWER_NAMES = ['owner', 'moderator', 'other', 'signedOut'];

let server;
let owner;
let viewers;
beforeAll(async () => {
  server = await createCommunityServer();
  owner = await server.createAccount();
  viewers = { owner, moderator: server.moderator, other: await server.createAccount(), signedOut: undefined };
});
afterAll(() => server.close());

/** Requests both sizes as each viewer, also as a cache that holds the image and revalidates it. */
async function expectVisibleTo({ remoteKey }, expectedNames) {
  for (const url of [`/photos/${remoteKey}`, `/photos/${remoteKey}?size=thumbnail`]) {
    const { headers } = await server.sendRequest('GET', url, { account: owner });
    expect(headers['cache-control']).toBe(
      expectedNames === ALL_VIEWER_NAMES ? 'private, no-cache' : 'private, no-store',
    );
    for (const [name, account] of Object.entries(viewers)) {
      const responses = await Promise.all([
        server.sendRequest('GET', url, { account }),
        server.sendRequest('HEAD', url, { account }),
        server.sendRequest('GET', url, { account, headers: { 'if-none-match': headers.etag } }),
      ]);
      expect(
        responses.map(({ statusCode }) => statusCode),
        name,
      ).toEqual(expectedNames.includes(name) ? [200, 200, 304] : [404, 404, 404]);
    }
  }
}

const findQueueItem = async ({ id }) => (await server.listQueue()).find((item) => item.id === id);

it('shows a POI photo to others only while it is approved', async () => {
  const poiId = server.allocatePoiId();
  const photo = (await server.uploadPhoto(owner, { poiId, lat: -34.9, lon: 138.6 })).json();
  async function expectUnlisted(status) {
    expect((await server.getJson(`/pois/${poiId}/photos`, owner)).items).toMatchObject([{ status }]);
    expect((await server.getJson('/account/photos', owner)).items).toMatchObject([{ status }]);
    for (const account of [undefined, viewers.other, server.moderator]) {
      expect((await server.getJson(`/pois/${poiId}/photos`, account)).items).toEqual([]);
    }
    expect((await server.getJson(`/pois/${poiId}`)).photoCount).toBe(0);
  }
  await expectVisibleTo(photo, ['owner', 'moderator']);
  await expectUnlisted('pending');
  expect((await server.getJson('/account/photos', viewers.other)).items).toEqual([]);
  expect((await server.sendRequest('GET', '/account/photos')).statusCode).toBe(401);

  await server.sendDecision(photo, 'approve');
  await expectVisibleTo(photo, ALL_VIEWER_NAMES);
  const { items } = await server.getJson(`/pois/${poiId}/photos`);
  expect(items).toMatchObject([{ id: photo.id, lat: null, lon: null }]);

  await server.sendDecision(items[0], 'reject', 'Wrong place');
  await expectVisibleTo(photo, ['owner']);
  await expectUnlisted('rejected');
  expect((await server.getJson('/sync/pull', owner)).photos).toMatchObject([
    { status: 'rejected', rejectionReason: 'Wrong place' },
  ]);
  expect((await server.getJson('/sync/pull', viewers.other)).photos).toEqual([]);
});

it('queues a trip’s photo once the trip is shared, and hides it when the share is revoked', async () => {
  const tripId = await server.createTrip(owner);
  const photo = (await server.uploadPhoto(owner, { tripId, lat: -30.5, lon: 139.2 })).json();
  const rejectedPhoto = (await server.uploadPhoto(owner, { tripId, lat: -30.5, lon: 139.2 })).json();
  await expectVisibleTo(photo, ['owner']);
  expect(await findQueueItem(photo)).toBeUndefined();
  expect((await server.sendDecision(photo, 'approve')).statusCode).toBe(404);

  const { token } = (await server.sendRequest('POST', `/trips/${tripId}/share`, { account: owner })).json();
  await expectVisibleTo(photo, ['owner', 'moderator']);
  expect(await findQueueItem(photo)).toMatchObject({
    kind: 'photo',
    subject: { kind: 'trip', name: 'Gammon Ranges' },
  });
  expect((await server.getJson(`/shared/${token}`)).photos).toEqual([]);

  await server.sendDecision(photo, 'approve');
  await server.sendDecision(rejectedPhoto, 'reject');
  await expectVisibleTo(photo, ALL_VIEWER_NAMES);
  await expectVisibleTo(rejectedPhoto, ['owner']);
  expect((await server.getJson(`/shared/${token}`)).photos).toMatchObject([{ id: photo.id }]);

  await server.sendRequest('DELETE', `/trips/${tripId}/share`, { account: owner });
  await expectVisibleTo(photo, ['owner']);
});

it('shows a shared trip’s photo without a position only while its owner includes it', async () => {
  const tripId = await server.createTrip(owner);
  const photo = (await server.uploadPhoto(owner, { tripId })).json();
  const sharePath = `/trips/${tripId}/share`;
  const shareTrip = async (body) =>
    (await server.sendRequest('POST', sharePath, { account: owner, body })).json();
  const { token } = await shareTrip();
  await expectVisibleTo(photo, ['owner']);
  expect(await findQueueItem(photo)).toBeUndefined();
  expect(await server.getJson(sharePath, owner)).toMatchObject({
    pendingPhotoCount: 0,
    unlocatedPhotos: [{ id: photo.id, isIncluded: false }],
  });

  await shareTrip({ includedPhotoIds: [photo.id] });
  await server.sendDecision(photo, 'approve');
  await shareTrip({ hideStart: true });
  await expectVisibleTo(photo, ALL_VIEWER_NAMES);
  expect((await server.getJson(`/shared/${token}`)).photos).toMatchObject([{ id: photo.id }]);

  await shareTrip({ includedPhotoIds: [] });
  await expectVisibleTo(photo, ['owner']);
  expect((await server.getJson(`/shared/${token}`)).photos).toEqual([]);
});

it('keeps a private trip’s photo private when it also names a POI', async () => {
  const photo = (
    await server.uploadPhoto(owner, { tripId: await server.createTrip(owner), poiId: server.allocatePoiId() })
  ).json();
  await expectVisibleTo(photo, ['owner']);
  expect(await findQueueItem(photo)).toBeUndefined();
});
