import type { Bbox } from '@saltbush/core/api/common';
import { createConditionOverlay } from '@saltbush/core/map-style/condition-overlay';
import { getTileCorner, getTileRange } from '@saltbush/core/offline/cells';
import { useMemo, useState } from 'react';
import { useConditions } from '../../lib/conditions/use-conditions';
import { useLayerChoice } from '../../lib/layers/use-layer-choice';
import { useClock } from '../../lib/runtime/use-clock';
import { useTrackHighlight } from '../../lib/tracks/use-track';
import type { MapFeature, MapFeatureInput } from './map-feature';

const MIN_ZOOM = 4.5;
/** The viewport is widened to tiles of this zoom, so that panning seldom changes the query. */
const QUERY_TILE_ZOOM = 7;
const CLOCK_INTERVAL_MS = 3_600_000;

function widenToTiles(bbox: Bbox): Bbox {
  const { minX, minY, maxX, maxY } = getTileRange(bbox, QUERY_TILE_ZOOM);
  return [
    ...getTileCorner({ z: QUERY_TILE_ZOOM, x: minX, y: maxY + 1 }),
    ...getTileCorner({ z: QUERY_TILE_ZOOM, x: maxX + 1, y: minY }),
  ];
}

/** Draws track conditions, and highlights the selected track. */
export function useConditionsFeature({ viewport, selection }: MapFeatureInput): MapFeature {
  const isVisible = useLayerChoice().choice.showsConditions && viewport !== null && viewport.zoom >= MIN_ZOOM;
  const loadedConditions = useConditions({ bboxes: isVisible ? [widenToTiles(viewport.bbox)] : [] });
  // The previous conditions stay drawn while the next query loads.
  const [conditions, setConditions] = useState(loadedConditions);
  if (loadedConditions && loadedConditions !== conditions) setConditions(loadedConditions);
  const nowMs = useClock(CLOCK_INTERVAL_MS);
  const overlay = useMemo(() => createConditionOverlay(conditions ?? [], nowMs), [conditions, nowMs]);
  const highlight = useTrackHighlight('selected-track', selection?.kind === 'track' ? [selection.id] : []);
  return { overlays: [highlight, overlay] };
}
