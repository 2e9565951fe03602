INSERT INTO road_nodes
SELECT node_id, kind, (attributes -> 'isBlocking')::boolean, nullif(attributes -> 'seasonalAccess', 'null'),
  node.tags, node.geom
FROM (SELECT unnest(node_ids) AS node_id FROM roads) AS vertex
JOIN staged_features AS node ON role = 'road_node' AND substr(node.id, 2)::bigint = node_id
ON CONFLICT DO NOTHING;

-- A fence has a gap where a public tertiary or larger road continues on both sides of it.
UPDATE road_nodes SET is_blocking = false
WHERE node_id IN (
  SELECT node_id
  FROM roads, unnest(node_ids) WITH ORDINALITY AS vertex (node_id, number)
  WHERE access = 'public' AND highway ~ '^(motorway|trunk|primary|secondary|tertiary)'
    AND node_id IN (SELECT substr(id, 2)::bigint FROM staged_features WHERE attributes @> '{"isUnlockedFence": true}')
  GROUP BY node_id
  HAVING sum(CASE WHEN number IN (1, cardinality(node_ids)) THEN 1 ELSE 2 END) >= 2
);

CREATE INDEX ON road_nodes USING gist (geom);
ANALYZE road_nodes;
