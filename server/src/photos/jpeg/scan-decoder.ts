import { BLOCK_LENGTH, type Component, type McuRow, visitBlocks } from './mcu-row';
import type { Scan } from './read-structure';

const MAX_CODE_LENGTH = 16;
const AC_TABLE_CLASS = 0x10;
/** The run length of the symbol that skips 16 zeros. A shorter run without a value ends the band. */
const MAX_RUN_LENGTH = 15;

/** Maps the next 16 bits to a code's length and symbol, as `length << 8 | symbol`; 0 where no code matches. */
function createLookupTable(definition: Buffer | undefined): Uint16Array {
  const table = new Uint16Array(2 ** MAX_CODE_LENGTH);
  let [start, symbolIndex] = [0, MAX_CODE_LENGTH];
  for (let length = 1; definition && length <= MAX_CODE_LENGTH; length++) {
    for (let count = 0; count < definition[length - 1]!; count++)
      table.fill((length << 8) | definition[symbolIndex++]!, start, (start += table.length >> length));
  }
  return table;
}

/** Decodes one scan of a progressive JPEG a row at a time, by the procedures of ITU-T T.81, annex G. */
export class ScanDecoder {
  private readonly components: Component[] = [];
  private readonly tables: Uint16Array[] = [];
  private readonly firstIndex: number;
  private readonly lastIndex: number;
  private readonly isRefinement: boolean;
  /** The weight of the lowest bit that this scan codes. */
  private readonly bitValue: number;
  private readonly predictions = new Int32Array(4);
  private bitOffset = 0;
  private mcuCount = 0;
  /** The blocks, from the current one, in which this band has no further new coefficients. */
  private endOfBandCount = 0;

  constructor(
    private readonly scan: Scan,
    private readonly row: McuRow,
  ) {
    const { header, huffmanTables } = scan;
    const bandOffset = 1 + 2 * header.readUInt8();
    this.firstIndex = header.readUInt8(bandOffset);
    this.lastIndex = Math.min(header.readUInt8(bandOffset + 1), BLOCK_LENGTH - 1);
    this.isRefinement = header.readUInt8(bandOffset + 2) > 15;
    this.bitValue = 1 << (header.readUInt8(bandOffset + 2) & 15);
    for (let offset = 1; offset < bandOffset; offset += 2) {
      const component = row.components.find(({ id }) => id === header[offset]);
      if (!component || this.components.includes(component))
        throw new Error(`Scan component ${header[offset]} is unknown or repeated`);
      const tableIds = header.readUInt8(offset + 1);
      const tableKey = this.firstIndex === 0 ? tableIds >> 4 : AC_TABLE_CLASS | (tableIds & 15);
      this.components.push(component);
      this.tables.push(createLookupTable(huffmanTables.get(tableKey)));
    }
  }

  /** Adds this scan's part of MCU row `rowIndex` to the row's coefficients. Rows must be decoded in order. */
  decodeRow(rowIndex: number): void {
    const { restartInterval, data } = this.scan;
    visitBlocks(this.row, rowIndex, this.components, (index, offset, isMcuStart) => {
      if (isMcuStart && restartInterval > 0 && this.mcuCount++ % restartInterval === 0) {
        this.bitOffset = (this.bitOffset + 7) & ~7;
        this.endOfBandCount = 0;
        this.predictions.fill(0);
      }
      const { coefficients } = this.components[index]!;
      if (this.firstIndex === 0) this.decodeDc(coefficients, offset, index);
      else if (this.isRefinement) this.refineBand(coefficients, offset);
      else this.decodeBand(coefficients, offset);
    });
    if (this.bitOffset > 8 * data.length) throw new Error(`The scan ends before MCU row ${rowIndex} does`);
  }

  private peekBits(count: number): number {
    const { data } = this.scan;
    const index = this.bitOffset >> 3;
    const window = ((data[index] ?? 0) << 16) | ((data[index + 1] ?? 0) << 8) | (data[index + 2] ?? 0);
    return (window >> (24 - (this.bitOffset & 7) - count)) & ((1 << count) - 1);
  }

  private readBits(count: number): number {
    const bits = this.peekBits(count);
    this.bitOffset += count;
    return bits;
  }

  private readSymbol(componentIndex: number): number {
    const entry = this.tables[componentIndex]![this.peekBits(MAX_CODE_LENGTH)]!;
    if (entry === 0) throw new Error(`No Huffman code matches at bit ${this.bitOffset}`);
    this.bitOffset += entry >> 8;
    return entry & 0xff;
  }

  private readSignedValue(size: number): number {
    const bits = this.readBits(size);
    return 2 * bits < 1 << size ? bits - (1 << size) + 1 : bits;
  }

  private decodeDc(coefficients: Int16Array, offset: number, componentIndex: number): void {
    if (this.isRefinement) {
      coefficients[offset]! |= this.readBits(1) * this.bitValue;
      return;
    }
    this.predictions[componentIndex]! += this.readSignedValue(this.readSymbol(componentIndex) & 15);
    coefficients[offset] = this.predictions[componentIndex]! * this.bitValue;
  }

  /** Returns 0 and sets `endOfBandCount` for a symbol that ends the band. */
  private readAcSymbol(): number {
    const symbol = this.readSymbol(0);
    const runLength = symbol >> 4;
    if ((symbol & 15) !== 0 || runLength === MAX_RUN_LENGTH) return symbol;
    this.endOfBandCount = (1 << runLength) + this.readBits(runLength);
    return 0;
  }

  private decodeBand(coefficients: Int16Array, offset: number): void {
    for (let index = this.firstIndex; index <= this.lastIndex && this.endOfBandCount === 0; index++) {
      const symbol = this.readAcSymbol();
      index += symbol >> 4;
      const value = this.readSignedValue(symbol & 15);
      if (value !== 0 && index <= this.lastIndex) coefficients[offset + index] = value * this.bitValue;
    }
    if (this.endOfBandCount > 0) this.endOfBandCount--;
  }

  /** Skips `zeroCount` zeros, refining each other coefficient on the way. Returns the position of the next zero. */
  private refineRun(coefficients: Int16Array, start: number, last: number, zeroCount: number): number {
    let position = start;
    for (; position <= last; position++) {
      const value = coefficients[position]!;
      if (value !== 0) coefficients[position] = value + this.readBits(1) * Math.sign(value) * this.bitValue;
      else if (zeroCount-- === 0) break;
    }
    return position;
  }

  private refineBand(coefficients: Int16Array, offset: number): void {
    const last = offset + this.lastIndex;
    let position = offset + this.firstIndex;
    while (position <= last && this.endOfBandCount === 0) {
      const symbol = this.readAcSymbol();
      if (symbol === 0) break;
      const value = this.readSignedValue(symbol & 15) * this.bitValue;
      position = this.refineRun(coefficients, position, last, symbol >> 4);
      if (position <= last) coefficients[position++] = value;
    }
    if (this.endOfBandCount === 0) return;
    this.refineRun(coefficients, position, last, BLOCK_LENGTH);
    this.endOfBandCount--;
  }
}
