import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Bbox } from '@saltbush/core/api/common';
import { mergeBboxes } from '@saltbush/core/geo/bbox';
import { unzipSync } from 'fflate';
import { sql } from 'kysely';
import type { StorageContext } from '../context';
import { getMapTable, type MapStorage } from '../map-data/versions';
import { getErrorCode, OperatorError } from '../operator-error';
import { writeGrid } from './grid-store';
import { decodeHgt, fillVoids, formatGridName } from './height-grid';

/** Also matches NASA's names, such as `S36E148.SRTMGL1.hgt.zip`. */
const HGT_FILE_NAME = /^([NS])([0-8]\d)([EW])(0\d\d|1[0-7]\d)(?:\.\w+)?\.hgt(?:\.zip)?$/i;
/** 3 and 1 arc-second tiles. */
const HGT_SIZES = [1201, 3601];

/** By grid name, so that a tile present both zipped and unzipped is read once. */
async function findHgtFiles(directory: string): Promise<Map<string, { filePath: string; bbox: Bbox }>> {
  const relativePaths = await readdir(directory, { recursive: true }).catch((error: unknown) => {
    throw new OperatorError(`Cannot read the elevation directory ${directory} (${getErrorCode(error)}).`);
  });
  const files = new Map<string, { filePath: string; bbox: Bbox }>();
  for (const relativePath of relativePaths.sort()) {
    const [, northSouth, lat, eastWest, lon] =
      HGT_FILE_NAME.exec(path.basename(relativePath).toUpperCase()) ?? [];
    if (!lat) continue;
    const south = Number(lat) * (northSouth === 'S' ? -1 : 1);
    const west = Number(lon) * (eastWest === 'W' ? -1 : 1);
    files.set(formatGridName(west, south), {
      filePath: path.join(directory, relativePath),
      bbox: [west, south, west + 1, south + 1],
    });
  }
  if (files.size === 0)
    throw new OperatorError(
      `${directory} contains no SRTM tiles. Expected names such as S36E148.hgt or S36E148.hgt.zip.`,
    );
  return files;
}

async function readHgtBytes(filePath: string): Promise<Uint8Array> {
  try {
    const content = await readFile(filePath);
    const [bytes] = /\.zip$/i.test(filePath)
      ? Object.values(unzipSync(content, { filter: ({ name }) => HGT_FILE_NAME.test(path.basename(name)) }))
      : [content];
    if (!bytes) throw new Error('ZIP archive contains no .hgt file');
    if (!HGT_SIZES.includes(Math.sqrt(bytes.length / 2)))
      throw new Error(`${bytes.length} bytes is not a square of ${HGT_SIZES.join(' or ')} samples`);
    return bytes;
  } catch (error) {
    throw new OperatorError(`Cannot read ${filePath} as an SRTM tile: ${(error as Error).message}.`);
  }
}

/** Stores the SRTM tiles of `directory` in `map`, with voids filled, and returns their extent. */
export async function importElevation(
  { database }: StorageContext,
  map: MapStorage,
  directory: string,
): Promise<Bbox | null> {
  const files = await findHgtFiles(directory);
  for (const [name, { filePath, bbox }] of files) {
    const bytes = await readHgtBytes(filePath);
    const grid = decodeHgt(bytes);
    fillVoids(grid);
    await writeGrid(map, name, grid);
    await sql`
      INSERT INTO ${getMapTable(map, 'elevation_tiles')}
      VALUES (${name}, ${createHash('sha256').update(bytes).digest('hex')}, ST_MakeEnvelope(${sql.join(bbox)}, 4326))
    `.execute(database);
  }
  return mergeBboxes([...files.values()].map(({ bbox }) => bbox));
}
