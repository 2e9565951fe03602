-- The style's background is land and the ocean is a polygon, so a tile of empty desert has no content.
-- A closed coastline replaces the backdrop's polygons of about its size or less within its envelope.
CREATE UNLOGGED TABLE drawn_areas AS
WITH surveyed_land AS (
  SELECT repair_area(ST_MakePolygon(ring.geom)) AS geom
  FROM ST_Dump((SELECT ST_LineMerge(ST_Collect(geom)) FROM staged_features WHERE kind = 'coastline' AND role = 'line')) AS ring
  WHERE ST_IsClosed(ring.geom) AND ST_NPoints(ring.geom) > 3
), backdrop_land AS MATERIALIZED (
  SELECT repair_area(ST_GeomFromGeoJSON(geojson)) AS geom FROM staged_backdrop WHERE kind = 'land'
), land AS (
  SELECT geom FROM surveyed_land
  UNION ALL
  SELECT geom FROM backdrop_land AS backdrop
  WHERE NOT EXISTS (
    SELECT FROM surveyed_land AS surveyed
    WHERE surveyed.geom && ST_Expand(backdrop.geom, 0.05) AND ST_Area(surveyed.geom) > ST_Area(backdrop.geom) / 5
  )
)
SELECT 'ocean' AS layer, 'ocean' AS kind, 0 AS min_zoom, 1 AS tolerance_factor,
  ST_Difference(ST_TileEnvelope(0, 0, 0), ST_Transform(ST_Union(geom), 3857)) AS geom
FROM land
UNION ALL
SELECT layer, kind,
  -- The last zoom is overzoomed, so it also takes what becomes visible up to two zooms later.
  greatest(first_zoom, CASE WHEN size_zoom <= 14 THEN least(size_zoom, 12) ELSE size_zoom END),
  tolerance_factor, projected
FROM areas
JOIN (VALUES
  ('national_park', 'parks', 3, 5, 1),
  ('reserve', 'parks', 4, 8, 1),
  ('state_forest', 'parks', 5, 8, 1),
  ('aboriginal_land', 'parks', 3, 8, 1),
  ('water', 'water', 0, 2, 1),
  ('salt_lake', 'water', 0, 2, 1),
  ('sand', 'landcover', 0, 10, 3),
  ('urban', 'landcover', 6, 2, 2),
  ('forest', 'landcover', 7, 10, 3),
  ('wetland', 'landcover', 7, 10, 3),
  ('park', 'landcover', 11, 8, 2)
) AS rule (kind, layer, first_zoom, min_size_px, tolerance_factor) USING (kind)
CROSS JOIN ST_Transform(geom, 3857) AS projected
CROSS JOIN get_zoom_for_size(sqrt(ST_Area(projected)), min_size_px) AS size_zoom;

-- Subdividing keeps a tile from clipping a whole coast or park. Outlines are therefore lines of their own.
WITH generalised AS MATERIALIZED (
  SELECT layer, greatest(area.min_zoom, band.min_zoom) AS min_zoom, band.max_zoom,
    jsonb_build_object('kind', kind) AS properties,
    repair_area(ST_Simplify(geom, tolerance * tolerance_factor)) AS geom
  FROM drawn_areas AS area
  JOIN zoom_bands AS band ON area.min_zoom <= band.max_zoom
)
INSERT INTO tile_features
SELECT layer, min_zoom, max_zoom, properties, ST_Subdivide(geom, 1024) FROM generalised
UNION ALL
SELECT 'outlines', min_zoom, max_zoom, properties, ST_Subdivide(ST_ExteriorRing(ring.geom), 1024)
FROM generalised
CROSS JOIN ST_Dump(generalised.geom) AS part
CROSS JOIN ST_DumpRings(part.geom) AS ring
-- The ocean's exterior ring is the edge of the world.
WHERE layer IN ('parks', 'water') OR (layer = 'ocean' AND ring.path[1] > 0);

INSERT INTO tile_features
SELECT 'foreign_land', 0, 12, '{}', ST_Transform(ST_GeomFromGeoJSON(geojson), 3857)
FROM staged_backdrop
WHERE kind = 'foreign_land';
