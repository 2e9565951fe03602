import type { LatLon } from '@saltbush/core/api/common';
import {
  SEARCH_GROUPS,
  type SearchGroup,
  type SearchResponse,
  type SearchResult,
} from '@saltbush/core/api/search';
import { FILTER_LABELS } from '@saltbush/core/pois/filters';
import { NEAR_RADIUS_M } from '@saltbush/core/search/name-search';
import { splitNearClause } from '@saltbush/core/search/parse-query';
import { searchWaypoints } from '@saltbush/core/search/waypoint-search';
import type { SavedWaypoint } from '../waypoints/repository';
import type { SearchOutcome } from './use-search';

const GROUP_TITLES: Record<SearchGroup, string> = {
  towns: 'Towns',
  tracks: 'Tracks',
  pois: 'Points of interest',
  places: 'Places',
};

export interface ResultSection {
  title: string;
  description?: string;
  results: SearchResult[];
}

function splitByConfirmation({ pois, filters }: SearchResponse): ResultSection[] {
  return [
    {
      title: 'Matches',
      description: filters.map((filter) => FILTER_LABELS[filter]).join(' · '),
      results: pois.filter(({ isUnconfirmed }) => !isUnconfirmed),
    },
    {
      title: 'Not confirmed',
      description: 'These might suit, but nobody has said so yet.',
      results: pois.filter(({ isUnconfirmed }) => isUnconfirmed),
    },
  ];
}

/** The traveller's own waypoints, then each group in the order of its best result. */
export function listResultSections(
  { request, response }: SearchOutcome,
  waypoints: readonly SavedWaypoint[],
  position: LatLon | null,
): ResultSection[] {
  const scope = response.near ? { origin: response.near, radiusM: NEAR_RADIUS_M } : { origin: position };
  const getBestScore = (group: SearchGroup): number => response[group][0]?.score ?? 0;
  const groups = [...SEARCH_GROUPS]
    .sort((first, second) => getBestScore(second) - getBestScore(first))
    .flatMap((group) =>
      group === 'pois' && response.filters.length > 0
        ? splitByConfirmation(response)
        : { title: GROUP_TITLES[group], results: response[group] },
    );
  const waypointResults = searchWaypoints(waypoints, splitNearClause(request.q).subjectText, scope);
  return [{ title: 'Your waypoints', results: waypointResults }, ...groups].filter(
    ({ results }) => results.length > 0,
  );
}
