import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE users (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      email text NOT NULL UNIQUE,
      role text NOT NULL DEFAULT 'traveller' CHECK (role IN ('traveller', 'moderator')),
      display_name text,
      home_town text,
      vehicle text,
      created_at timestamptz NOT NULL
    );

    CREATE TABLE sessions (
      token_hash text PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      last_used_at timestamptz NOT NULL
    );
    CREATE INDEX ON sessions (user_id);

    CREATE TABLE sign_in_codes (
      email text PRIMARY KEY,
      code_hash text NOT NULL,
      salt text NOT NULL,
      attempt_count integer NOT NULL,
      expires_at timestamptz NOT NULL
    );

    CREATE TABLE rate_limit_windows (
      key text PRIMARY KEY,
      request_count integer NOT NULL,
      expires_at timestamptz NOT NULL
    );
  `.execute(database);
}
