import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE moderation_decisions (
      submission_id uuid NOT NULL,
      revision bigint NOT NULL,
      kind text NOT NULL,
      author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      moderator_id uuid REFERENCES users ON DELETE SET NULL,
      decision text NOT NULL CHECK (decision IN ('approve', 'reject')),
      reason text,
      decided_at timestamptz NOT NULL
    );
    CREATE INDEX ON moderation_decisions (submission_id);
    CREATE INDEX ON moderation_decisions (author_id);
    CREATE INDEX ON moderation_decisions (moderator_id);

    -- A report is open while its revision is the submission's current one.
    CREATE TABLE abuse_reports (
      submission_id uuid NOT NULL,
      revision bigint NOT NULL,
      reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      reason text NOT NULL,
      PRIMARY KEY (submission_id, revision, reporter_id)
    );
    CREATE INDEX ON abuse_reports (reporter_id);
    CREATE INDEX ON abuse_reports (author_id);
  `.execute(database);
}
