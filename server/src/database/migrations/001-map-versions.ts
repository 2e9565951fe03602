import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE EXTENSION IF NOT EXISTS postgis;

    CREATE TABLE map_versions (
      id text PRIMARY KEY,
      is_current boolean NOT NULL DEFAULT false,
      metadata jsonb NOT NULL
    );
    CREATE UNIQUE INDEX map_versions_current ON map_versions (is_current) WHERE is_current;
  `.execute(database);
}
