import { type PointRange, type PointsRequest, type PullResponse, SYNC_PAGE } from '@saltbush/core/api/sync';
import { encodePoints } from '@saltbush/core/sync/point-codec';
import type { Database } from '../database/connection';
import { listSkippedRanges } from '../sync-storage/revisions';
import { readPoints } from '../sync-storage/track-blocks';
import { readPullPage } from './repository';

/** Reads one page from a single snapshot, so that a push committing meanwhile is either wholly seen or not at all. */
export async function pullChanges(database: Database, ownerId: string, since = ''): Promise<PullResponse> {
  const page = await database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((snapshot) => readPullPage(snapshot, ownerId, Number(since)));
  return { ...page, skippedRanges: await listSkippedRanges(database, ownerId, Number(since)) };
}

/** Reads the leading `requestedRanges` until a page is full. An unknown segment yields no points. */
export async function pullPoints(
  database: Database,
  ownerId: string,
  requestedRanges: PointsRequest['ranges'],
): Promise<PointRange[]> {
  const ranges: PointRange[] = [];
  let remainingCount: number = SYNC_PAGE.pointCount;
  for (const range of requestedRanges) {
    if (remainingCount === 0) break;
    const points = await readPoints(database, ownerId, range, remainingCount);
    ranges.push({ ...range, points: encodePoints(points) });
    remainingCount -= points.length;
  }
  return ranges;
}
