-- Points are thinned on grids measured in screen points: the best of a cell appears before its usual zoom.
-- The grids of successive zooms nest, so a point that has appeared stays.

CREATE UNLOGGED TABLE area_sizes AS
SELECT id, sqrt(max(ST_Area(ST_Transform(geom, 3857)))) AS size FROM areas WHERE name IS NOT NULL GROUP BY id;

ANALYZE area_sizes;

CREATE UNLOGGED TABLE drawn_points (layer text, min_zoom integer, properties jsonb, geom geometry);

WITH labels AS MATERIALIZED (
  SELECT 'towns' AS layer, id, first_zoom, 90 AS cell_px, ST_Transform(geom, 3857) AS geom,
    CASE WHEN priority >= 500000 AND kind = 'city' THEN 0 ELSE last_zoom END AS last_zoom, priority::float8,
    jsonb_build_object('name', name, 'kind', kind, 'rank', round(100 - 10 * log(priority))) AS properties
  FROM towns
  JOIN (VALUES
    ('city', 2, 5, 50000), ('town', 3, 7, 2000), ('village', 4, 9, 200), ('hamlet', 4, 10, 20),
    ('suburb', 11, 11, 2), ('locality', 7, 12, 1)
  ) AS rule (kind, first_zoom, last_zoom, usual_population) USING (kind)
  -- A capital leads whether or not the extract gives its population.
  CROSS JOIN greatest(coalesce(population, usual_population), CASE
    WHEN kind = 'city' AND name IN ('Sydney', 'Melbourne', 'Brisbane', 'Perth', 'Adelaide', 'Canberra', 'Hobart', 'Darwin')
    THEN 1000000 ELSE 1
  END) AS priority
  UNION ALL
  SELECT 'places', id, coalesce(fixed_zoom, first_zoom, 10), 140, ST_Transform(geom, 3857), coalesce(fixed_zoom, 13),
    coalesce(elevation_m, 0),
    jsonb_strip_nulls(jsonb_build_object('name', name, 'kind', kind, 'elevationM', round(elevation_m)))
  FROM places
  LEFT JOIN area_sizes USING (id)
  LEFT JOIN (VALUES
    ('peak', 7, NULL), ('rock', 8, NULL), ('gorge', 8, NULL), ('spring', 8, NULL), ('cape', 8, NULL), ('bay', 8, NULL),
    ('island', 8, NULL), ('sea', NULL, 2), ('desert', NULL, 4), ('mountain_range', NULL, 6)
  ) AS rule (kind, first_zoom, region_zoom) USING (kind)
  CROSS JOIN coalesce(region_zoom, CASE WHEN size > 0 THEN least(15, get_zoom_for_size(size, CASE kind WHEN 'lake' THEN 18 ELSE 60 END)) END) AS fixed_zoom
  -- These are labelled along their lines.
  WHERE kind NOT IN ('river', 'creek')
), cell_winners AS (
  SELECT DISTINCT ON (zoom, cell_x, cell_y, layer) layer, id, zoom
  FROM labels
  JOIN generate_series(2, 12) AS zoom ON zoom >= first_zoom
  CROSS JOIN LATERAL (
    SELECT floor(ST_X(geom) / cell_px / get_pixel_size(zoom)) AS cell_x,
      floor(ST_Y(geom) / cell_px / get_pixel_size(zoom)) AS cell_y
  ) AS cell
  ORDER BY zoom, cell_x, cell_y, layer, priority DESC, id
)
INSERT INTO drawn_points
SELECT layer, least(last_zoom, isolation_zoom), properties, geom
FROM labels
LEFT JOIN (SELECT layer, id, min(zoom) AS isolation_zoom FROM cell_winners GROUP BY layer, id) AS isolated USING (layer, id);

-- A POI appears early when it leads its kind in an uncrowded cell of 64 points, and either few of the
-- 4 x 4 cells around it hold that kind or its cell is among the emptiest. An urban POI waits.
WITH candidates AS MATERIALIZED (
  SELECT id, name, category, kind, rank, max_cell_count, size, first_zoom, projected AS geom,
    ST_X(projected) AS x, ST_Y(projected) AS y, is_urban, CASE WHEN is_urban THEN urban_zoom ELSE rural_zoom END AS last_zoom
  FROM pois
  JOIN (VALUES
    ('fuel', 1, 5, 12, 12, 7), ('campsite', 2, 6, 9, 11, 6), ('national_park', 3, 7, 10, 11, 4),
    ('caravan_park', 4, 7, 10, 11, 3), ('hospital', 5, 8, 11, 12, 2), ('water', 6, 8, 13, 15, 2),
    ('dump_point', 7, 8, 11, 12, 2), ('lookout', 8, 8, 11, 12, 3), ('hut', 9, 10, 12, 14, 3),
    ('rest_area', 10, 9, 12, 14, 3), ('picnic_site', 11, 11, 13, 15, 2), ('toilets', 12, 11, 13, 15, 2),
    ('groceries', 13, 10, 13, 15, 2), ('pub', 14, 9, 13, 15, 2), ('repairs', 15, 11, 14, 16, 2), ('tyres', 16, 11, 14, 16, 2),
    ('police', 17, 11, 13, 14, 2), ('clinic', 18, 10, 13, 16, 2), ('pharmacy', 19, 12, 14, 16, 2),
    ('visitor_centre', 20, 11, 13, 14, 2), ('gas', 21, 12, 14, 15, 2), ('showers', 22, 12, 14, 16, 2),
    ('boat_ramp', 23, 11, 13, 14, 2), ('airstrip', 24, 9, 11, 12, 2), ('phone', 25, 11, 14, 16, 2)
  ) AS rule (kind, rank, first_zoom, rural_zoom, urban_zoom, max_cell_count) USING (kind)
  LEFT JOIN area_sizes USING (id)
  CROSS JOIN ST_Transform(geom, 3857) AS projected
  CROSS JOIN is_in_urban_cell(geom) AS is_urban
), cells AS (
  SELECT rank, max_cell_count, zoom, count(*) AS poi_count, bool_or(is_urban) AS is_urban,
    floor(x / 64 / get_pixel_size(zoom)) AS cell_x, floor(y / 64 / get_pixel_size(zoom)) AS cell_y,
    coalesce(min(id) FILTER (WHERE name IS NOT NULL), min(id)) AS id
  FROM candidates
  JOIN generate_series(5, 12) AS zoom ON zoom BETWEEN first_zoom AND last_zoom - 1
  GROUP BY rank, max_cell_count, zoom, cell_x, cell_y
), blocks AS (
  SELECT *, count(*) OVER block AS cell_count, row_number() OVER (block ORDER BY poi_count, id) AS cell_rank
  FROM cells
  WINDOW block AS (PARTITION BY floor(cell_x / 4), floor(cell_y / 4), rank, zoom)
), isolated AS (
  SELECT id, min(zoom) AS isolation_zoom
  FROM blocks
  WHERE poi_count <= 6 AND (cell_count <= max_cell_count OR (zoom >= 7 AND cell_rank <= max_cell_count / 2))
    AND NOT (is_urban AND zoom >= 8)
  GROUP BY id
)
INSERT INTO drawn_points
SELECT 'pois',
  least(last_zoom, isolation_zoom, CASE WHEN kind = 'national_park' THEN greatest(6, get_zoom_for_size(size, 40)) END),
  jsonb_strip_nulls(jsonb_build_object('poiId', id, 'name', name, 'category', category, 'kind', kind, 'rank', rank)), geom
FROM candidates
LEFT JOIN isolated USING (id);

INSERT INTO drawn_points
SELECT 'road_nodes', CASE WHEN is_urban THEN 15 WHEN is_blocking THEN 12 ELSE 13 END,
  jsonb_build_object('kind', CASE WHEN is_blocking THEN 'locked_gate' WHEN kind = 'ford' THEN 'ford' ELSE 'gate' END),
  ST_Transform(geom, 3857)
FROM road_nodes
CROSS JOIN is_in_urban_cell(geom) AS is_urban
WHERE is_blocking OR kind = 'ford' OR (kind LIKE '%gate' AND NOT is_urban);

-- Tiles stop at zoom 12, so the style reveals later points by their `minZoom`.
INSERT INTO tile_features
SELECT layer, least(min_zoom, 12), 12, properties || jsonb_build_object('minZoom', min_zoom), geom FROM drawn_points;

INSERT INTO tile_features
SELECT 'states', 0, 6, jsonb_build_object('name', name, 'code', code), ST_Transform(ST_Centroid(geom), 3857)
FROM states
WHERE code <> 'ACT';
