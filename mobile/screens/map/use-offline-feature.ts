import { NOT_DOWNLOADED_LABEL } from '@saltbush/core/map-style/coverage-overlays';
import { useOpenTab } from '../../lib/navigation/use-open-tab';
import { useMapSource } from '../../lib/offline/use-map-source';
import type { MapFeature, MapFeatureInput } from './map-feature';

/** Explains a blank map. The map's own labels cannot do that before a first download has brought the fonts. */
export function useOfflineFeature({ viewport }: MapFeatureInput): MapFeature {
  const openTab = useOpenTab();
  if (!useMapSource(viewport, 'touring')?.isViewportMasked) return {};
  return {
    notice: {
      message: NOT_DOWNLOADED_LABEL,
      icon: 'cloud-offline-outline',
      action: { label: 'Your maps', onPress: () => openTab('/offline') },
    },
  };
}
