import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    ALTER TABLE revision_counters
      ADD COLUMN database_instance text,
      ADD COLUMN skipped_ranges jsonb NOT NULL DEFAULT '[]';

    INSERT INTO revision_counters (owner_id, revision) SELECT id, 0 FROM users ON CONFLICT DO NOTHING;
  `.execute(database);
}
