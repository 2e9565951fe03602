import type { Runtime } from '../runtime/runtime';
import type { Unsubscribe } from '../services/device-status';

// SKELETON
export function startWaypointWordLookup(_runtime: Runtime): Unsubscribe {
  return () => undefined;
}
