-- pg_dump of a model-written map that release 1.0.1 imported, without the rows of the nationwide backdrop.
CREATE SCHEMA map_1;
CREATE TABLE map_1.addresses (
    id text NOT NULL,
    house_number text NOT NULL,
    street text NOT NULL,
    suburb text,
    postcode text,
    state text,
    geom public.geometry(Point,4326) NOT NULL
);
CREATE TABLE map_1.areas (
    id text NOT NULL,
    name text,
    kind text NOT NULL,
    geom public.geometry(MultiPolygon,4326) NOT NULL
);
CREATE TABLE map_1.chunk_areas (
    path text NOT NULL,
    min_zoom integer NOT NULL,
    max_zoom integer,
    projected public.geometry NOT NULL,
    geom public.geometry NOT NULL
);
CREATE TABLE map_1.chunk_manifest (
    id text NOT NULL,
    fingerprint text NOT NULL,
    size_bytes bigint NOT NULL
);
CREATE TABLE map_1.elevation_tiles (
    name text NOT NULL,
    checksum text NOT NULL,
    geom public.geometry(Polygon,4326) NOT NULL
);
CREATE TABLE map_1.named_areas (
    id text,
    kind text,
    name text,
    state text,
    geom public.geometry,
    bbox double precision[],
    cells integer[]
);
CREATE TABLE map_1.places (
    id text NOT NULL,
    name text NOT NULL,
    kind text NOT NULL,
    elevation_m real,
    town text,
    state text,
    tags jsonb NOT NULL,
    geom public.geometry(Point,4326) NOT NULL
);
CREATE TABLE map_1.poi_details (
    id text NOT NULL,
    is_nationwide boolean NOT NULL,
    details json NOT NULL,
    geom public.geometry(Point,4326) NOT NULL
);
CREATE TABLE map_1.pois (
    id text NOT NULL,
    name text,
    category text NOT NULL,
    kind text NOT NULL,
    town text,
    town_id text,
    state text,
    tags jsonb NOT NULL,
    geom public.geometry(Point,4326) NOT NULL
);
CREATE TABLE map_1.road_nodes (
    node_id bigint NOT NULL,
    kind text NOT NULL,
    is_blocking boolean NOT NULL,
    tags jsonb NOT NULL,
    geom public.geometry(Point,4326) NOT NULL
);
CREATE TABLE map_1.roads (
    way_id bigint NOT NULL,
    name text,
    ref text,
    highway text NOT NULL,
    surface text NOT NULL,
    is_surface_inferred boolean NOT NULL,
    difficulty text,
    access text NOT NULL,
    is_urban boolean NOT NULL,
    track_id text,
    town text,
    state text,
    length_m real NOT NULL,
    tags jsonb NOT NULL,
    node_ids bigint[] NOT NULL,
    geom public.geometry(LineString,4326) NOT NULL
);
CREATE TABLE map_1.routing_sections (
    id integer NOT NULL,
    way_id bigint NOT NULL,
    speed_kmh real NOT NULL,
    hazards jsonb,
    node_ids json NOT NULL,
    edge_positions json NOT NULL,
    geom public.geometry(LineString,4326) NOT NULL,
    component_rank integer DEFAULT 0 NOT NULL
);
CREATE TABLE map_1.search_rows (
    row_key integer NOT NULL,
    cell integer NOT NULL,
    is_nationwide boolean NOT NULL,
    tokens text NOT NULL COLLATE pg_catalog."C",
    content json NOT NULL,
    track_ids text[],
    envelope public.geometry(Polygon,4326) NOT NULL
);
ALTER TABLE map_1.search_rows ALTER COLUMN row_key ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME map_1.search_rows_row_key_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE map_1.search_tokens (
    token text COLLATE pg_catalog."C",
    row_key integer,
    cell integer,
    lat double precision,
    lon double precision,
    prominence double precision,
    tokens text COLLATE pg_catalog."C"
);
CREATE TABLE map_1.states (
    code text NOT NULL,
    name text NOT NULL,
    geom public.geometry(MultiPolygon,4326) NOT NULL
);
CREATE TABLE map_1.tile_features (
    layer text NOT NULL,
    min_zoom smallint NOT NULL,
    max_zoom smallint NOT NULL,
    properties jsonb NOT NULL,
    geom public.geometry(Geometry,3857) NOT NULL
);
CREATE TABLE map_1.towns (
    id text NOT NULL,
    name text NOT NULL,
    kind text NOT NULL,
    population integer,
    state text,
    tags jsonb NOT NULL,
    geom public.geometry(Point,4326) NOT NULL
);
CREATE TABLE map_1.tracks (
    id text NOT NULL,
    name text,
    highway text NOT NULL,
    surface text NOT NULL,
    is_urban boolean NOT NULL,
    length_m real NOT NULL,
    town text,
    state text,
    envelope public.geometry(Geometry,4326) NOT NULL,
    geom public.geometry(Point,4326) NOT NULL
);
CREATE TABLE map_1.turn_restrictions (
    relation_id bigint NOT NULL,
    tags jsonb NOT NULL,
    members jsonb NOT NULL
);
INSERT INTO map_1.chunk_manifest VALUES ('base/6/56/37', '19d14f9691cfa5ee5b685a4f55f67b94', 3932);
INSERT INTO map_1.chunk_manifest VALUES ('base/0/0/0', 'c3fdd0f1eb681cbd6acf3e345b5c780e', 624836);
INSERT INTO map_1.chunk_manifest VALUES ('base/9/452/303', 'aa745af37052023892fd6b162908ade5', 7913);
INSERT INTO map_1.named_areas VALUES ('n3', 'town', 'Westtown', 'SA', '0101000020E610000000000000004061400C022B8716993FC0', '{NULL,NULL,NULL,NULL}', '{}');
INSERT INTO map_1.poi_details VALUES ('n1', false, '{"id":"n1","category":"campsite","state":"SA","lat":-31.599,"lon":138.3,"accessRoad":{"name":"Gorge Track","surface":"4wd","isSurfaceInferred":false,"access":"unconfirmed","distanceM":111},"facilities":{},"fuelTypes":{},"hasFee":false,"charge":null,"openingHours":null,"phone":null,"website":null,"operator":null,"restriction":null,"kindLabel":"Campsite","nearby":{"town":{"id":"n3","name":"Westtown","lat":-31.598,"lon":138,"distanceM":28413,"bearingDeg":270},"fuel":{"id":"n2","name":"Roadhouse","lat":-31.599,"lon":138.01,"distanceM":27466,"bearingDeg":270}},"name":"Creek Camp","description":"Campsite 28 km east of Westtown. The nearest road is a 4WD track. There is no fee.","threeWords":"keeper.lasso.downhill","town":"Westtown"}', '0101000020E61000009A99999999496140D34D621058993FC0');
INSERT INTO map_1.poi_details VALUES ('n2', true, '{"id":"n2","category":"fuel","state":"SA","lat":-31.599,"lon":138.01,"accessRoad":{"name":"West Road","surface":"sealed","isSurfaceInferred":false,"access":"public","distanceM":112},"facilities":{},"fuelTypes":{},"hasFee":null,"charge":null,"openingHours":null,"phone":null,"website":null,"operator":null,"restriction":null,"kindLabel":"Fuel","nearby":{"town":{"id":"n3","name":"Westtown","lat":-31.598,"lon":138,"distanceM":954,"bearingDeg":277}},"name":"Roadhouse","description":"Fuel in Westtown. The nearest road is sealed.","threeWords":"radon.exhort.wish","town":"Westtown"}', '0101000020E6100000B81E85EB51406140D34D621058993FC0');
INSERT INTO map_1.pois VALUES ('n1', 'Creek Camp', 'campsite', 'campsite', 'Westtown', 'n3', 'SA', '{"fee": "no", "name": "Creek Camp", "tourism": "camp_site"}', '0101000020E61000009A99999999496140D34D621058993FC0');
INSERT INTO map_1.pois VALUES ('n2', 'Roadhouse', 'fuel', 'fuel', 'Westtown', 'n3', 'SA', '{"name": "Roadhouse", "amenity": "fuel"}', '0101000020E6100000B81E85EB51406140D34D621058993FC0');
INSERT INTO map_1.road_nodes VALUES (4, 'gate', false, '{"barrier": "gate", "opening_hours": "Apr-Nov"}', '0101000020E610000066666666664661409A99999999993FC0');
INSERT INTO map_1.roads VALUES (1, 'West Road', NULL, 'primary', 'sealed', false, 'easy', 'public', false, 'w1', 'Westtown', 'SA', 9470.784, '{"name": "West Road", "highway": "primary", "surface": "asphalt"}', '{1000000,1000001}', '0102000020E61000000200000000000000004061409A99999999993FC033333333334361409A99999999993FC0');
INSERT INTO map_1.roads VALUES (2, 'Gorge Track', NULL, 'track', '4wd', false, 'medium', 'unconfirmed', false, 'w2', 'Westtown', 'SA', 18941.568, '{"name": "Gorge Track", "highway": "track", "4wd_only": "yes", "motor_vehicle:conditional": "no @ (Dec-Mar)"}', '{1000001,4,1000002}', '0102000020E61000000300000033333333334361409A99999999993FC066666666664661409A99999999993FC09A999999994961409A99999999993FC0');
INSERT INTO map_1.routing_sections VALUES (1, 1, 90, NULL, '[1,2]', '[[138.05,-31.6]]', '0102000020E61000000200000000000000004061409A99999999993FC033333333334361409A99999999993FC0', 0);
INSERT INTO map_1.routing_sections VALUES (2, 2, 20, '[{"isFord": false, "closures": [{"end": "03-31", "start": "12-01"}], "position": null, "isSeasonal": false, "needsPermit": false, "isFloodProne": false, "unparsedConditions": []}, {"isFord": false, "closures": [], "position": [138.2, -31.6], "isSeasonal": false, "needsPermit": false, "isFloodProne": false, "unparsedConditions": ["open Apr-Nov"]}]', '[2,3,4]', '[[138.14999999999998,-31.6]]', '0102000020E61000000300000033333333334361409A99999999993FC066666666664661409A99999999993FC09A999999994961409A99999999993FC0', 0);
INSERT INTO map_1.search_rows OVERRIDING SYSTEM VALUE VALUES (1, -1, true, '["#town:SA","@westtown","westtown"]', '{"id":"n3","group":"towns","kind":"town","state":"SA","lat":-31.598,"lon":138,"name":"Westtown","prominence":100}', NULL, '0103000020E6100000010000000500000000000000004061400C022B8716993FC000000000004061400C022B8716993FC000000000004061400C022B8716993FC000000000004061400C022B8716993FC000000000004061400C022B8716993FC0');
INSERT INTO map_1.search_rows OVERRIDING SYSTEM VALUE VALUES (2, 84156, false, '["#campsite:SA","creek","camp"]', '{"id":"n1","group":"pois","kind":"campsite","category":"campsite","town":"Westtown","state":"SA","lat":-31.599,"lon":138.3,"name":"Creek Camp","prominence":4}', NULL, '0103000020E610000001000000050000009A99999999496140D34D621058993FC09A99999999496140D34D621058993FC09A99999999496140D34D621058993FC09A99999999496140D34D621058993FC09A99999999496140D34D621058993FC0');
INSERT INTO map_1.search_rows OVERRIDING SYSTEM VALUE VALUES (3, 84156, true, '["#fuel:SA","roadhouse"]', '{"id":"n2","group":"pois","kind":"fuel","category":"fuel","town":"Westtown","state":"SA","lat":-31.599,"lon":138.01,"name":"Roadhouse","prominence":3}', NULL, '0103000020E61000000100000005000000B81E85EB51406140D34D621058993FC0B81E85EB51406140D34D621058993FC0B81E85EB51406140D34D621058993FC0B81E85EB51406140D34D621058993FC0B81E85EB51406140D34D621058993FC0');
INSERT INTO map_1.search_rows OVERRIDING SYSTEM VALUE VALUES (4, 84156, false, '["west","road"]', '{"id":"w1","name":"West Road","kind":"sealed","town":"Westtown","state":"SA","lat":-31.6,"lon":138.05,"lengthM":9471,"trackIds":["w1"],"bbox":[138,-31.6,138.1,-31.6],"group":"tracks","prominence":4.4}', '{w1}', '0103000020E6100000010000000500000000000000004061409A99999999993FC000000000004061409A99999999993FC033333333334361409A99999999993FC033333333334361409A99999999993FC000000000004061409A99999999993FC0');
INSERT INTO map_1.search_rows OVERRIDING SYSTEM VALUE VALUES (5, 84156, false, '["gorge","track"]', '{"id":"w2","name":"Gorge Track","kind":"4wd","town":"Westtown","state":"SA","lat":-31.6,"lon":138.2,"lengthM":18942,"trackIds":["w2"],"bbox":[138.1,-31.6,138.3,-31.6],"group":"tracks","prominence":6.7}', '{w2}', '0103000020E6100000010000000500000033333333334361409A99999999993FC033333333334361409A99999999993FC09A999999994961409A99999999993FC09A999999994961409A99999999993FC033333333334361409A99999999993FC0');
INSERT INTO map_1.search_tokens VALUES ('#campsite:SA', 2, 84156, -31.599, 138.3, 4, '["#campsite:SA","creek","camp"]');
INSERT INTO map_1.search_tokens VALUES ('#fuel:SA', 3, 84156, -31.599, 138.01, 3, '["#fuel:SA","roadhouse"]');
INSERT INTO map_1.search_tokens VALUES ('#town:SA', 1, -1, -31.598, 138, 100, '["#town:SA","@westtown","westtown"]');
INSERT INTO map_1.search_tokens VALUES ('@westtown', 1, -1, -31.598, 138, 100, '["#town:SA","@westtown","westtown"]');
INSERT INTO map_1.search_tokens VALUES ('camp', 2, 84156, -31.599, 138.3, 4, '["#campsite:SA","creek","camp"]');
INSERT INTO map_1.search_tokens VALUES ('creek', 2, 84156, -31.599, 138.3, 4, '["#campsite:SA","creek","camp"]');
INSERT INTO map_1.search_tokens VALUES ('gorge', 5, 84156, -31.6, 138.2, 6.7, '["gorge","track"]');
INSERT INTO map_1.search_tokens VALUES ('road', 4, 84156, -31.6, 138.05, 4.4, '["west","road"]');
INSERT INTO map_1.search_tokens VALUES ('roadhouse', 3, 84156, -31.599, 138.01, 3, '["#fuel:SA","roadhouse"]');
INSERT INTO map_1.search_tokens VALUES ('track', 5, 84156, -31.6, 138.2, 6.7, '["gorge","track"]');
INSERT INTO map_1.search_tokens VALUES ('west', 4, 84156, -31.6, 138.05, 4.4, '["west","road"]');
INSERT INTO map_1.search_tokens VALUES ('westtown', 1, -1, -31.598, 138, 100, '["#town:SA","@westtown","westtown"]');
INSERT INTO map_1.tile_features VALUES ('roads', 12, 12, '{"name": "Gorge Track", "class": "track", "surface": "4wd", "trackId": "w2"}', '0102000020110F000002000000C0B0B6B574526D4121C64C17E34F4CC1FB6774B2535D6D4121C64C17E34F4CC1');
INSERT INTO map_1.tile_features VALUES ('towns', 3, 12, '{"kind": "town", "name": "Westtown", "rank": 67, "minZoom": 3}', '0101000020110F000024D55737054D6D411460D364604F4CC1');
INSERT INTO map_1.tile_features VALUES ('road_names', 9, 9, '{"name": "West Road", "class": "main", "surface": "sealed", "trackId": "w1"}', '0102000020110F00000200000024D55737054D6D4121C64C17E34F4CC1C0B0B6B574526D4121C64C17E34F4CC1');
INSERT INTO map_1.tile_features VALUES ('road_names', 10, 10, '{"name": "West Road", "class": "main", "surface": "sealed", "trackId": "w1"}', '0102000020110F00000200000024D55737054D6D4121C64C17E34F4CC1C0B0B6B574526D4121C64C17E34F4CC1');
INSERT INTO map_1.tile_features VALUES ('road_names', 11, 11, '{"name": "West Road", "class": "main", "surface": "sealed", "trackId": "w1"}', '0102000020110F00000200000024D55737054D6D4121C64C17E34F4CC1C0B0B6B574526D4121C64C17E34F4CC1');
INSERT INTO map_1.tile_features VALUES ('road_names', 12, 12, '{"name": "West Road", "class": "main", "surface": "sealed", "trackId": "w1"}', '0102000020110F00000200000024D55737054D6D4121C64C17E34F4CC1C0B0B6B574526D4121C64C17E34F4CC1');
INSERT INTO map_1.tile_features VALUES ('road_names', 8, 8, '{"name": "Gorge Track", "class": "track", "surface": "4wd", "trackId": "w2"}', '0102000020110F000002000000C0B0B6B574526D4121C64C17E34F4CC1FB6774B2535D6D4121C64C17E34F4CC1');
INSERT INTO map_1.tile_features VALUES ('road_names', 9, 9, '{"name": "Gorge Track", "class": "track", "surface": "4wd", "trackId": "w2"}', '0102000020110F000002000000C0B0B6B574526D4121C64C17E34F4CC1FB6774B2535D6D4121C64C17E34F4CC1');
INSERT INTO map_1.tile_features VALUES ('road_names', 10, 10, '{"name": "Gorge Track", "class": "track", "surface": "4wd", "trackId": "w2"}', '0102000020110F000002000000C0B0B6B574526D4121C64C17E34F4CC1FB6774B2535D6D4121C64C17E34F4CC1');
INSERT INTO map_1.tile_features VALUES ('road_names', 11, 11, '{"name": "Gorge Track", "class": "track", "surface": "4wd", "trackId": "w2"}', '0102000020110F000002000000C0B0B6B574526D4121C64C17E34F4CC1FB6774B2535D6D4121C64C17E34F4CC1');
INSERT INTO map_1.tile_features VALUES ('road_names', 12, 12, '{"name": "Gorge Track", "class": "track", "surface": "4wd", "trackId": "w2"}', '0102000020110F000002000000C0B0B6B574526D4121C64C17E34F4CC1FB6774B2535D6D4121C64C17E34F4CC1');
INSERT INTO map_1.tile_features VALUES ('pois', 5, 12, '{"kind": "fuel", "name": "Roadhouse", "rank": 1, "poiId": "n2", "minZoom": 5, "category": "fuel"}', '0101000020110F0000B484945D904D6D414D15F9BDA14F4CC1');
INSERT INTO map_1.tile_features VALUES ('pois', 6, 12, '{"kind": "campsite", "name": "Creek Camp", "rank": 2, "poiId": "n1", "minZoom": 6, "category": "campsite"}', '0101000020110F0000FB6774B2535D6D414D15F9BDA14F4CC1');
INSERT INTO map_1.tile_features VALUES ('road_nodes', 12, 12, '{"kind": "gate", "minZoom": 13}', '0101000020110F00005C8C1534E4576D4121C64C17E34F4CC1');
INSERT INTO map_1.tile_features VALUES ('roads', 4, 4, '{"class": "main", "surface": "sealed"}', '0102000020110F00000200000024D55737054D6D4121C64C17E34F4CC1C0B0B6B574526D4121C64C17E34F4CC1');
INSERT INTO map_1.tile_features VALUES ('roads', 5, 6, '{"class": "main", "surface": "sealed"}', '0102000020110F00000200000024D55737054D6D4121C64C17E34F4CC1C0B0B6B574526D4121C64C17E34F4CC1');
INSERT INTO map_1.tile_features VALUES ('roads', 7, 8, '{"name": "West Road", "class": "main", "surface": "sealed", "trackId": "w1"}', '0102000020110F00000200000024D55737054D6D4121C64C17E34F4CC1C0B0B6B574526D4121C64C17E34F4CC1');
INSERT INTO map_1.tile_features VALUES ('roads', 7, 8, '{"name": "Gorge Track", "class": "track", "surface": "4wd", "trackId": "w2"}', '0102000020110F000002000000C0B0B6B574526D4121C64C17E34F4CC1FB6774B2535D6D4121C64C17E34F4CC1');
INSERT INTO map_1.tile_features VALUES ('roads', 9, 10, '{"name": "West Road", "class": "main", "surface": "sealed", "trackId": "w1"}', '0102000020110F00000200000024D55737054D6D4121C64C17E34F4CC1C0B0B6B574526D4121C64C17E34F4CC1');
INSERT INTO map_1.tile_features VALUES ('roads', 9, 10, '{"name": "Gorge Track", "class": "track", "surface": "4wd", "trackId": "w2"}', '0102000020110F000002000000C0B0B6B574526D4121C64C17E34F4CC1FB6774B2535D6D4121C64C17E34F4CC1');
INSERT INTO map_1.tile_features VALUES ('roads', 11, 11, '{"name": "West Road", "class": "main", "surface": "sealed", "trackId": "w1"}', '0102000020110F00000200000024D55737054D6D4121C64C17E34F4CC1C0B0B6B574526D4121C64C17E34F4CC1');
INSERT INTO map_1.tile_features VALUES ('roads', 11, 11, '{"name": "Gorge Track", "class": "track", "surface": "4wd", "trackId": "w2"}', '0102000020110F000002000000C0B0B6B574526D4121C64C17E34F4CC1FB6774B2535D6D4121C64C17E34F4CC1');
INSERT INTO map_1.tile_features VALUES ('roads', 12, 12, '{"name": "West Road", "class": "main", "surface": "sealed", "trackId": "w1"}', '0102000020110F00000200000024D55737054D6D4121C64C17E34F4CC1C0B0B6B574526D4121C64C17E34F4CC1');
INSERT INTO map_1.towns VALUES ('n3', 'Westtown', 'town', NULL, 'SA', '{"name": "Westtown", "place": "town"}', '0101000020E610000000000000004061400C022B8716993FC0');
INSERT INTO map_1.tracks VALUES ('w1', 'West Road', 'primary', 'sealed', false, 9470.784, 'Westtown', 'SA', '0102000020E61000000200000000000000004061409A99999999993FC033333333334361409A99999999993FC0', '0101000020E61000009A999999994161409A99999999993FC0');
INSERT INTO map_1.tracks VALUES ('w2', 'Gorge Track', 'track', '4wd', false, 18941.568, 'Westtown', 'SA', '0102000020E61000000200000033333333334361409A99999999993FC09A999999994961409A99999999993FC0', '0101000020E610000067666666664661409A99999999993FC0');
SELECT pg_catalog.setval('map_1.search_rows_row_key_seq', 5, true);
ALTER TABLE ONLY map_1.addresses
    ADD CONSTRAINT addresses_pkey PRIMARY KEY (id);
ALTER TABLE ONLY map_1.chunk_areas
    ADD CONSTRAINT chunk_areas_pkey PRIMARY KEY (path);
ALTER TABLE ONLY map_1.chunk_manifest
    ADD CONSTRAINT chunk_manifest_pkey PRIMARY KEY (id);
ALTER TABLE ONLY map_1.elevation_tiles
    ADD CONSTRAINT elevation_tiles_pkey PRIMARY KEY (name);
ALTER TABLE ONLY map_1.places
    ADD CONSTRAINT places_pkey PRIMARY KEY (id);
ALTER TABLE ONLY map_1.poi_details
    ADD CONSTRAINT poi_details_pkey PRIMARY KEY (id);
ALTER TABLE ONLY map_1.pois
    ADD CONSTRAINT pois_pkey PRIMARY KEY (id);
ALTER TABLE ONLY map_1.road_nodes
    ADD CONSTRAINT road_nodes_pkey PRIMARY KEY (node_id);
ALTER TABLE ONLY map_1.roads
    ADD CONSTRAINT roads_pkey PRIMARY KEY (way_id);
ALTER TABLE ONLY map_1.routing_sections
    ADD CONSTRAINT routing_sections_pkey PRIMARY KEY (id);
ALTER TABLE ONLY map_1.search_rows
    ADD CONSTRAINT search_rows_pkey PRIMARY KEY (row_key);
ALTER TABLE ONLY map_1.states
    ADD CONSTRAINT states_pkey PRIMARY KEY (code);
ALTER TABLE ONLY map_1.towns
    ADD CONSTRAINT towns_pkey PRIMARY KEY (id);
ALTER TABLE ONLY map_1.tracks
    ADD CONSTRAINT tracks_pkey PRIMARY KEY (id);
ALTER TABLE ONLY map_1.turn_restrictions
    ADD CONSTRAINT turn_restrictions_pkey PRIMARY KEY (relation_id);
CREATE INDEX addresses_geom_idx ON map_1.addresses USING gist (geom);
CREATE INDEX areas_geom_idx ON map_1.areas USING gist (geom);
CREATE INDEX areas_id_idx ON map_1.areas USING btree (id);
CREATE INDEX areas_kind_idx ON map_1.areas USING btree (kind);
CREATE INDEX chunk_areas_geom_idx ON map_1.chunk_areas USING gist (geom);
CREATE INDEX chunk_areas_projected_idx ON map_1.chunk_areas USING gist (projected);
CREATE INDEX named_areas_geom_idx ON map_1.named_areas USING gist (geom);
CREATE INDEX named_areas_id_idx ON map_1.named_areas USING btree (id);
CREATE INDEX named_areas_kind_idx ON map_1.named_areas USING btree (kind);
CREATE INDEX places_geom_idx ON map_1.places USING gist (geom);
CREATE INDEX poi_details_geom_idx ON map_1.poi_details USING gist (geom);
CREATE INDEX pois_geom_idx ON map_1.pois USING gist (geom);
CREATE INDEX road_nodes_geom_idx ON map_1.road_nodes USING gist (geom);
CREATE INDEX roads_geom_idx ON map_1.roads USING gist (geom);
CREATE INDEX roads_track_id_idx ON map_1.roads USING btree (track_id);
CREATE INDEX routing_sections_geom_idx ON map_1.routing_sections USING gist (geom);
CREATE INDEX routing_sections_geom_idx1 ON map_1.routing_sections USING gist (geom) WHERE (hazards @? '$[*]."closures"[*]'::jsonpath);
CREATE INDEX routing_sections_way_id_idx ON map_1.routing_sections USING btree (way_id);
CREATE INDEX search_rows_envelope_idx ON map_1.search_rows USING gist (envelope);
CREATE INDEX search_tokens_cell_token_row_key_lat_lon_prominence_tokens_idx ON map_1.search_tokens USING btree (cell, token) INCLUDE (row_key, lat, lon, prominence, tokens);
CREATE INDEX search_tokens_token_idx ON map_1.search_tokens USING btree (token);
CREATE INDEX search_tokens_token_row_key_lat_lon_prominence_tokens_idx ON map_1.search_tokens USING btree (token) INCLUDE (row_key, lat, lon, prominence, tokens);
CREATE INDEX tile_features_geom_idx ON map_1.tile_features USING gist (geom);
CREATE INDEX tile_features_geom_idx1 ON map_1.tile_features USING gist (geom) WHERE (min_zoom <= 10);
CREATE INDEX tile_features_geom_idx2 ON map_1.tile_features USING gist (geom) WHERE (min_zoom <= 8);
CREATE INDEX tile_features_geom_idx3 ON map_1.tile_features USING gist (geom) WHERE (min_zoom <= 6);
CREATE INDEX towns_geom_idx ON map_1.towns USING gist (geom);
CREATE INDEX tracks_envelope_idx ON map_1.tracks USING gist (envelope);
CREATE INDEX tracks_geom_idx ON map_1.tracks USING gist (geom);
INSERT INTO public.map_versions VALUES ('1', true, '{"imagery": null, "version": "1", "importedAt": "2027-01-08T12:57:37.327Z", "attribution": "© OpenStreetMap contributors", "terrainBbox": null}');
