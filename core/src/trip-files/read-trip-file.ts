import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { strFromU8, Unzip, UnzipInflate } from 'fflate';
import { LIMITS } from '../api/limits';
import { formatBytes } from '../format/units';
import { createGeoJsonReader } from './geojson-reader';
import {
  createFormatError,
  createTripDocument,
  type TextReader,
  type TripDocument,
  TripFileError,
} from './trip-document';
import { quoteValue } from './parse-values';
import { createXmlReader } from './xml-reader';

const CHUNK_SIZE_BYTES = 32_000;
/** Deflate expands up to a thousandfold. */
const ARCHIVE_CHUNK_SIZE_BYTES = 4_000;
const HEADER_SIZE_BYTES = 200;
/** A declaration that is legible as ASCII is not in UTF-16, whatever encoding it declares. */
const DECLARED_ENCODING = /^\s*<\?xml[^>]*encoding\s*=\s*["'](?!utf-16)([\w.:-]+)/i;
const SIGNATURES: [header: RegExp, description: string, advice?: string][] = [
  [/^[^]{8}\.FIT/, 'a Garmin FIT file'],
  [/^MsRcf/, 'a Garmin GDB file'],
  [/^OziExplorer/, 'an OziExplorer file'],
  [/^%PDF/, 'a PDF document', 'Ask its publisher for a GPX file.'],
  [/^\x1f\x8b/, 'a gzip archive', 'Unpack it, and import the file inside.'],
  [/^\s*<(!doctype html|html)/i, 'a web page', 'Open it in a browser, and download the file that it offers.'],
];

/** Reports the fraction read. The caller can yield to the event loop here, or throw to cancel. */
type ProgressHandler = (fraction: number) => Promise<void>;

export function assertFileSize(sizeBytes: number, qualifier = ''): void {
  if (sizeBytes <= LIMITS.tripFileBytes) return;
  throw new TripFileError(
    `Files are limited to ${formatBytes(LIMITS.tripFileBytes)}${qualifier}. Split this one and try again.`,
  );
}

function splitBytes(bytes: Uint8Array, sizeBytes: number): Uint8Array[] {
  return Array.from({ length: Math.ceil(bytes.length / sizeBytes) }, (_value, index) =>
    bytes.subarray(index * sizeBytes, (index + 1) * sizeBytes),
  );
}

function readHeader(bytes: Uint8Array): string {
  return strFromU8(bytes.subarray(0, HEADER_SIZE_BYTES), true);
}

/** Resolves to the chunks of each KML file in a KMZ. Its images are never unpacked. */
async function unpackKmlFiles(bytes: Uint8Array, onProgress: ProgressHandler): Promise<Uint8Array[][]> {
  const files: Uint8Array[][] = [];
  let sizeBytes = 0;
  const archive = new Unzip((entry) => {
    if (!/\.kml$/i.test(entry.name) || entry.name.startsWith('__MACOSX/')) return;
    const chunks: Uint8Array[] = [];
    files.push(chunks);
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      sizeBytes += chunk.length;
      chunks.push(...splitBytes(chunk, CHUNK_SIZE_BYTES));
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  const archiveChunks = splitBytes(bytes, ARCHIVE_CHUNK_SIZE_BYTES);
  for (const [index, chunk] of archiveChunks.entries()) {
    try {
      archive.push(chunk, index === archiveChunks.length - 1);
    } catch (cause) {
      throw new TripFileError('This KMZ file is damaged or cut short. Export it again.', { cause });
    }
    assertFileSize(sizeBytes, ' once unpacked');
    await onProgress(0);
  }
  if (files.length === 0) throw createFormatError('a ZIP archive', 'Unzip it, and import the file inside.');
  return files;
}

function createUnknownFormatError(fileName: string): TripFileError {
  const extension = /\.(?!(?:gpx|km[lz]|(?:geo)?json)$)(\w{1,8})$/i.exec(fileName)?.[1];
  return createFormatError(
    extension ? `a file of type ${extension.toUpperCase()}` : 'a file of an unknown type',
  );
}

async function readTextFile(
  document: TripDocument,
  chunks: readonly Uint8Array[],
  fileName: string,
  onProgress: ProgressHandler,
): Promise<void> {
  const [firstChunk = new Uint8Array()] = chunks;
  const header = readHeader(firstChunk);
  const encoding = getBOMEncoding(firstChunk) ?? DECLARED_ENCODING.exec(header)?.[1] ?? 'UTF-8';
  let decoder: InstanceType<typeof TextDecoder> | undefined;
  let reader: TextReader | undefined;
  for (const [index, chunk] of chunks.entries()) {
    let text: string;
    try {
      text = (decoder ??= new TextDecoder(encoding, { fatal: true })).decode(chunk, { stream: true });
    } catch (cause) {
      if (!/^\W*[<{]/.test(header)) throw createUnknownFormatError(fileName);
      throw new TripFileError(
        `This file can’t be read as ${quoteValue(encoding)} text. Save it again as UTF-8.`,
        { cause },
      );
    }
    // XML forbids white space before its declaration, but files that were pasted or templated have it.
    if (!reader) text = text.trimStart();
    if (!reader && text) {
      if (!/^[<{[]/.test(text)) throw createUnknownFormatError(fileName);
      reader = text.startsWith('<') ? createXmlReader(document) : createGeoJsonReader(document);
    }
    reader?.readText(text);
    await onProgress((index + 1) / chunks.length);
  }
  if (!reader) throw new TripFileError('This file is empty.');
  await reader.finishDocument();
}

/** Reads GPX, KML, KMZ or GeoJSON, whichever `bytes` holds. `fileName` only names an unknown format. Throws TripFileError. */
export async function readTripFile(
  bytes: Uint8Array,
  fileName: string,
  onProgress: ProgressHandler,
): Promise<TripDocument> {
  const header = readHeader(bytes);
  for (const [signature, description, advice] of SIGNATURES) {
    if (signature.test(header)) throw createFormatError(description, advice);
  }
  const document = createTripDocument();
  const files = header.startsWith('PK')
    ? await unpackKmlFiles(bytes, onProgress)
    : [splitBytes(bytes, CHUNK_SIZE_BYTES)];
  for (const [index, chunks] of files.entries()) {
    await readTextFile(document, chunks, fileName, (fraction) =>
      onProgress((index + fraction) / files.length),
    );
  }
  return document;
}
