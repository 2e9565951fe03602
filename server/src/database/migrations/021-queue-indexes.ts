import { type Kysely, sql } from 'kysely';

/** Covers the columns that decide whether an item is queued, so that counting the queue reads no table rows. */
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    DROP INDEX reviews_pending, photos_created_at_id_idx, condition_reports_submitted_at_idx, poi_edits_submitted_at_id_idx;
    CREATE INDEX reviews_pending ON reviews (submitted_at, id) INCLUDE (user_id) WHERE status = 'pending';
    CREATE INDEX photos_pending ON photos (created_at, id) INCLUDE (owner_id, trip_id, lat, is_included)
      WHERE status = 'pending' AND NOT deleted;
    CREATE INDEX condition_reports_pending ON condition_reports (submitted_at, id) INCLUDE (user_id) WHERE status = 'pending';
    CREATE INDEX poi_edits_pending ON poi_edits (submitted_at, id) INCLUDE (author_id) WHERE status = 'pending';
  `.execute(database);
}
