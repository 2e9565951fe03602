import type { SearchRow } from '@saltbush/core/api/search';
import type { CandidateQuery, SearchIndex, TokenRange } from '@saltbush/core/search/search-index';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database/connection';
import { getMapTable, type MapStorage } from '../map-data/versions';

function buildRangeTable(ranges: TokenRange[]): RawBuilder<unknown> {
  return sql`unnest(${ranges.map(([low]) => low)}::text[], ${ranges.map(([, high]) => high)}::text[])
    WITH ORDINALITY AS ranges (low, high, position)`;
}

export function createPostgresIndex(database: Database, map: MapStorage): SearchIndex {
  const tokenTable = getMapTable(map, 'search_tokens');

  async function countTokens(ranges: TokenRange[], limit: number): Promise<number[]> {
    // ORDER BY keeps the planner from choosing a sequential scan for the LIMIT.
    const { rows } = await sql<{ counts: number[] }>`
      SELECT ARRAY(
        SELECT (
          SELECT count(*)::integer
          FROM (SELECT FROM ${tokenTable} WHERE token >= low AND token < high ORDER BY token LIMIT ${limit}) tokens
        ) FROM ${buildRangeTable(ranges)} ORDER BY position
      ) AS counts
    `.execute(database);
    return rows[0]?.counts ?? [];
  }

  async function findRows({
    ranges,
    cells,
    filters,
    exclusions = [],
    order,
    rowLimit,
  }: CandidateQuery): Promise<SearchRow[]> {
    const weight = order.isWeighted ? sql`prominence * (1 + (token = low)::integer)` : sql`1`;
    const conditions = filters.map(
      (substrings) =>
        sql`AND (${sql.join(
          substrings.map((substring) => sql`strpos(tokens, ${substring}) > 0`),
          sql` OR `,
        )})`,
    );
    conditions.push(...exclusions.map((substring) => sql`AND strpos(tokens, ${substring}) = 0`));
    // OFFSET 0 keeps each lateral subquery an index look-up. The planner cannot estimate these ranges and would hash whole tables.
    const { rows } = await sql<{ content: SearchRow }>`
      SELECT content FROM (
        SELECT row_key, (north * north + east * east + 1) / (weight * weight) AS cost
        FROM ${buildRangeTable(ranges)} ${cells ? sql`, unnest(${cells}::integer[]) AS cells (id)` : sql``}, LATERAL (
          SELECT row_key, (lat - ${order.lat}) * ${order.latScale} AS north, (lon - ${order.lon}) * ${order.lonScale} AS east,
            ${weight} AS weight
          FROM ${tokenTable} WHERE token >= low AND token < high ${cells ? sql`AND cell = cells.id` : sql``}
            ${sql.join(conditions, sql` `)} OFFSET 0
        ) entries
        ORDER BY cost LIMIT ${rowLimit}
      ) candidates, LATERAL (
        SELECT content FROM ${getMapTable(map, 'search_rows')}
        WHERE row_key = candidates.row_key OFFSET 0
      ) matches
      ORDER BY cost
    `.execute(database);
    return rows.map((row) => row.content);
  }

  return { countTokens, findRows };
}
