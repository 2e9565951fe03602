import type { Course } from '@saltbush/core/following/course';
import type { Progress } from '@saltbush/core/following/progress';
import { formatDistance, formatDuration } from '@saltbush/core/format/units';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useDrivingDialog } from '../../lib/following/driving-view';
import { useFollowerAction } from '../../lib/following/queries';
import { SPACING } from '../../lib/theme/tokens';
import { Button } from '../ui/Button';
import { Icon, type IconName } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Touchable } from '../ui/Touchable';
import { formatFuelLine, type GuidanceMetrics, useGuidanceMetrics } from './guidance-metrics';
import { MetricCell, PanelButton, PanelText, QuantityText } from './PanelParts';

export const AHEAD_ICON: IconName = { material: 'sign-direction' };

/** The row of metrics fits at full size within these limits. */
const FULL_SIZE_LIMITS = { minWidth: 385, maxCharacterCount: 14 };

/** A single total leaves room for its time. */
function formatTotals(totals: GuidanceMetrics['totals']): string {
  const texts = totals.map(({ label, distanceM }) => `${label}: ${formatDistance(distanceM)}`);
  const durationS = totals.length === 1 && totals[0]?.durationS;
  return (durationS ? [...texts, formatDuration(durationS)] : texts).join(' · ');
}

export function FinishButton(): ReactElement {
  const { mutate: runAction } = useFollowerAction();
  return <Button label="Finish" variant="filled" isLarge onPress={() => runAction('stopFollowing')} />;
}

interface Props {
  course: Course;
  progress: Progress | null;
  recordButton: ReactNode;
}

/** A phone's one panel for following and recording. */
export function DrivingPanel({ course, progress, recordButton }: Props): ReactElement {
  const { openDialog } = useDrivingDialog();
  const { stopName, hasArrived, distance, times, zoneLabel, totals, legFraction } = useGuidanceMetrics(
    course,
    progress,
  );
  const characterCount = times.reduce((sum, { value }) => sum + value.length, distance.value.length);
  const isCompact =
    useWindowDimensions().width < FULL_SIZE_LIMITS.minWidth ||
    characterCount > FULL_SIZE_LIMITS.maxCharacterCount ||
    times.some(({ isWarning }) => isWarning);
  return (
    <Row gap="md" style={styles.panel}>
      <Touchable
        accessibilityHint="Opens the route’s options"
        onPress={() => openDialog({ kind: 'route' })}
        style={styles.summary}
      >
        <Row gap="xs">
          <PanelText variant="subheading">{stopName}</PanelText>
          <Icon name="chevron-forward" size={16} color="onMapControlSecondary" />
          {zoneLabel && (
            <PanelText variant="captionStrong" color="onMapControlSecondary" style={styles.zoneLabel}>
              {zoneLabel}
            </PanelText>
          )}
        </Row>
        <Row gap="sm" justify="space-between" style={styles.metrics}>
          {hasArrived ? (
            <PanelText variant="display" role="status">
              You’ve arrived
            </PanelText>
          ) : (
            <>
              <QuantityText
                quantity={distance}
                variant={isCompact ? 'display' : 'figure'}
                unitVariant="heading"
              />
              <Row gap="md">
                {times.map((metric) => (
                  <MetricCell key={metric.label} metric={metric} variant={isCompact ? 'heading' : 'title'} />
                ))}
              </Row>
            </>
          )}
        </Row>
        <ProgressBar label="Progress to the next stop" progress={legFraction} color="route" height={3} />
        <Column style={styles.totals}>
          {totals.length > 0 && <PanelText variant="smallStrong">{formatTotals(totals)}</PanelText>}
          {progress && (
            <PanelText variant="small" color="onMapControlSecondary">
              {formatFuelLine(progress)}
            </PanelText>
          )}
        </Column>
      </Touchable>
      <Column gap="sm">
        {progress?.hasArrived ? (
          <FinishButton />
        ) : (
          <PanelButton icon={AHEAD_ICON} label="Ahead" onPress={() => openDialog({ kind: 'ahead' })} />
        )}
        {recordButton}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: { paddingLeft: SPACING.lg, paddingRight: SPACING.md, paddingTop: 10, paddingBottom: SPACING.sm },
  summary: { flex: 1 },
  zoneLabel: { flexShrink: 0, marginLeft: 'auto' },
  metrics: { height: 52, marginBottom: SPACING.xs },
  totals: { marginTop: SPACING.xs },
});
