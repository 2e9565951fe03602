import type { MapFeature, MapFeatureInput } from './map-feature';

// SKELETON
export function useWaypointsFeature(_input: MapFeatureInput): MapFeature {
  return {};
}
