import polyline from '@mapbox/polyline';
import type { Bbox, Position } from '@saltbush/core/api/common';
import type { RoadCondition } from '@saltbush/core/api/conditions';
import { computeBbox } from '@saltbush/core/geo/bbox';
import { METRES_PER_DEGREE } from '@saltbush/core/geo/distance';
import { measureLengthM, sampleLine } from '@saltbush/core/geo/line-steps';
import simplify from 'simplify-js';

/** Below the router's tolerance for a line that was taken from the map. */
const ROAD_TOLERANCE_M = 10;

export type ConditionGeometry = Pick<RoadCondition, 'lat' | 'lon' | 'bbox' | 'polylines'>;

export function encodeLines(lines: readonly Position[][], toleranceM: number): string[] {
  return lines.map((line) => {
    const points = line.map(([x, y]) => ({ x, y }));
    return polyline.encode(simplify(points, toleranceM / METRES_PER_DEGREE, true).map(({ x, y }) => [y, x]));
  });
}

/**
 * The geometry of a condition along `lines`, with its marker at `position` or else in the middle of the longest.
 * Every device downloads it, so the bbox is rounded outwards to 0.01°.
 */
export function encodeGeometry(
  lines: readonly Position[][],
  { position, toleranceM = ROAD_TOLERANCE_M }: { position?: Position; toleranceM?: number } = {},
): ConditionGeometry {
  const lengthsM = lines.map(measureLengthM);
  const longest = lines[lengthsM.indexOf(lengthsM.reduce((max, lengthM) => Math.max(max, lengthM), 0))];
  const marker = position ?? sampleLine(longest!, 2)[1]!.position;
  const bbox = computeBbox([marker, ...lines.flat()])!;
  return {
    lon: Number(marker[0].toFixed(5)),
    lat: Number(marker[1].toFixed(5)),
    bbox: bbox.map((degrees, index) => (index < 2 ? Math.floor : Math.ceil)(degrees * 100) / 100) as Bbox,
    polylines: encodeLines(lines, toleranceM),
  };
}
