import { type Kysely, sql } from 'kysely';

/** Adds an empty column and table to the maps of earlier releases. A reimport fills them. */
export async function up(database: Kysely<unknown>): Promise<void> {
  const { rows } = await sql<{ name: string }>`
    SELECT schemaname AS name FROM pg_tables JOIN map_versions ON schemaname = 'map_' || id
    WHERE tablename = 'chunk_manifest'
  `.execute(database);
  for (const { name } of rows) {
    await sql`
      ALTER TABLE ${sql.id(name, 'chunk_manifest')} ADD COLUMN track_count integer;
      CREATE TABLE ${sql.id(name, 'track_details')} (track_id text PRIMARY KEY, obstruction json, profile json);
    `.execute(database);
  }
}
