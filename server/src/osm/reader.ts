import { type FileHandle, open } from 'node:fs/promises';
import { promisify } from 'node:util';
import { inflate } from 'node:zlib';
import { PbfReader } from 'pbf';
import { OperatorError } from '../operator-error';
import { decodeBlock, type OsmBlock } from './decode-block';
import { ENTITY_TYPES, type OsmEntityType } from './types';

// Limits and field numbers follow fileformat.proto: https://wiki.openstreetmap.org/wiki/PBF_Format
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOB_BYTES = 32 * 1024 * 1024;
const SUPPORTED_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];

/** The entity types and end offset of each data block, by its start offset. One pass fills it for those after it. */
export type BlockDirectory = Map<number, Record<OsmEntityType, boolean> & { endOffset: number }>;

async function readRange(file: FileHandle, offset: number, length: number): Promise<Buffer> {
  const { buffer, bytesRead } = await file.read(Buffer.allocUnsafe(length), 0, length, offset);
  if (bytesRead < length) throw new Error(`file is truncated at byte ${offset + bytesRead}`);
  return buffer;
}

async function decodeBlob(blob: Buffer): Promise<Uint8Array> {
  const { raw, compressed } = new PbfReader(blob).readFields<{ raw?: Uint8Array; compressed?: Uint8Array }>(
    (field, fields, pbf) => {
      if (field === 1) fields.raw = pbf.readBytes();
      else if (field === 3) fields.compressed = pbf.readBytes();
    },
    {},
  );
  if (raw) return raw;
  if (!compressed) throw new Error('a block uses a compression other than zlib');
  return promisify(inflate)(compressed, { maxOutputLength: MAX_BLOB_BYTES, chunkSize: 256 * 1024 });
}

async function readFileBlock(
  file: FileHandle,
  offset: number,
): Promise<{ blockType: string; content: Uint8Array; endOffset: number }> {
  const headerLength = (await readRange(file, offset, 4)).readUInt32BE();
  if (headerLength > MAX_HEADER_BYTES) throw new Error(`missing block header at byte ${offset}`);
  const { blockType, blobLength } = new PbfReader(await readRange(file, offset + 4, headerLength)).readFields(
    (field, header, pbf) => {
      if (field === 1) header.blockType = pbf.readString();
      else if (field === 3) header.blobLength = pbf.readVarint();
    },
    { blockType: '', blobLength: 0 },
  );
  if (!blockType || blobLength > MAX_BLOB_BYTES) throw new Error(`the block at byte ${offset} is corrupt`);
  const blobOffset = offset + 4 + headerLength;
  const content = await decodeBlob(await readRange(file, blobOffset, blobLength));
  return { blockType, content, endOffset: blobOffset + blobLength };
}

function checkRequiredFeatures(headerBlock: Uint8Array): void {
  new PbfReader(headerBlock).readFields((field, _result, pbf) => {
    if (field !== 4) return;
    const feature = pbf.readString();
    if (!SUPPORTED_FEATURES.includes(feature)) throw new Error(`unsupported required feature ${feature}`);
  }, null);
}

/**
 * Streams a file block by block, decoding only `types` and skipping the blocks that `directory` lists without any.
 * An unreadable file throws an OperatorError.
 */
export async function* readOsmBlocks(
  filePath: string,
  types: readonly OsmEntityType[] = ENTITY_TYPES,
  directory: BlockDirectory = new Map(),
): AsyncGenerator<OsmBlock> {
  let file: FileHandle | undefined;
  try {
    file = await open(filePath);
    const { size } = await file.stat();
    const header = await readFileBlock(file, 0);
    if (header.blockType !== 'OSMHeader') throw new Error('first block type is not OSMHeader');
    checkRequiredFeatures(header.content);
    for (let offset = header.endOffset; offset < size;) {
      const entry = directory.get(offset);
      if (entry && !types.some((type) => entry[type])) {
        offset = entry.endOffset;
        continue;
      }
      const { blockType, content, endOffset } = await readFileBlock(file, offset);
      if (blockType === 'OSMData') {
        const block = decodeBlock(content, types);
        directory.set(offset, {
          node: block.hasNodes,
          way: block.wayCount > 0,
          relation: block.relationCount > 0,
          endOffset,
        });
        yield block;
      }
      offset = endOffset;
    }
  } catch (error) {
    throw new OperatorError(
      `Cannot read ${filePath} as an OSM PBF file: ${(error as Error).message}. Check the path, or download the .osm.pbf extract again.`,
      { cause: error },
    );
  } finally {
    await file?.close();
  }
}
