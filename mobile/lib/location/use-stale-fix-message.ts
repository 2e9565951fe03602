import { useEffect, useState } from 'react';
import { useRuntime } from '../runtime/context';
import { describeStaleFix, getLocationTracker } from './location-tracker';

const REFRESH_INTERVAL_MS = 5_000;

/** How old the position is, or null while it is current. The caller renders again only when the text changes. */
export function useStaleFixMessage(): string | null {
  const runtime = useRuntime();
  const [message, setMessage] = useState<string | null>(null);
  useEffect(() => {
    const { store } = getLocationTracker(runtime);
    const updateMessage = (): void =>
      setMessage(describeStaleFix(store.getState(), runtime.services.getTimeMs()));
    const timer = setInterval(updateMessage, REFRESH_INTERVAL_MS);
    const unsubscribe = store.subscribe(updateMessage);
    updateMessage();
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [runtime]);
  return message;
}
