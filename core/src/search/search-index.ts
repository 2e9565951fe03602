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
  /**
   * Rows come in ascending order of ((Δlat × latScale)² + (Δlon × lonScale)² + 1) / weight². The weight is 1
   * unless `isWeighted`; then it is the prominence, doubled where the token equals the start of its range.
   */
  order: LatLon & { latScale: number; lonScale: number; isWeighted: boolean };
  /** How many tokens, best first, are tested against `filters`. */
  scanLimit: number;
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
