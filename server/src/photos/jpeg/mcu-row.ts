export const BLOCK_LENGTH = 64;
const BLOCK_EDGE_PX = 8;

export interface Component {
  id: number;
  /** Blocks in each MCU. */
  horizontalFactor: number;
  verticalFactor: number;
  /** Blocks in the image, without those that only pad an MCU. */
  columnCount: number;
  rowCount: number;
  /** The blocks of the current MCU row, each in zigzag order. */
  coefficients: Int16Array;
}

/** One row of MCUs (minimum coded units), which is all of the image that is in memory at a time. */
export interface McuRow {
  mcuColumnCount: number;
  mcuRowCount: number;
  components: Component[];
}

export function createMcuRow(frame: Buffer): McuRow {
  const [height, width, componentCount] = [frame.readUInt16BE(1), frame.readUInt16BE(3), frame.readUInt8(5)];
  const samplings = Array.from({ length: componentCount }, (_value, index) => {
    const factors = componentCount === 1 ? 0x11 : frame.readUInt8(7 + 3 * index);
    return { id: frame[6 + 3 * index]!, horizontalFactor: factors >> 4, verticalFactor: factors & 15 };
  });
  const mcuColumns = width / BLOCK_EDGE_PX / Math.max(...samplings.map((item) => item.horizontalFactor));
  const mcuRows = height / BLOCK_EDGE_PX / Math.max(...samplings.map((item) => item.verticalFactor));
  const mcuColumnCount = Math.ceil(mcuColumns);
  const components = samplings.map(({ id, horizontalFactor, verticalFactor }) => ({
    id,
    horizontalFactor,
    verticalFactor,
    columnCount: Math.ceil(mcuColumns * horizontalFactor),
    rowCount: Math.ceil(mcuRows * verticalFactor),
    coefficients: new Int16Array(mcuColumnCount * horizontalFactor * verticalFactor * BLOCK_LENGTH),
  }));
  return { mcuColumnCount, mcuRowCount: Math.ceil(mcuRows), components };
}

/** Visits the blocks that a scan of `components` has in MCU row `rowIndex`, in coding order. */
export function visitBlocks(
  { mcuColumnCount }: McuRow,
  rowIndex: number,
  components: Component[],
  visitBlock: (componentIndex: number, offset: number, isMcuStart: boolean) => void,
): void {
  if (components.length === 1) {
    // A scan of one component has no padding blocks, and each of its blocks is an MCU.
    const { horizontalFactor, verticalFactor, columnCount, rowCount } = components[0]!;
    for (let y = 0; y < Math.min(verticalFactor, rowCount - rowIndex * verticalFactor); y++)
      for (let x = 0; x < columnCount; x++)
        visitBlock(0, (y * mcuColumnCount * horizontalFactor + x) * BLOCK_LENGTH, true);
    return;
  }
  for (let column = 0; column < mcuColumnCount; column++) {
    for (let index = 0; index < components.length; index++) {
      const { horizontalFactor, verticalFactor } = components[index]!;
      for (let y = 0; y < verticalFactor; y++) {
        for (let x = 0; x < horizontalFactor; x++) {
          const blockIndex = (y * mcuColumnCount + column) * horizontalFactor + x;
          visitBlock(index, blockIndex * BLOCK_LENGTH, index + x + y === 0);
        }
      }
    }
  }
}
