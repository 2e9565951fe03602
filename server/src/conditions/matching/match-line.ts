import type { Position } from '@saltbush/core/api/common';
import { type LineSample, measureAlignment, measureLengthM, sampleLine } from '@saltbush/core/geo/line-steps';
import type { IndexedRoad, RoadIndex, RoadProjection } from './road-index';
import type { NameMatch, NameComparer } from './road-names';

const SAMPLE_SPACING_M = 25;
const SAMPLE_COUNT_RANGE = { min: 4, max: 40_000 };
const SEARCH_RADIUS_M = 200;
const CANDIDATES_PER_SAMPLE = 8;
const MIN_ALIGNMENT = 0.7;
/** A sample on a road costs `base` at no offset, and as much as leaving it unmatched at `limitM`. */
const OFFSET_COSTS: Record<NameMatch, { base: number; limitM: number }> = {
  same: { base: 0, limitM: 150 },
  unknown: { base: 0.15, limitM: 40 },
  different: { base: 0.35, limitM: 20 },
};
/** The cap lets a match continue through a short stretch where the two lines part. */
const SAMPLE_COSTS = { unmatched: 1, misaligned: 1.2, max: 1.5 };
const TRANSITION_COSTS = { sameTrack: 0.2, junction: 0.6, unmatched: 2, disconnected: 3 };
/** An end this near a junction is at the junction, so that it does not close the road beyond. */
const JUNCTION_SNAP_M = 40;
/** Unless its name agrees, a road that follows less than this, and less than half the line, only crosses or forks. */
const MIN_UNCONFIRMED_LENGTH_M = 1000;
const MAX_MEDIAN_WIDTH_M = 80;

/** `fromM` and `toM` are in the direction of the event's line. */
export interface RoadInterval {
  road: IndexedRoad;
  fromM: number;
  toM: number;
}

export interface LineMatch {
  intervals: RoadInterval[];
  unmatchedLines: Position[][];
}

/** `alignment` is positive when the line runs in the direction of the road. */
type RoadFilter = (projection: RoadProjection, alignment: number) => boolean;

interface Assignment {
  sample: LineSample;
  projection: RoadProjection | null;
}

interface PathNode extends Assignment {
  cost: number;
  previous?: PathNode;
}

/** True when `road` may be the opposite carriageway of `matched`. */
export function isCarriagewayPair(matched: IndexedRoad, { road, offsetM }: RoadProjection): boolean {
  return (
    road !== matched &&
    road.onewaySign * matched.onewaySign !== 0 &&
    road.name === matched.name &&
    road.highway === matched.highway &&
    offsetM <= MAX_MEDIAN_WIDTH_M
  );
}

function groupConsecutive<Item>(items: readonly Item[], getKey: (item: Item) => unknown): Item[][] {
  const groups: Item[][] = [];
  for (const item of items) {
    const group = groups.at(-1);
    if (group && getKey(group[0]!) === getKey(item)) group.push(item);
    else groups.push([item]);
  }
  return groups;
}

function listCandidates(
  index: RoadIndex,
  sample: LineSample,
  compareName: NameComparer,
  isEligible: RoadFilter,
): PathNode[] {
  const candidates = new Map<IndexedRoad, PathNode>();
  for (const projection of index.listProjections(sample.position, SEARCH_RADIUS_M)) {
    const alignment = measureAlignment(projection.step, sample.step);
    if (!isEligible(projection, alignment)) continue;
    const { base, limitM } = OFFSET_COSTS[compareName(projection.road)];
    const cost =
      base +
      ((1 - base) * projection.offsetM) / limitM +
      (Math.abs(alignment) < MIN_ALIGNMENT ? SAMPLE_COSTS.misaligned : 0);
    if (cost < (candidates.get(projection.road)?.cost ?? Infinity))
      candidates.set(projection.road, { sample, projection, cost });
  }
  return [...candidates.values()]
    .sort((first, second) => first.cost - second.cost)
    .slice(0, CANDIDATES_PER_SAMPLE)
    .map((node) => ({ ...node, cost: Math.min(node.cost, SAMPLE_COSTS.max) }))
    .concat({ sample, projection: null, cost: SAMPLE_COSTS.unmatched });
}

function getTransitionCost(from: IndexedRoad | undefined, to: IndexedRoad | undefined): number {
  if (from === to) return 0;
  if (!from || !to) return TRANSITION_COSTS.unmatched;
  if (from.trackId === to.trackId) return TRANSITION_COSTS.sameTrack;
  return from.neighbours.has(to) ? TRANSITION_COSTS.junction : TRANSITION_COSTS.disconnected;
}

/** Viterbi: the cheapest assignment of each sample to a road or to none. */
function assignSamples(candidateLists: readonly PathNode[][]): Assignment[] {
  const findMinCost = (nodes: PathNode[]): PathNode =>
    nodes.reduce((cheapest, node) => (node.cost < cheapest.cost ? node : cheapest));
  const lastNodes = candidateLists.reduce((previousNodes, candidates) =>
    candidates.map((candidate) =>
      findMinCost(
        previousNodes.map((previous) => ({
          ...candidate,
          previous,
          cost:
            previous.cost +
            getTransitionCost(previous.projection?.road, candidate.projection?.road) +
            candidate.cost,
        })),
      ),
    ),
  );
  const path: Assignment[] = [];
  for (let node: PathNode | undefined = findMinCost(lastNodes); node; node = node.previous) path.push(node);
  return path.reverse();
}

function snapToJunction({ road, alongM, offsetM }: RoadProjection): number {
  const nearestM = road.junctionsM.reduce((best, junctionM) =>
    Math.abs(junctionM - alongM) < Math.abs(best - alongM) ? junctionM : best,
  );
  return Math.abs(nearestM - alongM) <= JUNCTION_SNAP_M + offsetM ? nearestM : alongM;
}

function listIntervals(assignments: readonly Assignment[]): RoadInterval[] {
  const runs = groupConsecutive(assignments, ({ projection }) => projection?.road).flatMap((run) => {
    const [first, last] = [run[0]!.projection, run.at(-1)!.projection];
    return first && last ? { first, last } : [];
  });
  const measureRuns = (getDistanceM: (projection: RoadProjection) => number): RoadInterval[] =>
    runs
      .map(({ first, last }) => ({ road: first.road, fromM: getDistanceM(first), toM: getDistanceM(last) }))
      .filter(({ fromM, toM }) => fromM !== toM);
  const snapped = measureRuns(snapToJunction);
  // Both ends of a very short line can snap to one junction.
  return snapped.length > 0 ? snapped : measureRuns(({ alongM }) => alongM);
}

/**
 * The roads that `line` runs along, by offset, direction, connectivity and name. With `isDirected`, only the
 * carriageways that can be driven in the direction of `line`; otherwise both of a divided road.
 */
export function matchLine(
  index: RoadIndex,
  line: readonly Position[],
  compareName: NameComparer,
  isDirected: boolean,
): LineMatch {
  const lengthM = measureLengthM(line);
  const { min, max } = SAMPLE_COUNT_RANGE;
  const samples = sampleLine(line, Math.min(max, Math.max(min, Math.ceil(lengthM / SAMPLE_SPACING_M))));
  const minSampleCount = samples.length * Math.min(0.5, MIN_UNCONFIRMED_LENGTH_M / lengthM);
  function matchSamples(isEligible: RoadFilter): Assignment[] {
    const path = assignSamples(
      samples.map((sample) => listCandidates(index, sample, compareName, isEligible)),
    );
    return groupConsecutive(path, ({ projection }) => projection === null).flatMap((chain) =>
      chain.length >= minSampleCount
        ? chain
        : chain.map(({ sample, projection }) => ({
            sample,
            projection: projection && compareName(projection.road) === 'same' ? projection : null,
          })),
    );
  }

  const assignments = matchSamples(({ road }, alignment) => !isDirected || road.onewaySign * alignment >= 0);
  const intervals = listIntervals(assignments);
  const oneways = isDirected ? [] : intervals.filter(({ road }) => road.onewaySign !== 0);
  const oppositeAssignments = [1, -1].flatMap((flowSign) => {
    const matched = oneways.filter(({ road, fromM, toM }) => road.onewaySign * (toM - fromM) * flowSign > 0);
    const isOpposite: RoadFilter = (projection, alignment) =>
      projection.road.onewaySign * alignment * flowSign < 0 &&
      matched.some(({ road }) => isCarriagewayPair(road, projection));
    return matched.length > 0 ? [matchSamples(isOpposite)] : [];
  });
  return {
    intervals: [...intervals, ...oppositeAssignments.flatMap(listIntervals)],
    unmatchedLines: groupConsecutive(assignments, ({ projection }) => projection === null)
      .filter((chain) => chain[0]!.projection === null)
      .map((chain) => chain.map(({ sample }) => sample.position)),
  };
}
