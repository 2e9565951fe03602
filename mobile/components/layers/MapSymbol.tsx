import type { MapPalette } from '@saltbush/core/map-style/palette';
import { DASH_PATTERNS } from '@saltbush/core/map-style/road-layers';
import type { ReactElement } from 'react';
import Svg, { Path, type PathProps, Rect } from 'react-native-svg';
import { RADII } from '../../lib/theme/tokens';

export const SYMBOL_WIDTH = 48;
const SYMBOL_HEIGHT = 32;
const LINE = 'M5 21C18 21 26 11 43 11';
const AREA = 'M8 17C7 8 19 5 27 8S43 9 40 18 26 24 20 26 9 24 8 17Z';

function drawCasedLine(color: string, casingColor: string, width: number): PathProps[] {
  return [
    { d: LINE, stroke: casingColor, strokeWidth: width + 1.8 },
    { d: LINE, stroke: color, strokeWidth: width },
  ];
}

function drawDashedLine(palette: MapPalette, name: keyof typeof DASH_PATTERNS, width: number): PathProps[] {
  const strokeDasharray = DASH_PATTERNS[name].map((length) => length * width);
  return [{ d: LINE, stroke: palette[name], strokeWidth: width, strokeDasharray }];
}

const SYMBOLS = {
  highway: (palette) => drawCasedLine(palette.highway, palette.highwayCasing, 3.5),
  sealed: (palette) => drawCasedLine(palette.mainRoad, palette.mainRoadCasing, 2.8),
  minorRoad: (palette) => drawCasedLine(palette.minorRoad, palette.minorRoadCasing, 2.4),
  unsealed: (palette) => drawDashedLine(palette, 'unsealed', 2.4),
  '4wd': (palette) => drawDashedLine(palette, 'fourWheelDrive', 2),
  privateTrack: (palette) => drawDashedLine(palette, 'privateTrack', 1.5),
  path: (palette) => drawDashedLine(palette, 'path', 2),
  contour: ({ contour }) =>
    [-5, 0, 5].map((offset) => ({
      d: LINE,
      stroke: contour,
      strokeWidth: offset === 0 ? 1.4 : 0.6,
      transform: `translate(0 ${offset})`,
    })),
  park: (palette) => [{ d: AREA, fill: palette.nationalPark, stroke: palette.parkLine }],
  water: (palette) => [{ d: AREA, fill: palette.water, stroke: palette.waterLine }],
  saltLake: (palette) => [
    { d: AREA, fill: palette.saltLake, stroke: palette.waterLine, strokeDasharray: [4, 2.5] },
  ],
} satisfies Record<string, (palette: MapPalette) => PathProps[]>;

export type MapSymbolName = keyof typeof SYMBOLS;

/** A line or area as the map draws it, on a patch of the map's ground. */
export function MapSymbol({ name, palette }: { name: MapSymbolName; palette: MapPalette }): ReactElement {
  return (
    <Svg width={SYMBOL_WIDTH} height={SYMBOL_HEIGHT} aria-hidden>
      <Rect width={SYMBOL_WIDTH} height={SYMBOL_HEIGHT} rx={RADII.tile} fill={palette.land} />
      {SYMBOLS[name](palette).map((path, index) => (
        <Path key={index} fill="none" {...path} />
      ))}
    </Svg>
  );
}
