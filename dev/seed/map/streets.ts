import type { Position } from '@saltbush/core/api/common';
import { RADIANS_PER_DEGREE } from '@saltbush/core/geo/distance';
import { interpolatePosition } from '@saltbush/core/geo/line-steps';
import alea from 'alea';
import type { SeedLine, TaggedPosition } from './network';
import { applyOffsetKm, findMinimum, listPairs, measureKm, measureOffsetKm } from './plane';
import type { StreetGrid } from './seed-data';

const HOUSE_FRACTIONS = [0.25, 0.5, 0.75];
const HOUSE_SETBACK_KM = 0.02;

/** The grid's `at` is the crossing of its middle column and its middle row. Indexes may be fractional. */
function getCorner(
  { at, bearingDeg, blockM, columns, rows }: StreetGrid,
  column: number,
  row: number,
): Position {
  const rightKm = ((column - Math.floor(columns.length / 2)) * blockM[0]) / 1000;
  const forwardKm = ((Math.floor(rows.length / 2) - row) * blockM[1]) / 1000;
  const [sin, cos] = [Math.sin(bearingDeg * RADIANS_PER_DEGREE), Math.cos(bearingDeg * RADIANS_PER_DEGREE)];
  return applyOffsetKm(at, [rightKm * cos + forwardKm * sin, forwardKm * cos - rightKm * sin]);
}

function listColumnCorners(grid: StreetGrid, column: number): Position[] {
  return grid.rows.map((_name, row) => getCorner(grid, column, row));
}

function listRowCorners(grid: StreetGrid, row: number): Position[] {
  return grid.columns.map((_name, column) => getCorner(grid, column, row));
}

/** The corners from beside the centre to the edge, along the middle street that points most nearly at `target`. */
export function listExitCorners(grid: StreetGrid, target: Position): Position[] {
  const middleStreets = [
    listColumnCorners(grid, Math.floor(grid.columns.length / 2)),
    listRowCorners(grid, Math.floor(grid.rows.length / 2)),
  ];
  const exits = middleStreets.flatMap((corners) => {
    const middle = Math.floor(corners.length / 2);
    return [corners.slice(0, middle).reverse(), corners.slice(middle + 1)];
  });
  return findMinimum(
    exits,
    ([corner = grid.at]) =>
      (measureKm(corner, target) - measureKm(grid.at, target)) / measureKm(grid.at, corner),
  );
}

/** The grid's streets, less the blocks whose ends are both in `roadVertices`, which a through road covers. */
export function buildStreets(grid: StreetGrid, roadVertices: ReadonlySet<string> = new Set()): SeedLine[] {
  const streets = [
    ...grid.columns.map((name, index, { length }) => ({
      name,
      index,
      length,
      corners: listColumnCorners(grid, index),
    })),
    ...grid.rows.map((name, index, { length }) => ({
      name,
      index,
      length,
      corners: listRowCorners(grid, index),
    })),
  ];
  return streets.flatMap(({ name, index, length, corners }) => {
    const isOuter = index === 0 || index === length - 1;
    const isMain = grid.isCity && (isOuter || index === Math.floor(length / 2));
    const random = alea(name, grid.postcode);
    // A country town's outer streets stop short at one end, which breaks up its outline.
    if (isOuter && !grid.isCity) corners.splice(random() < 0.5 ? 0 : -1, 1);
    const runs: Position[][] = [];
    for (const [start, end] of listPairs(corners)) {
      if (roadVertices.has(String(start)) && roadVertices.has(String(end))) continue;
      const run = runs.at(-1);
      if (run?.at(-1) === start) run.push(end);
      else runs.push([start, end]);
    }
    return runs.map((positions) => ({
      positions,
      tags: { name, highway: isMain ? 'secondary' : 'residential', surface: 'asphalt' },
    }));
  });
}

/** Numbers houses along `street` from 1, with odd numbers on the left. */
export function buildAddresses(townName: string, grid: StreetGrid, street: SeedLine): TaggedPosition[] {
  const positions = listPairs(street.positions).flatMap(([start, end]) => {
    const [east, north] = measureOffsetKm(start, end);
    const scale = HOUSE_SETBACK_KM / measureKm(start, end);
    return HOUSE_FRACTIONS.flatMap((fraction) =>
      [scale, -scale].map((side) =>
        applyOffsetKm(interpolatePosition(start, end, fraction), [-north * side, east * side]),
      ),
    );
  });
  return positions.map((position, index) => ({
    position,
    tags: {
      'addr:housenumber': String(index + 1),
      'addr:street': street.tags.name ?? '',
      'addr:suburb': townName,
      'addr:postcode': grid.postcode,
    },
  }));
}

export function buildTownOutline(grid: StreetGrid): SeedLine {
  const [right, near] = [grid.columns.length - 1, grid.rows.length - 1];
  const margin = 0.4;
  const corners = [
    [-margin, -margin],
    [right + margin, -margin],
    [right + margin, near + margin],
    [-margin, near + margin],
    [-margin, -margin],
  ] as const;
  return {
    tags: { landuse: 'residential' },
    positions: corners.map(([column, row]) => getCorner(grid, column, row)),
  };
}
