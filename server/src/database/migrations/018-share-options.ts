import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    ALTER TABLE trips
      ADD shows_dates boolean NOT NULL DEFAULT false,
      ADD shows_last_position boolean NOT NULL DEFAULT false,
      ADD emergency_details jsonb;

    -- The options belong to one link, which a revocation, a deletion or a purge can end.
    CREATE OR REPLACE FUNCTION clear_share_options() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      NEW.shows_dates = false;
      NEW.shows_last_position = false;
      NEW.emergency_details = NULL;
      RETURN NEW;
    END $$;
    CREATE TRIGGER clear_share_options BEFORE UPDATE ON trips
      FOR EACH ROW WHEN (OLD.share_token IS NOT NULL AND NEW.share_token IS NULL)
      EXECUTE FUNCTION clear_share_options();

    -- A share link's ETag derives from the revision, and viewers no longer see the departure date.
    UPDATE revision_counters SET revision = revision + 1
    WHERE owner_id IN (
      SELECT trips.owner_id FROM trips JOIN route_plans ON route_plans.trip_id = trips.id
      WHERE share_token IS NOT NULL AND departure_date IS NOT NULL
    );
  `.execute(database);
}
