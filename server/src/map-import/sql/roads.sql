INSERT INTO roads
SELECT way_id, name, ref, highway, CASE WHEN is_urban THEN urban_surface ELSE rural_surface END,
  is_surface_inferred, difficulty, access, seasonal_access, is_urban, 'w' || coalesce(first_way_id, way_id),
  town, state, length_m, tags, node_ids, geom
FROM staged_roads
LEFT JOIN way_regions USING (way_id)
LEFT JOIN named_ways USING (way_id)
ORDER BY way_id
ON CONFLICT DO NOTHING;

INSERT INTO turn_restrictions SELECT * FROM staged_restrictions ON CONFLICT DO NOTHING;

ANALYZE roads, turn_restrictions;
