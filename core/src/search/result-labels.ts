import type { SearchResult } from '../api/search';
import { WORDS_LABEL } from '../format/coordinates';
import { formatDistance } from '../format/units';
import { getPoiKindLabel } from '../pois/kinds';
import { formatDifficulty } from '../tracks/track-labels';

const KIND_LABELS: Record<string, string> = {
  sealed: 'Sealed road',
  unsealed: 'Unsealed road',
  '4wd': '4WD track',
  village: 'Town',
  hamlet: 'Settlement',
  words: WORDS_LABEL,
};

/** "Salt lake" for the kind `salt_lake`. */
export function getKindLabel({ kind, category }: Pick<SearchResult, 'kind' | 'category'>): string {
  if (category) return getPoiKindLabel(kind);
  return KIND_LABELS[kind] ?? kind.charAt(0).toUpperCase() + kind.slice(1).replace(/_/g, ' ');
}

/** "Hawker, SA" */
export function formatNameWithState({ name, state }: Pick<SearchResult, 'name' | 'state'>): string {
  return state ? `${name}, ${state}` : name;
}

/** "Campsite · Hawker, SA": distinguishes results of the same name. */
export function describeResult(result: SearchResult): string {
  const { group, lengthM, town, state, isApproximate, difficulty } = result;
  const kindLabel = isApproximate ? 'Approximate' : getKindLabel(result);
  const summary = group === 'tracks' && lengthM ? `${kindLabel}, ${formatDistance(lengthM)}` : kindLabel;
  // An unnamed POI is already titled with its kind.
  return [
    summary,
    difficulty !== undefined && formatDifficulty(difficulty),
    [town, state].filter(Boolean).join(', '),
  ]
    .filter((part) => part && part !== result.name)
    .join(' · ');
}
