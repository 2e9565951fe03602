import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

/**
 * Calls `action`. The result settles after the promise that `action` returned and every mutation that it
 * started synchronously; it is null when there is neither.
 */
export function trackAction(queryClient: QueryClient, action: () => unknown): Promise<unknown> | null {
  const mutationCache = queryClient.getMutationCache();
  const earlierMutations = new Set(mutationCache.getAll());
  const result = action();
  const mutations = mutationCache.getAll().filter((mutation) => !earlierMutations.has(mutation));
  if (mutations.length === 0) return result instanceof Promise ? result : null;
  const settlement = new Promise<void>((resolve) => {
    const unsubscribe = mutationCache.subscribe(() => {
      if (mutations.some(({ state }) => state.status === 'pending')) return;
      unsubscribe();
      resolve();
    });
  });
  return Promise.all([result, settlement]);
}

/**
 * Wraps an event handler so that it ignores calls until the work of the previous call (see `trackAction`)
 * has settled and been rendered. A `disabled` prop cannot do this: it applies one render after the event.
 */
export function useSubmissionGuard<Args extends unknown[]>(
  handler: ((...args: Args) => unknown) | null | undefined,
): (...args: Args) => void {
  const queryClient = useQueryClient();
  const isLockedRef = useRef(false);
  const [settledCount, setSettledCount] = useState(0);
  useEffect(() => {
    isLockedRef.current = false;
  }, [settledCount]);
  return (...args) => {
    if (isLockedRef.current) return;
    const settlement = trackAction(queryClient, () => handler?.(...args));
    isLockedRef.current = settlement !== null;
    void settlement?.finally(() => setSettledCount((count) => count + 1));
  };
}
