import { DAY_MS } from '@saltbush/core/format/dates';
import { purchaseProduct, restorePurchases } from '@saltbush/mobile/lib/products/purchases';
import { receiptOutbox } from '@saltbush/mobile/lib/products/receipts';
import { refreshCatalogue } from '@saltbush/mobile/lib/products/refresh';
import { listDeletableProductIds, listProducts } from '@saltbush/mobile/lib/products/repository';
import { createBilling } from '@saltbush/mobile/platform/common/billing';
import { createTestDevice } from '@saltbush/mobile/testing/test-runtime';
import { addTestProduct } from '@saltbush/server/products/testing/test-product';
import { createTestServer } from '@saltbush/server/testing/test-server';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import {
  createFakeBilling,
  purchaseOutcomeStore,
  requestPurchases,
} from '../../dev/client/billing/fake-billing';
import { createFakeStore } from '../../dev/server/fake-store';

let server;
let apiUrl;
let product;
let account;
let device;
let runtime;

beforeAll(async () => {
  const receiptVerifiers = {};
  server = await createTestServer({ receiptVerifiers });
  const store = createFakeStore(server.context);
  Object.assign(receiptVerifiers, store.receiptVerifiers);
  store.registerRoutes(server.app);
  apiUrl = await server.app.listen({ host: '127.0.0.1', port: 0 });
  product = await addTestProduct(server.context, 'relief');
});
afterAll(() => server.close());

beforeEach(async () => {
  purchaseOutcomeStore.setState('purchased');
  account = await server.createAccount();
  device = createTestDevice({ apiUrl, billing: createFakeBilling({ apiUrl, fetch }) });
  runtime = device.runtime;
  await runtime.session.startSession(account);
  await refreshCatalogue(runtime);
});

const buyProduct = () => purchaseProduct(runtime, product, account.user.id);
const readListing = async () => (await listProducts(runtime.database, runtime.services.getTimeMs())).at(-1);

async function changeTerm(term) {
  await requestPurchases(runtime.services, account.user.id, 'PATCH', term);
  await restorePurchases(runtime, account.user.id);
}

test('a purchase unlocks the product; without a connection it warns 14 days before expiry and then locks', async () => {
  expect(await readListing()).toMatchObject({ isLocked: true, status: 'none' });
  expect(await buyProduct()).toBe('subscribed');
  device.advanceTime(Date.parse((await readListing()).expiresAt) - Date.now() - 14.1 * DAY_MS);
  expect(await readListing()).toMatchObject({ isLocked: false, status: 'active' });
  device.advanceTime(0.2 * DAY_MS);
  expect(await readListing()).toMatchObject({ isLocked: false, status: 'expiring' });
  device.advanceTime(14 * DAY_MS);
  expect(await readListing()).toMatchObject({ isLocked: true, status: 'expired' });
});

test('cancelled, rejected and pending purchases leave the product locked; restore completes the pending one', async () => {
  purchaseOutcomeStore.setState('cancelled');
  expect(await buyProduct()).toBe('cancelled');
  purchaseOutcomeStore.setState('refused');
  await expect(buyProduct()).rejects.toMatchObject({ code: 'receipt_refused' });
  expect(await runtime.database.selectRows('SELECT * FROM outbox')).toEqual([]);
  purchaseOutcomeStore.setState('pending');
  expect(await buyProduct()).toBe('pending');
  expect(await readListing()).toMatchObject({ isLocked: true });
  expect(await restorePurchases(runtime, account.user.id)).toBe(1);
  expect(await readListing()).toMatchObject({ isLocked: false });
});

test('the production Billing reports purchases as unavailable', async () => {
  runtime.services.billing = createBilling();
  expect(await buyProduct()).toBe('unavailable');
});

test('a receipt that could not be sent is verified after a restart', async () => {
  vi.spyOn(runtime.services, 'fetch').mockRejectedValueOnce(new TypeError('fetch failed'));
  expect(await buyProduct()).toBe('unconfirmed');
  runtime = device.restart();
  await runtime.session.restoreSession();
  await receiptOutbox.sendItems(runtime);
  expect(await readListing()).toMatchObject({ isLocked: false });
});

test('files become deletable only when server time is over 30 days past expiry', async () => {
  await buyProduct();
  device.advanceTime(1000 * DAY_MS);
  expect(await listDeletableProductIds(runtime.database)).toEqual([]);
  await changeTerm({ remainingDays: -29.9 });
  expect(await listDeletableProductIds(runtime.database)).toEqual([]);
  await changeTerm({ remainingDays: -30.1 });
  expect(await listDeletableProductIds(runtime.database)).toEqual(['relief']);
});

test('server time overrides a device clock that is years ahead or behind', async () => {
  device.advanceTime(1000 * DAY_MS);
  await buyProduct();
  expect(await readListing()).toMatchObject({ status: 'active' });
  device.advanceTime(-2000 * DAY_MS);
  await changeTerm({ remainingDays: 0 });
  expect(await readListing()).toMatchObject({ status: 'expired' });
});

test('a refund locks the product, and a new purchase unlocks it', async () => {
  await buyProduct();
  await changeTerm({ remainingDays: 0, isRefunded: true });
  expect(await readListing()).toMatchObject({ isLocked: true, status: 'refunded' });
  expect(await buyProduct()).toBe('subscribed');
  expect(await readListing()).toMatchObject({ isLocked: false });
});

test('a 401 locks nothing; another account sees the product locked and makes no file deletable', async () => {
  await buyProduct();
  await server.context.database.deleteFrom('sessions').where('userId', '=', account.user.id).execute();
  await expect(refreshCatalogue(runtime)).rejects.toMatchObject({ status: 401 });
  await refreshCatalogue(runtime);
  expect(await readListing()).toMatchObject({ isLocked: false });

  await runtime.session.startSession(await server.createAccount());
  await refreshCatalogue(runtime);
  expect(await readListing()).toMatchObject({ isLocked: true, status: 'none' });
  expect(await listDeletableProductIds(runtime.database)).toEqual([]);
});

test('a new account for the same email sees the product locked, and its files are retained for 30 days', async () => {
  await buyProduct();
  await server.sendRequest('DELETE', '/account', { account });
  await runtime.session.startSession(await server.createAccount({ email: account.user.email }));
  await refreshCatalogue(runtime);
  expect(await readListing()).toMatchObject({ isLocked: true, status: 'expired' });
  expect(await listDeletableProductIds(runtime.database)).toEqual([]);
});
