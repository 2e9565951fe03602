SELECT pg_catalog.set_config('search_path', '', false);
CREATE EXTENSION IF NOT EXISTS postgis WITH SCHEMA public;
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
    reason text NOT NULL
);
CREATE TABLE public.condition_matches (
    map_version text NOT NULL,
    report_id uuid NOT NULL,
    track_id text NOT NULL
);
CREATE TABLE public.condition_reports (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    track_id text NOT NULL,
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
    CONSTRAINT condition_reports_condition_check CHECK ((condition = ANY (ARRAY['open'::text, 'caution'::text, 'closed'::text]))),
    CONSTRAINT condition_reports_status_check CHECK ((status = ANY (ARRAY['pending'::text, 'approved'::text, 'rejected'::text])))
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
    CONSTRAINT photos_status_check CHECK ((status = ANY (ARRAY['pending'::text, 'approved'::text, 'rejected'::text])))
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
    lon double precision NOT NULL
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
    revision bigint NOT NULL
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
    field_hashes json NOT NULL
);
CREATE TABLE public.recording_segments (
    id uuid NOT NULL,
    owner_id uuid NOT NULL,
    trip_id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    point_count integer NOT NULL,
    revision bigint NOT NULL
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
    content json NOT NULL,
    size_bytes integer GENERATED ALWAYS AS (octet_length((content)::text)) STORED,
    updated_at timestamp with time zone NOT NULL,
    deleted boolean NOT NULL,
    purge_at timestamp with time zone,
    revision bigint NOT NULL
);
CREATE TABLE public.sessions (
    token_hash text NOT NULL,
    user_id uuid NOT NULL,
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
    revision bigint NOT NULL
);
CREATE TABLE public.write_receipts (
    owner_id uuid NOT NULL,
    write_id uuid NOT NULL,
    write_revision bigint NOT NULL,
    conflict_copy_id uuid
);
INSERT INTO public.entitlements VALUES ('99581cb6-9651-42e3-aad5-007387c98005', '26bc2a01-eb5c-404a-8cfe-a3686151f2c9', 'relief', '2027-01-08 05:26:24.599+00', '2099-01-01 00:00:00+00', NULL, NULL, NULL, '2027-01-08 05:26:24.599+00');
INSERT INTO public.kysely_migration VALUES ('001-map-versions', '2027-01-08T05:26:21.427Z');
INSERT INTO public.kysely_migration VALUES ('002-accounts', '2027-01-08T05:26:21.434Z');
INSERT INTO public.kysely_migration VALUES ('003-products', '2027-01-08T05:26:21.442Z');
INSERT INTO public.kysely_migration VALUES ('004-trips', '2027-01-08T05:26:21.458Z');
INSERT INTO public.kysely_migration VALUES ('005-photos', '2027-01-08T05:26:21.462Z');
INSERT INTO public.kysely_migration VALUES ('006-reviews', '2027-01-08T05:26:21.469Z');
INSERT INTO public.kysely_migration VALUES ('007-conditions', '2027-01-08T05:26:21.475Z');
INSERT INTO public.kysely_migration VALUES ('008-moderation', '2027-01-08T05:26:21.480Z');
INSERT INTO public.kysely_migration VALUES ('009-skipped-revisions', '2027-01-08T05:26:21.483Z');
INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);
INSERT INTO public.moderation_decisions VALUES ('002139bd-8c00-4e41-8679-35a14ce43086', 1, 'review', '26bc2a01-eb5c-404a-8cfe-a3686151f2c9', '091dfb79-7fff-485d-b80a-45da857793a8', 'approve', NULL, '2027-01-08 05:26:24.523+00');
INSERT INTO public.photos VALUES ('e68d3c63-b056-422c-8422-b6848a752dd9', '26bc2a01-eb5c-404a-8cfe-a3686151f2c9', NULL, NULL, '16bf7e13-5014-4df5-a316-ddcb463b0ada', NULL, NULL, '2027-01-08 05:26:24.498+00', 'cecc23131c0c4633af0874a5c84880ac', 'pending', NULL, 7, false, '2027-01-08 05:26:24.498+00', '2027-01-08 05:26:24.498+00');
INSERT INTO public.poi_ratings VALUES ('n1', 4, 1);
INSERT INTO public.privacy_zones VALUES ('26bc2a01-eb5c-404a-8cfe-a3686151f2c9', NULL, -31.886013411876135, 138.42489231944788);
INSERT INTO public.products VALUES ('relief', 'Map relief', '', 'relief.yearly', 'relief.yearly', '{"bbox": [138, -32.5, 139, -31], "maxZoom": 8, "minZoom": 6, "version": "0dd2b1fbf587e3df", "tileSizePx": 256, "attribution": "© Example Maps"}');
INSERT INTO public.profiles VALUES ('26bc2a01-eb5c-404a-8cfe-a3686151f2c9', '{"lat":-31.8886,"lon":138.4206,"label":"Hawker"}', 700, '2026-07-06 00:00:00+00', 1);
INSERT INTO public.record_versions VALUES ('26bc2a01-eb5c-404a-8cfe-a3686151f2c9', '26bc2a01-eb5c-404a-8cfe-a3686151f2c9', 1, '{"displayName":"c8ce872f-672a-5164-88e6-bedcb544fc62","homeTown":"4f318e78-4c32-5a3e-8b89-105199b94481","vehicle":"8583fd76-81b6-5267-8dfa-5ecf187112cd","home":"1884ad39-413c-5689-a6f6-535a4e396723","fuelRangeKm":"a533c993-c10f-5619-b9d4-45d0cc34b049"}');
INSERT INTO public.record_versions VALUES ('26bc2a01-eb5c-404a-8cfe-a3686151f2c9', '16bf7e13-5014-4df5-a316-ddcb463b0ada', 2, '{"name":"95e86f87-fa31-5c71-8b1b-e915b9e54398","notes":"fb1fe82d-cab0-5953-8044-6bc5238cd5e9","state":"9734a287-ec88-5e48-a813-220400301376","deleted":"73fd82dc-afb0-5adc-815c-853933169de3"}');
INSERT INTO public.record_versions VALUES ('26bc2a01-eb5c-404a-8cfe-a3686151f2c9', '677d928c-2fc9-47b7-825e-a802181d12f0', 3, '{"name":"c07800bc-27bd-59bf-9046-678a89db93dc","note":"3d2ba235-902a-5d43-ba19-411205b172cd","lat":"a2e7d8b2-784b-5a60-a1d6-558474b49fbb","tripId":"86fe2caa-1172-5a86-a321-ace1dbe9c8f9","deleted":"73fd82dc-afb0-5adc-815c-853933169de3"}');
INSERT INTO public.record_versions VALUES ('26bc2a01-eb5c-404a-8cfe-a3686151f2c9', '16bf7e13-5014-4df5-a316-ddcb463b0ada', 5, '{"id":"0a8044a5-2b18-5607-a068-05e8ca75f72c"}');
INSERT INTO public.record_versions VALUES ('26bc2a01-eb5c-404a-8cfe-a3686151f2c9', '16bf7e13-5014-4df5-a316-ddcb463b0ada', 6, '{"name":"95e86f87-fa31-5c71-8b1b-e915b9e54398","notes":"fb1fe82d-cab0-5953-8044-6bc5238cd5e9","state":"9734a287-ec88-5e48-a813-220400301376","deleted":"73fd82dc-afb0-5adc-815c-853933169de3"}');
INSERT INTO public.recording_segments VALUES ('14c66b96-820c-4d97-b20f-1ba03ef7bb6d', '26bc2a01-eb5c-404a-8cfe-a3686151f2c9', '16bf7e13-5014-4df5-a316-ddcb463b0ada', '2026-07-06 00:00:00+00', 5, 4);
INSERT INTO public.reviews VALUES ('002139bd-8c00-4e41-8679-35a14ce43086', 'n1', 'Camp 1', '26bc2a01-eb5c-404a-8cfe-a3686151f2c9', 4, 'Shady', 'approved', NULL, 2, '2027-01-08 05:26:24.514+00', '2027-01-08 05:26:24.514+00');
INSERT INTO public.revision_counters VALUES ('26bc2a01-eb5c-404a-8cfe-a3686151f2c9', 7, '1799384423.935972 base/176071/177212', '[]');
INSERT INTO public.route_plans VALUES ('16bf7e13-5014-4df5-a316-ddcb463b0ada', '26bc2a01-eb5c-404a-8cfe-a3686151f2c9', '16bf7e13-5014-4df5-a316-ddcb463b0ada', '{"stops":[{"lat":-31.8886,"lon":138.4206,"kind":"town","label":"Hawker"},{"lat":-29.648,"lon":138.064,"kind":"town","label":"Marree"}],"profile":"onroad","departureDate":null,"allowedClosureIds":[],"distanceM":251462,"durationS":null,"unsealedM":null,"encodedGeometry":"","details":null}', DEFAULT, '2026-07-06 00:00:00+00', false, NULL, 5);
INSERT INTO public.sessions VALUES ('966b2154a22eb76640614e94db24ed4fa4a084fc2c9c1c1bcd1d5dbe28b07424', '091dfb79-7fff-485d-b80a-45da857793a8', '2027-01-08 05:26:24.162+00');
INSERT INTO public.sessions VALUES ('199ae29494bcb5b56d62385adcd9acc9ea38b4a76f8661e50f60678614bc8441', '26bc2a01-eb5c-404a-8cfe-a3686151f2c9', '2027-01-08 05:26:24.167+00');
INSERT INTO public.track_blocks VALUES ('14c66b96-820c-4d97-b20f-1ba03ef7bb6d', 0, 'v4Od4ATA9ZTQFKjKB8AMwD6AgJiXzc8BnDgAAAAAoB+YOAAAAACgH5w4AAAAAKAfnDgAAAAAoB8=', '{138.4206,-31.8886,138.4206,-31.8878805}', '{"statistics":{"pointCount":5,"distanceM":80.0048602279017,"durationS":4,"movingDurationS":4,"movingDistanceM":80.0048602279017,"ascentM":0,"startTimeMs":1783296000000,"endTimeMs":1783296004000,"lastPoint":{"lat":-31.8878805,"lon":138.4206,"altM":310.5,"accuracyM":4,"speedMps":20,"t":1783296004000},"referenceAltM":310.5},"blocks":[{"positions":[[138.4206,-31.8886],[138.4206,-31.88842],[138.4206,-31.88824],[138.4206,-31.88806],[138.4206,-31.88788]],"profile":[{"distanceM":0,"elevationM":311},{"distanceM":20,"elevationM":311},{"distanceM":40,"elevationM":311},{"distanceM":60,"elevationM":311},{"distanceM":80,"elevationM":311}]}]}');
INSERT INTO public.trips VALUES ('16bf7e13-5014-4df5-a316-ddcb463b0ada', '26bc2a01-eb5c-404a-8cfe-a3686151f2c9', 'Synced trip', 'Fuel & ice', 'planned', NULL, '44359d3d435045971ae9d7a89c49f86b', false, '2026-07-01 00:00:00+00', '2026-07-01 00:00:00+00', false, NULL, 6);
INSERT INTO public.users VALUES ('091dfb79-7fff-485d-b80a-45da857793a8', 'e3dba8ee-d48f-41c3-b2f3-0dee233337a4@example.com', 'moderator', NULL, NULL, NULL, '2027-01-08 05:26:24.155+00');
INSERT INTO public.users VALUES ('26bc2a01-eb5c-404a-8cfe-a3686151f2c9', 'release@example.com', 'traveller', NULL, NULL, NULL, '2027-01-08 05:26:24.164+00');
INSERT INTO public.waypoints VALUES ('677d928c-2fc9-47b7-825e-a802181d12f0', '26bc2a01-eb5c-404a-8cfe-a3686151f2c9', '16bf7e13-5014-4df5-a316-ddcb463b0ada', 'Creek camp', '', -31.8886, 138.4206, NULL, '2026-07-01 00:00:00+00', '2026-07-01 00:00:00+00', false, NULL, 3);
INSERT INTO public.write_receipts VALUES ('26bc2a01-eb5c-404a-8cfe-a3686151f2c9', '3aa4c62b-bddd-5bf0-8151-74bef949f5c9', 1, NULL);
INSERT INTO public.write_receipts VALUES ('26bc2a01-eb5c-404a-8cfe-a3686151f2c9', 'b97cee1e-5f51-5fd1-8acb-ef9ada1dc832', 2, NULL);
INSERT INTO public.write_receipts VALUES ('26bc2a01-eb5c-404a-8cfe-a3686151f2c9', 'e30a166c-fb29-510f-ba6e-41f47e178cb7', 3, NULL);
INSERT INTO public.write_receipts VALUES ('26bc2a01-eb5c-404a-8cfe-a3686151f2c9', '87d1b79a-eafd-5119-ac81-d8433f42f9f9', 5, NULL);
ALTER TABLE ONLY public.abuse_reports
    ADD CONSTRAINT abuse_reports_pkey PRIMARY KEY (submission_id, revision, reporter_id);
ALTER TABLE ONLY public.condition_matches
    ADD CONSTRAINT condition_matches_pkey PRIMARY KEY (track_id, map_version, report_id);
ALTER TABLE ONLY public.condition_reports
    ADD CONSTRAINT condition_reports_pkey PRIMARY KEY (id);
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
ALTER TABLE ONLY public.poi_ratings
    ADD CONSTRAINT poi_ratings_pkey PRIMARY KEY (poi_id, rating);
ALTER TABLE ONLY public.poi_verifications
    ADD CONSTRAINT poi_verifications_pkey PRIMARY KEY (poi_id);
ALTER TABLE ONLY public.products
    ADD CONSTRAINT products_apple_product_id_key UNIQUE (apple_product_id);
ALTER TABLE ONLY public.products
    ADD CONSTRAINT products_google_product_id_key UNIQUE (google_product_id);
ALTER TABLE ONLY public.products
    ADD CONSTRAINT products_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.profiles
    ADD CONSTRAINT profiles_pkey PRIMARY KEY (owner_id);
ALTER TABLE ONLY public.rate_limit_windows
    ADD CONSTRAINT rate_limit_windows_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.record_versions
    ADD CONSTRAINT record_versions_pkey PRIMARY KEY (owner_id, record_id, revision);
ALTER TABLE ONLY public.recording_segments
    ADD CONSTRAINT recording_segments_pkey PRIMARY KEY (id);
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
CREATE INDEX condition_matches_report_id_idx ON public.condition_matches USING btree (report_id);
CREATE INDEX condition_reports_submitted_at_idx ON public.condition_reports USING btree (submitted_at) WHERE (status = 'pending'::text);
CREATE INDEX condition_reports_user_id_reported_at_idx ON public.condition_reports USING btree (user_id, reported_at);
CREATE INDEX condition_reports_way_ids_idx ON public.condition_reports USING gin (way_ids);
CREATE INDEX entitlements_user_id_product_id_idx ON public.entitlements USING btree (user_id, product_id);
CREATE UNIQUE INDEX entitlements_web ON public.entitlements USING btree (user_id, product_id) WHERE (billing_provider IS NULL);
CREATE UNIQUE INDEX map_versions_current ON public.map_versions USING btree (is_current) WHERE is_current;
CREATE INDEX moderation_decisions_author_id_idx ON public.moderation_decisions USING btree (author_id);
CREATE INDEX moderation_decisions_moderator_id_idx ON public.moderation_decisions USING btree (moderator_id);
CREATE INDEX moderation_decisions_submission_id_idx ON public.moderation_decisions USING btree (submission_id);
CREATE INDEX photos_created_at_id_idx ON public.photos USING btree (created_at, id) WHERE ((status = 'pending'::text) AND (NOT deleted));
CREATE INDEX photos_owner_id_revision_idx ON public.photos USING btree (owner_id, revision);
CREATE INDEX photos_poi_id_created_at_id_idx ON public.photos USING btree (poi_id, created_at, id) WHERE (NOT deleted);
CREATE INDEX photos_trip_id_idx ON public.photos USING btree (trip_id);
CREATE INDEX privacy_zones_owner_id_idx ON public.privacy_zones USING btree (owner_id);
CREATE INDEX privacy_zones_trip_id_idx ON public.privacy_zones USING btree (trip_id);
CREATE INDEX recording_segments_owner_id_revision_idx ON public.recording_segments USING btree (owner_id, revision);
CREATE INDEX recording_segments_trip_id_idx ON public.recording_segments USING btree (trip_id);
CREATE INDEX reviews_highest ON public.reviews USING btree (poi_id, rating, submitted_at, id) WHERE (status = 'approved'::text);
CREATE INDEX reviews_lowest ON public.reviews USING btree (poi_id, ((- rating)), submitted_at, id) WHERE (status = 'approved'::text);
CREATE INDEX reviews_newest ON public.reviews USING btree (poi_id, submitted_at, id) WHERE (status = 'approved'::text);
CREATE INDEX reviews_pending ON public.reviews USING btree (submitted_at, id) WHERE (status = 'pending'::text);
CREATE INDEX route_plans_owner_id_revision_idx ON public.route_plans USING btree (owner_id, revision);
CREATE INDEX route_plans_trip_id_idx ON public.route_plans USING btree (trip_id);
CREATE INDEX sessions_user_id_idx ON public.sessions USING btree (user_id);
CREATE INDEX trips_owner_id_revision_idx ON public.trips USING btree (owner_id, revision);
CREATE INDEX trips_purge_at_idx ON public.trips USING btree (purge_at) WHERE (purge_at IS NOT NULL);
CREATE INDEX waypoints_owner_id_revision_idx ON public.waypoints USING btree (owner_id, revision);
CREATE INDEX waypoints_purge_at_idx ON public.waypoints USING btree (purge_at) WHERE (purge_at IS NOT NULL);
CREATE INDEX waypoints_trip_id_idx ON public.waypoints USING btree (trip_id);
CREATE TRIGGER update_poi_ratings AFTER INSERT OR DELETE OR UPDATE OF status, rating ON public.reviews FOR EACH ROW EXECUTE FUNCTION public.update_poi_ratings();
ALTER TABLE ONLY public.abuse_reports
    ADD CONSTRAINT abuse_reports_author_id_fkey FOREIGN KEY (author_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.abuse_reports
    ADD CONSTRAINT abuse_reports_reporter_id_fkey FOREIGN KEY (reporter_id) REFERENCES public.users(id) ON DELETE CASCADE;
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
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT reviews_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.revision_counters
    ADD CONSTRAINT revision_counters_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.route_plans
    ADD CONSTRAINT route_plans_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.route_plans
    ADD CONSTRAINT route_plans_trip_id_fkey FOREIGN KEY (trip_id) REFERENCES public.trips(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.track_blocks
    ADD CONSTRAINT track_blocks_segment_id_fkey FOREIGN KEY (segment_id) REFERENCES public.recording_segments(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.trips
    ADD CONSTRAINT trips_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.waypoints
    ADD CONSTRAINT waypoints_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.waypoints
    ADD CONSTRAINT waypoints_trip_id_fkey FOREIGN KEY (trip_id) REFERENCES public.trips(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.write_receipts
    ADD CONSTRAINT write_receipts_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
