import { expandWords } from './normalize';
import { listTypoVariants } from './terms';

const MIN_INEXACT_LENGTH = 4;
const MAX_PHRASE_LENGTH = 24;
const MAX_PHRASE_WORD_COUNT = 3;

/** The search text that lists settlements by distance. */
export const NEAREST_TOWN_QUERY = 'nearest town';

const PHRASES_BY_KINDS: [kinds: string[], phrases: string[]][] = [
  [
    ['campsite'],
    ['campsite', 'camp site', 'campground', 'camp ground', 'camping ground', 'camping area', 'bush camp'],
  ],
  [
    ['campsite', 'caravan_park'],
    ['camping', 'camp', 'bush camping', 'camp spot', 'camping spot'],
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
  [
    ['repairs', 'tyres'],
    [
      'repair',
      'car repair',
      'vehicle repair',
      'mechanic',
      'tyre',
      'tire',
      'tyre repair',
      'tyre shop',
      'repairs and tyre',
    ],
  ],
  [['groceries'], ['grocery', 'groceries', 'grocery store', 'supermarket', 'general store', 'food']],
  [['gas'], ['gas', 'lpg', 'gas bottle', 'gas refill', 'gas swap']],
  [['pub'], ['pub']],
  [['police'], ['police', 'police station']],
  [
    ['clinic', 'hospital'],
    ['doctor', 'medical'],
  ],
  [['clinic'], ['clinic', 'medical centre', 'health centre', 'health clinic', 'nursing post']],
  [['pharmacy'], ['pharmacy', 'pharmacies', 'chemist']],
  [['showers'], ['shower', 'public shower', 'hot shower']],
  [
    ['visitor_centre'],
    [
      'visitor centre',
      'visitor center',
      'visitors centre',
      'visitor information',
      'information centre',
      'info centre',
      'tourist information',
    ],
  ],
  [['phone'], ['phone', 'public phone', 'payphone', 'pay phone', 'phone box', 'telephone']],
  [['boat_ramp'], ['boat ramp', 'boatramp']],
  [['airstrip'], ['airstrip', 'air strip', 'airfield', 'aerodrome', 'airport']],
  [
    ['touring_track'],
    [
      '4wd track',
      '4wd',
      '4wd trail',
      '4x4 track',
      '4x4',
      '4x4 trail',
      'four wheel drive track',
      'off road track',
      'offroad track',
    ],
  ],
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

/** A phrase for which `findCategoryKinds` returns `kinds`, or else a list that has the first of them. */
export function getCategoryPhrase(kinds: readonly string[]): string | undefined {
  const entry =
    PHRASES_BY_KINDS.find(([candidates]) => candidates.join() === kinds.join()) ??
    PHRASES_BY_KINDS.find(([candidates]) => candidates.includes(kinds[0] ?? ''));
  return entry?.[1][0];
}

/** The length of the longest category phrase that starts at `start`; 0 when none does. */
export function measureCategoryPhrase(words: readonly string[], start: number): number {
  let length = Math.min(MAX_PHRASE_WORD_COUNT, words.length - start);
  while (length > 0 && !findCategoryKinds(words.slice(start, start + length))) length--;
  return length;
}

/** The kinds of a category phrase that is unfinished or has one typo. */
export function findFuzzyCategoryKinds(words: readonly string[]): string[] | undefined {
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
  for (let length = Math.min(MAX_PHRASE_WORD_COUNT, words.length - 1); length > 0; length--) {
    const trailingKinds = findCategoryKinds(words.slice(-length));
    if (trailingKinds) return { kinds: trailingKinds, otherWords: words.slice(0, -length) };
    const leadingKinds = findCategoryKinds(words.slice(0, length));
    if (leadingKinds) return { kinds: leadingKinds, otherWords: words.slice(length) };
  }
  return null;
}
