import type { TrackSample } from '../api/trips';
import { decodePoints } from '../sync/point-codec';
import { sumStatistics } from '../trips/statistics';
import {
  createSegmentSummary,
  extendSegmentSummary,
  type SegmentSummary,
  summarizeTrack,
  type TrackSummary,
} from '../trips/track-summary';
import { findVisibleRanges, type PrivacyZone } from './privacy-zones';

/** Consecutive points of a segment. Each block after a segment's first repeats the previous block's last point. */
export interface TrackBlock {
  firstSeq: number;
  /** The device that recorded the block, where known. */
  deviceId?: string | null;
  summary: SegmentSummary;
  /** May be null only when no zone touches the block, which is then used without decoding. */
  encodedPoints: string | null;
}

export function summarizePoints(points: readonly TrackSample[]): SegmentSummary {
  return extendSegmentSummary(createSegmentSummary(), points);
}

/** Mutates `run`. `next` starts at the last point of `run`. */
function extendRun(run: SegmentSummary, next: SegmentSummary): void {
  const offsetM = Math.round(run.statistics.distanceM);
  for (const { positions, profile } of next.blocks) {
    const shiftedProfile = profile.map((sample) => ({ ...sample, distanceM: sample.distanceM + offsetM }));
    run.blocks.push({ positions, profile: shiftedProfile });
  }
  const total = sumStatistics([run.statistics, next.statistics]);
  run.statistics = { ...next.statistics, ...total, pointCount: total.pointCount - 1 };
}

/** The statistics also exclude the zones: a hidden length would locate Home along the streets inside one. */
export function redactTracks(blocks: readonly TrackBlock[], zones: readonly PrivacyZone[]): TrackSummary {
  const runs: SegmentSummary[] = [];
  for (const { firstSeq, summary, encodedPoints } of blocks) {
    const points = encodedPoints === null ? null : decodePoints(encodedPoints);
    const parts = points
      ? findVisibleRanges(points, zones).map(([start, end]) => ({
          start,
          summary: summarizePoints(points.slice(start, end)),
        }))
      : [{ start: 0, summary }];
    for (const part of parts) {
      const continuedRun = firstSeq > 0 && part.start === 0 ? runs.at(-1) : undefined;
      if (continuedRun) extendRun(continuedRun, part.summary);
      else runs.push({ ...part.summary, blocks: [...part.summary.blocks] });
    }
  }
  return summarizeTrack(runs);
}
