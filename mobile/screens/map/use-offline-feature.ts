import type { MapFeature, MapFeatureInput } from './map-feature';

// SKELETON
export function useOfflineFeature(_input: MapFeatureInput): MapFeature {
  return {};
}
