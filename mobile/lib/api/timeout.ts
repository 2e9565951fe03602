/** Runs `action` with a signal that aborts after `timeoutMs` or with `outerSignal`. Hermes has no AbortSignal.any. */
export async function runWithTimeout<Result>(
  timeoutMs: number,
  action: (signal: AbortSignal) => Promise<Result>,
  outerSignal?: AbortSignal,
): Promise<Result> {
  const controller = new AbortController();
  const abortAction = (): void => controller.abort();
  const timer = setTimeout(abortAction, timeoutMs);
  if (outerSignal?.aborted) abortAction();
  outerSignal?.addEventListener('abort', abortAction);
  try {
    return await action(controller.signal);
  } finally {
    clearTimeout(timer);
    outerSignal?.removeEventListener('abort', abortAction);
  }
}
