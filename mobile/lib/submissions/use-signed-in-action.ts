import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useRuntime } from '../runtime/context';

/** Returns a function that runs `action` now, or after the traveller returns from signing in. */
export function useSignedInAction(): (action: () => void) => void {
  const { store } = useRuntime().session;
  const router = useRouter();
  const deferredAction = useRef<() => void>(null);
  useFocusEffect(
    useCallback(() => {
      if (store.getState().token) deferredAction.current?.();
      deferredAction.current = null;
    }, [store]),
  );
  return (action) => {
    if (store.getState().token) return action();
    deferredAction.current = action;
    router.push('/sign-in');
  };
}
