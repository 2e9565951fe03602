import { ACCOUNT_DELETED_CODE } from '@saltbush/core/api/account';
import pLimit from 'p-limit';
import { ApiError } from '../api/errors';
import { startOnlineTask } from '../runtime/online-task';
import { defineSingleton, type Runtime } from '../runtime/runtime';
import type { Unsubscribe } from '../services/device-status';

const getRevocationMutex = defineSingleton(() => pLimit(1));

async function sendRevocation({ api, session, feedback }: Runtime): Promise<void> {
  const { retiredToken, deletionState } = session.store.getState();
  if (!retiredToken) return;
  const deletesAccount = deletionState === 'requested';
  let isAccepted = true;
  try {
    await api.requestNoContent(deletesAccount ? '/account' : '/auth/session', {
      method: 'DELETE',
      headers: { authorization: `Bearer ${retiredToken}` },
    });
  } catch (error) {
    if (!(error instanceof ApiError && error.status === 401)) throw error;
    // This code means that an earlier request succeeded and its response was lost.
    isAccepted = error.code === ACCOUNT_DELETED_CODE;
  }
  await session.discardRetiredToken(retiredToken);
  if (!deletesAccount) return;
  feedback.showToast(
    isAccepted
      ? { message: 'Account deleted', tone: 'success' }
      : {
          message:
            'Your account was not deleted, because its session had ended. Sign in and delete it again.',
          tone: 'error',
        },
  );
}

/** Sends the pending sign-out or account deletion of this device to the server, if there is one. */
export function revokeRetiredToken(runtime: Runtime): Promise<void> {
  return getRevocationMutex(runtime)(sendRevocation, runtime);
}

export function startTokenRevocation(runtime: Runtime): Unsubscribe {
  return startOnlineTask(runtime, {
    requiresSession: false,
    tableNames: ['activeAccount'],
    changeDelayMs: 0,
    run: () => revokeRetiredToken(runtime),
  });
}
