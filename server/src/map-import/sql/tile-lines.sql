-- A long river or railway appears earlier than a short one of its kind.
CREATE UNLOGGED TABLE drawn_lines AS
WITH projected AS (
  SELECT id, kind, name, ST_Transform(geom, 3857) AS geom FROM staged_features WHERE role = 'line' AND kind <> 'coastline'
), clustered AS (
  SELECT *, ST_ClusterDBSCAN(geom, 500, 1) OVER (PARTITION BY kind, name) AS cluster_index FROM projected WHERE name IS NOT NULL
), merged AS MATERIALIZED (
  SELECT kind, name, ST_LineMerge(ST_Collect(geom ORDER BY id)) AS geom FROM clustered GROUP BY kind, name, cluster_index
  UNION ALL
  SELECT kind, name, geom FROM projected WHERE name IS NULL
)
SELECT layer, kind, name, geom,
  least(last_zoom, greatest(first_zoom, get_zoom_for_size(ST_Length(geom), min_length_px))) AS min_zoom
FROM merged
JOIN (VALUES
  ('river', 'waterways', 3, 9, 60),
  ('stream', 'waterways', 7, 11, 60),
  ('canal', 'waterways', 9, 12, 100),
  ('railway', 'railways', 6, 8, 100),
  ('runway', 'runways', 10, 10, 1),
  ('path', 'paths', 9, 12, 40)
) AS rule (kind, layer, first_zoom, last_zoom, min_length_px) USING (kind);

INSERT INTO tile_features
SELECT layer, greatest(line.min_zoom, band.min_zoom), band.max_zoom,
  jsonb_strip_nulls(jsonb_build_object('kind', kind, 'name', CASE WHEN band.max_zoom = 12 THEN name END)),
  ST_Subdivide(ST_Simplify(geom, greatest(tolerance, 2.5), true), 1024)
FROM drawn_lines AS line
JOIN zoom_bands AS band ON line.min_zoom <= band.max_zoom;

-- Renderers refuse to bend a name around a winding path or creek, so names follow smoothed copies that
-- stay within a few points of the line.
WITH named_lines AS MATERIALIZED (
  SELECT CASE layer WHEN 'paths' THEN 'path_names' ELSE 'waterway_names' END AS layer, min_zoom, (ST_Dump(geom)).geom,
    jsonb_build_object('name', name) AS properties
  FROM drawn_lines
  WHERE name IS NOT NULL AND layer IN ('paths', 'waterways')
)
INSERT INTO tile_features
SELECT layer, zoom, zoom, properties,
  ST_Simplify(ST_ChaikinSmoothing(ST_Segmentize(ST_Simplify(geom, 6 * pixel_size, true), 50 * pixel_size), 3), 0.2 * pixel_size, true)
FROM named_lines
CROSS JOIN generate_series(greatest(4, min_zoom, get_zoom_for_size(ST_Length(geom), 70)), 12) AS zoom
CROSS JOIN get_pixel_size(zoom) AS pixel_size;

WITH borders AS MATERIALIZED (
  SELECT ST_Transform(ST_LineMerge(ST_CollectionExtract(
    ST_Intersection(ST_Boundary(state.geom), ST_Buffer(neighbour.geom, 1e-5, 1)), 2
  )), 3857) AS geom
  FROM states AS state
  JOIN states AS neighbour ON state.code < neighbour.code AND state.geom && neighbour.geom
)
INSERT INTO tile_features
SELECT 'borders', min_zoom, max_zoom, '{}', ST_Subdivide(ST_Simplify(geom, tolerance, true), 1024)
FROM borders, zoom_bands;
