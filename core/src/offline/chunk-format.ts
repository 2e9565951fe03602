import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { startTimeSlice } from '../scheduling/time-slice';

/** Raise this when the layout of a chunk, its rows or its tiles changes in a way that older apps cannot read. */
export const CHUNK_FORMAT_VERSION = 2;

/** A chunk is verified in memory, which bounds its size. */
export const MAX_CHUNK_BYTES = 200_000_000;
export const CHUNK_TOO_LARGE_MESSAGE =
  'This map has over 200 MB in one square, which is too detailed to download.';

const DIGEST_LENGTH = 32;
const HEADER_PATH = 'chunk.json';
/** Each array of `rows` is stored in pages, because decoding one JSON document cannot be interrupted. */
const ROW_PAGE_PATH = /^rows\/(\w+)\/\d+$/;
const ROW_PAGE_LENGTH = 32_000;
/** No segment can be empty or start with a dot, so a path cannot leave the storage root. */
const FILE_PATH = /^(tiles|glyphs|sprites|roads)(\/[\w-][\w@.-]*)+$/;
/** A fixed time makes equal content encode to equal bytes. */
const ENTRY_TIME = '2020-01-01T12:00:00';

export interface ChunkFile {
  path: string;
  bytes: Uint8Array;
}

type RowTables = Record<string, unknown[]>;

export interface Chunk<Rows> {
  id: string;
  fingerprint: string;
  /** Arrays that the device stores in SQLite; null in a chunk that holds only tiles. */
  rows: Rows | null;
  files: ChunkFile[];
}

type ComputeSha256 = (bytes: Uint8Array) => Promise<Uint8Array>;

export class CorruptChunkError extends Error {}

function encodeRowPages(tableName: string, rows: readonly unknown[]): [string, Uint8Array][] {
  const pages: string[][] = [];
  let pageLength = Infinity;
  for (const row of rows) {
    if (pageLength >= ROW_PAGE_LENGTH) {
      pages.push([]);
      pageLength = 0;
    }
    const json = JSON.stringify(row);
    pages.at(-1)?.push(json);
    pageLength += json.length;
  }
  return pages.map((page, pageIndex) => [`rows/${tableName}/${pageIndex}`, strToU8(`[${page.join()}]`)]);
}

/** A chunk is the SHA-256 digest of an uncompressed ZIP archive, followed by that archive. HTTP compresses it. */
export async function encodeChunk<Rows>(
  { files, rows, ...header }: Chunk<Rows>,
  computeSha256: ComputeSha256,
): Promise<Uint8Array> {
  const tables = Object.entries((rows ?? {}) as RowTables);
  const emptyRows = rows && Object.fromEntries(tables.map(([tableName]) => [tableName, []]));
  const archive = zipSync(
    {
      [HEADER_PATH]: strToU8(
        JSON.stringify({ formatVersion: CHUNK_FORMAT_VERSION, ...header, rows: emptyRows }),
      ),
      ...Object.fromEntries(tables.flatMap(([tableName, tableRows]) => encodeRowPages(tableName, tableRows))),
      ...Object.fromEntries(files.map(({ path, bytes }) => [path, bytes])),
    },
    { level: 0, mtime: ENTRY_TIME },
  );
  const encoded = new Uint8Array(DIGEST_LENGTH + archive.length);
  encoded.set(await computeSha256(archive));
  encoded.set(archive, DIGEST_LENGTH);
  return encoded;
}

/** Verifies and unpacks `encoded`, or rejects with CorruptChunkError. */
export async function decodeChunk<Rows>(
  encoded: Uint8Array,
  computeSha256: ComputeSha256,
): Promise<Chunk<Rows>> {
  const archive = encoded.subarray(DIGEST_LENGTH);
  if (archive.length === 0 || (await computeSha256(archive)).some((byte, index) => byte !== encoded[index])) {
    throw new CorruptChunkError(`SHA-256 mismatch in a chunk of ${encoded.length} bytes`);
  }
  const slice = startTimeSlice();
  const { [HEADER_PATH]: headerBytes, ...entries } = unzipSync(archive);
  if (!headerBytes) throw new CorruptChunkError(`Chunk has no ${HEADER_PATH}`);
  const { formatVersion, ...header } = JSON.parse(strFromU8(headerBytes)) as Omit<Chunk<Rows>, 'files'> & {
    formatVersion: number;
  };
  // An update journal of format 1, which has its rows in the header, decodes in the same way.
  if (formatVersion > CHUNK_FORMAT_VERSION) {
    throw new CorruptChunkError(`Expected formatVersion ${CHUNK_FORMAT_VERSION}, received ${formatVersion}`);
  }
  const tables = new Map(Object.entries((header.rows ?? {}) as RowTables));
  const files: ChunkFile[] = [];
  for (const [path, bytes] of Object.entries(entries)) {
    if (slice.isExpired()) await slice.yieldToEventLoop();
    const tableRows = tables.get(ROW_PAGE_PATH.exec(path)?.[1] ?? '');
    if (tableRows) tableRows.push(...JSON.parse(strFromU8(bytes)));
    else if (FILE_PATH.test(path)) files.push({ path, bytes });
    else throw new CorruptChunkError(`Chunk ${header.id} has the invalid path ${path}`);
  }
  return { ...header, files };
}
