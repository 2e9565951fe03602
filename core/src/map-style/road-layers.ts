import type { LineLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Surface } from '../api/enums';
import {
  type Expression,
  interpolateByZoom,
  matchProperty,
  selectBaseLayer,
  selectByProperty,
  type StyleLayer,
} from './expressions';
import type { MapPalette } from './palette';

/** In multiples of the line's width. */
export const DASH_PATTERNS = {
  unsealed: [4.5, 1.5],
  fourWheelDrive: [2.3, 1.3],
  privateTrack: [4, 2, 1, 2],
  path: [1, 1.3],
} satisfies Record<string, number[]>;

const WIDTH_ZOOMS = [3, 7, 10, 12, 14, 17];
/** By road class, the width at each of WIDTH_ZOOMS. `other` covers the classes not listed. */
type WidthTable = Record<string, number[]> & { other: number[] };

const SEALED_WIDTHS: WidthTable = {
  highway: [0.7, 1.7, 2.4, 3.2, 5.5, 14],
  main: [0.4, 1, 1.6, 2.6, 5, 13],
  minor: [0.3, 0.9, 1.4, 2.3, 4.2, 12],
  link: [0.3, 0.4, 0.6, 1.1, 2.8, 8],
  street: [0.2, 0.3, 0.4, 1, 3, 10],
  other: [0.2, 0.3, 0.4, 0.5, 1.5, 5],
};
const UNSEALED_WIDTHS: WidthTable = {
  highway: [1.2, 2.5, 3, 3.4, 4.2, 7],
  main: [1.2, 2.4, 2.8, 3.2, 4, 7],
  minor: [1, 1.9, 2.4, 2.7, 3.5, 6],
  track: [1, 1.7, 1.5, 1.9, 2.7, 4.5],
  other: [0.5, 0.6, 0.8, 1.1, 1.8, 3.5],
};
const PRIVATE_WIDTHS: WidthTable = { other: [0.5, 0.6, 0.8, 1, 1.5, 2.5] };
/** Added to a line's width to give its casing. */
const CASING_WIDTHS = [0.4, 1, 1.2, 1.3, 1.8, 2.4];

const IS_PRIVATE: Expression = ['has', 'isPrivate'];
const IS_FERRY = matchProperty('class', ['ferry']);
const CLASS_RANK = selectByProperty('class', { highway: 4, main: 3, minor: 2, street: 1 }, 0);

function createWidth({ other, ...classWidths }: WidthTable, isCasing = false): Expression {
  const stops = WIDTH_ZOOMS.map((zoom, index) => {
    const getWidth = (widths: number[]): number => widths[index]! + (isCasing ? CASING_WIDTHS[index]! : 0);
    const cases = Object.entries(classWidths).map(([roadClass, widths]) => [roadClass, getWidth(widths)]);
    return [
      zoom,
      cases.length > 0
        ? selectByProperty('class', Object.fromEntries(cases), getWidth(other))
        : getWidth(other),
    ];
  });
  return interpolateByZoom(Object.fromEntries(stops));
}

function createRoadLayer(
  id: string,
  filter: Expression,
  paint: NonNullable<LineLayerSpecification['paint']>,
): StyleLayer {
  return {
    id: `roads-${id}`,
    type: 'line',
    ...selectBaseLayer('roads'),
    filter,
    layout: {
      'line-join': 'round',
      'line-cap': paint['line-dasharray'] ? 'butt' : 'round',
      'line-sort-key': CLASS_RANK,
    },
    paint,
  };
}

function matchPublicSurface(surface: Surface): Expression {
  return ['all', matchProperty('surface', [surface]), ['!', IS_PRIVATE], ['!', IS_FERRY]];
}

function createSealedLayers(palette: MapPalette): StyleLayer[] {
  const filter = matchPublicSurface('sealed');
  const casings = {
    highway: palette.highwayCasing,
    main: palette.mainRoadCasing,
    street: palette.streetCasing,
    service: palette.streetCasing,
  };
  return [
    createRoadLayer('sealed-casing', filter, {
      'line-color': selectByProperty('class', casings, palette.minorRoadCasing),
      'line-width': createWidth(SEALED_WIDTHS, true),
    }),
    createRoadLayer('sealed', filter, {
      'line-color': selectByProperty(
        'class',
        { highway: palette.highway, main: palette.mainRoad, link: palette.mainRoad },
        palette.minorRoad,
      ),
      'line-width': createWidth(SEALED_WIDTHS),
    }),
  ];
}

/** The solid casing keeps the dashes legible over contours and imagery. */
function createDashedLayers(palette: MapPalette, surface: Surface): StyleLayer[] {
  const filter = matchPublicSurface(surface);
  const symbol = surface === '4wd' ? 'fourWheelDrive' : 'unsealed';
  return [
    createRoadLayer(`${surface}-casing`, filter, {
      'line-color': palette.trackCasing,
      'line-opacity': 0.8,
      'line-width': createWidth(UNSEALED_WIDTHS, true),
    }),
    createRoadLayer(surface, filter, {
      'line-color': palette[symbol],
      'line-dasharray': DASH_PATTERNS[symbol],
      'line-width': createWidth(UNSEALED_WIDTHS),
    }),
  ];
}

export function createRoadLayers(palette: MapPalette, surfaces: readonly Surface[]): StyleLayer[] {
  return [
    createRoadLayer('ferry', IS_FERRY, {
      'line-color': palette.waterLabel,
      'line-dasharray': [3, 3],
      'line-width': 1.2,
    }),
    createRoadLayer('private', ['all', IS_PRIVATE, matchProperty('surface', surfaces)], {
      'line-color': palette.privateTrack,
      'line-dasharray': DASH_PATTERNS.privateTrack,
      'line-width': createWidth(PRIVATE_WIDTHS),
    }),
    ...(['4wd', 'unsealed', 'sealed'] as const)
      .filter((surface) => surfaces.includes(surface))
      .flatMap((surface) =>
        surface === 'sealed' ? createSealedLayers(palette) : createDashedLayers(palette, surface),
      ),
  ];
}

export function createPathLayer(palette: MapPalette): StyleLayer {
  return {
    id: 'paths',
    type: 'line',
    ...selectBaseLayer('paths'),
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': palette.path,
      'line-dasharray': DASH_PATTERNS.path,
      'line-width': interpolateByZoom({ 9: 1, 12: 1.6, 16: 2.6 }),
    },
  };
}
