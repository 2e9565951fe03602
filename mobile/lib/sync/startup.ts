import type { Runtime } from '../runtime/runtime';
import type { Unsubscribe } from '../services/device-status';

// SKELETON
export function startSyncScheduler(_runtime: Runtime): Unsubscribe {
  return () => undefined;
}
