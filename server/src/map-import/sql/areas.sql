CREATE INDEX ON staged_member_ways (way_id);
ANALYZE staged_member_ways (way_id), staged_relations (role);

-- An extract clips relations at its edge. Rings that close are kept, except a hole whose outer ring is
-- missing, which would otherwise become an area itself.
INSERT INTO staged_features
SELECT relation.id, role, kind, name, tags, attributes, coalesce(assembled.polygons, members.outer_lines)
FROM staged_relations AS relation
CROSS JOIN LATERAL (
  SELECT ST_Collect(geom) AS lines, ST_Collect(geom) FILTER (WHERE way_id <> ALL (inner_way_ids)) AS outer_lines
  FROM staged_member_ways
  WHERE way_id = ANY (way_ids)
) AS members
CROSS JOIN LATERAL (
  SELECT ST_Collect(part.geom) AS polygons
  FROM ST_Dump(ST_BuildArea(ST_UnaryUnion(members.lines))) AS part
  WHERE ST_Intersects(members.outer_lines, ST_ExteriorRing(part.geom))
) AS assembled
WHERE members.outer_lines IS NOT NULL;

ANALYZE staged_features (role, kind, name);

-- The staged features, with each closed way as a polygon.
CREATE VIEW shaped_features AS
SELECT id, role, kind, name, tags, attributes,
  CASE
    WHEN id LIKE 'w%' AND ST_IsClosed(geom) AND ST_NPoints(geom) > 3 THEN repair_area(ST_MakePolygon(geom))
    ELSE geom
  END AS geom
FROM staged_features;

WITH shaped AS MATERIALIZED (SELECT id, name, kind, geom FROM shaped_features WHERE role = 'area')
INSERT INTO areas
SELECT * FROM shaped WHERE ST_Area(geom) > 0;

CREATE INDEX ON areas USING gist (geom);
CREATE INDEX ON areas (id);
CREATE INDEX ON areas (kind);
ANALYZE areas;
