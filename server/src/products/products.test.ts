import { readFile, writeFile } from 'node:fs/promises';
import { DAY_MS } from '@saltbush/core/format/dates';
import { Command } from 'commander';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { createTestServer } from '../testing/test-server';
import { registerProductCommands } from './commands';
import { addTestProduct, writeTestArchive } from './testing/test-product';

const TILE_URL = '/tiles/product-shaded-relief/8/226/151';
let server;

beforeAll(async () => {
  server = await createTestServer();
  await addTestProduct(server.context, 'shaded-relief');
  for (const name of ['DATABASE_URL', 'DATA_DIR']) vi.stubEnv(name, server.environment[name]);
  vi.spyOn(console, 'log').mockReturnValue();
});
afterAll(async () => {
  vi.unstubAllEnvs().restoreAllMocks();
  await server.close();
});

function runAdminCommand(...commandArguments) {
  const program = new Command().exitOverride().configureOutput({ writeErr: () => undefined });
  registerProductCommands(program);
  return program.parseAsync(commandArguments, { from: 'user' });
}

async function createSubscriber(productId) {
  const account = await server.createAccount();
  await runAdminCommand('grant-entitlement', account.user.email, productId);
  return account;
}

const listProducts = async () => (await server.sendRequest('GET', '/products')).json().items;

test('lists the included and paid products, with a preview, to a signed-out caller', async () => {
  expect(await listProducts()).toMatchObject([
    { id: 'touring', included: true, offlineCapable: true },
    { id: 'explorer', included: true, offlineCapable: false },
    { id: 'satellite' },
    { id: 'hybrid' },
    {
      id: 'shaded-relief',
      kind: 'raster',
      included: false,
      raster: { minZoom: 6, maxZoom: 8, attribution: '© Example Maps' },
    },
  ]);
  expect((await server.sendRequest('GET', '/products/shaded-relief/preview')).headers['content-type']).toBe(
    'image/jpeg',
  );
});

test('rejects a tile with 401 without a session, and 403 with an entitlement to another product', async () => {
  await addTestProduct(server.context, 'other');
  expect((await server.sendRequest('GET', TILE_URL)).statusCode).toBe(401);
  expect(
    (await server.sendRequest('GET', TILE_URL, { account: await createSubscriber('other') })).statusCode,
  ).toBe(403);
});

test('serves private tiles, and checks the entitlement before returning 304', async () => {
  const account = await createSubscriber('shaded-relief');
  const tile = await server.sendRequest('GET', TILE_URL, { account });
  expect(tile.headers).toMatchObject({ 'content-type': 'image/png', 'cache-control': 'private, no-cache' });
  for (const index of ['8/0/0', '8/999/0', '20/1/1'])
    expect(
      (await server.sendRequest('GET', `/tiles/product-shaded-relief/${index}`, { account })).statusCode,
    ).toBe(204);

  const revalidation = { account, headers: { 'if-none-match': tile.headers.etag } };
  expect((await server.sendRequest('GET', TILE_URL, revalidation)).statusCode).toBe(304);
  await runAdminCommand('grant-entitlement', account.user.email, 'shaded-relief', '--months', '0');
  expect((await server.sendRequest('GET', TILE_URL, revalidation)).statusCode).toBe(403);
});

test('grant-entitlement gives 12 months with source web, and rejects an unknown product id', async () => {
  const account = await createSubscriber('shaded-relief');
  const [entitlement] = (await server.sendRequest('GET', '/entitlements', { account })).json().items;
  expect(entitlement).toMatchObject({ source: 'web', state: 'active' });
  expect(Math.round((Date.parse(entitlement.expiresAt) - Date.now()) / DAY_MS)).toBeOneOf([365, 366]);
  await expect(runAdminCommand('grant-entitlement', account.user.email, 'relief')).rejects.toThrow(
    'No paid product has the id "relief"',
  );
});

test('add-product with an existing id replaces its tiles and keeps its store ids and entitlements', async () => {
  await addTestProduct(server.context, 'atlas');
  const account = await createSubscriber('atlas');
  const readTile = () => server.sendRequest('GET', '/tiles/product-atlas/8/226/151', { account });
  const firstEdition = await readTile();
  await runAdminCommand(
    'add-product',
    await writeTestArchive(server.context, 'olive'),
    '--id',
    'atlas',
    '--name',
    'Atlas 2',
  );
  const secondEdition = await readTile();
  expect(secondEdition.statusCode).toBe(200);
  expect(secondEdition.rawPayload).not.toEqual(firstEdition.rawPayload);
  expect(secondEdition.headers.etag).not.toBe(firstEdition.headers.etag);
  expect((await listProducts()).find(({ id }) => id === 'atlas')).toMatchObject({
    name: 'Atlas 2',
    storeProductIds: { apple: 'atlas.yearly' },
  });
});

test.each([
  ['truncated', (bytes) => bytes.subarray(0, -10), 'the file is truncated'],
  ['vector', (bytes) => bytes.fill(1, 99, 100), 'tile type is not PNG, JPEG or WebP'],
  ['empty', () => '', 'is not a usable raster PMTiles archive'],
  ['text', () => 'not an archive', 'is not a usable raster PMTiles archive'],
])('add-product rejects a %s file and registers nothing', async (_name, changeBytes, expectedMessage) => {
  const archivePath = await writeTestArchive(server.context);
  await writeFile(archivePath, changeBytes(await readFile(archivePath)));
  await expect(runAdminCommand('add-product', archivePath, '--id', 'bad', '--name', 'Bad')).rejects.toThrow(
    expectedMessage,
  );
  expect((await listProducts()).map(({ id }) => id)).not.toContain('bad');
});

test.each([
  [['--id', '../escape'], 'lower-case letters'],
  [['--id', 'touring'], 'belongs to an included map'],
  [['--id', 'new', '--apple-product-id', 'shaded-relief.yearly'], 'already has that Apple product id'],
])('add-product rejects the options %j', async (options, expectedMessage) => {
  await expect(
    runAdminCommand('add-product', await writeTestArchive(server.context), '--name', 'New', ...options),
  ).rejects.toThrow(expectedMessage);
});
