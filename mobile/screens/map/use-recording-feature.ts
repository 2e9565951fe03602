import { useRecordingProblem } from '../../components/recording/use-recording-notices';
import { NO_SIGNAL_MESSAGE } from '../../lib/location/location-tracker';
import { useCurrentLocation } from '../../lib/location/use-current-location';
import { useStaleFixMessage } from '../../lib/location/use-stale-fix-message';
import { useRecordingOverlays } from '../../lib/recording/use-recording';
import type { MapFeature, MapFeatureInput } from './map-feature';

export function useRecordingFeature(_input: MapFeatureInput): MapFeature {
  const { hasNoSignal } = useCurrentLocation();
  const staleFixMessage = useStaleFixMessage();
  const message = hasNoSignal ? NO_SIGNAL_MESSAGE : staleFixMessage;
  const title = (hasNoSignal && staleFixMessage) || undefined;
  return {
    overlays: useRecordingOverlays(),
    notice: useRecordingProblem() ?? (message ? { tone: 'warning', title, message } : null),
  };
}
