import { createHash } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import pLimit from 'p-limit';
import { ignoreMissingFile } from '../files';
import type { MapStorage } from '../map-data/versions';

const CONCURRENT_WRITE_COUNT = 4;

export interface GraphFileEntry {
  /** From `getCellFileId` or `getBackboneFileId`. */
  id: string;
  fingerprint: string;
  sizeBytes: number;
  gzipBytes: number;
}

function getManifestPath(map: MapStorage): string {
  return path.join(map.directory, 'routing', 'manifest.json');
}

export function getGraphFilePath(map: MapStorage, id: string): string {
  return path.join(map.directory, 'routing', `${id.replaceAll('/', '-')}.graph`);
}

export async function writeGraphFiles(
  map: MapStorage,
  files: Iterable<{ id: string; bytes: Uint8Array }>,
): Promise<void> {
  await mkdir(path.dirname(getManifestPath(map)), { recursive: true });
  const limit = pLimit(CONCURRENT_WRITE_COUNT);
  const entries = await Promise.all(
    Array.from(files, ({ id, bytes }) =>
      limit(async (): Promise<GraphFileEntry> => {
        const gzipBytes = (await promisify(gzip)(bytes)).length;
        await writeFile(getGraphFilePath(map, id), bytes);
        return {
          id,
          fingerprint: createHash('md5').update(bytes).digest('hex'),
          sizeBytes: bytes.length,
          gzipBytes,
        };
      }),
    ),
  );
  await writeFile(getManifestPath(map), JSON.stringify(entries));
}

/** Null for a map that release 1.0 imported. */
export async function listGraphFiles(map: MapStorage): Promise<GraphFileEntry[] | null> {
  const text = await ignoreMissingFile(readFile(getManifestPath(map), 'utf8'));
  return text === null ? null : (JSON.parse(text) as GraphFileEntry[]);
}

export function readGraphFile(map: MapStorage, id: string): Promise<Uint8Array | null> {
  return ignoreMissingFile(readFile(getGraphFilePath(map, id)));
}
