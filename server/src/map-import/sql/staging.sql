-- Whatever a file of this directory creates is in the staging schema. staging-rows.ts follows these column orders.

CREATE UNLOGGED TABLE staged_roads (
  way_id bigint,
  name text,
  ref text,
  highway text,
  rural_surface text,
  urban_surface text,
  is_surface_inferred boolean,
  difficulty text,
  access text,
  seasonal_access jsonb,
  tags jsonb,
  node_ids bigint[],
  geom geometry,
  length_m real GENERATED ALWAYS AS (ST_Length(geom::geography, false)) STORED,
  midpoint geometry GENERATED ALWAYS AS (ST_LineInterpolatePoint(geom, 0.5)) STORED
);

-- `geom` is a node's point, a way's line, or a relation's polygons (its lines, when no ring closes).
CREATE UNLOGGED TABLE staged_features (id text, role text, kind text, name text, tags jsonb, attributes jsonb, geom geometry);

CREATE UNLOGGED TABLE staged_relations (
  id text, role text, kind text, name text, tags jsonb, attributes jsonb, way_ids bigint[], inner_way_ids bigint[]
);
CREATE UNLOGGED TABLE staged_member_ways (way_id bigint, geom geometry);
CREATE UNLOGGED TABLE staged_restrictions (relation_id bigint, tags jsonb, members jsonb);
CREATE UNLOGGED TABLE staged_backdrop (kind text, code text, name text, geojson text);

-- Written by roads/analyse-roads.ts, in EPSG:3857. `identity_zoom` is where the track is long enough to tap.
CREATE UNLOGGED TABLE drawn_roads (
  track_id text COLLATE "C", name text COLLATE "C", ref text, class text COLLATE "C", surface text COLLATE "C", difficulty text,
  is_private boolean, is_through boolean, is_urban boolean, identity_zoom integer, min_zoom integer, geom geometry
);

CREATE FUNCTION repair_area(geom geometry) RETURNS geometry LANGUAGE sql IMMUTABLE AS $$
  SELECT ST_Multi(ST_CollectionExtract(
    CASE WHEN (ST_IsValidDetail(geom)).valid THEN geom ELSE ST_MakeValid(geom, 'method=structure') END, 3
  ))
$$;

-- The width of a screen point, in EPSG:3857 units. A tile is 512 points wide.
CREATE FUNCTION get_pixel_size(zoom integer) RETURNS float8 LANGUAGE sql IMMUTABLE AS $$
  SELECT 78271.517::float8 / (1 << zoom)
$$;

-- The lowest zoom at which `size`, in EPSG:3857 units, spans `pixel_count` points.
CREATE FUNCTION get_zoom_for_size(size float8, pixel_count float8) RETURNS integer LANGUAGE sql IMMUTABLE AS $$
  SELECT greatest(0, ceil(ln(pixel_count * get_pixel_size(0) / greatest(size, 1)) / ln(2::float8)))::integer
$$;

-- Geometry is generalised once per band. The last band is overzoomed to street level, so it keeps more.
CREATE UNLOGGED TABLE zoom_bands AS
SELECT min_zoom, max_zoom, get_pixel_size(max_zoom) * tolerance_px AS tolerance
FROM (VALUES (0, 4, 0.3), (5, 6, 0.3), (7, 8, 0.3), (9, 10, 0.3), (11, 11, 0.3), (12, 12, 0.07))
  AS band (min_zoom, max_zoom, tolerance_px);
ANALYZE zoom_bands;
