import type { Course } from '@saltbush/core/following/course';
import type { Progress } from '@saltbush/core/following/progress';
import { formatCompassPoint, formatDistance, formatDuration } from '@saltbush/core/format/units';
import { formatBearing } from '@saltbush/core/routing/plan-text';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALES, RADII, SIZES, SPACING } from '../../lib/theme/tokens';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { useFloatingStyles } from '../ui/IconButton';
import { POI_CATEGORY_ICONS } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Below this window height the fuel line is hidden while the off-route notice shows. */
const MIN_FULL_HEIGHT = 440;
const LINE_PROPS = {
  color: 'onAccent',
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_FONT_SCALES.compact,
} as const;

function formatFuelLine({ fuelAhead, fuelBehind }: Progress): string {
  const ahead = fuelAhead ? `Fuel ${formatDistance(fuelAhead.distanceM)} ahead` : 'None known ahead';
  return fuelBehind ? `${ahead} · ${formatDistance(fuelBehind.distanceM)} behind` : ahead;
}

/** An unrouted line has a bearing in place of a time. */
function formatTimeOrBearing({ remainingS, directBearingDeg }: Progress): string {
  if (directBearingDeg !== null)
    return `${formatCompassPoint(directBearingDeg)} ${formatBearing(directBearingDeg)}`;
  return remainingS === null ? '' : formatDuration(remainingS);
}

/** The figures of the active route, over the map. */
export function FollowingBar({
  course,
  progress,
  onPress,
}: {
  course: Course;
  progress: Progress | null;
  onPress: () => void;
}): ReactElement {
  const isShort = useWindowDimensions().height < MIN_FULL_HEIGHT;
  const remainingText = formatDistance(progress?.remainingM ?? course.lengthM);
  const nextStop = progress?.nextStop;
  const nextStopText = nextStop && formatDistance(nextStop.distanceM);
  return (
    <Touchable onPress={onPress} style={[useFloatingStyles().surface, styles.bar]}>
      <Row gap="md" align="baseline">
        <Text variant="display" {...LINE_PROPS} style={styles.fixed}>
          {remainingText}
        </Text>
        <Text variant="title" {...LINE_PROPS} color="onMapControlSecondary" style={styles.fill}>
          {progress && formatTimeOrBearing(progress)}
        </Text>
        <Icon name="chevron-up" size={20} color="onMapControlSecondary" />
      </Row>
      <Row gap="sm">
        <Icon name={nextStop ? 'flag' : 'locate'} size={16} color="onMapControlSecondary" />
        <Text variant="bodyStrong" {...LINE_PROPS}>
          {nextStop?.name ?? 'Waiting for GPS…'}
        </Text>
        {nextStopText && nextStopText !== remainingText && (
          <Text variant="bodyStrong" {...LINE_PROPS} style={styles.fixed}>{`in ${nextStopText}`}</Text>
        )}
        {progress && progress.directBearingDeg !== null && (
          <Text {...LINE_PROPS} color="onMapControlSecondary" style={styles.fixed}>
            unrouted
          </Text>
        )}
      </Row>
      {progress && !(isShort && progress.offRoute) && (
        <Row gap="sm">
          <Icon name={POI_CATEGORY_ICONS.fuel} size={16} color="onMapControlSecondary" />
          <Text {...LINE_PROPS} color="onMapControlSecondary">
            {formatFuelLine(progress)}
          </Text>
        </Row>
      )}
    </Touchable>
  );
}

export function ArrivalBar({
  destinationName,
  onFinish,
}: {
  destinationName: string;
  onFinish: () => void;
}): ReactElement {
  return (
    <Row gap="md" role="status" style={[useFloatingStyles().surface, styles.bar, styles.arrival]}>
      <Column fill>
        <Text variant="title" {...LINE_PROPS}>
          You’ve arrived
        </Text>
        <Text {...LINE_PROPS} color="onMapControlSecondary">
          {destinationName}
        </Text>
      </Column>
      <Button label="Finish" variant="filled" isLarge onPress={onFinish} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: SIZES.drivingTarget,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
    borderRadius: RADII.card,
  },
  arrival: { paddingTop: SPACING.sm, paddingRight: SPACING.sm },
  fixed: { flexShrink: 0 },
  fill: { flex: 1 },
});
