import { get } from 'node:http';
import { json } from 'node:stream/consumers';
import Fastify from 'fastify';
import { expect, it, onTestFinished, vi } from 'vitest';
import { prioritiseNewConnections } from './accept-queue';

const CONNECTION_COUNT = 30;

/** Opens the connections immediately. Resolves to the number that had been accepted when each request was handled. */
async function listAcceptedCounts(msPerConnection) {
  const app = Fastify();
  onTestFinished(() => app.close());
  let acceptedCount = 0;
  app.server.on('connection', () => acceptedCount++);
  prioritiseNewConnections(app);
  app.get('/', async () => acceptedCount);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const clock = vi.spyOn(performance, 'now').mockImplementation(() => acceptedCount * msPerConnection);
  onTestFinished(() => clock.mockRestore());
  const sendRequest = () =>
    new Promise((resolve) => get(url, { agent: false }, (response) => resolve(json(response))));
  return Promise.all(Array.from({ length: CONNECTION_COUNT }, sendRequest));
}

it('accepts every waiting connection before it handles a request', async () => {
  expect(await listAcceptedCounts(0)).toEqual(Array(CONNECTION_COUNT).fill(CONNECTION_COUNT));
});

it('handles held requests after 500 ms, although connections are still waiting', async () => {
  expect(Math.min(...(await listAcceptedCounts(50)))).toBe(11);
});
