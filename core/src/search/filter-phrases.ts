import type { PoiFilter } from '../api/pois';
import { FILTER_LABELS } from '../pois/filters';
import { measureCategoryPhrase } from './categories';

const FILTER_PATTERNS: Record<PoiFilter, string> = {
  free: 'free|no fees?',
  dogs: 'dogs?|pets?',
  toilets: 'toilets?|loos?',
  water: '(?:drinking |potable )?water',
  showers: '(?:hot )?showers?',
  caravans: 'caravans?|vans?',
  diesel: 'diesel',
  topRated: '(?:top|best|highly|well) rated|best|(?:4|four) stars?|rated 4(?: stars)?',
};
const FILLER_WORDS =
  'where|wheres|is|are|can|i|find|a|an|the|nearest|closest|that|which|with|and|for|my|our|has|have|takes?|allows?|allowing|allowed|sells?|friendly|welcome|ok';

const FILTER_MATCHERS = Object.entries(FILTER_PATTERNS).map(
  ([filter, pattern]) => [filter as PoiFilter, new RegExp(`\\b(?:${pattern})\\b`)] as const,
);
const FILTER_WORDS = Object.values(FILTER_PATTERNS).join('|');
const ANY_FILTER = new RegExp(`\\b(?:${FILTER_WORDS})\\b`);
const LEADING_MODIFIERS = new RegExp(`(?: (?:${FILTER_WORDS}|${FILLER_WORDS}))*$`);
const TRAILING_MODIFIERS = new RegExp(`^(?:(?:${FILTER_WORDS}|${FILLER_WORDS}) )*`);

export interface FilterPhrase {
  /** The query without the words that set `filters`. */
  words: string[];
  filters: PoiFilter[];
}

/**
 * Reads the filters on either side of a category: "dog friendly camps with toilets in namadgi" is "camps in
 * namadgi" with `dogs` and `toilets`. Returns null when `queryWords` set no filter.
 */
export function parseFilterPhrase(queryWords: readonly string[]): FilterPhrase | null {
  const text = queryWords.join(' ').replace(/\bfree(?=camp)/, 'free ');
  if (!ANY_FILTER.test(text)) return null;
  const words = text.split(' ');
  const spans: { start: number; end: number; phrase: string }[] = [];
  for (let start = 0; start < words.length; start++) {
    const end = start + measureCategoryPhrase(words, start);
    if (end > Math.max(start, spans.at(-1)?.end ?? 0))
      spans.push({ start, end, phrase: words.slice(start, end).join(' ') });
  }
  // "Toilets" is the category only when no other word is, as in "free toilets" but not "camps with toilets".
  const category = spans.find(({ phrase }) => `${phrase} `.replace(TRAILING_MODIFIERS, '')) ?? spans[0];
  if (!category) return null;

  const head = ['', ...words.slice(0, category.start)].join(' ');
  const tail = [...words.slice(category.end), ''].join(' ');
  const isDiesel = category.phrase.includes('diesel');
  const modifiers = `${LEADING_MODIFIERS.exec(head)} ${TRAILING_MODIFIERS.exec(tail)} ${isDiesel ? 'diesel' : ''}`;
  const filters = FILTER_MATCHERS.filter(([, matcher]) => matcher.test(modifiers)).map(([filter]) => filter);
  const remainder = `${head.replace(LEADING_MODIFIERS, '')} ${isDiesel ? 'fuel' : category.phrase} ${tail.replace(TRAILING_MODIFIERS, '')}`;
  return filters.length > 0 ? { words: remainder.trim().split(' '), filters } : null;
}

/** The inverse of `parseFilterPhrase`: "camping with dogs and water". */
export function formatFilterPhrase(category: string, filters: readonly PoiFilter[]): string {
  const labels = filters.map((filter) => FILTER_LABELS[filter].toLowerCase());
  return labels.length > 0 ? `${category} with ${labels.join(' and ')}` : category;
}
