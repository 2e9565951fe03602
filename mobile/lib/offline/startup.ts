import type { Runtime } from '../runtime/runtime';
import type { Unsubscribe } from '../services/device-status';

// SKELETON
export function startOfflineMaintenance(_runtime: Runtime): Unsubscribe {
  return () => undefined;
}
