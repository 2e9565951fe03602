import { AREA_SAMPLES } from '@saltbush/core/map-style/ground-layers';
import { OVERLAY_COLORS, SYMBOL_COLORS } from '@saltbush/core/map-style/marker-colors';
import type { MapPalette } from '@saltbush/core/map-style/palette';
import { ROAD_SAMPLES } from '@saltbush/core/map-style/road-layers';
import type { LineSample } from '@saltbush/core/map-style/types';
import type { ReactElement } from 'react';
import Svg, { Path, type PathProps, Rect } from 'react-native-svg';
import { RADII } from '../../lib/theme/tokens';

export const SYMBOL_WIDTH = 48;
const SYMBOL_HEIGHT = 32;
const LINE = 'M5 21C18 21 30 11 43 11';
const AREA = 'M8 17C7 8 19 5 27 8S43 9 40 18 26 24 20 26 9 24 8 17Z';
const END_DOTS = 'M4 21a3 3 0 1 0 6 0 3 3 0 1 0-6 0M38 11a3 3 0 1 0 6 0 3 3 0 1 0-6 0';

function drawStroke(palette: MapPalette, { color, width, dashes }: LineSample): PathProps {
  return {
    d: LINE,
    stroke: palette[color],
    strokeWidth: width,
    strokeDasharray: dashes?.map((length) => length * width),
  };
}

function drawRoad(palette: MapPalette, name: keyof typeof ROAD_SAMPLES): PathProps[] {
  return ROAD_SAMPLES[name].map((sample) => drawStroke(palette, sample));
}

function drawMark(pathData: string, fill: string): PathProps {
  return { d: pathData, fill, stroke: OVERLAY_COLORS.ring };
}

function drawOverlayLine(color: string, casingColor: string, strokeDasharray?: number[]): PathProps[] {
  return [
    { d: LINE, stroke: casingColor, strokeWidth: 7, strokeLinecap: 'round' },
    { d: LINE, stroke: color, strokeWidth: 4, strokeLinecap: 'round', strokeDasharray },
  ];
}

const COMPOSED_SYMBOLS = {
  mediumRating: (palette) => [
    ...drawRoad(palette, '4wd'),
    drawMark('M19.5 11.5h9v9h-9Z', SYMBOL_COLORS.mediumRating),
  ],
  hardRating: (palette) => [
    ...drawRoad(palette, 'hardTrack'),
    drawMark('M24 9l7 7-7 7-7-7Z', SYMBOL_COLORS.ink),
  ],
  distance: (palette) => [...drawRoad(palette, 'throughRoad'), drawMark(END_DOTS, palette.distanceLabel)],
  peak: () => [drawMark('M24 10l6 11H18Z', SYMBOL_COLORS.peak)],
  contour: ({ contour }) =>
    [-5, 0, 5].map((offset) => ({
      d: LINE,
      stroke: contour,
      strokeWidth: offset === 0 ? 1.4 : 0.6,
      transform: `translate(0 ${offset})`,
    })),
  route: () => drawOverlayLine(OVERLAY_COLORS.route, OVERLAY_COLORS.routeCasing),
  unrouted: () => drawOverlayLine(OVERLAY_COLORS.unrouted, OVERLAY_COLORS.ring, [0.1, 7]),
  recording: () => drawOverlayLine(OVERLAY_COLORS.recording, OVERLAY_COLORS.ring),
  highlight: () => drawOverlayLine(OVERLAY_COLORS.highlight, OVERLAY_COLORS.label),
} satisfies Record<string, (palette: MapPalette) => PathProps[]>;

export type MapSymbolName =
  keyof typeof ROAD_SAMPLES | keyof typeof AREA_SAMPLES | keyof typeof COMPOSED_SYMBOLS;

function isKeyOf<Table extends object>(table: Table, key: PropertyKey): key is keyof Table {
  return key in table;
}

function listPaths(name: MapSymbolName, palette: MapPalette): PathProps[] {
  if (isKeyOf(ROAD_SAMPLES, name)) return drawRoad(palette, name);
  if (isKeyOf(COMPOSED_SYMBOLS, name)) return COMPOSED_SYMBOLS[name](palette);
  const { fill, outline } = AREA_SAMPLES[name];
  return [{ ...drawStroke(palette, outline), d: AREA, fill: palette[fill] }];
}

/** A line or area as the map draws it, on a patch of the map's ground. */
export function MapSymbol({
  name,
  palette,
  scale = 1,
}: {
  name: MapSymbolName;
  palette: MapPalette;
  scale?: number;
}): ReactElement {
  return (
    <Svg
      width={SYMBOL_WIDTH * scale}
      height={SYMBOL_HEIGHT * scale}
      viewBox={`0 0 ${SYMBOL_WIDTH} ${SYMBOL_HEIGHT}`}
      aria-hidden
    >
      <Rect width={SYMBOL_WIDTH} height={SYMBOL_HEIGHT} rx={RADII.tile / scale} fill={palette.land} />
      {listPaths(name, palette).map((path, index) => (
        <Path key={index} fill="none" {...path} />
      ))}
    </Svg>
  );
}
