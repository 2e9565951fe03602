import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RecordingBar } from '../../components/recording/RecordingBar';
import { Button } from '../../components/ui/Button';
import { useCurrentLocation } from '../../lib/location/use-current-location';
import { useKeepAwake } from '../../lib/location/use-keep-awake';
import { useActiveRecording, useStartRecording } from '../../lib/recording/use-recording';
import { FLOATING_SHADOW, RADII, SPACING } from '../../lib/theme/tokens';

export function RecordControl(): ReactElement {
  const recording = useActiveRecording();
  const { mutate: startRecording, isPending } = useStartRecording();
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
