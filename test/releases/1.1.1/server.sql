SELECT pg_catalog.set_config('search_path', '', false);
CREATE EXTENSION IF NOT EXISTS postgis WITH SCHEMA public;
CREATE FUNCTION public.clear_share_options() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
    BEGIN
      NEW.shows_dates = false;
      NEW.shows_last_position = false;
      NEW.emergency_details = NULL;
      RETURN NEW;
    END $$;
CREATE FUNCTION public.delete_unapproved_poi_edits() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
    BEGIN
      DELETE FROM poi_edits WHERE author_id = OLD.id AND status <> 'approved';
      RETURN OLD;
    END $$;
CREATE FUNCTION public.invalidate_search_row() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
    BEGIN
      INSERT INTO community_search_rows (poi_id) VALUES (NEW.poi_id) ON CONFLICT (poi_id) DO UPDATE SET is_stale = true;
      RETURN NULL;
    END $$;
CREATE FUNCTION public.renew_condition_revision() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
    BEGIN
      UPDATE condition_revision SET revision = gen_random_uuid() WHERE xmin <> pg_current_xact_id()::xid;
      RETURN NULL;
    END $$;
CREATE FUNCTION public.retain_approved_conditions() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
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
CREATE FUNCTION public.update_poi_ratings() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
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
CREATE TABLE public.abuse_reports (
    submission_id uuid NOT NULL,
    revision bigint NOT NULL,
    reporter_id uuid NOT NULL,
    author_id uuid NOT NULL,
    reason text NOT NULL,
    reported_text text,
    closed_revision bigint
);
CREATE TABLE public.author_suspensions (
    author_id uuid NOT NULL,
    moderator_id uuid,
    reason text NOT NULL,
    suspended_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.community_search_rows (
    poi_id text NOT NULL,
    row_key integer NOT NULL,
    is_stale boolean DEFAULT true NOT NULL
);
ALTER TABLE public.community_search_rows ALTER COLUMN row_key ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.community_search_rows_row_key_seq
    START WITH -1
    INCREMENT BY -1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.condition_matches (
    map_version text NOT NULL,
    report_id uuid NOT NULL,
    track_id text NOT NULL
);
CREATE TABLE public.condition_reports (
    id uuid NOT NULL,
    user_id uuid,
    track_id text,
    track_name text,
    way_ids bigint[] NOT NULL,
    length_m real NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    condition text NOT NULL,
    note text NOT NULL,
    observed_on date NOT NULL,
    reported_at timestamp with time zone NOT NULL,
    submitted_at timestamp with time zone NOT NULL,
    status text DEFAULT 'pending'::text NOT NULL,
    rejection_reason text,
    revision integer DEFAULT 1 NOT NULL,
    hazard text,
    hazard_id uuid,
    is_passable boolean,
    poi_id text,
    photo_id uuid,
    CONSTRAINT condition_reports_condition_check CHECK ((condition = ANY (ARRAY['open'::text, 'caution'::text, 'closed'::text]))),
    CONSTRAINT condition_reports_status_check CHECK ((status = ANY (ARRAY['pending'::text, 'approved'::text, 'rejected'::text])))
);
CREATE TABLE public.condition_revision (
    revision uuid NOT NULL
);
CREATE TABLE public.condition_sources (
    id text NOT NULL,
    name text NOT NULL,
    credit text NOT NULL,
    state text,
    imported_at timestamp with time zone NOT NULL,
    events json NOT NULL,
    conditions json NOT NULL
);
CREATE TABLE public.entitlements (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    product_id text NOT NULL,
    starts_at timestamp with time zone NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    refunded_at timestamp with time zone,
    billing_provider text,
    purchase_id text,
    checked_at timestamp with time zone NOT NULL,
    CONSTRAINT entitlements_billing_provider_check CHECK ((billing_provider = ANY (ARRAY['apple'::text, 'google'::text]))),
    CONSTRAINT entitlements_check CHECK (((billing_provider IS NULL) = (purchase_id IS NULL)))
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.map_versions (
    id text NOT NULL,
    is_current boolean DEFAULT false NOT NULL,
    metadata jsonb NOT NULL
);
CREATE TABLE public.moderation_decisions (
    submission_id uuid NOT NULL,
    revision bigint NOT NULL,
    kind text NOT NULL,
    author_id uuid NOT NULL,
    moderator_id uuid,
    decision text NOT NULL,
    reason text,
    decided_at timestamp with time zone NOT NULL,
    previous_status text,
    next_revision bigint,
    undone_at timestamp with time zone,
    CONSTRAINT moderation_decisions_decision_check CHECK ((decision = ANY (ARRAY['approve'::text, 'reject'::text])))
);
CREATE TABLE public.photos (
    id uuid NOT NULL,
    owner_id uuid NOT NULL,
    poi_id text,
    poi_name text,
    trip_id uuid,
    lat double precision,
    lon double precision,
    taken_at timestamp with time zone NOT NULL,
    remote_key text NOT NULL,
    status text DEFAULT 'pending'::text NOT NULL,
    rejection_reason text,
    revision bigint NOT NULL,
    deleted boolean DEFAULT false NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    is_included boolean DEFAULT false NOT NULL,
    submitted_name text,
    size_bytes integer DEFAULT 0 NOT NULL,
    CONSTRAINT photos_status_check CHECK ((status = ANY (ARRAY['pending'::text, 'approved'::text, 'rejected'::text])))
);
CREATE TABLE public.poi_edit_revision (
    revision bigint NOT NULL
);
CREATE TABLE public.poi_edits (
    id uuid NOT NULL,
    poi_id text NOT NULL,
    poi_name text NOT NULL,
    author_id uuid,
    kind text,
    changes jsonb NOT NULL,
    surroundings jsonb,
    observed_on date NOT NULL,
    is_nationwide boolean NOT NULL,
    geom public.geometry(Point,4326) NOT NULL,
    status text DEFAULT 'pending'::text NOT NULL,
    rejection_reason text,
    revision integer DEFAULT 1 NOT NULL,
    sequence_number bigint NOT NULL,
    submitted_at timestamp(3) with time zone NOT NULL,
    CONSTRAINT poi_edits_status_check CHECK ((status = ANY (ARRAY['pending'::text, 'approved'::text, 'rejected'::text])))
);
ALTER TABLE public.poi_edits ALTER COLUMN sequence_number ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.poi_edits_sequence_number_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.poi_ratings (
    poi_id text NOT NULL,
    rating integer NOT NULL,
    review_count integer NOT NULL
);
CREATE TABLE public.poi_verifications (
    poi_id text NOT NULL,
    moderator_id uuid,
    verified_at timestamp with time zone NOT NULL
);
CREATE TABLE public.privacy_zones (
    owner_id uuid NOT NULL,
    trip_id uuid,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    is_enabled boolean DEFAULT true NOT NULL
);
CREATE TABLE public.products (
    id text NOT NULL,
    name text NOT NULL,
    description text NOT NULL,
    apple_product_id text,
    google_product_id text,
    raster jsonb NOT NULL
);
CREATE TABLE public.profiles (
    owner_id uuid NOT NULL,
    home json,
    fuel_range_km integer,
    updated_at timestamp with time zone NOT NULL,
    revision bigint NOT NULL,
    id uuid NOT NULL,
    display_name text,
    home_town text,
    vehicle text,
    deleted boolean DEFAULT false NOT NULL,
    purge_at timestamp with time zone,
    extra_fields json DEFAULT '{}'::json NOT NULL,
    size_bytes integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.rate_limit_windows (
    key text NOT NULL,
    request_count integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.record_versions (
    owner_id uuid NOT NULL,
    record_id uuid NOT NULL,
    revision bigint NOT NULL,
    field_hashes json NOT NULL,
    created_at timestamp with time zone DEFAULT now() NOT NULL,
    collection text
);
CREATE TABLE public.recording_segments (
    id uuid NOT NULL,
    owner_id uuid NOT NULL,
    trip_id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    point_count integer NOT NULL,
    revision bigint NOT NULL,
    device_id text
);
CREATE TABLE public.retired_pois (
    id text NOT NULL,
    name text,
    kind text NOT NULL,
    geom public.geometry(Point,4326) NOT NULL,
    successor_id text
);
CREATE TABLE public.review_submissions (
    review_id uuid NOT NULL,
    submission_key text NOT NULL,
    replaced_review jsonb
);
CREATE TABLE public.reviews (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    poi_id text NOT NULL,
    poi_name text NOT NULL,
    user_id uuid NOT NULL,
    rating integer NOT NULL,
    text text NOT NULL,
    status text DEFAULT 'pending'::text NOT NULL,
    rejection_reason text,
    revision integer DEFAULT 1 NOT NULL,
    created_at timestamp with time zone NOT NULL,
    submitted_at timestamp(3) with time zone NOT NULL,
    visited_month text,
    submitted_name text,
    submitted_vehicle text,
    CONSTRAINT reviews_rating_check CHECK (((rating >= 1) AND (rating <= 5))),
    CONSTRAINT reviews_status_check CHECK ((status = ANY (ARRAY['pending'::text, 'approved'::text, 'rejected'::text])))
);
CREATE TABLE public.revision_counters (
    owner_id uuid NOT NULL,
    revision bigint NOT NULL,
    database_instance text,
    skipped_ranges jsonb DEFAULT '[]'::jsonb NOT NULL
);
CREATE TABLE public.route_plans (
    id uuid NOT NULL,
    owner_id uuid NOT NULL,
    trip_id uuid NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    deleted boolean NOT NULL,
    purge_at timestamp with time zone,
    revision bigint NOT NULL,
    stops json,
    profile text,
    departure_date text,
    allowed_closure_ids json,
    distance_m integer,
    duration_s integer,
    unsealed_m integer,
    encoded_geometry text,
    details json,
    extra_fields json DEFAULT '{}'::json NOT NULL,
    size_bytes integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.sessions (
    token_hash text NOT NULL,
    user_id uuid,
    last_used_at timestamp with time zone NOT NULL
);
CREATE TABLE public.sign_in_codes (
    email text NOT NULL,
    code_hash text NOT NULL,
    salt text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.track_blocks (
    segment_id uuid NOT NULL,
    first_seq integer NOT NULL,
    encoded_points text NOT NULL,
    bbox double precision[] NOT NULL,
    summary json NOT NULL
);
CREATE TABLE public.trip_lines (
    id uuid NOT NULL,
    owner_id uuid NOT NULL,
    trip_id uuid NOT NULL,
    name text NOT NULL,
    note text NOT NULL,
    segment_ids json NOT NULL,
    is_removed boolean NOT NULL,
    extra_fields json NOT NULL,
    size_bytes integer NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    deleted boolean NOT NULL,
    purge_at timestamp with time zone,
    revision bigint NOT NULL
);
CREATE TABLE public.trips (
    id uuid NOT NULL,
    owner_id uuid NOT NULL,
    name text NOT NULL,
    notes text NOT NULL,
    state text NOT NULL,
    conflict_reason text,
    share_token text,
    hides_start boolean DEFAULT false NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    deleted boolean NOT NULL,
    purge_at timestamp with time zone,
    revision bigint NOT NULL,
    extra_fields json DEFAULT '{}'::json NOT NULL,
    size_bytes integer DEFAULT 0 NOT NULL,
    shows_dates boolean DEFAULT false NOT NULL,
    shows_last_position boolean DEFAULT false NOT NULL,
    emergency_details jsonb,
    CONSTRAINT trips_state_check CHECK ((state = ANY (ARRAY['planned'::text, 'recording'::text, 'paused'::text, 'completed'::text])))
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    email text NOT NULL,
    role text DEFAULT 'traveller'::text NOT NULL,
    display_name text,
    home_town text,
    vehicle text,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT users_role_check CHECK ((role = ANY (ARRAY['traveller'::text, 'moderator'::text])))
);
CREATE TABLE public.waypoints (
    id uuid NOT NULL,
    owner_id uuid NOT NULL,
    trip_id uuid,
    name text NOT NULL,
    note text NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    three_words text,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    deleted boolean NOT NULL,
    purge_at timestamp with time zone,
    revision bigint NOT NULL,
    extra_fields json DEFAULT '{}'::json NOT NULL,
    size_bytes integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.write_receipts (
    owner_id uuid NOT NULL,
    write_id uuid NOT NULL,
    write_revision bigint NOT NULL,
    conflict_copy_id uuid,
    created_at timestamp with time zone DEFAULT now() NOT NULL
);
INSERT INTO public.community_search_rows OVERRIDING SYSTEM VALUE VALUES ('n1', -1, true);
INSERT INTO public.condition_revision VALUES ('e6fa604a-a1dd-4da6-957c-2b069a49424f');
INSERT INTO public.entitlements VALUES ('7e542e13-9886-4e77-b93d-4df2cdda5877', 'c01899d1-a473-47ee-bae9-1c367bc66abb', 'relief', '2027-01-11 02:14:36.161+00', '2099-01-01 00:00:00+00', NULL, NULL, NULL, '2027-01-11 02:14:36.161+00');
INSERT INTO public.kysely_migration VALUES ('001-map-versions', '2027-01-11T02:14:31.313Z');
INSERT INTO public.kysely_migration VALUES ('002-accounts', '2027-01-11T02:14:31.320Z');
INSERT INTO public.kysely_migration VALUES ('003-products', '2027-01-11T02:14:31.328Z');
INSERT INTO public.kysely_migration VALUES ('004-trips', '2027-01-11T02:14:31.345Z');
INSERT INTO public.kysely_migration VALUES ('005-photos', '2027-01-11T02:14:31.349Z');
INSERT INTO public.kysely_migration VALUES ('006-reviews', '2027-01-11T02:14:31.356Z');
INSERT INTO public.kysely_migration VALUES ('007-conditions', '2027-01-11T02:14:31.361Z');
INSERT INTO public.kysely_migration VALUES ('008-moderation', '2027-01-11T02:14:31.367Z');
INSERT INTO public.kysely_migration VALUES ('009-skipped-revisions', '2027-01-11T02:14:31.370Z');
INSERT INTO public.kysely_migration VALUES ('010-synced-collections', '2027-01-11T02:14:31.376Z');
INSERT INTO public.kysely_migration VALUES ('011-account-privacy', '2027-01-11T02:14:31.380Z');
INSERT INTO public.kysely_migration VALUES ('012-seasonal-access', '2027-01-11T02:14:31.382Z');
INSERT INTO public.kysely_migration VALUES ('013-track-details', '2027-01-11T02:14:31.384Z');
INSERT INTO public.kysely_migration VALUES ('014-author-suspensions', '2027-01-11T02:14:31.386Z');
INSERT INTO public.kysely_migration VALUES ('015-trip-lines', '2027-01-11T02:14:31.390Z');
INSERT INTO public.kysely_migration VALUES ('016-poi-edits', '2027-01-11T02:14:31.400Z');
INSERT INTO public.kysely_migration VALUES ('017-located-conditions', '2027-01-11T02:14:31.405Z');
INSERT INTO public.kysely_migration VALUES ('018-share-options', '2027-01-11T02:14:31.407Z');
INSERT INTO public.kysely_migration VALUES ('019-photo-sizes', '2027-01-11T02:14:31.409Z');
INSERT INTO public.kysely_migration VALUES ('020-review-submissions', '2027-01-11T02:14:31.411Z');
INSERT INTO public.kysely_migration VALUES ('021-queue-indexes', '2027-01-11T02:14:31.414Z');
INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);
INSERT INTO public.moderation_decisions VALUES ('fdab0be4-d106-4b19-9a1f-d7fc64b1441d', 1, 'review', 'c01899d1-a473-47ee-bae9-1c367bc66abb', 'd340d7bd-2538-46ac-917b-05a9b74093dc', 'approve', NULL, '2027-01-11 02:14:36.051+00', 'pending', 2, NULL);
INSERT INTO public.photos VALUES ('5442cb6f-1818-47b8-a74c-3736ae635f4c', 'c01899d1-a473-47ee-bae9-1c367bc66abb', NULL, NULL, '06817d0f-3af8-490f-bf57-a8d7476f29e3', NULL, NULL, '2027-01-11 02:14:35.995+00', 'df322e4f5a0ecc22ca198f2fbdbb5aec', 'pending', NULL, 9, false, '2027-01-11 02:14:35.995+00', '2027-01-11 02:14:35.995+00', false, NULL, 572);
INSERT INTO public.poi_edit_revision VALUES (0);
INSERT INTO public.poi_ratings VALUES ('n1', 4, 1);
INSERT INTO public.privacy_zones VALUES ('c01899d1-a473-47ee-bae9-1c367bc66abb', NULL, -31.888486754352105, 138.41838539425927, '4f011373-1729-49c4-82a7-02d341ed2fe1', true);
INSERT INTO public.products VALUES ('relief', 'Map relief', '', 'relief.yearly', 'relief.yearly', '{"bbox": [138, -32.5, 139, -31], "maxZoom": 8, "minZoom": 6, "version": "0dd2b1fbf587e3df", "tileSizePx": 256, "attribution": "© Example Maps"}');
INSERT INTO public.profiles VALUES ('c01899d1-a473-47ee-bae9-1c367bc66abb', '{"lat":-31.8886,"lon":138.4206,"label":"Hawker"}', 700, '2026-07-06 00:00:00+00', 1, 'c01899d1-a473-47ee-bae9-1c367bc66abb', NULL, NULL, NULL, false, NULL, '{"capability":null,"towing":"camper","heightM":null,"weightKg":null,"fuelType":null,"dailyDrivingHours":null,"blockedAuthors":null,"editedAt":{"deleted":"2026-07-06T00:00:00.000Z","home":"2026-07-06T00:00:00.000Z","fuelRangeKm":"2026-07-06T00:00:00.000Z","towing":"2026-07-06T00:00:00.000Z"}}', 416);
INSERT INTO public.record_versions VALUES ('c01899d1-a473-47ee-bae9-1c367bc66abb', '06817d0f-3af8-490f-bf57-a8d7476f29e3', 2, '{"state":"9734a287-ec88-5e48-a813-220400301376","deleted":"73fd82dc-afb0-5adc-815c-853933169de3","name":"95e86f87-fa31-5c71-8b1b-e915b9e54398","notes":"fb1fe82d-cab0-5953-8044-6bc5238cd5e9"}', '2027-01-11 02:14:35.894+00', 'trips');
INSERT INTO public.recording_segments VALUES ('ce110f6e-2a8c-4004-970d-bddbc7d6f0de', 'c01899d1-a473-47ee-bae9-1c367bc66abb', '06817d0f-3af8-490f-bf57-a8d7476f29e3', '2026-07-06 00:00:00+00', 5, 5, '157D7AA71DF41C60207F6E79F196CA4C');
INSERT INTO public.recording_segments VALUES ('8651fabf-0761-4dc0-bd5e-0f1ed29c5073', 'c01899d1-a473-47ee-bae9-1c367bc66abb', '06817d0f-3af8-490f-bf57-a8d7476f29e3', '2026-07-06 00:00:00+00', 3, 6, '157D7AA71DF41C60207F6E79F196CA4C');
INSERT INTO public.reviews VALUES ('fdab0be4-d106-4b19-9a1f-d7fc64b1441d', 'n1', 'Camp 1', 'c01899d1-a473-47ee-bae9-1c367bc66abb', 4, 'Shady', 'approved', NULL, 2, '2027-01-11 02:14:36.043+00', '2027-01-11 02:14:36.043+00', NULL, NULL, NULL);
INSERT INTO public.revision_counters VALUES ('c01899d1-a473-47ee-bae9-1c367bc66abb', 9, '1799628082.483730 base/341913/343054', '[]');
INSERT INTO public.route_plans VALUES ('06817d0f-3af8-490f-bf57-a8d7476f29e3', 'c01899d1-a473-47ee-bae9-1c367bc66abb', '06817d0f-3af8-490f-bf57-a8d7476f29e3', '2026-07-06 00:00:00+00', false, NULL, 7, '[{"lat":-31.8886,"lon":138.4206,"kind":"town","label":"Hawker"},{"lat":-29.648,"lon":138.064,"kind":"town","label":"Marree"}]', 'onroad', NULL, '[]', 251462, NULL, NULL, '', NULL, '{"avoid":[],"avoidedStretches":[],"editedAt":{"id":"2026-07-06T00:00:00.000Z"}}', 529);
INSERT INTO public.sessions VALUES ('e1bf11815dce73a55dbca9440d5a2715c6bdc1a949c8b39d1141aa29261683d1', 'd340d7bd-2538-46ac-917b-05a9b74093dc', '2027-01-11 02:14:35.528+00');
INSERT INTO public.sessions VALUES ('f3b6d8b36a468f17631e49724c2ca04efa05bedb7ad2fefd1a3b392988d04bb0', 'c01899d1-a473-47ee-bae9-1c367bc66abb', '2027-01-11 02:14:35.531+00');
INSERT INTO public.track_blocks VALUES ('ce110f6e-2a8c-4004-970d-bddbc7d6f0de', 0, 'v4Od4ATA9ZTQFKjKB8AMwD6AgJiXzc8BnDgAAAAAoB+YOAAAAACgH5w4AAAAAKAfnDgAAAAAoB8=', '{138.4206,-31.8886,138.4206,-31.8878805}', '{"sections":[{"outline":{"dayNumber":20640,"statistics":{"pointCount":5,"distanceM":80.0048602279017,"durationS":4,"movingDurationS":4,"movingDistanceM":80.0048602279017,"ascentM":0,"startTimeMs":1783296000000,"endTimeMs":1783296004000},"vertexCounts":[2,2,2,2,2]},"details":[{"positions":[[138.4206,-31.8886],[138.4206,-31.88788]],"profile":[{"distanceM":0,"elevationM":311},{"distanceM":20,"elevationM":311},{"distanceM":40,"elevationM":311},{"distanceM":60,"elevationM":311},{"distanceM":80,"elevationM":311}]},{"positions":[[138.4206,-31.8886],[138.4206,-31.88788]],"profile":[{"distanceM":0,"elevationM":311},{"distanceM":20,"elevationM":311},{"distanceM":40,"elevationM":311},{"distanceM":60,"elevationM":311},{"distanceM":80,"elevationM":311}]},{"positions":[[138.4206,-31.8886],[138.4206,-31.88788]],"profile":[{"distanceM":0,"elevationM":311},{"distanceM":20,"elevationM":311},{"distanceM":40,"elevationM":311},{"distanceM":60,"elevationM":311},{"distanceM":80,"elevationM":311}]},{"positions":[[138.4206,-31.8886],[138.4206,-31.88788]],"profile":[{"distanceM":0,"elevationM":311},{"distanceM":20,"elevationM":311},{"distanceM":40,"elevationM":311},{"distanceM":60,"elevationM":311},{"distanceM":80,"elevationM":311}]},{"positions":[[138.4206,-31.8886],[138.4206,-31.88788]],"profile":[{"distanceM":0,"elevationM":311},{"distanceM":80,"elevationM":311}]}]}],"lastPoint":{"lat":-31.8878805,"lon":138.4206,"altM":310.5,"accuracyM":4,"speedMps":20,"t":1783296004000}}');
INSERT INTO public.track_blocks VALUES ('8651fabf-0761-4dc0-bd5e-0f1ed29c5073', 0, 'v4Od4ATA9ZTQFAICAgKcOAACAgICmDgAAgICAg==', '{138.4206,-31.8886,138.4206,-31.8882403}', '{"sections":[{"outline":{"dayNumber":null,"statistics":{"pointCount":3,"distanceM":39.996870360071725,"durationS":null,"movingDurationS":0,"movingDistanceM":0,"ascentM":null,"startTimeMs":null,"endTimeMs":null},"vertexCounts":[2,2,2,2,2]},"details":[{"positions":[[138.4206,-31.8886],[138.4206,-31.88824]],"profile":[]},{"positions":[[138.4206,-31.8886],[138.4206,-31.88824]],"profile":[]},{"positions":[[138.4206,-31.8886],[138.4206,-31.88824]],"profile":[]},{"positions":[[138.4206,-31.8886],[138.4206,-31.88824]],"profile":[]},{"positions":[[138.4206,-31.8886],[138.4206,-31.88824]],"profile":[]}]}],"lastPoint":{"lat":-31.8882403,"lon":138.4206,"altM":null,"accuracyM":null,"speedMps":null,"t":null}}');
INSERT INTO public.trip_lines VALUES ('988c5229-d6e2-5119-b406-085cc85e43c8', 'c01899d1-a473-47ee-bae9-1c367bc66abb', '06817d0f-3af8-490f-bf57-a8d7476f29e3', 'Old coach road', '', '["8651fabf-0761-4dc0-bd5e-0f1ed29c5073"]', false, '{"editedAt":{"deleted":"2026-07-01T00:00:00.000Z","tripId":"2026-07-01T00:00:00.000Z","name":"2026-07-01T00:00:00.000Z","note":"2026-07-01T00:00:00.000Z","segmentIds":"2026-07-01T00:00:00.000Z","isRemoved":"2026-07-01T00:00:00.000Z"}}', 316, '2026-07-01 00:00:00+00', false, NULL, 4);
INSERT INTO public.trips VALUES ('06817d0f-3af8-490f-bf57-a8d7476f29e3', 'c01899d1-a473-47ee-bae9-1c367bc66abb', 'Synced trip', 'Fuel & ice', 'planned', NULL, 'c65cf50fc6174358a7a6c9c342818fbd', false, '2026-07-01 00:00:00+00', '2026-07-01 00:00:00+00', false, NULL, 8, '{"recordingsEndedAt":null,"editedAt":{"state":"2026-07-01T00:00:00.000Z","deleted":"2026-07-01T00:00:00.000Z","name":"2026-07-01T00:00:00.000Z","notes":"2026-07-01T00:00:00.000Z"}}', 356, false, false, NULL);
INSERT INTO public.users VALUES ('d340d7bd-2538-46ac-917b-05a9b74093dc', '6c10ca19-056a-427c-9b37-fb5438168199@example.com', 'moderator', NULL, NULL, NULL, '2027-01-11 02:14:35.523+00');
INSERT INTO public.users VALUES ('c01899d1-a473-47ee-bae9-1c367bc66abb', 'release@example.com', 'traveller', NULL, NULL, NULL, '2027-01-11 02:14:35.529+00');
INSERT INTO public.waypoints VALUES ('6ea6184e-03c5-4913-8809-850640d6d99d', 'c01899d1-a473-47ee-bae9-1c367bc66abb', '06817d0f-3af8-490f-bf57-a8d7476f29e3', 'Creek camp', '', -31.8886, 138.4206, NULL, '2026-07-01 00:00:00+00', '2026-07-01 00:00:00+00', false, NULL, 3, '{"type":"other","isPrivate":false,"altM":null,"symbol":"","hasTime":true,"editedAt":{"lat":"2026-07-01T00:00:00.000Z","deleted":"2026-07-01T00:00:00.000Z","tripId":"2026-07-01T00:00:00.000Z","name":"2026-07-01T00:00:00.000Z","note":"2026-07-01T00:00:00.000Z"}}', 399);
INSERT INTO public.write_receipts VALUES ('c01899d1-a473-47ee-bae9-1c367bc66abb', '4c0dbe36-caae-5615-9875-97278d6fd3dd', 1, NULL, '2027-01-11 02:14:35.594+00');
INSERT INTO public.write_receipts VALUES ('c01899d1-a473-47ee-bae9-1c367bc66abb', '38b0be6d-3e51-59cc-929b-f57ab86aa2f3', 2, NULL, '2027-01-11 02:14:35.645+00');
INSERT INTO public.write_receipts VALUES ('c01899d1-a473-47ee-bae9-1c367bc66abb', 'f2b49ed1-56be-5d8b-9fd2-c7d92f8a033d', 3, NULL, '2027-01-11 02:14:35.683+00');
INSERT INTO public.write_receipts VALUES ('c01899d1-a473-47ee-bae9-1c367bc66abb', '7592a769-df30-5072-be7b-359b745562e0', 4, NULL, '2027-01-11 02:14:35.737+00');
INSERT INTO public.write_receipts VALUES ('c01899d1-a473-47ee-bae9-1c367bc66abb', 'dc038187-12bc-5507-87a0-b4de03f467fc', 7, NULL, '2027-01-11 02:14:35.863+00');
SELECT pg_catalog.setval('public.community_search_rows_row_key_seq', -1, true);
SELECT pg_catalog.setval('public.poi_edits_sequence_number_seq', 1, false);
ALTER TABLE ONLY public.abuse_reports
    ADD CONSTRAINT abuse_reports_pkey PRIMARY KEY (submission_id, revision, reporter_id);
ALTER TABLE ONLY public.author_suspensions
    ADD CONSTRAINT author_suspensions_pkey PRIMARY KEY (author_id);
ALTER TABLE ONLY public.community_search_rows
    ADD CONSTRAINT community_search_rows_pkey PRIMARY KEY (poi_id);
ALTER TABLE ONLY public.condition_matches
    ADD CONSTRAINT condition_matches_pkey PRIMARY KEY (track_id, map_version, report_id);
ALTER TABLE ONLY public.condition_reports
    ADD CONSTRAINT condition_reports_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.condition_sources
    ADD CONSTRAINT condition_sources_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.entitlements
    ADD CONSTRAINT entitlements_billing_provider_purchase_id_key UNIQUE (billing_provider, purchase_id);
ALTER TABLE ONLY public.entitlements
    ADD CONSTRAINT entitlements_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.map_versions
    ADD CONSTRAINT map_versions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_remote_key_key UNIQUE (remote_key);
ALTER TABLE ONLY public.poi_edits
    ADD CONSTRAINT poi_edits_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.poi_ratings
    ADD CONSTRAINT poi_ratings_pkey PRIMARY KEY (poi_id, rating);
ALTER TABLE ONLY public.poi_verifications
    ADD CONSTRAINT poi_verifications_pkey PRIMARY KEY (poi_id);
ALTER TABLE ONLY public.privacy_zones
    ADD CONSTRAINT privacy_zones_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.products
    ADD CONSTRAINT products_apple_product_id_key UNIQUE (apple_product_id);
ALTER TABLE ONLY public.products
    ADD CONSTRAINT products_google_product_id_key UNIQUE (google_product_id);
ALTER TABLE ONLY public.products
    ADD CONSTRAINT products_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.profiles
    ADD CONSTRAINT profiles_id_key UNIQUE (id);
ALTER TABLE ONLY public.profiles
    ADD CONSTRAINT profiles_pkey PRIMARY KEY (owner_id);
ALTER TABLE ONLY public.rate_limit_windows
    ADD CONSTRAINT rate_limit_windows_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.record_versions
    ADD CONSTRAINT record_versions_pkey PRIMARY KEY (owner_id, record_id, revision);
ALTER TABLE ONLY public.recording_segments
    ADD CONSTRAINT recording_segments_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.retired_pois
    ADD CONSTRAINT retired_pois_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.review_submissions
    ADD CONSTRAINT review_submissions_pkey PRIMARY KEY (review_id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT reviews_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT reviews_user_id_poi_id_key UNIQUE (user_id, poi_id);
ALTER TABLE ONLY public.revision_counters
    ADD CONSTRAINT revision_counters_pkey PRIMARY KEY (owner_id);
ALTER TABLE ONLY public.route_plans
    ADD CONSTRAINT route_plans_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (email);
ALTER TABLE ONLY public.track_blocks
    ADD CONSTRAINT track_blocks_pkey PRIMARY KEY (segment_id, first_seq);
ALTER TABLE ONLY public.trip_lines
    ADD CONSTRAINT trip_lines_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.trips
    ADD CONSTRAINT trips_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.trips
    ADD CONSTRAINT trips_share_token_key UNIQUE (share_token);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_key UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.waypoints
    ADD CONSTRAINT waypoints_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.write_receipts
    ADD CONSTRAINT write_receipts_pkey PRIMARY KEY (owner_id, write_id);
CREATE INDEX abuse_reports_author_id_idx ON public.abuse_reports USING btree (author_id);
CREATE INDEX abuse_reports_reporter_id_idx ON public.abuse_reports USING btree (reporter_id);
CREATE INDEX abuse_reports_submission_id_idx ON public.abuse_reports USING btree (submission_id) WHERE (closed_revision IS NULL);
CREATE INDEX author_suspensions_moderator_id_idx ON public.author_suspensions USING btree (moderator_id);
CREATE INDEX community_search_rows_poi_id_idx ON public.community_search_rows USING btree (poi_id) WHERE is_stale;
CREATE INDEX condition_matches_report_id_idx ON public.condition_matches USING btree (report_id);
CREATE INDEX condition_reports_hazard_id_idx ON public.condition_reports USING btree (hazard_id) WHERE (hazard_id IS NOT NULL);
CREATE INDEX condition_reports_pending ON public.condition_reports USING btree (submitted_at, id) INCLUDE (user_id) WHERE (status = 'pending'::text);
CREATE INDEX condition_reports_photo_id_idx ON public.condition_reports USING btree (photo_id) WHERE (photo_id IS NOT NULL);
CREATE INDEX condition_reports_user_id_reported_at_idx ON public.condition_reports USING btree (user_id, reported_at);
CREATE INDEX condition_reports_way_ids_idx ON public.condition_reports USING gin (way_ids);
CREATE INDEX entitlements_user_id_product_id_idx ON public.entitlements USING btree (user_id, product_id);
CREATE UNIQUE INDEX entitlements_web ON public.entitlements USING btree (user_id, product_id) WHERE (billing_provider IS NULL);
CREATE UNIQUE INDEX map_versions_current ON public.map_versions USING btree (is_current) WHERE is_current;
CREATE INDEX moderation_decisions_author_id_idx ON public.moderation_decisions USING btree (author_id);
CREATE INDEX moderation_decisions_moderator_id_idx ON public.moderation_decisions USING btree (moderator_id);
CREATE INDEX moderation_decisions_submission_id_idx ON public.moderation_decisions USING btree (submission_id);
CREATE INDEX photos_owner_id_revision_idx ON public.photos USING btree (owner_id, revision);
CREATE INDEX photos_pending ON public.photos USING btree (created_at, id) INCLUDE (owner_id, trip_id, lat, is_included) WHERE ((status = 'pending'::text) AND (NOT deleted));
CREATE INDEX photos_poi_id_created_at_id_idx ON public.photos USING btree (poi_id, created_at, id) WHERE (NOT deleted);
CREATE INDEX photos_trip_id_idx ON public.photos USING btree (trip_id);
CREATE INDEX poi_edits_author_id_submitted_at_id_idx ON public.poi_edits USING btree (author_id, submitted_at, id);
CREATE INDEX poi_edits_geom_idx ON public.poi_edits USING gist (geom) WHERE (status = 'approved'::text);
CREATE INDEX poi_edits_pending ON public.poi_edits USING btree (submitted_at, id) INCLUDE (author_id) WHERE (status = 'pending'::text);
CREATE INDEX poi_edits_poi_id_idx ON public.poi_edits USING btree (poi_id);
CREATE INDEX poi_edits_poi_id_idx1 ON public.poi_edits USING btree (poi_id) WHERE ((status = 'approved'::text) AND is_nationwide);
CREATE INDEX privacy_zones_owner_id_idx ON public.privacy_zones USING btree (owner_id);
CREATE INDEX privacy_zones_trip_id_idx ON public.privacy_zones USING btree (trip_id);
CREATE INDEX recording_segments_owner_id_revision_idx ON public.recording_segments USING btree (owner_id, revision);
CREATE INDEX recording_segments_trip_id_idx ON public.recording_segments USING btree (trip_id);
CREATE INDEX retired_pois_successor_id_idx ON public.retired_pois USING btree (successor_id);
CREATE INDEX reviews_highest ON public.reviews USING btree (poi_id, rating, submitted_at, id) WHERE (status = 'approved'::text);
CREATE INDEX reviews_lowest ON public.reviews USING btree (poi_id, ((- rating)), submitted_at, id) WHERE (status = 'approved'::text);
CREATE INDEX reviews_newest ON public.reviews USING btree (poi_id, submitted_at, id) WHERE (status = 'approved'::text);
CREATE INDEX reviews_pending ON public.reviews USING btree (submitted_at, id) INCLUDE (user_id) WHERE (status = 'pending'::text);
CREATE INDEX route_plans_owner_id_revision_idx ON public.route_plans USING btree (owner_id, revision);
CREATE INDEX route_plans_trip_id_idx ON public.route_plans USING btree (trip_id);
CREATE INDEX sessions_user_id_idx ON public.sessions USING btree (user_id);
CREATE INDEX trip_lines_owner_id_revision_idx ON public.trip_lines USING btree (owner_id, revision);
CREATE INDEX trip_lines_purge_at_idx ON public.trip_lines USING btree (purge_at) WHERE (purge_at IS NOT NULL);
CREATE INDEX trip_lines_trip_id_idx ON public.trip_lines USING btree (trip_id);
CREATE INDEX trips_owner_id_revision_idx ON public.trips USING btree (owner_id, revision);
CREATE INDEX trips_purge_at_idx ON public.trips USING btree (purge_at) WHERE (purge_at IS NOT NULL);
CREATE INDEX waypoints_owner_id_revision_idx ON public.waypoints USING btree (owner_id, revision);
CREATE INDEX waypoints_purge_at_idx ON public.waypoints USING btree (purge_at) WHERE (purge_at IS NOT NULL);
CREATE INDEX waypoints_trip_id_idx ON public.waypoints USING btree (trip_id);
CREATE TRIGGER clear_share_options BEFORE UPDATE ON public.trips FOR EACH ROW WHEN (((old.share_token IS NOT NULL) AND (new.share_token IS NULL))) EXECUTE FUNCTION public.clear_share_options();
CREATE TRIGGER delete_unapproved_poi_edits BEFORE DELETE ON public.users FOR EACH ROW EXECUTE FUNCTION public.delete_unapproved_poi_edits();
CREATE TRIGGER invalidate_search_row AFTER UPDATE OF status, poi_id ON public.poi_edits FOR EACH ROW EXECUTE FUNCTION public.invalidate_search_row();
CREATE TRIGGER invalidate_search_row AFTER INSERT OR UPDATE ON public.poi_ratings FOR EACH ROW EXECUTE FUNCTION public.invalidate_search_row();
CREATE TRIGGER publish_condition AFTER INSERT OR UPDATE ON public.condition_reports FOR EACH ROW WHEN ((new.status = 'approved'::text)) EXECUTE FUNCTION public.renew_condition_revision();
CREATE TRIGGER renew_condition_revision AFTER INSERT OR DELETE OR UPDATE ON public.condition_sources FOR EACH STATEMENT EXECUTE FUNCTION public.renew_condition_revision();
CREATE TRIGGER renew_condition_revision AFTER UPDATE OF status, deleted ON public.photos FOR EACH ROW WHEN (((new.trip_id IS NULL) AND (new.poi_id IS NULL))) EXECUTE FUNCTION public.renew_condition_revision();
CREATE TRIGGER retain_approved_conditions BEFORE DELETE ON public.users FOR EACH ROW EXECUTE FUNCTION public.retain_approved_conditions();
CREATE TRIGGER update_poi_ratings AFTER INSERT OR DELETE OR UPDATE OF status, rating, poi_id ON public.reviews FOR EACH ROW EXECUTE FUNCTION public.update_poi_ratings();
CREATE TRIGGER withdraw_condition AFTER DELETE OR UPDATE ON public.condition_reports FOR EACH ROW WHEN ((old.status = 'approved'::text)) EXECUTE FUNCTION public.renew_condition_revision();
ALTER TABLE ONLY public.abuse_reports
    ADD CONSTRAINT abuse_reports_author_id_fkey FOREIGN KEY (author_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.abuse_reports
    ADD CONSTRAINT abuse_reports_reporter_id_fkey FOREIGN KEY (reporter_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.author_suspensions
    ADD CONSTRAINT author_suspensions_author_id_fkey FOREIGN KEY (author_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.author_suspensions
    ADD CONSTRAINT author_suspensions_moderator_id_fkey FOREIGN KEY (moderator_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.condition_matches
    ADD CONSTRAINT condition_matches_map_version_fkey FOREIGN KEY (map_version) REFERENCES public.map_versions(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.condition_matches
    ADD CONSTRAINT condition_matches_report_id_fkey FOREIGN KEY (report_id) REFERENCES public.condition_reports(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.condition_reports
    ADD CONSTRAINT condition_reports_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.entitlements
    ADD CONSTRAINT entitlements_product_id_fkey FOREIGN KEY (product_id) REFERENCES public.products(id);
ALTER TABLE ONLY public.entitlements
    ADD CONSTRAINT entitlements_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.moderation_decisions
    ADD CONSTRAINT moderation_decisions_author_id_fkey FOREIGN KEY (author_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.moderation_decisions
    ADD CONSTRAINT moderation_decisions_moderator_id_fkey FOREIGN KEY (moderator_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_trip_id_fkey FOREIGN KEY (trip_id) REFERENCES public.trips(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.poi_edits
    ADD CONSTRAINT poi_edits_author_id_fkey FOREIGN KEY (author_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.poi_verifications
    ADD CONSTRAINT poi_verifications_moderator_id_fkey FOREIGN KEY (moderator_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.privacy_zones
    ADD CONSTRAINT privacy_zones_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.privacy_zones
    ADD CONSTRAINT privacy_zones_trip_id_fkey FOREIGN KEY (trip_id) REFERENCES public.trips(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.profiles
    ADD CONSTRAINT profiles_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.record_versions
    ADD CONSTRAINT record_versions_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.recording_segments
    ADD CONSTRAINT recording_segments_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.recording_segments
    ADD CONSTRAINT recording_segments_trip_id_fkey FOREIGN KEY (trip_id) REFERENCES public.trips(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.review_submissions
    ADD CONSTRAINT review_submissions_review_id_fkey FOREIGN KEY (review_id) REFERENCES public.reviews(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT reviews_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.revision_counters
    ADD CONSTRAINT revision_counters_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.route_plans
    ADD CONSTRAINT route_plans_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.route_plans
    ADD CONSTRAINT route_plans_trip_id_fkey FOREIGN KEY (trip_id) REFERENCES public.trips(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.track_blocks
    ADD CONSTRAINT track_blocks_segment_id_fkey FOREIGN KEY (segment_id) REFERENCES public.recording_segments(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.trip_lines
    ADD CONSTRAINT trip_lines_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.trip_lines
    ADD CONSTRAINT trip_lines_trip_id_fkey FOREIGN KEY (trip_id) REFERENCES public.trips(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.trips
    ADD CONSTRAINT trips_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.waypoints
    ADD CONSTRAINT waypoints_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.waypoints
    ADD CONSTRAINT waypoints_trip_id_fkey FOREIGN KEY (trip_id) REFERENCES public.trips(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.write_receipts
    ADD CONSTRAINT write_receipts_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
