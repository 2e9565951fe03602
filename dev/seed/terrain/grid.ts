import type { Bbox, Position } from '@saltbush/core/api/common';
import { measureOffsetKm } from '../map/plane';

/** Samples over `bbox`, north row first. The outer samples lie on its edges. */
export interface Grid {
  bbox: Bbox;
  samplesPerDegree: number;
  columnCount: number;
  rowCount: number;
  values: Float32Array;
}

/** A sample's relation to the nearest point of a line. */
interface LineProximity {
  index: number;
  distanceKm: number;
  /** 1 to the left of the line's direction, -1 to its right, and between them beyond an end. */
  side: number;
  alongKm: number;
}

export function createGrid(bbox: Bbox, samplesPerDegree: number): Grid {
  const columnCount = Math.round((bbox[2] - bbox[0]) * samplesPerDegree) + 1;
  const rowCount = Math.round((bbox[3] - bbox[1]) * samplesPerDegree) + 1;
  return { bbox, samplesPerDegree, columnCount, rowCount, values: new Float32Array(columnCount * rowCount) };
}

export function getSamplePosition({ bbox, samplesPerDegree, columnCount }: Grid, index: number): Position {
  return [
    bbox[0] + (index % columnCount) / samplesPerDegree,
    bbox[3] - Math.floor(index / columnCount) / samplesPerDegree,
  ];
}

/** Replaces every sample with `computeValue` of its position and current value. */
export function fillGrid(
  grid: Grid,
  computeValue: (lon: number, lat: number, value: number) => number,
): Grid {
  const { bbox, samplesPerDegree, columnCount, rowCount, values } = grid;
  for (let row = 0, index = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++, index++)
      values[index] = computeValue(
        bbox[0] + column / samplesPerDegree,
        bbox[3] - row / samplesPerDegree,
        values[index]!,
      );
  }
  return grid;
}

/** Bilinear. The position must be within the grid's `bbox`. */
export function sampleGrid(
  { bbox, samplesPerDegree, columnCount, rowCount, values }: Grid,
  lon: number,
  lat: number,
): number {
  const x = (lon - bbox[0]) * samplesPerDegree;
  const y = (bbox[3] - lat) * samplesPerDegree;
  const column = Math.min(x | 0, columnCount - 2);
  const row = Math.min(y | 0, rowCount - 2);
  const north = row * columnCount + column;
  const south = north + columnCount;
  const northValue = values[north]! + (values[north + 1]! - values[north]!) * (x - column);
  const southValue = values[south]! + (values[south + 1]! - values[south]!) * (x - column);
  return northValue + (southValue - northValue) * (y - row);
}

/** Calls `visitSample` once for each sample within `radiusKm` of `line`. */
export function visitNearLine(
  grid: Grid,
  line: Position[],
  radiusKm: number,
  visitSample: (proximity: LineProximity) => void,
): void {
  const { bbox, samplesPerDegree, columnCount, rowCount } = grid;
  const [lon, lat] = line[0]!;
  const [columnKm, rowKm] = measureOffsetKm(
    [lon, lat],
    [lon + 1 / samplesPerDegree, lat + 1 / samplesPerDegree],
  );
  // Kilometres east and south of the grid's north-west corner.
  const xs = line.map((position) => (position[0] - bbox[0]) * samplesPerDegree * columnKm);
  const ys = line.map((position) => (bbox[3] - position[1]) * samplesPerDegree * rowKm);
  let travelledKm = 0;
  const segments = line.slice(1).map((_position, index) => {
    const [x, y, startKm] = [xs[index]!, ys[index]!, travelledKm];
    const [deltaX, deltaY] = [xs[index + 1]! - x, ys[index + 1]! - y];
    const lengthKm = Math.hypot(deltaX, deltaY);
    travelledKm += lengthKm;
    return { x, y, deltaX, deltaY, lengthKm, startKm };
  });

  const distancesKm = new Float32Array(columnCount).fill(Infinity);
  const sides = new Float32Array(columnCount);
  const alongsKm = new Float32Array(columnCount);
  const lastRow = Math.min(rowCount - 1, (Math.max(...ys) + radiusKm) / rowKm);
  for (let row = Math.max(0, Math.ceil((Math.min(...ys) - radiusKm) / rowKm)); row <= lastRow; row++) {
    const columns: number[] = [];
    for (const { x, y, deltaX, deltaY, lengthKm, startKm } of segments) {
      const southKm = row * rowKm - y;
      const reachKm = Math.sqrt((radiusKm + lengthKm) ** 2 - southKm ** 2);
      if (Number.isNaN(reachKm)) continue;
      const lastColumn = Math.min(columnCount - 1, (x + reachKm) / columnKm);
      for (let column = Math.max(0, Math.ceil((x - reachKm) / columnKm)); column <= lastColumn; column++) {
        const eastKm = column * columnKm - x;
        const fraction = Math.max(
          0,
          Math.min(1, (eastKm * deltaX + southKm * deltaY) / (lengthKm * lengthKm || 1)),
        );
        const gapX = eastKm - fraction * deltaX;
        const gapY = southKm - fraction * deltaY;
        const distanceKm = Math.sqrt(gapX * gapX + gapY * gapY);
        if (distanceKm >= radiusKm || distanceKm >= distancesKm[column]!) continue;
        if (distancesKm[column] === Infinity) columns.push(column);
        distancesKm[column] = distanceKm;
        sides[column] = (eastKm * deltaY - southKm * deltaX) / (lengthKm * distanceKm || 1);
        alongsKm[column] = startKm + fraction * lengthKm;
      }
    }
    for (const column of columns) {
      visitSample({
        index: row * columnCount + column,
        distanceKm: distancesKm[column]!,
        side: sides[column]!,
        alongKm: alongsKm[column]!,
      });
      distancesKm[column] = Infinity;
    }
  }
}
