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
import type { LineSample } from './types';

/** In multiples of the line's width. */
const DASH_PATTERNS = {
  unsealed: [4.5, 1.5],
  fourWheelDrive: [2.3, 1.3],
  privateTrack: [4, 2, 1, 2],
  path: [1, 1.3],
} satisfies Record<string, number[]>;

const WIDTH_ZOOMS = [3, 7, 10, 12, 14, 17];
/** The legend shows each line as it is drawn at this zoom. */
const SAMPLE_ZOOM_INDEX = WIDTH_ZOOMS.indexOf(12);
/** By ROAD_RANK, the width at each of WIDTH_ZOOMS. `other` covers the ranks not listed. */
type WidthTable = Record<string, number[]> & { other: number[] };

const SEALED_WIDTHS: WidthTable = {
  highway: [0.9, 2.1, 2.6, 3.2, 5.5, 14],
  main: [0.5, 1.2, 1.7, 2.6, 5, 13],
  through: [0.3, 0.7, 1.4, 2.3, 4.2, 12],
  minor: [0.3, 0.6, 1.1, 2, 4, 12],
  link: [0.3, 0.4, 0.6, 1.1, 2.8, 8],
  street: [0.2, 0.3, 0.4, 1, 3, 10],
  other: [0.2, 0.3, 0.4, 0.5, 1.5, 5],
};
const UNSEALED_WIDTHS: WidthTable = {
  highway: [1.2, 2.4, 2.9, 3.2, 4.6, 10],
  main: [1.1, 2.2, 2.6, 3, 4.4, 10],
  through: [0.5, 1.2, 2.1, 2.6, 3.8, 8],
  minor: [0.8, 1.4, 1.7, 2.1, 3, 5.5],
  track: [0.8, 1.3, 1.2, 1.6, 2.3, 4],
  other: [0.5, 0.6, 0.8, 1, 1.6, 3.5],
};
const THROUGH_TRACK_BAND = [1.4, 2.8, 4, 5, 7, 13];
const TRACK_CASING_WIDTHS: WidthTable = {
  ...UNSEALED_WIDTHS,
  highway: THROUGH_TRACK_BAND,
  main: THROUGH_TRACK_BAND,
  through: THROUGH_TRACK_BAND,
};
const PATH_WIDTHS: WidthTable = { other: [1, 1, 1.2, 1.6, 2.1, 2.8] };
const PRIVATE_WIDTHS: WidthTable = { other: [0.5, 0.6, 0.9, 1.2, 1.7, 2.8] };
/** Added to a line's width to give its casing. */
const CASING_WIDTHS = [0.4, 1, 1.2, 1.3, 1.8, 2.4];

const IS_PRIVATE: Expression = ['has', 'isPrivate'];
const IS_FERRY = matchProperty('class', ['ferry']);
const IS_ARTERIAL = matchProperty('class', ['highway', 'main']);
export const IS_THROUGH: Expression = ['any', IS_ARTERIAL, ['has', 'isThrough']];
/** A road's class, or `through` for a minor road that is not a dead end. */
const ROAD_RANK: Expression = [
  'case',
  ['all', ['has', 'isThrough'], ['!', IS_ARTERIAL]],
  'through',
  ['get', 'class'],
];
const SORT_KEY = selectByProperty(ROAD_RANK, { highway: 5, main: 4, through: 3, minor: 2, street: 1 }, 0);

/** `isCased` decides by rank whether CASING_WIDTHS are added. */
function createWidth(
  { other, ...rankWidths }: WidthTable,
  isCased: (rank: string) => boolean = () => false,
): Expression {
  const stops = WIDTH_ZOOMS.map((zoom, index) => {
    const getWidth = (rank: string, widths: number[]): number =>
      widths[index]! + (isCased(rank) ? CASING_WIDTHS[index]! : 0);
    const cases = Object.entries(rankWidths).map(([rank, widths]) => [rank, getWidth(rank, widths)]);
    const fallback = getWidth('other', other);
    return [
      zoom,
      cases.length > 0 ? selectByProperty(ROAD_RANK, Object.fromEntries(cases), fallback) : fallback,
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
      'line-sort-key': SORT_KEY,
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
    through: palette.mainRoadCasing,
    street: palette.streetCasing,
    service: palette.streetCasing,
  };
  return [
    createRoadLayer('sealed-casing', filter, {
      'line-color': selectByProperty(ROAD_RANK, casings, palette.minorRoadCasing),
      'line-width': createWidth(SEALED_WIDTHS, () => true),
    }),
    createRoadLayer('sealed', filter, {
      'line-color': selectByProperty(
        ROAD_RANK,
        {
          highway: palette.highway,
          main: palette.mainRoad,
          through: palette.mainRoad,
          link: palette.mainRoad,
        },
        palette.minorRoad,
      ),
      'line-width': createWidth(SEALED_WIDTHS),
    }),
  ];
}

/** A through road has its dashes between solid edges. Elsewhere a pale casing keeps them legible over contours. */
function createUnsealedLayers(palette: MapPalette): StyleLayer[] {
  const filter = matchPublicSurface('unsealed');
  return [
    createRoadLayer('unsealed-edges', ['all', filter, IS_THROUGH], {
      'line-color': palette.throughRoadCasing,
      'line-width': createWidth(UNSEALED_WIDTHS, () => true),
    }),
    createRoadLayer('unsealed-casing', filter, {
      'line-color': palette.trackCasing,
      'line-opacity': ['case', IS_THROUGH, 1, 0.7],
      'line-width': createWidth(UNSEALED_WIDTHS, (rank) => !['highway', 'main', 'through'].includes(rank)),
    }),
    createRoadLayer('unsealed', filter, {
      'line-color': ['case', IS_THROUGH, palette.throughRoad, palette.unsealed],
      'line-dasharray': DASH_PATTERNS.unsealed,
      'line-width': createWidth(UNSEALED_WIDTHS),
    }),
  ];
}

function createFourWheelDriveLayers(palette: MapPalette): StyleLayer[] {
  const filter = matchPublicSurface('4wd');
  return [
    createRoadLayer('4wd-casing', filter, {
      'line-color': ['case', IS_THROUGH, palette.throughTrackCasing, palette.trackCasing],
      'line-opacity': ['case', IS_THROUGH, 1, 0.7],
      'line-width': createWidth(TRACK_CASING_WIDTHS, () => true),
    }),
    createRoadLayer('4wd', filter, {
      'line-color': selectByProperty('difficulty', { hard: palette.hardTrack }, palette.fourWheelDrive),
      'line-dasharray': DASH_PATTERNS.fourWheelDrive,
      'line-width': createWidth(UNSEALED_WIDTHS),
    }),
  ];
}

/** Bottom first. */
const SURFACE_LAYERS = [
  ['4wd', createFourWheelDriveLayers],
  ['unsealed', createUnsealedLayers],
  ['sealed', createSealedLayers],
] as const;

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
    ...SURFACE_LAYERS.flatMap(([surface, createLayers]) =>
      surfaces.includes(surface) ? createLayers(palette) : [],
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
      'line-width': createWidth(PATH_WIDTHS),
    },
  };
}

function createSample(
  color: keyof MapPalette,
  widths: number[] | undefined,
  pattern?: keyof typeof DASH_PATTERNS,
): LineSample {
  return { color, width: widths![SAMPLE_ZOOM_INDEX]!, dashes: pattern && DASH_PATTERNS[pattern] };
}

function createCasingSample(color: keyof MapPalette, widths: number[] | undefined): LineSample {
  return { color, width: widths![SAMPLE_ZOOM_INDEX]! + CASING_WIDTHS[SAMPLE_ZOOM_INDEX]! };
}

/** The strokes of each road symbol, bottom first. */
export const ROAD_SAMPLES = {
  highway: [
    createCasingSample('highwayCasing', SEALED_WIDTHS.highway),
    createSample('highway', SEALED_WIDTHS.highway),
  ],
  sealed: [
    createCasingSample('mainRoadCasing', SEALED_WIDTHS.main),
    createSample('mainRoad', SEALED_WIDTHS.main),
  ],
  minorRoad: [
    createCasingSample('minorRoadCasing', SEALED_WIDTHS.minor),
    createSample('minorRoad', SEALED_WIDTHS.minor),
  ],
  throughRoad: [
    createCasingSample('throughRoadCasing', UNSEALED_WIDTHS.through),
    createSample('trackCasing', UNSEALED_WIDTHS.through),
    createSample('throughRoad', UNSEALED_WIDTHS.through, 'unsealed'),
  ],
  unsealed: [createSample('unsealed', UNSEALED_WIDTHS.minor, 'unsealed')],
  throughTrack: [
    createCasingSample('throughTrackCasing', THROUGH_TRACK_BAND),
    createSample('fourWheelDrive', UNSEALED_WIDTHS.through, 'fourWheelDrive'),
  ],
  '4wd': [createSample('fourWheelDrive', UNSEALED_WIDTHS.track, 'fourWheelDrive')],
  hardTrack: [createSample('hardTrack', UNSEALED_WIDTHS.track, 'fourWheelDrive')],
  privateTrack: [createSample('privateTrack', PRIVATE_WIDTHS.other, 'privateTrack')],
  path: [createSample('path', PATH_WIDTHS.other, 'path')],
} satisfies Record<string, LineSample[]>;
