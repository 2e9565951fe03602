import type { MapFeature, MapFeatureInput } from './map-feature';

// SKELETON
export function useLayersFeature(_input: MapFeatureInput): MapFeature {
  return {};
}
