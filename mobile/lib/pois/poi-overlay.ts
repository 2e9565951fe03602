import type { SearchResult } from '@saltbush/core/api/search';
import { toPosition } from '@saltbush/core/geo/distance';
import { POI_OVERLAP_ZOOM } from '@saltbush/core/map-style/destination-layers';
import { MAP_FONTS, type MapOverlay, type OverlayLayer } from '@saltbush/core/map-style/types';

export interface PoiMarker extends Pick<SearchResult, 'name' | 'kind' | 'lat' | 'lon'> {
  /** Null for a marker that cannot be tapped. */
  id: string | null;
  /** A marker with opacity 0 still takes part in symbol collision, so it hides the base map's marker under it. */
  opacity: number;
}

export const FADED_OPACITY = 0.5;

/** From this zoom an opaque marker is drawn even where it overlaps another. */
const OVERLAP_ZOOM = 7;

export function createPoiLayers(id: string): OverlayLayer[] {
  return [false, true].map((isOpaque) => ({
    id: isOpaque ? id : `${id}-faded`,
    type: 'symbol',
    filter: [isOpaque ? '==' : '!=', ['get', 'opacity'], 1],
    layout: {
      // A sprite sheet downloaded by release 1.0 has no image for a town service.
      'icon-image': ['coalesce', ['image', ['concat', 'poi-', ['get', 'kind']]], ['image', 'poi-other']],
      'icon-size': isOpaque ? 1.05 : 0.85,
      'icon-padding': 0,
      'icon-allow-overlap': ['step', ['zoom'], false, OVERLAP_ZOOM, isOpaque],
      // From POI_OVERLAP_ZOOM a transparent marker no longer hides the base map's, so it labels it instead.
      'text-field': [
        'step',
        ['zoom'],
        '',
        8,
        ['case', ['>', ['get', 'opacity'], 0], ['get', 'name'], ''],
        POI_OVERLAP_ZOOM,
        ['get', 'name'],
      ],
      'text-font': [MAP_FONTS.bold],
      'text-size': 12,
      'text-max-width': 8,
      'text-anchor': 'top',
      'text-offset': [0, 1.3],
      'text-optional': true,
    },
    paint: {
      'icon-opacity': ['get', 'opacity'],
      'text-opacity': isOpaque ? 1 : 0.7,
      'text-halo-width': 1.6,
    },
  }));
}

export function createPoiOverlay(
  id: string,
  layers: OverlayLayer[],
  markers: readonly PoiMarker[],
): MapOverlay {
  return {
    id,
    layers,
    data: {
      type: 'FeatureCollection',
      features: markers.map(({ id: poiId, name, kind, opacity, ...point }) => ({
        type: 'Feature',
        properties: { name, kind, opacity, ...(poiId && { poiId }) },
        geometry: { type: 'Point', coordinates: toPosition(point) },
      })),
    },
  };
}
