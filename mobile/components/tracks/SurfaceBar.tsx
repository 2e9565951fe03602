import { type Surface, surfaceSchema } from '@saltbush/core/api/enums';
import { SURFACE_LABELS } from '@saltbush/core/format/labels';
import { formatDistance } from '@saltbush/core/format/units';
import { sumDistanceM } from '@saltbush/core/routing/segments';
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

interface SurfaceRun {
  surface: Surface;
  distanceM: number;
}

/** A route's or track's surfaces in travel order, with the total of each. Ferry crossings are omitted. */
export function SurfaceBar({
  segments,
  labels = SURFACE_LABELS,
}: {
  segments: readonly (SurfaceRun & { isFerry?: boolean })[];
  labels?: Record<Surface, string>;
}): ReactElement | null {
  const { colors } = useTheme();
  const runs: SurfaceRun[] = [];
  for (const { surface, distanceM } of segments.filter((segment) => !segment.isFerry)) {
    const run = runs.at(-1);
    if (run?.surface === surface) run.distanceM += distanceM;
    else runs.push({ surface, distanceM });
  }
  if (runs.length === 0) return null;
  return (
    <Column gap="sm">
      <Row aria-hidden align="stretch" style={styles.bar}>
        {runs.map(({ surface, distanceM }, index) => (
          <View
            key={index}
            style={{ flexGrow: distanceM, backgroundColor: colors[SURFACE_COLORS[surface]] }}
          />
        ))}
      </Row>
      <Row wrap style={styles.legend}>
        {surfaceSchema.options.map((surface) => {
          const distanceM = sumDistanceM(runs.filter((run) => run.surface === surface));
          return (
            distanceM > 0 && (
              <Row key={surface} gap="xs">
                <View style={[styles.swatch, { backgroundColor: colors[SURFACE_COLORS[surface]] }]} />
                <Text variant="captionStrong" color="textSecondary">
                  {`${labels[surface]} ${formatDistance(distanceM)}`}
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
