import type { Position } from '@saltbush/core/api/common';
import type { AvoidedStretch, Route } from '@saltbush/core/api/routing';
import { SURFACE_LABELS } from '@saltbush/core/format/labels';
import { formatDistance } from '@saltbush/core/format/units';
import { createAvoidedStretch } from '@saltbush/core/routing/avoided-stretches';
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
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { PagedRows } from './PagedRows';
import { SURFACE_COLORS } from '../tracks/SurfaceBar';

function RoadRow({
  road,
  onPress,
  onAvoid,
}: {
  road: SegmentGroup<string>;
  onPress: () => void;
  onAvoid?: () => void;
}): ReactElement {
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
      accessory={
        onAvoid && (
          <IconButton
            variant="inset"
            icon="ban-outline"
            label={`Avoid this road: ${getRoadName(segment)}`}
            onPress={onAvoid}
          />
        )
      }
      onPress={onPress}
    />
  );
}

export function RoadList({
  route,
  onFocus,
  onAvoid,
}: {
  route: Route;
  onFocus: (positions: Position[]) => void;
  onAvoid?: (stretch: AvoidedStretch) => void;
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
        renderRow={(road) => {
          const { trackId } = road.segments[0];
          return (
            <RoadRow
              key={road.startIndex}
              road={road}
              onPress={() => onFocus(sliceGeometry(route, road))}
              onAvoid={
                onAvoid && trackId
                  ? () =>
                      onAvoid(
                        createAvoidedStretch(
                          trackId,
                          getRoadName(road.segments[0]),
                          sliceGeometry(route, road),
                        ),
                      )
                  : undefined
              }
            />
          );
        }}
      />
    </Section>
  );
}

const styles = StyleSheet.create({ swatch: { width: 6, height: 36, borderRadius: RADII.round } });
