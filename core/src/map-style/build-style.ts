import { type PoiCategory, poiCategorySchema, type Surface, surfaceSchema } from '../api/enums';
import { createDestinationLayers } from './destination-layers';
import type { StyleLayer } from './expressions';
import { createLandLayers, createReferenceLineLayers, createWaterLayers } from './ground-layers';
import {
  createDistanceLayers,
  createPathLabelLayers,
  createRoadLabelLayers,
  createWaterwayLabelLayers,
} from './line-label-layers';
import { LABEL_BOUNDARY_LAYER } from './overlay-order';
import { EXPLORER_PALETTES, IMAGERY_PALETTE, type MapPalette, TOURING_PALETTES } from './palette';
import { createDistrictLayer, createPlaceLayers, createStateLabelLayer } from './point-layers';
import { createPathLayer, createRoadLayers } from './road-layers';
import { createRasterSource, createRenderedSource, isImageryProduct, type SourceOptions } from './sources';
import { createContourLabelLayer, createReliefLayers, createTintLayer } from './terrain-layers';
import { RENDERED_TILESETS, type RenderedTilesetId } from './tilesets';
import type { ColorScheme, MapStyle } from './types';

export interface StyleOptions extends SourceOptions {
  colorScheme: ColorScheme;
  hiddenSurfaces: readonly Surface[];
  hiddenPoiCategories: readonly PoiCategory[];
}

/** A group that a map excludes is `false`. */
type LayerGroups = (StyleLayer | StyleLayer[] | false)[];

export function getMapPalette(
  product: Pick<SourceOptions['product'], 'kind'>,
  colorScheme: ColorScheme,
): MapPalette {
  if (isImageryProduct(product)) return IMAGERY_PALETTE;
  return (product.kind === 'explorer' ? EXPLORER_PALETTES : TOURING_PALETTES)[colorScheme];
}

function isTopographic({ product }: StyleOptions): boolean {
  return product.kind === 'touring' || product.kind === 'explorer';
}

/** A download may contain terrain that the server no longer has, and a missing local tile causes no request. */
function hasTerrain(options: StyleOptions): boolean {
  return options.source.isLocal || (isTopographic(options) && Boolean(options.metadata?.terrainBbox));
}

function listVisibleSurfaces({ hiddenSurfaces }: StyleOptions): Surface[] {
  return surfaceSchema.options.filter((surface) => !hiddenSurfaces.includes(surface));
}

/** Touring lies under a raster, so that the map continues where a download of the raster ends. */
function listGroundLayers(options: StyleOptions, palette: MapPalette, hasRaster: boolean): LayerGroups {
  const { product, colorScheme } = options;
  const isExplorer = product.kind === 'explorer';
  const isRasterDimmed = colorScheme === 'dark' && !isImageryProduct(product);
  return [
    { id: 'land', type: 'background', paint: { 'background-color': palette.land } },
    hasTerrain(options) && isExplorer && createTintLayer(colorScheme),
    createLandLayers(palette),
    hasTerrain(options) && createReliefLayers(palette, colorScheme, isExplorer ? 1.25 : 1),
    createWaterLayers(palette),
    product.kind === 'satellite' &&
      options.source.isLocal &&
      createRoadLayers(palette, listVisibleSurfaces(options)),
    hasRaster && {
      id: 'raster',
      type: 'raster',
      source: 'raster',
      paint: { 'raster-brightness-max': isRasterDimmed ? 0.45 : 1 },
    },
  ];
}

/** Symbols of later layers are placed first, so they have priority in collision detection. */
function listFeatureLayers(options: StyleOptions, palette: MapPalette): LayerGroups {
  const { product, hiddenPoiCategories } = options;
  const destinationLayers = createDestinationLayers(
    palette,
    poiCategorySchema.options.filter((category) => !hiddenPoiCategories.includes(category)),
  );
  if (product.kind === 'satellite') return [LABEL_BOUNDARY_LAYER, destinationLayers];
  const surfaces = listVisibleSurfaces(options);
  const isExplorer = product.kind === 'explorer';
  return [
    createReferenceLineLayers(palette),
    isExplorer && createPathLayer(palette),
    createRoadLayers(palette, surfaces),
    hasTerrain(options) && isTopographic(options) && createContourLabelLayer(palette),
    LABEL_BOUNDARY_LAYER,
    createWaterwayLabelLayers(palette),
    isExplorer && createPathLabelLayers(palette),
    createStateLabelLayer(palette),
    createDistrictLayer(palette),
    createPlaceLayers(palette),
    // Otherwise a distance label would be drawn beside a hidden road.
    options.hiddenSurfaces.length === 0 && createDistanceLayers(palette),
    createRoadLabelLayers(palette, surfaces),
    destinationLayers,
  ];
}

/** The style of any base map, valid for both Mapbox and MapLibre. */
export function buildMapStyle(options: StyleOptions): MapStyle {
  const palette = getMapPalette(options.product, options.colorScheme);
  const raster = createRasterSource(options);
  const layers = [
    ...listGroundLayers(options, palette, raster !== null),
    ...listFeatureLayers(options, palette),
  ].flatMap((group) => group || []);
  const renderedSources = (Object.keys(RENDERED_TILESETS) as RenderedTilesetId[])
    .filter((id) => layers.some((layer) => 'source' in layer && layer.source === id))
    .map((id) => [id, createRenderedSource(options, id)]);
  return {
    version: 8,
    name: options.product.id,
    glyphs: `${options.source.rootUrl}/glyphs/{fontstack}/{range}.pbf`,
    sprite: `${options.source.rootUrl}/sprites/map`,
    sources: { ...Object.fromEntries(renderedSources), ...(raster && { raster }) },
    layers,
  };
}
