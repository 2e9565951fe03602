-- A cell of 0.01 degrees is urban when the 3 x 3 cells around it hold 10 km of residential road.
CREATE UNLOGGED TABLE urban_cells AS
WITH residential AS (
  SELECT floor(ST_X(sample.geom) * 100)::integer AS x, floor(ST_Y(sample.geom) * 100)::integer AS y,
    sum(length_m / sample_count) AS length_m
  FROM staged_roads AS road
  CROSS JOIN ceil(length_m / 250) AS sample_count
  CROSS JOIN ST_DumpPoints(ST_LineInterpolatePoints(road.geom, 1 / greatest(sample_count, 1))) AS sample
  WHERE highway = 'residential' AND length_m > 0
  GROUP BY 1, 2
)
SELECT x + x_offset AS x, y + y_offset AS y
FROM residential, generate_series(-1, 1) AS x_offset, generate_series(-1, 1) AS y_offset
GROUP BY 1, 2
HAVING sum(length_m) >= 10000;
ALTER TABLE urban_cells ADD PRIMARY KEY (x, y);
ANALYZE urban_cells;

CREATE FUNCTION is_in_urban_cell(location geometry) RETURNS boolean LANGUAGE sql STABLE AS $$
  SELECT EXISTS (
    SELECT FROM urban_cells WHERE x = floor(ST_X(location) * 100)::integer AND y = floor(ST_Y(location) * 100)::integer
  )
$$;
