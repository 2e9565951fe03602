import type { Bbox } from '@saltbush/core/api/common';
import type { EditMarker } from '@saltbush/core/api/poi-edits';
import { getPoiCategory } from '@saltbush/core/pois/kinds';
import { useMemo } from 'react';
import { useLayerChoice } from '../../lib/layers/use-layer-choice';
import { listPendingPois } from '../../lib/pois/own-edits';
import { createPoiLayers, createPoiOverlay, FADED_OPACITY, type PoiMarker } from '../../lib/pois/poi-overlay';
import { useEditMarkers, useOwnEdits } from '../../lib/pois/queries';
import { clampBbox } from '../../lib/search/map-search';
import type { MapFeature, MapFeatureInput } from './map-feature';

const OVERLAY_ID = 'edited-pois';
const LAYERS = createPoiLayers(OVERLAY_ID);
const MIN_ZOOM = 7;
/** Below this zoom an extra marker would displace the name of a nearby town, so only fuel is added. */
const ALL_KINDS_ZOOM = 9;

/** Whole degrees, so that most pans reuse the previous query. */
function roundBboxOutward([west, south, east, north]: Bbox): Bbox {
  return clampBbox([Math.floor(west), Math.floor(south), Math.ceil(east), Math.ceil(north)]);
}

function toPoiMarker({ state, ...marker }: EditMarker): PoiMarker {
  if (state === 'vacated') return { ...marker, id: null, opacity: 0 };
  return state === 'closed'
    ? { ...marker, name: `${marker.name} (closed)`, opacity: FADED_OPACITY }
    : { ...marker, opacity: 1 };
}

/** Draws the POIs that travellers have added, moved, renamed or closed, and the traveller's own pending ones. */
export function useEditsFeature(
  { viewport }: MapFeatureInput,
  filteredCategories: MapFeature['hiddenPoiCategories'],
): MapFeature {
  const markers = useEditMarkers(
    viewport && viewport.zoom >= MIN_ZOOM ? roundBboxOutward(viewport.bbox) : null,
  );
  const ownEdits = useOwnEdits();
  const { hiddenPoiCategories } = useLayerChoice().choice;
  const showsAllKinds = (viewport?.zoom ?? 0) >= ALL_KINDS_ZOOM;
  const overlay = useMemo(() => {
    const hiddenCategories = new Set([...hiddenPoiCategories, ...(filteredCategories ?? [])]);
    const visibleMarkers = (markers ?? [])
      .filter(({ kind }) => !hiddenCategories.has(getPoiCategory(kind)))
      .filter(
        ({ kind, state }) => showsAllKinds || kind === 'fuel' || state === 'closed' || state === 'vacated',
      );
    const pendingMarkers = listPendingPois(ownEdits).map((poi) => ({
      ...poi,
      name: `${poi.name} (pending)`,
      opacity: FADED_OPACITY,
    }));
    return createPoiOverlay(OVERLAY_ID, LAYERS, [...visibleMarkers.map(toPoiMarker), ...pendingMarkers]);
  }, [markers, ownEdits, hiddenPoiCategories, filteredCategories, showsAllKinds]);
  return { overlays: [overlay] };
}
