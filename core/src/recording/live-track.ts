import type { Position } from '../api/common';
import type { TrackSample, TrackStatistics } from '../api/trips';
import { toPosition } from '../geo/distance';
import { simplifyLine } from '../trips/simplify';
import {
  addPointToStatistics,
  createSegmentStatistics,
  type SegmentStatistics,
  sumStatistics,
} from '../trips/statistics';
import { DISPLAY_TOLERANCE_M } from '../trips/track-sections';
import type { TrackSummary } from '../trips/track-summary';
import type { SampleRuns } from './sampler';

const MAX_TAIL_VERTEX_COUNT = 200;

/** A trip while it is recorded. A sample changes only the short `tail`, so the map rarely reloads `lines`. */
export interface LiveTrack {
  earlierStatistics: TrackStatistics;
  segmentStatistics: SegmentStatistics;
  lines: Position[][];
  tail: Position[];
}

export function createLiveTrack({
  statistics,
  lines,
}: Pick<TrackSummary, 'statistics' | 'lines'>): LiveTrack {
  return { earlierStatistics: statistics, segmentStatistics: createSegmentStatistics(), lines, tail: [] };
}

export function getLiveStatistics(track: LiveTrack): TrackStatistics {
  return sumStatistics([track.earlierStatistics, track.segmentStatistics]);
}

function mergeTail({ lines, tail }: LiveTrack): Position[][] {
  return tail.length > 1 ? [...lines, simplifyLine(tail, DISPLAY_TOLERANCE_M)] : lines;
}

function startSegment(track: LiveTrack): LiveTrack {
  return createLiveTrack({ statistics: getLiveStatistics(track), lines: mergeTail(track) });
}

function addSample(track: LiveTrack, sample: TrackSample): LiveTrack {
  const segmentStatistics = { ...track.segmentStatistics };
  addPointToStatistics(segmentStatistics, sample);
  const hasMoved = track.tail.length === 0 || segmentStatistics.distanceM > track.segmentStatistics.distanceM;
  const extended = {
    ...track,
    segmentStatistics,
    tail: hasMoved ? [...track.tail, toPosition(sample)] : track.tail,
  };
  return extended.tail.length < MAX_TAIL_VERTEX_COUNT
    ? extended
    : { ...extended, lines: mergeTail(extended), tail: extended.tail.slice(-1) };
}

export function extendLiveTrack(track: LiveTrack, runs: SampleRuns): LiveTrack {
  return runs.reduce(
    (current, samples, runIndex) => samples.reduce(addSample, runIndex > 0 ? startSegment(current) : current),
    track,
  );
}
