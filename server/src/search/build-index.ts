import polyline from '@mapbox/polyline';
import type { SearchRow } from '@saltbush/core/api/search';
import { getKindLabel } from '@saltbush/core/search/result-labels';
import { getPoiProminence } from '@saltbush/core/search/poi-rows';
import { refineWaterKind } from '@saltbush/core/search/water-kinds';
import { type RawBuilder, sql } from 'kysely';
import type { StorageContext } from '../context';
import type { Database } from '../database/connection';
import type { MapStorage } from '../map-data/versions';
import { writeSearchTables } from './index-tables';
import { buildPlaceQuery, buildPoiQuery, buildRoadQuery, buildTownQuery } from './source-queries';

const CURSOR_BATCH_SIZE = 2_000;
/** A sealed urban road below this length is a street; every other named road is a track. */
const MAX_STREET_LENGTH_M = 15_000;
const PLACE_PROMINENCE = 3;
/** A search for 4WD tracks excludes shorter spurs. */
const MIN_LISTED_TRACK_M = 1_500;
const TOWN_PROMINENCE: Record<string, number> = {
  city: 300,
  town: 100,
  village: 60,
  hamlet: 30,
  suburb: 10,
  locality: 5,
};

type PointSource = Omit<SearchRow, 'name' | 'aliases' | 'prominence'> & {
  name?: string;
  aliases: string;
  population?: number;
};
type RoadSource = Omit<SearchRow, 'group' | 'houses' | 'prominence'> & {
  isUrban: boolean;
  /** The weighted length of 4WD or dirt track that the public can reach. */
  openTrackM?: number;
  houses?: [houseNumber: string, lat: number, lon: number][];
};

/** Streams the rows of `query` in id order, without their null columns. */
async function* streamSources<Source>(
  database: Database,
  query: RawBuilder<unknown>,
): AsyncGenerator<Source> {
  const rows = database
    .selectFrom(sql<{ id: string }>`(${query})`.as('source'))
    .selectAll()
    .orderBy('id')
    .stream(CURSOR_BATCH_SIZE);
  for await (const row of rows)
    yield Object.fromEntries(Object.entries(row).filter(([, value]) => value !== null)) as Source;
}

function getPointProminence({ group, kind, name, population = 0 }: PointSource): number {
  if (group === 'towns')
    return Math.round((TOWN_PROMINENCE[kind] ?? 5) * (1 + Math.log10(1 + population) / 10));
  return group === 'pois' ? getPoiProminence(kind, name !== undefined) : PLACE_PROMINENCE;
}

function createPointRow(source: PointSource): SearchRow {
  const { population, aliases: aliasText, name = getKindLabel(source), ...fields } = source;
  const aliases = [...new Set(aliasText.split(';').map((alias) => alias.trim()))].filter(
    (alias) => alias && alias !== name,
  );
  return {
    ...fields,
    name,
    kind: refineWaterKind(fields.kind, name),
    prominence: getPointProminence(source),
    ...(aliases.length > 0 && { aliases }),
  };
}

function createRoadRow({
  isUrban,
  openTrackM = 0,
  difficulty = null,
  houses,
  sections = [],
  ...fields
}: RoadSource): SearchRow {
  const { lengthM = 0 } = fields;
  const isStreet = isUrban && fields.kind === 'sealed' && lengthM < MAX_STREET_LENGTH_M;
  return {
    ...fields,
    ...(isStreet
      ? { group: 'places', kind: 'street', prominence: 1 + Math.round(lengthM / 1000) / 10 }
      : { group: 'tracks', prominence: Math.min(25, 2 + Math.round(lengthM / 400) / 10) }),
    ...(openTrackM >= MIN_LISTED_TRACK_M && { difficulty }),
    ...(sections.length > 1 ? { sections } : sections[0]),
    ...(houses && {
      houses: {
        numbers: houses.map(([houseNumber]) => houseNumber.replace(/\s/g, '')).join(' '),
        polyline: polyline.encode(houses.map(([, lat, lon]) => [lat, lon])),
      },
    }),
  };
}

async function* streamSearchRows(database: Database, map: MapStorage): AsyncGenerator<SearchRow> {
  for (const buildQuery of [buildTownQuery, buildPoiQuery, buildPlaceQuery]) {
    for await (const source of streamSources<PointSource>(database, buildQuery(map)))
      yield createPointRow(source);
  }
  for await (const source of streamSources<RoadSource>(database, buildRoadQuery(map)))
    yield createRoadRow(source);
}

/** Derives the search tables from the imported tables of `map` and its `poi_details`. */
export async function buildSearchIndex({ database }: StorageContext, map: MapStorage): Promise<void> {
  await writeSearchTables(database, map, streamSearchRows(database, map));
}
