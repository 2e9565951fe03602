import type { SearchResult } from '../api/search';
import type { ScoredResults, Match } from './scored-results';
import { locateHouse } from './house-position';
import { formatNameWithState } from './result-labels';
import { findInTowns } from './name-search';
import { expandWords, splitWords } from './normalize';
import { splitQualifiers } from './parse-query';
import type { Scope } from './ranking';
import { findByName } from './retrieval';
import type { SearchIndex } from './search-index';
import { findLeadingTowns, findFuzzyTowns, splitTrailingTown, type TownSplit } from './towns';

const STREET_TYPE =
  /^(avenue|boulevard|circle|circuit|close|court|crescent|drive|esplanade|grove|highway|lane|loop|parade|place|rise|road|saint|square|street|terrace|track|way)$/;

type StreetMatch = Match & { town?: SearchResult };

const isRoad = ({ row }: Match): boolean => row.kind === 'street' || row.group === 'tracks';

/** Runs `findMatches` as typed and then with typos, and keeps the streets and tracks. */
async function findStreets(
  findMatches: (allowsTypos: boolean) => Promise<StreetMatch[]>,
): Promise<StreetMatch[]> {
  for (const allowsTypos of [false, true]) {
    const streets = (await findMatches(allowsTypos)).filter(isRoad);
    const exactStreets = streets.filter((street) => street.isExact);
    if (streets.length > 0) return exactStreets.length > 0 ? exactStreets : streets;
  }
  return [];
}

function findStreetsInTowns(index: SearchIndex, splits: TownSplit[]): Promise<StreetMatch[]> {
  return findStreets(async (allowsTypos) =>
    (await Promise.all(splits.map((split) => findInTowns(index, split, allowsTypos)))).flat(),
  );
}

/** The street ends at the first comma, or else at its type. */
function countStreetWords(streetText: string, words: readonly string[]): number {
  const commaIndex = splitWords(streetText.split(',')[0] ?? '').length;
  if (commaIndex > 0 && commaIndex < words.length) return commaIndex;
  return (
    expandWords(words).findIndex((word, index) => index > 0 && STREET_TYPE.test(word)) + 1 || words.length
  );
}

function locateHouses(streets: StreetMatch[], houseNumber: string): SearchResult[] {
  // Streets of the same name are ranked by distance, not by length.
  return streets.map(({ row, town, score }) => ({
    ...locateHouse(row, houseNumber, town),
    score: score - Math.log(row.prominence),
  }));
}

export async function searchAddress(
  index: SearchIndex,
  houseNumber: string,
  streetText: string,
  baseScope: Scope,
): Promise<ScoredResults> {
  const { words, state, postcode } = splitQualifiers(splitWords(streetText));
  const scope = { ...baseScope, state };
  const streetWords = words.slice(0, countStreetWords(streetText, words));
  const townWords = words.slice(streetWords.length);
  const findStreetsNationwide = (name: string[]): Promise<StreetMatch[]> =>
    findStreets((allowsTypos) => findByName(index, { words: name, scope, allowsTypos }));

  const splits = await splitTrailingTown(index, words, scope);
  let streets = await findStreetsInTowns(index, splits);
  const towns = splits.find((split) => split.words.length === streetWords.length)?.towns ?? [];
  const [namedTown] = towns;
  if (streets.length === 0 && namedTown) {
    // The typed street type may be wrong. A street of that name in another town would be a false match.
    const similarStreets = await findInTowns(index, { words: streetWords.slice(0, -1), towns }, false);
    const message = `That street isn’t on the map in ${formatNameWithState(namedTown)}. Check the spelling, or use the town.`;
    return {
      results: [namedTown, ...locateHouses(similarStreets.filter(isRoad), houseNumber)],
      notice: { code: 'street_not_found', message },
    };
  }
  if (streets.length === 0) {
    const fuzzyTowns = await findFuzzyTowns(
      index,
      townWords.length === 0 && postcode ? [postcode] : townWords,
      scope,
    );
    streets = await findStreetsInTowns(index, [{ words: streetWords, towns: fuzzyTowns }]);
  }
  if (streets.length === 0) {
    // In "Ainslie, Canberra" a city follows the suburb.
    const leadingTowns = await findLeadingTowns(index, townWords, scope);
    streets = await findStreetsInTowns(index, [{ words: streetWords, towns: leadingTowns }]);
  }
  if (streets.length === 0) streets = await findStreetsNationwide(words);
  if (streets.length > 0 || townWords.length === 0) return { results: locateHouses(streets, houseNumber) };

  const message = 'That street wasn’t found in the suburb you typed. Check the suburb on each result.';
  return {
    results: locateHouses(await findStreetsNationwide(streetWords), houseNumber),
    notice: { code: 'street_not_found', message },
  };
}
