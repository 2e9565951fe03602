import type { SearchRow } from '@saltbush/core/api/search';
import type { IndexKeys } from '@saltbush/core/search/index-keys';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { getMapTable, type MapStorage } from '../map-data/versions';
import { type RatingColumns, selectRatingColumns } from '../pois/repository';
import { selectTokenRows } from './index-tables';

interface StaleRow extends RatingColumns {
  poiId: string;
  rowKey: number;
  mappedKey: number | null;
  mappedRow: SearchRow | null;
}

interface CommunityRecord extends IndexKeys {
  key: number;
  content: SearchRow;
}

export async function hasStaleRows(database: Database): Promise<boolean> {
  const query = sql`SELECT FROM community_search_rows WHERE is_stale ORDER BY poi_id LIMIT 1`;
  return (await query.execute(database)).rows.length > 0;
}

/** A row that a writer has locked is skipped; it is stale again when that writer commits. */
export async function claimStaleRows(transaction: Database, limit: number): Promise<string[]> {
  const { rows } = await sql<{ poiId: string }>`
    UPDATE community_search_rows SET is_stale = false
    WHERE poi_id = ANY (ARRAY(SELECT poi_id FROM community_search_rows WHERE is_stale LIMIT ${limit} FOR UPDATE SKIP LOCKED))
    RETURNING poi_id`.execute(transaction);
  return rows.map(({ poiId }) => poiId);
}

export async function listStaleRows(
  transaction: Database,
  map: MapStorage,
  poiIds: string[],
): Promise<StaleRow[]> {
  const { rows } = await sql<StaleRow>`
    SELECT poi_id, stale.row_key, mapped.row_key AS mapped_key, content AS mapped_row, ${selectRatingColumns(sql`stale.poi_id`)}
    FROM community_search_rows AS stale
    LEFT JOIN ${getMapTable(map, 'pois')} AS poi ON poi.id = poi_id
    LEFT JOIN LATERAL (
      SELECT row_key, content FROM ${getMapTable(map, 'search_rows')}
      WHERE envelope && ST_Expand(poi.geom, 1e-6) AND track_ids IS NULL AND content ->> 'id' = poi.id AND content ->> 'group' = 'pois'
      LIMIT 1
    ) AS mapped ON true
    WHERE poi_id = ANY (${poiIds})`.execute(transaction);
  return rows;
}

/**
 * Replaces the tokens of `staleRows` with those of `records`. The imported row stays and the new one has an
 * empty envelope, so chunks hold only imported data.
 */
export async function replaceCommunityRows(
  transaction: Database,
  map: MapStorage,
  staleRows: StaleRow[],
  records: CommunityRecord[],
): Promise<void> {
  const rowTable = getMapTable(map, 'search_rows');
  const tokenTable = getMapTable(map, 'search_tokens');
  const communityKeys = staleRows.map(({ rowKey }) => rowKey);
  const replacedKeys = [...communityKeys, ...staleRows.flatMap(({ mappedKey }) => mappedKey ?? [])];
  await sql`
    DELETE FROM ${tokenTable} WHERE ctid = ANY (ARRAY(
      SELECT entry.ctid FROM (${selectTokenRows(map)} WHERE row_key = ANY (${replacedKeys})) AS replaced, LATERAL (
        SELECT ctid FROM ${tokenTable} WHERE (cell, token, row_key) = (replaced.cell, replaced.token, replaced.row_key) OFFSET 0
      ) AS entry))`.execute(transaction);
  await sql`DELETE FROM ${rowTable} WHERE row_key = ANY (${communityKeys})`.execute(transaction);
  await sql`
    INSERT INTO ${rowTable} (row_key, cell, tokens, content, is_nationwide, envelope) OVERRIDING SYSTEM VALUE
    SELECT key, cell, tokens::text, content, false, 'SRID=4326;POLYGON EMPTY'
    FROM json_to_recordset(${JSON.stringify(records)}::json) AS (key integer, cell integer, tokens json, content json)
  `.execute(transaction);
  await sql`INSERT INTO ${tokenTable} ${selectTokenRows(map)} WHERE row_key = ANY (${communityKeys})`.execute(
    transaction,
  );
}
