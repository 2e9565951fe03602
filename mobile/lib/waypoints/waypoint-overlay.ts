import type { Waypoint } from '@saltbush/core/api/waypoints';
import { toPosition } from '@saltbush/core/geo/distance';
import { MAP_FONTS, type MapOverlay, type OverlayLayer } from '@saltbush/core/map-style/types';

const WAYPOINT_LAYERS: OverlayLayer[] = [
  {
    id: 'waypoints',
    type: 'symbol',
    layout: {
      // A sprite sheet downloaded by release 1.0 has only the plain image.
      'icon-image': ['coalesce', ['image', ['get', 'image']], ['image', 'waypoint']],
      'icon-size': ['interpolate', ['linear'], ['zoom'], 4, 0.6, 9, 1],
      'icon-allow-overlap': true,
      'text-field': ['step', ['zoom'], '', 8, ['get', 'name']],
      'text-font': [MAP_FONTS.bold],
      'text-size': 13,
      'text-anchor': 'top',
      'text-offset': [0, 1.2],
      'text-optional': true,
    },
    paint: { 'text-halo-width': 1.6 },
  },
];

export function createWaypointOverlay(
  waypoints: readonly Pick<Waypoint, 'id' | 'name' | 'type' | 'lat' | 'lon'>[],
): MapOverlay {
  return {
    id: 'waypoints',
    layers: WAYPOINT_LAYERS,
    data: {
      type: 'FeatureCollection',
      features: waypoints.map((waypoint) => ({
        type: 'Feature',
        properties: {
          waypointId: waypoint.id,
          name: waypoint.name,
          image: waypoint.type === 'other' ? 'waypoint' : `waypoint-${waypoint.type}`,
        },
        geometry: { type: 'Point', coordinates: toPosition(waypoint) },
      })),
    },
  };
}
