CREATE FUNCTION is_within(first geometry, second geometry, distance_m float8) RETURNS boolean LANGUAGE sql IMMUTABLE AS $$
  -- A degree of longitude is longer than 75 km throughout Australia.
  SELECT first && ST_Expand(second, distance_m / 75000) AND ST_DWithin(first::geography, second::geography, distance_m, false)
$$;

CREATE UNLOGGED TABLE source_pois AS
SELECT DISTINCT ON (id) id, name, kind, tags, location AS geom,
  -- Null unless the object is one pitch of a campground: '' for "Site 14", and "Katarapko Campsite" for "Katarapko Campsite 9".
  CASE
    WHEN kind NOT IN ('campsite', 'caravan_park') THEN NULL
    WHEN tags ->> 'camp_site' IN ('pitch', 'camp_pitch')
      OR name ~* '^((camp ?(site|ground)|site|pitch|ground|bay|area) *(no\.?|#)? *)?[a-z]?\d+[a-z]?$|^(non.?|un)?powered sites?$' THEN ''
    ELSE substring(name FROM '(?i)^(.+(?:site|pitch)) *(?:no\.?|#)? *\d+[a-z]?$')
  END AS campground_name
FROM shaped_features
CROSS JOIN ST_PointOnSurface(geom) AS location
WHERE role = 'poi' AND NOT ST_IsEmpty(location);
CREATE INDEX ON source_pois USING gist (geom);
ANALYZE source_pois;

-- A pitch belongs to the nearest campground.
INSERT INTO merged_pois
SELECT pitch.id, campground.id
FROM source_pois AS pitch
CROSS JOIN LATERAL (
  SELECT id FROM source_pois
  WHERE kind IN ('campsite', 'caravan_park') AND campground_name IS NULL AND is_within(geom, pitch.geom, 600)
  ORDER BY name IS NULL, ST_Distance(geom, pitch.geom) LIMIT 1
) AS campground
WHERE pitch.campground_name = '';

-- Adjacent pitches with no mapped campground become one, under the id of the first.
WITH clustered AS (
  SELECT id, campground_name, ST_ClusterDBSCAN(geom, 0.002, 2) OVER (PARTITION BY campground_name) AS cluster_index
  FROM source_pois
  WHERE campground_name IS NOT NULL AND id NOT IN (SELECT id FROM merged_pois)
), grouped AS (
  SELECT id, min(id) OVER (PARTITION BY campground_name, cluster_index) AS poi_id FROM clustered WHERE cluster_index IS NOT NULL
), renamed AS (
  UPDATE source_pois SET name = nullif(campground_name, '') WHERE id IN (SELECT poi_id FROM grouped)
)
INSERT INTO merged_pois SELECT * FROM grouped WHERE id <> poi_id;

-- The Toilet Map positions many dump points by their street address, so they match at a greater distance.
CREATE UNLOGGED TABLE facility_parts AS
SELECT facility.id, part.kind, facility.tags, facility.geom, (
  SELECT id FROM source_pois WHERE kind = part.kind AND is_within(geom, facility.geom, part.radius_m)
  ORDER BY ST_Distance(geom, facility.geom), id LIMIT 1
) AS poi_id
FROM staged_facilities AS facility
JOIN LATERAL (VALUES ('dump_point', has_dump_point, 300), ('toilets', has_toilets, 100)) AS part (kind, is_present, radius_m)
  ON is_present;

-- OpenStreetMap's own tags take precedence.
UPDATE source_pois AS poi SET tags = part.tags || poi.tags, name = coalesce(poi.name, part.tags ->> 'name')
FROM (SELECT DISTINCT ON (poi_id) poi_id, tags FROM facility_parts ORDER BY poi_id, id) AS part
WHERE poi.id = part.poi_id;

-- A facility with an unmapped dump point and unmapped toilets is one POI: a dump point that has toilets.
WITH unmapped AS (
  SELECT id, min(kind) AS kind, geom, CASE WHEN count(*) = 2 THEN tags || '{"toilets": "yes"}' ELSE tags END AS tags
  FROM facility_parts WHERE poi_id IS NULL GROUP BY id, geom, tags
), clustered AS (
  SELECT *, ST_ClusterDBSCAN(geom, 0.0002, 1) OVER (PARTITION BY kind) AS cluster_index FROM unmapped
), grouped AS (
  SELECT *, first_value(id) OVER (PARTITION BY kind, cluster_index ORDER BY length(id), id) AS poi_id FROM clustered
), added AS (
  INSERT INTO source_pois SELECT id, tags ->> 'name', kind, tags, geom FROM grouped WHERE id = poi_id
)
INSERT INTO merged_pois
SELECT id, poi_id FROM grouped WHERE id <> poi_id
UNION ALL
SELECT id, (array_agg(poi_id ORDER BY kind))[1] FROM facility_parts GROUP BY id HAVING bool_and(poi_id IS NOT NULL);

INSERT INTO pois
SELECT poi.id, poi.name,
  CASE WHEN kind IN ('campsite', 'caravan_park', 'dump_point', 'lookout', 'national_park', 'fuel', 'water') THEN kind ELSE 'other' END,
  kind, town.name, town.id, find_state(geom), tags, geom
FROM source_pois AS poi
LEFT JOIN find_nearest_town(geom, false) AS town ON true
WHERE NOT EXISTS (SELECT FROM merged_pois WHERE id = poi.id) AND tags ->> 'permanent_camping' IS DISTINCT FROM 'only';

CREATE INDEX ON pois USING gist (geom);
-- The nearest POI of a rare kind is found without reading every other.
CREATE INDEX ON pois (kind);
ANALYZE pois;
