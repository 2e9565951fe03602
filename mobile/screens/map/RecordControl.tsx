import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RecordingBar } from '../../components/recording/RecordingBar';
import { Button } from '../../components/ui/Button';
import type { Database } from '../../lib/database/database';
import { SOURCE_SETTING } from '../../lib/following/session';
import { useCurrentLocation } from '../../lib/location/use-current-location';
import { useKeepAwake } from '../../lib/location/use-keep-awake';
import { useActiveRecording, useStartRecording } from '../../lib/recording/use-recording';
import { useRuntime } from '../../lib/runtime/context';
import { readSetting } from '../../lib/settings/settings';
import { FLOATING_SHADOW, RADII, SPACING } from '../../lib/theme/tokens';
import { readTrip } from '../../lib/trips/repository';

/** Recording while following a trip's plan adds to that trip. */
async function readFollowedTripId(database: Database): Promise<string | undefined> {
  const source = await readSetting(database, SOURCE_SETTING);
  return source?.kind === 'plan' ? (await readTrip(database, source.tripId))?.id : undefined;
}

export function RecordControl(): ReactElement {
  const { database } = useRuntime();
  const recording = useActiveRecording();
  const { mutate: startRecording, isPending } = useStartRecording(() => readFollowedTripId(database));
  const { permission } = useCurrentLocation();
  const isFocused = useIsFocused();
  // Without `always`, a sleeping screen would stop the recording, so it stays on under other screens too.
  useKeepAwake(recording?.status === 'recording' && (isFocused || permission !== 'always'));
  if (recording) return <RecordingBar />;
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
