import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { DAY_MS } from '@saltbush/core/format/dates';
import { toCellId } from '@saltbush/core/offline/cells';
import { decodeChunk } from '@saltbush/core/offline/chunk-format';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { writeRasterArchive } from '../../../dev/seed/raster/write-archive';
import { computeSha256 } from '../../../test/support/fake-tile-source';
import { addProduct } from '../products/add-product';
import { grantEntitlement } from '../products/entitlement-repository';
import { lockTable } from '../testing/table-locks';
import { importFixtureMap } from '../testing/fixture-map';
import { overrideConfig } from '../testing/override-config';
import { createTestServer } from '../testing/test-server';
import { getChunkPath } from './chunk-cache';
import { buildAreaChunks } from './commands';

const CELLS = [toCellId(452, 303), toCellId(453, 303)];

function createFeatures(eastTrackTags) {
  return [
    { id: 1, tags: { place: 'town', name: 'Hawker' }, point: [138.42, -31.88] },
    { id: 2, tags: { tourism: 'camp_site', name: 'Creek Camp' }, point: [138.4, -31.8] },
    { id: 3, tags: { amenity: 'fuel', name: 'Border Roadhouse' }, point: [129.01, -31.6] },
    {
      id: 10,
      tags: { highway: 'track', name: 'West Track' },
      line: [
        [138.3, -31.8],
        [138.4, -31.8],
      ],
    },
    {
      id: 11,
      tags: { highway: 'track', name: 'East Track', ...eastTrackTags },
      line: [
        [138.8, -31.6],
        [138.801, -31.6],
      ],
    },
  ];
}

let server, map;
beforeAll(async () => {
  server = await createTestServer();
  map = await importFixtureMap(server.context, createFeatures());
});
afterAll(() => server.close());

async function fetchManifest(tilesetId = 'base') {
  const { chunks } = (
    await server.sendRequest('POST', '/offline/manifest', { body: { tilesetIds: [tilesetId], cells: CELLS } })
  ).json();
  return Object.fromEntries(chunks.map((entry) => [entry.id, entry]));
}

function requestChunk({ id, fingerprint }, options) {
  return server.sendRequest('GET', `/offline/chunks/${id}/${fingerprint}`, options);
}

test('serves a cell with the same tiles as the tile endpoint, and its rows', async () => {
  const entry = (await fetchManifest())['base/9/452/303'];
  expect(entry.trackCount).toBe(1);
  const [plain, compressed] = await Promise.all([
    requestChunk(entry),
    requestChunk(entry, { headers: { 'accept-encoding': 'gzip' } }),
  ]);
  expect(gunzipSync(compressed.rawPayload).equals(plain.rawPayload)).toBe(true);
  const { files, rows } = await decodeChunk(plain.rawPayload, computeSha256);
  expect(rows).toMatchObject({ tracks: [{ name: 'West Track' }], pois: [{ name: 'Creek Camp' }] });
  const tile = files.find((file) => file.path.startsWith('tiles/base/12/'));
  expect((await server.sendRequest('GET', `/${tile.path}`)).rawPayload.equals(tile.bytes)).toBe(true);
});

test('puts every glyph range, the sprites and distant fuel in the base chunk', async () => {
  const { files, rows } = await decodeChunk(
    (await requestChunk((await fetchManifest())['base/0/0/0'])).rawPayload,
    computeSha256,
  );
  const paths = files.map((file) => file.path);
  expect(paths.filter((filePath) => filePath.startsWith('glyphs/NotoSans-Bold/'))).toHaveLength(256);
  expect(paths).toEqual(expect.arrayContaining(['sprites/map@2x.png', 'tiles/base/4/14/9']));
  expect(rows.pois).toMatchObject([{ name: 'Border Roadhouse' }]);
});

test('serves sea tiles for a cell beyond the imported extent, and nothing for a non-root zoom', async () => {
  const body = { tilesetIds: ['base'], cells: [toCellId(464, 335)] };
  const entry = (await server.sendRequest('POST', '/offline/manifest', { body })).json().chunks.at(-1);
  expect((await decodeChunk((await requestChunk(entry)).rawPayload, computeSha256)).files).toHaveLength(85);
  expect((await requestChunk({ ...entry, id: 'base/10/928/670' })).statusCode).toBe(409);
});

test('builds an area’s chunks ahead of time, once, and rejects an unknown name', async () => {
  const buildChunks = (name) => buildAreaChunks(server.context, [name], () => undefined);
  await rm(path.join(map.directory, 'chunks'), { recursive: true, force: true });
  expect(await buildChunks(' HAWKER')).toBeGreaterThan(3);
  for (const entry of Object.values(await fetchManifest()))
    expect(existsSync(getChunkPath(map, entry))).toBe(true);
  expect(await buildChunks('Hawker')).toBe(0);
  await expect(buildChunks('Hawkr')).rejects.toThrow('Did you mean "Hawker"?');
});

test('serves a chunk whose cache write fails', async () => {
  const directory = path.join(map.directory, 'chunks');
  await rm(directory, { recursive: true, force: true });
  await writeFile(directory, '');
  onTestFinished(() => rm(directory));
  const response = await requestChunk((await fetchManifest())['base/9/452/303']);
  expect((await decodeChunk(response.rawPayload, computeSha256)).rows.tracks).toHaveLength(1);
});

test('reports a full disk in /health, and serves chunks without caching them', async () => {
  expect((await server.sendRequest('GET', '/health')).json().freeDiskBytes).toBeGreaterThan(0);
  overrideConfig(server.context, { diskReserveBytes: Infinity });
  const health = await server.sendRequest('GET', '/health');
  expect([health.statusCode, health.json().code]).toEqual([503, 'disk_full']);
  expect((await server.sendRequest('GET', '/reachability')).statusCode).toBe(204);
  const entry = (await fetchManifest())['base/9/452/303'];
  await rm(getChunkPath(map, entry), { force: true });
  expect((await requestChunk(entry)).statusCode).toBe(200);
  expect(existsSync(getChunkPath(map, entry))).toBe(false);
});

test('serves a cached tile while renders are blocked, and sync and the probe while all map reads are', async () => {
  const account = await server.createAccount();
  const getStatus = async (url) => (await server.sendRequest('GET', url, { account })).statusCode;
  await getStatus('/tiles/base/4/14/9');
  const lock = await lockTable(
    server.context,
    `${map.schemaName}.tile_features, ${map.schemaName}.search_tokens`,
  );
  const tiles = Array.from({ length: 30 }, (_value, x) => getStatus(`/tiles/base/12/${x}/2000`));
  await lock.waitForBlockedQueries(4);
  expect(await getStatus('/tiles/base/4/14/9')).toBe(200);
  const searches = Array.from({ length: 30 }, () => getStatus('/search?q=creek'));
  await lock.waitForBlockedQueries(8);
  expect([await getStatus('/sync/pull'), await getStatus('/reachability')]).toEqual([200, 204]);
  await lock.release();
  expect(new Set(await Promise.all([...tiles, ...searches]))).toEqual(new Set([200]));
});

test('serves sync and the probe while public reads of shares, photos and reviews are blocked', async () => {
  const account = await server.createAccount();
  const getStatus = async (url) => (await server.sendRequest('GET', url, { account })).statusCode;
  const lock = await lockTable(server.context, 'trips, photos, retired_pois');
  const reads = ['/shared/token', '/photos/key', '/pois/n999999/reviews'].flatMap((url) =>
    Array.from({ length: 15 }, () => getStatus(url)),
  );
  await lock.waitForBlockedQueries(4);
  const push = await server.sendRequest('POST', '/sync/push', { account, body: {} });
  expect([push.statusCode, await getStatus('/reachability')]).toEqual([200, 204]);
  await lock.release();
  expect(new Set(await Promise.all(reads))).toEqual(new Set([404]));
});

test('finds areas by name, abbreviation and position', async () => {
  const listAreas = async (query) =>
    (await server.sendRequest('GET', `/offline/areas?${query}`)).json().items;
  const [state] = await listAreas('q=sa');
  expect(state).toMatchObject({ name: 'South Australia', cells: expect.arrayContaining(CELLS) });
  expect(state.cells.length).toBeGreaterThan(200);
  expect(await listAreas('q=hawkr')).toMatchObject([
    { kind: 'town', name: 'Hawker', cells: expect.arrayContaining(CELLS) },
  ]);
  expect((await listAreas('lat=-31.5&lon=138.5')).slice(0, 2)).toMatchObject([
    { name: 'Hawker' },
    { id: 'SA' },
  ]);
  expect(await listAreas('q=%25')).toEqual([]);
});

test('checks the entitlement for a product chunk before its cache and before 304', async () => {
  const archivePath = path.join(server.context.config.dataDirectory, 'relief.pmtiles');
  const image = await sharp({ create: { width: 256, height: 256, channels: 3, background: 'tan' } })
    .png()
    .toBuffer();
  await writeRasterArchive(archivePath, {
    bbox: [138, -31.9, 138.5, -31.4],
    minZoom: 8,
    maxZoom: 10,
    format: 'png',
    attribution: '',
    renderTile: async () => image,
  });
  await addProduct(server.context, archivePath, { id: 'relief', name: 'Relief' });
  const [account, otherAccount] = [await server.createAccount(), await server.createAccount()];
  await grantEntitlement(server.context, {
    userId: account.user.id,
    productId: 'relief',
    expiresAt: new Date(Date.now() + DAY_MS).toISOString(),
  });

  const entry = (await fetchManifest('product-relief'))['product-relief/9/452/303'];
  const response = await requestChunk(entry, { account });
  expect(response.headers['cache-control']).toContain('private');
  expect((await decodeChunk(response.rawPayload, computeSha256)).files).toHaveLength(5);
  expect(Math.abs(entry.sizeBytes / response.rawPayload.length - 1)).toBeLessThan(0.25);

  const revalidateChunk = async (caller) =>
    (await requestChunk(entry, { account: caller, headers: { 'if-none-match': response.headers.etag } }))
      .statusCode;
  expect([
    await revalidateChunk(account),
    await revalidateChunk(otherAccount),
    await revalidateChunk(null),
  ]).toEqual([304, 403, 401]);
  server.advanceTime(2 * DAY_MS);
  expect(await revalidateChunk(account)).toBe(403);
});

test('changes only the fingerprint of the edited cell on reimport, and rejects its old one', async () => {
  const before = await fetchManifest();
  await importFixtureMap(server.context, createFeatures({ access: 'permit' }));
  const after = await fetchManifest();
  expect(Object.keys(after).filter((id) => after[id].fingerprint !== before[id].fingerprint)).toEqual([
    'base/9/453/303',
  ]);
  expect((await requestChunk(before['base/9/453/303'])).json().code).toBe('chunk_outdated');
  expect((await requestChunk(before['base/9/452/303'])).statusCode).toBe(200);
});
