import type { Bbox, LatLon } from '../api/common';
import type { PoiFilter } from '../api/pois';
import type { SearchResult, SearchRow } from '../api/search';
import { measureDistanceM } from '../geo/distance';
import type { Match } from './scored-results';
import { listNames } from './index-keys';
import { tokenizeName } from './normalize';
import { type Pattern, removeStopWords, type Term } from './terms';

// Scores are natural logarithms: a bonus of 1 is worth being 2.7 times nearer or more prominent.
const WHOLE_NAME_BONUS = 3;
const FIRST_WORD_BONUS = 1;
const WORD_ORDER_PENALTY = 1.5;
const ALIAS_PENALTY = 0.3;
const MIXED_NAMES_PENALTY = 1.5;
const OTHER_STATE_PENALTY = 8;
const DEFAULT_PLATEAU_M = 20_000;

/** The area and filters of a search. */
export interface Scope {
  origin: LatLon | null;
  /** Rows farther than this from `origin` are dropped. */
  radiusM?: number;
  /** Distances well below this rank alike. */
  plateauM?: number;
  /** For names, a preference and not a filter, because the imported state borders are coarse. */
  state?: string;
  /** Limits a search by category to this area. */
  bbox?: Bbox;
  /** The filters of the request, which apply only to the categories that they suit. */
  savedFilters?: readonly PoiFilter[];
  /** The filters in the text, which apply to any category. */
  typedFilters?: readonly PoiFilter[];
}

type TextMatch = Omit<Match, 'row'>;

function findToken(
  { patterns }: Term,
  tokens: readonly string[],
  usedIndexes: readonly number[],
): { tokenIndex: number; pattern: Pattern } | null {
  for (const pattern of patterns) {
    const tokenIndex = tokens.findIndex(
      (token, index) =>
        (pattern.isPrefix ? token.startsWith(pattern.text) : token === pattern.text) &&
        !usedIndexes.includes(index),
    );
    if (tokenIndex >= 0) return { tokenIndex, pattern };
  }
  return null;
}

/** Returns null unless every term matches a different word of `name`. */
export function matchName(terms: readonly Term[], name: string): TextMatch | null {
  const tokens = removeStopWords(tokenizeName(name));
  const usedIndexes: number[] = [];
  let penalty = 0;
  let hasPrefix = false;
  let isOrdered = true;
  for (const term of terms) {
    const tokenMatch = findToken(term, tokens, usedIndexes);
    if (!tokenMatch) return null;
    isOrdered &&= tokenMatch.tokenIndex > (usedIndexes.at(-1) ?? -1);
    hasPrefix ||= tokenMatch.pattern.isPrefix;
    penalty += tokenMatch.pattern.penalty;
    usedIndexes.push(tokenMatch.tokenIndex);
  }
  const coverage = terms.length / tokens.length;
  const isWholeName = coverage === 1 && isOrdered && !hasPrefix;
  const bonus = (isWholeName ? WHOLE_NAME_BONUS : 0) + (usedIndexes[0] === 0 ? FIRST_WORD_BONUS : 0);
  return {
    score: coverage + bonus - penalty - (isOrdered ? 0 : WORD_ORDER_PENALTY),
    isExact: isWholeName && penalty === 0,
  };
}

function matchBestName(terms: readonly Term[], row: SearchRow): TextMatch | null {
  const names = listNames(row);
  const [bestMatch] = names
    .flatMap((name, index) => {
      const match = matchName(terms, name);
      return match ? { ...match, score: match.score - (index > 0 ? ALIAS_PENALTY : 0) } : [];
    })
    .sort((first, second) => second.score - first.score);
  if (bestMatch || names.length === 1) return bestMatch ?? null;
  const mixedMatch = matchName(terms, names.join(' '));
  return mixedMatch && { score: mixedMatch.score - MIXED_NAMES_PENALTY, isExact: false };
}

/** The distance to a point, or to the extent of a track. */
function measureResultDistanceM(origin: LatLon, result: Pick<SearchResult, 'lat' | 'lon' | 'bbox'>): number {
  if (!result.bbox) return measureDistanceM(origin, result);
  const [west, south, east, north] = result.bbox;
  return measureDistanceM(origin, {
    lat: Math.min(north, Math.max(south, origin.lat)),
    lon: Math.min(east, Math.max(west, origin.lon)),
  });
}

export function getPlateauM(scope: Scope): number {
  return scope.plateauM ?? DEFAULT_PLATEAU_M;
}

/** Zero or less. Returns null when `row` is outside the scope. */
export function scoreLocation(row: SearchResult, scope: Scope): number | null {
  const distanceM = scope.origin ? measureResultDistanceM(scope.origin, row) : 0;
  if (distanceM > (scope.radiusM ?? Infinity)) return null;
  const isInOtherState = scope.state && row.state && scope.state !== row.state;
  return (
    -Math.log(Math.hypot(distanceM / getPlateauM(scope), 1)) - (isInOtherState ? OTHER_STATE_PENALTY : 0)
  );
}

export function rankRows(rows: readonly SearchRow[], terms: readonly Term[], scope: Scope): Match[] {
  return rows.flatMap((row) => {
    const locationScore = scoreLocation(row, scope);
    const match = matchBestName(terms, row);
    if (!match || locationScore === null) return [];
    return { row, isExact: match.isExact, score: match.score + Math.log(row.prominence) + locationScore };
  });
}
