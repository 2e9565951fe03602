import { type Surface, surfaceSchema } from '@saltbush/core/api/enums';
import type { RouteSegment } from '@saltbush/core/api/routing';
import { SURFACE_LABELS } from '@saltbush/core/format/labels';
import { formatDistance } from '@saltbush/core/format/units';
import { groupSegments, sumDistanceM } from '@saltbush/core/routing/segments';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../lib/theme/colors';
import { useTheme } from '../../lib/theme/theme';
import { RADII, SPACING } from '../../lib/theme/tokens';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

export const SURFACE_COLORS: Record<Surface, ColorName> = {
  sealed: 'surfaceSealed',
  unsealed: 'surfaceUnsealed',
  '4wd': 'surfaceFourWheelDrive',
};

/** The route's surfaces in travel order, with the total of each. Ferry crossings are left out. */
export function SurfaceBar({ segments }: { segments: readonly RouteSegment[] }): ReactElement | null {
  const { colors } = useTheme();
  const roadSegments = segments.filter((segment) => !segment.isFerry);
  if (roadSegments.length === 0) return null;
  return (
    <Column gap="sm">
      <Row aria-hidden align="stretch" style={styles.bar}>
        {groupSegments(roadSegments, (segment) => segment.surface).map(({ key, startIndex, distanceM }) => (
          <View
            key={startIndex}
            style={{ flexGrow: distanceM, backgroundColor: colors[SURFACE_COLORS[key]] }}
          />
        ))}
      </Row>
      <Row wrap style={styles.legend}>
        {surfaceSchema.options.map((surface) => {
          const distanceM = sumDistanceM(roadSegments.filter((segment) => segment.surface === surface));
          return (
            distanceM > 0 && (
              <Row key={surface} gap="xs">
                <View style={[styles.swatch, { backgroundColor: colors[SURFACE_COLORS[surface]] }]} />
                <Text variant="captionStrong" color="textSecondary">
                  {`${SURFACE_LABELS[surface]} ${formatDistance(distanceM)}`}
                </Text>
              </Row>
            )
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, borderRadius: RADII.round, overflow: 'hidden' },
  legend: { columnGap: SPACING.md },
  swatch: { width: 10, height: 10, borderRadius: RADII.round },
});
