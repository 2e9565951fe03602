import { generateKeyPairSync } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Fastify from 'fastify';
import { jwtVerify, SignJWT } from 'jose';

const APP_ID = 'test.saltbush.app';
const ACCESS_TOKEN = 'mock-access-token';
const SERVICE_ACCOUNT_EMAIL = 'billing@saltbush.test';

function registerAppStore(app, keys, state) {
  const signPayload = (payload) =>
    new SignJWT(payload).setProtectedHeader({ alg: 'ES256' }).sign(keys.privateKey);
  app.get('/inApps/v1/subscriptions/:transactionId', async (request, reply) => {
    const { payload, protectedHeader } = await jwtVerify(
      request.headers.authorization.replace('Bearer ', ''),
      keys.publicKey,
      {
        issuer: 'issuer-1',
        audience: 'appstoreconnect-v1',
        typ: 'JWT',
        maxTokenAge: '1h',
      },
    );
    if (payload.bid !== APP_ID || protectedHeader.kid !== 'key-1') return reply.status(401).send();
    // The sandbox is this server under its other host name.
    const isSandbox = request.hostname === 'localhost';
    if (!isSandbox && !state.isAppReleased) return reply.status(401).send();
    const record = state.appleSubscriptions.get(request.params.transactionId);
    if (record?.errorCode) return reply.status(404).send({ errorCode: record.errorCode });
    if (!record || Boolean(record.isSandbox) !== isSandbox)
      return reply.status(404).send({ errorCode: 4040010, errorMessage: 'Transaction id not found.' });
    const {
      status = 1,
      originalTransactionId = request.params.transactionId,
      gracePeriodExpiresDate,
      ...transaction
    } = record;
    const signedTransactionInfo = await signPayload({ bundleId: APP_ID, ...transaction });
    const signedRenewalInfo = await signPayload({ gracePeriodExpiresDate });
    return {
      data: [
        { lastTransactions: [{ status, originalTransactionId, signedTransactionInfo, signedRenewalInfo }] },
      ],
    };
  });
}

function registerGooglePlay(app, keys, state) {
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (_request, body) => new URLSearchParams(body),
  );
  app.post('/token', async ({ body, host }, reply) => {
    const { payload } = await jwtVerify(body.get('assertion'), keys.publicKey, {
      issuer: SERVICE_ACCOUNT_EMAIL,
      audience: `http://${host}/token`,
    });
    const isValid =
      body.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      payload.scope.endsWith('/auth/androidpublisher');
    return isValid
      ? { access_token: ACCESS_TOKEN, expires_in: 3599 }
      : reply.status(400).send({ error: 'invalid_grant' });
  });
  app.register(
    async (api) => {
      api.addHook('onRequest', async ({ headers }, reply) => {
        if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`) await reply.status(401).send();
      });
      api.get(
        '/subscriptionsv2/tokens/:token',
        async ({ params }, reply) =>
          state.googleSubscriptions.get(params.token) ?? reply.status(400).send({ error: { code: 400 } }),
      );
      api.post('/subscriptions/:productId/tokens/:action', async ({ params }, reply) => {
        const [, token] = /^(.+):acknowledge$/.exec(params.action);
        state.googleSubscriptions.get(token).acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
        return reply.status(204).send();
      });
      // One record to a page.
      api.get('/voidedpurchases', async ({ query }) => {
        const index = Number(query.token ?? 0);
        const record = query.type === '1' && state.voidedPurchases[index];
        return record
          ? { voidedPurchases: [record], tokenPagination: { nextPageToken: String(index + 1) } }
          : {};
      });
    },
    { prefix: `/androidpublisher/v3/applications/${APP_ID}/purchases` },
  );
}

/** A local server with the documented shapes of both stores' APIs. `environment` points the verifiers at it. */
export async function startMockStores() {
  const state = {
    appleSubscriptions: new Map(),
    googleSubscriptions: new Map(),
    voidedPurchases: [],
    failingPath: null,
    isAppReleased: true,
  };
  const appleKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const googleKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const app = Fastify({ forceCloseConnections: true });
  app.addHook('onRequest', async ({ url }, reply) => {
    if (state.failingPath && url.includes(state.failingPath)) await reply.status(500).send();
  });
  registerAppStore(app, appleKeys, state);
  registerGooglePlay(app, googleKeys, state);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  const directory = await mkdtemp(path.join(tmpdir(), 'saltbush-stores-'));
  const environment = {
    APP_STORE_ISSUER_ID: 'issuer-1',
    APP_STORE_KEY_ID: 'key-1',
    APP_STORE_PRIVATE_KEY_FILE: path.join(directory, 'key.p8'),
    APP_STORE_BUNDLE_ID: APP_ID,
    APP_STORE_API_URL: url,
    GOOGLE_PLAY_PACKAGE_NAME: APP_ID,
    GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: path.join(directory, 'account.json'),
    GOOGLE_PLAY_API_URL: url,
  };
  const exportKey = ({ privateKey }) => privateKey.export({ type: 'pkcs8', format: 'pem' });
  await writeFile(environment.APP_STORE_PRIVATE_KEY_FILE, exportKey(appleKeys));
  await writeFile(
    environment.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE,
    JSON.stringify({
      client_email: SERVICE_ACCOUNT_EMAIL,
      private_key: exportKey(googleKeys),
      token_uri: `${url}/token`,
    }),
  );
  return {
    state,
    environment,
    async close() {
      await app.close();
      await rm(directory, { recursive: true });
    },
  };
}
