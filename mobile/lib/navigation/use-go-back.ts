import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Leaves the current screen. One that was opened from a link has no history, so it goes to the map. */
export function useGoBack(): () => void {
  const router = useRouter();
  return useCallback(() => (router.canGoBack() ? router.back() : router.replace('/')), [router]);
}
