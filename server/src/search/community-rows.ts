import type { SearchRow } from '@saltbush/core/api/search';
import { computeRatingSummary } from '@saltbush/core/pois/rating-summary';
import { computeIndexKeys } from '@saltbush/core/search/index-keys';
import { createCommunityRow } from '@saltbush/core/search/poi-rows';
import { sql } from 'kysely';
import type { StorageContext } from '../context';
import type { Database } from '../database/connection';
import { findMapVersion, getMapTable, type MapStorage } from '../map-data/versions';
import { type RatingColumns, selectRatingColumns } from '../pois/repository';
import { listPoiDetails } from '../submissions/poi-details';
import { selectTokenRows } from './index-tables';

const BATCH_SIZE = 1_000;

interface StaleRow extends RatingColumns {
  poiId: string;
  rowKey: number;
  mappedKey: number | null;
  mappedRow: SearchRow | null;
}

/** A row that a writer has locked is skipped; it is stale again when that writer commits. */
async function claimStaleRows(transaction: Database): Promise<string[]> {
  const { rows } = await sql<{ poiId: string }>`
    UPDATE community_search_rows SET is_stale = false
    WHERE poi_id = ANY (ARRAY(SELECT poi_id FROM community_search_rows WHERE is_stale LIMIT ${BATCH_SIZE} FOR UPDATE SKIP LOCKED))
    RETURNING poi_id`.execute(transaction);
  return rows.map(({ poiId }) => poiId);
}

/**
 * Replaces the tokens of each POI with those of a row that has its edits and rating. The imported row stays and
 * the new one has an empty envelope, so chunks hold only imported data.
 */
async function rewriteRows(transaction: Database, map: MapStorage, poiIds: string[]): Promise<void> {
  const rowTable = getMapTable(map, 'search_rows');
  const tokenTable = getMapTable(map, 'search_tokens');
  const { rows: staleRows } = await sql<StaleRow>`
    SELECT poi_id, stale.row_key, mapped.row_key AS mapped_key, content AS mapped_row, ${selectRatingColumns(sql`stale.poi_id`)}
    FROM community_search_rows AS stale
    LEFT JOIN ${getMapTable(map, 'pois')} AS poi ON poi.id = poi_id
    LEFT JOIN LATERAL (
      SELECT row_key, content FROM ${rowTable}
      WHERE envelope && ST_Expand(poi.geom, 1e-6) AND track_ids IS NULL AND content ->> 'id' = poi.id AND content ->> 'group' = 'pois'
      LIMIT 1
    ) AS mapped ON true
    WHERE poi_id = ANY (${poiIds})`.execute(transaction);
  const pois = await listPoiDetails(transaction, map, poiIds);
  const poisById = new Map(pois.map((poi) => [poi.id, poi]));
  const records = staleRows.flatMap(({ poiId, rowKey, mappedRow, countsByRating, verified }) => {
    const poi = poisById.get(poiId);
    const content = poi && createCommunityRow(poi, computeRatingSummary(countsByRating, verified), mappedRow);
    return content ? { key: rowKey, content, ...computeIndexKeys(content) } : [];
  });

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

/** Brings the search index up to date with the ratings and edits that triggers, or an import, have marked stale. */
export async function refreshCommunityRows(context: StorageContext): Promise<void> {
  const { rows } =
    await sql`SELECT FROM community_search_rows WHERE is_stale ORDER BY poi_id LIMIT 1`.execute(
      context.database,
    );
  let hasStaleRows = rows.length > 0;
  while (hasStaleRows) {
    hasStaleRows = await context.database.transaction().execute(async (transaction) => {
      const poiIds = await claimStaleRows(transaction);
      // The version is read after the claim, so a switch that commits later marks these rows stale again.
      const map = await findMapVersion({ ...context, database: transaction });
      if (map) await rewriteRows(transaction, map, poiIds);
      return poiIds.length === BATCH_SIZE;
    });
  }
}
