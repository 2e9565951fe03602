import type { SearchResult } from '../api/search';
import type { Findings, Match } from './findings';
import { locateHouse } from './house-position';
import { formatNameWithState } from './labels';
import { findInTowns } from './name-search';
import { expandWords, splitWords } from './normalize';
import { splitQualifiers } from './parse-query';
import type { Scope } from './ranking';
import { findByName } from './retrieval';
import type { SearchIndex } from './search-index';
import { guessTowns, splitTrailingTown, type TownSplit } from './towns';

const STREET_TYPE =
  /^(avenue|boulevard|circle|circuit|close|court|crescent|drive|esplanade|grove|highway|lane|loop|parade|place|rise|road|saint|square|street|terrace|track|way)$/;

type StreetMatch = Match & { town?: SearchResult };

/** Runs `findMatches` as typed and then with typos, and keeps the streets and tracks. */
async function findStreets(
  findMatches: (allowsTypos: boolean) => Promise<StreetMatch[]>,
): Promise<StreetMatch[]> {
  for (const allowsTypos of [false, true]) {
    const streets = (await findMatches(allowsTypos)).filter(
      ({ row }) => row.kind === 'street' || row.group === 'tracks',
    );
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

export async function searchAddress(
  index: SearchIndex,
  houseNumber: string,
  streetText: string,
  baseScope: Scope,
): Promise<Findings> {
  const { words, state, postcode } = splitQualifiers(splitWords(streetText));
  const scope = { ...baseScope, state };
  const streetWords = words.slice(0, countStreetWords(streetText, words));
  const townWords = words.slice(streetWords.length);
  const townHint = townWords.length === 0 && postcode ? [postcode] : townWords;
  const splits = await splitTrailingTown(index, words, scope);
  const namedTown = splits.find((split) => split.words.length === streetWords.length)?.towns[0];
  const findAnywhere = (name: string[]): Promise<StreetMatch[]> =>
    findStreets((allowsTypos) => findByName(index, { words: name, scope, allowsTypos }));

  // A street of the same name far from a town that the traveller named would be a wrong answer, so those attempts are skipped.
  const attempts = [
    () => findStreetsInTowns(index, splits),
    ...(namedTown
      ? []
      : [
          async () =>
            findStreetsInTowns(index, [
              { words: streetWords, towns: await guessTowns(index, townHint, scope) },
            ]),
          () => findAnywhere(words),
          ...(townWords.length > 0 ? [() => findAnywhere(streetWords)] : []),
        ]),
  ];
  for (const runAttempt of attempts) {
    const streets = await runAttempt();
    // Between streets of one name, distance decides and length does not.
    const results = streets.map(({ row, town, score }) => ({
      ...locateHouse(row, houseNumber, town),
      score: score - Math.log(row.prominence),
    }));
    if (results.length > 0) return { results };
  }
  if (!namedTown) return { results: [] };
  const message = `That street isn’t on the map in ${formatNameWithState(namedTown)}. Check the spelling, or use the town.`;
  return { results: [namedTown], notice: { code: 'street_not_found', message } };
}
