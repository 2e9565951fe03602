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

/** Land tenures differ in outline as well as tint, because they determine the rules for dogs, camping and permits. */
export const AREA_SAMPLES = {
  national_park: { fill: 'nationalPark', outline: { color: 'parkLine', width: 2 } },
  reserve: { fill: 'reserve', outline: { color: 'parkLine', width: 0.9 } },
  state_forest: { fill: 'stateForest', outline: { color: 'stateForestLine', width: 1.6, dashes: [5, 2] } },
  aboriginal_land: {
    fill: 'aboriginalLand',
    outline: { color: 'aboriginalLandLine', width: 2, dashes: [1, 1.2] },
  },
  water: { fill: 'water', outline: { color: 'waterLine', width: 1 } },
  salt_lake: { fill: 'saltLake', outline: { color: 'waterLine', width: 1.1, dashes: [4, 2.5] } },
} satisfies Record<string, { fill: keyof MapPalette; outline: LineSample }>;

const TENURE_KINDS = ['reserve', 'state_forest', 'national_park', 'aboriginal_land'] as const;

/** Large polygons arrive in pieces, and antialiasing would draw the cuts between them. */
function createFillLayer(
  id: string,
  sourceLayer: string,
  color: string | Expression,
  kinds?: string[],
): StyleLayer {
  return {
    id,
    type: 'fill',
    ...selectBaseLayer(sourceLayer),
    ...(kinds && { filter: matchProperty('kind', kinds) }),
    paint: { 'fill-color': color, 'fill-antialias': false },
  };
}

function createTenureOutlineLayer(palette: MapPalette, kind: (typeof TENURE_KINDS)[number]): StyleLayer {
  const { color, width, dashes }: LineSample = AREA_SAMPLES[kind].outline;
  return {
    id: `${kind.replace('_', '-')}-outlines`,
    type: 'line',
    ...selectBaseLayer('outlines'),
    minzoom: 5,
    filter: matchProperty('kind', [kind]),
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': palette[color],
      'line-opacity': 0.55,
      'line-width': interpolateByZoom({ 5: width * 0.4, 12: width, 14: width * 1.5 }),
      ...(dashes && { 'line-dasharray': dashes }),
    },
  };
}

/** The layers below the hillshade. */
export function createLandLayers(palette: MapPalette): StyleLayer[] {
  const { forest, wetland, sand } = palette;
  return [
    createFillLayer('urban', 'landcover', palette.urban, ['urban']),
    createFillLayer('town-parks', 'landcover', palette.townPark, ['park']),
    createFillLayer('reserves', 'parks', palette.reserve, ['reserve']),
    createFillLayer('state-forests', 'parks', palette.stateForest, ['state_forest']),
    createFillLayer('national-parks', 'parks', palette.nationalPark, ['national_park']),
    createFillLayer('aboriginal-land', 'parks', palette.aboriginalLand, ['aboriginal_land']),
    createFillLayer('landcover', 'landcover', selectByProperty('kind', { wetland, sand }, forest), [
      'forest',
      'wetland',
      'sand',
    ]),
    ...TENURE_KINDS.map((kind) => createTenureOutlineLayer(palette, kind)),
  ];
}

export function createWaterLayers(palette: MapPalette): StyleLayer[] {
  const selectWidth = (river: number, other: number): Expression =>
    selectByProperty('kind', { river }, other);
  return [
    {
      id: 'waterways',
      type: 'line',
      ...selectBaseLayer('waterways'),
      layout: { 'line-join': 'round', 'line-cap': 'round' },
      paint: {
        'line-color': palette.waterLine,
        'line-width': interpolateByZoom({
          4: 0.5,
          8: selectWidth(1, 0.5),
          12: selectWidth(2, 0.9),
          16: selectWidth(4, 2),
        }),
      },
    },
    createFillLayer('salt-lakes', 'water', palette.saltLake, ['salt_lake']),
    createFillLayer('lakes', 'water', palette.water, ['water']),
    createFillLayer('ocean', 'ocean', palette.ocean),
    createFillLayer('foreign-land', 'foreign_land', palette.foreignLand),
    {
      id: 'shorelines',
      type: 'line',
      ...selectBaseLayer('outlines'),
      filter: matchProperty('kind', ['ocean', 'water']),
      layout: { 'line-join': 'round' },
      paint: { 'line-color': palette.waterLine, 'line-width': interpolateByZoom({ 3: 0.6, 14: 1 }) },
    },
    {
      id: 'salt-lake-outlines',
      type: 'line',
      ...selectBaseLayer('outlines'),
      filter: matchProperty('kind', ['salt_lake']),
      paint: {
        'line-color': palette.waterLine,
        'line-width': interpolateByZoom({ 3: 0.5, 10: 1.1 }),
        'line-dasharray': AREA_SAMPLES.salt_lake.outline.dashes,
      },
    },
  ];
}

/** Lines that are not roads: state borders, runways and railways. */
export function createReferenceLineLayers(palette: MapPalette): StyleLayer[] {
  return [
    {
      id: 'border-bands',
      type: 'line',
      ...selectBaseLayer('borders'),
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': palette.border,
        'line-opacity': 0.18,
        'line-width': interpolateByZoom({ 3: 2.5, 12: 8 }),
      },
    },
    {
      id: 'borders',
      type: 'line',
      ...selectBaseLayer('borders'),
      paint: {
        'line-color': palette.border,
        'line-width': interpolateByZoom({ 3: 0.7, 12: 1.2 }),
        'line-dasharray': [7, 2, 1.5, 2],
      },
    },
    {
      id: 'runways',
      type: 'line',
      ...selectBaseLayer('runways'),
      paint: {
        'line-color': palette.railway,
        'line-opacity': 0.55,
        'line-width': interpolateByZoom({ 10: 2, 13: 6, 16: 30 }),
      },
    },
    {
      id: 'railways',
      type: 'line',
      ...selectBaseLayer('railways'),
      paint: { 'line-color': palette.railway, 'line-width': interpolateByZoom({ 6: 0.6, 14: 1.3 }) },
    },
    {
      id: 'railway-ties',
      type: 'line',
      ...selectBaseLayer('railways'),
      minzoom: 7,
      paint: {
        'line-color': palette.railway,
        'line-width': interpolateByZoom({ 7: 3.5, 14: 6 }),
        'line-dasharray': [0.2, 3],
      },
    },
  ];
}
