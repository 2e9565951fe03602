import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { LRUCache } from 'lru-cache';
import type { MapStorage } from '../map-data/versions';
import { getErrorCode } from '../operator-error';
import { createOverview, decodeHgt, encodeHgt, type HeightGrid, OVERVIEW_SIZES } from './height-grid';

const CACHE_SIZE_BYTES = 256_000_000;

export function getElevationDirectory(map: MapStorage): string {
  return path.join(map.directory, 'elevation');
}

function getGridPath(map: MapStorage, name: string, overviewSize?: number): string {
  return path.join(getElevationDirectory(map), `${name}-${overviewSize ?? 'full'}.hgt`);
}

async function readGridFile(filePath: string): Promise<{ grid: HeightGrid | null }> {
  try {
    return { grid: decodeHgt(await readFile(filePath)) };
  } catch (error) {
    if (getErrorCode(error) === 'ENOENT') return { grid: null };
    throw error;
  }
}

const gridCache = new LRUCache<string, { grid: HeightGrid | null }>({
  maxSize: CACHE_SIZE_BYTES,
  sizeCalculation: ({ grid }) => grid?.heights.byteLength ?? 1000,
  fetchMethod: readGridFile,
  // A read that is evicted while in flight must still resolve.
  ignoreFetchAbort: true,
});

export async function writeGrid(map: MapStorage, name: string, grid: HeightGrid): Promise<void> {
  await mkdir(path.dirname(getGridPath(map, name)), { recursive: true });
  await writeFile(getGridPath(map, name), encodeHgt(grid));
  for (const size of OVERVIEW_SIZES)
    await writeFile(getGridPath(map, name, size), encodeHgt(createOverview(grid, size)));
}

/** Reads the smallest copy with about `samplesPerDegree` or more. Returns null where none was imported. */
export async function readGrid(
  map: MapStorage,
  name: string,
  samplesPerDegree = Infinity,
): Promise<HeightGrid | null> {
  const overviewSize = OVERVIEW_SIZES.find((size) => size * 1.25 >= samplesPerDegree);
  return (await gridCache.forceFetch(getGridPath(map, name, overviewSize))).grid;
}
