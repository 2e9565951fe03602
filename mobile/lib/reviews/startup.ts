import { startOnlineTask } from '../runtime/online-task';
import type { Runtime } from '../runtime/runtime';
import type { Unsubscribe } from '../services/device-status';
import { sendQueuedReviews } from './outbox';

export function startReviewOutbox(runtime: Runtime): Unsubscribe {
  return startOnlineTask(runtime, {
    run: () => sendQueuedReviews(runtime),
    requiresSession: true,
    tableNames: ['reviewOutbox'],
    changeDelayMs: 0,
  });
}
