import type { SearchResult } from '@saltbush/core/api/search';
import { toPosition } from '@saltbush/core/geo/distance';
import { OVERLAY_COLORS } from '@saltbush/core/map-style/marker-colors';
import { MAP_FONTS, type MapOverlay, type OverlayLayer } from '@saltbush/core/map-style/types';

export interface PoiMarker extends Pick<SearchResult, 'name' | 'kind' | 'lat' | 'lon'> {
  /** Null for a marker that cannot be tapped. */
  id: string | null;
  /** A marker with opacity 0 still wins symbol collision, so it hides the base map's marker under it. */
  opacity: number;
}

export const FADED_OPACITY = 0.5;

export function createPoiLayers(id: string): OverlayLayer[] {
  return [
    {
      id,
      type: 'symbol',
      layout: {
        'icon-image': ['concat', 'poi-', ['get', 'kind']],
        'icon-size': ['case', ['<', ['get', 'opacity'], 1], 0.85, 1.05],
        'icon-padding': 0,
        'symbol-sort-key': ['-', ['get', 'opacity']],
        'text-field': ['step', ['zoom'], '', 8, ['get', 'name']],
        'text-font': [MAP_FONTS.bold],
        'text-size': 12,
        'text-max-width': 8,
        'text-anchor': 'top',
        'text-offset': [0, 1.3],
        'text-optional': true,
      },
      paint: {
        'icon-opacity': ['get', 'opacity'],
        'text-color': ['case', ['<', ['get', 'opacity'], 1], OVERLAY_COLORS.unrouted, OVERLAY_COLORS.label],
        'text-halo-color': OVERLAY_COLORS.ring,
        'text-halo-width': 1.6,
      },
    },
  ];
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
