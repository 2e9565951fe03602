import { useEffect, useMemo } from 'react';
import { createPinOverlay } from '../../lib/map/point-overlays';
import { useRuntime } from '../../lib/runtime/context';
import { getMapCenterStore } from '../../lib/search/use-search-origin';
import { useTrackHighlight } from '../../lib/tracks/use-track';
import type { MapFeature, MapFeatureInput } from './map-feature';

const MIN_AREA_ZOOM = 5;
const MAX_HIGHLIGHTED_PART_COUNT = 20;

/** Marks the selected result, and tells search which area the map shows. */
export function useSearchFeature({ viewport, selection }: MapFeatureInput): MapFeature {
  const centerStore = getMapCenterStore(useRuntime());
  useEffect(
    () => centerStore.setState(viewport && viewport.zoom >= MIN_AREA_ZOOM ? viewport.center : null, true),
    [centerStore, viewport],
  );

  const result = selection?.kind === 'searchResult' ? selection.result : null;
  const trackIds = useMemo(() => result?.trackIds?.slice(0, MAX_HIGHLIGHTED_PART_COUNT) ?? [], [result]);
  const resultPoint = trackIds.length > 0 ? null : result;
  const pinPoint = selection?.kind === 'poi' ? selection.point : resultPoint;
  const pinOverlay = useMemo(() => createPinOverlay('search-pin', pinPoint), [pinPoint]);
  return { overlays: [useTrackHighlight('search-highlight', trackIds), pinOverlay] };
}
