import type { SearchResult } from '../api/search';
import { sortResults, toResult } from './scored-results';
import { computeIndexKeys, getTownToken } from './index-keys';
import { splitQualifiers } from './parse-query';
import { type Scope, scoreLocation } from './ranking';
import { findByName, findByTokens } from './retrieval';
import type { SearchIndex } from './search-index';

const MAX_TOWN_WORD_COUNT = 4;
const MAX_SAME_NAME_COUNT = 4;
const ANY_TOWN_TOKEN = getTownToken([]);

/** A query read as a name followed by a town. `towns` share that town's name, likeliest first. */
export interface TownSplit {
  words: string[];
  towns: SearchResult[];
}

/** For each list of words, the towns with exactly that name, likeliest first. */
export async function findTownsNamed(
  index: SearchIndex,
  names: (readonly string[])[],
  scope: Scope,
): Promise<SearchResult[][]> {
  if (names.length === 0) return [];
  const tokens = names.map(getTownToken);
  const rows = await findByTokens(index, tokens, scope);
  return tokens.map((token) => {
    const towns = rows
      .filter((row) => computeIndexKeys(row).tokens.includes(token))
      .flatMap((row) => {
        const locationScore = scoreLocation(row, scope);
        return locationScore === null
          ? []
          : toResult({ row, score: Math.log(row.prominence) + locationScore });
      });
    return sortResults(towns).slice(0, MAX_SAME_NAME_COUNT);
  });
}

/** Every way to read the end of `words` as a town, longest town name first. */
export async function splitTrailingTown(
  index: SearchIndex,
  words: readonly string[],
  scope: Scope,
): Promise<TownSplit[]> {
  const startIndexes = [...words.keys()].slice(1).slice(-MAX_TOWN_WORD_COUNT);
  const townLists = await findTownsNamed(
    index,
    startIndexes.map((start) => words.slice(start)),
    scope,
  );
  return startIndexes
    .map((start, listIndex) => ({
      words: words.slice(0, start > 1 && words[start - 1] === 'in' ? start - 1 : start),
      towns: townLists[listIndex] ?? [],
    }))
    .filter(({ towns }) => towns.length > 0);
}

/** The towns named by the longest proper prefix of `words` that names any. */
export async function findLeadingTowns(
  index: SearchIndex,
  words: readonly string[],
  scope: Scope,
): Promise<SearchResult[]> {
  const names = [...words.keys()].slice(1, MAX_TOWN_WORD_COUNT + 1).map((end) => words.slice(0, end));
  return (await findTownsNamed(index, names, scope)).findLast((towns) => towns.length > 0) ?? [];
}

/** Towns whose name starts with `words` or is one typo from them, likeliest first. */
export async function findFuzzyTowns(
  index: SearchIndex,
  words: readonly string[],
  scope: Scope,
): Promise<SearchResult[]> {
  const matches = await findByName(index, {
    words,
    scope,
    allowsTypos: true,
    requiredTokens: [ANY_TOWN_TOKEN],
  });
  return sortResults(matches.map(toResult)).slice(0, MAX_SAME_NAME_COUNT);
}

/** What "near …" refers to: a town of that name, else a landmark of that name, else the closest spelling. */
export async function resolveNearPlace(
  index: SearchIndex,
  allWords: string[],
  baseScope: Scope,
): Promise<SearchResult | undefined> {
  const { words, state } = splitQualifiers(allWords);
  const scope = { ...baseScope, state };
  // "Mount Victoria" ends in the name of a state.
  const [town] = (await findTownsNamed(index, [allWords, words], scope)).flat();
  if (town) return town;
  const landmarks = (await findByName(index, { words, scope })).filter(({ row }) => row.kind !== 'street');
  return (
    sortResults(landmarks.filter((match) => match.isExact).map(toResult))[0] ??
    sortResults([...(await findFuzzyTowns(index, words, scope)), ...landmarks.map(toResult)])[0]
  );
}
