import {
  type PointRange,
  type PointsRequest,
  type PullResponse,
  type StoredRecords,
  SYNC_PAGE,
} from '@saltbush/core/api/sync';
import { takePage } from '@saltbush/core/sync/page';
import { encodePoints } from '@saltbush/core/sync/point-codec';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { listPhotoChanges } from '../photos/repository';
import { RECORD_REPOSITORIES } from '../sync-storage/records';
import { listSkippedRanges } from '../sync-storage/revisions';
import { readPoints } from '../sync-storage/track-blocks';

/** The size of each table's variable-length content. */
const SIZE_EXPRESSIONS = {
  profiles: sql`0`,
  trips: sql`octet_length(notes)`,
  waypoints: sql`octet_length(note)`,
  routePlans: sql`size_bytes`,
  recordingSegments: sql`0`,
  photos: sql`0`,
};

async function findPageEnd(
  snapshot: Database,
  ownerId: string,
  afterRevision: number,
): Promise<{ lastRevision: number; hasMore: boolean }> {
  const order = sql`ORDER BY revision LIMIT ${SYNC_PAGE.recordCount + 1}`;
  const queries = Object.entries(SIZE_EXPRESSIONS).map(
    ([table, size]) => sql`(
      SELECT revision, ${size} AS size_bytes FROM ${sql.table(table)}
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
  const listChanges = <Name extends keyof StoredRecords>(collection: Name): Promise<StoredRecords[Name][]> =>
    RECORD_REPOSITORIES[collection].listRecords(snapshot, isInPage);
  const photos = await listPhotoChanges(snapshot, ownerId, afterRevision, SYNC_PAGE.recordCount);
  const content = {
    waypoints: await listChanges('waypoints'),
    routePlans: await listChanges('routePlans'),
    segments: await listChanges('segments'),
    photos: photos.filter((photo) => photo.revision <= lastRevision),
  };
  // A trip edited after its content belongs to a later page. It is also sent now, so that no record precedes its parent.
  const parentIds = Object.values(content).flatMap((records) => records.map((record) => record.tripId));
  const trips = await RECORD_REPOSITORIES.trips.listRecords(
    snapshot,
    sql`(${isInPage}) OR (id = ANY(${parentIds}) AND revision > ${lastRevision})`,
  );
  return {
    profiles: await listChanges('profiles'),
    trips,
    ...content,
    cursor: String(lastRevision),
    hasMore,
  };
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
