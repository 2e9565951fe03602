import type { LatLon } from '@saltbush/core/api/common';
import type { SearchResult } from '@saltbush/core/api/search';
import { MAX_GROUP_SIZE } from '@saltbush/core/search/scored-results';
import { toWaypointResult } from '@saltbush/core/search/waypoint-search';
import type { ReactElement } from 'react';
import { ResultGroup } from '../../components/search/ResultGroup';
import type { MenuAction } from '../../components/ui/ActionMenu';
import { RowGroup } from '../../components/ui/Card';
import { ListRow, type ListRowProps } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { useRecentResults } from '../../lib/search/use-recent-results';
import type { SavedWaypoint } from '../../lib/waypoints/repository';

const SEARCH_HINTS: ListRowProps[] = [
  {
    icon: { material: 'road-variant' },
    title: 'Tracks, places and towns',
    subtitle: '“Oodnadatta Track”, “fuel near Cooma”',
  },
  {
    icon: { material: 'tent' },
    title: 'Camps that suit you',
    subtitle: '“free dog friendly camp”, “camping with showers”',
  },
  { icon: 'home', title: 'Street addresses', subtitle: 'Number, street and suburb' },
  {
    icon: { material: 'crosshairs-gps' },
    title: 'Coordinates or Saltbush words',
    subtitle: '“-25.9, 139.35”, “55H 693000 6093000”, “lantern.quick.bulb”',
  },
];

interface Props {
  shortcuts: readonly MenuAction[];
  waypoints: readonly SavedWaypoint[];
  position: LatLon | null;
  onSelect: (result: SearchResult) => void;
}

/** What search shows before anything is typed. */
export function SearchSuggestions({ shortcuts, waypoints, position, onSelect }: Props): ReactElement {
  const { recentResults, isLoaded, clearRecentResults } = useRecentResults();
  return (
    <>
      {shortcuts.length > 0 && (
        <RowGroup>
          {shortcuts.map((shortcut) => (
            <ListRow key={shortcut.title} {...shortcut} />
          ))}
        </RowGroup>
      )}
      {recentResults.length > 0 && (
        <ResultGroup
          title="Recent"
          results={recentResults}
          origin={position}
          action={{
            label: 'Clear',
            accessibilityLabel: 'Clear recent searches',
            onPress: clearRecentResults,
          }}
          onSelect={onSelect}
        />
      )}
      {waypoints.length > 0 && (
        <ResultGroup
          title="Latest waypoints"
          results={waypoints.slice(0, MAX_GROUP_SIZE).map(toWaypointResult)}
          origin={position}
          previewCount={3}
          onSelect={onSelect}
        />
      )}
      {isLoaded && recentResults.length === 0 && (
        <Section title="What you can find">
          <RowGroup>
            {SEARCH_HINTS.map((hint) => (
              <ListRow key={hint.title} tone="neutral" {...hint} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
