import { startOnlineTask } from '../runtime/online-task';
import type { Runtime } from '../runtime/runtime';
import type { Unsubscribe } from '../services/device-status';
import { resubmitReceipts } from './receipts';
import { refreshCatalogue } from './refresh';

const REFRESH_INTERVAL_MS = 3_600_000;
/** Lets the purchase's own attempt finish first. */
const RECEIPT_RETRY_DELAY_MS = 15_000;

export function startEntitlementMonitor(runtime: Runtime): Unsubscribe {
  const stopRefreshing = startOnlineTask(runtime, {
    requiresSession: false,
    intervalMs: REFRESH_INTERVAL_MS,
    run: () => refreshCatalogue(runtime),
  });
  const stopResubmitting = startOnlineTask(runtime, {
    requiresSession: true,
    tableNames: ['unverifiedReceipts'],
    changeDelayMs: RECEIPT_RETRY_DELAY_MS,
    run: () => resubmitReceipts(runtime),
  });
  return () => {
    stopRefreshing();
    stopResubmitting();
  };
}
