import { DAY_MS } from '@saltbush/core/format/dates';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { createTestServer } from '../testing/test-server';

let server;
beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => server.close());
// Starts each test in a new rate-limit window.
beforeEach(() => server.advanceTime(DAY_MS));

async function requestCode(email) {
  expect((await server.sendRequest('POST', '/auth/code', { body: { email } })).statusCode).toBe(204);
  return server.sentMail.at(-1).text.match(/\d{6}/)[0];
}
const verifyCode = (email, code) => server.sendRequest('POST', '/auth/verify', { body: { email, code } });
const getIncorrectCode = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');
const getAccountStatus = async (account) =>
  (await server.sendRequest('GET', '/account', { account })).statusCode;

test('ignores email case and spaces, and a space inside the code', async () => {
  const code = await requestCode('  Case@Example.COM ');
  const response = await verifyCode('case@example.com\n', `${code.slice(0, 3)} ${code.slice(3)}`);
  expect(server.sentMail.at(-1).to).toBe('case@example.com');
  expect(response.json().user).toMatchObject({
    email: 'case@example.com',
    role: 'traveller',
    displayName: 'Traveller',
  });
});

test('stores neither the code nor the token', async () => {
  const code = await requestCode('hashed@example.com');
  const codeRow = await server.context.database
    .selectFrom('signInCodes')
    .selectAll()
    .where('email', '=', 'hashed@example.com')
    .executeTakeFirstOrThrow();
  const { token } = (await verifyCode('hashed@example.com', code)).json();
  expect(Object.values(codeRow)).not.toContain(code);
  expect(
    JSON.stringify(await server.context.database.selectFrom('sessions').selectAll().execute()),
  ).not.toContain(token);
});

test('accepts a code once among concurrent requests', async () => {
  const code = await requestCode('once@example.com');
  const responses = await Promise.all([1, 2, 3, 4].map(() => verifyCode('once@example.com', code)));
  expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 400, 400, 400]);
});

test('accepts the fifth attempt', async () => {
  const code = await requestCode('fifth@example.com');
  for (let attempt = 0; attempt < 4; attempt++) await verifyCode('fifth@example.com', getIncorrectCode(code));
  expect((await verifyCode('fifth@example.com', code)).statusCode).toBe(200);
});

test('compares 5 of 30 concurrent attempts and then rejects the correct code', async () => {
  const code = await requestCode('attempts@example.com');
  const responses = await Promise.all(
    Array.from({ length: 30 }, () => verifyCode('attempts@example.com', getIncorrectCode(code))),
  );
  expect(responses.filter((response) => response.json().code === 'code_incorrect')).toHaveLength(4);
  expect((await verifyCode('attempts@example.com', code)).json().code).toBe('code_expired');
});

test.each([
  [9.9, 200],
  [10.1, 400],
])('a code aged %d minutes returns %d', async (ageMinutes, expectedStatus) => {
  const code = await requestCode('expiry@example.com');
  server.advanceTime(ageMinutes * 60_000);
  expect((await verifyCode('expiry@example.com', code)).statusCode).toBe(expectedStatus);
});

test('returns identical responses for an email with and without an account', async () => {
  await server.createAccount({ email: 'member@example.com' });
  const responseLists = [];
  for (const email of ['member@example.com', 'unknown@example.com']) {
    const withoutCode = await verifyCode(email, '000000');
    const incorrectCode = await verifyCode(email, getIncorrectCode(await requestCode(email)));
    responseLists.push([
      withoutCode.statusCode,
      withoutCode.body,
      incorrectCode.statusCode,
      incorrectCode.body,
    ]);
  }
  expect(responseLists[0]).toEqual(responseLists[1]);
});

test('limits codes to 6 per email per hour', async () => {
  for (let count = 0; count < 6; count++) await requestCode('limited@example.com');
  expect(
    (await server.sendRequest('POST', '/auth/code', { body: { email: 'LIMITED@example.com' } })).statusCode,
  ).toBe(429);
  server.advanceTime(3_600_001);
  await requestCode('limited@example.com');
});

test('limits codes to 100 per client per hour', async () => {
  const responses = await Promise.all(
    Array.from({ length: 103 }, (_value, index) =>
      server.sendRequest('POST', '/auth/code', { body: { email: `client${index}@example.com` } }),
    ),
  );
  expect(responses.filter((response) => response.statusCode === 429)).toHaveLength(3);
});

test('keeps a session for 180 days from its last use', async () => {
  const account = await server.createAccount();
  for (const [idleDays, expectedStatus] of [
    [179, 200],
    [179, 200],
    [181, 401],
  ]) {
    server.advanceTime(idleDays * DAY_MS);
    expect(await getAccountStatus(account)).toBe(expectedStatus);
  }
});

test('signing out revokes only that session', async () => {
  const phone = await server.createAccount({ email: 'sessions@example.com' });
  const desktop = await server.createAccount({ email: 'sessions@example.com' });
  expect((await server.sendRequest('DELETE', '/auth/session', { account: phone })).statusCode).toBe(204);
  expect([await getAccountStatus(phone), await getAccountStatus(desktop)]).toEqual([401, 200]);
});

test.each([
  ['GET', '/account'],
  ['DELETE', '/account'],
  ['DELETE', '/auth/session'],
])('%s %s returns 401 without a session', async (method, url) => {
  expect((await server.sendRequest(method, url)).statusCode).toBe(401);
});
