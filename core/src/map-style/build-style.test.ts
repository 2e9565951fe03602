import { validate as validateMapboxStyle } from '@mapbox/mapbox-gl-style-spec';
import { Color, validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { describe, expect, it } from 'vitest';
import { poiCategorySchema, surfaceSchema } from '../api/enums';
import { INCLUDED_PRODUCTS } from '../api/products';
import { buildMapStyle } from './build-style';
import { createEmptyStyle } from './empty-style';
import { EXPLORER_PALETTES, TOURING_PALETTES } from './palette';

const raster = { minZoom: 0, maxZoom: 9, bbox: [138, -32, 139, -31], tileSizePx: 256, attribution: 'NASA' };
const products = [
  ...INCLUDED_PRODUCTS,
  { id: 'slope', kind: 'raster', raster: { ...raster, version: 'abc' } },
];
const findProduct = (id) => products.find((product) => product.id === id);
const buildStyle = (options) =>
  buildMapStyle({
    source: { rootUrl: 'https://maps.example.com', isLocal: false },
    metadata: { version: '1', attribution: 'OSM', terrainBbox: raster.bbox, imagery: raster },
    product: findProduct('touring'),
    usesMapboxImagery: false,
    colorScheme: 'light',
    hiddenSurfaces: [],
    hiddenPoiCategories: [],
    ...options,
  });
const listErrors = (style) =>
  [...validateStyleMin(style), ...validateMapboxStyle(JSON.stringify(style))].map(({ message }) => message);
const listLayerIds = (options) => buildStyle(options).layers.map(({ id }) => id);

function measureContrast(...colors) {
  const [darker, lighter] = colors
    .map((color) => {
      const [red, green, blue] = Color.parse(color).rgb.map((value) =>
        value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
      );
      return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
    })
    .sort((first, second) => first - second);
  return lighter / darker;
}

describe('buildMapStyle', () => {
  it.each(products)('builds $id styles that both specifications accept', (product) => {
    for (const options of [
      {},
      { colorScheme: 'dark', usesMapboxImagery: true },
      { source: { rootUrl: 'file:///maps', isLocal: true }, metadata: null },
      { hiddenSurfaces: surfaceSchema.options, hiddenPoiCategories: poiCategorySchema.options },
    ]) {
      expect(listErrors(buildStyle({ product, ...options }))).toEqual([]);
    }
    expect(listErrors(createEmptyStyle(buildStyle({ product }), 'dark'))).toEqual([]);
  });

  it.each(products)('includes no network URL or query string in the local $id style', (product) => {
    const style = buildStyle({ product, source: { rootUrl: 'file:///maps', isLocal: true } });
    expect(style.sources.base.tiles).toEqual(['file:///maps/tiles/base/{z}/{x}/{y}']);
    expect(JSON.stringify(style)).not.toMatch(/http|mapbox:|\?v=/);
  });

  it('reads only the raster from rasterSource, and draws Touring under a downloaded raster', () => {
    const localSource = { rootUrl: 'file:///maps', isLocal: true };
    const { sources } = buildStyle({ product: findProduct('slope'), rasterSource: localSource });
    expect(sources.raster.tiles).toEqual(['file:///maps/tiles/product-slope/{z}/{x}/{y}']);
    expect(sources.base.tiles[0]).toMatch(/^https:/);
    const layerIds = listLayerIds({ product: findProduct('satellite'), source: localSource });
    expect(layerIds.slice(0, layerIds.indexOf('raster'))).toEqual(
      expect.arrayContaining(['contours', 'roads-4wd']),
    );
  });

  it('uses Mapbox only for the imagery of the phone', () => {
    expect(buildStyle({ product: findProduct('hybrid'), usesMapboxImagery: true }).sources.raster.url).toBe(
      'mapbox://mapbox.satellite',
    );
    expect(JSON.stringify(buildStyle({ usesMapboxImagery: true }))).not.toContain('mapbox:');
  });

  it('draws tint and walking tracks on explorer only, and no roads on satellite', () => {
    expect(listLayerIds({ product: findProduct('explorer') })).toEqual(
      expect.arrayContaining(['tint', 'paths']),
    );
    expect(listLayerIds().filter((id) => id === 'tint' || id === 'paths')).toEqual([]);
    expect(listLayerIds({ product: findProduct('satellite') })).not.toContain('roads-4wd');
    expect(listLayerIds({ product: findProduct('hybrid') })).toContain('roads-4wd');
  });

  it.each([...Object.values(TOURING_PALETTES), ...Object.values(EXPLORER_PALETTES)])(
    'gives each public road class 3:1 contrast on land $land',
    (palette) => {
      const roadSymbols = [
        [palette.highway, palette.highwayCasing],
        [palette.mainRoad, palette.mainRoadCasing],
        [palette.minorRoad, palette.minorRoadCasing],
        [palette.unsealed],
        [palette.throughRoad, palette.throughRoadCasing],
        [palette.fourWheelDrive],
        [palette.hardTrack],
      ];
      const opaqueGrounds = [palette.land, palette.nationalPark, palette.stateForest, palette.urban].filter(
        (color) => color.startsWith('#'),
      );
      for (const ground of opaqueGrounds) {
        for (const colors of roadSymbols)
          expect(Math.max(...colors.map((color) => measureContrast(color, ground)))).toBeGreaterThanOrEqual(
            3,
          );
      }
    },
  );
});
