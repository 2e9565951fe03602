import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE author_suspensions (
      author_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
      moderator_id uuid REFERENCES users ON DELETE SET NULL,
      reason text NOT NULL,
      suspended_at timestamptz(3) NOT NULL
    );
    CREATE INDEX ON author_suspensions (moderator_id);
  `.execute(database);
}
