import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';
import { type Environment, parseEnvironment } from '../config';
import { privateKeyFileSchema, requestStoreJson, StoreStatusError, storeUrlSchema } from './store-api';
import type { ReceiptVerifier, StoreSubscription } from './store-subscription';

const configSchema = z.object({
  APP_STORE_ISSUER_ID: z.string({ error: 'expected the issuer id from App Store Connect' }),
  APP_STORE_KEY_ID: z.string({ error: 'expected the id of an In-App Purchase key' }),
  APP_STORE_PRIVATE_KEY_FILE: privateKeyFileSchema,
  APP_STORE_BUNDLE_ID: z.string({ error: 'expected the bundle id of the iOS app' }),
  APP_STORE_API_URL: storeUrlSchema.default('https://api.storekit.apple.com'),
  APP_STORE_SANDBOX_URL: storeUrlSchema.optional(),
});
type AppStoreConfig = z.infer<typeof configSchema>;

const GRACE_PERIOD_STATUS = 4;
const transactionIdSchema = z.string().regex(/^\d{1,30}$/);

// These signatures are not checked, because the values come from the store's own API over TLS.
const signedPayloadSchema = z.string().transform((token): unknown => decodeJwt(token));

const lastTransactionSchema = z.object({
  status: z.int(),
  originalTransactionId: z.string(),
  signedTransactionInfo: signedPayloadSchema.pipe(
    z.object({
      bundleId: z.string(),
      productId: z.string(),
      originalPurchaseDate: z.number(),
      expiresDate: z.number(),
      revocationDate: z.number().optional(),
      appAccountToken: z.string().optional(),
    }),
  ),
  signedRenewalInfo: signedPayloadSchema.pipe(z.object({ gracePeriodExpiresDate: z.number().optional() })),
});

const statusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(lastTransactionSchema) })),
});

/** The id only selects the transaction to query; no other field of the client's receipt is read. */
function readTransactionId(receipt: string): string | undefined {
  try {
    return transactionIdSchema.parse(receipt.includes('.') ? decodeJwt(receipt).transactionId : receipt);
  } catch {
    return undefined;
  }
}

/** Error codes 4040002, 4040004 and 4040006 are documented as "not found, try again". */
function isUnknownTransaction(status: number, body: string): boolean {
  return status === 400 || (status === 404 && !/\b404000[246]\b/.test(body));
}

async function fetchStatuses(
  config: AppStoreConfig,
  apiUrl: string,
  transactionId: string,
): Promise<unknown> {
  const token = await new SignJWT({ bid: config.APP_STORE_BUNDLE_ID })
    .setProtectedHeader({ alg: 'ES256', kid: config.APP_STORE_KEY_ID, typ: 'JWT' })
    .setIssuer(config.APP_STORE_ISSUER_ID)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(config.APP_STORE_PRIVATE_KEY_FILE);
  const url = new URL(`/inApps/v1/subscriptions/${transactionId}`, apiUrl);
  return requestStoreJson(url, { headers: { authorization: `Bearer ${token}` } }, isUnknownTransaction);
}

async function findStatuses(config: AppStoreConfig, transactionId: string): Promise<unknown> {
  const { APP_STORE_API_URL: apiUrl, APP_STORE_SANDBOX_URL: sandboxUrl } = config;
  const fetchSandboxStatuses = async (): Promise<unknown> =>
    sandboxUrl ? fetchStatuses(config, sandboxUrl, transactionId) : null;
  return fetchStatuses(config, apiUrl, transactionId).then(
    (body) => body ?? fetchSandboxStatuses(),
    async (error: unknown) => {
      // Production returns 401 until the app's first release, so that status does not mean that a receipt is invalid.
      const body =
        error instanceof StoreStatusError && error.status === 401 && (await fetchSandboxStatuses());
      if (!body) throw error;
      return body;
    },
  );
}

function toSubscription(item: z.infer<typeof lastTransactionSchema>): StoreSubscription | null {
  const { appAccountToken, originalPurchaseDate, expiresDate, revocationDate } = item.signedTransactionInfo;
  // A transaction id can be guessed, so only the account token shows whose purchase it is.
  if (!appAccountToken) return null;
  const graceEndMs =
    item.status === GRACE_PERIOD_STATUS ? item.signedRenewalInfo.gracePeriodExpiresDate : undefined;
  return {
    purchaseId: item.originalTransactionId,
    accountId: appAccountToken,
    startsAt: new Date(originalPurchaseDate).toISOString(),
    expiresAt: new Date(graceEndMs ?? expiresDate).toISOString(),
    refundedAt: revocationDate ? new Date(revocationDate).toISOString() : null,
  };
}

/** Uses the App Store Server API's "Get All Subscription Statuses". */
export function createAppStoreVerifier(environment: Environment): ReceiptVerifier {
  const config = parseEnvironment(configSchema, environment);
  return {
    async findSubscription(receipt, storeProductId) {
      const transactionId = readTransactionId(receipt);
      if (!transactionId) return null;
      const body = await findStatuses(config, transactionId);
      if (!body) return null;
      const item = statusResponseSchema
        .parse(body)
        .data.flatMap(({ lastTransactions }) => lastTransactions)
        .find(
          ({ signedTransactionInfo: { bundleId, productId } }) =>
            bundleId === config.APP_STORE_BUNDLE_ID && productId === storeProductId,
        );
      return item ? toSubscription(item) : null;
    },
  };
}
