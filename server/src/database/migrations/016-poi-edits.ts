import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- A submission is published with the profile that its moderator saw.
    ALTER TABLE reviews ADD visited_month text, ADD submitted_name text, ADD submitted_vehicle text;
    ALTER TABLE photos ADD submitted_name text;
    UPDATE reviews SET submitted_name = display_name, submitted_vehicle = vehicle FROM users WHERE users.id = user_id;
    UPDATE photos SET submitted_name = display_name FROM users WHERE users.id = owner_id;

    -- A report is open until a decision closes it. Undoing the decision on closed_revision reopens it.
    ALTER TABLE abuse_reports ADD reported_text text, ADD closed_revision bigint;
    CREATE INDEX ON abuse_reports (submission_id) WHERE closed_revision IS NULL;
    ALTER TABLE moderation_decisions ADD previous_status text, ADD next_revision bigint, ADD undone_at timestamptz;

    CREATE TABLE poi_edits (
      id uuid PRIMARY KEY,
      poi_id text NOT NULL,
      poi_name text NOT NULL,
      author_id uuid REFERENCES users ON DELETE SET NULL,
      kind text,
      changes jsonb NOT NULL,
      surroundings jsonb,
      observed_on date NOT NULL,
      is_nationwide boolean NOT NULL,
      geom geometry(Point, 4326) NOT NULL,
      status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected')),
      rejection_reason text,
      revision integer NOT NULL DEFAULT 1,
      sequence_number bigint GENERATED ALWAYS AS IDENTITY,
      submitted_at timestamptz(3) NOT NULL
    );
    CREATE INDEX ON poi_edits (poi_id);
    CREATE INDEX ON poi_edits (author_id, submitted_at, id);
    CREATE INDEX ON poi_edits (submitted_at, id) WHERE status = 'pending';
    CREATE INDEX ON poi_edits (poi_id) WHERE status = 'approved' AND is_nationwide;
    CREATE INDEX ON poi_edits USING gist (geom) WHERE status = 'approved';

    -- Approved edits are map data that others rely on, so they outlive their author's account, anonymously.
    CREATE FUNCTION delete_unapproved_poi_edits() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      DELETE FROM poi_edits WHERE author_id = OLD.id AND status <> 'approved';
      RETURN OLD;
    END $$;
    CREATE TRIGGER delete_unapproved_poi_edits BEFORE DELETE ON users
      FOR EACH ROW EXECUTE FUNCTION delete_unapproved_poi_edits();

    -- One row, which counts the decisions on edits.
    CREATE TABLE poi_edit_revision (revision bigint NOT NULL);
    INSERT INTO poi_edit_revision VALUES (0);

    -- The POIs of earlier maps that the current map lacks.
    CREATE TABLE retired_pois (
      id text PRIMARY KEY,
      name text,
      kind text NOT NULL,
      geom geometry(Point, 4326) NOT NULL,
      successor_id text
    );
    CREATE INDEX ON retired_pois (successor_id);

    -- The POIs whose search rows carry ratings or edits. row_key is negative, so it never equals an imported row's.
    CREATE TABLE community_search_rows (
      poi_id text PRIMARY KEY,
      row_key integer GENERATED ALWAYS AS IDENTITY (INCREMENT BY -1),
      is_stale boolean NOT NULL DEFAULT true
    );
    CREATE INDEX ON community_search_rows (poi_id) WHERE is_stale;
    INSERT INTO community_search_rows (poi_id) SELECT DISTINCT poi_id FROM poi_ratings;

    CREATE FUNCTION invalidate_search_row() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      INSERT INTO community_search_rows (poi_id) VALUES (NEW.poi_id) ON CONFLICT (poi_id) DO UPDATE SET is_stale = true;
      RETURN NULL;
    END $$;
    CREATE TRIGGER invalidate_search_row AFTER INSERT OR UPDATE ON poi_ratings
      FOR EACH ROW EXECUTE FUNCTION invalidate_search_row();
    CREATE TRIGGER invalidate_search_row AFTER UPDATE OF status, poi_id ON poi_edits
      FOR EACH ROW EXECUTE FUNCTION invalidate_search_row();

    DROP TRIGGER update_poi_ratings ON reviews;
    CREATE TRIGGER update_poi_ratings AFTER INSERT OR DELETE OR UPDATE OF status, rating, poi_id ON reviews
      FOR EACH ROW EXECUTE FUNCTION update_poi_ratings();
  `.execute(database);
}
