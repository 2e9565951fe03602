import type { MapFeature, MapFeatureInput } from './map-feature';

// SKELETON
export function useConditionsFeature(_input: MapFeatureInput): MapFeature {
  return {};
}
