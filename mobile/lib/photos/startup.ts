import type { Runtime } from '../runtime/runtime';
import type { Unsubscribe } from '../services/device-status';

// SKELETON
export function startPhotoRecovery(_runtime: Runtime): Unsubscribe {
  return () => undefined;
}
