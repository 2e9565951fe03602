import type { Bbox } from '@saltbush/core/api/common';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database/connection';
import { getMapTable, type MapStorage } from '../map-data/versions';
import { selectEditedPoiIds } from '../pois/edit-repository';
import { type RatingColumns, selectRatingColumns } from '../pois/repository';

type RatingRow = RatingColumns & { formerIds: string[] };

export function selectCommunityPoiIds(map: MapStorage, bboxes: readonly Bbox[]): RawBuilder<unknown> {
  return sql`
    WITH areas AS (
      SELECT ST_MakeEnvelope((bbox -> 0)::float8, (bbox -> 1)::float8, (bbox -> 2)::float8, (bbox -> 3)::float8, 4326) AS envelope
      FROM jsonb_array_elements(${JSON.stringify(bboxes)}) AS bbox
    )
    SELECT id FROM areas JOIN ${getMapTable(map, 'pois')} AS poi ON geom && envelope
    WHERE EXISTS (
      SELECT FROM poi_ratings WHERE poi_id = poi.id AND review_count > 0
      UNION ALL SELECT FROM poi_verifications WHERE poi_id = poi.id
    )
    UNION ALL SELECT poi_id FROM areas, LATERAL (${selectEditedPoiIds(sql`geom && envelope`)}) AS edited
    UNION ALL ${selectEditedPoiIds(sql`is_nationwide`)}`;
}

/** In the order of `poiIds`. */
export async function listRatingRows(database: Database, poiIds: readonly string[]): Promise<RatingRow[]> {
  const { rows } = await sql<RatingRow>`
    SELECT ARRAY(SELECT id FROM retired_pois WHERE successor_id = poi.id) AS former_ids, ${selectRatingColumns(sql`poi.id`)}
    FROM unnest(${poiIds}::text[]) WITH ORDINALITY AS poi (id, position) ORDER BY position`.execute(database);
  return rows;
}
