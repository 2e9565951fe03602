import type { Bbox } from '../api/common';
import type { PoiFilter } from '../api/pois';
import type { SearchGroup, SearchNotice, SearchResponse, SearchResult, SearchRow } from '../api/search';
import { containsPoint } from '../geo/bbox';
import { matchFilters } from '../pois/filters';

export const MAX_GROUP_SIZE = 20;
export const MAX_AREA_POI_COUNT = 200;
/** The share of `pois` that confirmed matches leave to unconfirmed ones. */
const UNCONFIRMED_FRACTION = 0.25;

/** Scored results in any order, possibly with duplicates. */
export interface ScoredResults {
  results: SearchResult[];
  near?: SearchResult;
  notice?: SearchNotice;
  kinds?: string[];
  filters?: PoiFilter[];
}

export interface Match {
  row: SearchRow;
  score: number;
  /** The query is one of the row's names, whole and without a typo. */
  isExact: boolean;
}

export function toResult({ row, score }: Omit<Match, 'isExact'>): SearchResult {
  const { prominence, aliases, sections, houses, mappedRow, ...result } = row;
  return { ...result, score };
}

/** Best first. Ties break on the id, so the order does not depend on the database. */
export function sortResults(results: readonly SearchResult[]): SearchResult[] {
  return [...results].sort(
    (first, second) => (second.score ?? 0) - (first.score ?? 0) || (first.id < second.id ? -1 : 1),
  );
}

/** The confirmed matches, then the unconfirmed ones. `pois` must be sorted. */
function selectPois(pois: SearchResult[], filters: PoiFilter[], bbox: Bbox | undefined): SearchResult[] {
  const limit = bbox ? MAX_AREA_POI_COUNT : MAX_GROUP_SIZE;
  const candidates = bbox ? pois.filter((poi) => containsPoint(bbox, poi)) : pois;
  const unconfirmed = candidates
    .filter(({ facts }) => matchFilters(facts, filters) === undefined)
    .map((poi) => ({ ...poi, isUnconfirmed: true }));
  const confirmed = candidates
    .filter(({ facts }) => matchFilters(facts, filters))
    .slice(0, limit - Math.min(unconfirmed.length, limit * UNCONFIRMED_FRACTION));
  return [...confirmed, ...unconfirmed].slice(0, limit);
}

export function createResponse(
  { results, near, notice, kinds = [], filters = [] }: ScoredResults,
  bbox?: Bbox,
): SearchResponse {
  const groups: Record<SearchGroup, SearchResult[]> = { tracks: [], places: [], pois: [], towns: [] };
  const seenKeys = new Set<string>();
  for (const result of sortResults(results)) {
    const key = result.group + result.id;
    const group = groups[result.group];
    if (!seenKeys.has(key) && (group.length < MAX_GROUP_SIZE || result.group === 'pois')) group.push(result);
    seenKeys.add(key);
  }
  const pois = selectPois(groups.pois, filters, bbox);
  return { ...groups, pois, near: near ?? null, notice: notice ?? null, kinds, filters };
}
