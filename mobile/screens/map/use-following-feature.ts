import type { MapFeature, MapFeatureInput } from './map-feature';

// SKELETON
export function useFollowingFeature(_input: MapFeatureInput): MapFeature {
  return {};
}
