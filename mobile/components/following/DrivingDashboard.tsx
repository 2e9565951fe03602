import type { Course } from '@saltbush/core/following/course';
import type { Progress } from '@saltbush/core/following/progress';
import { POI_CATEGORY_LABELS } from '@saltbush/core/format/labels';
import { formatDistance, formatDuration } from '@saltbush/core/format/units';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDrivingDialog } from '../../lib/following/driving-view';
import { useFollowing } from '../../lib/following/queries';
import { useAhead } from '../../lib/following/use-ahead';
import { SPACING } from '../../lib/theme/tokens';
import { Column, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { AheadIcon, describeItem } from './AheadRow';
import { AHEAD_ICON, FinishButton } from './DrivingPanel';
import { useGuidanceMetrics } from './guidance-metrics';
import { MetricCell, PanelButton, PanelText, QuantityText } from './PanelParts';

const AHEAD_ROW_HEIGHT = 52;

function NextStopMetrics({ course, progress }: { course: Course; progress: Progress | null }): ReactElement {
  const { stopName, hasArrived, distance, times, zoneLabel, totals, legFraction } = useGuidanceMetrics(
    course,
    progress,
  );
  return (
    <Column gap="md">
      <View>
        <PanelText variant="display">{stopName}</PanelText>
        {hasArrived ? (
          <PanelText variant="hero" role="status" style={styles.arrival}>
            You’ve arrived
          </PanelText>
        ) : (
          <>
            <QuantityText quantity={distance} variant="dashboard" unitVariant="display" />
            <Row gap="lg">
              {times.map((metric) => (
                <MetricCell key={metric.label} metric={metric} variant="hero" />
              ))}
            </Row>
            {zoneLabel && (
              <PanelText variant="subheading" color="onMapControlSecondary">
                {zoneLabel}
              </PanelText>
            )}
          </>
        )}
      </View>
      <ProgressBar label="Progress to the next stop" progress={legFraction} color="route" height={6} />
      {progress?.hasArrived && <FinishButton />}
      <Row gap="lg">
        {totals.map(({ label, distanceM, durationS }) => (
          <Column key={label} fill>
            <PanelText variant="title">{formatDistance(distanceM)}</PanelText>
            <PanelText color="onMapControlSecondary">
              {durationS ? `${label} · ${formatDuration(durationS)}` : label}
            </PanelText>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

/** As many rows as fit, since the list must not need scrolling while driving. */
function AheadSummary(): ReactElement {
  const { nextItems, isPending } = useAhead();
  const [rowCount, setRowCount] = useState(0);
  return (
    <View
      style={styles.ahead}
      onLayout={({ nativeEvent }) => setRowCount(Math.floor(nativeEvent.layout.height / AHEAD_ROW_HEIGHT))}
    >
      {nextItems.length === 0 && (
        <PanelText variant="subheading" color="onMapControlSecondary">
          {isPending ? 'Looking ahead…' : 'Nothing is known ahead'}
        </PanelText>
      )}
      {nextItems.slice(0, rowCount).map((item, index) => (
        <Row key={index} gap="md" style={styles.aheadRow}>
          <AheadIcon item={item} />
          <Column fill>
            <PanelText variant="subheading">
              {'service' in item
                ? POI_CATEGORY_LABELS[item.service.category].singular
                : describeItem(item).title}
              {'service' in item && item.direct?.isAhead === false && ', not ahead'}
            </PanelText>
            <PanelText variant="small" color="onMapControlSecondary">
              {'service' in item ? item.service.name : describeItem(item).subtitle}
            </PanelText>
          </Column>
          <PanelText variant="title" style={styles.fixed}>
            {formatDistance(item.distanceM)}
          </PanelText>
        </Row>
      ))}
    </View>
  );
}

/** The side of a landscape tablet, with or without a route. */
export function DrivingDashboard({ recordButton }: { recordButton: ReactNode }): ReactElement {
  const { route, progress } = useFollowing();
  const { openDialog } = useDrivingDialog();
  return (
    <Column fill gap="md" style={styles.dashboard}>
      {route ? (
        <NextStopMetrics course={route.course} progress={progress} />
      ) : (
        <View>
          <PanelText variant="display">Ahead of you</PanelText>
          <PanelText color="onMapControlSecondary">Distances are straight lines</PanelText>
        </View>
      )}
      <AheadSummary />
      <Row gap="sm">
        <PanelButton isLarge icon={AHEAD_ICON} label="Ahead" onPress={() => openDialog({ kind: 'ahead' })} />
        {progress && (
          <PanelButton
            isLarge
            icon={{ material: 'boom-gate-outline' }}
            label="Blocked"
            accessibilityLabel="Road blocked ahead"
            onPress={() => openDialog({ kind: 'blockage' })}
          />
        )}
        {recordButton}
        {route && (
          <PanelButton
            isLarge
            icon="options-outline"
            label="Route"
            onPress={() => openDialog({ kind: 'route' })}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  dashboard: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.lg },
  arrival: { marginVertical: SPACING.lg },
  ahead: { flex: 1, overflow: 'hidden' },
  aheadRow: { height: AHEAD_ROW_HEIGHT },
  fixed: { flexShrink: 0 },
});
