import type { Position } from '@saltbush/core/api/common';
import type { RouteService } from '@saltbush/core/api/routing';
import { toLatLon, toPosition } from '@saltbush/core/geo/distance';
import { OVERLAY_COLORS } from '@saltbush/core/map-style/marker-colors';
import type { MapOverlay, OverlayLayer } from '@saltbush/core/map-style/types';
import type { Feature } from 'geojson';
import { createPinOverlay } from '../map/point-overlays';
import { MARKER_LABEL_STYLE } from './route-overlays';

const HIGHLIGHT_LAYERS: OverlayLayer[] = [
  {
    id: 'route-highlight',
    type: 'line',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': OVERLAY_COLORS.recording, 'line-width': 18, 'line-opacity': 0.6 },
  },
];

const SERVICE_LAYERS: OverlayLayer[] = [
  {
    id: 'route-services',
    type: 'symbol',
    minzoom: 4,
    layout: {
      ...MARKER_LABEL_STYLE.layout,
      'text-size': 12,
      'text-radial-offset': 1.2,
      'text-optional': true,
      'icon-image': ['concat', 'poi-', ['get', 'category']],
      'icon-size': ['case', ['get', 'isFuelStop'], 1, 0.75],
      'symbol-sort-key': ['case', ['get', 'isFuelStop'], 0, 1],
      'icon-padding': 10,
    },
    paint: MARKER_LABEL_STYLE.paint,
  },
];

/** A halo for one road or day of the route; draw it under the route. */
export function createHighlightOverlay(line: Position[]): MapOverlay {
  const features: Feature[] =
    line.length >= 2
      ? [{ type: 'Feature', properties: {}, geometry: { type: 'LineString', coordinates: line } }]
      : [];
  return { id: 'route-highlight', layers: HIGHLIGHT_LAYERS, data: { type: 'FeatureCollection', features } };
}

/** Marks a `line` of one position, which `createHighlightOverlay` cannot draw. */
export function createFocusPinOverlay([position, nextPosition]: Position[]): MapOverlay {
  return createPinOverlay('route-focus', position && !nextPosition ? toLatLon(position) : null);
}

/** Shows `services` at zooms where the base map leaves them out, and marks the `fuelStops` among them. */
export function createServiceOverlay(
  services: readonly RouteService[],
  fuelStops: readonly RouteService[] = [],
): MapOverlay {
  const features = services.map((service): Feature => ({
    type: 'Feature',
    properties: {
      poiId: service.poiId,
      category: service.category,
      label: `${service.town ?? service.name}${fuelStops.includes(service) ? '\nFill up' : ''}`,
      isFuelStop: fuelStops.includes(service),
    },
    geometry: { type: 'Point', coordinates: toPosition(service) },
  }));
  return { id: 'route-services', layers: SERVICE_LAYERS, data: { type: 'FeatureCollection', features } };
}
