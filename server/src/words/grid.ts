import type { Bbox, LatLon } from '@saltbush/core/api/common';

// Every constant here is part of the address format: changing one moves every address.
const ROWS_PER_DEGREE = 37_000;
const COVERED_AREAS: Bbox[] = [
  [112, -44, 154, -9], // The mainland, Tasmania and Torres Strait
  [158.9, -32, 159.4, -31], // Lord Howe Island
  [167.8, -30, 168.1, -28], // Norfolk Island
  [105.5, -11, 105.8, -10], // Christmas Island
  [96.7, -13, 97, -11], // Cocos (Keeling) Islands
];

/** One degree of latitude of a covered area. Its column count keeps cells about 3 m wide. */
interface Band {
  west: number;
  east: number;
  south: number;
  columnCount: number;
  firstCell: number;
}

const bands: Band[] = [];
let cellCount = 0;
for (const [west, areaSouth, east, north] of COVERED_AREAS) {
  for (let south = areaSouth; south < north; south++) {
    const columnCount = Math.round(
      (east - west) * ROWS_PER_DEGREE * Math.cos(((south + 0.5) * Math.PI) / 180),
    );
    bands.push({ west, east, south, columnCount, firstCell: cellCount });
    cellCount += columnCount * ROWS_PER_DEGREE;
  }
}

/** Returns null outside the covered areas. */
export function findCellIndex({ lat, lon }: LatLon): number | null {
  const band = bands.find(
    ({ west, east, south }) => lon >= west && lon <= east && lat >= south && lat <= south + 1,
  );
  if (!band) return null;
  const { west, east, south, columnCount, firstCell } = band;
  const row = Math.min(ROWS_PER_DEGREE - 1, Math.floor((lat - south) * ROWS_PER_DEGREE));
  const column = Math.min(columnCount - 1, Math.floor(((lon - west) / (east - west)) * columnCount));
  return firstCell + row * columnCount + column;
}

/** Returns null when no cell has `cellIndex`. */
export function findCellCenter(cellIndex: number): LatLon | null {
  const band = bands.findLast(({ firstCell }) => firstCell <= cellIndex);
  if (!band || cellIndex >= cellCount) return null;
  const { west, east, south, columnCount, firstCell } = band;
  const offset = cellIndex - firstCell;
  return {
    lat: Number((south + (Math.floor(offset / columnCount) + 0.5) / ROWS_PER_DEGREE).toFixed(6)),
    lon: Number((west + (((offset % columnCount) + 0.5) / columnCount) * (east - west)).toFixed(6)),
  };
}
