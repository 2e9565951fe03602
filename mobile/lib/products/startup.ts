import { startOnlineTask } from '../runtime/online-task';
import type { Runtime } from '../runtime/runtime';
import type { Unsubscribe } from '../services/device-status';
import { refreshCatalogue } from './refresh';

const REFRESH_INTERVAL_MS = 3_600_000;

export function startEntitlementMonitor(runtime: Runtime): Unsubscribe {
  return startOnlineTask(runtime, {
    requiresSession: false,
    intervalMs: REFRESH_INTERVAL_MS,
    run: () => refreshCatalogue(runtime),
  });
}
