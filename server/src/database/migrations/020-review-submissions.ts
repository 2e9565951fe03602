import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- The request that wrote a review's current content, and the row of reviews that it replaced, if any.
    CREATE TABLE review_submissions (
      review_id uuid PRIMARY KEY REFERENCES reviews ON DELETE CASCADE,
      submission_key text NOT NULL,
      replaced_review jsonb
    );
  `.execute(database);
}
