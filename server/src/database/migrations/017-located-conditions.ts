import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- A report without a hazard covers its whole track. The reports of one hazard share its hazard_id.
    ALTER TABLE condition_reports ALTER user_id DROP NOT NULL, ALTER track_id DROP NOT NULL,
      ADD hazard text, ADD hazard_id uuid, ADD is_passable boolean, ADD poi_id text, ADD photo_id uuid;
    CREATE INDEX ON condition_reports (hazard_id) WHERE hazard_id IS NOT NULL;
    CREATE INDEX ON condition_reports (photo_id) WHERE photo_id IS NOT NULL;

    -- An account's reports are deleted with it. What its approved ones established stays, in rows without a user_id.
    CREATE FUNCTION retain_approved_conditions() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      WITH approved AS MATERIALIZED (
        SELECT *, gen_random_uuid() AS retained_id FROM condition_reports WHERE user_id = OLD.id AND status = 'approved'
      ), retained AS (
        INSERT INTO condition_reports (id, track_id, track_name, way_ids, length_m, lat, lon, condition, note,
          observed_on, reported_at, submitted_at, status, hazard, hazard_id, poi_id)
        SELECT retained_id, track_id, track_name, way_ids, length_m, lat, lon, condition, '',
          observed_on, reported_at, observed_on, status, hazard, hazard_id, poi_id
        FROM approved
      )
      INSERT INTO condition_matches (map_version, report_id, track_id)
      SELECT map_version, retained_id, matched.track_id
      FROM condition_matches AS matched JOIN approved ON approved.id = report_id;
      RETURN OLD;
    END $$;
    CREATE TRIGGER retain_approved_conditions BEFORE DELETE ON users
      FOR EACH ROW EXECUTE FUNCTION retain_approved_conditions();

    -- "conditions" is the result of matching "events" to a map version.
    CREATE TABLE condition_sources (
      id text PRIMARY KEY,
      name text NOT NULL,
      credit text NOT NULL,
      state text,
      imported_at timestamptz NOT NULL,
      events json NOT NULL,
      conditions json NOT NULL
    );

    -- One row, which changes whenever the published conditions may have.
    CREATE TABLE condition_revision (revision uuid NOT NULL);
    INSERT INTO condition_revision VALUES (gen_random_uuid());
    CREATE FUNCTION renew_condition_revision() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      UPDATE condition_revision SET revision = gen_random_uuid() WHERE xmin <> pg_current_xact_id()::xid;
      RETURN NULL;
    END $$;
    CREATE TRIGGER publish_condition AFTER INSERT OR UPDATE ON condition_reports
      FOR EACH ROW WHEN (NEW.status = 'approved') EXECUTE FUNCTION renew_condition_revision();
    CREATE TRIGGER withdraw_condition AFTER UPDATE OR DELETE ON condition_reports
      FOR EACH ROW WHEN (OLD.status = 'approved') EXECUTE FUNCTION renew_condition_revision();
    CREATE TRIGGER renew_condition_revision AFTER UPDATE OF status, deleted ON photos
      FOR EACH ROW WHEN (NEW.trip_id IS NULL AND NEW.poi_id IS NULL) EXECUTE FUNCTION renew_condition_revision();
    CREATE TRIGGER renew_condition_revision AFTER INSERT OR UPDATE OR DELETE ON condition_sources
      EXECUTE FUNCTION renew_condition_revision();
  `.execute(database);
}
