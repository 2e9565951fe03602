import { startOnlineTask } from '../runtime/online-task';
import type { Runtime } from '../runtime/runtime';
import type { Unsubscribe } from '../services/device-status';
import { syncReports } from './reports';

export function startConditionOutbox(runtime: Runtime): Unsubscribe {
  return startOnlineTask(runtime, {
    run: () => syncReports(runtime),
    requiresSession: true,
    tableNames: ['conditionReports'],
  });
}
