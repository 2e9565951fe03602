import { ApiError } from '../api/errors';
import type { Runtime } from '../runtime/runtime';

const REVOKE_TIMEOUT_MS = 10_000;

/** Revokes the session and signs out. When the server cannot confirm, the traveller decides whether to go on. */
export async function signOut({ api, session, feedback }: Runtime): Promise<void> {
  const isRevoked = await api
    .requestNoContent('/auth/session', { method: 'DELETE', timeoutMs: REVOKE_TIMEOUT_MS })
    .then(
      () => true,
      (error: unknown) => error instanceof ApiError && error.status === 401,
    );
  const shouldEndSession =
    isRevoked ||
    (await feedback.requestConfirmation({
      title: 'Sign out without signal?',
      message: 'Your trips stay on this device, but you’ll need a connection to sign in again.',
      confirmLabel: 'Sign out',
    }));
  if (!shouldEndSession) return;
  await session.endSession();
  feedback.showToast({ message: 'Signed out. Your trips stay on this device.' });
}
