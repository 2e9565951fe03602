CREATE INDEX ON roads USING gist (geom);
CREATE INDEX ON roads (track_id);
CREATE INDEX ON tracks USING gist (geom);
CREATE INDEX ON tracks USING gist (envelope);
CREATE INDEX ON road_nodes USING gist (geom);
CREATE INDEX ON towns USING gist (geom);
CREATE INDEX ON pois USING gist (geom);
CREATE INDEX ON places USING gist (geom);
CREATE INDEX ON addresses USING gist (geom);
CREATE INDEX ON areas USING gist (geom);
CREATE INDEX ON areas (id);
CREATE INDEX ON areas (kind);

-- A low-zoom tile covers most of the table, so it needs an index of only the rows that it can show.
CREATE INDEX ON tile_features USING gist (geom);
CREATE INDEX ON tile_features USING gist (geom) WHERE min_zoom <= 10;
CREATE INDEX ON tile_features USING gist (geom) WHERE min_zoom <= 8;
CREATE INDEX ON tile_features USING gist (geom) WHERE min_zoom <= 6;

SET default_statistics_target = 25;
ANALYZE roads, tracks, track_details, road_nodes, turn_restrictions, towns, pois, places, addresses, areas, states, tile_features, elevation_tiles;
