import type { Position } from '@saltbush/core/api/common';
import type { Route } from '@saltbush/core/api/routing';
import { SURFACE_LABELS } from '@saltbush/core/format/labels';
import { formatDistance } from '@saltbush/core/format/units';
import { formatRouteKilometre } from '@saltbush/core/routing/plan-text';
import {
  getRoadName,
  groupSegments,
  type SegmentGroup,
  sliceGeometry,
} from '@saltbush/core/routing/segments';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../lib/theme/theme';
import { RADII } from '../../lib/theme/tokens';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { PagedRows } from './PagedRows';
import { SURFACE_COLORS } from '../tracks/SurfaceBar';

function RoadRow({ road, onPress }: { road: SegmentGroup<string>; onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  const [segment] = road.segments;
  const isAssumed = road.segments.every(({ isSurfaceInferred }) => isSurfaceInferred);
  const surfaceLabel = segment.isFerry
    ? 'Ferry'
    : `${SURFACE_LABELS[segment.surface]}${isAssumed ? ' (assumed)' : ''}`;
  return (
    <ListRow
      title={getRoadName(segment)}
      subtitle={`${surfaceLabel} · from ${formatRouteKilometre(road.routeDistanceM)}`}
      leading={
        <View
          style={[
            styles.swatch,
            { backgroundColor: colors[segment.isFerry ? 'border' : SURFACE_COLORS[segment.surface]] },
          ]}
        />
      }
      trailing={<Text variant="smallStrong">{formatDistance(road.distanceM)}</Text>}
      onPress={onPress}
    />
  );
}

export function RoadList({
  route,
  onFocus,
}: {
  route: Route;
  onFocus: (positions: Position[]) => void;
}): ReactElement | null {
  const roads = useMemo(
    () => groupSegments(route.segments, (segment) => `${segment.surface} ${getRoadName(segment)}`),
    [route],
  );
  if (roads.length === 0) return null;
  return (
    <Section title="Roads">
      <PagedRows
        items={roads}
        itemsLabel="roads"
        renderRow={(road) => (
          <RoadRow key={road.startIndex} road={road} onPress={() => onFocus(sliceGeometry(route, road))} />
        )}
      />
    </Section>
  );
}

const styles = StyleSheet.create({ swatch: { width: 6, height: 36, borderRadius: RADII.round } });
