import { writeFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import type { Bbox } from '@saltbush/core/api/common';
import { projectToWorld } from '@saltbush/core/geo/mercator';
import { PbfWriter } from 'pbf';
import { Compression, TileType, zxyToTileId } from 'pmtiles';

const HEADER_BYTES = 127;
/** Readers fetch the header and the root directory in one read of this size. */
const MAX_ROOT_BYTES = 16_384;
const TILE_TYPES = { png: TileType.Png, jpeg: TileType.Jpeg, webp: TileType.Webp };

export interface TileIndex {
  z: number;
  x: number;
  y: number;
}

interface ArchiveOptions {
  bbox: Bbox;
  minZoom: number;
  maxZoom: number;
  format: keyof typeof TILE_TYPES;
  attribution: string;
  renderTile: (tile: TileIndex) => Promise<Buffer>;
}

interface EncodedTile {
  tileId: number;
  image: Buffer;
}

function listTileIndexes({ bbox, minZoom, maxZoom }: ArchiveOptions): TileIndex[] {
  const northWest = projectToWorld({ lon: bbox[0], lat: bbox[3] });
  const southEast = projectToWorld({ lon: bbox[2], lat: bbox[1] });
  const tiles: TileIndex[] = [];
  for (let z = minZoom; z <= maxZoom; z++) {
    for (let x = Math.floor(northWest.x * 2 ** z); x < southEast.x * 2 ** z; x++) {
      for (let y = Math.floor(northWest.y * 2 ** z); y < southEast.y * 2 ** z; y++) tiles.push({ z, x, y });
    }
  }
  return tiles;
}

function encodeDirectory(tiles: EncodedTile[]): Buffer {
  const writer = new PbfWriter();
  const values = [
    tiles.length,
    ...tiles.map(({ tileId }, index) => tileId - (tiles[index - 1]?.tileId ?? 0)),
    ...tiles.map(() => 1), // Run lengths.
    ...tiles.map(({ image }) => image.length),
    ...tiles.map((_tile, index) => (index === 0 ? 1 : 0)), // Offset + 1, or 0 for "follows the previous tile".
  ];
  for (const value of values) writer.writeVarint(value);
  const directory = gzipSync(writer.finish());
  if (HEADER_BYTES + directory.length > MAX_ROOT_BYTES)
    throw new Error(`${tiles.length} tiles do not fit one root directory of ${MAX_ROOT_BYTES} bytes`);
  return directory;
}

function encodeHeader(options: ArchiveOptions, sections: Buffer[], tileCount: number): Buffer {
  const { bbox, minZoom, maxZoom, format } = options;
  const header = Buffer.alloc(HEADER_BYTES);
  let position = header.write('PMTiles\x03');
  let sectionOffset = HEADER_BYTES;
  for (const { length } of sections) {
    position = header.writeBigUInt64LE(BigInt(sectionOffset), position);
    position = header.writeBigUInt64LE(BigInt(length), position);
    sectionOffset += length;
  }
  // Addressed tiles, directory entries and distinct contents.
  for (let index = 0; index < 3; index++) position = header.writeBigUInt64LE(BigInt(tileCount), position);
  const isClustered = 1;
  for (const value of [isClustered, Compression.Gzip, Compression.None, TILE_TYPES[format], minZoom, maxZoom])
    position = header.writeUInt8(value, position);
  for (const degrees of bbox) position = header.writeInt32LE(Math.round(degrees * 1e7), position);
  position = header.writeUInt8(minZoom, position);
  for (const degrees of [(bbox[0] + bbox[2]) / 2, (bbox[1] + bbox[3]) / 2])
    position = header.writeInt32LE(Math.round(degrees * 1e7), position);
  return header;
}

/** Renders every tile of `bbox` and writes a PMTiles version 3 archive with no leaf directories. */
export async function writeRasterArchive(filePath: string, options: ArchiveOptions): Promise<void> {
  const tiles = await Promise.all(
    listTileIndexes(options).map(async (tile) => ({
      tileId: zxyToTileId(tile.z, tile.x, tile.y),
      image: await options.renderTile(tile),
    })),
  );
  tiles.sort((first, second) => first.tileId - second.tileId);
  const sections = [
    encodeDirectory(tiles),
    gzipSync(JSON.stringify({ attribution: options.attribution })),
    Buffer.alloc(0),
    Buffer.concat(tiles.map(({ image }) => image)),
  ];
  await writeFile(filePath, [encodeHeader(options, sections, tiles.length), ...sections]);
}
