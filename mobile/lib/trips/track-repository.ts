import type { TrackPoint, TrackSample, TrackStatistics } from '@saltbush/core/api/trips';
import { roundSample } from '@saltbush/core/trips/precision';
import { sumStatistics } from '@saltbush/core/trips/statistics';
import {
  createSegmentSummary,
  extendSegmentSummary,
  type SegmentSummary,
  summarizeTrack,
  type TrackSummary,
} from '@saltbush/core/trips/track-summary';
import type { SqlExecutor } from '../database/database';

const PAGE_SIZE = 10_000;

/** A trip's segments are ordered by `createdAt`, then by `id`. */
export interface SegmentIdentity {
  id: string;
  tripId: string;
  createdAt: string;
}

/** The summary holds only the segment's last block, whose index is `blockIndex`. */
async function readSegmentEnd(
  executor: SqlExecutor,
  segmentId: string,
): Promise<{ summary: SegmentSummary; blockIndex: number }> {
  const row = await executor.selectRow<{ statisticsJson: string; blockIndex: number; blockJson: string }>(
    `SELECT statisticsJson, blockIndex, blockJson FROM displayBlocks JOIN recordingSegments ON id = segmentId
     WHERE segmentId = ? ORDER BY blockIndex DESC LIMIT 1`,
    [segmentId],
  );
  if (!row) return { summary: createSegmentSummary(), blockIndex: 0 };
  return {
    summary: { statistics: JSON.parse(row.statisticsJson), blocks: [JSON.parse(row.blockJson)] },
    blockIndex: row.blockIndex,
  };
}

async function appendPage(
  transaction: SqlExecutor,
  { id, tripId, createdAt }: SegmentIdentity,
  points: readonly TrackSample[],
): Promise<void> {
  const { summary, blockIndex } = await readSegmentEnd(transaction, id);
  const firstSeq = summary.statistics.pointCount;
  const { statistics, blocks } = extendSegmentSummary(summary, points);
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
    [id, firstSeq, JSON.stringify(rows)],
  );
  await transaction.runStatement(
    `INSERT OR REPLACE INTO displayBlocks (segmentId, blockIndex, blockJson)
     SELECT ?, ? + key, value FROM json_each(?)`,
    [id, blockIndex, JSON.stringify(blocks)],
  );
}

/**
 * Appends `points` after the segment's last point, creating the segment if needed, and updates its
 * statistics and display line. The cost does not depend on how many points the segment has.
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
  });
}

/** Stores each of `segments` as a new segment. Their `createdAt` values ascend to `timestamp`, which preserves their order. */
export async function insertSegments(
  transaction: SqlExecutor,
  tripId: string,
  segments: readonly TrackSample[][],
  { timestamp, createId }: { timestamp: string; createId: () => string },
): Promise<void> {
  for (const [index, points] of segments.entries()) {
    const createdAt = new Date(Date.parse(timestamp) - segments.length + index).toISOString();
    await appendTrackPoints(transaction, { id: createId(), tripId, createdAt }, points);
  }
}

export function listSegments(
  executor: SqlExecutor,
  tripId: string,
): Promise<(SegmentIdentity & { pointCount: number })[]> {
  return executor.selectRows(
    'SELECT id, tripId, createdAt, pointCount FROM recordingSegments WHERE tripId = ? ORDER BY createdAt, id',
    [tripId],
  );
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

export async function readTripStatistics(executor: SqlExecutor, tripId: string): Promise<TrackStatistics> {
  const rows = await executor.selectRows<{ statisticsJson: string }>(
    'SELECT statisticsJson FROM recordingSegments WHERE tripId = ?',
    [tripId],
  );
  return sumStatistics(rows.map((row) => JSON.parse(row.statisticsJson)));
}

export async function readTrackSummary(executor: SqlExecutor, tripId: string): Promise<TrackSummary> {
  const rows = await executor.selectRows<{ statisticsJson: string; blocksJson: string }>(
    `SELECT statisticsJson,
       (SELECT '[' || group_concat(blockJson, ',' ORDER BY blockIndex) || ']' FROM displayBlocks WHERE segmentId = id) AS blocksJson
     FROM recordingSegments WHERE tripId = ? ORDER BY createdAt, id`,
    [tripId],
  );
  return summarizeTrack(
    rows.map((row) => ({ statistics: JSON.parse(row.statisticsJson), blocks: JSON.parse(row.blocksJson) })),
  );
}
