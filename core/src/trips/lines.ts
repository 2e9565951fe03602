import type { TripLine } from '../api/trips';

export type LineRecord = Omit<TripLine, 'tripId' | 'updatedAt' | 'deleted'>;

/** A line to follow, or a recorded track that has a name of its own. */
export interface NamedLine<Segment> extends Pick<TripLine, 'name' | 'note'> {
  /** The id of its first segment. */
  id: string;
  /** Null for an untimed segment that has never been named. */
  recordId: string | null;
  isRecorded: boolean;
  segments: Segment[];
}

export interface SegmentGroups<Segment> {
  /** The recorded segments. */
  recordedSegments: Segment[];
  namedLines: NamedLine<Segment>[];
}

/** A segment with times was driven, and one without is a line to follow. Removed ones are omitted. */
export function groupSegments<Segment extends { id: string; isTimed: boolean }>(
  segments: readonly Segment[],
  records: readonly LineRecord[],
): SegmentGroups<Segment> {
  const recordsBySegmentId = new Map<string, LineRecord>();
  for (const record of records) {
    for (const segmentId of record.segmentIds) {
      if (!recordsBySegmentId.get(segmentId)?.isRemoved) recordsBySegmentId.set(segmentId, record);
    }
  }
  const recordedSegments: Segment[] = [];
  const namedLines = new Map<string, NamedLine<Segment>>();
  let untimedCount = 0;
  for (const segment of segments) {
    const record = recordsBySegmentId.get(segment.id);
    // Counting the removed ones too keeps each default name stable.
    if (!segment.isTimed) untimedCount += 1;
    if (record?.isRemoved) continue;
    if (segment.isTimed) recordedSegments.push(segment);
    if (segment.isTimed && !record) continue;
    const key = record?.id ?? segment.id;
    const line = namedLines.get(key) ?? {
      id: segment.id,
      recordId: record?.id ?? null,
      name: record?.name ?? `Line ${untimedCount}`,
      note: record?.note ?? '',
      isRecorded: segment.isTimed,
      segments: [],
    };
    line.segments.push(segment);
    namedLines.set(key, line);
  }
  return { recordedSegments, namedLines: [...namedLines.values()] };
}
