import type { LatLon } from '../../api/common';
import { measureDistanceM } from '../../geo/distance';
import { MIN_COST_PER_M } from './costs';
import { JUNCTION_UNITS, LANDMARK_COST_UNIT, LANDMARK_COUNT, UNITS_PER_DEGREE } from './graph-format';
import type { OpenCell, Potential } from './search-tree';

/** A junction on the frontier of a stop's local search, with the exact cost between the two. */
export interface Gateway {
  cell: OpenCell;
  junction: number;
  cost: number;
}

/** NaN in a cell of the backbone, which has no junction positions. */
function getStraightCost({ graph: { header, columns } }: OpenCell, junction: number, stop: LatLon): number {
  if (columns.junctionPositions.length === 0) return NaN;
  const lon = (header.originX + columns.junctionPositions[junction * 2]! * JUNCTION_UNITS) / UNITS_PER_DEGREE;
  const lat =
    (header.originY + columns.junctionPositions[junction * 2 + 1]! * JUNCTION_UNITS) / UNITS_PER_DEGREE;
  return measureDistanceM({ lat, lon }, stop) * MIN_COST_PER_M;
}

/**
 * Returns a lower bound of the cost between a junction and `stop` through one of `gateways`. It comes from the
 * triangle inequality over the backbone's landmarks (ALT), or from the straight distance in a cell without them.
 */
export function createCostEstimate(gateways: readonly Gateway[], stop: LatLon): Potential {
  const firstVersion = gateways[0]?.cell.landmarks?.version;
  const version = gateways.every(({ cell }) => cell.landmarks?.version === firstVersion)
    ? firstVersion
    : undefined;
  const minSums = new Float64Array(LANDMARK_COUNT).fill(Infinity);
  const maxDifferences = new Float64Array(LANDMARK_COUNT).fill(-Infinity);
  let [minCost, minStraightExcess] = [Infinity, Infinity];
  for (const { cell, junction, cost } of gateways) {
    minCost = Math.min(minCost, cost);
    minStraightExcess = Math.min(minStraightExcess, cost - getStraightCost(cell, junction, stop) || 0);
    // Stored landmark costs are rounded down, so their difference can be one unit too large.
    const unitCount = cost / LANDMARK_COST_UNIT - 1;
    for (let landmark = 0; cell.landmarks?.costs && landmark < LANDMARK_COUNT; landmark++) {
      const landmarkCost = cell.landmarks.costs[junction * LANDMARK_COUNT + landmark]!;
      minSums[landmark] = Math.min(minSums[landmark]!, landmarkCost + unitCount);
      maxDifferences[landmark] = Math.max(maxDifferences[landmark]!, landmarkCost - unitCount);
    }
  }

  return (cell, junction) => {
    const { landmarks } = cell;
    if (landmarks === null || landmarks.costs === null || landmarks.version !== version)
      return Math.max(minCost, getStraightCost(cell, junction, stop) + minStraightExcess || 0);
    const { costs } = landmarks;
    let bound = minCost / LANDMARK_COST_UNIT;
    for (
      let landmark = 0, index = junction * LANDMARK_COUNT;
      landmark < LANDMARK_COUNT;
      landmark++, index++
    ) {
      const landmarkCost = costs[index]!;
      const before = minSums[landmark]! - landmarkCost;
      const reverseBound = landmarkCost - maxDifferences[landmark]!;
      if (before > bound) bound = before;
      if (reverseBound > bound) bound = reverseBound;
    }
    return bound * LANDMARK_COST_UNIT;
  };
}
