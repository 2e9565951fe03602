import type { Bbox } from '@saltbush/core/api/common';
import { poiCategorySchema } from '@saltbush/core/api/enums';
import type { PoiFilter } from '@saltbush/core/api/pois';
import type { SearchResponse } from '@saltbush/core/api/search';
import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';
import { useStore } from 'zustand';
import { createPoiLayers, createPoiOverlay, FADED_OPACITY } from '../../lib/pois/poi-overlay';
import { useRuntime } from '../../lib/runtime/context';
import { clampBbox, getMapSearchStore } from '../../lib/search/map-search';
import { POI_FILTERS_SETTING } from '../../lib/search/poi-filters';
import { useSearch } from '../../lib/search/use-search';
import { useSetting } from '../../lib/settings/use-setting';
import type { MapFeature, MapFeatureInput } from './map-feature';

const OVERLAY_ID = 'search-results';
const LAYERS = createPoiLayers(OVERLAY_ID);
/** The base map has no POIs below this zoom. */
const MIN_POI_ZOOM = 5;
/** A map that follows the vehicle moves every second. */
const VIEWPORT_THROTTLE = { delayMs: 1_200, leading: true, maxWait: 10_000 };

function useAreaSearch(
  text: string | false | undefined,
  bbox: Bbox | false | undefined,
  filters: PoiFilter[],
): SearchResponse | undefined {
  const request = useMemo(
    () => (text && bbox ? { q: text, bbox: clampBbox(bbox), filters } : null),
    [text, bbox, filters],
  );
  return useSearch(request).data?.response;
}

/** Draws the results of a search, or else the camps and fuel in view that pass the saved filters. */
export function useResultsFeature({ viewport: latestViewport }: MapFeatureInput): MapFeature {
  const search = useStore(getMapSearchStore(useRuntime()), (state) => state.search);
  const filters = useSetting(POI_FILTERS_SETTING).value;
  const [viewport] = useDebounce(latestViewport, VIEWPORT_THROTTLE.delayMs, VIEWPORT_THROTTLE);
  const viewBbox = !search && viewport?.bbox;
  const isOverview = !search && (viewport?.zoom ?? 0) < MIN_POI_ZOOM;
  const results = useAreaSearch(search?.text, search?.bbox, filters);
  const camps = useAreaSearch(filters.some((filter) => filter !== 'diesel') && 'camping', viewBbox, filters);
  const fuel = useAreaSearch(filters.includes('diesel') && 'fuel', viewBbox, filters);

  return useMemo(() => {
    const responses = [results, camps, fuel].flatMap((response) => response ?? []);
    const markers = responses
      .flatMap(({ pois }) => pois)
      .map((poi) => ({ ...poi, opacity: poi.isUnconfirmed ? FADED_OPACITY : 1 }));
    return {
      overlays: [createPoiOverlay(OVERLAY_ID, LAYERS, isOverview ? [] : markers)],
      hiddenPoiCategories: poiCategorySchema.options.filter((category) =>
        responses.some((response) => response.filters.length > 0 && response.kinds.includes(category)),
      ),
      notice:
        results?.pois.length === 0 ? { message: 'No matches in this area', icon: 'search-outline' } : null,
    };
  }, [results, camps, fuel, isOverview]);
}
