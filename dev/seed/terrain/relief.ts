import type { Position } from '@saltbush/core/api/common';
import { measureLengthM } from '@saltbush/core/geo/line-steps';
import alea from 'alea';
import { createNoise2D } from 'simplex-noise';
import { drawCurve } from '../map/curves';
import type { Ridge } from '../map/seed-data';
import { getSamplePosition, type Grid, sampleGrid, visitNearLine } from './grid';

/** Height is the sum of the two: a smooth `plain`, and the `relief` of the hills that stand on it. */
export interface Landform {
  plain: Grid;
  relief: Grid;
}

const PEAK_RADIUS_KM = 1.3;
/** The foothills end at this multiple of a slope's stated width. */
const FOOT_WIDTH_RATIO = 1.7;
const STRIKE_RIDGE_SPACING_KM = 1.15;
const noise = createNoise2D(alea('Flinders Ranges'));

/** From 0 in sharp valleys to about 1 on rounded tops. `frequency` is in cycles per degree. */
export function sampleHillNoise(lon: number, lat: number, frequency: number): number {
  const x = lon * frequency;
  const y = lat * frequency;
  return (
    Math.abs(noise(x, y)) + Math.abs(noise(2.1 * x, 2.1 * y)) / 2.1 + Math.abs(noise(4.3 * x, 4.3 * y)) / 4.3
  );
}

function interpolateSeries(series: number[], fraction: number): number {
  const position = Math.max(0, Math.min(1, fraction)) * (series.length - 1);
  const index = Math.min(Math.floor(position), series.length - 2);
  return series[index]! + (series[index + 1]! - series[index]!) * (position - index);
}

export function raiseRidge({ plain, relief }: Landform, { via, heightsM, widthsKm }: Ridge): void {
  const maxWidthKm = Math.max(...widthsKm);
  const crest = drawCurve(via, { roughness: 0.2, bendLengthKm: 6 + 1.2 * maxWidthKm ** 2 });
  const lengthKm = measureLengthM(crest) / 1000;
  const spurSpacingKm = 1.5 + 0.45 * maxWidthKm;
  visitNearLine(relief, crest, FOOT_WIDTH_RATIO * maxWidthKm, ({ index, distanceKm, side, alongKm }) => {
    const descent = distanceKm / (FOOT_WIDTH_RATIO * interpolateSeries(widthsKm, (1 - side) / 2));
    if (descent >= 1) return;
    const [lon, lat] = getSamplePosition(relief, index);
    const crestM = interpolateSeries(heightsM, alongKm / lengthKm) - sampleGrid(plain, lon, lat);
    const knolls = sampleHillNoise(lon, lat, 34);
    const warp = noise(lon * 22, lat * 22);
    // Noise that varies along the crest, and little across it, makes spurs and gullies that run downhill.
    const spur = Math.abs(
      noise((alongKm + 0.5 * warp) / spurSpacingKm, (0.35 * side * distanceKm) / spurSpacingKm + lengthKm),
    );
    const mainSlope = (1 - descent) ** (3.6 - 2.1 * spur) * (0.72 + 0.12 * spur + 0.22 * knolls);
    // Tilted beds weather into low, broken ridges parallel to the crest.
    const bedding = Math.abs(Math.sin((Math.PI * (distanceKm + 0.2 * warp)) / STRIKE_RIDGE_SPACING_KM));
    const foothills = descent * (1 - descent) * (0.28 * knolls + 0.5 * (1 - bedding) * spur);
    const heightM = crestM * (mainSlope + foothills);
    if (heightM > 0) relief.values[index] = Math.sqrt(Math.sqrt(relief.values[index]! ** 4 + heightM ** 4));
  });
}

/** Raises or lowers the ground around `position` until the height there is `heightM`. */
export function fitPeak({ plain, relief }: Landform, position: Position, heightM: number): void {
  const errorM = heightM - sampleGrid(plain, ...position) - sampleGrid(relief, ...position);
  const radiusKm = Math.max(PEAK_RADIUS_KM, Math.abs(errorM) / 100);
  visitNearLine(relief, [position, position], radiusKm, ({ index, distanceKm }) => {
    relief.values[index]! += errorM * (1 - distanceKm / radiusKm) ** 2;
  });
}

/** Removes `depth` (0 to 1) of the relief along `line`, and less towards `radiusKm`. Through a ridge, this is a gorge. */
export function carveValley(relief: Grid, line: Position[], radiusKm: number, depth: number): void {
  visitNearLine(relief, line, radiusKm, ({ index, distanceKm }) => {
    relief.values[index]! *= 1 - depth * (1 - distanceKm / radiusKm) ** 2;
  });
}
