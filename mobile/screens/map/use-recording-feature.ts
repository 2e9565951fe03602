import { useRecordingProblem } from '../../components/recording/use-recording-notices';
import { NO_SIGNAL_MESSAGE } from '../../lib/location/location-tracker';
import { useCurrentLocation } from '../../lib/location/use-current-location';
import { useRecordingOverlays } from '../../lib/recording/use-recording';
import type { MapFeature, MapFeatureInput } from './map-feature';

export function useRecordingFeature(_input: MapFeatureInput): MapFeature {
  const { hasNoSignal } = useCurrentLocation();
  return {
    overlays: useRecordingOverlays(),
    notice: useRecordingProblem() ?? (hasNoSignal ? { tone: 'warning', message: NO_SIGNAL_MESSAGE } : null),
  };
}
