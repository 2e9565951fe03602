import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, promises as fileSystem, readdirSync } from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import path from 'node:path';
import { Worker } from 'node:worker_threads';
import { DAY_MS } from '@saltbush/core/format/dates';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { createCommunityServer, createImage } from '../testing/community';
import { overrideConfig } from '../testing/override-config';
import { purgeOrphanedPhotoFiles } from './files';
import { deleteTripPhotos, listPhotoChanges } from './repository';

let server;
let account;
beforeAll(async () => void (server = await createCommunityServer()));
beforeEach(async () => void (account = await server.createAccount()));
afterAll(() => server.close());

function listFileNames() {
  const directory = path.join(server.context.config.dataDirectory, 'photos', account.user.id);
  return existsSync(directory) ? readdirSync(directory) : [];
}

/** A small JPEG whose header declares `width` x `height` pixels. */
async function createOversizedJpeg(width, height, { progressive = false, colourspace = 'srgb' } = {}) {
  const file = await createImage().toColourspace(colourspace).jpeg({ progressive }).toBuffer();
  const frameOffset = file.indexOf(Buffer.from([0xff, progressive ? 0xc2 : 0xc0]));
  file.writeUInt16BE(height, frameOffset + 5);
  file.writeUInt16BE(width, frameOffset + 7);
  return file;
}

it('caches no decoder after a worker thread has loaded sharp', async () => {
  await once(new Worker("require('sharp')", { eval: true }), 'exit');
  expect(sharp.cache().items.max).toBeGreaterThan(0);
  expect((await server.uploadPhoto(account, { poiId: 'n1' })).statusCode).toBe(200);
  expect(sharp.cache().items).toEqual({ current: 0, max: 0 });
});

it.each(['png', 'webp'])('stores the transparent pixels of a %s as white', async (format) => {
  const background = { r: 0, g: 0, b: 0, alpha: 0 };
  const file = await sharp({ create: { width: 64, height: 64, channels: 4, background } })
    .toFormat(format)
    .toBuffer();
  const { remoteKey } = (await server.uploadPhoto(account, { file, poiId: 'n1' })).json();
  const { rawPayload } = await server.sendRequest('GET', `/photos/${remoteKey}`, { account });
  expect((await sharp(rawPayload).stats()).channels.map(({ min }) => min)).toEqual([255, 255, 255]);
});

it('orients and downsizes a photo, strips its metadata and makes a thumbnail', async () => {
  const file = await createImage(3000, 1500)
    .withExif({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '31/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const photo = (await server.uploadPhoto(account, { file, poiId: 'n1', lat: -31.5, lon: 138.5 })).json();
  expect(photo).toMatchObject({ status: 'pending', lat: -31.5, lon: 138.5 });
  for (const [query, height] of [
    ['', 2048],
    ['?size=thumbnail', 480],
  ]) {
    const response = await server.sendRequest('GET', `/photos/${photo.remoteKey}${query}`, { account });
    const metadata = await sharp(response.rawPayload).metadata();
    expect(metadata).toMatchObject({ format: 'jpeg', width: height / 2, height });
    expect(metadata.exif).toBeUndefined();
  }
});

it('accepts a photo of exactly 25 MB and 100 megapixels', async () => {
  const jpeg = await createImage(10_000, 10_000).jpeg({ optimiseCoding: false }).toBuffer();
  const file = Buffer.concat([jpeg], 25_000_000);
  expect((await server.uploadPhoto(account, { file })).statusCode).toBe(200);
});

it.each(['png', 'webp'])('accepts %s', async (format) => {
  const file = await createImage().toFormat(format).toBuffer();
  expect((await server.uploadPhoto(account, { file })).statusCode).toBe(200);
});

it.each([
  ['an empty file', () => ({ file: Buffer.alloc(0) }), 415, /JPEG/],
  ['an SVG', () => ({ file: '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>' }), 415, /JPEG/],
  ['a HEIC file', () => ({ file: '\0\0\0\x18ftypheic\0\0\0\0' }), 415, /HEIC/],
  [
    'a truncated JPEG',
    async () => ({ file: (await createImage(900, 900).jpeg().toBuffer()).subarray(0, 2000) }),
    422,
    /damaged/,
  ],
  [
    '100 megapixels and one row',
    async () => ({ file: await createOversizedJpeg(10_000, 10_001) }),
    413,
    /100 megapixels/,
  ],
  [
    'a progressive CMYK JPEG of 100 megapixels',
    async () => ({
      file: await createOversizedJpeg(10_000, 10_000, { progressive: true, colourspace: 'cmyk' }),
    }),
    413,
    /RGB JPEG/,
  ],
  ['25 MB and one byte', () => ({ file: Buffer.alloc(25_000_001) }), 413, /25 MB/],
  ['no file', () => ({ file: null, poiId: 'n1' }), 400, /file/],
  ['lat without lon', () => ({ lat: -31 }), 400, /lon/],
  ['a lat that is not a number', () => ({ lat: 'south', lon: 138 }), 400, /lat/],
  ['a time before 1900 in UTC', () => ({ takenAt: '1900-01-01T00:00:00+10:00' }), 400, /takenAt/],
  ['an unknown POI', () => ({ poiId: 'n999' }), 404, /place/],
  ['another user’s trip', async () => ({ tripId: await server.createTrip(server.moderator) }), 404, /trip/],
])('rejects %s and stores nothing', async (_name, createFields, statusCode, message) => {
  const response = await server.uploadPhoto(account, await createFields());
  expect([response.statusCode, response.json().message]).toEqual([
    statusCode,
    expect.stringMatching(message),
  ]);
  expect(listFileNames()).toEqual([]);
});

it.each([
  ['application/json', '{}'],
  ['multipart/form-data', 'no boundary'],
  [
    'multipart/form-data; boundary=x',
    '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ntruncated',
  ],
])('rejects a malformed %s body with 400', async (contentType, body) => {
  const response = await server.sendRequest('POST', '/photos', {
    account,
    body,
    headers: { 'content-type': contentType },
  });
  expect(response.statusCode).toBe(400);
});

it('stores one photo for concurrent and repeated uploads of an id, and rejects that id to another user', async () => {
  const fields = { id: randomUUID(), poiId: 'n2' };
  const responses = await Promise.all([1, 2, 3].map(() => server.uploadPhoto(account, fields)));
  responses.push(await server.uploadPhoto(account, fields));
  expect(new Set(responses.map((response) => response.json().remoteKey)).size).toBe(1);
  expect(listFileNames()).toHaveLength(2);
  expect((await server.uploadPhoto(server.moderator, fields)).statusCode).toBe(409);
  expect((await server.uploadPhoto(undefined, fields)).statusCode).toBe(401);
});

it('accepts one of three concurrent uploads at the quota, and still accepts its retry', async () => {
  overrideConfig(server.context, { photoQuotaBytes: 1 });
  const responses = await Promise.all([1, 2, 3].map(() => server.uploadPhoto(account)));
  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 403, 403]);
  expect(listFileNames()).toHaveLength(2);
  const { id } = responses.find(({ statusCode }) => statusCode === 200).json();
  expect((await server.uploadPhoto(account, { id })).statusCode).toBe(200);
  expect((await server.getJson('/account/photo-storage', account)).code).toBe('photo_quota_exceeded');
  expect((await server.uploadPhoto(await server.createAccount())).statusCode).toBe(200);
});

it.each(['.upload', '.thumbnail.jpg'])(
  'returns 507 and leaves no file after ENOSPC on the %s file',
  async (suffix) => {
    const { writeFile } = fileSystem;
    const spy = vi.spyOn(fileSystem, 'writeFile').mockImplementation(async (filePath, ...parameters) => {
      await writeFile(filePath, ...parameters);
      if (filePath.endsWith(suffix))
        throw Object.assign(new Error('No space'), { code: 'ENOSPC', syscall: 'write' });
    });
    syncBuiltinESMExports();
    onTestFinished(() => {
      spy.mockRestore();
      syncBuiltinESMExports();
    });
    expect((await server.uploadPhoto(account)).statusCode).toBe(507);
    expect(listFileNames()).toEqual([]);
  },
);

it('allows only the owner to delete a photo, and keeps it deleted after a late retry', async () => {
  const { id, remoteKey, revision } = (await server.uploadPhoto(account, { poiId: 'n3' })).json();
  const sendDelete = async (caller) =>
    (await server.sendRequest('DELETE', `/account/photos/${id}`, { account: caller })).statusCode;
  expect([await sendDelete(), await sendDelete(server.moderator), await sendDelete(account)]).toEqual([
    401, 404, 204,
  ]);
  await server.uploadPhoto(account, { id, poiId: 'n3' });
  expect(listFileNames()).toEqual([]);
  expect((await server.sendRequest('GET', `/photos/${remoteKey}`, { account })).statusCode).toBe(404);
  expect(await listPhotoChanges(server.context.database, account.user.id, revision, 10)).toMatchObject([
    { id, deleted: true },
  ]);
});

it('removes the files of a purged trip, and then of a deleted account', async () => {
  const tripId = await server.createTrip(account);
  await server.uploadPhoto(account, { tripId });
  await server.uploadPhoto(account, { poiId: 'n4' });
  await deleteTripPhotos(server.context.database, [tripId]);
  await purgeOrphanedPhotoFiles(server.context);
  expect(listFileNames()).toHaveLength(4);
  server.advanceTime(DAY_MS);
  await purgeOrphanedPhotoFiles(server.context);
  expect(listFileNames()).toHaveLength(2);
  await server.sendRequest('DELETE', '/account', { account });
  expect(listFileNames()).toEqual([]);
});

it('documents the multipart form', async () => {
  const { requestBody } = (await server.getJson('/openapi.json')).paths['/photos'].post;
  expect(requestBody.content['multipart/form-data'].schema.required).toEqual(['file']);
});
