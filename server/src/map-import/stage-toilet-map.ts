import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { MapStorage } from '../map-data/versions';
import { readToiletMap } from '../pois/toilet-map';
import type { ImportSession } from './import-session';

export function getToiletMapPath(map: MapStorage): string {
  return path.join(map.directory, 'toilet-map.json');
}

export async function storeToiletMap(map: MapStorage, csvPath: string): Promise<void> {
  await writeFile(getToiletMapPath(map), JSON.stringify(await readToiletMap(csvPath)));
}

/** Fills `staged_facilities` for sql/pois.sql. Resolves to false when `map` has no Toilet Map. */
export async function stageToiletMap(session: ImportSession, map: MapStorage): Promise<boolean> {
  const hasToiletMap = existsSync(getToiletMapPath(map));
  await session.query(
    `CREATE UNLOGGED TABLE staged_facilities AS
     SELECT id, tags, "hasToilets" AS has_toilets, "hasDumpPoint" AS has_dump_point, ST_SetSRID(ST_MakePoint(lon, lat), 4326) AS geom
     FROM json_to_recordset($1) AS (id text, tags jsonb, "hasToilets" boolean, "hasDumpPoint" boolean, lat float8, lon float8)`,
    [hasToiletMap ? await readFile(getToiletMapPath(map), 'utf8') : '[]'],
  );
  return hasToiletMap;
}
