import {
  type PointRange,
  type PointsRequest,
  type PullResponse,
  type StoredRecord,
  SYNC_PAGE,
} from '@saltbush/core/api/sync';
import { COLLECTIONS, getTableName, isCollection } from '@saltbush/core/sync/collections';
import { takePage } from '@saltbush/core/sync/page';
import { encodePoints } from '@saltbush/core/sync/point-codec';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { listPhotoChanges } from '../photos/repository';
import { listRecords } from '../sync-storage/records';
import { listSkippedRanges } from '../sync-storage/revisions';
import { readPoints } from '../sync-storage/track-blocks';

async function findPageEnd(
  snapshot: Database,
  ownerId: string,
  afterRevision: number,
): Promise<{ lastRevision: number; hasMore: boolean }> {
  const order = sql`ORDER BY revision LIMIT ${SYNC_PAGE.recordCount + 1}`;
  const queries = [...COLLECTIONS, 'segments' as const, 'photos' as const].map(
    (name) => sql`(
      SELECT revision, ${isCollection(name) ? sql`size_bytes` : sql`0`} AS size_bytes FROM ${sql.table(getTableName(name))}
      WHERE owner_id = ${ownerId} AND revision > ${afterRevision} ${order}
    )`,
  );
  const { rows } = await sql<{ revision: number; sizeBytes: number }>`
    ${sql.join(queries, sql` UNION ALL `)} ${order}
  `.execute(snapshot);
  const page = takePage(rows);
  return { lastRevision: page.at(-1)?.revision ?? afterRevision, hasMore: page.length < rows.length };
}

async function readPage(snapshot: Database, ownerId: string, afterRevision: number): Promise<PullResponse> {
  const { lastRevision, hasMore } = await findPageEnd(snapshot, ownerId, afterRevision);
  const isInPage = sql<boolean>`owner_id = ${ownerId} AND revision > ${afterRevision} AND revision <= ${lastRevision}`;
  const photos = await listPhotoChanges(snapshot, ownerId, afterRevision, SYNC_PAGE.recordCount);
  const lists: Record<string, Pick<StoredRecord, 'id' | 'tripId'>[]> = {
    photos: photos.filter((photo) => photo.revision <= lastRevision),
  };
  for (const name of [...COLLECTIONS, 'segments' as const]) {
    if (name !== 'trips') lists[name] = await listRecords(snapshot, name, isInPage);
  }
  // A trip edited after its content belongs to a later page. It is also sent now, so that no record precedes its parent.
  const parentIds = Object.values(lists).flatMap((records) => records.map((record) => record.tripId));
  const isParent = sql`id = ANY(${parentIds}) AND revision > ${lastRevision}`;
  const trips = await listRecords(snapshot, 'trips', sql`(${isInPage}) OR (${isParent})`);
  return { ...lists, trips, cursor: String(lastRevision), hasMore } as object as PullResponse;
}

/** Reads one page from a single snapshot, so that a push committing meanwhile is either wholly seen or not at all. */
export async function pullChanges(database: Database, ownerId: string, since = ''): Promise<PullResponse> {
  const page = await database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((snapshot) => readPage(snapshot, ownerId, Number(since)));
  return { ...page, skippedRanges: await listSkippedRanges(database, ownerId, Number(since)) };
}

/** Answers the leading `requestedRanges` until a page is full. An unknown segment is answered with no points. */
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
