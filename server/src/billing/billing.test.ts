import { randomInt } from 'node:crypto';
import { DAY_MS } from '@saltbush/core/format/dates';
import { UnsecuredJWT } from 'jose';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { addTestProduct } from '../products/testing/test-product';
import { createTestServer } from '../testing/test-server';
import { createStoreVerifiers } from './receipt-verifiers';
import { refreshEntitlements } from './refresh';
import { startMockStores } from './testing/mock-stores';

const START_MS = Date.now();
const getDayMs = (dayCount) => START_MS + dayCount * DAY_MS;
const getDayIso = (dayCount) => new Date(getDayMs(dayCount)).toISOString();

const receiptVerifiers = {};
let stores;
let server;
let account;

function configureStores(environment) {
  Object.assign(receiptVerifiers, { apple: undefined, google: undefined }, createStoreVerifiers(environment));
}

function enableSandbox() {
  const { environment } = stores;
  configureStores({
    ...environment,
    APP_STORE_SANDBOX_URL: environment.APP_STORE_API_URL.replace('127.0.0.1', 'localhost'),
  });
}

beforeAll(async () => {
  stores = await startMockStores();
  server = await createTestServer({ receiptVerifiers, logLevel: 'silent' });
  for (const id of ['relief', 'slope']) await addTestProduct(server.context, id);
});
beforeEach(async () => {
  configureStores(stores.environment);
  Object.assign(stores.state, { failingPath: null, isAppReleased: true });
  await server.context.database.deleteFrom('entitlements').execute();
  account = await server.createAccount();
});
afterAll(() => Promise.all([server.close(), stores.close()]));

function buyFromApple(overrides) {
  const receipt = String(randomInt(1e12));
  const record = {
    productId: 'relief.yearly',
    appAccountToken: account.user.id,
    originalPurchaseDate: START_MS,
    expiresDate: getDayMs(365),
    ...overrides,
  };
  stores.state.appleSubscriptions.set(receipt, record);
  return { billingProvider: 'apple', receipt, record };
}

function buyFromGoogle(overrides) {
  const receipt = `token.${randomInt(1e12)}`;
  const record = {
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    startTime: getDayIso(0),
    externalAccountIdentifiers: { obfuscatedExternalAccountId: account.user.id },
    lineItems: [
      { productId: 'relief.yearly', expiryTime: getDayIso(365), latestSuccessfulOrderId: `GPA.${receipt}` },
    ],
    ...overrides,
  };
  stores.state.googleSubscriptions.set(receipt, record);
  return { billingProvider: 'google', receipt, record };
}

async function verifyPurchase({ billingProvider, receipt, productId = 'relief' }, caller = account) {
  const response = await server.sendRequest('POST', '/entitlements/verify', {
    account: caller,
    body: { billingProvider, productId, receipt },
  });
  return { status: response.statusCode, ...response.json() };
}

const listEntitlements = async () =>
  (await server.sendRequest('GET', '/entitlements', { account })).json().items;

function runScheduledCheck(dayCount) {
  return refreshEntitlements(
    { ...server.context, getTime: () => new Date(getDayMs(dayCount)) },
    createStoreVerifiers(stores.environment),
  );
}

describe.each([
  ['App Store', buyFromApple],
  ['Google Play', buyFromGoogle],
])('%s', (_name, buyProduct) => {
  test('a purchase verified twice at once grants one entitlement with the store’s expiry', async () => {
    const purchase = buyProduct();
    const expected = {
      userId: account.user.id,
      productId: 'relief',
      source: 'store',
      state: 'active',
      expiresAt: getDayIso(365),
    };
    expect(await Promise.all([verifyPurchase(purchase), verifyPurchase(purchase)])).toMatchObject([
      expected,
      expected,
    ]);
    expect(await listEntitlements()).toMatchObject([expected]);
  });

  test('another account cannot claim a purchase until the buyer’s account is deleted', async () => {
    const purchase = buyProduct();
    const otherAccount = await server.createAccount();
    expect(await verifyPurchase(purchase, otherAccount)).toMatchObject({
      status: 409,
      code: 'purchase_owned',
    });
    await verifyPurchase(purchase);
    await server.sendRequest('DELETE', '/account', { account });
    expect(await verifyPurchase(purchase, otherAccount)).toMatchObject({ state: 'active' });
  });

  test('rejects an unknown, malformed or fake receipt, and one for another product', async () => {
    const purchase = buyProduct();
    const receipts = [
      '123',
      'a.b.c',
      '..',
      '../voidedpurchases',
      'fake-0b0e5c5e-59a4-4d0c-9a53-1f0d4a1c2b3d',
    ];
    for (const changes of [{ productId: 'slope' }, ...receipts.map((receipt) => ({ receipt }))])
      expect(await verifyPurchase({ ...purchase, ...changes })).toMatchObject({
        status: 422,
        code: 'receipt_refused',
      });
    expect(await listEntitlements()).toEqual([]);
  });

  test('returns 401 without a session, 503 during a store outage and 422 without store credentials', async () => {
    const purchase = buyProduct();
    expect(await verifyPurchase(purchase, null)).toMatchObject({ status: 401 });
    stores.state.failingPath = purchase.receipt;
    expect(await verifyPurchase(purchase)).toMatchObject({ status: 503, code: 'store_unavailable' });
    configureStores({});
    expect(await verifyPurchase(purchase)).toMatchObject({ status: 422, code: 'store_not_configured' });
  });
});

describe('App Store', () => {
  test('reads only transactionId from a signed transaction', async () => {
    const purchase = buyFromApple({ status: 2, expiresDate: getDayMs(-1) });
    const receipt = new UnsecuredJWT({
      transactionId: purchase.receipt,
      expiresDate: getDayMs(9999),
    }).encode();
    expect(await verifyPurchase({ ...purchase, receipt })).toMatchObject({
      state: 'expired',
      expiresAt: getDayIso(-1),
    });
  });

  test.each([
    [{ status: 4, expiresDate: getDayMs(-1), gracePeriodExpiresDate: getDayMs(15) }, { state: 'active' }],
    [{ status: 3, expiresDate: getDayMs(-1) }, { state: 'expired' }],
    [{ errorCode: 4040002 }, { code: 'store_unavailable' }],
    [{ bundleId: 'another.app' }, { code: 'receipt_refused' }],
    [{ appAccountToken: undefined }, { code: 'receipt_refused' }],
  ])('transaction %# yields the state or error that its fields require', async (overrides, expected) => {
    expect(await verifyPurchase(buyFromApple(overrides))).toMatchObject(expected);
  });

  test('accepts a sandbox purchase only when APP_STORE_SANDBOX_URL is set', async () => {
    const purchase = buyFromApple({ isSandbox: true });
    expect(await verifyPurchase(purchase)).toMatchObject({ code: 'receipt_refused' });
    enableSandbox();
    expect(await verifyPurchase(purchase)).toMatchObject({ state: 'active' });
  });

  test('tries the sandbox after production returns 401, and returns 503 for a receipt that it lacks', async () => {
    stores.state.isAppReleased = false;
    const purchase = buyFromApple({ isSandbox: true });
    expect(await verifyPurchase(purchase)).toMatchObject({ code: 'store_unavailable' });
    enableSandbox();
    expect(await verifyPurchase(purchase)).toMatchObject({ state: 'active' });
    expect(await verifyPurchase(buyFromApple())).toMatchObject({ code: 'store_unavailable' });
  });

  test('the scheduled check applies a refund, its reversal and a renewal', async () => {
    const purchase = buyFromApple();
    await verifyPurchase(purchase);
    Object.assign(purchase.record, { status: 5, revocationDate: START_MS });
    await runScheduledCheck(2);
    expect(await listEntitlements()).toMatchObject([{ state: 'refunded', expiresAt: getDayIso(0) }]);
    Object.assign(purchase.record, { status: 1, revocationDate: undefined });
    await runScheduledCheck(364.9);
    expect(await listEntitlements()).toMatchObject([{ state: 'active' }]);
    purchase.record.expiresDate = getDayMs(730);
    await runScheduledCheck(365);
    expect(await listEntitlements()).toMatchObject([{ expiresAt: getDayIso(730) }]);
  });
});

describe('Google Play', () => {
  test.each([
    ['CANCELED', { state: 'active' }],
    ['IN_GRACE_PERIOD', { state: 'active' }],
    ['ON_HOLD', { state: 'expired' }],
    ['PAUSED', { state: 'expired' }],
    ['PENDING', { status: 409, code: 'purchase_pending' }],
  ])('state %s gives %o', async (state, expected) => {
    expect(
      await verifyPurchase(buyFromGoogle({ subscriptionState: `SUBSCRIPTION_STATE_${state}` })),
    ).toMatchObject(expected);
  });

  test('a purchase without an account id belongs to the first account that verifies it', async () => {
    const purchase = buyFromGoogle({ externalAccountIdentifiers: undefined });
    expect(await verifyPurchase(purchase)).toMatchObject({ state: 'active' });
    expect(await verifyPurchase(purchase, await server.createAccount())).toMatchObject({
      code: 'purchase_owned',
    });
  });

  test('acknowledges a purchase, and ends the one named by linkedPurchaseToken', async () => {
    const first = buyFromGoogle();
    await verifyPurchase(first);
    expect(first.record.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
    await verifyPurchase(buyFromGoogle({ linkedPurchaseToken: first.receipt }));
    expect(await listEntitlements()).toMatchObject([{ state: 'active' }, { state: 'expired' }]);
  });

  test('a refund is kept after it leaves the voided list, until a later period is paid', async () => {
    const purchase = buyFromGoogle();
    await verifyPurchase(purchase);
    stores.state.voidedPurchases = ['GPA.other', `GPA.${purchase.receipt}`].map((orderId) => ({
      orderId,
      voidedTimeMillis: String(START_MS),
    }));
    await runScheduledCheck(2);
    stores.state.voidedPurchases = [];
    await runScheduledCheck(40);
    expect(await listEntitlements()).toMatchObject([{ state: 'refunded' }]);
    purchase.record.lineItems[0].expiryTime = getDayIso(730);
    await runScheduledCheck(365);
    expect(await listEntitlements()).toMatchObject([{ state: 'active', expiresAt: getDayIso(730) }]);
  });

  test('the scheduled check repeats a failed acknowledgement, although another purchase cannot be checked', async () => {
    const purchases = [buyFromApple(), buyFromGoogle()];
    stores.state.failingPath = ':acknowledge';
    for (const purchase of purchases) await verifyPurchase(purchase);
    stores.state.failingPath = '/inApps/';
    await expect(runScheduledCheck(2)).rejects.toThrow('1 of 2 purchases could not be checked');
    expect(purchases[1].record.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
    expect(await listEntitlements()).toMatchObject([{ state: 'active' }, { state: 'active' }]);
  });
});

test('an incomplete or invalid store configuration throws an error with the variable name', () => {
  expect(() => createStoreVerifiers({ ...stores.environment, APP_STORE_KEY_ID: '' })).toThrow(
    'APP_STORE_KEY_ID is not set',
  );
  const environment = {
    ...stores.environment,
    GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: stores.environment.APP_STORE_PRIVATE_KEY_FILE,
  };
  expect(() => createStoreVerifiers(environment)).toThrow('GOOGLE_PLAY_SERVICE_ACCOUNT_FILE is invalid');
});
