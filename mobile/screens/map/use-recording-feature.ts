import type { MapFeature, MapFeatureInput } from './map-feature';

// SKELETON
export function useRecordingFeature(_input: MapFeatureInput): MapFeature {
  return {};
}
