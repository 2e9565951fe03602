CREATE UNLOGGED TABLE way_regions AS
SELECT way_id, find_state(midpoint) AS state, is_in_urban_cell(midpoint) AS is_urban FROM staged_roads;
ANALYZE way_regions (way_id);
