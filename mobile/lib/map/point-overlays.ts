import type { LatLon } from '@saltbush/core/api/common';
import { toPosition } from '@saltbush/core/geo/distance';
import { getMetresPerPixel } from '@saltbush/core/geo/mercator';
import { OVERLAY_COLORS } from '@saltbush/core/map-style/marker-colors';
import { MAP_FONTS, type MapOverlay, type OverlayLayer } from '@saltbush/core/map-style/types';

const REFERENCE_ZOOM = 20;

/** An arrowhead that points right. It is a glyph because downloads from earlier releases have no sprite for it. */
export const ARROW_LAYOUT: Extract<OverlayLayer, { type: 'symbol' }>['layout'] = {
  'text-field': '›',
  'text-font': [MAP_FONTS.bold],
  'text-offset': [0, -0.09],
  'text-keep-upright': false,
  'text-allow-overlap': true,
  'text-ignore-placement': true,
};

const POSITION_LAYERS: OverlayLayer[] = [
  {
    id: 'position-accuracy',
    type: 'circle',
    paint: {
      // Doubling at each zoom level keeps the radius constant on the ground.
      'circle-radius': [
        'interpolate',
        ['exponential', 2],
        ['zoom'],
        0,
        0,
        REFERENCE_ZOOM,
        ['get', 'referenceRadiusPx'],
      ],
      'circle-color': ['get', 'color'],
      'circle-opacity': 0.14,
      'circle-stroke-color': ['get', 'color'],
      'circle-stroke-opacity': 0.4,
      'circle-stroke-width': 1,
    },
  },
  {
    id: 'position-heading',
    type: 'symbol',
    filter: ['has', 'headingDeg'],
    layout: {
      'icon-image': 'heading-cone',
      'icon-rotate': ['get', 'headingDeg'],
      'icon-rotation-alignment': 'map',
      'icon-allow-overlap': true,
      'icon-ignore-placement': true,
    },
  },
  {
    id: 'position-dot',
    type: 'circle',
    paint: {
      'circle-radius': ['case', ['has', 'hasArrow'], 16, 8],
      'circle-color': ['get', 'color'],
      'circle-stroke-color': OVERLAY_COLORS.ring,
      'circle-stroke-width': 3,
    },
  },
  {
    id: 'position-arrow',
    type: 'symbol',
    filter: ['has', 'hasArrow'],
    layout: {
      ...ARROW_LAYOUT,
      'text-size': 44,
      'text-rotate': ['-', ['get', 'headingDeg'], 90],
      'text-rotation-alignment': 'map',
    },
    paint: { 'text-color': OVERLAY_COLORS.ring },
  },
];

function createPointOverlay(
  id: string,
  layers: OverlayLayer[],
  point: LatLon | null,
  properties: object = {},
): MapOverlay {
  return {
    id,
    layers,
    data: {
      type: 'FeatureCollection',
      features: point
        ? [{ type: 'Feature', properties, geometry: { type: 'Point', coordinates: toPosition(point) } }]
        : [],
    },
  };
}

/** The position dot with its accuracy circle and heading cone. A stale fix is grey and has no cone or arrow. */
export function createPositionOverlay(
  fix: (LatLon & { accuracyM: number; headingDeg: number | null }) | null,
  isStale: boolean,
  hasArrow = false,
): MapOverlay {
  return createPointOverlay('position', POSITION_LAYERS, fix, {
    color: isStale ? OVERLAY_COLORS.unrouted : OVERLAY_COLORS.position,
    referenceRadiusPx: fix ? fix.accuracyM / getMetresPerPixel(fix.lat, REFERENCE_ZOOM) : 0,
    ...(fix &&
      fix.headingDeg !== null &&
      !isStale && { headingDeg: fix.headingDeg, ...(hasArrow && { hasArrow }) }),
  });
}

export function createPinOverlay(id: string, point: LatLon | null): MapOverlay {
  const layout = {
    'icon-image': 'pin',
    'icon-anchor': 'bottom',
    'icon-allow-overlap': true,
    'icon-ignore-placement': true,
  } as const;
  return createPointOverlay(id, [{ id, type: 'symbol', layout }], point);
}
