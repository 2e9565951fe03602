-- Ways of one name within about 50 m adjoin, which joins dual carriageways and bridges roundabouts.
CREATE UNLOGGED TABLE named_ways AS
WITH clustered AS (
  SELECT way_id, name, midpoint, ST_ClusterDBSCAN(geom, 0.0005, 1) OVER (PARTITION BY name COLLATE "C") AS cluster_index
  FROM staged_roads
  WHERE name IS NOT NULL
)
SELECT way_id, min(way_id) OVER (PARTITION BY name COLLATE "C", cluster_index) AS first_way_id,
  (SELECT town.name FROM find_nearest_town(midpoint, true) AS town) AS town
FROM clustered;
ANALYZE named_ways (way_id);
