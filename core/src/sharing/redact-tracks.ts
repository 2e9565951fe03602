import type { TrackSample } from '../api/trips';
import { decodePoints } from '../sync/point-codec';
import { groupSegments, type LineRecord, type SegmentGroups } from '../trips/lines';
import { createSections, type TrackSection } from '../trips/track-sections';
import { findVisibleRanges, type PrivacyZone } from './privacy-zones';

export interface BlockSummary {
  sections: TrackSection[];
  lastPoint: TrackSample | null;
}

/** A run of a block's points outside every zone. `start` is the index of its first point. */
export interface VisiblePart {
  start: number;
  sections: TrackSection[];
}

/** Consecutive points of a segment. Each block after a segment's first repeats the previous block's last point. */
export interface TrackBlock {
  segmentId: string;
  firstSeq: number;
  /** The device that recorded the block, where known. */
  deviceId?: string | null;
  summary: BlockSummary;
  encodedPoints: string;
  /** The result of `listVisibleParts` for the zones in use, where the caller has it cached. */
  visibleParts?: VisiblePart[];
}

export interface BlockSegment {
  id: string;
  isTimed: boolean;
  blocks: TrackBlock[];
}

export function summarizePoints(points: readonly TrackSample[]): BlockSummary {
  return { sections: createSections(points), lastPoint: points.at(-1) ?? null };
}

/** `blocks` are ordered by segment, then by `firstSeq`. */
export function groupBlocks(
  blocks: readonly TrackBlock[],
  records: readonly LineRecord[],
): SegmentGroups<BlockSegment> {
  const segments = new Map<string, BlockSegment>();
  for (const block of blocks) {
    const segment = segments.get(block.segmentId) ?? { id: block.segmentId, isTimed: false, blocks: [] };
    segment.blocks.push(block);
    segment.isTimed ||= block.summary.sections.some(({ outline }) => outline.dayNumber !== null);
    segments.set(segment.id, segment);
  }
  return groupSegments([...segments.values()], records);
}

export function listVisibleParts(
  { encodedPoints }: TrackBlock,
  zones: readonly PrivacyZone[],
): VisiblePart[] {
  const points = decodePoints(encodedPoints);
  return findVisibleRanges(points, zones).map(([start, end]) => ({
    start,
    sections: createSections(points.slice(start, end)),
  }));
}

/**
 * The unbroken runs of `segments` outside `zones`. Their statistics also exclude the zones: a hidden length
 * would locate Home along the streets inside one.
 */
export function listVisibleRuns(
  segments: readonly BlockSegment[],
  zones: readonly PrivacyZone[],
): TrackSection[][] {
  const runs: TrackSection[][] = [];
  for (const block of segments.flatMap((segment) => segment.blocks)) {
    for (const { start, sections } of block.visibleParts ?? listVisibleParts(block, zones)) {
      const continuedRun = block.firstSeq > 0 && start === 0 ? runs.at(-1) : undefined;
      if (continuedRun) continuedRun.push(...sections);
      else runs.push([...sections]);
    }
  }
  return runs;
}
