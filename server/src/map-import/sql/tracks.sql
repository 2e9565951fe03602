WITH measured AS (
  SELECT way_id, track_id COLLATE "C", name, highway, surface, is_urban, state, length_m, geom,
    sum(length_m) OVER (PARTITION BY track_id COLLATE "C", highway) AS highway_length_m,
    sum(length_m) OVER (PARTITION BY track_id COLLATE "C", surface) AS surface_length_m
  FROM roads
), grouped AS (
  SELECT track_id, min(name) AS name,
    (array_agg(highway ORDER BY highway_length_m DESC, highway))[1] AS highway,
    (array_agg(surface ORDER BY surface_length_m DESC, surface))[1] AS surface,
    sum(length_m * is_urban::integer) > sum(length_m) / 2 AS is_urban,
    sum(length_m::float8) AS length_m,
    CASE WHEN min(state) = max(state) THEN min(state) END AS only_state,
    ST_Collect(geom ORDER BY way_id) AS lines
  FROM measured
  GROUP BY track_id
)
INSERT INTO tracks
SELECT track_id, name, highway, surface, is_urban, length_m,
  (SELECT town.name FROM find_nearest_town(midpoint, true) AS town),
  coalesce(only_state, find_state(midpoint)), ST_Envelope(lines), midpoint
FROM grouped
CROSS JOIN coalesce(
  CASE WHEN ST_NumGeometries(lines) = 1 THEN ST_LineInterpolatePoint(ST_GeometryN(lines, 1), 0.5) END,
  ST_ClosestPoint(lines, ST_Centroid(lines))
) AS midpoint;

CREATE INDEX ON tracks USING gist (geom);
CREATE INDEX ON tracks USING gist (envelope);
ANALYZE tracks;
