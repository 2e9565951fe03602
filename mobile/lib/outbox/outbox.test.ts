import { beforeEach, expect, test } from 'vitest';
import { z } from 'zod';
import { createTestDevice } from '../../testing/test-runtime';
import { defineOutbox } from './outbox';

const outbox = defineOutbox({
  kind: 'note',
  schema: z.object({ id: z.string() }),
  getKey: ({ id }) => id,
  send: ({ api }, { id }) => api.requestNoContent(`/${id}`, { method: 'PUT' }),
  retract: ({ api }, { id }) => api.requestNoContent(`/${id}`, { method: 'DELETE' }),
});

function createAccount(token) {
  const details = { displayName: token, homeTown: null, vehicle: null, createdAt: new Date().toISOString() };
  return {
    token,
    user: { id: crypto.randomUUID(), email: `${token}@example.com`, role: 'traveller', ...details },
  };
}

const ACCOUNT = createAccount('first');

let runtime, requests, handlers;
beforeEach(async () => {
  requests = [];
  handlers = [];
  ({ runtime } = createTestDevice({
    async fetch(url, { method, headers }) {
      const account = headers.authorization === 'Bearer first' ? '' : ' as another account';
      requests.push(`${method} ${new URL(url).pathname}${account}`);
      return (await handlers.shift()?.()) ?? new Response(null, { status: 204 });
    },
  }));
  await runtime.session.startSession(ACCOUNT);
  for (const id of ['a', 'b']) await outbox.enqueueItem(runtime.database, { id });
});

const respondWith = (status) => () =>
  Response.json({ code: 'failed', message: `Status ${status}` }, { status });
const dropRequest = () => Promise.reject(new TypeError('Network request failed'));
const cancelItem = (id) => outbox.cancelItem(runtime.database, { id });

test.each([
  ['no answer', dropRequest, ['PUT /a', 'PUT /a', 'PUT /b']],
  ['status 429', respondWith(429), ['PUT /a', 'PUT /a', 'PUT /b']],
  ['status 500', respondWith(500), ['PUT /a', 'PUT /b', 'PUT /a']],
])('retries an item after %s', async (_title, handler, expectedRequests) => {
  handlers = [handler];
  await expect(outbox.sendItems(runtime)).rejects.toThrow();
  await outbox.sendItems(runtime);
  expect([requests, await outbox.listItems(runtime.database)]).toEqual([expectedRequests, []]);
});

test('keeps a permanently failed item with its sendError, never retries it, and cancels it without a request', async () => {
  handlers = [respondWith(422)];
  await outbox.sendItems(runtime);
  await outbox.sendItems(runtime);
  expect(await outbox.listItems(runtime.database)).toMatchObject([{ id: 'a', sendError: 'Status 422' }]);
  await cancelItem('a');
  await outbox.sendItems(runtime);
  expect(requests).toEqual(['PUT /a', 'PUT /b']);
});

test('retracts an item cancelled in flight, and never sends one cancelled while queued', async () => {
  handlers = [() => cancelItem('a').then(() => cancelItem('b'))];
  await outbox.sendItems(runtime);
  expect(requests).toEqual(['PUT /a', 'DELETE /a']);
  expect(await runtime.database.selectRows('SELECT * FROM outbox')).toEqual([]);
});

test('retracts an item cancelled after its delivery before sending its replacement', async () => {
  await outbox.sendItems(runtime);
  await cancelItem('a');
  await outbox.enqueueItem(runtime.database, { id: 'a' });
  handlers = [respondWith(500)];
  await expect(outbox.sendItems(runtime)).rejects.toThrow('Status 500');
  await outbox.sendItems(runtime);
  expect(requests.slice(2)).toEqual(['DELETE /a', 'DELETE /a', 'PUT /a']);
});

test('keeps items queued while another account is signed in', async () => {
  handlers = [async () => void (await runtime.session.startSession(createAccount('second')))];
  await outbox.sendItems(runtime);
  await outbox.sendItems(runtime);
  expect([requests, await outbox.listItems(runtime.database)]).toEqual([['PUT /a'], []]);
  await runtime.session.startSession(ACCOUNT);
  await outbox.sendItems(runtime);
  expect(requests).toEqual(['PUT /a', 'PUT /b']);
});
