import simplify from 'simplify-js';
import type { Position } from '../api/common';
import type { ElevationSample } from '../api/trips';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '../geo/distance';

/** Douglas-Peucker is quadratic and recursive at worst, so it runs on windows of this many vertices. */
const WINDOW_SIZE = 2_000;

/** Removes vertices that lie within `toleranceM` of the remaining line. Both ends are kept. */
export function simplifyLine(line: readonly Position[], toleranceM: number): Position[] {
  const simplified = line.slice(0, 1);
  for (let start = 0; start < line.length - 1; start += WINDOW_SIZE) {
    const lonScale = Math.cos((line[start]?.[1] ?? 0) * RADIANS_PER_DEGREE);
    const vertices = line
      .slice(start, start + WINDOW_SIZE + 1)
      .map((position) => ({ x: position[0] * lonScale, y: position[1], position }));
    const retainedVertices = simplify(vertices, toleranceM / METRES_PER_DEGREE, true) as typeof vertices;
    for (const { position } of retainedVertices.slice(1)) simplified.push(position);
  }
  return simplified;
}

/** Keeps both ends, and the lowest and highest sample in each of `bucketCount` equal stretches. */
export function downsampleProfile(
  samples: readonly ElevationSample[],
  bucketCount: number,
): ElevationSample[] {
  const first = samples[0];
  const last = samples.at(-1);
  if (!first || !last) return [];
  const bucketLengthM = (last.distanceM - first.distanceM) / bucketCount || 1;
  const extremes: [lowest: ElevationSample, highest: ElevationSample][] = [];
  for (const sample of samples) {
    const bucketIndex = Math.floor((sample.distanceM - first.distanceM) / bucketLengthM);
    const bucket = (extremes[bucketIndex] ??= [sample, sample]);
    if (sample.elevationM < bucket[0].elevationM) bucket[0] = sample;
    if (sample.elevationM > bucket[1].elevationM) bucket[1] = sample;
  }
  return [...new Set([first, ...extremes.flat(), last])].sort(
    (left, right) => left.distanceM - right.distanceM,
  );
}
