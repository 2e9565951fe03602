import type { Page } from '@saltbush/core/api/common';
import type { PoiDetails } from '@saltbush/core/api/pois';
import type { Review, ReviewOrder, ReviewRequest } from '@saltbush/core/api/reviews';
import { getReviewRank } from '@saltbush/core/reviews/order';
import { type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import type { StorageContext } from '../context';
import type { Database } from '../database/connection';
import type { Tables } from '../database/tables';
import { SUBMITTED_NAME, SUBMITTED_VEHICLE } from '../submissions/author-sql';
import { createPage, type PageQuery } from '../submissions/pagination';

type ReviewQuery = SelectQueryBuilder<Tables, 'reviews' | 'users', Review>;

/** `getReviewRank` in SQL, as in the indexes reviews_newest, reviews_highest and reviews_lowest. */
const RANK_COLUMNS = { newest: [], highest: [sql`rating`], lowest: [sql`(-rating)`] };

function selectReviews(database: Database): ReviewQuery {
  return database
    .selectFrom('reviews')
    .innerJoin('users', 'users.id', 'reviews.userId')
    .selectAll('reviews')
    .select([SUBMITTED_NAME.as('authorName'), SUBMITTED_VEHICLE.as('authorVehicle')]);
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

/**
 * Creates the user's review or replaces it as pending, and resolves to the stored review. Unchanged content, as
 * in a retry, changes nothing; nor is a review replaced that equals none of `seenVersions`.
 */
export function saveReview(
  { database, getTime }: StorageContext,
  userId: string,
  poi: Pick<PoiDetails, 'id' | 'name'>,
  { seenVersions, submissionKey, ...input }: ReviewRequest,
): Promise<Review> {
  const isChanged = sql<SqlBool>`
    (reviews.rating, reviews.text, reviews.visited_month, reviews.submitted_name, reviews.submitted_vehicle) IS DISTINCT FROM
    (excluded.rating, excluded.text, excluded.visited_month, excluded.submitted_name, excluded.submitted_vehicle)`;
  const isSeen = seenVersions
    ? sql<SqlBool>`${JSON.stringify([input, ...seenVersions])}::jsonb @> jsonb_build_array(jsonb_build_object('rating', reviews.rating, 'text', reviews.text))`
    : sql.lit(true);
  return database.transaction().execute(async (transaction) => {
    const profile = await transaction
      .selectFrom('users')
      .select(['displayName as submittedName', 'vehicle as submittedVehicle'])
      .where('id', '=', userId)
      .executeTakeFirstOrThrow();
    const content = { ...input, ...profile, poiName: poi.name, submittedAt: getTime().toISOString() };
    const replaced = await transaction
      .selectFrom('reviews')
      .select(sql<string>`to_jsonb(reviews)::text`.as('json'))
      .where('userId', '=', userId)
      .where('poiId', '=', poi.id)
      .forUpdate()
      .executeTakeFirst();
    const written = await transaction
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
          .where(isChanged)
          .where(isSeen),
      )
      .returning('id')
      .executeTakeFirst();
    if (written)
      await sql`DELETE FROM review_submissions WHERE review_id = ${written.id}`.execute(transaction);
    if (written && submissionKey) {
      await sql`INSERT INTO review_submissions VALUES (${written.id}, ${submissionKey}, ${replaced?.json ?? null})`.execute(
        transaction,
      );
    }
    return selectReviews(transaction)
      .where('userId', '=', userId)
      .where('poiId', '=', poi.id)
      .executeTakeFirstOrThrow();
  });
}

/**
 * Undoes the request `submissionKey`, unless it changed nothing or a later one has replaced its content. The earlier
 * review regains its status, or is pending if a moderator has decided since, because a decision closes its reports.
 */
export async function retractSubmission(
  database: Database,
  userId: string,
  submissionKey: string,
): Promise<void> {
  await sql`
    WITH retracted AS (
      DELETE FROM review_submissions USING reviews
      WHERE id = review_id AND user_id = ${userId} AND submission_key = ${submissionKey}
      RETURNING review_id, replaced_review, revision = (replaced_review ->> 'revision')::integer + 1 AS is_undecided
    ), deleted AS (
      DELETE FROM reviews WHERE id IN (SELECT review_id FROM retracted WHERE replaced_review IS NULL)
    )
    UPDATE reviews SET rating = replaced.rating, text = replaced.text, visited_month = replaced.visited_month,
      submitted_name = replaced.submitted_name, submitted_vehicle = replaced.submitted_vehicle,
      submitted_at = replaced.submitted_at, revision = reviews.revision + 1,
      status = CASE WHEN is_undecided THEN replaced.status ELSE 'pending' END,
      rejection_reason = CASE WHEN is_undecided THEN replaced.rejection_reason END
    FROM retracted, jsonb_populate_record(NULL::reviews, replaced_review) AS replaced
    WHERE reviews.id = review_id AND replaced_review IS NOT NULL`.execute(database);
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
