import { type SearchResult, searchResultSchema } from '@saltbush/core/api/search';
import { z } from 'zod';
import type { Setting } from '../settings/settings';
import { useSetting } from '../settings/use-setting';

const MAX_RECENT_COUNT = 8;
const RECENT_RESULTS_SETTING: Setting<SearchResult[]> = {
  key: 'recentSearchResults',
  scope: 'account',
  schema: z.array(searchResultSchema),
  defaultValue: [],
};

interface RecentResults {
  recentResults: SearchResult[];
  isLoaded: boolean;
  addRecentResult: (result: SearchResult) => void;
  clearRecentResults: () => void;
}

export function useRecentResults(): RecentResults {
  const { value, isLoaded, updateValue } = useSetting(RECENT_RESULTS_SETTING);
  return {
    recentResults: value,
    isLoaded,
    addRecentResult(result) {
      // A stored copy would be stale after the waypoint is renamed or deleted.
      if (result.kind === 'waypoint') return;
      updateValue((results) =>
        [result, ...results.filter(({ id }) => id !== result.id)].slice(0, MAX_RECENT_COUNT),
      );
    },
    clearRecentResults: () => updateValue(() => []),
  };
}
