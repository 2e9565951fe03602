import { PbfReader } from 'pbf';
import type { Position } from '../../api/common';
import { BLOCK_EDGE_COUNT, type CellContent, UNITS_PER_DEGREE } from './graph-format';

/** The byte offset of a shape, and the grid x and y that its first delta is relative to. */
const CURSOR_LENGTH = 3;

/** Decodes the shapes of one cell. They are delta-encoded from the start of a block, so it keeps its position in the last one. */
export class ShapeReader {
  private readonly reader: PbfReader;
  /** By edge of `block`, up to and including `lastIndex`. */
  private readonly cursors = new Int32Array((BLOCK_EDGE_COUNT + 1) * CURSOR_LENGTH);
  private block = -1;
  private lastIndex = 0;

  constructor(private readonly cell: CellContent) {
    this.reader = new PbfReader(cell.columns.shapes as Uint8Array);
    this.cursors.set([0, cell.header.originX, cell.header.originY]);
  }

  readShape(edge: number): Position[] {
    const block = Math.floor(edge / BLOCK_EDGE_COUNT);
    if (block !== this.block) {
      this.block = block;
      this.lastIndex = 0;
      this.cursors[0] = this.cell.columns.blockOffsets[block]!;
    }
    const index = edge % BLOCK_EDGE_COUNT;
    while (this.lastIndex < index) this.decodeShape(this.lastIndex, null);
    const shape: Position[] = [];
    this.decodeShape(index, shape);
    return shape;
  }

  private decodeShape(index: number, shape: Position[] | null): void {
    const { reader, cursors } = this;
    const offset = index * CURSOR_LENGTH;
    reader.pos = cursors[offset]!;
    let x = cursors[offset + 1]!;
    let y = cursors[offset + 2]!;
    const prefix = reader.readVarint();
    if (prefix & 1) shape?.push([x / UNITS_PER_DEGREE, y / UNITS_PER_DEGREE]);
    for (let vertexCount = prefix >> 1; vertexCount > 0; vertexCount--) {
      x += reader.readSVarint();
      y += reader.readSVarint();
      shape?.push([x / UNITS_PER_DEGREE, y / UNITS_PER_DEGREE]);
    }
    cursors[offset + CURSOR_LENGTH] = reader.pos;
    cursors[offset + CURSOR_LENGTH + 1] = x;
    cursors[offset + CURSOR_LENGTH + 2] = y;
    this.lastIndex = Math.max(this.lastIndex, index + 1);
  }
}
