import { useIsFocused } from 'expo-router';
import { useRecordingProblem } from '../../components/recording/use-recording-notices';
import { NO_SIGNAL_MESSAGE } from '../../lib/location/location-tracker';
import { useCurrentLocation } from '../../lib/location/use-current-location';
import { useKeepAwake } from '../../lib/location/use-keep-awake';
import { useStaleFixMessage } from '../../lib/location/use-stale-fix-message';
import { useActiveRecording, useRecordingOverlays } from '../../lib/recording/use-recording';
import type { MapFeature, MapFeatureInput } from './map-feature';

export function useRecordingFeature(_input: MapFeatureInput): MapFeature {
  const { hasNoSignal, permission } = useCurrentLocation();
  const isFocused = useIsFocused();
  // Without `always`, a sleeping screen would stop the recording, so it stays on under other screens too.
  useKeepAwake(useActiveRecording()?.status === 'recording' && (isFocused || permission !== 'always'));
  const staleFixMessage = useStaleFixMessage();
  const message = hasNoSignal ? NO_SIGNAL_MESSAGE : staleFixMessage;
  const title = (hasNoSignal && staleFixMessage) || undefined;
  return {
    overlays: useRecordingOverlays(),
    notice: useRecordingProblem() ?? (message ? { tone: 'warning', title, message } : null),
  };
}
