/** Heights in metres over one degree square, north row first. Edge samples repeat those of the neighbours. */
export interface HeightGrid {
  /** Samples per side. */
  size: number;
  heights: Int16Array;
}

/** SRTM's value for a missing sample. */
export const VOID_HEIGHT = -32768;

/** Samples per side of the reduced copies that low zooms read. Each divides both SRTM resolutions. */
export const OVERVIEW_SIZES = [76, 301] as const;

/** A void is filled to 1/40 degree (about 2.5 km) from its edge. Any remainder counts as no data. */
const MAX_FILL_DISTANCE_DEG = 1 / 40;

/** The SRTM name of the square with this south-west corner: `S36E148`. */
export function formatGridName(west: number, south: number): string {
  const latitude = `${south < 0 ? 'S' : 'N'}${String(Math.abs(south)).padStart(2, '0')}`;
  return `${latitude}${west < 0 ? 'W' : 'E'}${String(Math.abs(west)).padStart(3, '0')}`;
}

/** An .hgt file is a square of big-endian 16-bit integers. */
export function decodeHgt(bytes: Uint8Array): HeightGrid {
  const heights = new Int16Array(bytes.length / 2);
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  for (let index = 0; index < heights.length; index++) heights[index] = view.getInt16(index * 2);
  return { size: Math.sqrt(heights.length), heights };
}

export function encodeHgt({ heights }: HeightGrid): Uint8Array {
  const view = new DataView(new ArrayBuffer(heights.byteLength));
  for (let index = 0; index < heights.length; index++) view.setInt16(index * 2, heights[index]!);
  return new Uint8Array(view.buffer);
}

/** The mean of the valid samples within the given radii of a sample, or VOID_HEIGHT when there is none. */
function averageWindow(
  { size, heights }: HeightGrid,
  row: number,
  column: number,
  rowRadius: number,
  columnRadius: number,
): number {
  let sum = 0;
  let count = 0;
  for (let y = Math.max(0, row - rowRadius); y <= Math.min(size - 1, row + rowRadius); y++) {
    for (let x = Math.max(0, column - columnRadius); x <= Math.min(size - 1, column + columnRadius); x++) {
      const height = heights[y * size + x]!;
      if (height === VOID_HEIGHT) continue;
      sum += height;
      count++;
    }
  }
  return count > 0 ? Math.round(sum / count) : VOID_HEIGHT;
}

/** Fills voids in place, ring by ring from their edges, with the mean of the neighbouring samples. */
export function fillVoids(grid: HeightGrid): void {
  const { size, heights } = grid;
  let voidIndexes: number[] = [];
  for (let index = 0; index < heights.length; index++)
    if (heights[index] === VOID_HEIGHT) voidIndexes.push(index);
  for (let ring = 0; ring < size * MAX_FILL_DISTANCE_DEG && voidIndexes.length > 0; ring++) {
    const estimates = voidIndexes.map((index) =>
      averageWindow(grid, Math.floor(index / size), index % size, 1, 1),
    );
    voidIndexes.forEach((index, position) => (heights[index] = estimates[position]!));
    voidIndexes = voidIndexes.filter((index) => heights[index] === VOID_HEIGHT);
  }
}

/** The averaging window narrows to nothing at an edge, so neighbouring overviews agree along it. */
export function createOverview(grid: HeightGrid, size: number): HeightGrid {
  const step = (grid.size - 1) / (size - 1);
  const getRadius = (index: number): number => (index === 0 || index === size - 1 ? 0 : step / 2);
  const heights = new Int16Array(size * size);
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      heights[row * size + column] = averageWindow(
        grid,
        row * step,
        column * step,
        getRadius(row),
        getRadius(column),
      );
    }
  }
  return { size, heights };
}

/** Bilinear. `x` runs east and `y` south, from 0 to 1. Returns NaN beside a void. */
export function interpolateHeight({ size, heights }: HeightGrid, x: number, y: number): number {
  const column = Math.min(size - 2, Math.floor(x * (size - 1)));
  const row = Math.min(size - 2, Math.floor(y * (size - 1)));
  const index = row * size + column;
  const northWest = heights[index]!;
  const northEast = heights[index + 1]!;
  const southWest = heights[index + size]!;
  const southEast = heights[index + size + 1]!;
  if (Math.min(northWest, northEast, southWest, southEast) === VOID_HEIGHT) return NaN;
  const xFraction = x * (size - 1) - column;
  const north = northWest + (northEast - northWest) * xFraction;
  const south = southWest + (southEast - southWest) * xFraction;
  return north + (south - north) * (y * (size - 1) - row);
}
