-- A state's outline is the extract's where that closes, else the backdrop's. Where the two differ, the
-- land that the backdrop wrongly gave to an extract's state passes to its nearest neighbour.
WITH backdrop AS (
  SELECT code, name, repair_area(ST_GeomFromGeoJSON(geojson)) AS geom FROM staged_backdrop WHERE kind = 'state'
), surveyed AS (
  SELECT DISTINCT ON (code) code, name, feature.geom, backdrop.geom AS backdrop_geom
  FROM shaped_features AS feature JOIN backdrop USING (name)
  -- A clipped boundary may close around its islands only.
  WHERE role = 'state' AND ST_Area(feature.geom) > ST_Area(backdrop.geom) / 2
), approximate AS (
  SELECT * FROM backdrop WHERE code NOT IN (SELECT code FROM surveyed)
), approximate_parts AS (
  SELECT code, name, geom FROM approximate
  UNION ALL
  SELECT neighbour.code, neighbour.name, remainder.geom
  FROM surveyed
  CROSS JOIN ST_Dump(ST_Difference(backdrop_geom, geom)) AS remainder
  CROSS JOIN LATERAL (SELECT * FROM approximate ORDER BY geom <-> ST_Centroid(remainder.geom) LIMIT 1) AS neighbour
  WHERE ST_DWithin(neighbour.geom, remainder.geom, 1e-6)
)
INSERT INTO states
SELECT code, name, geom FROM surveyed
UNION ALL
SELECT code, name, repair_area(
  ST_Difference(ST_Union(geom), coalesce((SELECT ST_Union(geom) FROM surveyed), 'SRID=4326;POLYGON EMPTY'))
)
FROM approximate_parts
GROUP BY code, name;

CREATE UNLOGGED TABLE state_parts AS SELECT code, ST_Subdivide(geom, 32) AS geom FROM states;
CREATE INDEX ON state_parts USING gist (geom);
ANALYZE state_parts;

-- The backdrop's coast is coarse, so a point off it takes the nearest state within 3 degrees.
CREATE FUNCTION find_state(location geometry) RETURNS text LANGUAGE sql STABLE AS $$
  SELECT coalesce(
    (SELECT code FROM state_parts WHERE ST_Intersects(geom, location) LIMIT 1),
    (SELECT code FROM state_parts WHERE geom && ST_Expand(location, 3) ORDER BY geom <-> location LIMIT 1)
  )
$$;

-- A town is often mapped twice, as a node and as a boundary. The node marks its centre. A hamlet that is
-- only an administrative boundary is a tract of country with no settlement to point at.
WITH candidates AS MATERIALIZED (
  SELECT id, name, tags, attributes, geom AS outline, ST_PointOnSurface(geom) AS geom,
    CASE WHEN kind = 'hamlet' AND tags ? 'boundary' THEN 'locality' ELSE kind END AS kind
  FROM shaped_features
  WHERE role = 'town'
)
INSERT INTO towns
SELECT id, name, kind, (attributes ->> 'population')::numeric, find_state(geom), tags, geom
FROM candidates AS town
WHERE NOT ST_IsEmpty(geom) AND NOT EXISTS (
  SELECT FROM candidates AS node
  WHERE node.name = town.name AND node.id LIKE 'n%' AND town.id NOT LIKE 'n%' AND ST_DWithin(node.geom, town.outline, 0.1)
)
ON CONFLICT DO NOTHING;

-- EPSG:3857 is conformal, so its nearest neighbour is the nearest on the ground; that of degrees is not.
CREATE UNLOGGED TABLE settlements AS
SELECT id, name, kind = 'suburb' AS is_suburb, ST_Transform(geom, 3857)::point AS centre FROM towns WHERE kind <> 'locality';
CREATE INDEX ON settlements USING spgist (centre);
ANALYZE settlements;

CREATE FUNCTION find_nearest_town(location geometry, includes_suburbs boolean)
RETURNS TABLE (id text, name text) LANGUAGE sql STABLE AS $$
  SELECT id, name FROM settlements
  WHERE includes_suburbs OR NOT is_suburb
  ORDER BY centre <-> ST_Transform(location, 3857)::point
  LIMIT 1
$$;

CREATE INDEX ON towns USING gist (geom);
ANALYZE towns, states;
