import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  // A photo stored before the quota existed has size 0, so the upgrade puts no account over it.
  await sql`ALTER TABLE photos ADD COLUMN size_bytes integer NOT NULL DEFAULT 0`.execute(database);
}
