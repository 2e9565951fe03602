import type { LatLon } from '../api/common';
import { type PoiFacts, type PoiFilter, poiFilterSchema } from '../api/pois';
import type { SearchRow } from '../api/search';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '../geo/distance';
import { expandWords, splitWords, tokenizeName } from './normalize';

const CELLS_PER_DEGREE = 2;
const CELL_COLUMN_COUNT = 360 * CELLS_PER_DEGREE;
/** Rows of at least NATIONWIDE_PROMINENCE share one cell, which every query reads. */
const NATIONWIDE_CELL = -1;
const NATIONWIDE_PROMINENCE = 20;
// A row's tokens must fit in one PostgreSQL index entry of 2,704 bytes.
const MAX_TOKEN_LENGTH = 50;
const MAX_TOKEN_COUNT = 40;
const SETTLEMENT_KINDS = ['city', 'town', 'village', 'hamlet'];
/** A POI that has one of these facts is also found under the kind, as a camp with toilets is under "toilets". */
const KINDS_BY_FACT: [fact: keyof PoiFacts, kind: string][] = [
  ['toilets', 'toilets'],
  ['water', 'water'],
  ['showers', 'showers'],
  ['dumpPoint', 'dump_point'],
  ['lpg', 'gas'],
];

/** What both databases index a row by. */
export interface IndexKeys {
  tokens: string[];
  cell: number;
}

/** Without `state`, the prefix that the tokens of every state share. */
export function getKindToken(kind: string, state?: string | null): string {
  return `#${kind}:${state ?? ''}`;
}

export function getFactToken(filter: PoiFilter, value: boolean): string {
  return `${value ? '+' : '-'}${filter}`;
}

/** A town's whole name as one token, so that spacing does not matter. */
export function getTownToken(words: readonly string[]): string {
  return `@${expandWords(words).join('')}`;
}

/** The name, each half of a dual name such as "Uluṟu / Ayers Rock", and the aliases. */
export function listNames({ name, aliases = [] }: Pick<SearchRow, 'name' | 'aliases'>): string[] {
  const parts = name.split(/[/()]/).filter((part) => part.trim());
  return [name, ...(parts.length > 1 ? parts : []), ...aliases];
}

function getCell({ lat, lon }: LatLon): number {
  return (
    Math.floor((lat + 90) * CELLS_PER_DEGREE) * CELL_COLUMN_COUNT + Math.floor((lon + 180) * CELLS_PER_DEGREE)
  );
}

/** The nationwide cell and the square of cells within `ringCount` of `origin`. */
export function listCellsAround(origin: LatLon, ringCount: number): number[] {
  const center = getCell(origin);
  const offsets = Array.from({ length: 2 * ringCount + 1 }, (_value, index) => index - ringCount);
  return [
    NATIONWIDE_CELL,
    ...offsets.flatMap((row) => offsets.map((column) => center + row * CELL_COLUMN_COUNT + column)),
  ];
}

/** Every position within this distance of `origin` lies in `listCellsAround(origin, ringCount)`. */
export function getCoveredRadiusM(origin: LatLon, ringCount: number): number {
  const extentDeg = ringCount / CELLS_PER_DEGREE;
  return extentDeg * METRES_PER_DEGREE * Math.cos((Math.abs(origin.lat) + extentDeg) * RADIANS_PER_DEGREE);
}

/** A closed POI has none, so it is found only by its name. */
function listPoiTokens({ kind, state, facts = {}, isClosed }: SearchRow): string[] {
  if (isClosed) return [];
  return [
    getKindToken(kind, state),
    ...KINDS_BY_FACT.flatMap(([fact, factKind]) => (facts[fact] ? getKindToken(factKind, state) : [])),
    ...poiFilterSchema.options.flatMap((filter) =>
      facts[filter] === undefined ? [] : getFactToken(filter, facts[filter]),
    ),
  ];
}

export function computeIndexKeys(row: SearchRow): IndexKeys {
  const names = listNames(row);
  const isSettlement = row.group === 'towns' && SETTLEMENT_KINDS.includes(row.kind);
  const tokens = new Set([
    ...(isSettlement ? [getKindToken('town', row.state)] : []),
    ...(row.difficulty === undefined ? [] : [getKindToken('touring_track', row.state)]),
    ...(row.group === 'pois' ? listPoiTokens(row) : []),
    ...(row.group === 'towns' ? names.map((name) => getTownToken(splitWords(name))) : []),
    ...names.flatMap(tokenizeName),
  ]);
  return {
    tokens: [...tokens].filter((token) => token.length <= MAX_TOKEN_LENGTH).slice(0, MAX_TOKEN_COUNT),
    cell: row.prominence >= NATIONWIDE_PROMINENCE ? NATIONWIDE_CELL : getCell(row),
  };
}
