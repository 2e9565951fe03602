/**
 * Runs `action` with a signal that aborts after `timeoutMs` or with `outerSignal`. Hermes has no
 * AbortSignal.any. `restartTimeout` grants another `timeoutMs`, for a timeout on inactivity.
 */
export async function runWithTimeout<Result>(
  timeoutMs: number,
  action: (signal: AbortSignal, restartTimeout: () => void) => Promise<Result>,
  outerSignal?: AbortSignal,
): Promise<Result> {
  const controller = new AbortController();
  const abortAction = (): void => controller.abort();
  let timer = setTimeout(abortAction, timeoutMs);
  const restartTimeout = (): void => {
    clearTimeout(timer);
    timer = setTimeout(abortAction, timeoutMs);
  };
  if (outerSignal?.aborted) abortAction();
  outerSignal?.addEventListener('abort', abortAction);
  try {
    return await action(controller.signal, restartTimeout);
  } finally {
    clearTimeout(timer);
    outerSignal?.removeEventListener('abort', abortAction);
  }
}
