import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE condition_reports (
      id uuid PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      track_id text NOT NULL,
      track_name text,
      way_ids bigint[] NOT NULL,
      length_m real NOT NULL,
      lat double precision NOT NULL,
      lon double precision NOT NULL,
      condition text NOT NULL CHECK (condition IN ('open', 'caution', 'closed')),
      note text NOT NULL,
      observed_on date NOT NULL,
      reported_at timestamptz NOT NULL,
      submitted_at timestamptz NOT NULL,
      status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected')),
      rejection_reason text,
      revision integer NOT NULL DEFAULT 1
    );
    CREATE INDEX ON condition_reports (user_id, reported_at);
    CREATE INDEX ON condition_reports (submitted_at) WHERE status = 'pending';
    CREATE INDEX ON condition_reports USING gin (way_ids);

    CREATE TABLE condition_matches (
      map_version text NOT NULL REFERENCES map_versions ON DELETE CASCADE,
      report_id uuid NOT NULL REFERENCES condition_reports ON DELETE CASCADE,
      track_id text NOT NULL,
      PRIMARY KEY (track_id, map_version, report_id)
    );
    CREATE INDEX ON condition_matches (report_id);
  `.execute(database);
}
