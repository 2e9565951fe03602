-- A road's first zoom follows its class, the length of its track and its isolation: it appears one or
-- two zooms earlier where the half-degree cell around the track holds little other road.
CREATE TEMP TABLE drawn_roads AS
WITH located AS (
  SELECT id, length_m, is_urban,
    sum(length_m) OVER (PARTITION BY floor(ST_X(geom) * 2), floor(ST_Y(geom) * 2)) - length_m AS other_length_m
  FROM tracks
), track AS (
  SELECT *, CASE WHEN other_length_m < 300000 THEN 2 WHEN other_length_m < 900000 THEN 1 ELSE 0 END AS isolation
  FROM located
)
SELECT CASE WHEN road.name IS NOT NULL OR NOT track.is_urban THEN road.track_id END AS track_id,
  road.name, split_part(road.ref, ';', 1) AS ref, class, road.surface,
  road.access = 'private' AS is_private, track.is_urban, road.way_id, ST_Transform(road.geom, 3857) AS geom,
  pg_temp.get_zoom_for_size(track.length_m, 20) AS identity_zoom,
  CASE
    WHEN road.access = 'private' THEN CASE WHEN class IN ('street', 'service') THEN 12 ELSE 11 - sign(isolation)::integer END
    WHEN track.is_urban OR class IN ('street', 'service', 'link') THEN urban_zoom
    WHEN class IN ('highway', 'main') THEN
      least(rural_zoom - sign(isolation)::integer, greatest(3, pg_temp.get_zoom_for_size(track.length_m, 160) - isolation))
    WHEN rural_zoom = 10 AND isolation = 0 AND track.length_m < 3000 THEN 11
    ELSE least(
      rural_zoom,
      greatest(rural_zoom - isolation, pg_temp.get_zoom_for_size(track.length_m, 8)),
      greatest(3, pg_temp.get_zoom_for_size(track.length_m, CASE WHEN track.length_m > 150000 THEN 50 ELSE 80 END) - isolation)
    )
  END AS min_zoom
FROM roads AS road
JOIN track ON track.id = road.track_id
JOIN (VALUES
  ('motorway', 'highway', 1, 0),
  ('trunk', 'highway', 1, 0),
  ('primary', 'main', 5, 5),
  ('secondary', 'main', 7, 9),
  ('tertiary', 'minor', 8, 10),
  ('unclassified', 'minor', 10, 11),
  ('road', 'minor', 10, 11),
  ('track', 'track', 10, 12),
  ('ferry', 'ferry', 10, 10),
  ('link', 'link', 11, 11),
  ('residential', 'street', 11, 11),
  ('living_street', 'street', 12, 12),
  ('service', 'service', 12, 12)
) AS rule (highway, class, rural_zoom, urban_zoom)
  ON rule.highway = CASE WHEN road.highway LIKE '%\_link' THEN 'link' ELSE road.highway END
WHERE NOT (road.is_urban AND coalesce(road.tags ->> 'service', '') IN ('driveway', 'parking_aisle', 'drive-through'));

-- A track too short to label or tap at a band loses its identity there, so that its ways merge with others.
WITH banded AS (
  SELECT greatest(road.min_zoom, band.min_zoom) AS min_zoom, band.max_zoom, tolerance, class, surface, is_private, way_id, geom,
    CASE WHEN has_identity THEN track_id END AS track_id,
    CASE WHEN has_identity THEN name END AS name,
    CASE WHEN class IN ('highway', 'main') AND band.min_zoom > 0 AND length(ref) <= 4 THEN ref END AS ref,
    floor(ST_XMin(geom) / pg_temp.get_pixel_size(band.max_zoom) / 512) AS tile_x,
    floor(ST_YMin(geom) / pg_temp.get_pixel_size(band.max_zoom) / 512) AS tile_y
  FROM drawn_roads AS road
  JOIN zoom_bands AS band ON road.min_zoom <= band.max_zoom
  CROSS JOIN LATERAL (
    SELECT band.max_zoom >= least(identity_zoom, CASE WHEN surface = 'sealed' THEN 12 ELSE 10 END) AS has_identity
  ) AS identity
)
INSERT INTO tile_features
SELECT 'roads', min_zoom, max_zoom,
  jsonb_strip_nulls(jsonb_build_object(
    'class', class, 'surface', surface, 'isPrivate', nullif(is_private, false), 'trackId', track_id, 'name', name, 'ref', ref
  )),
  ST_Simplify(ST_LineMerge(ST_Collect(geom ORDER BY way_id)), tolerance, true)
FROM banded
GROUP BY tile_x, tile_y, min_zoom, max_zoom, tolerance, track_id, class, surface, is_private, name, ref;

-- A long river or railway appears earlier than a short one of its kind.
CREATE TEMP TABLE drawn_lines AS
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
  least(last_zoom, greatest(first_zoom, pg_temp.get_zoom_for_size(ST_Length(geom), min_length_px))) AS min_zoom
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

-- Renderers refuse to bend a name around a winding track or creek, so names follow smoothed copies that
-- stay within a few points of the line.
WITH named_lines AS MATERIALIZED (
  SELECT 'road_names' AS layer, min_zoom, (ST_Dump(ST_LineMerge(ST_Collect(geom ORDER BY way_id)))).geom,
    jsonb_strip_nulls(jsonb_build_object(
      'class', class, 'surface', surface, 'isPrivate', nullif(is_private, false), 'trackId', track_id, 'name', name
    )) AS properties
  FROM drawn_roads
  WHERE name IS NOT NULL AND (NOT is_urban OR class IN ('highway', 'main'))
  GROUP BY track_id, name, class, surface, is_private, min_zoom
  UNION ALL
  SELECT CASE layer WHEN 'paths' THEN 'path_names' ELSE 'waterway_names' END, min_zoom, (ST_Dump(geom)).geom,
    jsonb_build_object('name', name)
  FROM drawn_lines
  WHERE name IS NOT NULL AND layer IN ('paths', 'waterways')
)
INSERT INTO tile_features
SELECT layer, zoom, zoom, properties,
  ST_Simplify(ST_ChaikinSmoothing(ST_Segmentize(ST_Simplify(geom, 6 * pixel_size, true), 50 * pixel_size), 3), 0.2 * pixel_size, true)
FROM named_lines
CROSS JOIN generate_series(greatest(4, min_zoom, pg_temp.get_zoom_for_size(ST_Length(geom), 70)), 12) AS zoom
CROSS JOIN pg_temp.get_pixel_size(zoom) AS pixel_size;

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
