import { useRouter } from 'expo-router';
import { useCallback } from 'react';

type TabPath = '/' | '/plan' | '/trips' | '/offline' | '/account';

/** Shows a tab and closes any screens above it. `router.navigate` alone would stack a second tab navigator. */
export function useOpenTab(): (path: TabPath) => void {
  const router = useRouter();
  return useCallback(
    (path) => (router.canDismiss() ? router.dismissTo(path) : router.navigate(path)),
    [router],
  );
}
