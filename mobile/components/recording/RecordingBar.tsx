import { formatDistance } from '@saltbush/core/format/units';
import { formatElapsedTime, toSpeedQuantity } from '@saltbush/core/trips/format';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { RecordingSession } from '../../lib/recording/recording-session';
import { useLiveStatistics, useRecordingSession, useTogglePause } from '../../lib/recording/use-recording';
import { MAX_FONT_SCALES, RADII, SPACING } from '../../lib/theme/tokens';
import { TRIP_STATE_BADGES } from '../trips/trip-states';
import { Icon } from '../ui/Icon';
import { IconButton, useFloatingStyles } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** From this duration the figures are too long for a small phone at full size. */
const COMPACT_DURATION_S = 3_600;

interface StatisticProps {
  value: string;
  label: string;
  isCompact: boolean;
  isLive?: boolean;
}

function Statistic({ value, label, isCompact, isLive }: StatisticProps): ReactElement {
  return (
    <Column style={styles.figure}>
      <Text
        variant={isCompact ? 'heading' : 'title'}
        color="onAccent"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
      >
        {value}
      </Text>
      <Row gap="xs">
        {isLive && <Icon name="ellipse" size={10} color="recordingIndicator" />}
        <Text
          variant="captionStrong"
          color="onMapControlSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
        >
          {label}
        </Text>
      </Row>
    </Column>
  );
}

/** The name and action of a control that opens the Recording screen. */
export function useOpenControls(
  { status }: RecordingSession,
  distanceM: number,
): { label: string; onPress: () => void } {
  const router = useRouter();
  return {
    label: `${TRIP_STATE_BADGES[status].label}, ${formatDistance(distanceM)}. Open controls`,
    onPress: () => router.navigate('/recording'),
  };
}

function Statistics({
  session,
  hidesSpeed,
}: {
  session: RecordingSession;
  hidesSpeed?: boolean;
}): ReactElement {
  const { distanceM, durationS, speedMps } = useLiveStatistics(session);
  const isCompact = durationS >= COMPACT_DURATION_S;
  const { label, onPress } = useOpenControls(session, distanceM);
  const statusLabel = TRIP_STATE_BADGES[session.status].label;
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.figures}>
      <Statistic
        isCompact={isCompact}
        value={formatElapsedTime(durationS)}
        label={statusLabel}
        isLive={session.status === 'recording'}
      />
      <Statistic isCompact={isCompact} value={formatDistance(distanceM)} label="Distance" />
      {!hidesSpeed && (
        <Statistic
          isCompact={isCompact}
          value={speedMps === null ? '–' : toSpeedQuantity(speedMps).value}
          label="km/h"
        />
      )}
      {!isCompact && <Icon name="chevron-forward" size={18} color="onMapControlSecondary" />}
    </Touchable>
  );
}

/** Live statistics that open the Recording screen. Renders nothing while nothing is being recorded. */
export function RecordingBar({ hidesSpeed }: { hidesSpeed?: boolean }): ReactElement | null {
  const session = useRecordingSession();
  const { mutate: togglePause, isPending } = useTogglePause();
  const floatingStyles = useFloatingStyles();
  if (!session) return null;
  const isPaused = session.status === 'paused';
  return (
    <Row style={[floatingStyles.surface, styles.bar]}>
      <Statistics session={session} hidesSpeed={hidesSpeed} />
      <IconButton
        icon={isPaused ? 'play' : 'pause'}
        label={isPaused ? 'Resume' : 'Pause'}
        isLarge
        isActive
        disabled={isPending}
        onPress={togglePause}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: RADII.sheet, paddingRight: SPACING.sm },
  figures: {
    flex: 1,
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  figure: { flexGrow: 1, flexShrink: 1 },
});
