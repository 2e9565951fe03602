import type { Runtime } from './runtime';
import type { Unsubscribe } from '../services/device-status';
import { ApiError, NetworkError } from '../api/errors';

const FIRST_RETRY_MS = 2_000;
const MAX_RETRY_MS = 300_000;

interface OnlineTaskOptions {
  /** One pass. A rejection schedules a retry with exponential backoff. */
  run: () => Promise<void>;
  requiresSession: boolean;
  /** A commit to one of these schedules a pass after `changeDelayMs`. */
  tableNames?: readonly string[];
  changeDelayMs?: number;
  /** Repeats the pass this long after each success. */
  intervalMs?: number;
}

/**
 * Runs background work that needs the server: at start, on reconnect, on sign-in and on returning to
 * the foreground. Passes never overlap, and a trigger during a pass causes one more.
 */
export function startOnlineTask(
  { connectivity, session, database, services }: Runtime,
  options: OnlineTaskOptions,
): Unsubscribe {
  const { run, requiresSession, tableNames = [], changeDelayMs = 500, intervalMs } = options;
  let scheduled: { timer: ReturnType<typeof setTimeout>; dueMs: number } | null = null;
  let delayAfterPassMs = Infinity;
  let failureCount = 0;
  let isRunning = false;
  let isStopped = false;

  function schedulePass(delayMs: number): void {
    if (isRunning) delayAfterPassMs = Math.min(delayAfterPassMs, delayMs);
    const dueMs = Date.now() + delayMs;
    if (isRunning || isStopped || dueMs >= (scheduled?.dueMs ?? Infinity)) return;
    clearTimeout(scheduled?.timer);
    scheduled = { timer: setTimeout(() => void runPass(), delayMs), dueMs };
  }

  async function runPass(): Promise<void> {
    scheduled = null;
    if (!connectivity.store.getState().isOnline || (requiresSession && !session.store.getState().token))
      return;
    isRunning = true;
    delayAfterPassMs = intervalMs ?? Infinity;
    try {
      await run();
      failureCount = 0;
    } catch (error) {
      if (!(isStopped || error instanceof NetworkError || error instanceof ApiError)) console.warn(error);
      delayAfterPassMs = Math.min(MAX_RETRY_MS, FIRST_RETRY_MS * 2 ** failureCount++);
    }
    isRunning = false;
    schedulePass(delayAfterPassMs);
  }

  function scheduleImmediatePass(): void {
    failureCount = 0;
    schedulePass(0);
  }

  const subscriptions = [
    connectivity.store.subscribe(
      ({ isOnline }, previous) => isOnline && !previous.isOnline && scheduleImmediatePass(),
    ),
    session.store.subscribe(({ token }, previous) => token !== previous.token && scheduleImmediatePass()),
    services.deviceStatus.watchForeground((isForeground) => isForeground && scheduleImmediatePass()),
    database.watchChanges((changedTables) => {
      // During backoff a retry is already scheduled, and a recording's writes must not shorten its delay.
      if ((isRunning || failureCount === 0) && tableNames.some((name) => changedTables.has(name)))
        schedulePass(changeDelayMs);
    }),
  ];
  scheduleImmediatePass();
  return () => {
    isStopped = true;
    clearTimeout(scheduled?.timer);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
