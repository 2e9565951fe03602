import type { SearchRow } from '@saltbush/core/api/search';
import { NATIONWIDE_POI_KINDS } from '@saltbush/core/pois/kinds';
import { computeIndexKeys } from '@saltbush/core/search/index-keys';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database/connection';
import { getMapTable, type MapStorage } from '../map-data/versions';

const INSERT_BATCH_SIZE = 5_000;

async function insertRows(database: Database, map: MapStorage, rows: readonly SearchRow[]): Promise<void> {
  const records = rows.map((row) => ({
    ...computeIndexKeys(row),
    content: row,
    bbox: row.bbox ?? [row.lon, row.lat, row.lon, row.lat],
    parts: row.trackIds,
    nationwide: row.group === 'towns' || (row.group === 'pois' && NATIONWIDE_POI_KINDS.includes(row.kind)),
  }));
  await sql`
    INSERT INTO ${getMapTable(map, 'search_rows')} (cell, tokens, content, is_nationwide, track_ids, envelope)
    SELECT cell, tokens::text, content, nationwide, parts, ST_MakeEnvelope(bbox[1], bbox[2], bbox[3], bbox[4], 4326)
    FROM json_to_recordset(${JSON.stringify(records)}::json)
      AS (cell integer, tokens json, content json, nationwide boolean, parts text[], bbox float8[])
  `.execute(database);
}

/** A query, without a WHERE clause, for the rows of `search_tokens` that index `search_rows`. */
export function selectTokenRows(map: MapStorage): RawBuilder<unknown> {
  return sql`
    SELECT token COLLATE "C", row_key, cell, lat, lon, prominence, tokens
    FROM ${getMapTable(map, 'search_rows')}, json_to_record(content) AS fields (lat float8, lon float8, prominence float8),
      json_array_elements_text(tokens::json) AS elements (token)`;
}

/** Creates the search tables in the schema of `map` and fills them with `rows`. */
export async function writeSearchTables(
  database: Database,
  map: MapStorage,
  rows: AsyncIterable<SearchRow> | Iterable<SearchRow>,
): Promise<void> {
  const rowTable = getMapTable(map, 'search_rows');
  const tokenTable = getMapTable(map, 'search_tokens');
  await sql`
    CREATE TABLE ${rowTable} (
      row_key integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      cell integer NOT NULL,
      is_nationwide boolean NOT NULL,
      tokens text COLLATE "C" NOT NULL,
      content json NOT NULL,
      track_ids text[],
      envelope geometry(Polygon, 4326) NOT NULL
    )
  `.execute(database);

  const batch: SearchRow[] = [];
  for await (const row of rows) {
    if (batch.push(row) === INSERT_BATCH_SIZE) await insertRows(database, map, batch.splice(0));
  }
  await insertRows(database, map, batch);

  await sql`
    CREATE TABLE ${tokenTable} AS
    ${selectTokenRows(map)} ORDER BY 1, cell;
    -- Counts and typo probes read this deduplicated index, which is small enough to stay cached.
    CREATE INDEX ON ${tokenTable} (token);
    CREATE INDEX ON ${tokenTable} (token) INCLUDE (row_key, lat, lon, prominence, tokens);
    CREATE INDEX ON ${tokenTable} (cell, token) INCLUDE (row_key, lat, lon, prominence, tokens);
    CREATE INDEX ON ${rowTable} USING gist (envelope);
  `.execute(database);
  // Index-only scans need the visibility map that VACUUM writes.
  await sql`VACUUM ANALYZE ${rowTable}, ${tokenTable}`.execute(database);
}
