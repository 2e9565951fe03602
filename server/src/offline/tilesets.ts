import type { Bbox } from '@saltbush/core/api/common';
import type { ManifestEntry } from '@saltbush/core/api/offline';
import { AUSTRALIA_BBOX, intersectsBbox } from '@saltbush/core/geo/bbox';
import { RENDERED_TILESETS, type RenderedTilesetId, type ZoomRange } from '@saltbush/core/map-style/tilesets';
import { getTileBbox, type TileCoordinates } from '@saltbush/core/offline/cells';
import { BACKBONE_TILESET_ID, getTileChunkId, parseChunkId } from '@saltbush/core/offline/chunk-ids';
import type { StorageContext } from '../context';
import type { StoredContent } from '../http/stored-content';
import { getImageryPath, type MapVersion } from '../map-data/versions';
import { openProductArchive } from '../products/product-access';
import { findPaidProduct } from '../products/repository';
import { openCachedRasterArchive, type RasterArchive } from '../raster/archive';
import { readCachedTile } from '../tiles/tile-cache';
import { readArchiveManifest } from './archive-manifest';
import { listRecordedEntries } from './repository';

/** Australia with its seas and territories: the extent that a device shows at its minimum zoom. */
const OVERVIEW_BBOX: Bbox = [60, -66, 180, 30];

/** The map's background is land, so even the open sea needs tiles. */
const OPEN_SEA_CHUNK = { fingerprint: 'sea', sizeBytes: 15_000, trackCount: 0 };

/** A source of chunks, whether rendered from the map data or read from an archive. */
export interface Tileset extends ZoomRange {
  bbox: Bbox;
  readTile: (tile: TileCoordinates) => Promise<StoredContent | null>;
  /** The entries of those `chunkIds` that hold data. */
  listEntries: (chunkIds: readonly string[]) => Promise<ManifestEntry[]>;
}

/** The id of the paid product behind `tilesetId`, or null for a public tileset. */
export function parseProductId(tilesetId: string): string | null {
  return /^product-(.+)/.exec(tilesetId)?.[1] ?? null;
}

/** True for a valid chunk id beyond the extent that every import records. */
function isOffshoreChunk(chunkId: string): boolean {
  const address = parseChunkId(chunkId);
  const bbox = getTileBbox(address);
  return (
    getTileChunkId(address.tilesetId, address) === chunkId &&
    intersectsBbox(bbox, OVERVIEW_BBOX) &&
    !intersectsBbox(bbox, AUSTRALIA_BBOX)
  );
}

function createRenderedTileset(
  context: StorageContext,
  map: MapVersion,
  tilesetId: RenderedTilesetId,
): Tileset {
  return {
    ...RENDERED_TILESETS[tilesetId],
    bbox: OVERVIEW_BBOX,
    readTile: (tile) => readCachedTile(context, map, tilesetId, tile),
    async listEntries(chunkIds) {
      const rows = await listRecordedEntries(context.database, map, chunkIds);
      if (tilesetId !== 'base') return rows;
      const recordedIds = new Set(rows.map(({ id }) => id));
      const offshoreIds = chunkIds.filter((id) => !recordedIds.has(id) && isOffshoreChunk(id));
      return [...rows, ...offshoreIds.map((id) => ({ id, ...OPEN_SEA_CHUNK }))];
    },
  };
}

function createArchiveTileset(archive: RasterArchive, tilesetId: string, version: string): Tileset {
  return {
    ...archive.header,
    async readTile({ z, x, y }) {
      const bytes = await archive.readTile(z, x, y);
      return bytes?.length ? { bytes, isGzipped: false } : null;
    },
    async listEntries(chunkIds) {
      const requestedIds = new Set(chunkIds);
      return (await readArchiveManifest(archive))
        .map((entry) => ({ ...entry, id: tilesetId + entry.id, fingerprint: version + entry.fingerprint }))
        .filter(({ id }) => requestedIds.has(id));
    },
  };
}

/** Returns null for an unknown product, and for `imagery` when none was imported. */
export async function openTileset(
  context: StorageContext,
  map: MapVersion,
  tilesetId: string,
): Promise<Tileset | null> {
  const productId = parseProductId(tilesetId);
  if (productId) {
    const product = await findPaidProduct(context, productId);
    return (
      product &&
      createArchiveTileset(await openProductArchive(context, product), tilesetId, product.raster.version)
    );
  }
  // The backbone has no tiles, so its zoom range is empty.
  if (tilesetId === BACKBONE_TILESET_ID) {
    const listEntries: Tileset['listEntries'] = (chunkIds) =>
      listRecordedEntries(context.database, map, chunkIds);
    return { minZoom: 1, maxZoom: 0, bbox: OVERVIEW_BBOX, readTile: async () => null, listEntries };
  }
  if (tilesetId !== 'imagery') return createRenderedTileset(context, map, tilesetId as RenderedTilesetId);
  return (
    map.metadata.imagery &&
    createArchiveTileset(await openCachedRasterArchive(getImageryPath(map)), tilesetId, '')
  );
}
