export interface ZoomRange {
  minZoom: number;
  maxZoom: number;
}

/**
 * The tilesets that the server renders. Renderers overzoom past `maxZoom`, which keeps the number of
 * files on a phone low. `imagery` and `product-<id>` take their zoom range from their archive.
 */
export const RENDERED_TILESETS = {
  base: { minZoom: 0, maxZoom: 12, contentType: 'application/x-protobuf' },
  contours: { minZoom: 9, maxZoom: 12, contentType: 'application/x-protobuf' },
  hillshade: { minZoom: 5, maxZoom: 10, contentType: 'image/webp' },
  tint: { minZoom: 5, maxZoom: 10, contentType: 'image/webp' },
} as const satisfies Record<string, ZoomRange & { contentType: string }>;

/** Rural roads are named on straight baselines up to this zoom, and along their own lines after it. */
export const MAX_BASELINE_ZOOM = 14;

export type RenderedTilesetId = keyof typeof RENDERED_TILESETS;
/** The tilesets of a map data version. */
export const MAP_TILESET_IDS = ['base', 'contours', 'hillshade', 'tint', 'imagery'] as const;
export type MapTilesetId = (typeof MAP_TILESET_IDS)[number];
export type TilesetId = MapTilesetId | `product-${string}`;

/** The optional terrain layer of a download. They have tiles only inside `MapMetadata.terrainBbox`. */
export const TERRAIN_TILESET_IDS = ['hillshade', 'contours'] as const;

export function getProductTilesetId(productId: string): TilesetId {
  return `product-${productId}`;
}

/**
 * The tilesets that a base map cannot be drawn without; terrain is optional. Every map needs `base`, for
 * its POIs. Where imagery comes from Mapbox, an offline pack replaces `imagery`.
 */
export function getRequiredTilesetIds(productId: string): TilesetId[] {
  if (productId === 'touring' || productId === 'explorer') return ['base'];
  if (productId === 'satellite' || productId === 'hybrid') return ['base', 'imagery'];
  return ['base', getProductTilesetId(productId)];
}
