import { expandWords } from './normalize';
import { listTypoVariants } from './terms';

const MIN_INEXACT_LENGTH = 4;
const MAX_PHRASE_LENGTH = 24;

/** The search text that lists settlements by distance. */
export const NEAREST_TOWN_QUERY = 'nearest town';

const PHRASES_BY_KINDS: [kinds: string[], phrases: string[]][] = [
  [
    ['campsite'],
    ['campsite', 'camp site', 'campground', 'camp ground', 'camping ground', 'camping area', 'bush camp'],
  ],
  [
    ['campsite', 'caravan_park'],
    ['camp', 'camping', 'free camp', 'free camping', 'bush camping'],
  ],
  [['caravan_park'], ['caravan park', 'caravan', 'van park', 'holiday park', 'tourist park']],
  [['dump_point'], ['dump point', 'dump station', 'dump']],
  [
    ['fuel'],
    ['fuel', 'petrol', 'diesel', 'servo', 'service station', 'petrol station', 'fuel station', 'gas station'],
  ],
  [['water'], ['water', 'drinking water', 'potable water', 'water point', 'water tap']],
  [['lookout'], ['lookout', 'look out', 'viewpoint']],
  [['national_park'], ['national park']],
  [['toilets'], ['toilet', 'public toilet', 'loo', 'dunny']],
  [['rest_area'], ['rest area', 'rest stop']],
  [['picnic_site'], ['picnic', 'picnic area', 'picnic site']],
  [['hut'], ['hut']],
  [['hospital'], ['hospital']],
  [['town'], [NEAREST_TOWN_QUERY, 'closest town']],
];
const KINDS_BY_PHRASE = new Map(
  PHRASES_BY_KINDS.flatMap(([kinds, phrases]) =>
    phrases.flatMap((phrase): [string, string[]][] => [
      [phrase, kinds],
      [`${phrase}s`, kinds],
    ]),
  ),
);

/** The row kinds that `words` name, as "servo" names `fuel`. */
export function findCategoryKinds(words: readonly string[]): string[] | undefined {
  const phrase = expandWords(words).join(' ');
  return KINDS_BY_PHRASE.get(phrase) ?? KINDS_BY_PHRASE.get(phrase.replace(/^(nearest|closest) /, ''));
}

/** The kinds of a category phrase that is unfinished or has one typo. */
export function guessCategoryKinds(words: readonly string[]): string[] | undefined {
  const text = words.join(' ');
  if (text.length < MIN_INEXACT_LENGTH || text.length > MAX_PHRASE_LENGTH) return undefined;
  const phrase =
    [...KINDS_BY_PHRASE.keys()].find((candidate) => candidate.startsWith(text)) ??
    listTypoVariants(text).find((variant) => KINDS_BY_PHRASE.has(variant));
  return KINDS_BY_PHRASE.get(phrase ?? '');
}

/** Splits "fuel in cooma" at its preposition, and "cooma fuel" at the longest category phrase. */
export function splitCategory(words: readonly string[]): { kinds: string[]; otherWords: string[] } | null {
  const prepositionIndex = words.slice(0, -1).findIndex((word) => word === 'in' || word === 'at');
  const subjectKinds = prepositionIndex > 0 && findCategoryKinds(words.slice(0, prepositionIndex));
  if (subjectKinds) return { kinds: subjectKinds, otherWords: words.slice(prepositionIndex + 1) };
  for (let length = Math.min(3, words.length - 1); length > 0; length--) {
    const trailingKinds = findCategoryKinds(words.slice(-length));
    if (trailingKinds) return { kinds: trailingKinds, otherWords: words.slice(0, -length) };
    const leadingKinds = findCategoryKinds(words.slice(0, length));
    if (leadingKinds) return { kinds: leadingKinds, otherWords: words.slice(length) };
  }
  return null;
}
