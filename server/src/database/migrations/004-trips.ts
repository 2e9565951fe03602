import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE revision_counters (
      owner_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
      revision bigint NOT NULL
    );

    CREATE TABLE trips (
      id uuid PRIMARY KEY,
      owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      name text NOT NULL,
      notes text NOT NULL,
      state text NOT NULL CHECK (state IN ('planned', 'recording', 'paused', 'completed')),
      conflict_reason text,
      share_token text UNIQUE,
      hides_start boolean NOT NULL DEFAULT false,
      created_at timestamptz NOT NULL,
      updated_at timestamptz NOT NULL,
      deleted boolean NOT NULL,
      purge_at timestamptz,
      revision bigint NOT NULL
    );
    CREATE INDEX ON trips (owner_id, revision);
    CREATE INDEX ON trips (purge_at) WHERE purge_at IS NOT NULL;

    CREATE TABLE waypoints (
      id uuid PRIMARY KEY,
      owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      trip_id uuid REFERENCES trips ON DELETE CASCADE,
      name text NOT NULL,
      note text NOT NULL,
      lat double precision NOT NULL,
      lon double precision NOT NULL,
      three_words text,
      created_at timestamptz NOT NULL,
      updated_at timestamptz NOT NULL,
      deleted boolean NOT NULL,
      purge_at timestamptz,
      revision bigint NOT NULL
    );
    CREATE INDEX ON waypoints (owner_id, revision);
    CREATE INDEX ON waypoints (trip_id);
    CREATE INDEX ON waypoints (purge_at) WHERE purge_at IS NOT NULL;

    CREATE TABLE route_plans (
      id uuid PRIMARY KEY,
      owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      trip_id uuid NOT NULL REFERENCES trips ON DELETE CASCADE,
      content json NOT NULL,
      size_bytes integer GENERATED ALWAYS AS (octet_length(content::text)) STORED,
      updated_at timestamptz NOT NULL,
      deleted boolean NOT NULL,
      purge_at timestamptz,
      revision bigint NOT NULL
    );
    CREATE INDEX ON route_plans (owner_id, revision);
    CREATE INDEX ON route_plans (trip_id);

    CREATE TABLE recording_segments (
      id uuid PRIMARY KEY,
      owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      trip_id uuid NOT NULL REFERENCES trips ON DELETE CASCADE,
      created_at timestamptz NOT NULL,
      point_count integer NOT NULL,
      revision bigint NOT NULL
    );
    CREATE INDEX ON recording_segments (owner_id, revision);
    CREATE INDEX ON recording_segments (trip_id);

    CREATE TABLE track_blocks (
      segment_id uuid NOT NULL REFERENCES recording_segments ON DELETE CASCADE,
      first_seq integer NOT NULL,
      encoded_points text NOT NULL,
      bbox double precision[] NOT NULL,
      summary json NOT NULL,
      PRIMARY KEY (segment_id, first_seq)
    );

    CREATE TABLE profiles (
      owner_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
      home json,
      fuel_range_km integer,
      updated_at timestamptz NOT NULL,
      revision bigint NOT NULL
    );

    CREATE TABLE privacy_zones (
      owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      trip_id uuid REFERENCES trips ON DELETE CASCADE,
      lat double precision NOT NULL,
      lon double precision NOT NULL
    );
    CREATE INDEX ON privacy_zones (owner_id);
    CREATE INDEX ON privacy_zones (trip_id);

    CREATE TABLE record_versions (
      owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      record_id uuid NOT NULL,
      revision bigint NOT NULL,
      field_hashes json NOT NULL,
      PRIMARY KEY (owner_id, record_id, revision)
    );

    CREATE TABLE write_receipts (
      owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      write_id uuid NOT NULL,
      write_revision bigint NOT NULL,
      conflict_copy_id uuid,
      PRIMARY KEY (owner_id, write_id)
    );
  `.execute(database);
}
