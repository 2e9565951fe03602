import type { SessionManager } from '../session/session';
import type { ApiClient } from './client';

/** The account that an operation began with is no longer the signed-in one. */
export class AccountChangedError extends Error {}

export type AccountClient = Pick<ApiClient, 'requestJson' | 'requestNoContent'>;

/** A client that sends requests only as `ownerId`, and otherwise rejects with AccountChangedError. */
export function createAccountClient(
  { api, session }: { api: ApiClient; session: SessionManager },
  ownerId: string,
): AccountClient {
  // `api` reads the token synchronously, so this check and the request see the same session.
  function requireApi(): ApiClient {
    if (session.store.getState().user?.id === ownerId) return api;
    throw new AccountChangedError(`Account ${ownerId} is not signed in`);
  }
  return {
    requestJson: async (path, schema, options) => requireApi().requestJson(path, schema, options),
    requestNoContent: async (path, options) => requireApi().requestNoContent(path, options),
  };
}
