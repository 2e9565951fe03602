import { NOT_DOWNLOADED_LABEL } from '@saltbush/core/map-style/coverage-overlays';
import { useDebounce } from 'use-debounce';
import { useConnectivity } from '../../lib/runtime/use-connectivity';
import { useOpenTab } from '../../lib/navigation/use-open-tab';
import { useMapSource } from '../../lib/offline/use-map-source';
import type { MapFeature, MapFeatureInput } from './map-feature';

const LOADING_NOTICE_DELAY_MS = 2_000;

/** The notice for a blank map. The map cannot draw its own labels before a first download has installed the fonts. */
export function useOfflineFeature({ viewport }: MapFeatureInput): MapFeature {
  const openTab = useOpenTab();
  const sourceState = useMapSource(viewport, 'touring');
  const isAwaitingServer = !useConnectivity().isResponsive && sourceState?.source.isLocal === false;
  const [wasAwaitingServer] = useDebounce(isAwaitingServer, LOADING_NOTICE_DELAY_MS);
  if (isAwaitingServer && wasAwaitingServer)
    return { notice: { message: 'Loading the map on a slow connection…', icon: 'hourglass-outline' } };
  if (!sourceState?.isViewportMasked) return {};
  return {
    notice: {
      message: NOT_DOWNLOADED_LABEL,
      icon: 'cloud-offline-outline',
      action: { label: 'Your maps', onPress: () => openTab('/offline') },
    },
  };
}
