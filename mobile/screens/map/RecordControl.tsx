import { formatDistance } from '@saltbush/core/format/units';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PanelButton } from '../../components/following/PanelParts';
import { RecordingBar, useOpenControls } from '../../components/recording/RecordingBar';
import { TRIP_STATE_BADGES } from '../../components/trips/trip-states';
import { Button } from '../../components/ui/Button';
import type { Database } from '../../lib/database/database';
import { SOURCE_SETTING } from '../../lib/following/session';
import type { RecordingSession } from '../../lib/recording/recording-session';
import {
  useActiveRecording,
  useLiveStatistics,
  useRecordingSession,
  useStartRecording,
} from '../../lib/recording/use-recording';
import { useRuntime } from '../../lib/runtime/context';
import { readSetting } from '../../lib/settings/settings';
import { FLOATING_SHADOW, RADII, SPACING } from '../../lib/theme/tokens';
import { readTrip } from '../../lib/trips/repository';

/** Recording while following a trip's plan adds to that trip. */
async function readFollowedTripId(database: Database): Promise<string | undefined> {
  const source = await readSetting(database, SOURCE_SETTING);
  return source?.kind === 'plan' ? (await readTrip(database, source.tripId))?.id : undefined;
}

function useStartTripRecording(): ReturnType<typeof useStartRecording> {
  const { database } = useRuntime();
  return useStartRecording(() => readFollowedTripId(database));
}

function RecordingPanelButton({
  session,
  isLarge,
}: {
  session: RecordingSession;
  isLarge: boolean;
}): ReactElement {
  const { distanceM } = useLiveStatistics(session);
  const { label, onPress } = useOpenControls(session, distanceM);
  const isPaused = session.status === 'paused';
  return (
    <PanelButton
      icon={isPaused ? 'pause' : 'ellipse'}
      iconColor={isPaused ? 'warning' : 'recordingIndicator'}
      label={isPaused ? TRIP_STATE_BADGES.paused.label : formatDistance(distanceM)}
      accessibilityLabel={label}
      isLarge={isLarge}
      onPress={onPress}
    />
  );
}

/** The driving panel's button, which starts a recording and then shows it. */
export function RecordPanelButton({ isLarge }: { isLarge: boolean }): ReactElement {
  const session = useRecordingSession();
  const { mutate: startRecording } = useStartTripRecording();
  if (session) return <RecordingPanelButton session={session} isLarge={isLarge} />;
  return <PanelButton icon="radio-button-on" label="Record" isLarge={isLarge} onPress={startRecording} />;
}

export function RecordControl({ hidesSpeed }: { hidesSpeed: boolean }): ReactElement {
  const recording = useActiveRecording();
  const { mutate: startRecording, isPending } = useStartTripRecording();
  if (recording) return <RecordingBar hidesSpeed={hidesSpeed} />;
  return (
    <Button
      label="Record"
      icon="radio-button-on"
      variant="filled"
      isLarge
      isBusy={isPending}
      onPress={startRecording}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'center',
    paddingHorizontal: SPACING.xxl,
    borderRadius: RADII.round,
    boxShadow: FLOATING_SHADOW,
  },
});
