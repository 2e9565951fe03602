-- Most roads lie in a cell of 0.1 degrees that one state covers, which avoids a look-up for each road.
CREATE UNLOGGED TABLE way_regions AS
WITH located AS (
  SELECT way_id, midpoint, floor(ST_X(midpoint) * 10)::integer AS cell_x, floor(ST_Y(midpoint) * 10)::integer AS cell_y
  FROM staged_roads
), state_cells AS MATERIALIZED (
  SELECT cell_x, cell_y, (
    SELECT CASE WHEN min(code) = max(code) AND sum(ST_Area(ST_ClipByBox2D(geom, envelope))) > ST_Area(envelope) * (1 - 1e-9)
      THEN min(code) END
    FROM state_parts WHERE ST_Intersects(geom, envelope)
  ) AS code
  FROM (SELECT cell_x, cell_y FROM located GROUP BY 1, 2 HAVING count(*) > 5) AS cell
  CROSS JOIN ST_MakeEnvelope(cell_x / 10.0, cell_y / 10.0, (cell_x + 1) / 10.0, (cell_y + 1) / 10.0, 4326) AS envelope
)
SELECT way_id, coalesce(code, find_state(midpoint)) AS state, is_in_urban_cell(midpoint) AS is_urban
FROM located
LEFT JOIN state_cells USING (cell_x, cell_y);
ANALYZE way_regions (way_id);
