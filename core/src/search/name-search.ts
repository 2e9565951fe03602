import type { SearchResult } from '../api/search';
import { findCategoryKinds, findFuzzyCategoryKinds, splitCategory } from './categories';
import { parseFilterPhrase } from './filter-phrases';
import { getKindToken } from './index-keys';
import { splitQualifiers } from './parse-query';
import type { Scope } from './ranking';
import { findByKinds, findByName, type NameQuery } from './retrieval';
import { type Match, type ScoredResults, sortResults, toResult } from './scored-results';
import { createExactRange, type SearchIndex } from './search-index';
import { findTownsNamed, findFuzzyTowns, splitTrailingTown, type TownSplit } from './towns';

export const NEAR_RADIUS_M = 100_000;
const TOWN_SCOPE = { radiusM: 25_000, plateauM: 1_000 };
const CITY_SCOPE = { radiusM: 60_000, plateauM: 3_000 };
/** How much a town's own rank counts when same-named towns each hold a match. */
const TOWN_SCORE_WEIGHT = 0.5;
/** With fewer matches than this and none exact, the query may be misspelt. */
const SUFFICIENT_MATCH_COUNT = 10;
const MIN_TYPO_QUERY_LENGTH = 4;
const MAX_RESPACED_WORD_COUNT = 4;
const RESPACING_PENALTY = 1;
/** An exact category outranks every name; the others compete with names. */
const CATEGORY_SCORES = { exact: 20, inPlace: 5, guessed: 2 };

const hasExactMatch = (matches: readonly Match[]): boolean => matches.some((match) => match.isExact);

/** Matches `words` in and around each of `towns`. */
export async function findInTowns(
  index: SearchIndex,
  { words, towns }: TownSplit,
  allowsTypos: boolean,
): Promise<(Match & { town: SearchResult })[]> {
  const townMatches = [];
  // In sequence, so that each town reuses the counts cached for the first.
  for (const town of towns) {
    const scope = { origin: town, ...(town.kind === 'city' ? CITY_SCOPE : TOWN_SCOPE) };
    const townPenalty = ((towns[0]?.score ?? 0) - (town.score ?? 0)) * TOWN_SCORE_WEIGHT;
    const matches = await findByName(index, { words, scope, allowsTypos });
    townMatches.push(...matches.map((match) => ({ ...match, town, score: match.score - townPenalty })));
  }
  return townMatches;
}

/** Retries with one space removed ("birds ville") or added ("cooberpedy"), where that gives indexed words. */
async function findRespaced(index: SearchIndex, { words, scope }: NameQuery): Promise<Match[]> {
  if (words.length > MAX_RESPACED_WORD_COUNT) return [];
  const edits = words.flatMap((word, start) => [
    ...(start + 1 < words.length ? [{ start, end: start + 2, parts: [word + words[start + 1]] }] : []),
    ...[...word].slice(3).map((_letter, offset) => ({
      start,
      end: start + 1,
      parts: [word.slice(0, offset + 1), word.slice(offset + 1)],
    })),
  ]);
  const counts = await index.countTokens(
    edits.flatMap(({ parts }) => parts.map(createExactRange)),
    1,
  );
  const indexedEdits = edits.filter(({ parts }) => counts.splice(0, parts.length).every(Boolean));
  const matchLists = await Promise.all(
    indexedEdits
      .slice(0, 2)
      .map(({ start, end, parts }) =>
        findByName(index, { words: [...words.slice(0, start), ...parts, ...words.slice(end)], scope }),
      ),
  );
  return matchLists.flat().map((match) => ({ ...match, score: match.score - RESPACING_PENALTY }));
}

/** Reads the words as a whole name; failing an exact match, as a name with a state, a category or a town. */
async function findInterpretations(index: SearchIndex, query: NameQuery): Promise<Match[]> {
  const { allowsTypos = false } = query;
  const { words, state } = splitQualifiers(query.words);
  const scope = { ...query.scope, state };
  const [matches, townSplits] = await Promise.all([
    findByName(index, query),
    splitTrailingTown(index, words, scope),
  ]);
  if (hasExactMatch(matches)) return matches;
  if (words.length < query.words.length)
    matches.push(...(await findByName(index, { words, scope, allowsTypos })));
  if (hasExactMatch(matches)) return matches;

  const category = splitCategory(words);
  if (category) {
    const requiredTokens = category.kinds.map((kind) => getKindToken(kind));
    matches.push(
      ...(await findByName(index, { words: category.otherWords, scope, allowsTypos, requiredTokens })),
    );
  }
  for (const split of townSplits) matches.push(...(await findInTowns(index, split, allowsTypos)));
  return matches;
}

/** The national park named `words`, with or without "national park". */
async function findNationalPark(
  index: SearchIndex,
  words: readonly string[],
  scope: Scope,
): Promise<SearchResult | undefined> {
  const matches = await findByName(index, {
    words: words.includes('national') ? words : [...words, 'national', 'park'],
    scope,
    requiredTokens: [getKindToken('national_park')],
  });
  return sortResults(matches.filter((match) => match.isExact).map(toResult))[0];
}

/** "cooma fuel", "fuel in cooma", "fuel 2630", "fuel nsw" and, with `allowsParks`, "camping in namadgi". */
async function findCategoryInPlace(
  index: SearchIndex,
  query: NameQuery,
  allowsParks = false,
): Promise<ScoredResults | null> {
  const { words, state, postcode } = splitQualifiers(query.words);
  const scope = { ...query.scope, state };
  const kinds = findCategoryKinds(words.at(-1) === 'in' ? words.slice(0, -1) : words);
  if (kinds && !postcode) return findByKinds(index, kinds, scope, CATEGORY_SCORES.exact);
  const category = splitCategory(postcode && kinds ? [...words, postcode] : words);
  if (!category) return null;
  const [town] = query.allowsTypos
    ? await findFuzzyTowns(index, category.otherWords, scope)
    : (await findTownsNamed(index, [category.otherWords], scope)).flat();
  const origin = town ?? (allowsParks && (await findNationalPark(index, category.otherWords, scope)));
  const townScope = origin && { ...query.scope, origin, radiusM: NEAR_RADIUS_M };
  return townScope ? findByKinds(index, category.kinds, townScope, CATEGORY_SCORES.inPlace) : null;
}

/** "free camps", "dog friendly camping in namadgi". Returns null when `words` are not a filtered category. */
async function findFilteredCategory(
  index: SearchIndex,
  { words, scope }: NameQuery,
): Promise<ScoredResults | null> {
  const phrase = parseFilterPhrase(words);
  if (!phrase) return null;
  const query = { words: phrase.words, scope: { ...scope, typedFilters: phrase.filters } };
  const category = await findCategoryInPlace(index, query, true);
  if (!category) return null;
  // "Dog Camp" can be a name. "Free Camp" is the name of many camps, so it is treated only as a category.
  const names = phrase.filters.includes('free') ? [] : await findByName(index, { words, scope });
  const namedResults = names
    .filter((match) => match.isExact)
    .map((match) => toResult({ ...match, score: CATEGORY_SCORES.exact + match.score }));
  return { ...category, results: [...category.results, ...namedResults] };
}

/** Searches names and categories. Spelling is corrected only when the words as typed have few matches. */
export async function searchNames(
  index: SearchIndex,
  words: readonly string[],
  scope: Scope,
): Promise<ScoredResults> {
  const query = { words, scope };
  const filteredCategory = await findFilteredCategory(index, query);
  if (filteredCategory) return filteredCategory;
  const kinds = findCategoryKinds(words);
  if (kinds) {
    const otherMatches = (await findByName(index, query)).filter(({ row }) => row.group !== 'pois');
    const category = await findByKinds(index, kinds, scope, CATEGORY_SCORES.exact);
    return { ...category, results: [...category.results, ...otherMatches.map(toResult)] };
  }

  const matches = await findInterpretations(index, query);
  // The saved filters never exclude a place whose whole name matches the query.
  const categoryQuery = hasExactMatch(matches) ? { words, scope: { ...scope, savedFilters: [] } } : query;
  let category = await findCategoryInPlace(index, categoryQuery, !hasExactMatch(matches));
  const results = [...matches.map(toResult), ...(category?.results ?? [])];
  const fuzzyKinds = findFuzzyCategoryKinds(words);
  if (fuzzyKinds) {
    const fuzzyScope = { ...scope, savedFilters: [] };
    results.push(...(await findByKinds(index, fuzzyKinds, fuzzyScope, CATEGORY_SCORES.guessed)).results);
  }
  // Several words rarely match by accident, as the start of one misspelt word can.
  const sufficientCount =
    words.length > 1 && matches.some((match) => !('town' in match)) ? 1 : SUFFICIENT_MATCH_COUNT;
  const isSufficient =
    hasExactMatch(matches) || Boolean(category?.results.length) || matches.length >= sufficientCount;
  if (isSufficient || words.join('').length < MIN_TYPO_QUERY_LENGTH) return { ...category, results };

  const typoQuery = { ...query, allowsTypos: true };
  if (results.length === 0) {
    category = await findCategoryInPlace(index, typoQuery);
    results.push(...(category?.results ?? []));
  }
  const corrections = await Promise.all([findInterpretations(index, typoQuery), findRespaced(index, query)]);
  return { ...category, results: results.concat(corrections.flat().map(toResult)) };
}
