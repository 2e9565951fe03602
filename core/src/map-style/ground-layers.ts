import {
  type Expression,
  interpolateByZoom,
  matchProperty,
  selectBaseLayer,
  selectByProperty,
  type StyleLayer,
} from './expressions';
import type { MapPalette } from './palette';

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

/** What lies under the hillshade. */
export function createLandLayers(palette: MapPalette): StyleLayer[] {
  const { forest, wetland, sand } = palette;
  return [
    createFillLayer('urban', 'landcover', palette.urban, ['urban']),
    createFillLayer('town-parks', 'landcover', palette.townPark, ['park']),
    createFillLayer('reserves', 'parks', palette.reserve, ['reserve']),
    createFillLayer('national-parks', 'parks', palette.nationalPark, ['national_park']),
    createFillLayer('landcover', 'landcover', selectByProperty('kind', { wetland, sand }, forest), [
      'forest',
      'wetland',
      'sand',
    ]),
    {
      id: 'park-outlines',
      type: 'line',
      ...selectBaseLayer('outlines'),
      minzoom: 5,
      filter: matchProperty('kind', ['national_park', 'reserve']),
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': palette.parkLine,
        'line-opacity': 0.5,
        'line-width': interpolateByZoom({ 5: 0.5, 10: 1.2, 14: 3 }),
      },
    },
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
        'line-dasharray': [4, 2.5],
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
