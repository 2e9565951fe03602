import { tokenizeName } from './normalize';

/** OpenStreetMap tags a large creek as a river, and all of these as plain water. */
const NAMED_KINDS = ['creek', 'waterhole', 'rockhole', 'billabong', 'lagoon', 'dam', 'reservoir'];

export const WATER_KINDS = [
  ...NAMED_KINDS,
  'river',
  'lake',
  'salt_lake',
  'waterfall',
  'spring',
  'wetland',
  'bay',
  'beach',
  'sea',
];

/** Replaces the `kind` of a river or lake with the last word of `name`, when that word is a kind of water feature. */
export function refineWaterKind(kind: string, name: string): string {
  if (kind !== 'river' && kind !== 'lake') return kind;
  const lastWord = tokenizeName(name).at(-1) ?? '';
  return NAMED_KINDS.includes(lastWord) ? lastWord : kind;
}
