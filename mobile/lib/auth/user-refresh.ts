import { userSchema } from '@saltbush/core/api/account';
import { startOnlineTask } from '../runtime/online-task';
import type { Runtime } from '../runtime/runtime';
import type { Unsubscribe } from '../services/device-status';

/** Keeps the signed-in user's role current, since only the server changes it. */
export function startUserRefresh(runtime: Runtime): Unsubscribe {
  return startOnlineTask(runtime, {
    requiresSession: true,
    run: async () => runtime.session.updateUser(await runtime.api.requestJson('/account', userSchema)),
  });
}
