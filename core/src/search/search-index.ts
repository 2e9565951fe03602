import type { LatLon } from '../api/common';
import type { SearchRow } from '../api/search';

/** The tokens from the first string, inclusive, to the second, exclusive, in byte order. */
export type TokenRange = [string, string];

export interface CandidateQuery {
  ranges: TokenRange[];
  /** Restricts the scan to these cells; null scans every cell. */
  cells: number[] | null;
  /** A row's tokens, as a JSON array, must contain one substring from each list. */
  filters: string[][];
  /** A row's tokens must contain none of these substrings. */
  exclusions?: string[];
  /**
   * Rows come in ascending order of ((Δlat × latScale)² + (Δlon × lonScale)² + 1) / weight². The weight is 1
   * unless `isWeighted`; then it is the prominence, doubled where the token equals the start of its range.
   */
  order: LatLon & { latScale: number; lonScale: number; isWeighted: boolean };
  rowLimit: number;
}

/** The candidate look-ups that PostgreSQL and SQLite each implement. All ranking happens in core. */
export interface SearchIndex {
  /** The number of tokens in each range, counting no further than `limit`. */
  countTokens: (ranges: TokenRange[], limit: number) => Promise<number[]>;
  findRows: (query: CandidateQuery) => Promise<SearchRow[]>;
}

export function createExactRange(token: string): TokenRange {
  return [token, `${token}!`];
}

export function createPrefixRange(prefix: string): TokenRange {
  return [prefix, `${prefix}~`];
}

/** For one search, whose readings of the text repeat many look-ups. */
export function cacheLookups(index: SearchIndex): SearchIndex {
  const counts = new Map<string, number>();
  const rowLists = new Map<string, Promise<SearchRow[]>>();
  return {
    async countTokens(ranges, limit) {
      // The upper bound identifies a range.
      const getKey = (range: TokenRange): string => range[1] + limit;
      const newRanges = ranges.filter((range) => !counts.has(getKey(range)));
      const newCounts = newRanges.length > 0 ? await index.countTokens(newRanges, limit) : [];
      newRanges.forEach((range, position) => counts.set(getKey(range), newCounts[position] ?? 0));
      return ranges.map((range) => counts.get(getKey(range)) ?? 0);
    },
    findRows(query) {
      const key = JSON.stringify(query);
      const rows = rowLists.get(key) ?? index.findRows(query);
      rowLists.set(key, rows);
      return rows;
    },
  };
}
