import { createLabelPaint, type Expression, interpolateByZoom, type StyleLayer } from './expressions';
import type { MapPalette } from './palette';
import { type ColorScheme, MAP_FONTS } from './types';

const IS_INDEX_CONTOUR: Expression = ['==', ['get', 'isIndex'], true];

export function createTintLayer(colorScheme: ColorScheme): StyleLayer {
  return {
    id: 'tint',
    type: 'raster',
    source: 'tint',
    paint: colorScheme === 'dark' ? { 'raster-brightness-max': 0.26, 'raster-saturation': 0.25 } : {},
  };
}

/** `emphasis` scales the opacity of the hillshade and contours; 1 is the touring map's. */
export function createReliefLayers(
  palette: MapPalette,
  colorScheme: ColorScheme,
  emphasis: number,
): StyleLayer[] {
  const selectByRank = (index: number, other: number): Expression => ['case', IS_INDEX_CONTOUR, index, other];
  const shadeOpacity = (colorScheme === 'dark' ? 0.8 : 0.48) * emphasis;
  return [
    {
      id: 'hillshade',
      type: 'raster',
      source: 'hillshade',
      paint: {
        'raster-opacity': interpolateByZoom({
          5: 0,
          7: shadeOpacity * 0.8,
          9: shadeOpacity,
          12: shadeOpacity,
          15: shadeOpacity * 0.5,
        }),
        'raster-brightness-max': colorScheme === 'dark' ? 0.36 : 1,
      },
    },
    {
      id: 'contours',
      type: 'line',
      source: 'contours',
      'source-layer': 'contours',
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': palette.contour,
        'line-width': interpolateByZoom({ 9: selectByRank(1, 0.6), 14: selectByRank(1.3, 0.7) }),
        'line-opacity': interpolateByZoom({
          9: selectByRank(0.55 * emphasis, 0.36 * emphasis),
          14: selectByRank(0.65 * emphasis, 0.45 * emphasis),
        }),
      },
    },
  ];
}

export function createContourLabelLayer(palette: MapPalette): StyleLayer {
  return {
    id: 'contour-labels',
    type: 'symbol',
    source: 'contours',
    'source-layer': 'contours',
    filter: IS_INDEX_CONTOUR,
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 320,
      'text-field': ['to-string', ['get', 'elevationM']],
      'text-font': [MAP_FONTS.italic],
      'text-size': interpolateByZoom({ 9: 10, 14: 11.5 }),
      'text-max-angle': 35,
      'text-padding': 14,
    },
    paint: {
      ...createLabelPaint(palette, palette.landformLabel),
      'text-halo-width': 1,
      'text-opacity': 0.85,
    },
  };
}
