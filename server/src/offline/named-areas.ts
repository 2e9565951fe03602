import type { LatLon } from '@saltbush/core/api/common';
import { type NamedArea, TOWN_AREA_RADIUS_M } from '@saltbush/core/api/offline';
import { createBboxAround } from '@saltbush/core/geo/bbox';
import { listCellsInBbox } from '@saltbush/core/offline/cells';
import { runSearch } from '@saltbush/core/search/run-search';
import type { Database } from '../database/connection';
import type { MapStorage } from '../map-data/versions';
import { createPostgresIndex } from '../search/postgres-index';
import { decodeWords } from '../words/codec';
import { type AreaRow, listMatchingAreaRows, listNearestAreaRows, listStateRows } from './repository';

const NEARBY_PARK_COUNT = 2;

function toNamedArea(row: AreaRow): NamedArea {
  if (row.cells.length > 0) return row;
  const bbox = createBboxAround(row, TOWN_AREA_RADIUS_M);
  return { ...row, bbox, cells: listCellsInBbox(bbox) };
}

/** The states, towns and national parks whose names match `text`, best first. */
export async function searchNamedAreas(
  database: Database,
  map: MapStorage,
  text: string,
): Promise<NamedArea[]> {
  const { towns, pois } = await runSearch(
    { index: createPostgresIndex(database, map), decodeWords },
    { q: text },
  );
  const ids = [...towns, ...pois]
    .sort((first, second) => (second.score ?? 0) - (first.score ?? 0))
    .map(({ id }) => id);
  return (await listMatchingAreaRows(database, map, text, ids)).map(toNamedArea);
}

/** The town and parks nearest to `point`, then every state, that town's first. */
export async function suggestNamedAreas(
  database: Database,
  map: MapStorage,
  point: LatLon | null,
): Promise<NamedArea[]> {
  const towns = point ? await listNearestAreaRows(database, map, 'town', point, 1) : [];
  const parks = point ? await listNearestAreaRows(database, map, 'park', point, NEARBY_PARK_COUNT) : [];
  const states = await listStateRows(database, map, towns[0]?.state ?? '');
  return [...towns, ...parks, ...states].map(toNamedArea);
}
