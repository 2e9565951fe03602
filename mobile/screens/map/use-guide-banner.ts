import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { NoticeProps } from '../../components/ui/Notice';
import { getMainMapStore } from '../../lib/map/main-map-store';
import { useRuntime } from '../../lib/runtime/context';

const DISPLAY_DURATION_MS = 20_000;

/** The once-per-launch banner. Its time runs only while `canShow`. */
export function useGuideBanner(canShow: boolean): NoticeProps | null {
  const store = getMainMapStore(useRuntime());
  const { dismissGuideBanner } = store.getState();
  const isVisible = !useStore(store, (state) => state.isGuideBannerDismissed) && canShow;
  useEffect(() => {
    if (!isVisible) return;
    const timer = setTimeout(dismissGuideBanner, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isVisible, dismissGuideBanner]);
  return isVisible
    ? {
        message: 'Guide only – not turn-by-turn',
        tone: 'warning',
        icon: 'compass-outline',
        onDismiss: dismissGuideBanner,
      }
    : null;
}
