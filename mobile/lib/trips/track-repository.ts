import type { TrackPoint, TrackSample, TrackStatistics } from '@saltbush/core/api/trips';
import { startTimeSlice, type TimeSlice } from '@saltbush/core/scheduling/time-slice';
import { groupSegments, type LineRecord, type SegmentGroups } from '@saltbush/core/trips/lines';
import { roundSample } from '@saltbush/core/trips/precision';
import { extendStatistics, sumStatistics } from '@saltbush/core/trips/statistics';
import { SECTION_STEP_COUNT } from '@saltbush/core/trips/track-sections';
import { assembleTrack, type TrackSummary } from '@saltbush/core/trips/track-summary';
import type { SqlExecutor } from '../database/database';
import { listOutdatedSegments, readSections, saveSections, type SectionOptions } from './section-repository';

const PAGE_SIZE = 10_000;

/** A trip's segments are ordered by `createdAt`, then by `id`. */
export interface SegmentIdentity {
  id: string;
  tripId: string;
  createdAt: string;
}

export interface StoredSegment extends SegmentIdentity {
  pointCount: number;
  statistics: TrackStatistics;
  isTimed: boolean;
}

export function readTrackPoints(
  executor: SqlExecutor,
  segmentId: string,
  firstSeq: number,
  maxPointCount = PAGE_SIZE,
): Promise<TrackPoint[]> {
  return executor.selectRows(
    `SELECT seq, lat, lon, altM, accuracyM, speedMps, t FROM trackPoints
     WHERE segmentId = ? AND seq >= ? ORDER BY seq LIMIT ?`,
    [segmentId, firstSeq, maxPointCount],
  );
}

async function appendPage(
  transaction: SqlExecutor,
  { id, tripId, createdAt }: SegmentIdentity,
  points: readonly TrackSample[],
): Promise<void> {
  const row = await transaction.selectRow<{ statisticsJson: string }>(
    'SELECT statisticsJson FROM recordingSegments WHERE id = ?',
    [id],
  );
  const statistics = extendStatistics(points, row ? JSON.parse(row.statisticsJson) : undefined);
  // The owner is the trip's: a recording continues after another account signs in.
  await transaction.runStatement(
    `INSERT INTO recordingSegments (id, tripId, ownerId, createdAt, pointCount, statisticsJson)
     VALUES (?, ?, (SELECT ownerId FROM trips WHERE id = ?), ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET pointCount = excluded.pointCount, statisticsJson = excluded.statisticsJson`,
    [id, tripId, tripId, createdAt, statistics.pointCount, JSON.stringify(statistics)],
  );
  const rows = points.map(({ lat, lon, altM, accuracyM, speedMps, t }) => [
    lat,
    lon,
    altM,
    accuracyM,
    speedMps,
    t,
  ]);
  await transaction.runStatement(
    `INSERT INTO trackPoints (segmentId, seq, lat, lon, altM, accuracyM, speedMps, t)
     SELECT ?, ? + key, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5
     FROM json_each(?)`,
    [id, statistics.pointCount - points.length, JSON.stringify(rows)],
  );
}

/** Builds the missing sections of `segmentIds` while `shouldBuild(remainingStepCount)`. Resolves to whether all are built. */
async function buildSections(
  transaction: SqlExecutor,
  segmentIds: readonly string[],
  shouldBuild: (remainingStepCount: number) => boolean,
): Promise<boolean> {
  for (const { id, pointCount, firstSeq } of await listOutdatedSegments(transaction, segmentIds)) {
    for (let seq = firstSeq, isBuilt = false; !isBuilt;) {
      if (!shouldBuild(pointCount - 1 - seq)) return false;
      const points = await readTrackPoints(transaction, id, seq, SECTION_STEP_COUNT + 1);
      isBuilt = points.length <= SECTION_STEP_COUNT || seq + points.length >= pointCount;
      seq = await saveSections(transaction, id, seq, points);
    }
  }
  return true;
}

/** Builds each segment's last section, or all of those stored by an earlier release, in short transactions. */
async function completeSections(executor: SqlExecutor, segmentIds: readonly string[]): Promise<void> {
  for (let isComplete = false; !isComplete;) {
    let slice: TimeSlice | undefined;
    isComplete = await executor.runTransaction((transaction) =>
      buildSections(transaction, segmentIds, () => !(slice ??= startTimeSlice()).isExpired()),
    );
  }
}

/**
 * Appends `points` after the segment's last point, creating the segment if needed, and updates its
 * statistics and its full sections. The cost does not depend on how many points the segment has.
 */
export function appendTrackPoints(
  executor: SqlExecutor,
  segment: SegmentIdentity,
  points: readonly TrackSample[],
): Promise<void> {
  return executor.runTransaction(async (transaction) => {
    for (let start = 0; start < points.length; start += PAGE_SIZE) {
      await appendPage(transaction, segment, points.slice(start, start + PAGE_SIZE).map(roundSample));
    }
    await buildSections(transaction, [segment.id], (stepCount) => stepCount >= SECTION_STEP_COUNT);
  });
}

/** Includes the segments of removed lines, which stay until they are purged. */
export async function listSegments(executor: SqlExecutor, tripId: string): Promise<StoredSegment[]> {
  const rows = await executor.selectRows<SegmentIdentity & { pointCount: number; statisticsJson: string }>(
    `SELECT id, tripId, createdAt, pointCount, statisticsJson FROM recordingSegments
     WHERE tripId = ? ORDER BY createdAt, id`,
    [tripId],
  );
  return rows.map(({ statisticsJson, ...segment }) => {
    const statistics: TrackStatistics = JSON.parse(statisticsJson);
    return { ...segment, statistics, isTimed: statistics.durationS !== null };
  });
}

export async function readSegmentGroups(
  executor: SqlExecutor,
  tripId: string,
): Promise<SegmentGroups<StoredSegment>> {
  const rows = await executor.selectRows<Omit<LineRecord, 'segmentIds'> & { segmentIdsJson: string }>(
    'SELECT id, name, note, isRemoved, segmentIdsJson FROM tripLines WHERE tripId = ? AND NOT deleted ORDER BY updatedAt, id',
    [tripId],
  );
  return groupSegments(
    await listSegments(executor, tripId),
    rows.map(({ segmentIdsJson, ...record }) => ({ ...record, segmentIds: JSON.parse(segmentIdsJson) })),
  );
}

/** With `date`, only that day of `segments`. */
export async function summarizeSegments(
  executor: SqlExecutor,
  segments: readonly StoredSegment[],
  options: SectionOptions = {},
): Promise<TrackSummary> {
  if (segments.length === 0) return assembleTrack([]);
  const segmentIds = segments.map(({ id }) => id);
  // On a full disk the trip still opens, without the latest stretch of its line.
  await completeSections(executor, segmentIds).catch(console.warn);
  const summary = assembleTrack(await readSections(executor, segmentIds, options));
  return options.date
    ? summary
    : { ...summary, statistics: sumStatistics(segments.map((segment) => segment.statistics)) };
}

/** One named line, or one recorded day. An empty filter means everything that was driven. */
export interface TrackFilter {
  lineId?: string;
  date?: string;
}

export async function readTrackSummary(
  executor: SqlExecutor,
  tripId: string,
  { lineId, date }: TrackFilter = {},
): Promise<TrackSummary> {
  const { recordedSegments, namedLines } = await readSegmentGroups(executor, tripId);
  const segments = lineId ? namedLines.find((line) => line.id === lineId)?.segments : recordedSegments;
  return summarizeSegments(executor, segments ?? [], { date });
}

/** `lineVersion` changes whenever a line is added, renamed or removed. */
export function readTrackVersion(
  executor: SqlExecutor,
  tripId: string,
): Promise<{ pointCount: number; lineVersion: string } | null> {
  return executor.selectRow(
    `SELECT (SELECT total(pointCount) FROM recordingSegments WHERE tripId = ?) AS pointCount,
       (SELECT total(editCount) || ' ' || total(revision) FROM tripLines WHERE tripId = ?) AS lineVersion`,
    [tripId, tripId],
  );
}
