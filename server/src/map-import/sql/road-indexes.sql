CREATE INDEX ON roads USING gist (geom);
CREATE INDEX ON roads (track_id);
