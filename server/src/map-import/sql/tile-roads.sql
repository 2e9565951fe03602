ANALYZE drawn_roads (min_zoom);

-- A track too short to label or tap at a band loses its identity there, so that its lines merge with others.
WITH banded AS (
  SELECT greatest(road.min_zoom, band.min_zoom) AS min_zoom, band.max_zoom, tolerance, surface, is_private, is_through, geom,
    -- A street appears this early only as part of a longer road.
    CASE WHEN band.max_zoom <= 10 AND class IN ('link', 'street', 'service') THEN 'minor' ELSE class END AS class,
    CASE WHEN has_identity THEN track_id END AS track_id,
    CASE WHEN has_identity THEN name END AS name,
    CASE WHEN class IN ('highway', 'main') AND band.min_zoom > 0 AND length(ref) <= 4 THEN ref END AS ref,
    CASE WHEN band.min_zoom >= 7 THEN difficulty END AS difficulty,
    band.max_zoom = 12 AND name IS NOT NULL AND NOT is_urban AS has_baselines,
    floor(ST_XMin(geom) / get_pixel_size(band.max_zoom) / 512) AS tile_x,
    floor(ST_YMin(geom) / get_pixel_size(band.max_zoom) / 512) AS tile_y
  FROM drawn_roads AS road
  JOIN zoom_bands AS band ON road.min_zoom <= band.max_zoom
  CROSS JOIN LATERAL (
    SELECT band.max_zoom >= least(identity_zoom, CASE WHEN surface = 'sealed' THEN 12 ELSE 10 END) AS has_identity
  ) AS identity
)
INSERT INTO tile_features
SELECT 'roads', min_zoom, max_zoom,
  jsonb_strip_nulls(jsonb_build_object(
    'class', class, 'surface', surface, 'isPrivate', nullif(is_private, false), 'isThrough', nullif(is_through, false),
    'difficulty', difficulty, 'trackId', track_id, 'name', name, 'ref', ref, 'hasBaselines', nullif(has_baselines, false)
  )),
  ST_Simplify(CASE WHEN count(*) = 1 THEN ST_Collect(geom ORDER BY geom) ELSE ST_LineMerge(ST_Collect(geom ORDER BY geom)) END, tolerance, true)
FROM banded
GROUP BY tile_x, tile_y, min_zoom, max_zoom, tolerance, track_id, class, surface, is_private, is_through, difficulty, name, ref, has_baselines;
