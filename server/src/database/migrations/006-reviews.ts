import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE reviews (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      poi_id text NOT NULL,
      poi_name text NOT NULL,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      rating integer NOT NULL CHECK (rating BETWEEN 1 AND 5),
      text text NOT NULL,
      status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected')),
      rejection_reason text,
      revision integer NOT NULL DEFAULT 1,
      created_at timestamptz NOT NULL,
      submitted_at timestamptz(3) NOT NULL,
      UNIQUE (user_id, poi_id)
    );
    CREATE INDEX reviews_newest ON reviews (poi_id, submitted_at, id) WHERE status = 'approved';
    CREATE INDEX reviews_highest ON reviews (poi_id, rating, submitted_at, id) WHERE status = 'approved';
    CREATE INDEX reviews_lowest ON reviews (poi_id, (-rating), submitted_at, id) WHERE status = 'approved';
    CREATE INDEX reviews_pending ON reviews (submitted_at, id) WHERE status = 'pending';

    CREATE TABLE poi_ratings (
      poi_id text NOT NULL,
      rating integer NOT NULL,
      review_count integer NOT NULL,
      PRIMARY KEY (poi_id, rating)
    );

    -- A trigger also sees the rows that an account deletion removes by cascade.
    CREATE FUNCTION update_poi_ratings() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      IF OLD.status = 'approved' THEN
        UPDATE poi_ratings SET review_count = review_count - 1
        WHERE poi_id = OLD.poi_id AND rating = OLD.rating;
      END IF;
      IF NEW.status = 'approved' THEN
        INSERT INTO poi_ratings VALUES (NEW.poi_id, NEW.rating, 1)
        ON CONFLICT (poi_id, rating) DO UPDATE SET review_count = poi_ratings.review_count + 1;
      END IF;
      RETURN NULL;
    END $$;
    CREATE TRIGGER update_poi_ratings AFTER INSERT OR DELETE OR UPDATE OF status, rating ON reviews
      FOR EACH ROW EXECUTE FUNCTION update_poi_ratings();

    CREATE TABLE poi_verifications (
      poi_id text PRIMARY KEY,
      moderator_id uuid REFERENCES users ON DELETE SET NULL,
      verified_at timestamptz NOT NULL
    );
  `.execute(database);
}
