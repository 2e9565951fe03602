import type { Position } from '../api/common';
import type { ElevationSample, TrackSample, TrackStatistics } from '../api/trips';
import { roundToPlaces } from './precision';
import { downsampleProfile, limitVertexCount, simplifyLine } from './simplify';
import {
  addPointToStatistics,
  createSegmentStatistics,
  type SegmentStatistics,
  sumStatistics,
} from './statistics';

export const DISPLAY_TOLERANCE_M = 2;
const BLOCK_VERTEX_COUNT = 100;
const BLOCK_PROFILE_BUCKET_COUNT = 6;
const MAX_LINE_VERTEX_COUNT = 100_000;
const PROFILE_BUCKET_COUNT = 150;

/** A stretch of a segment as it is drawn. Only the last block grows; a full one is simplified once. */
interface DisplayBlock {
  positions: Position[];
  /** Distances count from the start of the segment. */
  profile: ElevationSample[];
}

export interface SegmentSummary {
  statistics: SegmentStatistics;
  blocks: DisplayBlock[];
}

/** What a screen shows of a trip's recordings. */
export interface TrackSummary {
  statistics: TrackStatistics;
  /** One line for each segment that has two or more distinct positions. */
  lines: Position[][];
  elevationProfile: ElevationSample[];
}

export function createSegmentSummary(): SegmentSummary {
  return { statistics: createSegmentStatistics(), blocks: [] };
}

function appendEmptyBlock(blocks: DisplayBlock[]): DisplayBlock {
  const block = { positions: [], profile: [] };
  blocks.push(block);
  return block;
}

/** Mutates and returns `summary`. Only its last block is read, so earlier blocks may be omitted. */
export function extendSegmentSummary(summary: SegmentSummary, points: Iterable<TrackSample>): SegmentSummary {
  const { statistics, blocks } = summary;
  let block = blocks.at(-1) ?? appendEmptyBlock(blocks);
  for (const point of points) {
    const isRepeated = point.lat === statistics.lastPoint?.lat && point.lon === statistics.lastPoint.lon;
    addPointToStatistics(statistics, point);
    if (isRepeated) continue;
    block.positions.push([roundToPlaces(point.lon, 6), roundToPlaces(point.lat, 6)]);
    if (point.altM !== null) {
      block.profile.push({ distanceM: Math.round(statistics.distanceM), elevationM: Math.round(point.altM) });
    }
    if (block.positions.length >= BLOCK_VERTEX_COUNT) {
      block.positions = simplifyLine(block.positions, DISPLAY_TOLERANCE_M);
      block.profile = downsampleProfile(block.profile, BLOCK_PROFILE_BUCKET_COUNT);
      block = appendEmptyBlock(blocks);
    }
  }
  return summary;
}

export function summarizeTrack(segments: readonly SegmentSummary[]): TrackSummary {
  const lines = segments.map(({ blocks }) => blocks.flatMap((block) => block.positions));
  const profile: ElevationSample[] = [];
  let offsetM = 0;
  for (const { statistics, blocks } of segments) {
    for (const { distanceM, elevationM } of blocks.flatMap((block) => block.profile)) {
      profile.push({ distanceM: offsetM + distanceM, elevationM });
    }
    offsetM += Math.round(statistics.distanceM);
  }
  return {
    statistics: sumStatistics(segments.map((segment) => segment.statistics)),
    lines: limitVertexCount(
      lines.filter((line) => line.length > 1),
      MAX_LINE_VERTEX_COUNT,
    ),
    elevationProfile: downsampleProfile(profile, PROFILE_BUCKET_COUNT),
  };
}
