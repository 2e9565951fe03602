import type { Position } from '@saltbush/core/api/common';
import { OVERLAY_COLORS } from '@saltbush/core/map-style/marker-colors';
import type { MapOverlay, OverlayLayer } from '@saltbush/core/map-style/types';

const LINE_LAYOUT = { 'line-cap': 'round', 'line-join': 'round' } as const;
/** `dimmed` is the rest of a trip while one day or line is chosen. */
const TRACK_STYLES = {
  recorded: { color: OVERLAY_COLORS.recording, width: 5 },
  line: { color: OVERLAY_COLORS.line, width: 4 },
  dimmed: { color: OVERLAY_COLORS.unrouted, width: 2.5 },
};
type TrackStyle = keyof typeof TRACK_STYLES;
/** Renderers compare layers by identity, so each overlay id keeps one array, and therefore one style. */
const layersByOverlayId = new Map<string, OverlayLayer[]>();

function getTrackLayers(id: string, style: TrackStyle): OverlayLayer[] {
  const { color, width } = TRACK_STYLES[style];
  const layers = layersByOverlayId.get(id) ?? [
    {
      id: `${id}-casing`,
      type: 'line',
      layout: { 'line-join': 'round' },
      paint: { 'line-color': OVERLAY_COLORS.ring, 'line-width': 2 * width },
    },
    {
      id: `${id}-line`,
      type: 'line',
      layout: LINE_LAYOUT,
      paint: { 'line-color': color, 'line-width': width },
    },
  ];
  layersByOverlayId.set(id, layers);
  return layers;
}

/** Draws `lines` in layers `<id>-casing` and `<id>-line`. */
export function createTrackOverlay(
  id: string,
  lines: Position[][],
  style: TrackStyle = 'recorded',
): MapOverlay {
  return {
    id,
    layers: getTrackLayers(id, style),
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

/** One day or one named line of a trip. */
export interface TrackHighlight {
  lines: Position[][];
  isRecorded: boolean;
}

/** A trip's lines to follow under its recorded lines. With a `highlight`, everything else is dimmed. */
export function createTripTrackOverlays(
  id: string,
  recordedLines: Position[][],
  linesToFollow: Position[][],
  highlight: TrackHighlight | null,
): MapOverlay[] {
  const selectLines = (lines: Position[][], isRecorded: boolean): Position[][] =>
    !highlight ? lines : highlight.isRecorded === isRecorded ? highlight.lines : [];
  return [
    createTrackOverlay(`${id}-dimmed`, highlight ? [...linesToFollow, ...recordedLines] : [], 'dimmed'),
    createTrackOverlay(`${id}-lines`, selectLines(linesToFollow, false), 'line'),
    createTrackOverlay(`${id}-track`, selectLines(recordedLines, true)),
  ];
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
