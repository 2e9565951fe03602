import type { Position } from '@saltbush/core/api/common';
import { OVERLAY_COLORS } from '@saltbush/core/map-style/marker-colors';
import type { MapOverlay, OverlayLayer } from '@saltbush/core/map-style/types';

const LINE_LAYOUT = { 'line-cap': 'round', 'line-join': 'round' } as const;
/** Renderers compare layers by identity, so each overlay id keeps one array. */
const layersByOverlayId = new Map<string, OverlayLayer[]>();

function getTrackLayers(id: string): OverlayLayer[] {
  const layers = layersByOverlayId.get(id) ?? [
    {
      id: `${id}-casing`,
      type: 'line',
      layout: { 'line-join': 'round' },
      paint: { 'line-color': OVERLAY_COLORS.ring, 'line-width': 10 },
    },
    {
      id: `${id}-line`,
      type: 'line',
      layout: LINE_LAYOUT,
      paint: { 'line-color': OVERLAY_COLORS.recording, 'line-width': 5 },
    },
  ];
  layersByOverlayId.set(id, layers);
  return layers;
}

/** Recorded lines, in layers `<id>-casing` and `<id>-line`. */
export function createTrackOverlay(id: string, lines: Position[][]): MapOverlay {
  return {
    id,
    layers: getTrackLayers(id),
    data: {
      type: 'FeatureCollection',
      features: lines
        .filter((line) => line.length > 1)
        .map((coordinates) => ({
          type: 'Feature',
          properties: {},
          geometry: { type: 'LineString', coordinates },
        })),
    },
  };
}

const END_LAYERS: OverlayLayer[] = [
  {
    id: 'track-ends',
    type: 'circle',
    paint: {
      'circle-radius': 5.5,
      'circle-stroke-width': 3,
      'circle-color': ['case', ['get', 'isStart'], OVERLAY_COLORS.ring, OVERLAY_COLORS.label],
      'circle-stroke-color': ['case', ['get', 'isStart'], OVERLAY_COLORS.recording, OVERLAY_COLORS.ring],
    },
  },
];

/** A ring where the first line starts, and a dark dot where the last one ends. */
export function createTrackEndsOverlay(lines: Position[][]): MapOverlay {
  return {
    id: 'track-ends',
    layers: END_LAYERS,
    data: {
      type: 'FeatureCollection',
      features: [lines[0]?.[0], lines.at(-1)?.at(-1)]
        .filter((position) => position !== undefined)
        .map((coordinates, index) => ({
          type: 'Feature',
          properties: { isStart: index === 0 },
          geometry: { type: 'Point', coordinates },
        })),
    },
  };
}
