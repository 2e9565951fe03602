import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** Keeps the screen on while `isActive`. */
export function useKeepAwake(isActive: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!isActive) return;
    // A browser can deny the wake lock; the screen then sleeps as usual.
    const activation = Promise.allSettled([activateKeepAwakeAsync(tag)]);
    return () => void activation.then(() => Promise.allSettled([deactivateKeepAwake(tag)]));
  }, [isActive, tag]);
}
