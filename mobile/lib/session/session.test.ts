import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { createTestDevice } from '../../testing/test-runtime';
import { ApiError, NetworkError } from '../api/errors';
import { readProfile, updateProfile } from '../profile/repository';

const HOME = { lat: -34.93, lon: 138.6, label: 'Adelaide' };

function createSession() {
  const id = randomUUID();
  return {
    token: `token-${id}`,
    user: {
      id,
      email: `${id}@example.com`,
      displayName: 'Traveller',
      homeTown: null,
      vehicle: null,
      role: 'traveller',
      createdAt: '2027-01-01T00:00:00Z',
    },
  };
}

async function createSignedInDevice(fetch) {
  const device = createTestDevice({ fetch });
  const session = createSession();
  await updateProfile(device.runtime.database, { home: HOME }, '2027-01-01T00:00:00Z');
  await device.runtime.session.startSession(session);
  return { ...device, session };
}

test('hides an account’s data after sign-out and shows it again after sign-in', async () => {
  const { runtime, session } = await createSignedInDevice();
  await runtime.session.endSession();
  expect((await readProfile(runtime.database)).home).toBeNull();
  await runtime.session.startSession(createSession());
  expect((await readProfile(runtime.database)).home).toBeNull();
  await runtime.session.startSession(session);
  expect((await readProfile(runtime.database)).home).toEqual(HOME);
});

test('restores the session after a restart', async () => {
  const { restart, session } = await createSignedInDevice();
  const restarted = restart();
  await restarted.session.restoreSession();
  expect(restarted.session.store.getState()).toMatchObject(session);
});

test('revokes a token that remains in the keychain after a reinstall', async () => {
  const { runtime } = createTestDevice();
  await runtime.services.tokenStorage.writeToken('stale');
  await runtime.session.restoreSession();
  expect(runtime.session.store.getState()).toMatchObject({ token: null, retiredToken: 'stale' });
});

test('a 401 from the server signs out and keeps local data', async () => {
  const { runtime } = await createSignedInDevice(async () =>
    Response.json({ code: 'session_expired', message: 'Ended' }, { status: 401 }),
  );
  await expect(runtime.api.requestJson('/account', z.object({}))).rejects.toBeInstanceOf(ApiError);
  expect(runtime.session.store.getState()).toMatchObject({ token: null, hasExpired: true });
  expect((await readProfile(runtime.database)).home).toEqual(HOME);
});

test.each([
  ['an unreachable server', () => Promise.reject(new TypeError('fetch failed'))],
  ['a captive portal’s 401', async () => new Response('<html>Log in</html>', { status: 401 })],
  ['a captive portal’s 200', async () => new Response('<html>Log in</html>')],
  [
    'a timeout',
    (_url, { signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  ],
])('%s is a NetworkError and keeps the session', async (_description, fetch) => {
  const { runtime, session } = await createSignedInDevice(fetch);
  await expect(runtime.api.requestJson('/account', z.object({}), { timeoutMs: 50 })).rejects.toBeInstanceOf(
    NetworkError,
  );
  expect(runtime.session.store.getState().token).toBe(session.token);
});
