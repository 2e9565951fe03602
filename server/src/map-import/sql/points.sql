-- A river is many ways, and a lake may be both a node and an area. The largest part represents the group.
WITH shaped AS MATERIALIZED (
  SELECT * FROM shaped_features WHERE role = 'place'
), clustered AS (
  SELECT *, ST_ClusterDBSCAN(geom, 0.005, 1) OVER (PARTITION BY kind, name) AS cluster_index
  FROM shaped
  WHERE NOT ST_IsEmpty(geom)
), largest AS (
  SELECT DISTINCT ON (kind, name, cluster_index) *
  FROM clustered
  ORDER BY kind, name, cluster_index, ST_Area(geom) DESC, ST_Length(geom) DESC, id
)
INSERT INTO places
SELECT id, name, kind, (attributes ->> 'elevationM')::real,
  (SELECT town.name FROM find_nearest_town(location, false) AS town),
  find_state(location), tags, location
FROM largest
CROSS JOIN ST_PointOnSurface(geom) AS location
ON CONFLICT DO NOTHING;

INSERT INTO addresses
SELECT id, tags ->> 'addr:housenumber', tags ->> 'addr:street',
  coalesce(tags ->> 'addr:suburb', tags ->> 'addr:city', (SELECT town.name FROM find_nearest_town(location, true) AS town)),
  tags ->> 'addr:postcode', find_state(location), location
FROM staged_features
CROSS JOIN ST_Centroid(geom) AS location
WHERE role = 'address' AND NOT ST_IsEmpty(location)
ON CONFLICT DO NOTHING;

CREATE INDEX ON places USING gist (geom);
CREATE INDEX ON addresses USING gist (geom);
ANALYZE places, addresses;
