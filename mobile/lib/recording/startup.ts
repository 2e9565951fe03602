import type { Runtime } from '../runtime/runtime';
import type { Unsubscribe } from '../services/device-status';

// SKELETON: runs before React mounts and must not open the database until a fix arrives.
export function connectLocationTask(_runtime: Runtime): void {}

export function startRecordingMonitor(_runtime: Runtime): Unsubscribe {
  return () => undefined;
}
