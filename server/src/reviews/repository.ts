import type { Page } from '@saltbush/core/api/common';
import type { PoiDetails } from '@saltbush/core/api/pois';
import type { Review, ReviewInput, ReviewOrder } from '@saltbush/core/api/reviews';
import { getReviewRank } from '@saltbush/core/reviews/order';
import { type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import type { StorageContext } from '../context';
import type { Database } from '../database/connection';
import type { Tables } from '../database/tables';
import { AUTHOR_NAME } from '../submissions/author';
import { createPage, type PageQuery } from '../submissions/pagination';

type ReviewQuery = SelectQueryBuilder<Tables, 'reviews' | 'users', Review>;

/** `getReviewRank` in SQL, as in the indexes reviews_newest, reviews_highest and reviews_lowest. */
const RANK_COLUMNS = { newest: [], highest: [sql`rating`], lowest: [sql`(-rating)`] };

function selectReviews(database: Database): ReviewQuery {
  return database
    .selectFrom('reviews')
    .innerJoin('users', 'users.id', 'reviews.userId')
    .selectAll('reviews')
    .select([AUTHOR_NAME.as('authorName'), 'users.vehicle as authorVehicle']);
}

async function readPage(
  query: ReviewQuery,
  order: ReviewOrder,
  { cursor, limit }: PageQuery,
): Promise<Page<Review>> {
  const columns = [...RANK_COLUMNS[order], sql`submitted_at`, sql`reviews.id`];
  const rows = await query
    .where(
      cursor
        ? sql<SqlBool>`(${sql.join(columns)}) < (${sql.join(cursor.slice(-columns.length))})`
        : sql.lit(true),
    )
    .orderBy(sql.join(columns.map((column) => sql`${column} DESC`)))
    .limit(limit + 1)
    .execute();
  return createPage(rows, limit, (review) => [getReviewRank(review, order), review.submittedAt, review.id]);
}

/** Approved reviews. The first page also starts with the viewer's own review, whatever its status. */
export async function listPoiReviews(
  database: Database,
  poiId: string,
  viewerId: string | null,
  { order, ...pageQuery }: PageQuery & { order: ReviewOrder },
): Promise<Page<Review>> {
  const poiReviews = selectReviews(database).where('poiId', '=', poiId);
  const [ownReviews, { items, nextCursor }] = await Promise.all([
    viewerId && !pageQuery.cursor ? poiReviews.where('userId', '=', viewerId).execute() : [],
    readPage(
      poiReviews.where('status', '=', 'approved').where('userId', 'is distinct from', viewerId),
      order,
      pageQuery,
    ),
  ]);
  return { items: [...ownReviews, ...items], nextCursor };
}

export function listOwnReviews(
  database: Database,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<Review>> {
  return readPage(selectReviews(database).where('userId', '=', userId), 'newest', pageQuery);
}

/** The newest `countPerPoi` approved reviews of each POI, newest first. */
export function listRecentReviews(
  database: Database,
  poiIds: string[],
  countPerPoi: number,
): Promise<Review[]> {
  return selectReviews(database)
    .where(
      sql<SqlBool>`reviews.id IN (
        SELECT recent.id FROM unnest(${poiIds}::text[]) AS requested (poi_id), LATERAL (
          SELECT id FROM reviews WHERE poi_id = requested.poi_id AND status = 'approved'
          ORDER BY submitted_at DESC, id DESC LIMIT ${countPerPoi}
        ) AS recent)`,
    )
    .orderBy('submittedAt', 'desc')
    .execute();
}

/** Creates the user's review or replaces it as pending. Unchanged content, as in a retry, changes nothing. */
export function saveReview(
  { database, getTime }: StorageContext,
  userId: string,
  poi: Pick<PoiDetails, 'id' | 'name'>,
  { rating, text }: ReviewInput,
): Promise<Review> {
  const content = { rating, text, poiName: poi.name, submittedAt: getTime().toISOString() };
  return database.transaction().execute(async (transaction) => {
    await transaction
      .insertInto('reviews')
      .values({ ...content, userId, poiId: poi.id, createdAt: content.submittedAt })
      .onConflict((conflict) =>
        conflict
          .columns(['userId', 'poiId'])
          .doUpdateSet({
            ...content,
            status: 'pending',
            rejectionReason: null,
            revision: sql`reviews.revision + 1`,
          })
          .where(sql<SqlBool>`(reviews.rating, reviews.text) <> (excluded.rating, excluded.text)`),
      )
      .execute();
    return selectReviews(transaction)
      .where('userId', '=', userId)
      .where('poiId', '=', poi.id)
      .executeTakeFirstOrThrow();
  });
}

/** Resolves to false when `userId` has no review with `id`. */
export async function deleteReview(database: Database, userId: string, id: string): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('reviews')
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
