import type { Position } from '../api/common';
import { TOURING_PALETTES } from './palette';
import type { ColorScheme, MapStyle } from './types';

const GRATICULE_BBOX = [90, -60, 180, 20] as const;
const GRATICULE_STEP_DEG = 5;

function listGraticuleLines(): Position[][] {
  const [west, south, east, north] = GRATICULE_BBOX;
  const lines: Position[][] = [];
  for (let lon: number = west; lon <= east; lon += GRATICULE_STEP_DEG)
    lines.push([south, north].map((lat) => [lon, lat]));
  for (let lat: number = south; lat <= north; lat += GRATICULE_STEP_DEG)
    lines.push([west, east].map((lon) => [lon, lat]));
  return lines;
}

/** A background and a graticule, for when there are no tiles. It keeps the glyphs and sprite of `style` for overlays. */
export function createEmptyStyle(style: MapStyle, colorScheme: ColorScheme): MapStyle {
  const { land, waterLine } = TOURING_PALETTES[colorScheme];
  return {
    ...style,
    sources: {
      graticule: { type: 'geojson', data: { type: 'MultiLineString', coordinates: listGraticuleLines() } },
    },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': land } },
      {
        id: 'graticule',
        type: 'line',
        source: 'graticule',
        paint: { 'line-color': waterLine, 'line-opacity': 0.3 },
      },
    ],
  };
}
