import type { InterceptBack } from '../../lib/services/services';

/** A browser lets a page cancel one Back for each interaction with it, and only with the Navigation API. */
export function createBackInterceptor(): InterceptBack {
  const listeners = new Set<() => void>();
  const navigation = window.navigation as Navigation | undefined;
  const getPreviousEntry = (): NavigationHistoryEntry | undefined =>
    navigation?.entries()[(navigation.currentEntry?.index ?? 0) - 1];

  navigation?.addEventListener('navigate', (event) => {
    const listener = [...listeners].at(-1);
    const isBack = event.userInitiated && event.destination.key === getPreviousEntry()?.key;
    if (!listener || !isBack || !event.cancelable) return;
    event.preventDefault();
    listener();
  });

  return (listener) => {
    // A Back that leaves the document cannot be cancelled, so the first history entry is duplicated.
    if (navigation && !getPreviousEntry()?.sameDocument) history.pushState(history.state, '');
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
}
