import type { Bbox } from '@saltbush/core/api/common';
import { intersectsBbox } from '@saltbush/core/geo/bbox';
import { createConditionOverlays } from '@saltbush/core/map-style/condition-overlay';
import { getTileCorner, getTileRange } from '@saltbush/core/offline/cells';
import { useMemo } from 'react';
import { useConditions } from '../../lib/conditions/queries';
import { useLayerChoice } from '../../lib/layers/use-layer-choice';
import { useClock } from '../../lib/runtime/use-clock';
import { useTrackHighlight } from '../../lib/tracks/use-track';
import type { MapFeature, MapFeatureInput } from './map-feature';

const MIN_ZOOM = 4.5;
/** The viewport is widened to tiles of this zoom, so that panning seldom rebuilds the overlay. */
const AREA_TILE_ZOOM = 7;
const CLOCK_INTERVAL_MS = 3_600_000;

function widenToTiles(bbox: Bbox): Bbox {
  const { minX, minY, maxX, maxY } = getTileRange(bbox, AREA_TILE_ZOOM);
  return [
    ...getTileCorner({ z: AREA_TILE_ZOOM, x: minX, y: maxY + 1 }),
    ...getTileCorner({ z: AREA_TILE_ZOOM, x: maxX + 1, y: minY }),
  ];
}

/** Draws track conditions, and highlights the selected track. */
export function useConditionsFeature({ viewport, selection }: MapFeatureInput): MapFeature {
  const isVisible = useLayerChoice().choice.showsConditions && viewport !== null && viewport.zoom >= MIN_ZOOM;
  const [west, south, east, north] = isVisible ? widenToTiles(viewport.bbox) : [0, 0, 0, 0];
  const conditions = useConditions();
  const nowMs = useClock(CLOCK_INTERVAL_MS);
  const overlays = useMemo(() => {
    const visible = conditions?.filter(({ bbox }) => intersectsBbox(bbox, [west, south, east, north]));
    return createConditionOverlays(visible ?? [], nowMs);
  }, [conditions, west, south, east, north, nowMs]);
  const highlight = useTrackHighlight('selected-track', selection?.kind === 'track' ? [selection.id] : []);
  return { overlays: [highlight, ...overlays] };
}
