import { type RawBuilder, sql } from 'kysely';

/** About 3 m. */
const SIMPLIFY_TOLERANCE_DEG = 0.00003;

/** SQL for the encoded polylines of `lines`, a collection of a track's ways. */
export function selectPolylines(lines: RawBuilder<unknown>): RawBuilder<string[]> {
  return sql`ARRAY(
    SELECT ST_AsEncodedPolyline(ST_Simplify(part.geom, ${SIMPLIFY_TOLERANCE_DEG}, true))
    FROM ST_Dump(ST_LineMerge(${lines})) AS part
  )`;
}

/** SQL for the bbox of `geometry`, rounded outwards to 4 decimal places. */
export function selectBbox(geometry: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`ARRAY[
    floor(ST_XMin(${geometry}) * 1e4) / 1e4, floor(ST_YMin(${geometry}) * 1e4) / 1e4,
    ceil(ST_XMax(${geometry}) * 1e4) / 1e4, ceil(ST_YMax(${geometry}) * 1e4) / 1e4
  ]`;
}
