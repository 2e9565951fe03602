import { useEffect, useMemo } from 'react';
import { createPinOverlay } from '../../lib/map/point-overlays';
import { useRuntime } from '../../lib/runtime/context';
import { setSearchMapCenter } from '../../lib/search/use-search-origin';
import { useTrackHighlight } from '../../lib/tracks/use-track';
import type { MapFeature, MapFeatureInput } from './map-feature';

const MIN_AREA_ZOOM = 5;
const MAX_HIGHLIGHTED_PART_COUNT = 20;

/** Marks the selected result, and publishes the map's centre to search. */
export function useSearchFeature({ viewport, selection }: MapFeatureInput): MapFeature {
  const runtime = useRuntime();
  useEffect(
    () => setSearchMapCenter(runtime, viewport && viewport.zoom >= MIN_AREA_ZOOM ? viewport.center : null),
    [runtime, viewport],
  );

  const result = selection?.kind === 'searchResult' ? selection.result : null;
  const trackIds = useMemo(() => result?.trackIds?.slice(0, MAX_HIGHLIGHTED_PART_COUNT) ?? [], [result]);
  const resultPoint = trackIds.length > 0 ? null : result;
  const pinPoint = selection?.kind === 'poi' ? selection.point : resultPoint;
  const pinOverlay = useMemo(() => createPinOverlay('search-pin', pinPoint), [pinPoint]);
  return { overlays: [useTrackHighlight('search-highlight', trackIds), pinOverlay] };
}
