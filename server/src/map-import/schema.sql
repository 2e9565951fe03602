-- The tables of one map data version, created with search_path set to that version's schema.
-- Text ids are the OSM type and id: n123, w45, r6. `state` is an abbreviation such as SA.

-- One row per drivable OSM way or car ferry, private ones included.
CREATE TABLE roads (
  way_id bigint PRIMARY KEY,
  name text,
  ref text,
  highway text NOT NULL, -- the OSM value, or 'ferry'
  surface text NOT NULL,
  is_surface_inferred boolean NOT NULL,
  difficulty text,
  access text NOT NULL, -- in the open season
  seasonal_access jsonb, -- a SeasonalAccess; null when access never varies
  is_urban boolean NOT NULL,
  track_id text,
  town text, -- the nearest town or suburb; named roads only
  state text,
  length_m real NOT NULL,
  tags jsonb NOT NULL,
  node_ids bigint[] NOT NULL, -- parallel to the vertices of geom
  geom geometry(LineString, 4326) NOT NULL
);

-- Adjoining ways of one name form one track (sealed roads and streets too); an unnamed way is a track
-- of its own. The id is that of the lowest way id.
CREATE TABLE tracks (
  id text PRIMARY KEY,
  name text,
  highway text NOT NULL, -- by greatest length, as is surface
  surface text NOT NULL,
  is_urban boolean NOT NULL,
  length_m real NOT NULL,
  town text,
  state text,
  envelope geometry(Geometry, 4326) NOT NULL,
  geom geometry(Point, 4326) NOT NULL -- on the track, near its middle
);

-- The fields of the same names in the API's track, for the tracks that have either.
CREATE TABLE track_details (track_id text PRIMARY KEY, obstruction json, profile json);

-- Barriers and fords on the nodes of roads.
CREATE TABLE road_nodes (
  node_id bigint PRIMARY KEY,
  kind text NOT NULL, -- the OSM barrier value, or 'ford'
  is_blocking boolean NOT NULL, -- in the open season
  seasonal_access jsonb,
  tags jsonb NOT NULL,
  geom geometry(Point, 4326) NOT NULL
);

CREATE TABLE turn_restrictions (
  relation_id bigint PRIMARY KEY,
  tags jsonb NOT NULL,
  members jsonb NOT NULL -- [{type: 'node' | 'way', ref, role}]
);

CREATE TABLE towns (
  id text PRIMARY KEY,
  name text NOT NULL,
  kind text NOT NULL, -- city, town, village, hamlet, suburb or locality
  population integer,
  state text,
  tags jsonb NOT NULL,
  geom geometry(Point, 4326) NOT NULL
);

CREATE TABLE pois (
  id text PRIMARY KEY,
  name text,
  category text NOT NULL,
  kind text NOT NULL, -- the category, or for 'other': rest_area, toilets, picnic_site, hut or hospital
  town text, -- the nearest city, town, village or hamlet
  town_id text,
  state text,
  tags jsonb NOT NULL,
  geom geometry(Point, 4326) NOT NULL
);

-- A source object that is not a POI of its own, and the POI that it is part of.
CREATE TABLE merged_pois (id text PRIMARY KEY, poi_id text NOT NULL);

-- Named natural features: peaks, lakes, rivers, waterfalls, gorges, islands, reserves and so on.
CREATE TABLE places (
  id text PRIMARY KEY,
  name text NOT NULL,
  kind text NOT NULL,
  elevation_m real,
  town text,
  state text,
  tags jsonb NOT NULL,
  geom geometry(Point, 4326) NOT NULL
);

CREATE TABLE addresses (
  id text PRIMARY KEY,
  house_number text NOT NULL,
  street text NOT NULL,
  suburb text, -- as tagged, else the nearest town or suburb
  postcode text,
  state text,
  geom geometry(Point, 4326) NOT NULL
);

CREATE TABLE areas (
  id text NOT NULL,
  name text,
  kind text NOT NULL, -- national_park, reserve, water, salt_lake, forest, sand, urban and so on
  geom geometry(MultiPolygon, 4326) NOT NULL
);

CREATE TABLE states (
  code text PRIMARY KEY,
  name text NOT NULL,
  geom geometry(MultiPolygon, 4326) NOT NULL
);

-- Everything that `base` tiles are drawn from. A feature has one generalised row per band of zooms.
CREATE TABLE tile_features (
  layer text NOT NULL,
  min_zoom smallint NOT NULL,
  max_zoom smallint NOT NULL,
  properties jsonb NOT NULL,
  geom geometry(Geometry, 3857) NOT NULL
);

-- One row per imported SRTM tile; the heights are files in the version's directory.
CREATE TABLE elevation_tiles (
  name text PRIMARY KEY,
  checksum text NOT NULL,
  geom geometry(Polygon, 4326) NOT NULL
);
