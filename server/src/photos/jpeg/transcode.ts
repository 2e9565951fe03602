import { readFile } from 'node:fs/promises';
import { BLOCK_LENGTH, createMcuRow, type McuRow, visitBlocks } from './mcu-row';
import { MARKERS, readJpegStructure, type Segment } from './read-structure';
import { ScanDecoder } from './scan-decoder';

const MAX_BLOCKS_PER_MCU = 10;
/** A symbol and a value, with every byte stuffed. */
const MAX_BYTES_PER_COEFFICIENT = 6;
const END_OF_BLOCK = 0x00;
const SIXTEEN_ZEROS = 0xf0;

/** In these Huffman tables each symbol is its own code, so that encoding needs no look-up. */
const DC_TABLE = { key: 0x00, codeLength: 5, symbolCount: 16 };
const AC_TABLE = { key: 0x10, codeLength: 8, symbolCount: 255 };

function encodeHuffmanTable({ key, codeLength, symbolCount }: typeof DC_TABLE): Segment {
  const counts = Buffer.alloc(16).fill(symbolCount, codeLength - 1, codeLength);
  return {
    marker: MARKERS.huffmanTables,
    content: Buffer.from([key, ...counts, ...Array(symbolCount).keys()]),
  };
}

function encodeSegment({ marker, content }: Segment): Buffer {
  const length = content.length + 2;
  return Buffer.concat([Buffer.from([0xff, marker, length >> 8, length]), content]);
}

/** Encodes every component in one scan, by the procedures of ITU-T T.81, annex F. */
class SequentialEncoder {
  private readonly output: Buffer;
  private readonly predictions: number[];
  private outputLength = 0;
  private pendingBits = 0;
  private pendingBitCount = 0;

  constructor(private readonly row: McuRow) {
    const coefficientCount = row.components.reduce((sum, item) => sum + item.coefficients.length, 0);
    this.output = Buffer.alloc(coefficientCount * MAX_BYTES_PER_COEFFICIENT);
    this.predictions = row.components.map(() => 0);
  }

  encodeRow(rowIndex: number): Buffer {
    const { components, mcuRowCount } = this.row;
    this.outputLength = 0;
    visitBlocks(this.row, rowIndex, components, (index, offset) => this.encodeBlock(index, offset));
    // The last byte is padded with ones.
    if (rowIndex === mcuRowCount - 1) this.writeBits(-1, 7);
    return Buffer.from(this.output.subarray(0, this.outputLength));
  }

  private writeBits(bits: number, count: number): void {
    this.pendingBits = (this.pendingBits << count) | (bits & ((1 << count) - 1));
    for (this.pendingBitCount += count; this.pendingBitCount >= 8; this.pendingBitCount -= 8) {
      const byte = (this.pendingBits >> (this.pendingBitCount - 8)) & 0xff;
      this.output[this.outputLength++] = byte;
      if (byte === 0xff) this.output[this.outputLength++] = 0;
    }
  }

  private writeValue(value: number, runLength: number, codeLength: number): void {
    const size = 32 - Math.clz32(Math.abs(value));
    this.writeBits((runLength << 4) | size, codeLength);
    this.writeBits(value < 0 ? value - 1 : value, size);
  }

  private encodeBlock(componentIndex: number, offset: number): void {
    const { coefficients } = this.row.components[componentIndex]!;
    this.writeValue(coefficients[offset]! - this.predictions[componentIndex]!, 0, DC_TABLE.codeLength);
    this.predictions[componentIndex] = coefficients[offset]!;
    let runLength = 0;
    for (let position = offset + 1; position < offset + BLOCK_LENGTH; position++) {
      if (coefficients[position] === 0) {
        runLength++;
        continue;
      }
      for (; runLength >= 16; runLength -= 16) this.writeBits(SIXTEEN_ZEROS, AC_TABLE.codeLength);
      this.writeValue(coefficients[position]!, runLength, AC_TABLE.codeLength);
      runLength = 0;
    }
    if (runLength > 0) this.writeBits(END_OF_BLOCK, AC_TABLE.codeLength);
  }
}

/**
 * Rewrites a progressive JPEG without loss as a sequential one, which libjpeg can stream. libjpeg and jpegtran hold
 * every coefficient of a progressive image, up to 8 bytes a pixel; this decodes all scans together, a row at a time.
 * Resolves to null for a layout that it does not support, and rejects for a damaged file.
 */
export async function transcodeToSequential(file: string | Uint8Array): Promise<Uint8Array | null> {
  const structure = readJpegStructure(typeof file === 'string' ? await readFile(file) : Buffer.from(file));
  if (!structure) return null;
  const row = createMcuRow(structure.frame);
  const { components } = row;
  const blockCount = components.reduce((sum, item) => sum + item.horizontalFactor * item.verticalFactor, 0);
  if (blockCount > MAX_BLOCKS_PER_MCU) return null;
  const scanHeader = [components.length, ...components.flatMap(({ id }) => [id, 0]), 0, BLOCK_LENGTH - 1, 0];
  const segments = [
    ...structure.segments,
    { marker: MARKERS.sequentialFrame, content: structure.frame },
    ...[DC_TABLE, AC_TABLE].map(encodeHuffmanTable),
    { marker: MARKERS.startOfScan, content: Buffer.from(scanHeader) },
  ];
  const parts = [Buffer.from([0xff, MARKERS.startOfImage]), ...segments.map(encodeSegment)];
  const decoders = structure.scans.map((scan) => new ScanDecoder(scan, row));
  const encoder = new SequentialEncoder(row);
  for (let rowIndex = 0; rowIndex < row.mcuRowCount; rowIndex++) {
    for (const { coefficients } of components) coefficients.fill(0);
    for (const decoder of decoders) decoder.decodeRow(rowIndex);
    parts.push(encoder.encodeRow(rowIndex));
  }
  return Buffer.concat([...parts, Buffer.from([0xff, MARKERS.endOfImage])]);
}
