import type { MapOverlay } from '@saltbush/core/map-style/types';
import { useMemo } from 'react';
import type { NoticeProps } from '../../components/ui/Notice';
import { createPinOverlay } from '../../lib/map/point-overlays';
import { usePositionOverlay } from '../../lib/map/use-position-overlay';
import type { MapFeature, MapFeatureInput } from './map-feature';
import { useConditionsFeature } from './use-conditions-feature';
import { useEditsFeature } from './use-edits-feature';
import { useFollowingFeature } from './use-following-feature';
import { useGuideBanner } from './use-guide-banner';
import { useLayersFeature } from './use-layers-feature';
import { useOfflineFeature } from './use-offline-feature';
import { useProductsFeature } from './use-products-feature';
import { useRecordingFeature } from './use-recording-feature';
import { useResultsFeature } from './use-results-feature';
import { useSearchFeature } from './use-search-feature';
import { useWaypointsFeature } from './use-waypoints-feature';

/** Collects every feature's overlays in drawing order, and picks the most urgent notice. */
export function useMapFeatures(input: MapFeatureInput): Pick<MapFeature, 'hiddenPoiCategories'> & {
  overlays: MapOverlay[];
  notice: NoticeProps | null;
} {
  const recording = useRecordingFeature(input);
  const following = useFollowingFeature(input);
  const offline = useOfflineFeature(input);
  const layers = useLayersFeature(input);
  const conditions = useConditionsFeature(input);
  const waypoints = useWaypointsFeature(input);
  const search = useSearchFeature(input);
  const results = useResultsFeature(input);
  const edits = useEditsFeature(input, results.hiddenPoiCategories);
  const products = useProductsFeature();
  const droppedPoint = input.selection?.kind === 'point' ? input.selection.point : null;
  const pinOverlay = useMemo(() => createPinOverlay('dropped-pin', droppedPoint), [droppedPoint]);
  const positionOverlay = usePositionOverlay({ hasArrow: input.isDriving });

  const priorityNotice =
    recording.notice ??
    following.notice ??
    offline.notice ??
    layers.notice ??
    conditions.notice ??
    results.notice ??
    products.notice;
  const guideBanner = useGuideBanner(!priorityNotice && !input.selection);
  const featureOverlays = [
    offline,
    layers,
    edits,
    results,
    search,
    following,
    conditions,
    recording,
    waypoints,
  ].flatMap((feature) => feature.overlays ?? []);
  return {
    overlays: [...featureOverlays, pinOverlay, positionOverlay],
    notice: priorityNotice ?? guideBanner,
    hiddenPoiCategories: results.hiddenPoiCategories,
  };
}
