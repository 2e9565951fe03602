import type { Bbox } from '@saltbush/core/api/common';
import type { SearchRow } from '@saltbush/core/api/search';
import { type RawBuilder, sql } from 'kysely';
import type { StorageContext } from '../context';
import { getMapTable, type MapStorage } from '../map-data/versions';

async function selectRows(
  { database }: StorageContext,
  map: MapStorage,
  condition: RawBuilder<unknown>,
): Promise<SearchRow[]> {
  const { rows } = await sql<{ content: SearchRow }>`
    SELECT content FROM ${getMapTable(map, 'search_rows')} WHERE ${condition} ORDER BY row_key
  `.execute(database);
  return rows.map((row) => row.content);
}

/** The rows inside `bbox`, with every track and street that passes through it. */
export function listSearchRows(context: StorageContext, map: MapStorage, bbox: Bbox): Promise<SearchRow[]> {
  const envelope = sql`ST_MakeEnvelope(${sql.join(bbox)}, 4326)`;
  return selectRows(
    context,
    map,
    sql`envelope && ${envelope} AND (track_ids IS NULL OR envelope @ ${envelope} OR EXISTS (
      SELECT FROM ${getMapTable(map, 'roads')} WHERE track_id = ANY (track_ids) AND ST_Intersects(geom, ${envelope})))`,
  );
}

/** Every town, fuel stop and hospital, for the base chunk. */
export function listNationwideSearchRows(context: StorageContext, map: MapStorage): Promise<SearchRow[]> {
  return selectRows(context, map, sql`is_nationwide`);
}
