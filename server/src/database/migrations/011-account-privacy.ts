import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    ALTER TABLE sessions
      ALTER user_id DROP NOT NULL,
      DROP CONSTRAINT sessions_user_id_fkey,
      ADD FOREIGN KEY (user_id) REFERENCES users ON DELETE SET NULL;

    ALTER TABLE privacy_zones
      ADD id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      ADD is_enabled boolean NOT NULL DEFAULT true;

    ALTER TABLE photos ADD is_included boolean NOT NULL DEFAULT false;

    -- A share link's ETag derives from the revision, and viewers no longer see photos without a position.
    UPDATE revision_counters SET revision = revision + 1
    WHERE owner_id IN (SELECT owner_id FROM photos WHERE trip_id IS NOT NULL AND lat IS NULL AND NOT deleted);
  `.execute(database);
}
