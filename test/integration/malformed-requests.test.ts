import { LIMITS } from '@saltbush/core/api/limits';
import { CAMPSITE_FEATURES, createCommunityServer } from '@saltbush/server/testing/community';
import { createTestServer } from '@saltbush/server/testing/test-server';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createRequestArbitrary } from '../support/openapi-arbitraries';

const REQUESTS_PER_OPERATION = Number(process.env.FUZZ_REQUEST_COUNT ?? 40);
const JSON_HEADERS = { 'content-type': 'application/json' };
const ROAD = {
  id: 1,
  tags: { highway: 'secondary', name: 'Camp Road', surface: 'gravel' },
  line: [
    [138.5, -31.5],
    [138.9, -31.5],
  ],
};

let server;
beforeAll(async () => {
  server = await createCommunityServer([...CAMPSITE_FEATURES, ROAD]);
});
afterAll(() => server.close());

test('no request generated from the OpenAPI document gets a 5xx or an error without code and message', async () => {
  const account = server.moderator;
  const review = await server.submitReview(await server.createAccount(), 'n1', { rating: 3, text: '' });
  const knownValues = [
    await server.createTrip(account),
    review.id,
    account.user.id,
    'n1',
    'w1',
    'base',
    'touring',
    'camp',
    '2027-01-01',
    '2027-01-01T00:00:00Z',
  ];
  const { paths } = await server.getJson('/openapi.json');
  const operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({ path, method, operation })),
  );
  expect(operations.length).toBeGreaterThan(40);

  const failures = [];
  for (const { path, method, operation } of operations) {
    // These take no input, and would end the session.
    if (method === 'delete' && ['/account', '/auth/session'].includes(path)) continue;
    for (const { url, body } of fc.sample(createRequestArbitrary(path, operation, knownValues), {
      seed: 1,
      numRuns: REQUESTS_PER_OPERATION,
    })) {
      const response = await server.sendRequest(method, url, {
        account,
        body,
        headers: body && JSON_HEADERS,
      });
      const isAcceptable =
        response.statusCode < 400 ||
        (response.statusCode < 500 && response.json().code && response.json().message);
      if (!isAcceptable) failures.push(`${response.statusCode} ${method} ${url} ${body}`);
    }
  }
  expect(failures).toEqual([]);
}, 300_000);

test.each([
  ['truncated JSON', '{"stops": [', JSON_HEADERS, 400],
  ['an empty body', '', JSON_HEADERS, 400],
  ['an unknown content type', '<stops/>', { 'content-type': 'application/xml' }, 415],
  ['a corrupt gzip body', 'plain', { ...JSON_HEADERS, 'content-encoding': 'gzip' }, 400],
])('rejects %s', async (_description, body, headers, expectedStatus) => {
  expect((await server.sendRequest('POST', '/route', { body, headers })).statusCode).toBe(expectedStatus);
});

test('accepts a JSON request of 5 MB and rejects one more byte with the limit in the message', async () => {
  const sendBytes = (sizeBytes) =>
    server.sendRequest('POST', '/sync/push', {
      account: server.moderator,
      body: '{}'.padEnd(sizeBytes),
      headers: JSON_HEADERS,
    });
  expect((await sendBytes(LIMITS.jsonRequestBytes)).statusCode).toBe(200);
  const response = await sendBytes(LIMITS.jsonRequestBytes + 1);
  expect([response.statusCode, response.json().message]).toEqual([413, 'A JSON request is limited to 5 MB.']);
});

test('applies RATE_LIMIT_PER_MINUTE to the API and not to tiles', async () => {
  const limitedServer = await createTestServer({ environment: { RATE_LIMIT_PER_MINUTE: '2' } });
  onTestFinished(limitedServer.close);
  const statusCodes = [];
  for (const url of ['/products', '/products', '/products', '/tiles/base/0/0/0'])
    statusCodes.push((await limitedServer.sendRequest('GET', url)).statusCode);
  expect(statusCodes).toEqual([200, 200, 429, 404]);
});
