import { tokenizeName } from '@saltbush/core/search/normalize';
import type { MappedRoad } from './repository';

const NAME_TAGS = ['alt_name', 'official_name', 'old_name'];
const ROAD_TYPES = new Set(['road', 'highway', 'track', 'street', 'drive', 'way', 'trail', 'lane', 'the']);

/** `unknown` when either side has no name, or when the names differ only in the type of road. */
export type NameMatch = 'same' | 'unknown' | 'different';
export type NameComparer = (road: MappedRoad) => NameMatch;

/** Spacing and plurals are ignored, as in "Go Tack" and "Gotack", or "Camerons Corner" and "Cameron Corner". */
function listNameKeys(names: readonly (string | null | undefined)[]): { full: string; base: string }[] {
  return names
    .flatMap((name) => name?.split(/[/;]/) ?? [])
    .map((name) => tokenizeName(name).map((word) => word.replace(/s$|(?<=development)al$/, '')))
    .filter((words) => words.length > 0)
    .map((words) => ({ full: words.join(''), base: words.filter((word) => !ROAD_TYPES.has(word)).join('') }));
}

/** `eventName` may list several roads, separated by slashes. */
export function createNameComparer(eventName: string | null): NameComparer {
  const eventKeys = listNameKeys([eventName]);
  const agreements = new Map<number, NameMatch>();
  function compareNames({ name, tags }: MappedRoad): NameMatch {
    const roadKeys = listNameKeys([name, ...NAME_TAGS.map((key) => tags[key])]);
    const sharesKey = (form: 'full' | 'base'): boolean =>
      roadKeys.some((roadKey) => eventKeys.some((eventKey) => eventKey[form] === roadKey[form]));
    if (sharesKey('full')) return 'same';
    return !name || eventKeys.length === 0 || sharesKey('base') ? 'unknown' : 'different';
  }
  return (road) => {
    if (!agreements.has(road.wayId)) agreements.set(road.wayId, compareNames(road));
    return agreements.get(road.wayId)!;
  };
}
