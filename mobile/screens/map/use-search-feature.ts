import type { MapFeature, MapFeatureInput } from './map-feature';

// SKELETON
export function useSearchFeature(_input: MapFeatureInput): MapFeature {
  return {};
}
