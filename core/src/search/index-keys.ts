import type { LatLon } from '../api/common';
import type { SearchRow } from '../api/search';
import { expandWords, splitWords, tokenizeName } from './normalize';

const CELLS_PER_DEGREE = 2;
const CELL_COLUMN_COUNT = 360 * CELLS_PER_DEGREE;
/** Rows of at least NATIONWIDE_PROMINENCE share one cell, which every query reads. */
const NATIONWIDE_CELL = -1;
const NATIONWIDE_PROMINENCE = 20;
const SETTLEMENT_KINDS = ['city', 'town', 'village', 'hamlet'];

/** What both databases index a row by. */
export interface IndexKeys {
  tokens: string[];
  cell: number;
}

export function getKindToken(kind: string): string {
  return `#${kind}`;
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

export function computeIndexKeys(row: SearchRow): IndexKeys {
  const names = listNames(row);
  const tokens = new Set(names.flatMap(tokenizeName));
  if (row.group === 'pois') tokens.add(getKindToken(row.kind));
  if (row.group === 'towns' && SETTLEMENT_KINDS.includes(row.kind)) tokens.add(getKindToken('town'));
  if (row.group === 'towns') for (const name of names) tokens.add(getTownToken(splitWords(name)));
  return {
    tokens: [...tokens],
    cell: row.prominence >= NATIONWIDE_PROMINENCE ? NATIONWIDE_CELL : getCell(row),
  };
}
