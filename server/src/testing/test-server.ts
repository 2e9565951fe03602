import { randomUUID } from 'node:crypto';
import { createApp } from '../app';
import { createSession } from '../auth/sessions';
import { findOrCreateUser, toUser } from '../auth/user-repository';
import { createTestContext } from './test-context';

/** Creates an account and a session. `columns` sets `role`, `displayName` or `vehicle`. */
export async function createTestAccount(context, { email = `${randomUUID()}@example.com`, ...columns } = {}) {
  const { id } = await findOrCreateUser(context, email);
  const row = await context.database
    .updateTable('users')
    .set({ email, ...columns })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  const token = await createSession(context, id);
  return { user: toUser(row), token, headers: { authorization: `Bearer ${token}` } };
}

/** The whole API on a temporary database. Call `close` when done. */
export async function createTestServer({ environment, templateName, dataDirectory, ...dependencies } = {}) {
  const testContext = await createTestContext({ environment, templateName, dataDirectory });
  const { context } = testContext;
  const sentMail = [];
  const app = await createApp({
    context,
    mailer: { sendMail: async (message) => sentMail.push(message) },
    receiptVerifiers: {},
    logLevel: 'error',
    ...dependencies,
  });
  return {
    ...testContext,
    app,
    sentMail,
    createAccount: (columns) => createTestAccount(context, columns),
    /** `sendRequest('POST', '/route', { body, account })` returns Fastify's injected response. */
    sendRequest: (method, url, { body, account, headers } = {}) =>
      app.inject({ method, url, payload: body, headers: { ...account?.headers, ...headers } }),
    async close() {
      await app.close();
      await testContext.close();
    },
  };
}
