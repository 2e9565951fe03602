import { SignJWT } from 'jose';
import { z } from 'zod';
import { type Environment, parseEnvironment } from '../config';
import { requestStoreJson, serviceAccountFileSchema, storeUrlSchema } from './store-api';
import type { ReceiptVerifier } from './store-subscription';

const configSchema = z.object({
  GOOGLE_PLAY_PACKAGE_NAME: z.string({ error: 'expected the package name of the Android app' }),
  GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: serviceAccountFileSchema,
  GOOGLE_PLAY_API_URL: storeUrlSchema.default('https://androidpublisher.googleapis.com'),
});
type GooglePlayConfig = z.infer<typeof configSchema>;

/** An access token lasts an hour, and the list of voided purchases has a quota of 6,000 requests a day. */
const CACHE_DURATION_MS = 600_000;
const PURCHASE_TOKEN = /^[\w-][\w.-]{0,1999}$/;
/** A cancelled subscription runs to the end of its paid period. On hold, paused and expired ones give no access. */
const STATES_WITH_ACCESS = ['ACTIVE', 'CANCELED', 'IN_GRACE_PERIOD'].map(
  (state) => `SUBSCRIPTION_STATE_${state}`,
);

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  startTime: z.coerce.date().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.coerce.date().optional(),
      latestSuccessfulOrderId: z.string().optional(),
    }),
  ),
});

const voidedPageSchema = z.object({
  voidedPurchases: z
    .array(z.object({ orderId: z.string(), voidedTimeMillis: z.coerce.number() }))
    .default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).optional(),
});

type RequestPurchases = (
  method: 'GET' | 'POST',
  path: string,
  isMissing?: (status: number) => boolean,
) => Promise<unknown>;

const isUnknownToken = (status: number): boolean => [400, 404, 410].includes(status);

function cacheResult<Result>(loadResult: () => Promise<Result>): () => Promise<Result> {
  let cached: { result: Result; loadedAtMs: number } | undefined;
  return async () => {
    if (!cached || Date.now() - cached.loadedAtMs > CACHE_DURATION_MS)
      cached = { result: await loadResult(), loadedAtMs: Date.now() };
    return cached.result;
  };
}

async function fetchAccessToken({
  GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: account,
}: GooglePlayConfig): Promise<string> {
  const assertion = await new SignJWT({ scope: 'https://www.googleapis.com/auth/androidpublisher' })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(account.client_email)
    .setAudience(account.token_uri)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(account.private_key);
  const body = new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion });
  const response = await requestStoreJson(new URL(account.token_uri), { method: 'POST', body });
  return z.object({ access_token: z.string() }).parse(response).access_token;
}

function createPurchasesClient(config: GooglePlayConfig): RequestPurchases {
  const getAccessToken = cacheResult(() => fetchAccessToken(config));
  const rootPath = `/androidpublisher/v3/applications/${config.GOOGLE_PLAY_PACKAGE_NAME}/purchases`;
  return async (method, path, isMissing) =>
    requestStoreJson(
      new URL(`${rootPath}/${path}`, config.GOOGLE_PLAY_API_URL),
      { method, headers: { authorization: `Bearer ${await getAccessToken()}` } },
      isMissing,
    );
}

/** Refund times by order id. The store lists only the last 30 days. */
async function fetchRefundTimes(
  requestPurchases: RequestPurchases,
): Promise<Map<string | undefined, string>> {
  const refundTimes = new Map<string | undefined, string>();
  let token: string | undefined;
  do {
    // Without type=1 the list omits subscriptions.
    const query = new URLSearchParams({ type: '1', ...(token && { token }) });
    const page = voidedPageSchema.parse(await requestPurchases('GET', `voidedpurchases?${query}`));
    for (const { orderId, voidedTimeMillis } of page.voidedPurchases)
      refundTimes.set(orderId, new Date(voidedTimeMillis).toISOString());
    token = page.tokenPagination?.nextPageToken;
  } while (token);
  return refundTimes;
}

/** Uses the Google Play Developer API's `purchases.subscriptionsv2` and `purchases.voidedpurchases`. */
export function createGooglePlayVerifier(environment: Environment): ReceiptVerifier {
  const requestPurchases = createPurchasesClient(parseEnvironment(configSchema, environment));
  const getRefundTimes = cacheResult(() => fetchRefundTimes(requestPurchases));
  return {
    async findSubscription(token, storeProductId) {
      const body =
        PURCHASE_TOKEN.test(token) &&
        (await requestPurchases('GET', `subscriptionsv2/tokens/${token}`, isUnknownToken));
      if (!body) return null;
      const { subscriptionState, startTime, lineItems, ...purchase } = subscriptionSchema.parse(body);
      const item = lineItems.find(({ productId }) => productId === storeProductId);
      if (item && subscriptionState === 'SUBSCRIPTION_STATE_PENDING') return 'pending';
      if (!item?.expiryTime || !startTime) return null;
      const accessLimitMs = STATES_WITH_ACCESS.includes(subscriptionState) ? Infinity : Date.now();
      const acknowledgementPath = `subscriptions/${encodeURIComponent(storeProductId)}/tokens/${token}:acknowledge`;
      return {
        purchaseId: token,
        accountId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
        startsAt: startTime.toISOString(),
        expiresAt: new Date(Math.min(item.expiryTime.getTime(), accessLimitMs)).toISOString(),
        refundedAt: (await getRefundTimes()).get(item.latestSuccessfulOrderId),
        replacedPurchaseId: purchase.linkedPurchaseToken,
        ...(purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING' && {
          acknowledgePurchase: async () => void (await requestPurchases('POST', acknowledgementPath)),
        }),
      };
    },
  };
}
