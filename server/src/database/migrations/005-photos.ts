import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE photos (
      id uuid PRIMARY KEY,
      owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      poi_id text,
      poi_name text,
      trip_id uuid REFERENCES trips ON DELETE CASCADE,
      lat double precision,
      lon double precision,
      taken_at timestamptz NOT NULL,
      remote_key text NOT NULL UNIQUE,
      status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected')),
      rejection_reason text,
      revision bigint NOT NULL,
      deleted boolean NOT NULL DEFAULT false,
      created_at timestamptz(3) NOT NULL,
      updated_at timestamptz NOT NULL
    );
    CREATE INDEX ON photos (owner_id, revision);
    CREATE INDEX ON photos (trip_id);
    CREATE INDEX ON photos (poi_id, created_at, id) WHERE NOT deleted;
    CREATE INDEX ON photos (created_at, id) WHERE status = 'pending' AND NOT deleted;
  `.execute(database);
}
