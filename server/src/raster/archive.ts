import { open, stat } from 'node:fs/promises';
import { type Bbox, bboxSchema } from '@saltbush/core/api/common';
import { type Entry, type Header, PMTiles, type Source, tileIdToZxy, TileType } from 'pmtiles';
import sharp from 'sharp';
import { z } from 'zod';
import { getErrorCode, OperatorError } from '../operator-error';

const CONTENT_TYPES: Partial<Record<TileType, string>> = {
  [TileType.Png]: 'image/png',
  [TileType.Jpeg]: 'image/jpeg',
  [TileType.Webp]: 'image/webp',
};

const metadataSchema = z.object({ attribution: z.string() }).catch({ attribution: '' });

interface RasterHeader {
  minZoom: number;
  maxZoom: number;
  bbox: Bbox;
  tileSizePx: number;
  contentType: string;
  /** Plain text; empty when the archive states none. */
  attribution: string;
}

interface RasterTileEntry {
  z: number;
  x: number;
  y: number;
  sizeBytes: number;
}

/** Holds no file handle between reads, so it needs no closing. */
export interface RasterArchive {
  header: RasterHeader;
  /** Returns null where the archive has no tile. */
  readTile: (z: number, x: number, y: number) => Promise<Buffer | null>;
  /** Reads only the archive's directories, lowest zoom first. */
  listTiles: () => AsyncGenerator<RasterTileEntry, void>;
}

function createFileSource(filePath: string): Source {
  return {
    getKey: () => filePath,
    async getBytes(offset, length) {
      const file = await open(filePath);
      try {
        const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, offset);
        return { data: buffer.buffer.slice(0, bytesRead) };
      } finally {
        await file.close();
      }
    },
  };
}

async function* listDirectoryTiles(
  reader: PMTiles,
  header: Header,
  { offset, length }: Pick<Entry, 'offset' | 'length'>,
): AsyncGenerator<RasterTileEntry, void> {
  for (const entry of await reader.cache.getDirectory(reader.source, offset, length, header)) {
    // A run length of 0 marks a pointer to a leaf directory.
    if (entry.runLength === 0)
      yield* listDirectoryTiles(reader, header, {
        ...entry,
        offset: header.leafDirectoryOffset + entry.offset,
      });
    for (let index = 0; index < entry.runLength; index++) {
      const [z, x, y] = tileIdToZxy(entry.tileId + index);
      yield { z, x, y, sizeBytes: entry.length };
    }
  }
}

async function readArchive(filePath: string): Promise<RasterArchive> {
  const reader = new PMTiles(createFileSource(filePath));
  const header = await reader.getHeader();
  const contentType = CONTENT_TYPES[header.tileType];
  if (!contentType) throw new Error('tile type is not PNG, JPEG or WebP');
  if ((await stat(filePath)).size < header.tileDataOffset + (header.tileDataLength ?? 0))
    throw new Error('the file is truncated');
  const bbox = bboxSchema.safeParse([header.minLon, header.minLat, header.maxLon, header.maxLat]).data;
  if (!bbox || bbox[0] >= bbox[2] || bbox[1] >= bbox[3]) throw new Error('header bounds are invalid');

  const readTile: RasterArchive['readTile'] = async (z, x, y) => {
    if (z > header.maxZoom || Math.max(x, y) >= 2 ** z) return null;
    const tile = await reader.getZxy(z, x, y);
    return tile ? Buffer.from(tile.data) : null;
  };
  const listTiles: RasterArchive['listTiles'] = () =>
    listDirectoryTiles(reader, header, {
      offset: header.rootDirectoryOffset,
      length: header.rootDirectoryLength,
    });

  const { value: firstEntry } = await listTiles().next();
  const firstTile = firstEntry && (await readTile(firstEntry.z, firstEntry.x, firstEntry.y));
  if (!firstTile) throw new Error('tile count is 0');
  const { attribution } = metadataSchema.parse(header.jsonMetadataLength ? await reader.getMetadata() : null);
  return {
    header: {
      minZoom: header.minZoom,
      maxZoom: header.maxZoom,
      bbox,
      tileSizePx: (await sharp(firstTile).metadata()).width,
      contentType,
      // PMTiles attribution is HTML by convention, and the app shows text.
      attribution: attribution
        .replace(/<[^>]*>/g, '')
        .replaceAll('&copy;', '©')
        .replaceAll('&amp;', '&')
        .trim(),
    },
    readTile,
    listTiles,
  };
}

/** Opens and validates a raster PMTiles file. Throws an OperatorError that names `filePath` and the cause. */
export async function openRasterArchive(filePath: string): Promise<RasterArchive> {
  try {
    return await readArchive(filePath);
  } catch (error) {
    if (getErrorCode(error) === 'ENOENT') throw new OperatorError(`${filePath} does not exist.`);
    const cause = error instanceof Error && error.message ? error.message : 'the file is damaged';
    throw new OperatorError(`${filePath} is not a usable raster PMTiles archive: ${cause}.`);
  }
}

const MAX_CACHED_ARCHIVES = 64;
const cachedArchives = new Map<string, RasterArchive>();

/** As `openRasterArchive`, but keeps the header and directories in memory. `filePath` must be immutable. */
export async function openCachedRasterArchive(filePath: string): Promise<RasterArchive> {
  const archive = cachedArchives.get(filePath) ?? (await openRasterArchive(filePath));
  if (cachedArchives.size > MAX_CACHED_ARCHIVES) cachedArchives.clear();
  cachedArchives.set(filePath, archive);
  return archive;
}
