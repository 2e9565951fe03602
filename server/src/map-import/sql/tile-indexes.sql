-- A low-zoom tile covers most of the table, so it needs an index of only the rows that it can show.
CREATE INDEX ON tile_features USING gist (geom);
CREATE INDEX ON tile_features USING gist (geom) WHERE min_zoom <= 10;
CREATE INDEX ON tile_features USING gist (geom) WHERE min_zoom <= 8;
CREATE INDEX ON tile_features USING gist (geom) WHERE min_zoom <= 6;
ANALYZE tile_features;
