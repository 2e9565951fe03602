import type { LocationProvider } from '../../lib/services/location-provider';

// SKELETON
export function createLocationProvider(): LocationProvider {
  return {};
}
