import type { LatLon } from '../api/common';
import type { TrackSample } from '../api/trips';

export function toUntimedSample({ lat, lon }: LatLon): TrackSample {
  return { lat, lon, altM: null, accuracyM: null, speedMps: null, t: null };
}
