import { createApp } from '@saltbush/server/app';
import { createSmtpMailer } from '@saltbush/server/auth/mailer';
import { startListening } from '@saltbush/server/http/server';
import { registerWebApp } from '@saltbush/server/http/web-app';
import { createTestContext } from '@saltbush/server/testing/test-context';
import { createTestAccount } from '@saltbush/server/testing/test-server';
import getPort from 'get-port';
import { createFakeStore } from '../../dev/server/fake-store';
import { startMailInbox } from '../../dev/server/mail-inbox';
import { getProjectPath } from '../../scripts/expo-export';
import { getMapFixture } from './map-fixture';

/** Starts the real server on its own copy of the prepared map, serving the browser export of `appEntry`. */
export async function startBackend(appEntry = 'mobile') {
  const inbox = await startMailInbox();
  const port = await getPort();
  const url = `http://127.0.0.1:${port}`;
  const testContext = await createTestContext({
    ...getMapFixture(),
    environment: { PORT: String(port), PUBLIC_URL: url, SMTP_URL: inbox.smtpUrl },
  });
  const { context } = testContext;
  const store = appEntry === 'dev' ? createFakeStore(context) : null;
  const app = await createApp({
    context,
    mailer: createSmtpMailer(context.config),
    receiptVerifiers: store?.receiptVerifiers ?? {},
    logLevel: 'error',
  });
  store?.registerRoutes(app);
  await registerWebApp(app, getProjectPath(`${appEntry}/dist/web`));
  let requestHook;
  app.addHook('onRequest', async (request, reply) => {
    await requestHook?.(request, reply);
    // A delayed request can outlive its client and this server.
    if (request.socket.destroyed) reply.hijack();
  });
  await startListening(app, context.config);

  return {
    url,
    context,
    inbox,
    advanceTime: testContext.advanceTime,
    createAccount: (columns) => createTestAccount(context, columns),
    sendRequest: (method, path, { body, account, headers } = {}) =>
      app.inject({ method, url: path, payload: body, headers: { ...account?.headers, ...headers } }),
    /** `hook(request, reply)` runs before each request, to delay or fail it; undefined removes it. */
    interceptRequests: (hook) => void (requestHook = hook),
    /** Holds the requests whose URL matches `pattern` until the returned function is called. */
    holdRequests(pattern) {
      let releaseRequests;
      const release = new Promise((resolve) => (releaseRequests = resolve));
      requestHook = (request) => pattern.test(request.url) && release;
      return releaseRequests;
    },
    /** Returns 503 for the requests whose URL matches `pattern`. */
    failRequests(pattern) {
      const body = {
        code: 'service_unavailable',
        message: 'The server is briefly unavailable. Try again in a moment.',
      };
      requestHook = (request, reply) => pattern.test(request.url) && reply.status(503).send(body);
    },
    async close() {
      await app.close();
      await inbox.close();
      await testContext.close();
    },
  };
}
