import { poiCategorySchema, surfaceSchema } from '@saltbush/core/api/enums';
import { sql } from 'kysely';
import type { StorageContext } from '../context';
import { getMapTable, type MapStorage } from '../map-data/versions';

interface Total {
  key: string;
  total: number;
}

function formatTotals(keys: readonly string[], totals: Total[], unit = ''): string[] {
  return keys.map((key) => {
    const total = Math.round(totals.find((row) => row.key === key)?.total ?? 0);
    return `  ${key.padEnd(14)}${total.toLocaleString('en-AU').padStart(10)}${unit}`;
  });
}

/** Kilometres by surface and POIs by category, as a text table. */
export async function summarizeMap({ database }: StorageContext, map: MapStorage): Promise<string> {
  const roads = await sql<Total>`
    SELECT surface AS key, sum(length_m::float8) / 1000 AS total
    FROM ${getMapTable(map, 'roads')} WHERE highway <> 'ferry' GROUP BY surface
  `.execute(database);
  const pois = await sql<Total>`
    SELECT category AS key, count(*) AS total FROM ${getMapTable(map, 'pois')} GROUP BY category
  `.execute(database);
  return [
    'Roads and tracks by surface',
    ...formatTotals(surfaceSchema.options, roads.rows, ' km'),
    'POIs by category',
    ...formatTotals(poiCategorySchema.options, pois.rows),
  ].join('\n');
}
