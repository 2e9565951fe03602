import type { SourceSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Bbox } from '../api/common';
import type { MapMetadata } from '../api/map-data';
import type { MapProduct } from '../api/products';
import { WORLD_SIZE_PX } from '../geo/mercator';
import {
  getProductTilesetId,
  RENDERED_TILESETS,
  type RenderedTilesetId,
  type TilesetId,
  type ZoomRange,
} from './tilesets';
import type { MapSource } from './types';

interface Tileset extends ZoomRange {
  version: string | undefined;
  bbox?: Bbox | null;
  tileSizePx?: number;
}

export interface SourceOptions {
  source: MapSource;
  /** Where the imagery or paid raster is read; `source` by default. */
  rasterSource?: MapSource;
  /** Null until the server has been reached, and when it has no map. */
  metadata: MapMetadata | null;
  product: Pick<MapProduct, 'id' | 'kind' | 'raster'>;
  /** True on the phone, whose imagery is Mapbox Satellite. */
  usesMapboxImagery: boolean;
}

const MAX_IMAGERY_PIXEL_SIZE = 3;

const MAPBOX_SATELLITE: SourceSpecification = {
  type: 'raster',
  url: 'mapbox://mapbox.satellite',
  tileSize: 256,
};

export function isImageryProduct({ kind }: Pick<MapProduct, 'kind'>): boolean {
  return kind === 'satellite' || kind === 'hybrid';
}

function createTileSource(
  { rootUrl, isLocal }: MapSource,
  id: TilesetId,
  tileset: Tileset,
): SourceSpecification {
  const query = isLocal || !tileset.version ? '' : `?v=${encodeURIComponent(tileset.version)}`;
  const common = {
    tiles: [`${rootUrl}/tiles/${id}/{z}/{x}/{y}${query}`],
    minzoom: tileset.minZoom,
    maxzoom: tileset.maxZoom,
    // A download may predate the server's current extent.
    ...(tileset.bbox && !isLocal && { bounds: tileset.bbox }),
  };
  if (id === 'base' || id === 'contours') return { type: 'vector', ...common };
  return { type: 'raster', tileSize: tileset.tileSizePx ?? 512, ...common };
}

export function createRenderedSource(
  { source, metadata }: SourceOptions,
  id: RenderedTilesetId,
): SourceSpecification {
  const bbox = id === 'base' ? null : metadata?.terrainBbox;
  return createTileSource(source, id, { ...RENDERED_TILESETS[id], version: metadata?.version, bbox });
}

/** The imagery or paid raster that covers the ground; null for a map that has none. */
export function createRasterSource({
  source,
  rasterSource = source,
  metadata,
  product,
  usesMapboxImagery,
}: SourceOptions): SourceSpecification | null {
  if (product.raster) return createTileSource(rasterSource, getProductTilesetId(product.id), product.raster);
  if (!isImageryProduct(product)) return null;
  if (usesMapboxImagery) return MAPBOX_SATELLITE;
  return metadata?.imagery
    ? createTileSource(rasterSource, 'imagery', { ...metadata.imagery, version: metadata.version })
    : null;
}

/** The credits of everything that the map draws. */
export function formatAttribution({ metadata, product, usesMapboxImagery }: SourceOptions): string {
  const imageryAttribution = usesMapboxImagery ? '© Mapbox © Maxar' : metadata?.imagery?.attribution;
  const rasterAttribution = isImageryProduct(product) ? imageryAttribution : product.raster?.attribution;
  return [...new Set([metadata?.attribution, rasterAttribution])].filter(Boolean).join(' · ');
}

/** True when each pixel of the server's imagery covers more than MAX_IMAGERY_PIXEL_SIZE screen points. */
export function isImageryOverzoomed(
  { metadata, product, usesMapboxImagery }: SourceOptions,
  zoom: number,
): boolean {
  if (!isImageryProduct(product) || usesMapboxImagery || !metadata?.imagery) return false;
  const { maxZoom, tileSizePx } = metadata.imagery;
  return (2 ** (zoom - maxZoom) * WORLD_SIZE_PX) / tileSizePx > MAX_IMAGERY_PIXEL_SIZE;
}
