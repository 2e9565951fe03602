ANALYZE staged_roads (way_id, name, highway);

-- A cell of 0.01 degrees is urban when the 3 x 3 cells around it hold 10 km of residential road.
CREATE TEMP TABLE urban_cells AS
WITH residential AS (
  SELECT floor(ST_X(sample.geom) * 100)::integer AS x, floor(ST_Y(sample.geom) * 100)::integer AS y,
    sum(length_m / sample_count) AS length_m
  FROM staged_roads AS road
  CROSS JOIN ceil(length_m / 250) AS sample_count
  CROSS JOIN ST_DumpPoints(ST_LineInterpolatePoints(road.geom, 1 / greatest(sample_count, 1))) AS sample
  WHERE highway = 'residential' AND length_m > 0
  GROUP BY 1, 2
)
SELECT x + x_offset AS x, y + y_offset AS y
FROM residential, generate_series(-1, 1) AS x_offset, generate_series(-1, 1) AS y_offset
GROUP BY 1, 2
HAVING sum(length_m) >= 10000;
ALTER TABLE urban_cells ADD PRIMARY KEY (x, y);

CREATE FUNCTION pg_temp.is_urban(location geometry) RETURNS boolean LANGUAGE sql STABLE AS $$
  SELECT EXISTS (
    SELECT FROM urban_cells WHERE x = floor(ST_X(location) * 100)::integer AND y = floor(ST_Y(location) * 100)::integer
  )
$$;

-- Ways of one name within about 50 m adjoin, which joins dual carriageways and bridges roundabouts.
WITH clustered AS (
  SELECT way_id, name, ST_ClusterDBSCAN(geom, 0.0005, 1) OVER (PARTITION BY name) AS cluster_index
  FROM staged_roads
  WHERE name IS NOT NULL
), named AS (
  SELECT way_id, min(way_id) OVER (PARTITION BY name, cluster_index) AS first_way_id FROM clustered
)
INSERT INTO roads
SELECT way_id, name, ref, highway, CASE WHEN is_urban THEN urban_surface ELSE rural_surface END,
  is_surface_inferred, difficulty, access, seasonal_access, is_urban, 'w' || coalesce(first_way_id, way_id),
  CASE WHEN name IS NOT NULL THEN (SELECT town.name FROM pg_temp.find_nearest_town(midpoint, true) AS town) END,
  pg_temp.find_state(midpoint), length_m, tags, node_ids, geom
FROM staged_roads
LEFT JOIN named USING (way_id)
CROSS JOIN ST_LineInterpolatePoint(geom, 0.5) AS midpoint
CROSS JOIN pg_temp.is_urban(midpoint) AS is_urban
ON CONFLICT DO NOTHING;

WITH measured AS (
  SELECT track_id, name, highway, surface, is_urban, state, length_m, geom,
    sum(length_m) OVER (PARTITION BY track_id, highway) AS highway_length_m,
    sum(length_m) OVER (PARTITION BY track_id, surface) AS surface_length_m
  FROM roads
), grouped AS (
  SELECT track_id, min(name) AS name,
    (array_agg(highway ORDER BY highway_length_m DESC, highway))[1] AS highway,
    (array_agg(surface ORDER BY surface_length_m DESC, surface))[1] AS surface,
    sum(length_m * is_urban::integer) > sum(length_m) / 2 AS is_urban,
    sum(length_m::float8) AS length_m,
    CASE WHEN min(state) = max(state) THEN min(state) END AS only_state,
    ST_Collect(geom) AS lines
  FROM measured
  GROUP BY track_id
)
INSERT INTO tracks
SELECT track_id, name, highway, surface, is_urban, length_m,
  (SELECT town.name FROM pg_temp.find_nearest_town(midpoint, true) AS town),
  coalesce(only_state, pg_temp.find_state(midpoint)), ST_Envelope(lines), midpoint
FROM grouped
CROSS JOIN coalesce(
  CASE WHEN ST_NumGeometries(lines) = 1 THEN ST_LineInterpolatePoint(ST_GeometryN(lines, 1), 0.5) END,
  ST_ClosestPoint(lines, ST_Centroid(lines))
) AS midpoint;

ANALYZE roads (way_id, track_id, highway, surface, access, is_urban), tracks (id, name, highway, is_urban);

INSERT INTO road_nodes
SELECT node_id, kind, (attributes -> 'isBlocking')::boolean, nullif(attributes -> 'seasonalAccess', 'null'),
  node.tags, node.geom
FROM (SELECT unnest(node_ids) AS node_id FROM roads) AS vertex
JOIN staged_features AS node ON role = 'road_node' AND substr(node.id, 2)::bigint = node_id
ON CONFLICT DO NOTHING;

-- A fence has a gap where a public tertiary or larger road continues on both sides of it.
UPDATE road_nodes SET is_blocking = false
WHERE node_id IN (
  SELECT node_id
  FROM roads, unnest(node_ids) WITH ORDINALITY AS vertex (node_id, number)
  WHERE access = 'public' AND highway ~ '^(motorway|trunk|primary|secondary|tertiary)'
    AND node_id IN (SELECT substr(id, 2)::bigint FROM staged_features WHERE attributes @> '{"isUnlockedFence": true}')
  GROUP BY node_id
  HAVING sum(CASE WHEN number IN (1, cardinality(node_ids)) THEN 1 ELSE 2 END) >= 2
);

INSERT INTO turn_restrictions SELECT * FROM staged_restrictions ON CONFLICT DO NOTHING;
