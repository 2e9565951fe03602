import type { SearchResult } from '../api/search';
import type { Waypoint } from '../api/waypoints';
import { MAX_GROUP_SIZE, sortResults } from './scored-results';
import { splitWords } from './normalize';
import { matchName, type Scope, scoreLocation } from './ranking';
import { addTypoPatterns, createTerms, listTypoProbes } from './terms';

const NOTE_PENALTY = 3;
const MIN_TYPO_WORD_LENGTH = 4;

type SearchableWaypoint = Pick<Waypoint, 'id' | 'name' | 'note' | 'lat' | 'lon' | 'threeWords'>;

export function toWaypointResult({ id, name, lat, lon }: SearchableWaypoint): SearchResult {
  return { id, name, lat, lon, group: 'places', kind: 'waypoint' };
}

/** Matches names, notes and three-word addresses in memory, with the rules that rank the map's names. */
export function searchWaypoints(
  waypoints: readonly SearchableWaypoint[],
  text: string,
  scope: Scope,
): SearchResult[] {
  const nameWords = new Set(waypoints.flatMap(({ name }) => splitWords(name)));
  const terms = createTerms(splitWords(text)).map((term) =>
    term.word.length < MIN_TYPO_WORD_LENGTH
      ? term
      : addTypoPatterns(
          term,
          listTypoProbes(term.word, false).filter((probe) => nameWords.has(probe.text)),
        ),
  );
  if (terms.length === 0) return [];
  const results = waypoints.flatMap((waypoint) => {
    const { name, note, threeWords } = waypoint;
    const nameMatch = matchName(terms, name);
    const match = nameMatch ?? matchName(terms, `${name} ${threeWords ?? ''} ${note}`);
    const result = toWaypointResult(waypoint);
    const locationScore = scoreLocation(result, scope);
    return match && locationScore !== null
      ? { ...result, score: match.score + locationScore - (nameMatch ? 0 : NOTE_PENALTY) }
      : [];
  });
  return sortResults(results).slice(0, MAX_GROUP_SIZE);
}
