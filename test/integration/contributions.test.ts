import { addPhotos, OPEN_PHOTO_REQUEST } from '@saltbush/mobile/lib/photos/add-photos';
import { deleteOrphanedPhotoFiles, deletePhoto } from '@saltbush/mobile/lib/photos/files';
import { listStoredPhotos } from '@saltbush/mobile/lib/photos/repository';
import { startPhotoRecovery } from '@saltbush/mobile/lib/photos/startup';
import { PHOTO_STORAGE_ERROR, uploadQueuedPhotos } from '@saltbush/mobile/lib/photos/upload-queue';
import { installPoiRows, readOfflinePoi, removePoiRows } from '@saltbush/mobile/lib/pois/repository';
import { readOfflineReviews, replacePoiCommunity } from '@saltbush/mobile/lib/reviews/repository';
import { queueReview, reviewOutbox, sentReviews } from '@saltbush/mobile/lib/reviews/outbox';
import { readSetting, writeSetting } from '@saltbush/mobile/lib/settings/settings';
import { createTestDevice } from '@saltbush/mobile/testing/test-runtime';
import { listPoiRows } from '@saltbush/server/pois/download-repository';
import { listPoiCommunity } from '@saltbush/server/reviews/community';
import { createCommunityServer, createImage } from '@saltbush/server/testing/community';
import { overrideConfig } from '@saltbush/server/testing/override-config';
import { afterAll, beforeAll, beforeEach, expect, it, onTestFinished } from 'vitest';

const TARGET = { poiId: 'n1', poiName: 'Camp 1' };

let server, apiUrl, account, runtime, files, onResponse;

beforeAll(async () => {
  server = await createCommunityServer();
  apiUrl = await server.app.listen({ host: '127.0.0.1', port: 0 });
});
afterAll(() => server.close());

const createPickedImage = (uri) => ({ uri, width: 64, height: 48, fileName: `${uri}.jpg` });

beforeEach(async () => {
  const jpeg = await createImage().jpeg().toBuffer();
  files = new Map();
  onResponse = undefined;
  account = await server.createAccount();
  ({ runtime } = createTestDevice({
    apiUrl,
    async fetch(url, init) {
      const response = await fetch(url, init);
      if (init?.method !== 'POST') return response;
      const handler = onResponse;
      onResponse = undefined;
      await handler?.();
      return response;
    },
    photoSource: {
      convertToJpeg: async (uri) =>
        uri === 'undecodable' ? Promise.reject(new Error('Decoding failed')) : uri,
      recoverImages: async () => [createPickedImage('valid')],
    },
    photoStorage: {
      moveFile: async (uri, fileName) => files.set(fileName, new Blob([uri === 'valid' ? jpeg : uri])),
      readFile: async (fileName) => files.get(fileName) ?? null,
      deleteFile: async (fileName) => files.delete(fileName),
      listFileNames: async () => [...files.keys()],
    },
  }));
  await runtime.session.startSession(account);
});

const addImages = (...uris) => addPhotos(runtime, uris.map(createPickedImage), { target: TARGET, fix: null });
const listDevicePhotos = () => listStoredPhotos(runtime.database, { poiId: null });
const listServerItems = async (collection, caller = account) =>
  (await server.getJson(`/account/${collection}`, caller)).items;
const dropNextResponse = () => void (onResponse = () => Promise.reject(new TypeError('Connection reset')));
const addReview = (fields) =>
  queueReview(runtime.database, {
    ...TARGET,
    rating: 4,
    text: '',
    submittedAt: new Date().toISOString(),
    ...fields,
  });

it('keeps a photo "uploading" after a lost response, and retries without duplicating it', async () => {
  await addImages('valid');
  dropNextResponse();
  await expect(uploadQueuedPhotos(runtime)).rejects.toThrow('Can’t reach');
  expect(await listDevicePhotos()).toMatchObject([{ status: 'uploading', remoteKey: null }]);
  await uploadQueuedPhotos(runtime);
  const [{ id, remoteKey, status }] = await listDevicePhotos();
  expect(await listServerItems('photos')).toMatchObject([{ id, remoteKey, status }]);
});

it('stores an image of 100 megapixels, and reports the limit for one with one more pixel row', async () => {
  const images = [10_000, 10_001].map((height) => ({ ...createPickedImage('valid'), width: 10_000, height }));
  await addPhotos(runtime, images, { target: TARGET, fix: null });
  expect(runtime.feedback.store.getState().toast.message).toMatch(/^Added 1 of 2\..*100 megapixels/);
  expect(await listDevicePhotos()).toHaveLength(1);
});

it('continues past an image that the device cannot convert and one that the server rejects', async () => {
  await addImages('undecodable', 'corrupt', 'valid');
  expect(runtime.feedback.store.getState().toast.message).toMatch(/^Added 2 of 3\. undecodable\.jpg/);
  await uploadQueuedPhotos(runtime);
  expect(await listDevicePhotos()).toMatchObject([
    { status: 'pending' },
    { uploadError: expect.stringContaining('not a JPEG') },
  ]);
});

it('keeps photos over the quota on the device with the reason, and uploads one after a deletion', async () => {
  overrideConfig(server.context, { photoQuotaBytes: 1 });
  await addImages('valid', 'valid', 'valid');
  await uploadQueuedPhotos(runtime);
  const photos = await listDevicePhotos();
  expect(photos.map(({ status }) => status)).toEqual(['local', 'local', 'pending']);
  expect(await readSetting(runtime.database, PHOTO_STORAGE_ERROR)).toMatch(/photo storage is full/);
  expect(files.size).toBe(3);

  onTestFinished(startPhotoRecovery(runtime));
  await deletePhoto(runtime, photos[2].id);
  await uploadQueuedPhotos(runtime);
  await expect
    .poll(() => listServerItems('photos'), { timeout: 20_000 })
    .toMatchObject([{ id: photos[1].id }]);
});

it('sends no photo while the server’s disk is full, and all of them once it has space', async () => {
  overrideConfig(server.context, { diskReserveBytes: Infinity });
  await addImages('valid', 'valid');
  await uploadQueuedPhotos(runtime);
  expect(await readSetting(runtime.database, PHOTO_STORAGE_ERROR)).toMatch(/no room/);
  let uploadCount = 0;
  onResponse = () => uploadCount++;
  await uploadQueuedPhotos(runtime);
  expect(uploadCount).toBe(0);

  server.context.config.diskReserveBytes = 0;
  onTestFinished(startPhotoRecovery(runtime));
  await expect.poll(() => listServerItems('photos'), { timeout: 20_000 }).toHaveLength(2);
  expect(await readSetting(runtime.database, PHOTO_STORAGE_ERROR)).toBeNull();
});

it('deletes from the server a photo that was deleted during its upload', async () => {
  await addImages('valid');
  onResponse = async () => deletePhoto(runtime, (await listDevicePhotos())[0].id);
  await uploadQueuedPhotos(runtime);
  await uploadQueuedPhotos(runtime);
  expect(await listServerItems('photos')).toEqual([]);
  expect(files.size).toBe(0);
});

it('never sends one account’s items with another’s session, and keeps its files until it is removed', async () => {
  const otherAccount = await server.createAccount();
  await addImages('valid', 'valid');
  await addReview();
  onResponse = () => runtime.session.startSession(otherAccount);
  await uploadQueuedPhotos(runtime);
  await uploadQueuedPhotos(runtime);
  await reviewOutbox.sendItems(runtime);
  await deleteOrphanedPhotoFiles(runtime);
  expect([
    await listServerItems('photos', otherAccount),
    await listServerItems('reviews', otherAccount),
  ]).toEqual([[], []]);
  expect(files.size).toBe(2);

  await runtime.session.startSession(account);
  onResponse = () => runtime.session.removeAccount(account.user.id);
  await uploadQueuedPhotos(runtime);
  await deleteOrphanedPhotoFiles(runtime);
  expect([files.size, await runtime.database.selectRows('SELECT id FROM photos')]).toEqual([0, []]);
});

it('recovers the photo of a picker that was open when the process ended, with the fix saved before it opened', async () => {
  await writeSetting(runtime.database, OPEN_PHOTO_REQUEST, {
    target: TARGET,
    fix: { lat: -31.5, lon: 138.5, t: Date.now() },
  });
  onTestFinished(startPhotoRecovery(runtime));
  await expect.poll(listDevicePhotos).toMatchObject([{ ...TARGET, lat: -31.5, lon: 138.5, status: 'local' }]);
});

it('keeps a photo whose sign-in has expired without an error, and uploads it after the next sign-in', async () => {
  await addImages('valid');
  await server.sendRequest('DELETE', '/auth/session', { account });
  await expect(uploadQueuedPhotos(runtime)).rejects.toMatchObject({ status: 401 });
  await expect.poll(() => runtime.session.store.getState().token).toBeNull();
  expect(await listDevicePhotos()).toMatchObject([{ remoteKey: null, uploadError: null }]);

  account = await server.createAccount({ email: account.user.email });
  await runtime.session.startSession(account);
  await uploadQueuedPhotos(runtime);
  expect(await listDevicePhotos()).toMatchObject([{ status: 'pending' }]);
  expect(await listServerItems('photos')).toHaveLength(1);
});

it('keeps the session and the queued review through a 503', async () => {
  const { runtime: deviceRuntime } = createTestDevice({
    apiUrl,
    fetch: async () => Response.json({ code: 'unavailable', message: 'Try later.' }, { status: 503 }),
  });
  runtime = deviceRuntime;
  await runtime.session.startSession(account);
  await addReview();
  await expect(reviewOutbox.sendItems(runtime)).rejects.toMatchObject({ status: 503 });
  expect(runtime.session.store.getState().token).toBe(account.token);
  expect(await reviewOutbox.listItems(runtime.database)).toMatchObject([{ sendError: null }]);
});

it('sends a queued review once after a lost response', async () => {
  await addReview();
  dropNextResponse();
  await expect(reviewOutbox.sendItems(runtime)).rejects.toThrow('Can’t reach');
  await reviewOutbox.sendItems(runtime);
  expect(await listServerItems('reviews')).toMatchObject([{ rating: 4, revision: 1 }]);
  expect(await reviewOutbox.listItems(runtime.database)).toEqual([]);
});

it('withdraws a review that was deleted during its request', async () => {
  await addReview({ text: 'Regretted' });
  const [review] = await reviewOutbox.listItems(runtime.database);
  onResponse = () => reviewOutbox.cancelItem(runtime.database, review);
  await reviewOutbox.sendItems(runtime);
  expect([await listServerItems('reviews'), await reviewOutbox.listItems(runtime.database)]).toEqual([
    [],
    [],
  ]);
});

it.each([
  ['a changed text', { text: 'Regretted' }, undefined, 'approved'],
  ['the same content', { rating: 5, text: 'Earlier' }, undefined, 'approved'],
  ['a text that a moderator then rejects', { text: 'Regretted' }, 'reject', 'pending'],
])(
  'restores a published review when an edit with %s is deleted during its request',
  async (_description, fields, decision, status) => {
    const earlier = await server.submitReview(account, 'n1', { rating: 5, text: 'Earlier' });
    await server.sendDecision(earlier, 'approve');
    const { ratingDistribution } = await server.getJson('/pois/n1');
    await addReview({ ...fields, seenVersions: [earlier] });
    const [review] = await reviewOutbox.listItems(runtime.database);
    onResponse = async () => {
      if (decision) await server.sendDecision((await listServerItems('reviews'))[0], decision, 'Off topic');
      await reviewOutbox.cancelItem(runtime.database, review);
    };
    await reviewOutbox.sendItems(runtime);
    const expected = [{ rating: 5, text: 'Earlier', submittedAt: earlier.submittedAt, status }];
    expect(await listServerItems('reviews')).toMatchObject(expected);
    expect(await sentReviews.listItems(runtime.database)).toMatchObject(expected);
    if (!decision) expect(await server.getJson('/pois/n1')).toMatchObject({ ratingDistribution });
  },
);

it.each([
  ['no review', []],
  ['an older review', [{ rating: 3, text: 'Older' }]],
])('keeps both texts when the author of a queued review had seen %s', async (_description, seenVersions) => {
  await addReview({ text: 'Written offline', seenVersions });
  await server.submitReview(account, 'n1', { rating: 5, text: 'Written elsewhere' });
  await reviewOutbox.sendItems(runtime);
  expect(await listServerItems('reviews')).toMatchObject([{ text: 'Written elsewhere', revision: 1 }]);
  expect(await reviewOutbox.listItems(runtime.database)).toMatchObject([
    { text: 'Written offline', sendError: expect.stringContaining('already have a different review') },
  ]);
});

it('stores the account’s reviews on the device as they are sent, edited elsewhere and deleted', async () => {
  await addReview({ text: 'Sent' });
  await reviewOutbox.sendItems(runtime);
  expect(await sentReviews.listItems(runtime.database, 'n1')).toMatchObject([
    { text: 'Sent', status: 'pending' },
  ]);
  const { id } = await server.submitReview(account, 'n1', { rating: 2, text: 'Edited' });
  await sentReviews.refreshItems(runtime);
  expect(await sentReviews.listItems(runtime.database)).toMatchObject([{ text: 'Edited' }]);
  await server.sendRequest('DELETE', `/account/reviews/${id}`, { account });
  await sentReviews.refreshItems(runtime);
  expect(await sentReviews.listItems(runtime.database)).toEqual([]);
});

it('sends an edit made during a request, and keeps the text of a rejected review', async () => {
  await addReview({ poiId: 'n999', text: 'Refused' });
  await reviewOutbox.sendItems(runtime);
  await addReview({ text: 'First' });
  onResponse = () => addReview({ text: 'Second', seenVersions: [{ rating: 4, text: 'First' }] });
  await reviewOutbox.sendItems(runtime);
  expect(await listServerItems('reviews')).toMatchObject([{ text: 'Second' }]);
  expect(await reviewOutbox.listItems(runtime.database)).toMatchObject([
    { text: 'Refused', sendError: 'This place is not on the map.' },
  ]);
});

it('reads a downloaded POI as the server returns it, and drops a review that was withdrawn', async () => {
  const { database } = runtime;
  const bbox = [138, -32, 139, -31];
  const refreshCommunity = async () =>
    replacePoiCommunity(database, [bbox], await listPoiCommunity(server.context, server.map, [bbox]));
  const review = await server.submitReview(account, 'n2', { rating: 5, text: 'Shady' });
  await server.sendDecision(review, 'approve');
  for (const chunkId of ['base', 'cell'])
    await installPoiRows(database, chunkId, await listPoiRows(server.context, server.map, bbox));
  await refreshCommunity();
  await removePoiRows(database, 'cell');
  expect(await readOfflinePoi(database, 'n2')).toEqual(await server.getJson('/pois/n2'));
  expect(await readOfflineReviews(database, 'n2')).toMatchObject([{ text: 'Shady' }]);

  await server.sendRequest('DELETE', `/account/reviews/${review.id}`, { account });
  await refreshCommunity();
  expect(await readOfflinePoi(database, 'n2')).toMatchObject({ ratingCount: 0 });
  expect(await readOfflineReviews(database, 'n2')).toEqual([]);
});
