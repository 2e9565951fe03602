import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

/** Raise this when the layout of a chunk, its rows or its tiles changes in a way that older apps cannot read. */
export const CHUNK_FORMAT_VERSION = 1;

/** A chunk is verified in memory, which bounds its size. */
export const MAX_CHUNK_BYTES = 200_000_000;
export const CHUNK_TOO_LARGE_MESSAGE =
  'This map has over 200 MB in one square, which is too detailed to download.';

const DIGEST_LENGTH = 32;
const HEADER_PATH = 'chunk.json';
/** No segment can be empty or start with a dot, so a path cannot leave the storage root. */
const FILE_PATH = /^(tiles|glyphs|sprites)(\/[\w-][\w@.-]*)+$/;
/** A fixed time makes equal content encode to equal bytes. */
const ENTRY_TIME = '2020-01-01T12:00:00';

export interface ChunkFile {
  path: string;
  bytes: Uint8Array;
}

export interface Chunk<Rows> {
  id: string;
  fingerprint: string;
  /** What the device stores in SQLite; null in a chunk that holds only tiles. */
  rows: Rows | null;
  files: ChunkFile[];
}

type ComputeSha256 = (bytes: Uint8Array) => Promise<Uint8Array>;

export class CorruptChunkError extends Error {}

/** A chunk is the SHA-256 digest of an uncompressed ZIP archive, followed by that archive. HTTP compresses it. */
export async function encodeChunk<Rows>(
  { files, ...header }: Chunk<Rows>,
  computeSha256: ComputeSha256,
): Promise<Uint8Array> {
  const archive = zipSync(
    {
      [HEADER_PATH]: strToU8(JSON.stringify({ formatVersion: CHUNK_FORMAT_VERSION, ...header })),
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
  const { [HEADER_PATH]: headerBytes, ...entries } = unzipSync(archive);
  if (!headerBytes) throw new CorruptChunkError(`Chunk has no ${HEADER_PATH}`);
  const { formatVersion, ...header } = JSON.parse(strFromU8(headerBytes)) as Omit<Chunk<Rows>, 'files'> & {
    formatVersion: number;
  };
  if (formatVersion !== CHUNK_FORMAT_VERSION) {
    throw new CorruptChunkError(`Expected formatVersion ${CHUNK_FORMAT_VERSION}, received ${formatVersion}`);
  }
  const files = Object.entries(entries).map(([path, bytes]) => {
    if (!FILE_PATH.test(path)) throw new CorruptChunkError(`Chunk ${header.id} has the invalid path ${path}`);
    return { path, bytes };
  });
  return { ...header, files };
}
