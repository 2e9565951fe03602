import { tileToBBOX } from '@mapbox/tilebelt';
import type { Bbox } from '@saltbush/core/api/common';
import { intersectsBbox } from '@saltbush/core/geo/bbox';
import { type MapTilesetId, RENDERED_TILESETS } from '@saltbush/core/map-style/tilesets';
import type { StorageContext } from '../context';
import { getImageryPath, type MapVersion } from '../map-data/versions';
import { openCachedRasterArchive } from '../raster/archive';
import { renderContourTile } from '../terrain/contour-tile';
import { renderHillshadeTile, renderTintTile } from '../terrain/relief-tiles';
import { renderBaseTile } from './base-tile';

const TERRAIN_RENDERERS = {
  contours: renderContourTile,
  hillshade: renderHillshadeTile,
  tint: renderTintTile,
};

/** Returns a tile's uncompressed bytes, or null where the tileset has nothing to draw. */
export async function readTile(
  context: StorageContext,
  map: MapVersion,
  tilesetId: MapTilesetId,
  z: number,
  x: number,
  y: number,
): Promise<Uint8Array | null> {
  const { imagery, terrainBbox } = map.metadata;
  if (tilesetId === 'imagery')
    return imagery && (await openCachedRasterArchive(getImageryPath(map))).readTile(z, x, y);
  const { minZoom, maxZoom } = RENDERED_TILESETS[tilesetId];
  if (z < minZoom || z > maxZoom) return null;
  if (tilesetId === 'base') return renderBaseTile(context, map, { z, x, y });
  const hasTerrain = terrainBbox && intersectsBbox(terrainBbox, tileToBBOX([x, y, z]) as Bbox);
  return hasTerrain ? TERRAIN_RENDERERS[tilesetId](map, { z, x, y }) : null;
}

export async function getTileContentType(map: MapVersion, tilesetId: MapTilesetId): Promise<string> {
  if (tilesetId !== 'imagery') return RENDERED_TILESETS[tilesetId].contentType;
  return (await openCachedRasterArchive(getImageryPath(map))).header.contentType;
}
