import { type PoiFilter, poiFilterSchema } from '../api/pois';
import type { SearchRow } from '../api/search';
import { measureDistanceM, METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '../geo/distance';
import { listApplicableFilters, matchFilters } from '../pois/filters';
import { getCoveredRadiusM, getFactToken, getKindToken, listCellsAround } from './index-keys';
import { getPlateauM, rankRows, type Scope, scoreLocation } from './ranking';
import {
  type Match,
  MAX_AREA_POI_COUNT,
  MAX_GROUP_SIZE,
  type ScoredResults,
  toResult,
} from './scored-results';
import {
  type CandidateQuery,
  createExactRange,
  createPrefixRange,
  type SearchIndex,
  type TokenRange,
} from './search-index';
import {
  addTypoPatterns,
  createTerms,
  listDisjointPatterns,
  listTypoProbes,
  type Pattern,
  type Term,
  toTokenRange,
} from './terms';

/** A word with this many index entries is common: it is read near the origin first, and not nationwide. */
const SCAN_LIMIT = 3_000;
const ROW_LIMIT = 80;
const CELL_RING_COUNTS = [1, 3];
/** One letter matches a tenth of a city's names, so it starts with the origin's own cell. */
const ONE_LETTER_RING_COUNTS = [0, ...CELL_RING_COUNTS];
const CATEGORY_RING_COUNTS = [2, 6];
const SUFFICIENT_ROW_COUNT = 5;
const MAX_TERM_COUNT = 12;
const MAX_TYPO_TERM_COUNT = 3;
const CORRECTABLE_WORD = /^[a-z][a-z0-9]{2,24}$/;

export interface NameQuery {
  words: readonly string[];
  scope: Scope;
  allowsTypos?: boolean;
  /** A row must also have a token that starts with one of these. */
  requiredTokens?: string[];
}

function createOrder(scope: Scope, isWeighted: boolean): CandidateQuery['order'] {
  const { lat = 0, lon = 0 } = scope.origin ?? {};
  const latScale = scope.origin ? METRES_PER_DEGREE / getPlateauM(scope) : 0;
  return { lat, lon, latScale, lonScale: latScale * Math.cos(lat * RADIANS_PER_DEGREE), isWeighted };
}

/** Counts the tokens of several pattern lists in one round trip. */
async function countPatterns(index: SearchIndex, lists: Pattern[][]): Promise<number[][]> {
  const counts = await index.countTokens(lists.flat().map(toTokenRange), SCAN_LIMIT);
  return lists.map((patterns) => counts.splice(0, patterns.length));
}

async function countTerms(index: SearchIndex, terms: Term[]): Promise<{ term: Term; tokenCount: number }[]> {
  const counts = await countPatterns(index, terms.map(listDisjointPatterns));
  return terms.map((term, termIndex) => ({
    term,
    tokenCount: Math.min(
      SCAN_LIMIT,
      (counts[termIndex] ?? []).reduce((sum, count) => sum + count, 0),
    ),
  }));
}

/** Adds the indexed words that are one edit from the unknown words, or else from the rarest ones. */
async function addTypos(index: SearchIndex, terms: Term[]): Promise<Term[]> {
  const countedTerms = (await countTerms(index, terms)).sort(
    (first, second) => first.tokenCount - second.tokenCount,
  );
  const maxTokenCount = countedTerms[0]?.tokenCount === 0 ? 0 : SCAN_LIMIT - 1;
  const correctableTerms = countedTerms
    .filter(({ term, tokenCount }) => tokenCount <= maxTokenCount && CORRECTABLE_WORD.test(term.word))
    .slice(0, MAX_TYPO_TERM_COUNT)
    .map(({ term }) => term);
  const probes = terms.map((term) =>
    correctableTerms.includes(term) ? listTypoProbes(term.word, term === terms.at(-1)) : [],
  );
  const counts = await countPatterns(index, probes);
  return terms.map((term, termIndex) =>
    addTypoPatterns(
      term,
      (probes[termIndex] ?? []).filter((_probe, probeIndex) => counts[termIndex]?.[probeIndex]),
    ),
  );
}

async function findCommonRows(
  index: SearchIndex,
  query: CandidateQuery,
  ringCounts: number[],
): Promise<SearchRow[]> {
  let rows: SearchRow[] = [];
  for (const ringCount of ringCounts) {
    rows = await index.findRows({ ...query, cells: listCellsAround(query.order, ringCount) });
    if (rows.length >= SUFFICIENT_ROW_COUNT) break;
  }
  return rows.length > 0 ? rows : index.findRows(query);
}

/** Scans the index entries of the rarest word, and tests the other words on each entry's row. */
export async function findByName(
  index: SearchIndex,
  { words, scope, allowsTypos, requiredTokens }: NameQuery,
): Promise<Match[]> {
  if (words.length === 0 || words.length > MAX_TERM_COUNT) return [];
  const terms = allowsTypos ? await addTypos(index, createTerms(words)) : createTerms(words);
  const [rarest, ...others] = (await countTerms(index, terms)).sort(
    (first, second) =>
      first.tokenCount - second.tokenCount || second.term.word.length - first.term.word.length,
  );
  if (!rarest?.tokenCount) return [];
  const filters = others.map(({ term }) =>
    listDisjointPatterns(term).map(({ text, isPrefix }) => (isPrefix ? `"${text}` : `"${text}"`)),
  );
  const query = {
    ranges: listDisjointPatterns(rarest.term).map(toTokenRange),
    cells: null,
    filters: requiredTokens ? [...filters, requiredTokens.map((token) => `"${token}`)] : filters,
    // When every row fits, leaving out the origin lets searches around different towns share one look-up.
    order: createOrder(rarest.tokenCount <= ROW_LIMIT ? { origin: null } : scope, true),
    rowLimit: ROW_LIMIT,
  };
  const ringCounts = words.join('').length === 1 ? ONE_LETTER_RING_COUNTS : CELL_RING_COUNTS;
  const rows =
    rarest.tokenCount < SCAN_LIMIT
      ? await index.findRows(query)
      : await findCommonRows(index, query, ringCounts);
  return rankRows(rows, terms, scope);
}

function createNearestQuery(ranges: TokenRange[], scope: Scope, rowLimit: number): CandidateQuery {
  return { ranges, cells: null, filters: [], order: createOrder(scope, !scope.origin), rowLimit };
}

/** The rows that have one of `tokens`, nearest first, ignoring `scope.radiusM`. */
export function findByTokens(index: SearchIndex, tokens: string[], scope: Scope): Promise<SearchRow[]> {
  return index.findRows(createNearestQuery(tokens.map(createExactRange), scope, ROW_LIMIT));
}

/** Reads the cells around the origin first, and every cell unless those provably hold the nearest rows. */
async function findNearestRows(
  index: SearchIndex,
  query: CandidateQuery,
  { origin, radiusM = Infinity, bbox }: Scope,
): Promise<SearchRow[]> {
  if (!origin) return index.findRows(query);
  for (const ringCount of CATEGORY_RING_COUNTS) {
    const rows = await index.findRows({ ...query, cells: listCellsAround(origin, ringCount) });
    const lastRow = rows[query.rowLimit - 1];
    const requiredRadiusM = Math.min(
      lastRow ? measureDistanceM(origin, lastRow) : Infinity,
      bbox ? radiusM : Infinity,
    );
    if (requiredRadiusM <= getCoveredRadiusM(origin, ringCount)) return rows;
  }
  return index.findRows(query);
}

/** The nearest rows of `query` that pass every one of `filters`. A rare fact is scanned in place of the kinds. */
async function findConfirmedRows(
  index: SearchIndex,
  query: CandidateQuery,
  filters: PoiFilter[],
  scope: Scope,
): Promise<SearchRow[]> {
  const tokens = filters.map((filter) => getFactToken(filter, true));
  const factFilters = tokens.map((token) => [`"${token}"`]);
  const factRanges = tokens.map(createExactRange);
  const counts = await index.countTokens(factRanges, SCAN_LIMIT);
  const rarestRange = factRanges[counts.indexOf(Math.min(...counts, SCAN_LIMIT - 1))];
  if (!rarestRange) return findNearestRows(index, { ...query, filters: factFilters }, scope);
  const kindFilter = query.ranges.map(([kindToken]) => `"${kindToken}`);
  return index.findRows({ ...query, ranges: [rarestRange], filters: [kindFilter, ...factFilters] });
}

/**
 * The nearest rows of `kinds` that pass the filters, and the nearest that are not known to fail them, within
 * `scope.state` if it is set. With none in range it returns the nearest few, since outback fuel can be 300 km away.
 */
export async function findByKinds(
  index: SearchIndex,
  kinds: string[],
  scope: Scope,
  baseScore: number,
): Promise<ScoredResults> {
  const applicableFilters = listApplicableFilters(kinds);
  const filters = poiFilterSchema.options.filter(
    (filter) =>
      scope.typedFilters?.includes(filter) ||
      (scope.savedFilters?.includes(filter) && applicableFilters.includes(filter)),
  );
  const ranges = kinds.map((kind) => createPrefixRange(getKindToken(kind, scope.state)));
  const query = createNearestQuery(ranges, scope, scope.bbox ? MAX_AREA_POI_COUNT : MAX_GROUP_SIZE);
  const possibleRows = await findNearestRows(
    index,
    { ...query, exclusions: filters.map((filter) => `"${getFactToken(filter, false)}"`) },
    scope,
  );
  const confirmedRows = possibleRows.every(({ facts }) => matchFilters(facts, filters))
    ? []
    : await findConfirmedRows(index, query, filters, scope);
  const rowsInRange = [...possibleRows, ...confirmedRows].filter((row) => scoreLocation(row, scope) !== null);
  const rows =
    rowsInRange.length > 0
      ? rowsInRange
      : [possibleRows, confirmedRows].flatMap((list) => list.slice(0, SUFFICIENT_ROW_COUNT));
  const results = rows.map((row) =>
    toResult({ row, score: baseScore + (scoreLocation(row, { origin: scope.origin }) ?? 0) }),
  );
  return { results, kinds, filters };
}
