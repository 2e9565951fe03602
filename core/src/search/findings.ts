import type { SearchNotice, SearchResponse, SearchResult, SearchRow } from '../api/search';

export const MAX_GROUP_SIZE = 20;

/** Scored results in any order, possibly with duplicates. */
export interface Findings {
  results: SearchResult[];
  near?: SearchResult;
  notice?: SearchNotice;
}

export interface Match {
  row: SearchRow;
  score: number;
  /** The query is one of the row's names, whole and without a typo. */
  isExact: boolean;
}

export function toResult({ row, score }: Omit<Match, 'isExact'>): SearchResult {
  const { prominence, aliases, sections, houses, ...result } = row;
  return { ...result, score };
}

/** Best first. Ties break on the id, so the order does not depend on the database. */
export function sortResults(results: readonly SearchResult[]): SearchResult[] {
  return [...results].sort(
    (first, second) => (second.score ?? 0) - (first.score ?? 0) || (first.id < second.id ? -1 : 1),
  );
}

export function createResponse({ results, near, notice }: Findings): SearchResponse {
  const response: SearchResponse = {
    tracks: [],
    places: [],
    pois: [],
    towns: [],
    near: near ?? null,
    notice: notice ?? null,
  };
  for (const result of sortResults(results)) {
    const group = response[result.group];
    if (group.length < MAX_GROUP_SIZE && !group.some(({ id }) => id === result.id)) group.push(result);
  }
  return response;
}
